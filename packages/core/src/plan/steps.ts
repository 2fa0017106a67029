import { derivedFrom, memoised, sum } from '../collections';
import type { Block, Routine, Scaling } from '../formats/schemas';
import { ownRestSecAfter, stepsInRound, type RoundStep } from './round';
import { exercisesIn, isRest, isToDo, restAfter } from './routine';

/** One item in one round, with all that the engine needs to know of it. */
export type Step = RoundStep & {
  /** Stored in phases, so it never changes for a routine. */
  id: string;
  index: number;
  /** Its place beside other attempts, which may have had more rounds of an open block before it. */
  column: number;
  block: Block;
  round: number;
  /** Its block's cap counts from the first of these steps, and ends them all. */
  section: { from: number; until: number; capMs?: number };
  /** How many exercises there are to do up to and including this one. An open block counts as one. */
  position: number;
  /** The last exercise that counts, or anything after it. */
  isFinal: boolean;
};

/** A step's phase, or the transition after it. */
export type Place = { step: Step; of: 'phase' | 'transition' };

const countIn = (block: Block, scaling: Scaling) =>
  block.isOpen ? 1 : block.rounds * block.items.filter(item => isToDo(item, scaling)).length;

/** The last `position`. */
export const plannedCount = derivedFrom((routine: Routine) =>
  sum(routine.blocks.map(block => countIn(block, routine))),
);

/** Where each block's steps lie, found from its first and last rounds alone. */
function layOutBlocks(routine: Routine) {
  const next = { index: 0, position: 0, column: 0, openColumn: 0 };
  let finalPosition = 0;
  const blocks = routine.blocks.map(block => {
    const roundOf = memoised((round: number) => stepsInRound(block, round, routine));
    const [start, width] = [{ ...next }, roundOf(1).length];
    const count = width * (block.rounds - 1) + roundOf(block.rounds).length;
    const rests = ownRestSecAfter(block) ? 1 : 0;
    next.index += count + rests;
    next.position += countIn(block, routine);
    next.column += (block.isOpen ? 0 : count) + rests;
    next.openColumn += block.isOpen ? width : 0;
    if (!block.role) finalPosition = next.position;
    const section = {
      from: start.index,
      until: start.index + count,
      capMs: block.capSec && block.capSec * 1000,
    };
    return { block, roundOf, width, section, start, end: { ...next } };
  });
  return { blocks, all: next, finalPosition };
}

function makeStep(
  { blocks, all, finalPosition }: ReturnType<typeof layOutBlocks>,
  index: number,
): Step | undefined {
  const place = blocks.findIndex(({ end }) => index < end.index);
  const layout = blocks[place];
  if (!layout) return undefined;
  const { block, roundOf, width, section, start, end } = layout;
  if (index === section.until) {
    const { restAfterSec = 0, rounds: round } = block;
    const item = restAfter({ id: `block ${place}` }, restAfterSec);
    return {
      kind: 'rest',
      item,
      inRound: { position: 0, count: 0 },
      skipped: false,
      durationMs: restAfterSec * 1000,
      id: item.id,
      index,
      column: end.column - 1,
      block,
      round,
      section: { from: index, until: index + 1 },
      position: end.position,
      isFinal: end.position >= finalPosition,
    };
  }
  const before = Math.min(Math.floor((index - start.index) / width), block.rounds - 1);
  const offset = index - start.index - before * width;
  const own = roundOf(before + 1)[offset];
  if (!own) return undefined;
  const position = block.isOpen
    ? end.position
    : start.position + before * own.inRound.count + own.inRound.position;
  return {
    ...own,
    id: `${before + 1}/${own.item.id}`,
    index,
    column: block.isOpen
      ? all.column + before * all.openColumn + start.openColumn + offset
      : start.column + index - start.index,
    block,
    round: before + 1,
    section,
    position,
    isFinal: block.isOpen ? position > finalPosition : position >= finalPosition,
  };
}

/** The routine with a step for each item, also where only its finish is timed. */
export const withSplits = derivedFrom((routine: Routine): Routine =>
  routine.isFinishOnly ? { ...routine, isFinishOnly: undefined } : routine,
);

const wholeOf = (routine: Routine): Step => ({
  kind: 'whole',
  item: { id: 'whole', name: '', kind: 'station' },
  inRound: { position: 1, count: 1 },
  skipped: false,
  covers: stepsOf(withSplits(routine)),
  id: 'whole',
  index: 0,
  column: 0,
  block: { items: [], rounds: 1 },
  round: 1,
  section: { from: 0, until: 1 },
  position: plannedCount(routine),
  isFinal: true,
});

const stepMakerOf = derivedFrom((routine: Routine): ((index: number) => Step | undefined) => {
  if (routine.isFinishOnly) return memoised(index => (index === 0 ? wholeOf(routine) : undefined));
  const layout = layOutBlocks(routine);
  return memoised(index => makeStep(layout, index));
});

/** A step is made when it is first asked for, and is the same object from then on. */
export const stepAt = (routine: Routine, index: number) => stepMakerOf(routine)(index);

export const stepsOf = derivedFrom((routine: Routine): readonly Step[] => {
  const steps: Step[] = [];
  for (let step = stepAt(routine, 0); step; step = stepAt(routine, steps.length)) steps.push(step);
  return steps;
});

export const stepsToDo = (routine: Routine) => stepsOf(routine).filter(step => !step.skipped);

export const stepWithId = (routine: Routine, stepId: string | undefined) =>
  stepsOf(routine).find(({ id }) => id === stepId);

/** The first step to do after `step`, or the first of all without one. */
export function stepAfter(routine: Routine, step?: Step): Step | undefined {
  const next = stepAt(routine, (step?.index ?? -1) + 1);
  return next?.skipped ? stepAfter(routine, next) : next;
}

/** Whether less time is better. Anything else has no best time, fade or difference. */
export const isForTime = (step: Step) =>
  !isRest(step) &&
  step.holdMs === undefined &&
  !step.item.maxUnit &&
  !step.item.isNotForTime &&
  !step.block.role;

/** Nobody taps on the very second. */
export const HOLD_SLACK_MS = 2000;

export const isShortOfTime = ({ holdMs = 0 }: Step, ms: number) => ms < holdMs - HOLD_SLACK_MS;

/** What a phase or transition adds to the result. A rest that a tap cut short counts in full. */
export function countedMsIn({ step, of }: Place, ms: number, wasStopped = false): number {
  if (step.block.role) return 0;
  if (of === 'transition') return step.followUp === 'sheet' || step.isFinal ? 0 : ms;
  const isOwed = isRest(step) && !step.isOnClock && !wasStopped;
  return isOwed ? Math.max(ms, step.durationMs ?? 0) : ms;
}

/** What the person at this place of a rotating group does in a step. */
export function rotated(step: Step, seat: number): Step {
  const exercises = exercisesIn(step.block);
  const item = exercises[(step.inRound.position - 1 + seat) % exercises.length];
  return step.block.rotates && item && !isRest(step)
    ? { ...step, item, target: item.target, repeat: undefined }
    : step;
}

/** A round of one tap whose exercises need no listing, since they are those of the round before. */
export const isAsBefore = ({ kind, round, block }: Step) =>
  kind === 'round' && round > 1 && !block.items.some(({ ladder }) => ladder);
