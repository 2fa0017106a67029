import { derivedFrom, minBy, sum } from '../collections';
import type { SplitPlan } from '../formats/schemas';
import { countedMsOf, type LaneProgress } from '../live/lane';
import { isExercise, spansBackFrom, type ClosedSpan, type Span } from '../live/spans';
import { isForTime } from '../plan/steps';
import { isComparable, type Split } from '../record/breakdown';
import { wholeSeconds } from '../seconds';
import { hasAllTransitions, type Result } from './result';
import type { Score } from './score';

/** What a workout is measured against, in shown seconds. `endSeconds` is the time that counts up to a phase's end. */
export type Reference = {
  kind: 'goal' | 'best';
  totalSeconds: number;
  /** Where all of them were timed or planned. */
  transitionSeconds?: number;
  score?: Score;
  /** By column. */
  splits: ({ seconds: number; transition?: number; endSeconds: number } | undefined)[];
};

const referenceToBest = derivedFrom((best: Result): Reference => {
  const splits: Reference['splits'] = [];
  // Where a score decides, being ahead means something only in what is done for time.
  const leading = best.splits.filter(split =>
    best.score ? isComparable(split) : !split.step.block.role,
  );
  for (const { step, seconds, transition, countedMs = 0 } of leading)
    splits[step.column] = {
      seconds,
      endSeconds: wholeSeconds(countedMs),
      transition: transition?.counts ? transition.seconds : undefined,
    };
  const { counted, transition } = best.breakdown.seconds;
  return {
    kind: 'best',
    totalSeconds: counted,
    score: best.score,
    transitionSeconds: hasAllTransitions(best) ? transition : undefined,
    splits,
  };
});

const referenceToGoal = derivedFrom((plan: SplitPlan): Reference => {
  let totalSeconds = 0;
  const splits = plan.splits.map(([seconds, transition]) => {
    const endSeconds = totalSeconds + seconds;
    totalSeconds = endSeconds + transition;
    return { seconds, transition: transition || undefined, endSeconds };
  });
  return {
    kind: 'goal',
    totalSeconds,
    transitionSeconds: sum(splits.map(({ transition = 0 }) => transition)) || undefined,
    splits,
  };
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
  const other = reference.splits[step.column];
  return other && wholeSeconds(countedMs) - other.endSeconds;
}

/** When the reference was through with a span. A transition that it lacks lay in its next phase. */
function dueSecondsOf({ kind, step }: Span, { splits }: Reference): number | undefined {
  const own = splits[step.column];
  if (kind === 'phase') return own?.endSeconds;
  if (kind !== 'transition') return undefined;
  return own?.transition
    ? own.endSeconds + own.transition
    : splits.slice(step.column + 1).find(next => next?.seconds)?.endSeconds;
}

/**
 * The gap at the latest split, which grows once the reference has been passed, and the finish
 * that it points to. The gap is carried on over what is left, by as much as the part that is done weighs.
 */
export function outlookOf(lane: LaneProgress, reference: Reference, clock: number) {
  const { open, last } = lane;
  const { totalSeconds } = reference;
  const nowMs = countedMsOf(lane) + (open && open.kind !== 'sheet' ? clock - open.start.clock : 0);
  const standingIn = (span: Span | undefined, ms = 0) => {
    const due = span && dueSecondsOf(span, reference);
    return due === undefined ? [] : [{ due, gap: wholeSeconds(ms) - due }];
  };
  const [latest] = spansBackFrom(last, isExercise, 1);
  const worst = minBy(
    [
      ...standingIn(latest, latest?.countedMs),
      ...standingIn(last, last?.countedMs),
      ...standingIn(open, nowMs),
    ],
    ({ gap }) => -gap,
  );
  if (!worst || (!latest && worst.gap <= 0)) return { gap: undefined, finishSeconds: totalSeconds };
  const shareLeft = 1 - worst.due / (totalSeconds || 1);
  const finishSeconds = Math.round(totalSeconds + worst.gap * (1 + shareLeft));
  return { gap: worst.gap, finishSeconds: Math.max(finishSeconds, wholeSeconds(nowMs)) };
}

/** Only where both sides timed them all. */
export function transitionsAgainst(
  result: Result,
  { transitionSeconds }: Reference,
): number | undefined {
  return transitionSeconds !== undefined && hasAllTransitions(result)
    ? result.breakdown.seconds.transition - transitionSeconds
    : undefined;
}

export function differencesOf(
  split: Split,
  result: Result,
  reference: Reference,
): { phase?: number; transition?: number } {
  const { step, status, seconds, transition } = split;
  const other = reference.splits[step.column];
  if (status !== 'done' || !other) return {};
  const hasTransitions = transitionsAgainst(result, reference) !== undefined;
  return {
    phase: isForTime(step) ? seconds - other.seconds : undefined,
    transition:
      hasTransitions && transition && other.transition !== undefined
        ? transition.seconds - other.transition
        : undefined,
  };
}
