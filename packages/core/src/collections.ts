export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item with the lowest score. */
export function minBy<Item>(
  items: readonly Item[],
  scoreOf: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (lowest, item) => (lowest === undefined || scoreOf(item) < scoreOf(lowest) ? item : lowest),
    undefined,
  );
}

/** Pages of at most `size` items, and of at least one. */
export function inPages<Item>(items: readonly Item[], size: number): Item[][] {
  const count = Math.max(1, Math.floor(size));
  return Array.from({ length: Math.ceil(items.length / count) }, (_, page) =>
    items.slice(page * count, (page + 1) * count),
  );
}

/** The same items, with the first that matches moved to the front. */
export function withFirst<Item>(items: readonly Item[], matches: (item: Item) => boolean) {
  const first = items.find(matches);
  return first === undefined ? items : [first, ...items.filter(item => item !== first)];
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

type Results<Key, Result> = {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): void;
};

/** Works out each result once. */
export function memoised<Key, Result>(
  derive: (key: Key) => Result,
  results: Results<Key, Result> = new Map(),
) {
  return (key: Key): Result => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = derive(key)));
    return result;
  };
}

/** Remembers what was derived from an immutable object for as long as it lives. */
export function derivedFrom<Source extends object, Result>(derive: (source: Source) => Result) {
  return memoised(derive, new WeakMap<Source, Result>());
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Equal as stored: a field that is undefined is one that is absent. */
export function isSame(a: unknown, b: unknown): boolean {
  return (
    a === b ||
    (isObject(a) && isObject(b) && Object.keys({ ...a, ...b }).every(key => isSame(a[key], b[key])))
  );
}

export const firstOfEach = <Item>(items: Iterable<Item>, keyOf: (item: Item) => unknown) =>
  [...groupBy(items, keyOf).values()].flatMap(group => group.slice(0, 1));
