import fc from 'fast-check';
import { sum } from '../collections';
import { exercisesOf } from '../plan/routine';
import { breakdownOf, hasRow } from '../record/breakdown';
import { resultOf, resultsInClass } from '../results/result';
import { wholeSeconds } from '../seconds';
import { options, routines, scripts } from '../testing/arbitraries';
import { PLAIN_CSV, rowsIn } from '../testing/exchange';
import {
  corrected,
  kg,
  people,
  raceOf,
  routineOf,
  splitsScript,
  workoutOf,
} from '../testing/workouts';
import { csvHeading, csvLines } from './csv';

const ENDING = ['resume', 6, 'finish', 'finish'];

const csvOf = (workout, language = PLAIN_CSV) =>
  csvHeading(language) + csvLines(resultOf(workout), language);
const rowsOf = workout => rowsIn(csvOf(workout));
const cells = (workout, ...columns) => rowsOf(workout).map(row => columns.map(key => row[key]));
const total = (rows, ...columns) => sum(rows.flatMap(row => columns.map(key => Number(row[key]))));

const filled = (rows, column) => rows.map(row => row[column]).filter(Boolean);
const shown = times => times.filter(ms => ms !== undefined).map(ms => String(wholeSeconds(ms)));

function expectToAddUp(rows, { seconds, splits }) {
  expect({
    total: total(rows, 'total'),
    active: total(rows, 'seconds', 'transition'),
    detected: total(rows, 'detected'),
    manual: total(rows, 'manual'),
  }).toEqual({
    total: seconds.total,
    active: seconds.active,
    detected: seconds.detected,
    manual: seconds.manual,
  });
  expect(rows.filter(({ kind }) => kind !== 'rest').map(row => row.seconds)).toEqual(
    splits
      .filter(split => hasRow(split) && split.step.kind !== 'rest')
      .map(split => (split.status === 'notReached' ? '' : String(split.seconds))),
  );
}

test('each person’s rows add up to the Summary', () => {
  fc.assert(
    fc.property(routines, scripts, (routine, script) => {
      const workout = workoutOf(routine, [...script.flat(), ...ENDING], options);
      for (const participant of options.participants) {
        const { splits, ms, score } = resultOf(workout, participant.id);
        const finishMs = score ? undefined : ms;
        const rows = rowsOf(workout).filter(row => row.person === participant.name);
        expectToAddUp(rows, breakdownOf(workout));
        expect(filled(rows, 'ownSeconds')).toEqual(
          shown(splits.map(({ marks }) => marks?.[participant.id])),
        );
        expect(filled(rows, 'finishSeconds')).toEqual(shown([finishMs]));
      }
    }),
  );
});

test('a row holds the local date, names, percentages, target, load, seconds and pauses', () => {
  const race = raceOf(50, 0);
  exercisesOf(race)[3].load = kg(102.5);
  const script = [100, 'next', 40, 'pause', 30, 'resume', 5, 'endPhase', 15, 'next', 9, 'finish'];
  const rows = rowsOf(workoutOf(race, script, { utcOffsetMin: -600 }));
  expect(rows[3]).toEqual({
    ...{ date: '2027-02-28', time: '23:00', workout: 'Test', mode: 'race', id: 'w' },
    ...{ stationPct: '50', runPct: '0', person: 'Me', round: '1', phase: 'Sled push' },
    ...{ kind: 'station', status: 'done', target: '25', unit: 'meters', load: '102.5' },
    ...{ seconds: '45', transition: '0', detected: '15', manual: '30', total: '90' },
    ...{ value: '', ownSeconds: '', finishSeconds: '', corrected: '', note: '', result: '169' },
    ...{ score: '', block: '1', exerciseNote: '' },
  });
  expect(rows.slice(4, 8).map(({ status, seconds }) => [status, seconds])).toEqual([
    ['skipped', '0'],
    ['cut', '9'],
    ['skipped', '0'],
    ['notReached', ''],
  ]);
});

