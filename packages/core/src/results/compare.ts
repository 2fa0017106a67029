import { groupBy, minBy } from '../collections';
import { exerciseKey } from '../input/text';
import type { Routine, Scaling, Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { scalingKey } from '../plan/race';
import { signatureOf } from '../plan/signature';
import { asksTheSame, stepsOf, type Step } from '../plan/steps';
import { breakdownOf, endedEarly, type Split } from '../record/breakdown';
import { resultOf } from '../record/revision';
import { newestFirst, type Digest } from './digest';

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

/** A workout that ended early has no difference: it did less. Nor has the total of one that did other work. */
export type ComparedTotal = { seconds: number; difference?: number }[];

export type Comparison = {
  /** Oldest first. */
  workouts: Workout[];
  /** The most that any of them has. */
  rounds: number;
  exercises: ComparedExercise[];
  /** Whether each workout asked for other work than the oldest. */
  differs: boolean[];
  /** Value sheets count here too. None for a mode that has neither. */
  transitions?: ComparedTotal;
  /** Total less manual pauses. */
  net: ComparedTotal;
  won?: Swing;
  lost?: Swing;
};

type Comparable = Scaling & Pick<Routine, 'mode'>;

export function compareRefusal(chosen: readonly Comparable[]): CompareRefusal | undefined {
  if (chosen.length < COMPARE_COUNT.min || chosen.length > COMPARE_COUNT.max) return 'count';
  if (groupBy(chosen, item => item.mode).size > 1) return 'modes';
  return groupBy(chosen, scalingKey).size > 1 ? 'scalings' : undefined;
}

function matchExercises(workouts: readonly Workout[]): ComparedExercise[] {
  const rows = new Map<string, Pick<ComparedExercise, 'key' | 'step' | 'splits'>>();
  workouts.forEach((workout, column) => {
    for (const split of breakdownOf(workout).splits) {
      const { step } = split;
      if (step.kind === 'rest') continue;
      const key = `${step.round}/${step.repeat ?? 1}/${exerciseKey(step.exercise.name)}`;
      const row = rows.get(key) ?? { key, step, splits: workouts.map(() => undefined) };
      // The row is numbered if any of the workouts repeats the exercise.
      if (step.repeat) row.step = step;
      row.splits[column] = split;
      rows.set(key, row);
    }
  });
  return [...rows.values()].map(row => {
    const [oldest] = row.splits;
    const differences = row.splits.map((split, column) =>
      column > 0 &&
      split?.status === 'done' &&
      oldest?.status === 'done' &&
      asksTheSame(split.step, oldest.step)
        ? split.seconds - oldest.seconds
        : undefined,
    );
    const varies = row.splits.some(split => split && !asksTheSame(split.step, row.step));
    return { ...row, varies, differences };
  });
}

function compareTotal(
  workouts: readonly Workout[],
  total: 'net' | 'transition',
  differs: readonly boolean[] = [],
): ComparedTotal {
  const breakdowns = workouts.map(breakdownOf);
  const [oldest] = breakdowns;
  return breakdowns.map((breakdown, column) => {
    const seconds = breakdown.seconds[total];
    if (!oldest || column === 0 || differs[column] || endedEarly(oldest) || endedEarly(breakdown))
      return { seconds };
    return { seconds, difference: seconds - oldest.seconds[total] };
  });
}

export function compareWorkouts(
  chosen: readonly Workout[],
):
  | { comparison: Comparison; refusal?: undefined }
  | { comparison?: undefined; refusal: CompareRefusal } {
  const refusal = compareRefusal(chosen.map(workout => workout.routine));
  if (refusal) return { refusal };
  const dated = (workout: Workout) => ({ id: workout.id, startedAt: resultOf(workout).startedAt });
  const workouts = [...chosen].sort((a, b) => newestFirst(dated(b), dated(a)));
  const exercises = workouts.every(workout => breakdownOf(workout).whole)
    ? []
    : matchExercises(workouts);
  const signatures = workouts.map(workout => signatureOf(workout.routine));
  const differs = signatures.map(signature => signature !== signatures[0]);
  const transitions = workouts.some(
    workout => rulesOf(workout.routine).isCountdown || breakdownOf(workout).whole,
  )
    ? undefined
    : compareTotal(workouts, 'transition');
  const swings: Swing[] = [
    ...exercises.map(({ step, differences }) => ({ step, seconds: differences.at(-1) ?? 0 })),
    { seconds: transitions?.at(-1)?.difference ?? 0 },
  ];
  return {
    comparison: {
      workouts,
      rounds: Math.max(...workouts.map(({ routine }) => routine.rounds)),
      exercises,
      differs,
      transitions,
      net: compareTotal(workouts, 'net', differs),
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
  return stepsOf(routine).filter(step => {
    const counterpart = stepsOf(other)[step.index];
    return (
      !counterpart || !((step.skipped && counterpart.skipped) || asksTheSame(step, counterpart))
    );
  });
}

/** The percentage combinations that have a race, largest first. */
export function raceCombinations(history: readonly Digest[]): (Scaling & { count: number })[] {
  const races = history.filter(digest => rulesOf(digest).isCourse);
  return [...groupBy(races, scalingKey).values()]
    .flatMap(group =>
      group
        .slice(0, 1)
        .map(({ stationPct, runPct }) => ({ stationPct, runPct, count: group.length })),
    )
    .sort((a, b) => b.stationPct - a.stationPct || b.runPct - a.runPct);
}
