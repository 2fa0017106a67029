import type { Exercise, Routine } from '../formats/schemas';
import { meters, raceExercises } from '../plan/race';
import { reps, type CommonExercise } from './catalogue';
import { TIMING_PRESETS } from './presets';

type Item = [CommonExercise, Partial<Exercise>];

type Starter = Pick<Routine, 'mode'> & Partial<Routine> & { items?: Item[] };

const timed = (preset: keyof typeof TIMING_PRESETS) => ({
  workSec: TIMING_PRESETS[preset].work,
  restSec: TIMING_PRESETS[preset].rest,
});

const STARTERS = {
  runAndThrow: {
    mode: 'station',
    rounds: 4,
    items: [
      ['run', { kind: 'run', target: meters(500) }],
      ['wallBalls', { target: reps(20), loadKg: 4 }],
    ],
  },
  bodyweight: {
    mode: 'circuit',
    rounds: 3,
    items: [
      ['squats', { target: reps(20) }],
      ['pushUps', { target: reps(10) }],
      ['sitUps', { target: reps(15) }],
    ],
  },
  halfRace: { mode: 'race', stationPct: 50, runPct: 50 },
  tabata: { mode: 'interval', rounds: 8, items: [['squats', timed('tabata')]] },
  emom: {
    mode: 'interval',
    rounds: 6,
    isEmom: true,
    items: [
      ['swings', { ...timed('emom'), target: reps(15) }],
      ['pushUps', { ...timed('emom'), target: reps(10) }],
    ],
  },
} satisfies Record<string, Starter>;

type Names = {
  workout: (key: keyof typeof STARTERS) => string;
  exercise: (key: CommonExercise) => string;
};

/** Workouts to offer someone who has no template yet. */
export function starterRoutines(names: Names, newId: () => string): Routine[] {
  const starters = Object.entries(STARTERS) as [keyof typeof STARTERS, Starter][];
  return starters.map(([key, { items, ...settings }]) => ({
    name: names.workout(key),
    rounds: 1,
    stationPct: 100,
    runPct: 100,
    exercises:
      items?.map(([exercise, demand]) => ({
        id: newId(),
        name: names.exercise(exercise),
        kind: 'station',
        ...demand,
      })) ?? raceExercises(newId),
    ...settings,
  }));
}
