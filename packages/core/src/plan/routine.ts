import { derivedFrom, sum } from '../collections';
import type { Item, Routine, Scaling, Target } from '../formats/schemas';

export const isRest = ({ kind }: { kind: string }) => kind === 'rest';

export const restAfter = ({ id }: Pick<Item, 'id'>, durationSec: number): Item => ({
  id: `${id}/rest`,
  name: '',
  kind: 'rest',
  durationSec,
});

export function restSecAfter(item: Item, items: readonly Item[]): number {
  const next = items[items.indexOf(item) + 1];
  return (next && isRest(next) && next.durationSec) || 0;
}

/** Each once, however many rounds there are. */
export const exercisesOf = derivedFrom(({ blocks }: Routine) =>
  blocks.flatMap(({ items }) => items.filter(item => !isRest(item))),
);

export const roundsOf = ({ blocks }: Routine) => Math.max(...blocks.map(({ rounds }) => rounds));

export const asksForValues = ({ blocks }: Routine) => blocks.some(block => block.asksForValues);

export const overAllRounds = ({ blocks }: Routine, amountOf: (item: Item) => number) =>
  sum(blocks.map(({ items, rounds }) => rounds * sum(items.map(amountOf))));

/** Where every item ends by itself. The plan then sets the length, so there is no best. */
export const fixedLengthMs = derivedFrom((routine: Routine) =>
  routine.blocks.every(({ items }) => items.every(item => item.durationSec !== undefined))
    ? overAllRounds(routine, ({ durationSec = 0 }) => durationSec * 1000)
    : undefined,
);

export function scaledTarget(
  { kind, target }: Item,
  { runPct, stationPct }: Scaling,
): Target | undefined {
  const percent = kind === 'run' ? runPct : stationPct;
  return target && percent !== 100
    ? { ...target, value: Math.round((target.value * percent) / 100) }
    : target;
}
