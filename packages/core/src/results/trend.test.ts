import { withDivision } from '../plan/race';
import { stepsOf } from '../plan/steps';
import { blocksOf } from '../testing/blocks';
import { historyOf, onDay } from '../testing/days';
import { people, raceOf, routineOf, splitsScript } from '../testing/workouts';
import { exerciseTrend } from './trend';

const run = { name: 'Run', kind: 'run', target: { value: 1000, unit: 'meters' } };
const balls = loadKg => ({ name: 'Wall balls', target: { value: 25, unit: 'reps' }, loadKg });
const timed = (day, routine, seconds, options) =>
  onDay(day, routine, splitsScript(seconds), options);
const race = (day, stationPct, seconds) =>
  timed(day, withDivision(raceOf(stationPct), 'openMen'), Array(16).fill(seconds));

/** Of a step of the first workout. */
function trendOf(workouts, index) {
  const subject = { step: stepsOf(workouts[0].routine)[index], people: people('Me') };
  const { efforts, best } = exerciseTrend(subject, historyOf(workouts), [
    ['Sled push', 'Schlitten schieben'],
  ]);
  return { times: efforts.map(({ value }) => value / 1000), best: best.value / 1000 };
}

test('it has one person, target and load, from any workout; a doubtful time is not its best', () => {
  const other = load => routineOf('station', ['Row', balls(load)]);
  const workouts = [
    timed(0, routineOf('station', [run, balls(6)], { rounds: 3 }), [240, 60, 250, 58, 266, 61]),
    timed(1, other(6), [100, 57]),
    timed(2, other(9), [100, 40]),
    timed(3, other(6), [100, 30], { participants: people('Ann') }),
    onDay(4, other(6), [100, 'next', 56, { mark: 'Me' }, 20, 'next'], {
      participants: people('Ann', 'Me'),
    }),
    timed(5, other(6), [100, 1]),
  ];
  expect(trendOf(workouts, 1)).toEqual({ times: [1, 56, 57, 61, 58, 60], best: 56 });
});

test.each([
  ['wall balls', 15, ['wallballs', '100', { load: '6' }]],
  ['a carry with a weight in each hand', 11, ['Farmer’s carry', '0,2 km', { load: '2x24' }]],
  ['a sled in another language', 3, ['Schlitten schieben', '50 m', { load: '152' }]],
])('races and a test of %s are one trend, from either side', (_, index, row) => {
  const [single, ...races] = [
    timed(1, blocksOf(row), [250]),
    race(0, 100, 300),
    race(2, 50, 200),
    race(3, 100, 290),
  ];
  const trend = { times: [290, 250, 300], best: 250 };
  expect([trendOf([single, ...races], 0), trendOf([...races, single], index)]).toEqual([
    trend,
    trend,
  ]);
});

test('races of other percentages join it where the amount is the same', () => {
  expect(trendOf([race(0, 100, 300), race(1, 50, 280)], 0).times).toEqual([
    ...Array(8).fill(280),
    ...Array(8).fill(300),
  ]);
});

test('the same reps count on the clock as off it', () => {
  const emom = blocksOf({ type: 'emom', rounds: '1' }, ['Swings', '15'], ['Row', '10']);
  const workouts = [timed(0, blocksOf(['Swings', '15']), [31]), onDay(1, emom, [28, 'next', 100])];
  expect(trendOf(workouts, 0).times).toEqual([28, 31]);
});
