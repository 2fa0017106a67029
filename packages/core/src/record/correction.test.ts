import { stepsOf } from '../plan/steps';
import { rankingOf } from '../results/ranking';
import { resultOf } from '../results/result';
import {
  corrected,
  eachResultOf,
  people,
  routineOf,
  splitsScript,
  START_MS,
  workoutOf,
} from '../testing/workouts';
import { breakdownOf } from './breakdown';
import { readCorrection, withMissedTap, withTypedField } from './correction';
import { FIELDS, startCorrection } from './correctionDraft';
import { withLanePeople } from './people';
import { correctWorkout, localMsOf, logOf, revertWorkout } from './revision';

const three = routineOf('station', ['A', 'B', 'C']);
const [a] = stepsOf(three);
const times = workout => breakdownOf(workout).splits.map(({ ms }) => ms / 1000);
const problemsOf = (workout, typed, changes) =>
  readCorrection({ ...startCorrection(resultOf(workout), START_MS + 3_600_000), typed, ...changes })
    .problems;

test('a typed time is saved as typed, also where rounding had shown just that', () => {
  const workout = corrected(workoutOf(three, splitsScript([60.6, 60.6, 60.6])), {
    '1/e0 phase': '50',
    '1/e1 phase': '1:00',
  });
  expect(breakdownOf(workout).splits.map(({ seconds }) => seconds)).toEqual([50, 60, 60]);
});

test('shortening a phase moves the mark that ended it, and asks about any other that it cuts off', () => {
  const script = [40, { mark: 'Ann' }, 10, { mark: 'Ben' }];
  const workout = workoutOf(routineOf('station', ['A']), script, {
    participants: people('Ann', 'Ben'),
  });
  const finishes = changed => eachResultOf(changed).map(({ ms }) => ms);
  expect(finishes(corrected(workout, { '1/e0 phase': '45' }))).toEqual([40_000, 45_000]);
  expect(finishes(corrected(workout, {}, { cuts: { '1/e0': true } }))).toEqual([
    undefined,
    undefined,
  ]);
  expect(problemsOf(workout, { '1/e0 phase': '30' })).toEqual({
    '1/e0 split Ann': { code: 'splitCutOff', seconds: 40 },
  });
});

test('a value of a round that was not begun is passed over', () => {
  const workout = workoutOf(routineOf('circuit', ['A'], { rounds: 2 }), [30, 'next', 5, 'finish']);
  expect(problemsOf(workout, { '2/e0 value Me': '1.000' })).toBeUndefined();
});

test('a forgotten Finish is mended with one time, and the other phases keep their milliseconds', () => {
  const workout = corrected(workoutOf(three, splitsScript([60.25, 70.5, 126_000])), {
    '1/e2 phase': '210',
  });
  expect([times(workout), times({ ...workout, correction: undefined })]).toEqual([
    [60.25, 70.5, 130],
    [60.25, 70.5, 126_000],
  ]);
});

test('a transition becomes a detected pause, or stops being one, by its corrected length', () => {
  const workout = workoutOf(three, [20, 'endPhase', 15, 'next', ...splitsScript([20, 20])]);
  const detected = typed => breakdownOf(corrected(workout, typed)).ms.detected;
  expect(
    [{ '1/e0 transition': '10' }, { '1/e0 transition': '' }, { '1/e1 transition': '11' }].map(
      detected,
    ),
  ).toEqual([0, 0, 26_000]);
});

test('a pause that was left running can be shortened', () => {
  const workout = workoutOf(three, [20, 'pause', 99_000, 'resume', ...splitsScript([5, 20, 20])]);
  expect(breakdownOf(corrected(workout, { '1/e0 phase pause': '30' })).ms).toMatchObject({
    total: 95_000,
    manual: 30_000,
  });
});

