import { createTemplate, followsTemplate } from '../plan/template';
import { breakdownOf } from '../record/breakdown';
import { bestLike, compared, historyOf, onDay, two } from '../testing/days';
import {
  corrected,
  people,
  play,
  raceOf,
  routineOf,
  splitsScript,
  workoutOf,
} from '../testing/workouts';
import { bestFor, doubtsIn, isBest, newBestSplits, standingAt } from './bests';
import { digestOf } from './digest';
import { intervalFigures } from './intervals';
import { rankingOf } from './ranking';
import { differencesOf, outlookOf, referenceOf } from './reference';
import { repeatsOf } from './repeats';
import { reasonsOf, repeatOf, resultOf } from './result';

const plank = { name: 'Plank', target: { value: 60, unit: 'seconds' } };
const held = routineOf('station', ['Row', plank], { rounds: 2 });
const pair = { participants: people('Ann', 'Ben') };
const [ann, ben] = [{ mark: 'Ann' }, { mark: 'Ben' }];

const doubtful = (workouts, personId) =>
  workouts.map(workout => standingAt(resultOf(workout, personId), historyOf(workouts)).isDoubtful);

test('time in value sheets is no part of a result, a comparison or the gap on Live', () => {
  const circuit = routineOf('circuit', ['A'], { rounds: 2 });
  const [quick, slow] = [10, 70].map((sheet, day) =>
    onDay(day, circuit, splitsScript([30.6, sheet + 0.7, 30, sheet])),
  );
  const { changes, won, lost } = compared([quick, slow]).comparison;
  const { gap } = outlookOf(
    play(circuit, splitsScript([30.6, 70, 30])),
    referenceOf(undefined, resultOf(quick)),
    130_600,
  );
  expect([changes[1], won, lost, gap]).toEqual([
    { unit: 'seconds', by: 0 },
    undefined,
    undefined,
    0,
  ]);
  expect(reasonsOf(resultOf(slow))).toEqual([{ reason: 'sheet', seconds: 141 }]);
});

test('a rest that was cut short counts in full', () => {
  const tabata = routineOf('interval', [{ name: '', workSec: 20, restSec: 10 }], { rounds: 8 });
  const result = resultOf(workoutOf(tabata, [5, 22, 'next', 999]));
  expect([result.ms, reasonsOf(result)]).toEqual([
    240_000,
    [{ reason: 'skippedRest', seconds: 8 }],
  ]);
  expect(intervalFigures(resultOf(workoutOf(tabata, [217, 'next', 99]))).rounds).toBe(7);
});

describe('an exercise with a time as its target', () => {
  const holding = (day, seconds) => onDay(day, held, splitsScript([30, 60, 30, seconds]));

  test.each([
    [25, 'cut', 'day-0'],
    [57.999, 'cut', 'day-0'],
    [58, 'done', 'day-1'],
  ])('ended after %d of 60 s is %s', (seconds, status, bestId) => {
    const workouts = [holding(0, 60), holding(1, seconds)];
    expect([
      breakdownOf(workouts[1]).splits[3].status,
      bestLike(workouts[0], historyOf(workouts)).id,
    ]).toEqual([status, bestId]);
  });

  test('has no best time, fade or difference', () => {
    const workouts = [holding(0, 65), holding(1, 59)];
    const [first, second] = workouts.map(workout => resultOf(workout));
    expect(digestOf(workouts[1]).splitsMs).toEqual([30_000, 0, 30_000]);
    expect(repeatsOf(second).map(({ step }) => step.item.name)).toEqual(['Row']);
    expect(compared(workouts).comparison.won).toBeUndefined();
    expect(differencesOf(second.splits[3], second, referenceOf(undefined, first))).toEqual({});
  });

  test('is doubtful at three times its target, and the next honest one is not', () => {
    expect(doubtful([1500, 60, 179, 180].map((seconds, day) => holding(day, seconds)))).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });
});

describe('a stray tap is doubted, and the honest result after it is not', () => {
  test('in a run faster than 10 m/s', () => {
    const races = [24.9, 90, 90].map((seconds, day) =>
      onDay(day, raceOf(0, 25), splitsScript(Array(8).fill(seconds))),
    );
    expect(doubtful(races)).toEqual([true, false, false]);
  });

  test('with finish times only', () => {
    const options = { ...pair, ownPace: { gapSec: 0, isFinishOnly: true } };
    const races = [60, 815.999, 5000].map((seconds, day) =>
      onDay(day, raceOf(), [seconds, ann, 3000, ben], options),
    );
    expect(doubtful(races, 'Ann')).toEqual([true, true, false]);
  });

  test('in a shared mark, for that person alone', () => {
    const classes = [1, 50].map((seconds, day) =>
      onDay(day, two, [seconds, ann, 40, ben, 1, 'next', 50, ann, ben], pair),
    );
    expect([doubtful(classes, 'Ann'), doubtful(classes, 'Ben')]).toEqual([
      [true, false],
      [false, false],
    ]);
    expect(doubtsIn(resultOf(classes[0]), historyOf(classes))).toMatchObject([
      { whose: { personId: 'Ann' }, split: { ms: 1000 } },
    ]);
  });
});

test('people timed with Next alone have their team’s result, set against that team’s only', () => {
  const team = (day, seconds, ...names) =>
    onDay(day, two, splitsScript([seconds, 60]), { participants: people(...names) });
  const workouts = [
    team(0, 70, 'Ann', 'Ben'),
    team(1, 30, 'Ann', 'Cleo'),
    team(2, 60, 'Ben', 'Ann'),
  ];
  const history = historyOf(workouts);
  expect(rankingOf(workouts[2], history)).toMatchObject(
    Array(2).fill({ place: 1, result: { ms: 120_000 }, change: { by: -10 } }),
  );
  expect([isBest(history[0], history), bestFor(two, people('Ann'), history)]).toEqual([
    true,
    undefined,
  ]);
});

test('a best split is never shown slower than the one that it beat', () => {
  const race = (day, ...first) =>
    onDay(day, raceOf(0, 25), splitsScript([...first, ...Array(6).fill(60)]));
  const races = [race(0, 50.8, 60), race(1, 50.5, 60.5)];
  const [before, after] = races.map(workout => resultOf(workout));
  expect([before.splits[0].seconds, after.splits[0].seconds]).toEqual([50, 51]);
  expect(newBestSplits(after, standingAt(after, historyOf(races)))).toEqual([]);
});

test('doing it again takes the corrected name, and counts towards a template that was saved from it', () => {
  const result = resultOf(corrected(onDay(0, two, splitsScript([9, 9])), { name: 'Legs' }));
  const templates = ['Arms', 'Legs'].map(name => createTemplate({ ...two, name }, name, ''));
  const plan = repeatOf(result, templates);
  expect([plan.name, plan.templateId, followsTemplate(plan.routine, templates[1])]).toEqual([
    'Legs',
    'Legs',
    true,
  ]);
});
