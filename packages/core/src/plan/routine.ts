import { derivedFrom, isSame, sum } from '../collections';
import type { Block, Item, Routine, Scaling, Target } from '../formats/schemas';
import { LIMITS } from '../limits';
import { metersOf } from './amounts';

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

/** `work` is an exercise that ends by itself. */
export const kindOf = (item: Item) =>
  item.durationSec === undefined || isRest(item) ? item.kind : 'work';

export const exercisesIn = derivedFrom(({ items }: Block) => items.filter(item => !isRest(item)));

/** Each once, however many rounds there are. */
export const exercisesOf = derivedFrom(({ blocks }: Routine) => blocks.flatMap(exercisesIn));

export const roundsOf = ({ blocks }: Routine) => Math.max(...blocks.map(({ rounds }) => rounds));

export const hasRounds = ({ rounds, isOpen }: Block) => rounds > 1 || isOpen === true;

/** An EMOM in which every exercise and rest takes one minute. */
export const isByMinutes = ({ clocks, everySec, items }: Block) =>
  clocks === 'exercise' &&
  everySec === 60 &&
  items.every(item => !isRest(item) || item.durationSec === 60);

export const asksForValues = ({ blocks }: Routine) => blocks.some(block => block.asksForValues);

export const countedBlocks = ({ blocks }: Routine) => blocks.filter(({ role }) => !role);

export const hasScore = derivedFrom((routine: Routine) =>
  countedBlocks(routine).some(
    ({ isOpen, items }) => isOpen ?? items.some(({ maxUnit }) => maxUnit),
  ),
);

const endsByItself = ({ durationSec }: Item) => durationSec !== undefined;

/** A max exercise without a time of its own. */
export const takesWhatIsLeft = (item: Item) => item.maxUnit !== undefined && !endsByItself(item);

/** It runs from start to end without a tap. */
export const isCountdown = ({ blocks }: Routine) =>
  blocks.every(({ items }) => items.every(endsByItself));

/** Being faster does not shorten it. */
export function hasFixedLength({ items, isOpen, clocks, capSec }: Block): boolean {
  const fillsCap = capSec !== undefined && items.some(takesWhatIsLeft);
  return isOpen === true || clocks !== undefined || fillsCap || items.every(endsByItself);
}

/** Nothing that counts can be done faster: it has a fixed length, or only times to hold. */
export const takesItsTime = (routine: Routine) =>
  countedBlocks(routine).every(
    block =>
      hasFixedLength(block) ||
      block.items.every(
        item => endsByItself(item) || item.isNotForTime || item.target?.unit === 'seconds',
      ),
  );

/** With the rung of its ladder and the race's percentage applied. */
export function targetIn(
  round: number,
  { kind, target, ladder }: Item,
  { runPct, stationPct }: Scaling,
): Target | undefined {
  const percent = kind === 'run' ? runPct : stationPct;
  if (!target || (percent === 100 && !ladder)) return target;
  return { ...target, value: ladder?.[round - 1] ?? Math.round((target.value * percent) / 100) };
}

export const isToDo = (item: Item, scaling: Scaling) =>
  !isRest(item) && targetIn(1, item, scaling)?.value !== 0;

/** The exercises to do and the metres to run. An open block counts with one round. */
export function sizeOf(routine: Routine) {
  const size = { exercises: 0, runMeters: 0 };
  for (const { items, rounds, isOpen } of routine.blocks)
    for (const item of items.filter(other => isToDo(other, routine))) {
      const count = isOpen ? 1 : rounds;
      size.exercises += count;
      for (let round = 1; kindOf(item) === 'run' && round <= count; round++)
        size.runMeters += metersOf(targetIn(round, item, routine));
    }
  return size;
}

/** The same routine unless it has an open block. */
export function withOpenRounds(routine: Routine, roundsFor: (block: Block) => number): Routine {
  if (!routine.blocks.some(({ isOpen }) => isOpen)) return routine;
  const blocks = routine.blocks.map(block =>
    block.isOpen ? { ...block, rounds: roundsFor(block) } : block,
  );
  return { ...routine, blocks: blocks as Routine['blocks'] };
}

export const mostOpenRounds = (routine: Routine) =>
  Math.floor(LIMITS.steps / sum(routine.blocks.map(({ items }) => items.length)));

export const isWithinLimits = (routine: Routine) =>
  routine.blocks.length <= LIMITS.exercises &&
  routine.blocks.every(({ isOpen, capSec }) => !isOpen || capSec) &&
  sum(routine.blocks.map(block => block.rounds * (exercisesIn(block).length || 1))) <= LIMITS.steps;

export const isPlain = ({
  items: _items,
  rounds: _rounds,
  asksForValues: _asks,
  ...settings
}: Block) => isSame(settings, {});

/** Nothing but rounds of one list, which needs no header. */
export const isPlainList = ({ blocks }: Pick<Routine, 'blocks'>) =>
  blocks.length === 1 && blocks.every(isPlain);
