import { groupBy, minBy } from '../collections';
import type { Routine, Scaling } from '../formats/schemas';
import { exerciseKey } from '../input/text';
import { takesItsTime, hasRounds, isRest } from '../plan/routine';
import { isRace, scalingKey } from '../plan/race';
import { asksTheSame } from '../plan/round';
import { signatureOf } from '../plan/signature';
import { stepsOf, withSplits, type Step } from '../plan/steps';
import { hasRow, isComparable, type Split } from '../record/breakdown';
import { newestFirst, type Digest } from './digest';
import { hasAllTransitions, isComplete, type Result } from './result';
import { changeOf, type Change } from './score';

export const COMPARE_COUNT = { min: 2, max: 5 } as const;

export type CompareRefusal = 'count' | 'modes' | 'scalings';

/** One exercise across the workouts. Where a workout lacks it there is a gap. */
export type ComparedExercise = {
  key: string;
  step: Step;
  /** Whether the workouts set it different targets or loads. */
  varies: boolean;
  splits: (Split | undefined)[];
  /** Seconds against the oldest workout, where both finished the exercise and it asked for as much. */
  differences: (number | undefined)[];
};

/** The newest workout's difference in one row of the table; without a step, that of the transitions. */
export type Swing = { step?: Step; seconds: number };

/** A workout that ended early has no difference: it did less.  */
export type ComparedTotal = { seconds?: number; difference?: number }[];

export type Comparison = {
  /** Oldest first. */
  results: Result[];

  exercises: ComparedExercise[];
  /** Whether each workout asked for other work than the oldest. */
  differs: boolean[];
  /** None unless one of them timed any. There is a figure for those that timed all. */
  transitions?: ComparedTotal;
  /** Each result against the oldest, where both did it in full: the same work, or a race at the same percentages. */
  changes: (Change | undefined)[];
  /** Whether the newest has any row that can be set against the oldest. */
  hasSwings: boolean;
  won?: Swing;
  lost?: Swing;
};

type Comparable = Scaling & Pick<Routine, 'mode'>;

export function compareRefusal(chosen: readonly Comparable[]): CompareRefusal | undefined {
  if (chosen.length < COMPARE_COUNT.min || chosen.length > COMPARE_COUNT.max) return 'count';
  if (groupBy(chosen, item => item.mode).size > 1) return 'modes';
  return groupBy(chosen, scalingKey).size > 1 ? 'scalings' : undefined;
}

function matchExercises(results: readonly Result[]): ComparedExercise[] {
  const rows = new Map<string, Pick<ComparedExercise, 'key' | 'step' | 'splits'>>();
  results.forEach((result, column) => {
    for (const split of result.splits) {
      const { step } = split;
      if (isRest(step) || !hasRow(split)) continue;
      const key = `${result.workout.routine.blocks.indexOf(step.block)}/${step.round}/${step.repeat ?? 1}/${exerciseKey(step.item.name)}`;
      const row = rows.get(key) ?? { key, step, splits: results.map(() => undefined) };
      // The row is numbered if any of the workouts repeats the exercise, or has rounds.
      if (step.repeat ?? hasRounds(step.block)) row.step = step;
      row.splits[column] = split;
      rows.set(key, row);
    }
  });
  // A later attempt may have more rounds of an open block.
  const blockOf = ({ key }: { key: string }) => parseInt(key);
  return [...rows.values()]
    .sort((a, b) => blockOf(a) - blockOf(b))
    .map(row => {
      const [oldest] = row.splits;
      const differences = row.splits.map((split, column) =>
        column > 0 &&
        split &&
        oldest &&
        [split, oldest].every(isComparable) &&
        asksTheSame(split.step, oldest.step)
          ? split.seconds - oldest.seconds
          : undefined,
      );
      const varies = row.splits.some(split => split && !asksTheSame(split.step, row.step));
      return { ...row, varies, differences };
    });
}

function compareTransitions(results: readonly Result[]): ComparedTotal {
  const secondsOf = (result: Result) =>
    hasAllTransitions(result) ? result.breakdown.seconds.transition : undefined;
  const [oldest] = results;
  const first = oldest && isComplete(oldest) ? secondsOf(oldest) : undefined;
  return results.map((result, column) => {
    const seconds = secondsOf(result);
    if (first === undefined || seconds === undefined || column === 0 || !isComplete(result))
      return { seconds };
    return { seconds, difference: seconds - first };
  });
}

export function compareResults(
  chosen: readonly Result[],
):
  | { comparison: Comparison; refusal?: undefined }
  | { comparison?: undefined; refusal: CompareRefusal } {
  const refusal = compareRefusal(chosen.map(({ workout }) => workout.routine));
  if (refusal) return { refusal };
  const dated = ({ workoutId, startedAt }: Result) => ({ id: workoutId, startedAt });
  const results = [...chosen].sort((a, b) => newestFirst(dated(b), dated(a)));
  const exercises = matchExercises(results);
  const signatures = results.map(({ workout }) => signatureOf(workout.routine));
  const differs = signatures.map(signature => signature !== signatures[0]);
  const transitions = results.some(({ breakdown }) => breakdown.seconds.transition > 0)
    ? compareTransitions(results)
    : undefined;
  const swings = [
    ...exercises.map(({ step, differences }) => ({ step, seconds: differences.at(-1) })),
    { seconds: transitions?.at(-1)?.difference },
  ].filter((swing): swing is Swing => swing.seconds !== undefined);
  return {
    comparison: {
      results,

      exercises,
      differs,
      transitions,
      changes: results.map((result, column, [oldest = result]) =>
        column > 0 &&
        (!differs[column] || isRace(result.workout.routine)) &&
        isComplete(oldest) &&
        isComplete(result) &&
        (result.score ?? !takesItsTime(result.workout.routine))
          ? changeOf(result, oldest)
          : undefined,
      ),
      hasSwings: swings.length > 0,
      won: minBy(
        swings.filter(swing => swing.seconds < 0),
        swing => swing.seconds,
      ),
      lost: minBy(
        swings.filter(swing => swing.seconds > 0),
        swing => -swing.seconds,
      ),
    },
  };
}

/** The stations of a race that ask for another amount or load than those of `other`. */
export function stationsUnlike(routine: Routine, other: Routine): Step[] {
  const others = stepsOf(withSplits(other));
  return stepsOf(withSplits(routine)).filter(step => {
    const counterpart = others[step.index];
    return (
      !counterpart || !((step.skipped && counterpart.skipped) || asksTheSame(step, counterpart))
    );
  });
}

/** The percentage combinations that have a race, largest first. */
export function raceCombinations(history: readonly Digest[]): (Scaling & { count: number })[] {
  const races = history.filter(isRace);
  return [...groupBy(races, scalingKey).values()]
    .flatMap(group =>
      group
        .slice(0, 1)
        .map(({ stationPct, runPct }) => ({ stationPct, runPct, count: group.length })),
    )
    .sort((a, b) => b.stationPct - a.stationPct || b.runPct - a.runPct);
}
