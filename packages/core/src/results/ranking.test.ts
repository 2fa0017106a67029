import { stepsOf } from '../plan/steps';
import { confirmWorkout } from '../record/revision';
import { bestLike, historyOf, onDay, two } from '../testing/days';
import { corrected, people, splitsScript, START_MS } from '../testing/workouts';
import { rankingOf } from './ranking';
import { resultOf, resultsInClass } from './result';
import { exerciseTrend } from './trend';

const [ann, ben] = [{ mark: 'Ann' }, { mark: 'Ben' }];
const pair = { participants: people('Ann', 'Ben') };
const apart = gapSec => ({ ...pair, ownPace: { gapSec } });

test('of equal times the earlier stays the best, of a workout and of an exercise', () => {
  const workouts = [1, 2].map(day => onDay(day, two, splitsScript([60, 60])));
  const history = historyOf(workouts);
  const subject = { step: stepsOf(two)[0], people: people('Me') };

  expect(bestLike(workouts[0], history).id).toBe('day-1');
  expect(exerciseTrend(subject, history, []).best.digest.id).toBe('day-1');
});

test('equal shown times share a place, in the order of their milliseconds', () => {
  const workout = onDay(1, two, [30, ann, ben, 30.2, ben, 0.3, ann], apart(0));
  expect(rankingOf(workout, []).map(({ place, person }) => [place, person.name])).toEqual([
    [1, 'Ben'],
    [1, 'Ann'],
  ]);
});

test.each([
  ['shared phases', pair, seconds => [seconds, 'next', 60, ann, ben]],
  ['their own pace', apart(0), seconds => [seconds, ann, ben, 60, ann, ben]],
])('at %s a ranking’s change passes over a doubtful result', (_, options, scriptOf) => {
  const workouts = [60, 4000, 50].map((seconds, day) =>
    onDay(day, two, scriptOf(seconds), options),
  );
  expect(rankingOf(workouts[2], historyOf(workouts)).map(({ change }) => change.by)).toEqual([
    -10, -10,
  ]);
});

test('a confirmation lasts only as long as the times that it was given for', () => {
  const slipped = onDay(1, two, [1, ann, ben, 60, ann, ben], apart(0));
  const confirmed = confirmWorkout(slipped, [0, 1]);
  const changed = corrected(confirmed, { '1/e1 phase': '50' }, { personId: 'Ann' });
  const doubtful = workout =>
    rankingOf(workout, historyOf([workout])).map(({ isDoubtful }) => isDoubtful);
  expect([slipped, confirmed, changed].map(doubtful)).toEqual([
    [true, true],
    [false, false],
    [true, false],
  ]);
});

test('a pause in a start gap delays that start, and is in the class’s total only', () => {
  const workout = onDay(
    0,
    two,
    [10, 'pause', 100, 'resume', 50, ann, ben, 60, ann, ben],
    apart(30),
  );
  const [, late] = resultsInClass(workout);
  expect(Date.parse(late.startedAt) - START_MS).toBe(130_000);
  expect([resultOf(workout), late].map(own => own.breakdown.seconds.total)).toEqual([220, 90]);
});
