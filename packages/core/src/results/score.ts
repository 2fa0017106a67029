import { groupBy, sum } from '../collections';
import type { Block, Workout } from '../formats/schemas';
import { valueIn } from '../live/roundValues';
import { toHundredths } from '../plan/amounts';
import { reportsOf } from '../plan/reports';
import { countedBlocks, hasScore, isRest } from '../plan/routine';
import type { Split } from '../record/breakdown';
import { logOf } from '../record/revision';
import { wholeSeconds } from '../seconds';

/** Rounds first, where there is an open block, then the sum of the amounts. More wins. */
export type Score = { rounds?: number; amount: number; isMissing?: true };

/** What a result is judged by: its score if it has one, and otherwise its time. */
export type Outcome = { ms?: number; score?: Score };

/** By how much one outcome differs from another. */
export type Change = { by: number; unit: 'seconds' | 'rounds' | 'amount' };

/** What there is to report for the exercises that were done, and what has been. Rounds are counted unless they are typed. */
export function reportedIn(workout: Workout, splits: readonly Split[], participantId: string) {
  function roundsDoneIn(block: Block): number {
    const exercises = splits.filter(({ step }) => step.block === block && !isRest(step));
    return [...groupBy(exercises, ({ step }) => step.round).values()].filter(round =>
      round.every(({ status }) => status === 'done'),
    ).length;
  }
  return splits
    .flatMap(({ step, part, status }) =>
      part
        ? reportsOf(workout.routine, step).filter(
            ({ kind }) => kind !== 'max' || status !== 'skipped',
          )
        : [],
    )
    .map(report => ({
      ...report,
      value:
        valueIn(logOf(workout).values, { ...report, participantId }) ??
        (report.kind === 'rounds' ? roundsDoneIn(report.step.block) : undefined),
    }));
}

export function scoreOf(
  workout: Workout,
  splits: readonly Split[],
  personId: string,
): Score | undefined {
  if (!hasScore(workout.routine)) return undefined;
  const reported = reportedIn(workout, splits, personId);
  const totalOf = (isRounds: boolean) =>
    sum(
      reported.filter(({ kind }) => (kind === 'rounds') === isRounds).map(({ value = 0 }) => value),
    );
  return {
    rounds: countedBlocks(workout.routine).some(({ isOpen }) => isOpen) ? totalOf(true) : undefined,
    amount: toHundredths(totalOf(false)),
    isMissing: reported.some(({ value }) => value === undefined) || undefined,
  };
}

/** Between the figures as they are shown. */
export function changeOf(own: Outcome, other: Outcome): Change {
  if (!own.score || !other.score)
    return { unit: 'seconds', by: wholeSeconds(own.ms ?? 0) - wholeSeconds(other.ms ?? 0) };
  const rounds = (own.score.rounds ?? 0) - (other.score.rounds ?? 0);
  return rounds
    ? { unit: 'rounds', by: rounds }
    : { unit: 'amount', by: toHundredths(own.score.amount - other.score.amount) };
}

export const isGain = ({ by, unit }: Change) => (unit === 'seconds' ? by < 0 : by > 0);

/** Faster means faster in milliseconds. */
export const beats = (own: Outcome, other: Outcome) =>
  own.score ? isGain(changeOf(own, other)) : (own.ms ?? Infinity) < (other.ms ?? Infinity);
