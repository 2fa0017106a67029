import { derivedFrom } from '../collections';
import type { SplitPlan, Workout } from '../formats/schemas';
import type { ClosedSpan, Progress } from '../live/spans';
import { breakdownOf, type Split } from '../record/breakdown';
import { wholeSeconds } from '../seconds';

/** What a workout is measured against, in shown seconds. `endSeconds` is the total clock at a phase's end. */
export type Reference = {
  kind: 'goal' | 'best';
  totalSeconds: number;
  splits: { seconds: number; transition?: number; endSeconds: number }[];
};

const referenceToBest = derivedFrom((best: Workout): Reference => {
  const { splits, whole, seconds } = breakdownOf(best);
  return {
    kind: 'best',
    totalSeconds: seconds.net,
    splits: (whole ? [] : splits).map(({ part, transition, seconds: own }) => ({
      seconds: own,
      transition: transition?.seconds,
      endSeconds: part ? wholeSeconds(part.clockMs + part.ms) : 0,
    })),
  };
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
  best: Workout | undefined,
): Reference | undefined {
  return plan ? referenceToGoal(plan) : best && referenceToBest(best);
}

type Origin = Progress['origin'];

/** Seconds behind (+) or ahead (−) on the total clock at the end of a phase. */
export function gapAtSplit(
  { step, end }: ClosedSpan,
  origin: Origin,
  reference: Reference,
): number | undefined {
  const other = reference.splits[step.index];
  return other && wholeSeconds(end.clock - (origin?.clock ?? 0)) - other.endSeconds;
}

/**
 * The gap at the latest split, and the finish that it points to. The gap is
 * carried on over what is left, by as much as the part that is done weighs.
 */
export function outlookOf({ closed, origin }: Progress, reference: Reference) {
  const { totalSeconds, splits } = reference;
  const latest = closed.findLast(span => span.kind === 'phase');
  const gap = latest && gapAtSplit(latest, origin, reference);
  if (!latest || gap === undefined) return { gap, finishSeconds: totalSeconds };
  const shareLeft = 1 - (splits[latest.step.index]?.endSeconds ?? 0) / (totalSeconds || 1);
  return { gap, finishSeconds: Math.round(totalSeconds + gap * (1 + shareLeft)) };
}

/** Those of a whole workout add up to the difference of the totals. */
export function differencesOf(
  split: Split,
  reference: Reference,
): { phase?: number; transition?: number } {
  const other = reference.splits[split.step.index];
  if (split.status !== 'done' || !other) return {};
  const hasTransition = (split.transition ?? other.transition) !== undefined;
  return {
    phase: split.seconds - other.seconds,
    transition: hasTransition
      ? (split.transition?.seconds ?? 0) - (other.transition ?? 0)
      : undefined,
  };
}
