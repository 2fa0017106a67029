import type { Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { breakdownOf, type Split } from '../record/breakdown';
import { HOUR_MS } from '../seconds';

const SHORTEST_MS = 2000;
const LONGEST_MS = { run: 3 * HOUR_MS, other: HOUR_MS };
const MOST_TIMES_OFF = 3;

/** `bestMs` is given where only the comparison with the best raises the doubt. */
export type Doubt = { split: Split; bestMs?: number; isTransition?: true };

/** A time of 0 stands for none. */
export function isOutOfLine(ms: number, bestMs = 0): boolean {
  return ms > 0 && bestMs > 0 && (ms * MOST_TIMES_OFF < bestMs || ms > bestMs * MOST_TIMES_OFF);
}

/** A phase that was cut short may be as short as it likes. */
function isImplausible({ step, status, ms }: Split): boolean {
  const longestMs = step.kind === 'run' ? LONGEST_MS.run : LONGEST_MS.other;
  return ms > longestMs || (status === 'done' && ms < SHORTEST_MS);
}

type Best = { splitsMs: readonly number[]; netMs: number };

/** Where only the finish was timed, the limits of a phase hold for each of those that it stands for. */
function doubtOfWhole(split: Split, planned: number, bestMs: number | undefined): Doubt[] {
  if (isImplausible({ ...split, ms: split.ms / planned })) return [{ split }];
  return split.status === 'done' && isOutOfLine(split.ms, bestMs) ? [{ split, bestMs }] : [];
}

/** The phases whose time looks like a missed or stray tap, by itself or beside the splits of the best. */
export function doubtsOf(workout: Workout, best?: Best): Doubt[] {
  if (workout.isConfirmed || workout.ownPace || rulesOf(workout.routine).isCountdown) return [];
  const { splits, whole, planned } = breakdownOf(workout);
  if (whole) return doubtOfWhole(whole, planned, best?.netMs);
  return splits.flatMap((split): Doubt | Doubt[] => {
    if (isImplausible(split)) return { split };
    // A last sheet left open is a forgotten Finish too.
    if ((split.transition?.ms ?? 0) > LONGEST_MS.other) return { split, isTransition: true };
    const bestMs = best?.splitsMs[split.step.index];
    return split.status === 'done' && isOutOfLine(split.ms, bestMs) ? { split, bestMs } : [];
  });
}
