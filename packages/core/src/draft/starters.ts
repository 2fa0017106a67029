import type { Block, Item, Routine, Scaling } from '../formats/schemas';
import { meters, raceExercises } from '../plan/race';
import { restAfter } from '../plan/routine';
import { reps, type CommonExercise } from './catalogue';
import { FORMS } from './forms';
import { TIMING_PRESETS } from './presets';

type Row = [CommonExercise, Partial<Item>, restSec?: number];
type Starter = Pick<Routine, 'mode'> &
  Partial<Scaling> & { blocks: (Partial<Block> & { rows?: Row[] })[] };

const { tabata } = TIMING_PRESETS;
const run = (distance: number): Row => ['run', { kind: 'run', target: meters(distance) }];

const STARTERS = {
  runAndThrow: {
    mode: 'station',
    blocks: [
      {
        rounds: 4,
        restBetweenSec: 90,
        rows: [run(500), ['wallBalls', { target: reps(20), load: { value: 4, unit: 'kg' } }]],
      },
    ],
  },
  trackDay: {
    mode: 'station',
    blocks: [
      { role: 'warmUp', rows: [run(2000)] },
      { rounds: 6, restBetweenSec: 120, rows: [run(800)] },
      { role: 'coolDown', rows: [run(2000)] },
    ],
  },
  keepGoing: {
    mode: 'station',
    blocks: [
      {
        isOpen: true,
        isOneTap: true,
        capSec: 720,
        rows: [
          ['row', { target: { value: 12, unit: 'calories' } }],
          ['pushUps', { target: reps(8) }],
          ['squats', { target: reps(16) }],
        ],
      },
    ],
  },
  stepDown: {
    mode: 'station',
    blocks: [
      {
        rounds: 3,
        capSec: 600,
        rows: (['swings', 'boxJumps'] as const).map((name): Row => [
          name,
          { target: reps(20), ladder: [20, 15, 10] },
        ]),
      },
    ],
  },
  emom: {
    mode: 'station',
    blocks: [
      {
        rounds: 6,
        clocks: 'exercise',
        everySec: 60,
        rows: [
          ['swings', { target: reps(15) }],
          ['pushUps', { target: reps(10) }],
        ],
      },
    ],
  },
  bodyweight: {
    mode: 'circuit',
    blocks: [
      {
        rounds: 3,
        asksForValues: true,
        rows: [
          ['squats', { target: reps(20) }],
          ['pushUps', { target: reps(10) }],
          ['sitUps', { target: reps(15) }],
        ],
      },
    ],
  },
  halfRace: { mode: 'race', stationPct: 50, runPct: 50, blocks: [{}] },
  tabata: {
    mode: 'interval',
    blocks: [
      { rounds: tabata.rounds, rows: [['squats', { durationSec: tabata.work }, tabata.rest]] },
    ],
  },
} satisfies Record<string, Starter>;

type Names = {
  workout: (key: keyof typeof STARTERS) => string;
  exercise: (key: CommonExercise) => string;
};

/** Workouts to offer beside someone's own templates. */
export function starterRoutines(names: Names, newId: () => string): Routine[] {
  const starters = Object.entries(STARTERS) as [keyof typeof STARTERS, Starter][];
  function itemsOf([exercise, demand, restSec]: Row): Item[] {
    const item: Item = { id: newId(), name: names.exercise(exercise), kind: 'station', ...demand };
    return restSec ? [item, restAfter(item, restSec)] : [item];
  }
  return starters.map(([key, { blocks, ...starter }]) => ({
    name: names.workout(key),
    stationPct: 100,
    runPct: 100,
    hasPreStart: FORMS[starter.mode].isTimed,
    ...starter,
    blocks: blocks.map(({ rows, ...block }) => ({
      rounds: 1,
      items: rows?.flatMap(itemsOf) ?? raceExercises(newId),
      ...block,
    })) as Routine['blocks'],
  }));
}
