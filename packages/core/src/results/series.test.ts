import fc from 'fast-check';
import { peopleKey } from '../plan/people';
import { withDivision } from '../plan/race';
import { signatureOf } from '../plan/signature';
import { stepsOf } from '../plan/steps';
import { historyOf, onDay, raceOn, two } from '../testing/days';
import { people, raceOf, routineOf, splitsScript } from '../testing/workouts';
import { bestFor } from './bests';
import { landmarksOf, overviewOf, resultsAt, seriesAt, sizesOf, workoutCountOf } from './series';
import { stepTrend } from './trend';

const ME = people('Me');
const timed = (day, routine, seconds, options) =>
  onDay(day, routine, splitsScript(seconds), options);
const ids = digests => digests.map(({ id }) => id);
const ownSeries = history => seriesAt(signatureOf(two), peopleKey(ME), history);

describe('the attempts at a workout', () => {
  const history = historyOf([
    timed(0, two, [70, 60]),
    timed(1, { ...two, name: 'Renamed' }, [50, 58]),
    timed(2, two, [40, 40], { participants: people('Ann') }),
    onDay(
      3,
      two,
      [60, { mark: 'Me' }, 1, { mark: 'Ann' }, 55, { mark: 'Me' }, 1, { mark: 'Ann' }],
      { participants: people('Me', 'Ann'), ownPace: { gapSec: 0 } },
    ),
    timed(4, two, [1, 50]),
    onDay(5, two, [52, 'finish']),
    timed(6, routineOf('station', ['Row']), [30]),
  ]);
  const series = ownSeries(history);

  test('are one person’s, alone or in a class, and only the sound ones are drawn', () => {
    expect(ids(series.attempts)).toEqual(['day-5', 'day-4', 'day-3', 'day-1', 'day-0']);
    expect(sizesOf(series.sound)).toEqual([130, 108, 116]);
    expect(workoutCountOf(resultsAt(signatureOf(two), history))).toBe(6);
  });

  test('give each step a first, a latest and a best', () => {
    const figures = stepsOf(two).map(step => {
      const { sound, best } = stepTrend(step, series.attempts, history);
      return [sound[0], sound.at(-1), best].map(({ value }) => value / 1000);
    });
    expect(figures).toEqual([
      [70, 60, 50],
      [60, 56, 56],
    ]);
  });

  test('lead to a comparison of the first, the best and the latest', () => {
    expect(ids(landmarksOf(series))).toEqual(['day-0', 'day-1', 'day-3']);
  });
});

test('the best of a series is the time to beat', () => {
  const split = fc.constantFrom(1, 20, 21, 50, 200);
  fc.assert(
    fc.property(fc.array(fc.tuple(split, split), { maxLength: 6 }), attempts => {
      const history = historyOf(attempts.map((seconds, day) => timed(day, two, seconds)));
      expect(ownSeries(history).best).toBe(bestFor(two, ME, history));
    }),
  );
});

test('more rounds are drawn higher than any extra reps', () => {
  const sizes = sizesOf(
    [
      [5, 29],
      [6, 0],
      [6, 3],
    ].map(([rounds, amount]) => ({ ms: 1, score: { rounds, amount } })),
  );
  expect(sizes).toEqual([5 + 29 / 30, 6, 6.1]);
});

describe('the overview', () => {
  const overview = workouts => {
    const { workouts: repeated, exercises } = overviewOf('Me', historyOf(workouts), []);
    return {
      repeated: repeated.map(ids),
      exercises: exercises.map(efforts => efforts.map(({ value }) => value / 1000)),
    };
  };

  test('has one person’s repeated workouts, and their exercises with the repeated ones ahead', () => {
    expect(
      overview([
        timed(0, two, [70, 60]),
        timed(1, two, [65, 55]),
        timed(2, two, [40, 40], { participants: people('Ann') }),
        timed(3, routineOf('station', ['Ski', 'Row']), [90, 62]),
      ]),
    ).toEqual({ repeated: [['day-1', 'day-0']], exercises: [[62, 65, 70], [55, 60], [90]] });
  });

  test('keeps races apart by their percentages and their loads, as bests do', () => {
    const loaded = timed(1, withDivision(raceOf(), 'proMen'), Array(16).fill(200));
    const races = [raceOn(0, 100, 100), loaded, raceOn(2, 100, 50), raceOn(3, 100, 100)];
    expect(overview(races).repeated).toEqual([['day-3', 'day-0']]);
  });

  test('names a workout of one exercise once', () => {
    const row = routineOf('station', ['Row']);
    expect(overview([timed(0, row, [70]), timed(1, row, [65])])).toEqual({
      repeated: [['day-1', 'day-0']],
      exercises: [],
    });
  });
});