describe('a missed tap', () => {
  const missedTap = { step: a, of: 'phase' };
  const group = { participants: people('Ann', 'Ben') };
  const script = [
    200,
    'pause',
    30,
    'resume',
    100,
    'next',
    0.6,
    { mark: 'Ann' },
    0.4,
    'next',
    50,
    'next',
  ];
  const workout = workoutOf(three, script, group);

  test.each([{ '1/e0 phase': '3:00' }, { '1/e1 phase': '2:01' }])(
    '%j moves the boundary, and leaves pauses and marks when they were',
    typed => {
      const moved = corrected(workout, typed, { missedTap });
      const [, second] = breakdownOf(moved).splits;
      expect(times(moved)).toEqual([180, 121, 50]);
      expect([second.part.manualPauses, second.marks]).toEqual([
        [{ startMs: 200_000, endMs: 230_000 }],
        { Ann: 120_600 },
      ]);
    },
  );

  test('cannot give one phase more than both had', () => {
    expect(problemsOf(workout, { '1/e0 phase': '5:02' }, { missedTap })).toEqual({
      '1/e0 phase': { code: 'overBoth', seconds: 301 },
    });
  });

  test('that is given up takes its refused time along, and a changed pause is not moved twice', () => {
    const linked = withMissedTap(startCorrection(resultOf(workout), Infinity), missedTap);
    const msOf = draft => breakdownOf(readCorrection(draft).value).ms;
    const refused = withTypedField(linked, '1/e0 phase', '10:00');
    expect(msOf(withMissedTap(refused, undefined)).total).toBe(381_000);
    const paused = withTypedField(linked, '1/e0 phase pause', '20');
    expect(msOf(withTypedField(paused, '1/e0 phase', '1:00')).manual).toBe(20_000);
  });

  test('reaches a phase that was never begun', () => {
    const early = workoutOf(routineOf('station', ['A', 'B']), [100, 'finish']);
    const mended = corrected(early, { '1/e0 phase': '40' }, { missedTap });
    expect([times(mended), breakdownOf(mended).reached]).toEqual([[40, 60], 2]);
  });
});

test('splits and values are corrected for one person, and a split fits its phase', () => {
  const options = {
    participants: people('Ann', 'Ben'),
    typed: { '1/Ann': ['255'], '1/Ben': ['20'] },
  };
  const workout = workoutOf(
    routineOf('circuit', ['A']),
    [30, { mark: 'Ann' }, 10, 'next', 5, 'next'],
    options,
  );
  const mended = corrected(workout, { '1/e0 value Ann': '25,5', '1/e0 split Ben': '35' });
  expect(logOf(mended).values).toEqual({ '1/Ann': [25.5], '1/Ben': [20] });
  expect(eachResultOf(mended).map(({ ms }) => ms)).toEqual([30_000, 35_000]);
  expect(
    problemsOf(workout, {
      '1/e0 split Ben': '41',
      '1/e0 value Ann': '1.000',
      '1/e0 phase': '',
      name: ' ',
    }),
  ).toEqual({
    name: { code: 'required' },
    '1/e0 phase': { code: 'required' },
    '1/e0 split Ben': { code: 'overPhase', seconds: 40 },
    '1/e0 value Ann': { code: 'ambiguous' },
  });
});

test('an unfinished phase makes the workout incomplete', () => {
  const workout = corrected(
    workoutOf(three, splitsScript([9, 9, 9])),
    {},
    { cuts: { '1/e1': true } },
  );
  expect(breakdownOf(workout)).toMatchObject({ reached: 2, planned: 3 });
});

test('the date and time are those on the spot, and not in the future', () => {
  const workout = workoutOf(three, splitsScript([9, 9, 9]), { utcOffsetMin: -480 });
  const result = logOf(corrected(workout, { date: '28.2.2027', timeOfDay: '2355' }));
  expect([result.startedAt, localMsOf(result)]).toEqual([
    '2027-03-01T07:55:00.000Z',
    Date.parse('2027-02-28T23:55Z'),
  ]);
  expect(problemsOf(workout, { date: '2072-03-01' })).toEqual({ date: { code: 'future' } });
  expect(problemsOf(workout, { date: '2027-03-01', timeOfDay: '23' })).toEqual({
    timeOfDay: { code: 'future' },
  });
});

