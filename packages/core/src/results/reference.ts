import { derivedFrom } from '../collections';
import type { SplitPlan } from '../formats/schemas';
import type { LaneProgress } from '../live/lane';
import { isExercise, spansBackFrom, type ClosedSpan } from '../live/spans';
import { isForTime } from '../plan/steps';
import type { Split } from '../record/breakdown';
import { wholeSeconds } from '../seconds';
import type { Result } from './result';

/** What a workout is measured against, in shown seconds. `endSeconds` is the time that counts up to a phase's end. */
export type Reference = {
  kind: 'goal' | 'best';
  totalSeconds: number;
  splits: { seconds: number; transition?: number; endSeconds: number }[];
};

const referenceToBest = derivedFrom((best: Result): Reference => {
  let sheetsMs = 0;
  const splits = best.splits.map(({ part, transition, seconds }) => {
    const endSeconds = part ? wholeSeconds(part.clockMs + part.ms - sheetsMs) : 0;
    if (transition?.kind !== 'sheet')
      return { seconds, endSeconds, transition: transition?.seconds };
    sheetsMs += transition.ms;
    return { seconds, endSeconds };
  });
  return { kind: 'best', totalSeconds: best.breakdown.seconds.counted, splits };
});

const referenceToGoal = derivedFrom((plan: SplitPlan): Reference => {
  let totalSeconds = 0;
  const splits = plan.splits.map(([seconds, transition]) => {
    const endSeconds = totalSeconds + seconds;
    totalSeconds = endSeconds + transition;
    return { seconds, transition: transition || undefined, endSeconds };
  });
  return { kind: 'goal', totalSeconds, splits };
});

/** One leads at a time: the goal if there is one, else the best. */
export function referenceOf(
  plan: SplitPlan | undefined,
  best: Result | undefined,
): Reference | undefined {
  return plan ? referenceToGoal(plan) : best && referenceToBest(best);
}

/** Seconds behind (+) or ahead (−) at the end of a phase. */
export function gapAtSplit(
  { step, countedMs }: ClosedSpan,
  reference: Reference,
): number | undefined {
  const other = reference.splits[step.index];
  return other && wholeSeconds(countedMs) - other.endSeconds;
}

/**
 * The gap at the latest split, and the finish that it points to. The gap is
 * carried on over what is left, by as much as the part that is done weighs.
 */
export function outlookOf({ last }: LaneProgress, reference: Reference) {
  const { totalSeconds, splits } = reference;
  const [latest] = spansBackFrom(last, isExercise, 1);
  const gap = latest && gapAtSplit(latest, reference);
  if (!latest || gap === undefined) return { gap, finishSeconds: totalSeconds };
  const shareLeft = 1 - (splits[latest.step.index]?.endSeconds ?? 0) / (totalSeconds || 1);
  return { gap, finishSeconds: Math.round(totalSeconds + gap * (1 + shareLeft)) };
}

/** Those of a workout that is all for time add up to the difference of the results. */
export function differencesOf(
  split: Split,
  reference: Reference,
): { phase?: number; transition?: number } {
  const other = reference.splits[split.step.index];
  if (split.status !== 'done' || !other) return {};
  const hasTransition =
    split.step.followUp !== 'sheet' && (split.transition ?? other.transition) !== undefined;
  return {
    phase: isForTime(split.step) ? split.seconds - other.seconds : undefined,
    transition: hasTransition
      ? (split.transition?.seconds ?? 0) - (other.transition ?? 0)
      : undefined,
  };
}
