import { questionBefore } from '../live/questions';
import { withLanePeople } from '../record/people';
import { correctWorkout } from '../record/revision';
import { options } from '../testing/arbitraries';
import { two } from '../testing/days';
import { people, play, workoutOf } from '../testing/workouts';
import { resultOf } from './result';

const [ann, ben] = [{ mark: 'Ann' }, { mark: 'Ben' }];

test('whoever is left when the others are taken out of a class keeps their own times', () => {
  const shared = workoutOf(two, [60, ann, 5, ben, 5, 'next', 50, ann, 20, ben, 1, 'next'], options);
  const correction = withLanePeople(shared.recorded, 0, people('Ann'));
  const { ms, splits } = resultOf(correctWorkout(shared, { correction }, 'edit'));
  expect([ms, splits.map(({ seconds }) => seconds)]).toEqual([120_000, [60, 50]]);
});

test('Complete asks when nobody is marked now but somebody was before', () => {
  const questionAfter = script => {
    const { session, at } = play(two, script, options);
    return questionBefore(session, 'next', at);
  };
  expect(
    [
      [30, ann, 30, 'next', 40],
      [60, 'next', 40],
    ].map(questionAfter),
  ).toEqual(['unmarked', undefined]);
});
