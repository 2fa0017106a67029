import { fixedLengthMs } from '../plan/length';
import { sizeOf } from '../plan/routine';
import { stepsOf } from '../plan/steps';
import { endedEarly, hasRow } from '../record/breakdown';
import { FIELDS } from '../record/correctionDraft';
import { bestFor } from '../results/bests';
import { doubtsOf } from '../results/doubts';
import { rankingOf } from '../results/ranking';
import { isComplete, reasonsOf, resultOf } from '../results/result';
import { reportedIn } from '../results/score';
import { exerciseTrend } from '../results/trend';
import { blocksOf, MAX, typedBlocks } from '../testing/blocks';
import { bestLike, compared, historyOf, onDay, two } from '../testing/days';
import { corrected, people, play, routineOf, splitsScript, workoutOf } from '../testing/workouts';
import { questionBefore } from './questions';

const amrap = blocksOf(
  { type: 'amrap', cap: '20' },
  ['Chin-ups', '4'],
  ['Dips', '8'],
  ['Squats', '12'],
);
const track = blocksOf(
  { role: 'warmUp' },
  ['Run', '2km'],
  { rounds: '3', between: '200' },
  ['Run', '800'],
  { role: 'coolDown' },
  ['Run', '1 km'],
);

const table = workout =>
  resultOf(workout)
    .splits.filter(hasRow)
    .map(({ status, seconds }) => (status === 'done' ? seconds : `${status} ${seconds}`));
const reporting = (workout, ...texts) => {
  const reports = reportedIn(workout, resultOf(workout).splits, 'Me');
  return corrected(
    workout,
    Object.fromEntries(
      reports.map(({ step, kind }, index) => [FIELDS.value(step, 'Me', kind), texts[index]]),
    ),
  );
};

describe('rounds with a rest between', () => {
  const script = [600, 'next', 180, 'next', 120, 185, 'next', 100, 'next', 190, 'next', 400];

  test.each(['next', 'finish'])(
    'have none after the last, and leave warm-up and cool-down out, ended by %s',
    tap => {
      const result = resultOf(workoutOf(track, [...script, tap]));
      expect(table(result.workout)).toEqual([600, 180, 120, 185, 100, 190, 400]);
      expect([result.ms, isComplete(result)]).toEqual([795_000, true]);
      expect(reasonsOf(result)).toEqual([
        { reason: 'warmUp', seconds: 1000 },
        { reason: 'skippedRest', seconds: 20 },
      ]);
    },
  );

  test('count in the size of the plan without their rests', () => {
    expect(sizeOf(track)).toEqual({ exercises: 5, runMeters: 5400 });
  });
});

test('a ladder gives each round its target, also of time', () => {
  const steps = stepsOf(blocksOf(['Thrusters', '21-15-9'], ['Sprint', '1-2-1,5 min']));
  expect(steps.map(({ target, durationMs }) => durationMs ?? target.value)).toEqual([
    21, 60_000, 15, 120_000, 9, 90_000,
  ]);
});

test('a cap ends its block, through a pause and a transition, and what is left is not reached', () => {
  const capped = blocksOf({ rounds: '2', cap: '2', after: '30' }, ['A'], ['B'], {}, ['C']);
  const workout = workoutOf(capped, [
    50,
    'endPhase',
    10,
    'next',
    'pause',
    500,
    'resume',
    40,
    'next',
    20,
    30,
    9,
    'next',
  ]);
  expect(table(workout)).toEqual([50, 40, 'cut 20', 'notReached 0', 30, 9]);
  expect(resultOf(workout)).toMatchObject({ cause: 'capped', reached: 3, planned: 5 });
  expect(isComplete(resultOf(workoutOf(capped, splitsScript([20, 20, 20, 20, 39]))))).toBe(true);
});

