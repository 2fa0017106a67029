import {
  decode,
  encode,
  isFromNewerVersion,
  type Format,
  type Migration,
} from '@tracker/core/formats/format';
import type { Area } from './keyValue';
import type { WriteOrder, WriteQueue } from './writeQueue';

export type Storage = {
  queue: WriteQueue;
  /** Hears of each record that is damaged or from a newer version. */
  onUnreadable: (key: string) => void;
  /** Hears of each record that a backup's copy was written to, which is readable from then on. */
  onReplaced?: (key: string) => void;
};

export type Table<Row> = ReturnType<typeof createTable<Row>>;

/** Versioned, validated records under the keys `<name>/<id>`. */
export function createTable<Row>(
  { queue, onUnreadable, onReplaced }: Storage,
  area: Area,
  name: string,
  format: Format<Row>,
) {
  const keyOf = (id: string) => `${name}/${id}`;
  const textOf = (id: string) => queue.get(area, keyOf(id));
  const write = (id: string, row: Row, order?: WriteOrder) =>
    queue.put(area, keyOf(id), encode(format, row), order);

  /** An older version is replaced in one write. Without room for that it stays, and is migrated again. */
  function read(id: string, assemble?: Migration): Row | undefined {
    const text = textOf(id);
    if (text === undefined) return undefined;
    const decoded = decode(format, text, assemble);
    if (!decoded) onUnreadable(keyOf(id));
    else if (decoded.isMigrated) write(id, decoded.row, { isOptional: true });
    return decoded?.row;
  }

  const ids = (prefix = '') =>
    queue
      .keys(area)
      .filter(key => key.startsWith(keyOf(prefix)))
      .map(key => key.slice(name.length + 1));

  /** Copies a record aside if it is unreadable, so that a write in its place loses nothing. */
  function keepIfUnreadable(id: string, order?: WriteOrder) {
    const text = textOf(id);
    if (text !== undefined && !decode(format, text))
      queue.put(area, `kept/${keyOf(id)}/${Date.now()}`, text, { ...order, subject: keyOf(id) });
  }

  return {
    keyOf,
    textOf,
    read: (id: string) => read(id),
    readAssembled: read,
    ids,
    readAll: (prefix?: string) =>
      new Map(
        ids(prefix).flatMap(id => {
          const row = read(id);
          return row === undefined ? [] : [[id, row] as const];
        }),
      ),
    write,
    remove: (id: string, order?: WriteOrder) => queue.put(area, keyOf(id), undefined, order),
    keepIfUnreadable,
    isFromNewerVersion: (id: string) => isFromNewerVersion(format, textOf(id) ?? ''),
    /** Writes a record from a backup at once, or throws `StorageFull`. */
    adopt(id: string, row: Row, order?: WriteOrder) {
      keepIfUnreadable(id, { cannotWait: true });
      write(id, row, { ...order, cannotWait: true });
      onReplaced?.(keyOf(id));
    },
  };
}

/** All writes of one workout, live or completed, land in order. */
export const aboutWorkout = (id: string) => ({ subject: `workout/${id}` });
