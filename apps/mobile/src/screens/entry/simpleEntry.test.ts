import { csvHeading, csvLines } from '@tracker/core/exchange/csv';
import { mergeWorkout } from '@tracker/core/exchange/mergeWorkouts';
import { isCoherent } from '@tracker/core/record/coherence';
import { readEntry } from '@tracker/core/record/entry';
import { revertWorkout } from '@tracker/core/record/revision';
import { isBest, standingOf } from '@tracker/core/results/bests';
import { compareResults } from '@tracker/core/results/compare';
import { digestOf } from '@tracker/core/results/digest';
import { resultOf } from '@tracker/core/results/result';
import { recentWeeks, weekOf } from '@tracker/core/results/weeks';
import { historyOf } from '@tracker/core/testing/days';
import { PLAIN_CSV, rowsIn } from '@tracker/core/testing/exchange';
import { corrected, people, raceOf } from '@tracker/core/testing/workouts';

const now = { startedAt: '2027-03-10T08:00:00.000Z', utcOffsetMin: 60 };
const read = (typed, id = 'e') =>
  readEntry({
    id,
    routine: raceOf(),
    people: people('Me'),
    now,
    typed: { kind: 'simple', name: 'Parkrun', time: '2410', ...typed },
  });
const enter = (typed, id) => read(typed, id).value;
const FIRST_PHASE = '1/entered phase';

test('the week has every entered workout, and the distance of the runs', () => {
  const history = historyOf([
    enter({ distance: ' 5,5 ', date: '2027-03-08' }, 'a'),
    enter({ distance: '800 M', time: '3:00' }, 'b'),
    enter({ name: 'Ride', distance: '40', time: '13000', sport: 'other' }, 'c'),
    enter({ name: 'Yoga', time: '1:15:00' }, 'd'),
    enter({ distance: '5', date: '2027-03-07' }, 'e'),
  ]);
  expect(recentWeeks(history, weekOf(now)).at(-1)).toEqual({
    count: 4,
    netMs: (1450 + 180 + 5400 + 4500) * 1000,
    runMeters: 6300,
  });
  expect(history.filter(digest => standingOf(digest, history).isDoubtful)).toEqual([]);
});

test('a run faster than anybody can run is doubtful', () => {
  expect(digestOf(enter({ distance: '50' })).isImplausible).toBe(true);
});

test('only with a distance is less time better', () => {
  const bests = typed => {
    const history = historyOf([
      enter({ ...typed, date: '2027-03-01' }, 'a'),
      enter({ ...typed, time: '2300' }, 'b'),
    ]);
    return history.filter(digest => isBest(digest, history)).map(({ id }) => id);
  };
  expect([bests({ distance: '5' }), bests({})]).toEqual([['b'], []]);
});

test.each([
  [{ name: ' ' }, { name: 'required' }],
  [{ name: 'x'.repeat(61) }, { name: 'tooLong' }],
  [{ time: '' }, { time: 'required' }],
  [{ time: '0' }, { time: 'zeroTime' }],
  [{ time: '45' }, { time: 'fewSeconds' }],
  [{ distance: '-5' }, { distance: 'negative' }],
  [{ distance: 'far' }, { distance: 'notNumber' }],
  [{ distance: '20 reps' }, { distance: 'notDistance' }],
  [{ distance: '5-10' }, { distance: 'notDistance' }],
  [{ date: '2027-03-11' }, { date: 'future' }],
])('%j is refused at its field', (typed, codes) => {
  const problems = Object.entries(read(typed).problems).map(([field, { code }]) => [field, code]);
  expect(Object.fromEntries(problems)).toEqual(codes);
});

test('its time and distance can be corrected, also on two phones', () => {
  const ride = enter({ name: '🚴'.repeat(60), distance: '4', sport: 'other' });
  const [longer, slower] = [
    corrected(ride, { distance: '40' }),
    corrected(ride, { [FIRST_PHASE]: '13000' }),
  ];
  const { workout, hasConflict } = mergeWorkout(longer, slower);
  expect([isCoherent(workout), hasConflict]).toEqual([true, false]);
  expect(workout.routine.blocks[0].items).toMatchObject([
    { kind: 'station', target: { value: 40, unit: 'km' } },
  ]);
  expect(
    [workout, revertWorkout(workout, undefined, 'undo')].map(version => resultOf(version).ms),
  ).toEqual([5_400_000, 1_450_000]);
  expect(digestOf(corrected(workout, { sport: 'run' })).runMeters).toBe(40_000);
});

test('it is one row of the CSV, without a time of day', () => {
  const csv = csvHeading(PLAIN_CSV) + csvLines(resultOf(enter({ distance: '5' })), PLAIN_CSV);
  expect(rowsIn(csv)).toMatchObject([
    {
      date: '2027-03-10',
      time: '',
      workout: 'Parkrun',
      kind: 'run',
      target: '5',
      unit: 'km',
      result: '1450',
    },
  ]);
});

test.each([
  ['1500', 1500],
  ['42,195', 42_195],
  ['21.0975 km', 21_098],
  ['10', 10_000],
])('a distance of %s is %d m', (distance, meters) =>
  expect(digestOf(enter({ distance })).runMeters).toBe(meters),
);

test('Undo corrections gives its exercise the old name too', () => {
  const renamed = corrected(enter({ distance: '5' }), { name: 'Lauf' });
  const [{ step }] = resultOf(revertWorkout(renamed, undefined, 'undo')).splits;
  expect(step.item).toMatchObject({ name: 'Parkrun', target: { value: 5, unit: 'km' } });
});

test('a comparison finds no gain in a shorter yoga class', () => {
  const changeOf = typed =>
    compareResults(
      ['1:00:00', '45:00'].map((time, id) =>
        resultOf(enter({ ...typed, time, date: `2027-03-0${id + 1}` }, `e${id}`)),
      ),
    ).comparison.changes[1];
  expect([changeOf({ name: 'Yoga' }), changeOf({ distance: '10' })]).toEqual([
    undefined,
    { by: -900, unit: 'seconds' },
  ]);
});
