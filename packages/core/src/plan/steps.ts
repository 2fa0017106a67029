import { derivedFrom, groupBy, sum } from '../collections';
import type { Block, Item, Routine, Target } from '../formats/schemas';
import { exerciseKey } from '../input/text';
import { isRest, overAllRounds, restAfter, scaledTarget } from './routine';

/** One item in one round, with all that the engine needs to know of it. */
export type Step = {
  /** Stored in phases, so it never changes for a routine. */
  id: string;
  index: number;
  /** `work` is an exercise that ends by itself, and `whole` stands for all the steps. */
  kind: Item['kind'] | 'work' | 'whole';
  item: Item;
  round: number;
  rounds: number;
  /** Which one this is, where a round has several exercises of this name. */
  repeat?: number;
  /** How many exercises there are to do up to and including this one. */
  position: number;
  /** The same within its round, and how many that has. */
  inRound: { position: number; count: number };
  /** The last exercise to do, or the rest after it. */
  isFinal: boolean;
  target?: Target;
  skipped: boolean;
  /** After this it ends by itself. */
  durationMs?: number;
  /** The durations of all the steps before it. */
  dueMs: number;
  /** Of an exercise whose target is a time. Ended sooner, it was stopped early. */
  holdMs?: number;
  /** What such an exercise leaves of its duration goes to the rest after it, which no tap ends. */
  isOnTheClock?: true;
  /** What time after it is. A sheet follows each round, and a transition End phase. */
  followUp?: 'sheet' | 'transition';
  /** The steps that a whole stands for. */
  covers?: readonly Step[];
};

/** A step's phase, or the transition after it. */
export type Place = { step: Step; of: 'phase' | 'transition' };

const isToDo = (item: Item, routine: Routine) =>
  !isRest(item) && scaledTarget(item, routine)?.value !== 0;

/** How many exercises there are to do: rests and skipped ones do not count. */
export const plannedCount = derivedFrom((routine: Routine) =>
  overAllRounds(routine, item => Number(isToDo(item, routine))),
);

/** On the clock, every exercise has a rest to take what is left. */
function itemsOf({ items, isOnTheClock }: Block): Item[] {
  return items.flatMap((item, index) =>
    isOnTheClock && !isRest(item) && items[index + 1]?.kind !== 'rest'
      ? [item, restAfter(item, 0)]
      : [item],
  );
}

export const kindOf = (item: Item): Step['kind'] =>
  item.durationSec === undefined || isRest(item) ? item.kind : 'work';

function timingOf(item: Item, target: Target | undefined, { isOnTheClock }: Block) {
  const durationMs = item.durationSec === undefined ? undefined : item.durationSec * 1000;
  const kind = kindOf(item);
  const holdMs =
    target?.unit === 'seconds'
      ? Math.min(Math.ceil(target.value) * 1000, durationMs ?? Infinity)
      : kind === 'work' && !isOnTheClock
        ? durationMs
        : undefined;
  return { kind, durationMs, holdMs, isOnTheClock };
}

/** What the steps of a block have in common from round to round. */
function roundOf(block: Block, routine: Routine) {
  const items = itemsOf(block);
  const namesakes = groupBy(
    items.filter(item => !isRest(item)),
    ({ name }) => exerciseKey(name),
  );
  const repeats = new Map(
    [...namesakes.values()]
      .filter(same => same.length > 1)
      .flatMap(same => same.map((item, index) => [item, index + 1] as const)),
  );
  const count = items.filter(item => isToDo(item, routine)).length;
  const followUpOf = (item: Item): Step['followUp'] => {
    if (block.asksForValues) return 'sheet';
    return item.durationSec === undefined ? 'transition' : undefined;
  };
  let position = 0;
  return items.map(item => {
    const target = scaledTarget(item, routine);
    position += Number(isToDo(item, routine));
    return {
      ...timingOf(item, target, block),
      item,
      target,
      skipped: target?.value === 0,
      rounds: block.rounds,
      repeat: repeats.get(item),
      inRound: { position, count },
      followUp: followUpOf(item),
    };
  });
}

function* makeSteps(routine: Routine): Generator<Step, undefined> {
  const planned = plannedCount(routine);
  let [index, position, dueMs] = [0, 0, 0];
  for (const block of routine.blocks) {
    const shapes = roundOf(block, routine);
    for (let round = 1; round <= block.rounds; round++) {
      const before = position;
      for (const shape of shapes) {
        position = before + shape.inRound.position;
        const id = `${round}/${shape.item.id}`;
        yield {
          ...shape,
          id,
          index: index++,
          round,
          position,
          dueMs,
          isFinal: position === planned,
        };
        dueMs += shape.durationMs ?? 0;
      }
    }
  }
}

function* makeWhole(routine: Routine): Generator<Step, undefined> {
  yield {
    id: 'whole',
    index: 0,
    kind: 'whole',
    item: { id: 'whole', name: '', kind: 'station' },
    round: 1,
    rounds: 1,
    position: plannedCount(routine),
    inRound: { position: 1, count: 1 },
    isFinal: true,
    skipped: false,
    dueMs: 0,
    covers: [...makeSteps(routine)],
  };
}

/** A step is made when it is first asked for, and is the same object from then on. */
const stepsUpTo = derivedFrom((routine: Routine) => {
  const made: Step[] = [];
  const source = (routine.isFinishOnly ? makeWhole : makeSteps)(routine);
  return (index: number): readonly Step[] => {
    while (made.length <= index) {
      const step = source.next().value;
      if (!step) break;
      made.push(step);
    }
    return made;
  };
});

export const stepsOf = (routine: Routine) => stepsUpTo(routine)(Infinity);

export const stepsToDo = (routine: Routine) => stepsOf(routine).filter(step => !step.skipped);

export const stepWithId = (routine: Routine, stepId: string | undefined) =>
  stepsOf(routine).find(({ id }) => id === stepId);

/** With a whole replaced by the steps that it stands for. */
export const spelledOut = (steps: readonly Step[]) => steps.flatMap(step => step.covers ?? step);

/** The first step to do after `step`, or the first of all without one. */
export function stepAfter(routine: Routine, step?: Step): Step | undefined {
  const index = (step?.index ?? -1) + 1;
  const next = stepsUpTo(routine)(index)[index];
  return next?.skipped ? stepAfter(routine, next) : next;
}

/** Whether less time is better. A rest, or an exercise with a time as its target, has no best, fade or difference. */
export const isForTime = (step: Step) => !isRest(step) && step.holdMs === undefined;

/** Nobody taps on the very second. */
export const HOLD_SLACK_MS = 2000;

export const isShortOfTime = ({ holdMs = 0 }: Step, ms: number) => ms < holdMs - HOLD_SLACK_MS;

export function runMetersOf(steps: readonly Step[]): number {
  return sum(
    spelledOut(steps).map(({ kind, target }) =>
      kind === 'run' && target?.unit === 'meters' ? target.value : 0,
    ),
  );
}

/** Equal for steps that are the same exercise with the same target and load. */
export function demandKey({ item, target }: Step): string {
  return JSON.stringify([exerciseKey(item.name), target?.value, target?.unit, item.loadKg]);
}

/** Whether two steps ask for as much, so that their times can be set against each other. */
export function asksTheSame(a: Step, b: Step): boolean {
  return (
    a.target?.value === b.target?.value &&
    a.target?.unit === b.target?.unit &&
    a.durationMs === b.durationMs &&
    a.item.loadKg === b.item.loadKg
  );
}
