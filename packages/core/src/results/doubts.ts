import { sum } from '../collections';
import type { Workout } from '../formats/schemas';
import { runMetersOf, type RoundStep } from '../plan/round';
import { isRest } from '../plan/routine';
import { HOLD_SLACK_MS } from '../plan/steps';
import { isComparable, type Extent, type Split } from '../record/breakdown';
import { isSimpleEntry } from '../record/simpleEntry';
import { HOUR_MS } from '../seconds';
import { isComplete, type Result } from './result';
import type { Outcome } from './score';

const SHORTEST_MS = 2000;
const LONGEST_MS = { run: 3 * HOUR_MS, other: HOUR_MS };
const FASTEST_METERS_A_SECOND = 10;
const MOST_TIMES_OFF = 3;

/** `bestMs` is given where only the comparison with the best raises the doubt. */
export type Doubt = { split: Split; bestMs?: number; isTransition?: true };

type Times = Outcome & { splitsMs: readonly number[] };

/** A time of 0 stands for none. */
function isOutOfLine(ms = 0, bestMs = 0): boolean {
  return ms > 0 && bestMs > 0 && (ms * MOST_TIMES_OFF < bestMs || ms > bestMs * MOST_TIMES_OFF);
}

/** Split by split, or by the finish where there are none. */
export function isUnlikeBest(own: Times & Extent, best: Times): boolean {
  if (own.splitsMs.length === 0)
    return isComplete(own) && !own.score && isOutOfLine(own.ms, best.ms);
  return own.splitsMs.some((ms, step) => isOutOfLine(ms, best.splitsMs[step]));
}

/** What a step can take. One that ends by itself cannot be too long. */
function limitsOf(step: RoundStep): { leastMs: number; mostMs: number } {
  const { kind, covers, durationMs, holdMs } = step;
  if (covers) {
    const limits = covers.filter(({ skipped }) => !skipped).map(limitsOf);
    return {
      leastMs: sum(limits.map(({ leastMs }) => leastMs)),
      mostMs: sum(limits.map(({ mostMs }) => mostMs)),
    };
  }
  if (isRest(step) || step.item.maxUnit || step.item.isNotForTime)
    return { leastMs: 0, mostMs: Infinity };
  if (durationMs !== undefined) return { leastMs: holdMs ? 0 : SHORTEST_MS, mostMs: Infinity };
  if (holdMs !== undefined)
    return { leastMs: holdMs - HOLD_SLACK_MS, mostMs: holdMs * MOST_TIMES_OFF - 1 };
  return {
    leastMs: Math.max(SHORTEST_MS, (runMetersOf([step]) * 1000) / FASTEST_METERS_A_SECOND),
    mostMs: kind === 'run' ? LONGEST_MS.run : LONGEST_MS.other,
  };
}

/** A phase that was cut short may be as short as it likes, and a whole workout that was typed in as long. */
function isImplausible({ step, status, ms }: Split, workout: Workout): boolean {
  const { leastMs, mostMs } = limitsOf(step);
  return (ms > mostMs && !isSimpleEntry(workout)) || (status === 'done' && ms < leastMs);
}

/** The phases whose time looks like a missed or stray tap, by itself or beside the best. */
export function doubtsOf(
  { isConfirmed, lane, breakdown, splits, workout }: Result,
  best?: Times,
): Doubt[] {
  if (isConfirmed || lane === undefined) return [];
  return breakdown.splits.flatMap((shared): Doubt | Doubt[] => {
    const { step, transition } = shared;
    if (step.block.role) return [];
    const split = splits[step.index] ?? shared;
    // Whoever waits for the others also has the whole phase in their time.
    const implausible = [split, shared].find(own => isImplausible(own, workout));
    if (implausible) return { split: implausible };
    if (transition?.kind === 'transition' && transition.ms > LONGEST_MS.other)
      return { split, isTransition: true };
    const bestMs = step.kind === 'whole' ? best?.ms : best?.splitsMs[step.column];
    return isComparable(split) && isOutOfLine(split.ms, bestMs) ? { split, bestMs } : [];
  });
}
