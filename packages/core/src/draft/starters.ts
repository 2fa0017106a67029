import type { Block, Item, Routine, Scaling } from '../formats/schemas';
import { meters, raceExercises } from '../plan/race';
import { restAfter } from '../plan/routine';
import { reps, type CommonExercise } from './catalogue';
import { TIMING_PRESETS } from './presets';

type Row = [CommonExercise, Partial<Item>, restSec?: number];
type Starter = Pick<Routine, 'mode'> & Partial<Scaling & Omit<Block, 'items'>> & { rows?: Row[] };

const { tabata, emom } = TIMING_PRESETS;

const STARTERS = {
  runAndThrow: {
    mode: 'station',
    rounds: 4,
    rows: [
      ['run', { kind: 'run', target: meters(500) }],
      ['wallBalls', { target: reps(20), loadKg: 4 }],
    ],
  },
  bodyweight: {
    mode: 'circuit',
    asksForValues: true,
    rounds: 3,
    rows: [
      ['squats', { target: reps(20) }],
      ['pushUps', { target: reps(10) }],
      ['sitUps', { target: reps(15) }],
    ],
  },
  halfRace: { mode: 'race', stationPct: 50, runPct: 50 },
  tabata: {
    mode: 'interval',
    rounds: 8,
    rows: [['squats', { durationSec: tabata.work }, tabata.rest]],
  },
  emom: {
    mode: 'interval',
    rounds: 6,
    isOnTheClock: true,
    rows: [
      ['swings', { durationSec: emom.work, target: reps(15) }],
      ['pushUps', { durationSec: emom.work, target: reps(10) }],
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
  function itemsOf([exercise, demand, restSec]: Row): Item[] {
    const item: Item = { id: newId(), name: names.exercise(exercise), kind: 'station', ...demand };
    return restSec ? [item, restAfter(item, restSec)] : [item];
  }
  return starters.map(([key, { mode, stationPct = 100, runPct = 100, rows, ...block }]) => ({
    name: names.workout(key),
    mode,
    stationPct,
    runPct,
    blocks: [{ rounds: 1, items: rows?.flatMap(itemsOf) ?? raceExercises(newId), ...block }],
  }));
}
