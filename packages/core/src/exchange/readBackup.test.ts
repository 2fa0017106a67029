import { createTemplate } from '../plan/template';
import { resultOf } from '../results/result';
import { backupIn, PLAIN_CSV, resultOfWork } from '../testing/exchange';
import {
  corrected,
  people,
  routineOf,
  splitsScript,
  START_MS,
  workoutOf,
} from '../testing/workouts';
import { backupRecord, backupText, MOST_BACKUP_BYTES } from './backupFile';
import { csvHeading, csvLines } from './csv';
import { readBackup } from './readBackup';

const routine = routineOf('station', ['Übung 🏃', 'a "b" \\ {[', 'C']);
const workouts = ['a', 'b', 'c'].map(id =>
  workoutOf(routine, splitsScript([10, 20, 30]), { id, templateId: 't' }),
);
const template = createTemplate(routine, 't', new Date(START_MS).toISOString());
const text = backupText(
  [
    ...workouts.map(workout => backupRecord('workout', workout.id, workout)),
    backupRecord('template', 't', template),
    backupRecord('preferences', 'all', { soundOn: false }),
  ],
  START_MS,
);

function edited(change) {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
}

const reindented = JSON.stringify(JSON.parse(text), null, '\t');
const sortedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

test('a backup reads as it was written, and the template that its workouts used is frozen', () => {
  expect(text).toMatch(/^[ -~\n]+$/);
  expect(backupIn(text)).toEqual({
    deletions: new Map(),
    madeAt: '2027-03-01T09:00:00.000Z',
    workouts: new Map(workouts.map(workout => [workout.id, workout])),
    templates: new Map([['t', { ...template, frozen: true }]]),
    preferences: expect.objectContaining({ soundOn: false }),
    damaged: 0,
  });
});

test.each([
  ['re-indented', reindented],
  ['on one line', JSON.stringify(JSON.parse(text))],
  ['with sorted keys', JSON.stringify(JSON.parse(text), sortedKeys, 2)],
  ['with Windows line ends', text.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', `\ufeff${reindented}`],
  ['as UTF-16', Buffer.from(`\ufeff${reindented}`, 'utf16le')],
  ['as big-endian UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ['as Latin-1', Buffer.from(text, 'latin1')],
])('saved %s, it reads the same', (_, content) => {
  expect(backupIn(content)).toEqual(backupIn(text));
});

test('wherever it is cut short, it says so', () => {
  for (const whole of [text.trimEnd(), reindented]) {
    const causes = Array.from({ length: whole.length - 1 }, (_, at) =>
      backupIn(whole.slice(0, at + 1)),
    );
    expect(new Set(causes)).toEqual(new Set(['cutShort']));
  }
});

test.each([
  ['empty', ''],
  ['empty', '\ufeff \r\n'],
  ['csv', csvHeading(PLAIN_CSV) + csvLines(resultOf(workouts[0]), PLAIN_CSV)],
  ['csv', 'Datum;Übung;Gewicht\r\n1.3.2027;Kniebeuge;62,5\r\n'],
  ['foreign', '{"version":1,"workouts":[]}'],
  ['foreign', '{"version":1,"workouts":['],
  ['foreign', 'null'],
  ['foreign', '<?xml version="1.0"?>\n<gpx a="1,2"/>'],
  ['foreign', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['newer', '{"app":"interval-workout-tracker","version":2,"anything":"else"}'],
  ['newer', edited(json => json.formats.workout++)],
  ['newer', edited(json => (json.formats.plan = 1))],
  ['garbled', edited(json => delete json.records)],
  ['garbled', reindented.replace('"records":', '"records"')],
  ['wrongEncoding', Buffer.from(reindented, 'latin1')],
])('is refused as %s (%#)', (cause, content) => {
  expect(backupIn(content)).toBe(cause);
});

test('past 100 MB it is refused unread', () => {
  expect(resultOfWork(readBackup({ length: MOST_BACKUP_BYTES + 1 }))).toBe('tooLarge');
});

const inSecond = change => edited(({ records }) => change(records[1], records[1].data));
const atSecond = text.indexOf('"id":"b"');
const withByte = byte => Buffer.from(text).fill(byte, atSecond + 120, atSecond + 121);

test.each([
  ['a missing field', inSecond((_, data) => delete data.routine)],
  ['a negative time', inSecond((_, data) => (data.recorded.lanes[0].phases[0].ms = -1))],
  ['an unknown step', inSecond((_, data) => (data.routine.blocks[0].items[0].id = 'x'))],
  ['nobody in it', inSecond((_, data) => (data.recorded.lanes[0].people = []))],
  ['a time zone off the calendar', inSecond((_, data) => (data.recorded.utcOffsetMin = 1e15))],
  ['a wait of 9e15 ms', inSecond((_, data) => (data.recorded.lanes[0].wait = { ms: 9e15 }))],
  [
    'a name of 100,000 characters',
    inSecond((_, data) => (data.recorded.name = 'x'.repeat(100_000))),
  ],
  [
    'a person’s name of 31',
    inSecond((_, data) => (data.recorded.lanes[0].people[0].name = 'x'.repeat(31))),
  ],
  [
    '13 people',
    inSecond(
      (_, data) =>
        (data.recorded.lanes = people(...'ABCDEFGHIJKLM').map(person => ({
          people: [person],
          phases: [],
        }))),
    ),
  ],
  [
    'a mark of someone unknown',
    inSecond((_, data) => (data.recorded.lanes[0].phases[0].marks = { x: 1 })),
  ],
  ['another id', inSecond(record => (record.id = 'a'))],
  ['a path for an id', inSecond((record, data) => (record.id = data.id = '../b'))],
  ['an unknown kind', inSecond(record => (record.kind = 'constructor'))],
  ['an unknown version', inSecond(record => (record.version = 99))],
  ['nothing in it', edited(json => (json.records[1] = null))],
  ['no trace left', edited(json => json.records.splice(1, 1))],
  ['a stray quote', withByte(0x22)],
  ['a stray line break', withByte(0x0a)],
  ['a byte that is no text', withByte(0xff)],
])('a record with %s is counted, and costs no other', (_, content) => {
  const backup = backupIn(content);
  expect([...backup.workouts.values()]).toEqual([workouts[0], workouts[2]]);
  expect(backup.damaged).toBe(1);
});

test('a damaged setting is counted rather than read as its default', () => {
  const backup = backupIn(edited(json => (json.records[4].data.soundOn = 'no')));
  expect([backup.preferences, backup.damaged]).toEqual([undefined, 1]);
});

test('of two copies in one file the newer counts, in either order', () => {
  const newer = corrected(workouts[0], { name: 'Later' });
  const records = [newer, workouts[0]].map(workout => backupRecord('workout', 'a', workout));
  for (const order of [records, [...records].reverse()])
    expect(backupIn(backupText(order, START_MS)).workouts.get('a')).toEqual(newer);
});
