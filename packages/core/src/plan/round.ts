import { derivedFrom, groupBy, isSame, sum } from '../collections';
import type { Block, Item, Scaling, Target } from '../formats/schemas';
import { exerciseKey } from '../input/text';
import { amountsOf, metersOf } from './amounts';
import { exercisesIn, isRest, isToDo, kindOf, restAfter, targetIn } from './routine';

/** What a step is within its round. */
export type RoundStep = {
  /** `work` is an exercise that ends by itself. `round` and `whole` stand for several steps. */
  kind: Item['kind'] | 'work' | 'round' | 'whole';
  item: Item;
  /** Which one this is, where its block has several exercises of this name. */
  repeat?: number;
  /** How many exercises of its round there are to do up to and including this one, and in all. */
  inRound: { position: number; count: number };
  target?: Target;
  skipped: boolean;
  /** After this it ends by itself. */
  durationMs?: number;
  /** Of an exercise whose target is a time. Ended sooner, it was stopped early. */
  holdMs?: number;
  /** It starts by the clock, and the next such start is this much later. */
  windowMs?: number;
  /** Ending it sooner brings the next start no nearer. */
  isOnClock?: boolean;
  /** It lasts until the next start by the clock, or the cap. */
  fillsTime?: boolean;
  /** What time after it is. A sheet follows each round, and a transition End phase. */
  followUp?: 'sheet' | 'transition';
  /** The steps that it stands for. */
  covers?: readonly RoundStep[];
};

const repeatsIn = derivedFrom((block: Block) => {
  const namesakes = [...groupBy(exercisesIn(block), ({ name }) => exerciseKey(name)).values()];
  return new Map(
    namesakes
      .filter(same => same.length > 1)
      .flatMap(same => same.map((item, index) => [item, index + 1] as const)),
  );
});

/** The block's own rest takes the place of one that ends the round. */
function itemsIn(block: Block, isLast: boolean): Item[] {
  const { items, restBetweenSec, restAfterSec } = block;
  const last = items.at(-1);
  if (!last || !(isLast ? restAfterSec : restBetweenSec)) return items;
  const body = isRest(last) ? items.slice(0, -1) : items;
  return isLast ? body : [...body, restAfter(last, restBetweenSec ?? 0)];
}

function timingOf(item: Item, target: Target | undefined, { clocks, everySec }: Block) {
  const targetSec = target?.unit === 'seconds' ? Math.ceil(target.value) : undefined;
  const ownSec = item.ladder && item.durationSec ? targetSec : item.durationSec;
  const seconds = clocks === 'exercise' ? (ownSec ?? everySec) : ownSec;
  const holdSec = targetSec
    ? Math.min(targetSec, seconds ?? Infinity)
    : clocks || isRest(item)
      ? undefined
      : seconds;
  return {
    durationMs: seconds && seconds * 1000,
    holdMs: holdSec && holdSec * 1000,
    fillsTime: item.maxUnit !== undefined && seconds === undefined,
  };
}

function followUpOf(item: Item, { asksForValues, clocks, isOpen }: Block): RoundStep['followUp'] {
  if (asksForValues) return 'sheet';
  return item.durationSec === undefined && !clocks && !isOpen ? 'transition' : undefined;
}

/** All but a rest at the end become one step. */
function asOneTap(steps: RoundStep[], block: Block): RoundStep[] {
  const covers = steps.slice(0, steps.findLastIndex(step => !isRest(step)) + 1);
  const last = covers.at(-1);
  if (!last || covers.length < 2) return steps;
  const name = exercisesIn(block)
    .map(exercise => exercise.name)
    .join(', ');
  const item: Item = { id: `${last.item.id}/round`, name, kind: 'station' };
  return [
    {
      kind: 'round',
      item,
      inRound: last.inRound,
      skipped: false,
      followUp: followUpOf(item, block),
      covers,
    },
    ...steps.slice(covers.length),
  ];
}

/** Steps that start together by the clock end in a rest that takes what is left. */
function asWindow(steps: readonly RoundStep[], windowMs: number): RoundStep[] {
  const last = steps.at(-1);
  if (!last) return [];
  const rest: RoundStep = isRest(last)
    ? last
    : {
        kind: 'rest',
        item: restAfter(last.item, 0),
        inRound: last.inRound,
        skipped: false,
        durationMs: 0,
      };
  return [...steps.filter(step => step !== rest), { ...rest, fillsTime: true }].map(
    (step, index) => ({ ...step, isOnClock: true, windowMs: index === 0 ? windowMs : undefined }),
  );
}

/** `afterMs` is added to the last exercise's turn. */
function onTheClock(
  steps: RoundStep[],
  { clocks, everySec = 0 }: Block,
  afterMs: number,
): RoundStep[] {
  if (clocks !== 'exercise') return clocks ? asWindow(steps, everySec * 1000) : steps;
  const turns = [...groupBy(steps, ({ inRound }) => inRound.position).values()];
  const plannedMs = (step: RoundStep) =>
    (!isRest(step) && everySec * 1000) || (step.durationMs ?? 0);
  return turns.flatMap(turn =>
    asWindow(turn, sum(turn.map(plannedMs)) + (turn === turns.at(-1) ? afterMs : 0)),
  );
}

/** The rest after an EMOM is one with what is left of its last minute. */
export const ownRestSecAfter = ({ clocks, restAfterSec = 0 }: Block) =>
  clocks === 'exercise' ? 0 : restAfterSec;

export function stepsInRound(block: Block, round: number, scaling: Scaling): RoundStep[] {
  const isLast = round === block.rounds && !block.isOpen;
  const items = itemsIn(block, isLast);
  const count = items.filter(item => isToDo(item, scaling)).length;
  let position = 0;
  const steps = items.map((item): RoundStep => {
    const target = targetIn(round, item, scaling);
    position += Number(isToDo(item, scaling));
    return {
      ...timingOf(item, target, block),
      kind: kindOf(item),
      item,
      target,
      skipped: target?.value === 0,
      repeat: repeatsIn(block).get(item),
      inRound: { position, count },
      followUp: followUpOf(item, block),
    };
  });
  const afterMs = isLast ? (block.restAfterSec ?? 0) * 1000 : 0;
  return onTheClock(block.isOneTap ? asOneTap(steps, block) : steps, block, afterMs);
}

/** With each round or whole replaced by the steps that it stands for. */
export const spelledOut = (steps: readonly RoundStep[]): RoundStep[] =>
  steps.flatMap(step => (step.covers ? spelledOut(step.covers) : step));

export const runMetersOf = (steps: readonly RoundStep[]) =>
  sum(spelledOut(steps).map(({ kind, target }) => (kind === 'run' ? metersOf(target) : 0)));

const demandOf = (step: RoundStep) =>
  spelledOut([step]).map(({ item, target, durationMs }) => [
    amountsOf({ ...item, target }),
    durationMs,
  ]);

/** Equal for steps that are the same exercise with the same target and load. */
export const demandKey = (step: RoundStep) =>
  JSON.stringify([exerciseKey(step.item.name), demandOf(step)]);

/** Whether two steps ask for as much, so that their times can be set against each other. */
export const asksTheSame = (a: RoundStep, b: RoundStep) => isSame(demandOf(a), demandOf(b));
