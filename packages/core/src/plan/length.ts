import { derivedFrom, sum } from '../collections';
import type { Block, Routine, Scaling } from '../formats/schemas';
import { ownRestSecAfter, stepsInRound, type RoundStep } from './round';
import { hasFixedLength } from './routine';
import { stepsOf } from './steps';

/** On the clock, the step that starts a window stands for all of it. */
const plannedMsOf = ({ isOnClock, windowMs = 0, durationMs = Infinity }: RoundStep) =>
  isOnClock ? windowMs : durationMs;

function lengthMsOf(block: Block, scaling: Scaling): number {
  const { rounds, isOpen, capSec = Infinity } = block;
  const roundMs = (round: number) => sum(stepsInRound(block, round, scaling).map(plannedMsOf));
  const roundsMs = isOpen
    ? Infinity
    : sum(Array.from({ length: rounds }, (_, index) => roundMs(index + 1)));
  return Math.min(roundsMs, capSec * 1000) + ownRestSecAfter(block) * 1000;
}

/** Where the plan sets it. */
export const fixedLengthMs = derivedFrom((routine: Routine) =>
  routine.blocks.every(hasFixedLength)
    ? sum(routine.blocks.map(block => lengthMsOf(block, routine)))
    : undefined,
);

/** By step, the time that is planned after it or its window. Only where the plan sets that, and no cap cuts it short. */
export const plannedMsAfter = derivedFrom((routine: Routine): readonly number[] => {
  let leftMs = routine.blocks.some(({ capSec }) => capSec) ? 0 : (fixedLengthMs(routine) ?? 0);
  return leftMs === 0 ? [] : stepsOf(routine).map(step => (leftMs -= plannedMsOf(step)));
});
