import { historyOf, onDay, two } from '../testing/days';
import { people, routineOf, splitsScript, START_MS, workoutOf } from '../testing/workouts';
import { isBest, previousLike } from './bests';
import { inLocalOrder } from './digest';
import { intervalFigures } from './intervals';
import { compareRepeats, repeatsOf } from './repeats';
import { resultOf } from './result';

import { recentWeeks, weekOf } from './weeks';

const run = (value = 1000) => ({ name: 'Run', kind: 'run', target: { value, unit: 'meters' } });
const balls = loadKg => ({ name: 'Wall balls', target: { value: 25, unit: 'reps' }, loadKg });
const block = routineOf('station', [run(), balls(6)], { rounds: 3 });
const timed = (day, routine, seconds, options) =>
  onDay(day, routine, splitsScript(seconds), options);

describe('repeats', () => {
  const figures = workout =>
    repeatsOf(resultOf(workout)).map(({ count, averageSeconds, fadeSeconds }) => [
      count,
      averageSeconds,
      fadeSeconds,
    ]);
  const rounds = timed(0, block, [240, 60, 250, 58, 266, 55]);

  test('have an average and a fade, without a phase that was cut short', () => {
    expect(figures(rounds)).toEqual([
      [3, 252, 26],
      [3, 58, -5],
    ]);
    expect(figures(onDay(0, block, [...splitsScript([240, 60, 250, 58]), 9, 'finish']))).toEqual([
      [2, 245, 10],
      [2, 59, -2],
    ]);
  });

  test('written out as rows count where target and load agree, and line up with rounds', () => {
    const rows = timed(
      1,
      routineOf('station', [run(), balls(6), run(), balls(9), run(400)]),
      [240, 60, 260, 70, 90],
    );
    expect(figures(rows)).toEqual([[2, 250, 20]]);
    expect(
      compareRepeats([resultOf(rounds), resultOf(rows)]).map(({ repeats }) =>
        repeats.map(repeat => repeat?.averageSeconds),
      ),
    ).toEqual([
      [252, 250],
      [58, undefined],
    ]);
  });
});

describe('the weeks', () => {
  // Day 0 is a Monday.
  const thisWeek = weekOf({ startedAt: new Date(START_MS).toISOString(), utcOffsetMin: 0 });
  const short = routineOf('station', [run(400), run(600)]);
  const weeksOf = workouts => recentWeeks(historyOf(workouts), thisWeek);

  test('run from Monday by the local date, and count the runs that were finished', () => {
    const sundayInUtc = { wallMs: Date.parse('2027-02-28T23:30:00Z') };
    const weeks = weeksOf([
      timed(6, short, [100, 150]),
      onDay(0, short, [120, 'finish'], sundayInUtc),
      timed(-1, short, [90, 90]),
      timed(-49, short, [80, 80]),
      timed(-50, short, [70, 70]),
    ]);
    expect(weeks.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 1, 2]);
    expect(weeks.at(-1)).toEqual({ count: 2, netMs: 370_000, runMeters: 1000 });
  });

  test('leave out what the owner only timed, unless that is all', () => {
    const forAnn = timed(1, short, [50, 50], { participants: people('Ann') });
    expect(weeksOf([timed(0, short, [100, 150]), forAnn]).at(-1).netMs).toBe(250_000);
    expect(weeksOf([forAnn]).at(-1).netMs).toBe(100_000);
  });
});

test('the best is marked once it has beaten another, and the previous one is like for like', () => {
  const workouts = [
    timed(0, two, [60, 60]),
    timed(1, two, [50, 50]),
    timed(2, two, [40, 40], { participants: people('Ann') }),
    onDay(3, two, [30, 'finish']),
    timed(4, two, [1, 50]),
    timed(5, block, Array(6).fill(60)),
    timed(6, two, [55, 55]),
  ];
  const history = historyOf(workouts);
  expect(history.filter(digest => isBest(digest, history)).map(({ id }) => id)).toEqual(['day-1']);
  expect(
    ['day-6', 'day-1', 'day-0', 'day-2'].map(id => previousLike({ workoutId: id }, history)?.id),
  ).toEqual(['day-1', 'day-0', undefined, undefined]);
});

test('an interval counts the rounds whose work was finished', () => {
  const tabata = routineOf('interval', [{ name: '', workSec: 20, restSec: 10 }], { rounds: 8 });
  expect(intervalFigures(resultOf(workoutOf(tabata, [245])))).toMatchObject({
    rounds: 8,
    exercises: [{ seconds: 160 }],
    isAsPlanned: true,
  });
  expect(intervalFigures(resultOf(workoutOf(tabata, [5, 12, 'next', 42, 'finish'])))).toMatchObject(
    {
      rounds: 1,
      exercises: [{ seconds: 34 }],
      isAsPlanned: false,
    },
  );
});

test('after a flight over the date line, the days stay in order', () => {
  const at = (id, time, utcOffsetMin) =>
    timed(0, two, [60, 60], { id, wallMs: Date.parse(time), utcOffsetMin });
  const history = historyOf([
    at('Auckland, 31 March', '2027-03-30T20:00Z', 780),
    at('Auckland, 1 April', '2027-03-31T17:00Z', 780),
    at('Honolulu, 31 March', '2027-04-01T06:00Z', -600),
    at('Honolulu, 1 April', '2027-04-02T06:00Z', -600),
  ]);
  expect(inLocalOrder(history).map(({ id }) => id)).toEqual([
    'Honolulu, 1 April',
    'Auckland, 1 April',
    'Honolulu, 31 March',
    'Auckland, 31 March',
  ]);
});
