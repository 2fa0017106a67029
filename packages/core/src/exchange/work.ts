/** A long task in small steps. After each it yields the share that is done, so that a caller can let the screen draw. */
export type Work<Result> = Generator<number, Result, void>;

export function* stepThrough<Item>(items: readonly Item[], act: (item: Item) => void): Work<void> {
  for (const [index, item] of items.entries()) {
    act(item);
    yield (index + 1) / items.length;
  }
}
