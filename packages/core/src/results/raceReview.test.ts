import { sum } from '../collections';
import { splitPlanOf } from '../plan/goal';
import { withDivision } from '../plan/race';
import { breakdownOf } from '../record/breakdown';
import { bestLike, compared, historyOf, onDay } from '../testing/days';
import { hasRecordings, recordedRaces } from '../testing/recordings';
import { play, raceOf, workoutOf } from '../testing/workouts';
import { bestOfRaces, fullDistanceOf, weakSpotsOf } from './raceReview';
import { differencesOf, outlookOf, referenceOf, transitionsAgainst } from './reference';
import { resultOf } from './result';
import { seriesOf } from './series';

const planOf = routine => splitPlanOf(routine, { seconds: 5400, field: 'men', ownSplits: {} });

/** The plan's phases with seconds added to some. `walkAfter` gives what is tapped between a phase and Next. */
function scriptOf(
  routine,
  extra = {},
  walkAfter = planned => (planned ? ['endPhase', planned] : []),
  plan = planOf(routine),
) {
  return plan.splits.flatMap(([phase, transition], index) =>
    phase === 0
      ? []
      : [phase + (extra[index] ?? 0), ...(index < 15 ? walkAfter(transition, index) : []), 'next'],
  );
}

const lossesOf = workout =>
  weakSpotsOf(resultOf(workout)).map(({ split, seconds }) => [split.step.index, seconds]);

test('a weak spot is over both 5 % and 10 s slower than for those with the same station or run total', () => {
  const lossesWith = extra =>
    lossesOf(workoutOf(raceOf(), scriptOf(raceOf(), extra), { splitPlan: planOf(raceOf()) }));
  expect(lossesWith({})).toEqual([]);
  expect(lossesWith({ 15: 90, 5: 60, 11: 20, 1: -80, 9: -90, 2: 30, 4: -30 })).toEqual([
    [15, 90],
    [5, 60],
    [2, 30],
  ]);
  expect([10, 11].map(seconds => lossesWith({ 11: seconds, 1: -seconds }))).toEqual([
    [],
    [[11, 11]],
  ]);
  expect([20, 21].map(seconds => lossesWith({ 15: seconds, 1: -seconds }))).toEqual([
    [],
    [[15, 21]],
  ]);
  expect(lossesOf(workoutOf(raceOf(), [900, 'next', 5, 'finish']))).toEqual([]);
});

describe('half of a 1:25:00 race in a gym', () => {
  const half = raceOf(50, 50);
  const splitPlan = splitPlanOf(half, { seconds: 5100, field: 'men', ownSplits: {} });
  const raced = (extra, walkAfter) =>
    workoutOf(half, scriptOf(half, extra, walkAfter, splitPlan), { splitPlan });

  test.each([
    ['Next alone', planned => (planned ? [5] : [])],
    ['Next alone and a walk each way', () => [5]],
    ['End phase after the stations', planned => (planned ? ['endPhase', 5] : [])],
    ['End phase after everything', () => ['endPhase', 5]],
  ])('with %s names Run 6 and the farmers carry', (_, walkAfter) => {
    expect(
      lossesOf(raced({ 10: 45, 11: 12, 7: -3, 15: -5 }, walkAfter)).map(([index]) => index),
    ).toEqual([10, 11]);
  });

  test.each([
    ['stations', undefined],
    [
      'runs',
      (_, index) =>
        splitPlan.splits[index + 1][1] ? ['endPhase', splitPlan.splits[index + 1][1]] : [],
    ],
  ])('on plan with End phase after the %s is estimated at 1:25:00', (_, walkAfter) => {
    expect(
      Math.abs(fullDistanceOf(resultOf(raced({}, walkAfter))).seconds - 5100),
    ).toBeLessThanOrEqual(2);
  });

  test('has transitions as a gain, a loss or a best only where all were timed', () => {
    const workouts = [undefined, () => [], (_, index) => (index === 1 ? ['endPhase', 5] : [])].map(
      walkAfter => raced({}, walkAfter),
    );
    const [all, none, one] = workouts;
    expect([none, one].map(other => compared([all, other]).comparison.won)).toEqual([
      undefined,
      undefined,
    ]);
    expect(
      workouts.map(workout => transitionsAgainst(resultOf(workout), referenceOf(splitPlan))),
    ).toEqual([0, undefined, undefined]);
    const history = historyOf(workouts);
    expect(bestOfRaces(history).bestTransitionsMs).toBe(breakdownOf(all).seconds.transition * 1000);
  });
});

(hasRecordings ? test : test.skip)(
  'in ten real races a long first run is no weak spot, and a slow third is',
  () => {
    const named = recordedRaces().map(({ script }) =>
      lossesOf(workoutOf(raceOf(), script)).map(([index]) => index),
    );
    expect([named.flat().includes(0), named[8][0]]).toEqual([false, 4]);
  },
);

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
  const full = fullDistanceOf(resultOf(workout));
  expect(full?.isEstimate ? full.seconds : undefined).toBe(seconds);
});

describe('with a goal', () => {
  const splitPlan = planOf(raceOf());
  const script = scriptOf(raceOf(), { 0: 54, 3: -10 });
  const workout = onDay(2, raceOf(), script, { splitPlan });
  const plain = onDay(1, raceOf(), scriptOf(raceOf()));
  const reference = referenceOf(workout.splitPlan, resultOf(plain));

  test('it leads, the gap grows once the plan is passed, and the projection ends at the real finish', () => {
    function after(taps, seconds = 0) {
      const lane = play(raceOf(), script.slice(0, taps));
      return outlookOf(lane, reference, lane.at + seconds * 1000);
    }
    const [[ski, walk]] = splitPlan.splits.slice(1);
    expect([ski, ski + 1, 600].map(seconds => after(2, seconds).gap)).toEqual([54, 55, 654 - ski]);
    expect(after(2, 600).finishSeconds).toBe(6121);
    expect(after(4, walk + 6).gap).toBe(60);
    expect(reference.kind).toBe('goal');
    expect([0, 2, Infinity].map(taps => after(taps))).toEqual([
      { finishSeconds: 5400 },
      { gap: 54, finishSeconds: 5505 },
      { gap: 44, finishSeconds: 5444 },
    ]);
  });

  test('the differences add up to that of the total', () => {
    const rows = breakdownOf(workout).splits.map(split =>
      differencesOf(split, resultOf(workout), reference),
    );
    expect(sum(rows.flatMap(({ phase, transition = 0 }) => [phase, transition]))).toBe(44);
  });

  test('a race is as comparable as one without', () => {
    expect(bestLike(workout, historyOf([plain])).id).toBe('day-1');
    expect(compared([plain, workout]).comparison.differs).toEqual([false, false]);
  });

  test('progress sums the best splits of the races that were finished', () => {
    const loaded = onDay(4, withDivision(raceOf(), 'proMen'), scriptOf(raceOf(), { 3: 200 }));
    const history = historyOf([plain, workout, loaded, onDay(3, raceOf(), [100, 'finish'])]);
    const { sound, best } = seriesOf(history, history);
    expect([sound.map(({ id }) => id), best.id]).toEqual([['day-1', 'day-2', 'day-4'], 'day-1']);
    expect(bestOfRaces(sound)).toEqual({
      bestSplitsMs: (5400 - 428 - 10) * 1000,
      bestTransitionsMs: 428_000,
    });
  });
});