describe('a record', () => {
  const workout = workoutOf(three, splitsScript([10, 20, 30]), {
    participants: people('Ann', 'Ben'),
  });
  const [first, second, third] = workout.recorded.lanes[0].phases;
  const withLanes = (...lanes) => ({
    ...workout,
    recorded: { ...workout.recorded, lanes },
  });

  test('gives a missing phase no time, and its neighbours their own', () => {
    const { splits } = breakdownOf(withLanes({ phases: [third, first] }));
    expect(splits.map(({ status, ms }) => [status, ms])).toEqual([
      ['done', 10_000],
      ['notReached', 0],
      ['done', 30_000],
    ]);
  });

  test('can hold a lane for each person', () => {
    const results = eachResultOf(
      withLanes(
        { people: people('Ann'), phases: [first, second, third] },
        { people: people('Ben'), phases: [{ ...first, ms: 15_000 }, second] },
      ),
    );
    expect(results.map(({ splits, ms }) => [splits[0].ms, ms])).toEqual([
      [10_000, 60_000],
      [15_000, undefined],
    ]);
  });
});

test('a time for the phase after the one that Finish cut short means that it was finished', () => {
  const early = workoutOf(three, [10, 'next', 9000, 'finish']);
  const [, b, c] = stepsOf(three);
  const [second, third] = [b, c].map(step => FIELDS.time({ step, of: 'phase' }));
  const statuses = (...edits) =>
    breakdownOf(corrected(early, ...edits)).splits.map(({ status }) => status);
  expect(statuses({ [second]: '20', [third]: '30' })).toEqual(['done', 'done', 'done']);
  expect(statuses({ [second]: '20' })).toEqual(['done', 'cut', 'notReached']);
  expect(statuses({ [third]: '30' }, { cuts: { [b.id]: true } })).toEqual(['done', 'cut', 'done']);
});

test.each([
  [
    'with finish times only',
    { gapSec: 0, isFinishOnly: true },
    [50, { mark: 'Ann' }, 30, 'finish'],
    { 'whole phase': '45' },
  ],
  [
    'in shared phases',
    undefined,
    [...splitsScript([20, 20]), 30, { type: 'finish', cut: true }],
    { '1/e2 split Ben': '5' },
  ],
])('a finish time typed for someone untapped %s ranks them', (_, ownPace, script, typed) => {
  const workout = workoutOf(three, script, { participants: people('Ann', 'Ben'), ownPace });
  const [winner] = rankingOf(corrected(workout, typed, { personId: 'Ben' }), []);
  expect([resultOf(workout, 'Ben').ms, winner.person.name, winner.place, winner.result.ms]).toEqual(
    [undefined, 'Ben', 1, 45_000],
  );
});

test('a note is no correction, and outlasts going back to what was recorded', () => {
  const noted = corrected(workoutOf(three, splitsScript([9, 9, 9])), { note: 'Windy' });
  const back = revertWorkout(corrected(noted, { name: 'Other' }), undefined, 0);
  expect([noted, back].map(({ note, correction }) => [note, correction])).toEqual(
    Array(2).fill(['Windy', undefined]),
  );
});

test('whoever takes someone’s place gets their marks and values, until that is taken back', () => {
  const options = { participants: people('Ann', 'Ben'), typed: { '1/Ann': ['25'] } };
  const workout = workoutOf(
    routineOf('circuit', ['A']),
    [30, { mark: 'Ann' }, 10, { mark: 'Ben' }, 5, 'next'],
    options,
  );
  const changed = correctWorkout(
    workout,
    { correction: withLanePeople(workout.recorded, 0, people('Ben', 'Cleo')) },
    0,
  );
  expect([resultOf(changed, 'Cleo').ms, logOf(changed).values]).toEqual([
    30_000,
    { '1/Cleo': [25] },
  ]);
  expect(resultOf(revertWorkout(changed, undefined, 0), 'Ann').ms).toBe(30_000);
});