describe('an AMRAP', () => {
  const rounds = (day, count) => onDay(day, amrap, [...splitsScript(Array(count).fill(70)), 1200]);

  test('takes one tap a round, ends at its cap and is done in full', () => {
    const result = resultOf(reporting(rounds(0, 15), '', '5'));
    expect(result).toMatchObject({
      ms: 1_200_000,
      score: { rounds: 15, amount: 5 },
      isCorrected: false,
    });
    expect([result.splits.length, isComplete(result)]).toEqual([16, true]);
  });

  test('is won by rounds, then by extra reps, and by neither while those are missing', () => {
    const workouts = [
      reporting(rounds(0, 14), '', '23'),
      reporting(rounds(1, 15), '', '0'),
      reporting(rounds(2, 14), '15', '1'),
      rounds(3, 16),
    ];
    expect(
      workouts.map(
        (_, day) => bestFor(amrap, people('Me'), historyOf(workouts.slice(0, day + 1))).id,
      ),
    ).toEqual(['day-0', 'day-1', 'day-2', 'day-2']);
  });

  test('that is finished before its cap ended early', () => {
    const { session, at } = play(amrap, [70, 'next', 30]);
    expect([
      questionBefore(session, 'finish', at),
      endedEarly(resultOf(workoutOf(amrap, [70, 'next', 30, 'finish']))),
    ]).toEqual(['early', true]);
  });

  test('ends at the limit on steps, and can be done again with more rounds than last time', () => {
    const many = blocksOf({ type: 'amrap', cap: '20' }, ...Array(100).fill(['A']));
    const again = workoutOf(many, [9, 'next', 1200]).routine;
    expect(resultOf(workoutOf(again, splitsScript(Array(99).fill(5))))).toMatchObject({
      score: { rounds: 99 },
      reached: 1,
      planned: 1,
    });
  });

  test('keeps the splits after it beside their like, however many rounds it had', () => {
    const routine = blocksOf({ type: 'amrap', cap: '2' }, ['A'], {}, ['Row']);
    const workouts = [1, 3].map((count, day) =>
      reporting(
        onDay(day, routine, splitsScript([...Array(count).fill(25), 120 - 25 * count + 300 - day])),
        '',
        '0',
      ),
    );
    const subject = { step: stepsOf(routine).at(-1), people: people('Me') };
    const { efforts } = exerciseTrend(subject, historyOf(workouts), []);
    expect(efforts).toMatchObject([{ value: 299_000, isDoubtful: false }, { value: 300_000 }]);
    expect(compared(workouts).comparison).toMatchObject({
      won: { seconds: -1 },
      changes: [undefined, { by: 2, unit: 'rounds' }],
    });
  });

  test('ranks a class at their own pace, each under their own cap', () => {
    const [ann, ben] = [{ mark: 'Ann' }, { mark: 'Ben' }];
    const typed = { '1/Ann': ['', '', '', '', '20'], '1/Ben': ['', '', '', '', '3'] };
    const workout = workoutOf(amrap, [500, ann, ben, 710, ann, ben, 99], {
      participants: people('Ann', 'Ben'),
      ownPace: { gapSec: 30 },
      typed,
    });
    expect(
      rankingOf(workout, []).map(({ person, result }) => [
        person.name,
        result.score.rounds,
        result.ms,
      ]),
    ).toEqual([
      ['Ben', 2, 1_200_000],
      ['Ann', 1, 1_200_000],
    ]);
  });
});

test('a max exercise lasts for its time, or until the cap, or until Next, and the amounts add up', () => {
  const routine = blocksOf(
    ['Row', '2:00', MAX],
    { cap: '3' },
    ['Run', '400'],
    ['Burpees', '', MAX],
    {},
    ['Chin-ups', '', MAX],
  );
  const workout = workoutOf(routine, [120, 100, 'next', 80, 25, 'next']);
  expect(table(workout)).toEqual([120, 100, 80, 25]);
  const results = ['9', ''].map(last => resultOf(reporting(workout, '1.000', '21', last)));
  expect(results.map(result => [result.score.amount, isComplete(result)])).toEqual([
    [1030, true],
    [1021, false],
  ]);
});

