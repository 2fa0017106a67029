import { minBy } from '../collections';
import type { ClosedSpan } from '../live/progress';
import type { Routine, Workout } from '../model';
import { signatureOf } from '../plan/signature';
import { breakdownOf, endedEarly, netMsOf, type Split } from './breakdown';
import type { Digest } from './digest';
import { wholeSeconds } from './seconds';

/** An interval's length is set by its plan, so a shorter one is no better. */
function canBeBest(digest: Digest): boolean {
  return digest.mode !== 'interval' && !endedEarly(digest);
}

export function fastest(digests: readonly Digest[]): Digest | undefined {
  return minBy(digests.filter(canBeBest), digest => digest.netMs);
}

/** The workouts in `history` that were the same work, done in full. */
export function comparableTo(routine: Routine, history: readonly Digest[]): Digest[] {
  const signature = signatureOf(routine);
  return history.filter(digest => digest.signature === signature && canBeBest(digest));
}

export function comparableBefore(workout: Workout, history: readonly Digest[]): Digest[] {
  return comparableTo(workout.routine, history).filter(
    digest => digest.startedAt < workout.startedAt,
  );
}

/** Seconds behind (+) or ahead of (−) `best` on the total clock at the end of a phase. */
export function gapAtSplit(span: ClosedSpan, best: Workout): number | undefined {
  const phase = breakdownOf(best).splits[span.step.index]?.phase;
  return (
    phase &&
    wholeSeconds(span.end.clock) - wholeSeconds(netMsOf(best, { startMs: 0, endMs: phase.endMs }))
  );
}

export function splitDifference(split: Split, best: Workout): number | undefined {
  const other = breakdownOf(best).splits[split.step.index];
  return split.status === 'done' && other?.status === 'done'
    ? split.seconds - other.seconds
    : undefined;
}

/** The splits of a race that beat the same split of every earlier comparable race. */
export function newBestSplits(workout: Workout, earlier: readonly Digest[]): Split[] {
  const breakdown = breakdownOf(workout);
  if (earlier.length === 0 || endedEarly(breakdown)) return [];
  return breakdown.splits.filter(
    ({ status, seconds, step }) =>
      status === 'done' && earlier.every(({ splits }) => seconds < (splits?.[step.index] ?? 0)),
  );
}
