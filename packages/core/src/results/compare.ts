import { groupBy, minBy, sum } from '../collections';
import { exerciseKey } from '../input/text';
import type { Exercise, Routine, Scaling, Workout } from '../model';
import { scalingKey } from '../plan/race';
import { signatureOf } from '../plan/signature';
import type { Step } from '../plan/steps';
import { breakdownOf, endedEarly, type Split } from './breakdown';
import { newestFirst, type Digest } from './digest';

export const COMPARE_COUNT = { min: 2, max: 5 } as const;

export type CompareRefusal = 'count' | 'modes' | 'scalings';

/** One exercise across the workouts. Where a workout lacks it there is a gap. */
export type ComparedExercise = {
  key: string;
  step: Step;
  splits: (Split | undefined)[];
  /** Seconds against the oldest workout, where both finished the exercise. */
  differences: (number | undefined)[];
};

/** Time won or lost by the newest workout against the oldest; without a step, in transitions. */
export type Swing = { step?: Step; seconds: number };

/** A workout that ended early has no difference: it did less. */
export type ComparedTotal = { seconds: number; difference?: number }[];

export type Comparison = {
  /** Oldest first. */
  workouts: Workout[];
  exercises: ComparedExercise[];
  /** Whether each workout asked for other work than the oldest. */
  differs: boolean[];
  transitions: ComparedTotal;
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
  const rows = new Map<string, Omit<ComparedExercise, 'differences'>>();
  workouts.forEach((workout, column) => {
    for (const split of breakdownOf(workout).splits) {
      const { step } = split;
      if (step.kind === 'rest') continue;
      const key = `${exerciseKey(step.exercise.name)}#${step.occurrence}`;
      const row = rows.get(key) ?? { key, step, splits: workouts.map(() => undefined) };
      row.splits[column] = split;
      rows.set(key, row);
    }
  });
  return [...rows.values()].map(row => {
    const [oldest] = row.splits;
    const differences = row.splits.map((split, column) =>
      column > 0 && split?.status === 'done' && oldest?.status === 'done'
        ? split.seconds - oldest.seconds
        : undefined,
    );
    return { ...row, differences };
  });
}

/** Only the transitions after exercises that both got past, so an early finish wins nothing. */
function transitionSwing(exercises: readonly ComparedExercise[]): Swing {
  const differences = exercises
    .filter(row => row.differences.at(-1) !== undefined)
    .map(
      ({ splits }) =>
        (splits.at(-1)?.transition?.seconds ?? 0) - (splits[0]?.transition?.seconds ?? 0),
    );
  return { seconds: sum(differences) };
}

function compareTotal(workouts: readonly Workout[], total: 'net' | 'transition'): ComparedTotal {
  const breakdowns = workouts.map(breakdownOf);
  const [oldest] = breakdowns;
  return breakdowns.map((breakdown, column) => {
    const seconds = breakdown.seconds[total];
    if (!oldest || column === 0 || endedEarly(oldest) || endedEarly(breakdown)) return { seconds };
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
  const workouts = [...chosen].sort((a, b) => newestFirst(b, a));
  const exercises = matchExercises(workouts);
  const signatures = workouts.map(workout => signatureOf(workout.routine));
  const swings: Swing[] = [
    ...exercises.map(({ step, differences }) => ({ step, seconds: differences.at(-1) ?? 0 })),
    transitionSwing(exercises),
  ];
  return {
    comparison: {
      workouts,
      exercises,
      differs: signatures.map(signature => signature !== signatures[0]),
      transitions: compareTotal(workouts, 'transition'),
      net: compareTotal(workouts, 'net'),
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

/** The stations of a race whose base or load is not that of `other`. */
export function stationsUnlike({ exercises }: Routine, other: Routine): Exercise[] {
  return exercises.filter(
    ({ target, loadKg }, index) =>
      target?.value !== other.exercises[index]?.target?.value ||
      loadKg !== other.exercises[index]?.loadKg,
  );
}

/** The percentage combinations that have a race, largest first. */
export function raceCombinations(history: readonly Digest[]): (Scaling & { count: number })[] {
  const races = history.filter(digest => digest.mode === 'race');
  return [...groupBy(races, scalingKey).values()]
    .flatMap(group =>
      group
        .slice(0, 1)
        .map(({ stationPct, runPct }) => ({ stationPct, runPct, count: group.length })),
    )
    .sort((a, b) => b.stationPct - a.stationPct || b.runPct - a.runPct);
}
