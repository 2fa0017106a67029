import { readDraft } from '../draft/draft';
import { draftFrom } from '../draft/fromRoutine';
import { breakdownOf } from '../record/breakdown';
import { paceOf, slowdownOf } from '../results/pace';
import { hasRecordings, recordedRaces } from '../testing/recordings';
import {
  idSource,
  kg,
  play,
  raceOf,
  routineOf,
  splitsScript,
  workoutOf,
} from '../testing/workouts';
import { raceExercises } from './race';
import { stepsOf } from './steps';

const PERCENTS = Array.from({ length: 41 }, (_, step) => step * 5);
const BASES = [1000, 50, 50, 80, 1000, 200, 100, 100];
const halvesUp = (base, percent) => Number((BigInt(base * percent) + 50n) / 100n);

test('all 41 × 41 combinations follow the formula, and only 0 and 0 is refused', () => {
  for (const stationPct of PERCENTS) {
    for (const runPct of PERCENTS) {
      const race = raceOf(stationPct, runPct);
      const expected = BASES.flatMap(base => [
        ['run', halvesUp(1000, runPct)],
        ['station', halvesUp(base, stationPct)],
      ]);
      expect(
        stepsOf(race).map(({ kind, target, skipped }) => [kind, target.value, skipped]),
      ).toEqual(expected.map(([kind, value]) => [kind, value, value === 0]));
      expect(readDraft(draftFrom(race)).problems).toEqual(
        stationPct + runPct === 0 ? { rows: { code: 'nothingToDo' } } : undefined,
      );
    }
  }
});

test('halves round up', () => {
  const scaled = (value, stationPct) =>
    stepsOf(routineOf('race', [{ name: 'A', target: { value, unit: 'reps' } }], { stationPct }))[0]
      .target.value;
  expect([scaled(50, 5), scaled(4, 10)]).toEqual([3, 0]);
});

test.each([
  [0, 50],
  [50, 0],
])('at %i and %i the skipped phases take no tap and no time', (stationPct, runPct) => {
  const workout = workoutOf(raceOf(stationPct, runPct), [
    10,
    'endPhase',
    3,
    'next',
    ...splitsScript(Array(7).fill(10)),
  ]);
  const skipped = breakdownOf(workout).splits.filter(({ status }) => status === 'skipped');
  expect(skipped.map(({ ms }) => ms)).toEqual(Array(8).fill(0));
  expect(breakdownOf(workout)).toMatchObject({
    reached: 8,
    planned: 8,
    seconds: { total: 83, transition: 3 },
  });
});

test('Undo steps back over a skipped phase', () => {
  expect(play(raceOf(0, 50), [10, 'next', 10, 'next', 'undo']).open.step.index).toBe(2);
});

test('remembered bases and loads return under new ids, and loads never scale', () => {
  const sled = {
    id: 'old',
    slot: 'sledPush',
    name: 'Sled push',
    kind: 'station',
    target: { value: 30, unit: 'meters' },
    load: kg(152),
  };
  const [, , , step] = stepsOf({
    ...raceOf(50, 100),
    blocks: [{ rounds: 1, items: raceExercises(idSource(), [sled]) }],
  });
  expect([step.item.id, step.target.value, step.item.load.value]).toEqual(['id-4', 15, 152]);
});

test('the slowdown is per kilometre, from the first run to the last', () => {
  const { splits } = breakdownOf(
    workoutOf(raceOf(0, 50), splitsScript([120, 1, 1, 1, 1, 1, 1, 135])),
  );
  expect(slowdownOf(splits)).toEqual({ seconds: 30, percent: 13 });
});

test('the pace of a kilometre is its shown time', () => {
  const { splits } = breakdownOf(workoutOf(raceOf(0, 100), splitsScript(Array(8).fill(259.6))));
  const runs = splits.filter(({ status }) => status === 'done');
  expect(runs.map(paceOf)).toEqual([260, 260, 260, 260, 259, 259, 259, 259]);
  expect(runs.map(paceOf)).toEqual(runs.map(({ seconds }) => seconds));
});

(hasRecordings ? test : test.skip)('ten real races give back every split and total', () => {
  const races = recordedRaces();
  expect(races).toHaveLength(10);
  for (const { script, splits, runs, stations, transitions, total } of races) {
    const breakdown = breakdownOf(workoutOf(raceOf(), script));
    expect(breakdown.splits.map(({ seconds }) => seconds)).toEqual(splits);
    expect(breakdown.seconds).toMatchObject({
      total,
      run: runs,
      station: stations,
      detected: transitions,
    });
  }
});