test('values are each person’s own, blank differs from 0, and a correction counts', () => {
  const circuit = workoutOf(
    routineOf('circuit', ['A', 'B'], { rounds: 2 }),
    splitsScript([10, 10, 5, 10, 10, 5]),
    { participants: people('Ann', 'Ben'), typed: { '1/Ann': ['0', '7'], '2/Ben': ['', '12,5'] } },
  );
  expect(cells(circuit, 'value').flat()).toEqual(['0', '7', '', '', '', '', '', '12.5']);
  const changed = corrected(circuit, { name: 'Other', '1/e0 phase': '25' });
  expect(rowsOf(changed)[0]).toMatchObject({
    workout: 'Other',
    seconds: '25',
    corrected: 'corrected',
  });
});

test('what is left of an EMOM’s minute is a rest, and an entered result has no time of day', () => {
  const emom = routineOf('interval', [{ name: 'A', workSec: 60, restSec: 0 }], {
    isEmom: true,
    rounds: 2,
  });
  const timed = workoutOf(emom, [46, 'next', 99]);
  expect(cells(timed, 'kind', 'seconds', 'transition', 'target')).toEqual([
    ['work', '41', '0', '60'],
    ['rest', '19', '0', ''],
    ['work', '60', '0', '60'],
  ]);
  expect(cells({ ...timed, isEntered: true }, 'date', 'time')[0]).toEqual(['2027-03-01', '']);
});

test('at their own pace, each person’s rows add up to their own Summary', () => {
  const paces = fc.record({ gapSec: fc.constantFrom(0, 30), isFinishOnly: fc.boolean() });
  const courses = fc.constantFrom(routineOf('station', ['A', 'B', 'C']), raceOf(0, 50));
  fc.assert(
    fc.property(courses, paces, scripts, (routine, { gapSec, isFinishOnly }, script) => {
      const ownPace = { gapSec, ...(isFinishOnly && { isFinishOnly }) };
      const workout = workoutOf(routine, [...script.flat(), ...ENDING], { ...options, ownPace });
      resultsInClass(workout).forEach(personal => {
        const {
          people: [participant],
          ms: finishMs,
        } = personal;
        const rows = rowsOf(workout).filter(row => row.person === participant.name);
        for (const table of [rows, rowsIn(csvHeading(PLAIN_CSV) + csvLines(personal, PLAIN_CSV))])
          expectToAddUp(table, personal.breakdown);
        expect(filled(rows, 'finishSeconds')).toEqual(shown([finishMs]));
      });
    }),
    { numRuns: 100 },
  );
});

test('where only the finish was timed, each person has one row', () => {
  const workout = workoutOf(raceOf(), [100, { mark: 'Ann' }, 50, { mark: 'Ben' }], {
    ...options,
    ownPace: { gapSec: 30, isFinishOnly: true },
  });
  expect(cells(workout, 'person', 'phase', 'target', 'seconds')).toEqual([
    ['Ann', 'Whole', '', '100'],
    ['Ben', 'Whole', '', '120'],
  ]);
});

test.each([
  ...['=1+1', '+49', '-2', '@SUM(A1)', '=A1\n+1', '＝1', '21-15-9', '007', '1e3', 'TRUE'].map(
    name => [name, `'${name}`],
  ),
  ...['a,b;c', 'say "hi"', 'two\nlines', 'Übung 🏃', '5k', 'e'].map(name => [name, name]),
])('the name %j is written as the text %j', (name, cell) => {
  const routine = routineOf('station', [name], { name });
  const workout = workoutOf(routine, [5, 'next'], { participants: people(name) });
  const noted = { ...workout, note: name };
  expect(cells(noted, 'workout', 'person', 'phase', 'note')).toEqual([Array(4).fill(cell)]);
});

test('German gets semicolons, and decimal commas that no spreadsheet splits at', () => {
  const german = { ...PLAIN_CSV, separator: ';', number: value => `${value}`.replace('.', ',') };
  const routine = routineOf('station', [{ name: 'A', loadKg: 12.5 }]);
  expect(csvOf(workoutOf(routine, [5, 'next']), german)).toMatch(
    /^\ufeffdate;time;.*\r\n2027-03-01;10:00;.*;"12,5";5;.*\r\n$/,
  );
});
