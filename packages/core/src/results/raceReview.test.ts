import { sum } from '../collections';
import { splitPlanOf } from '../plan/goal';
import { withDivision } from '../plan/race';
import { breakdownOf } from '../record/breakdown';
import { bestLike, compared, historyOf, onDay } from '../testing/days';
import { play, raceOf, splitsScript, workoutOf } from '../testing/workouts';
import { fullDistanceSeconds, largestLosses, raceProgress } from './raceReview';
import { differencesOf, outlookOf, referenceOf } from './reference';
import { resultOf } from './result';

const planOf = routine => splitPlanOf(routine, { seconds: 5400, field: 'men', ownSplits: {} });

/** The plan as it is written, with seconds added to some steps. */
function scriptOf(routine, extra = {}, timesTransitions = true) {
  let carried = 0;
  return planOf(routine).splits.flatMap(([phase, transition], index) => {
    if (phase === 0) return [];
    const seconds = phase + (extra[index] ?? 0) + carried;
    carried = timesTransitions ? 0 : transition;
    return [seconds, ...(timesTransitions && transition ? ['endPhase', transition] : []), 'next'];
  });
}

const lossesOf = workout =>
  largestLosses(resultOf(workout), 'men').map(({ split, seconds }) => [split.step.index, seconds]);
const swapped = { 15: 90, 5: 60, 2: 30, 1: -90, 9: -90 };

test('the three largest losses are against finishers with the same time', () => {
  const expected = [
    [15, 90],
    [5, 60],
    [2, 30],
  ];
  expect(lossesOf(workoutOf(raceOf(), scriptOf(raceOf())))).toEqual([]);
  expect(lossesOf(workoutOf(raceOf(), scriptOf(raceOf(), swapped)))).toEqual(expected);
  expect(lossesOf(workoutOf(raceOf(), scriptOf(raceOf(), swapped, false)))).toEqual(expected);
  const half = raceOf(50, 50);
  expect(lossesOf(workoutOf(half, scriptOf(half, swapped))).map(([index]) => index)).toEqual([
    15, 5, 2,
  ]);
  expect(lossesOf(workoutOf(raceOf(), [900, 'next', 5, 'finish']))).toEqual([]);
});

test.each([
  [50, 50, 16 * 200 + 210],
  [100, 50, 8 * 300 + 210],
  [200, 200, 16 * 50 + 210],
  [100, 100, undefined],
  [0, 50, undefined],
  [50, 0, undefined],
])('at %i/%i the full distance is estimated as %s s', (stationPct, runPct, seconds) => {
  const script = Array.from({ length: 16 }, (_, step) => [
    100,
    ...(step % 2 ? ['endPhase', 30] : []),
    'next',
  ]).flat();
  const workout = workoutOf(raceOf(stationPct, runPct), script);
  expect(fullDistanceSeconds(resultOf(workout), 'men')).toBe(seconds);
});

test('transitions that lie in the runs are not scaled, and those left out are no loss', () => {
  const half = raceOf(50, 50);
  const estimates = [true, false].map(isTimed =>
    fullDistanceSeconds(resultOf(workoutOf(half, scriptOf(half, {}, isTimed))), 'men'),
  );
  expect(estimates.map(seconds => Math.round(seconds / 10))).toEqual([540, 540]);
  const bare = workoutOf(raceOf(), splitsScript(planOf(raceOf()).splits.map(([phase]) => phase)));
  expect(lossesOf({ ...bare, isEntered: true })).toEqual([]);
});

describe('with a goal', () => {
  const splitPlan = planOf(raceOf());
  const script = scriptOf(raceOf(), { 0: 54, 3: -10 });
  const workout = onDay(2, raceOf(), script, { splitPlan });
  const plain = onDay(1, raceOf(), scriptOf(raceOf()));
  const reference = referenceOf(workout.splitPlan, resultOf(plain));

  test('it leads, and the projection ends at the real finish', () => {
    const after = taps => outlookOf(play(raceOf(), script.slice(0, taps)), reference);
    expect(reference.kind).toBe('goal');
    expect([0, 2, Infinity].map(after)).toEqual([
      { finishSeconds: 5400 },
      { gap: 54, finishSeconds: 5505 },
      { gap: 44, finishSeconds: 5444 },
    ]);
  });

  test('the differences add up to that of the total', () => {
    const rows = breakdownOf(workout).splits.map(split => differencesOf(split, reference));
    expect(sum(rows.flatMap(({ phase, transition = 0 }) => [phase, transition]))).toBe(44);
  });

  test('a race is as comparable as one without', () => {
    expect(bestLike(workout, historyOf([plain])).id).toBe('day-1');
    expect(compared([plain, workout]).comparison.differs).toEqual([false, false]);
  });

  test('progress sums the best splits of the races that were finished', () => {
    const loaded = onDay(4, withDivision(raceOf(), 'proMen'), scriptOf(raceOf(), { 3: 200 }));
    const history = historyOf([plain, workout, loaded, onDay(3, raceOf(), [100, 'finish'])]);
    expect(raceProgress(history, history)).toMatchObject({
      isMixed: true,
      finished: [{ id: 'day-4' }, { id: 'day-2' }, { id: 'day-1' }],
      best: { id: 'day-1' },
      bestSplitsMs: (5400 - 428 - 10) * 1000,
      bestTransitionsMs: 428_000,
    });
  });
});