describe('on the clock', () => {
  const every = blocksOf(
    { type: 'every', rounds: '3', every: '300' },
    ['Run', '400'],
    ['Swings', '20'],
  );
  const workout = workoutOf(every, [
    90,
    'next',
    30,
    'next',
    9,
    'next',
    51,
    180,
    ...splitsScript([95, 35]),
  ]);

  test('what is left of a round is one rest, and the clock stops a round that is too slow', () => {
    expect(table(workout)).toEqual([90, 30, 60, 'cut 180', 'notReached 0', 95, 35]);
  });

  test('the rest takes the difference of any exercise that is corrected', () => {
    expect(
      table(corrected(workout, { '1/e1 phase': '80', '1/e2 phase': '25' })).slice(0, 3),
    ).toEqual([80, 25, 75]);
  });

  test('each exercise has its minute, with a timed one ending by itself and a rest minute joining the rest', () => {
    const emom = blocksOf({ type: 'emom', rounds: '2' }, ['Plank', '40s'], ['Row', '12 cal'], {
      rest: '1:00',
    });
    expect(table(workoutOf(emom, [60, 45, 'next', 999]))).toEqual([40, 20, 45, 75, 40, 20, 60, 60]);
    expect(fixedLengthMs(emom)).toBe(360_000);
  });

  test.each([
    ['', 20],
    ['1:00', 80],
  ])(
    'the next block waits for the last minute, in one rest with the %j after it',
    (after, rest) => {
      const day = blocksOf({ type: 'emom', after }, ['Row', '12 cal'], {}, ['Run', '400']);
      expect(table(workoutOf(day, [40, 'next', rest + 90, 'next']))).toEqual([40, rest, 90]);
    },
  );

  test('a rest that the clock cuts short adds nothing to the result', () => {
    const every = blocksOf(
      { type: 'every', every: '1:00', rounds: '2' },
      ['Row', '12 cal'],
      { rest: '30' },
      ['Dips', '8'],
    );
    expect(resultOf(workoutOf(every, [50, 'next', 999])).ms).toBe(120_000);
  });
});

test('a skipped exercise has no time, and the workout is no best', () => {
  const workout = onDay(0, two, [3, 'skip', 60, 'next']);
  expect(table(workout)).toEqual(['skipped 0', 60]);
  expect(resultOf(workout)).toMatchObject({ ms: 63_000, cause: 'skipped', reached: 1 });
  expect(bestLike(workout, historyOf([workout]))).toBeUndefined();
});

test('a workout of holds alone has no best', () => {
  const plank = routineOf('station', [{ name: 'Plank', target: { value: 60, unit: 'seconds' } }]);
  const workout = onDay(0, plank, [58, 'next']);
  expect([isComplete(resultOf(workout)), bestLike(workout, historyOf([workout]))]).toEqual([
    true,
    undefined,
  ]);
});

test('Done after a second of an EMOM’s minute is doubtful', () => {
  const emom = blocksOf({ type: 'emom', rounds: '2' }, ['Row', '12 cal']);
  const doubts = doubtsOf(resultOf(workoutOf(emom, [1, 'next', 89, 'next'])));
  expect(doubts.map(({ split }) => split.seconds)).toEqual([1]);
});

test('an AMRAP that ends in a max exercise is scored by that, and has its rest afterwards', () => {
  const part = [{ type: 'amrap', cap: '6', between: '1:30' }, ['Run', '500'], ['Row', '', MAX]];
  const workout = workoutOf(blocksOf(...part, ...part), [120, 'next', 460, 'next', 999]);
  expect(table(workout)).toEqual([120, 240, 90, 130, 230]);
  expect(resultOf(reporting(workout, '40', '30')).score).toEqual({ amount: 70 });
});

test('a rest row does not follow the last round of all', () => {
  const day = blocksOf({ rounds: '2' }, ['Run', '400'], { rest: '60s' });
  expect(table(workoutOf(day, [90, 'next', 155, 'next']))).toEqual([90, 60, 95]);
});

test('a bare 3 is asked about, where it could be minutes', () => {
  const { problems } = typedBlocks({ type: 'every', every: '3' }, ['Run', '400'], { rest: '2' });
  expect(Object.values(problems).map(({ code }) => code)).toEqual(['fewSeconds', 'fewSeconds']);
});

test('a correction cannot take a block past its cap', () => {
  const workout = workoutOf(
    blocksOf({ rounds: '2', cap: '5' }, ['Row', '500m']),
    splitsScript([100, 110]),
  );
  const field = FIELDS.time({ step: stepsOf(workout.routine)[0], of: 'phase' });
  expect(resultOf(corrected(workout, { [field]: '3:10' })).ms).toBe(300_000);
  expect(() => corrected(workout, { [field]: '3:11' })).toThrow('overCap');
});
