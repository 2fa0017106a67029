// Each fixture is what a released version stored. It is never regenerated: later versions must open it.
import { readDraft } from '@tracker/core/draft/draft';
import { openSpanOf, progressOf } from '@tracker/core/live/progress';
import { exercisesOf } from '@tracker/core/plan/routine';
import { followsTemplate } from '@tracker/core/plan/template';
import { resultOf } from '@tracker/core/results/result';
import { eachResultOf } from '@tracker/core/testing/workouts';
import { readFileSync } from 'node:fs';
import { restoreInto } from './testing/backups';
import entries from './testing/format-3-entries-and-race-day.json';
import pasted from './testing/format-3-text.json';
import format3 from './testing/format-3.json';
import { launchOn, memoryDisk } from './testing/memoryDisk';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-02T00:00:00Z') }));

function restored(name = 'backup-1-format-3') {
  const database = launchOn(memoryDisk());
  restoreInto(database, readFileSync(`${__dirname}/testing/${name}.txt`));
  return database;
}

const stored = () => launchOn(memoryDisk(format3.storage));

test.each([
  ['storage', stored],
  ['a backup', restored],
])('format 3 opens whole from %s', (_, open) => {
  const database = open();
  const [blocks, scored, ownPace, shared, entered, sets] = [
    'blocks',
    'scored',
    'class',
    'shared',
    'entered',
    'sets',
  ].map(database.read);
  expect(resultOf(blocks)).toMatchObject({
    name: 'Blöcke 🏃',
    ms: 399_000,
    cause: 'skipped',
    isCorrected: true,
    workout: { note: 'Windy' },
  });
  expect(resultOf({ ...blocks, correction: undefined }).breakdown.seconds.total).toBe(940);
  expect(exercisesOf(blocks.routine).slice(0, 2)).toMatchObject([
    { target: { value: 1, unit: 'miles' }, note: 'easy' },
    { ladder: [21, 15], load: { count: 2, value: 35, unit: 'lb' } },
  ]);
  expect(resultOf(scored).score).toEqual({ rounds: 2, amount: 22 });
  expect(
    [ownPace, shared, entered, sets].map(workout =>
      eachResultOf(workout).map(({ ms }) => ms / 1000),
    ),
  ).toEqual([[100, 125], [100, 105], [5107], [170]]);
  const [template] = database.templates.list();
  expect([template.frozen, followsTemplate(blocks.routine, template)]).toEqual([true, true]);
  expect(database.trash.deletionOf('sets')).toEqual({ deletedAt: '2027-03-02T00:00:00.000Z' });
  expect(database.preferences.read()).toMatchObject({
    people: [
      { id: 'p1', name: 'Anna', renames: ['r1'] },
      { id: 'p2', name: 'Ben' },
    ],
    aliases: { other: 'p2' },
    raceGoals: { '["p1"]': { seconds: 5100 } },
  });
  expect(database.heard.unreadable).toEqual([]);
});

test('format 3 opens with its live workout and half-filled forms', () => {
  const { live, forms } = stored();
  expect(openSpanOf(progressOf(live(), live().checkpoint.at))).toMatchObject({
    step: { kind: 'round', round: 3 },
    start: { at: 205_000 },
    capClock: 420_000,
  });
  expect(readDraft(forms.read('builder').draft).value.blocks).toMatchObject([
    { clocks: 'exercise' },
    { isOpen: true, capSec: 300 },
  ]);
  expect([forms.read('entry'), forms.read('correction')]).toMatchObject([
    { typed: { finish: '135' } },
    { personId: 'p2', typed: { name: 'Mon' } },
  ]);
});

test.each([
  ['storage', () => launchOn(memoryDisk(entries.storage))],
  ['a backup', () => restored('backup-1-entries-and-race-day')],
])('simple entered workouts and a race day open whole from %s', (_, open) => {
  const database = open();
  expect(database.workouts.list()).toMatchObject([
    { id: 'yoga', ms: 4_500_000, isEntered: true, hasFixedLength: true, isImplausible: false },
    { id: 'ride', ms: 5_400_000, runMeters: 0, isImplausible: false },
    { id: 'run', name: 'Kölner Lauf', ms: 1_450_000, runMeters: 5500 },
  ]);
  expect(exercisesOf(database.read('ride').routine)[0].target).toEqual({
    value: 25,
    unit: 'miles',
  });
  expect(database.listed().map(({ id }) => id)).toEqual(['yoga', 'run']);
  expect(database.preferences.read().raceGoals).toMatchObject({
    '["Me"]': { seconds: 5100, raceDay: '2027-04-17' },
  });
  expect(database.heard.unreadable).toEqual([]);
});

test('a pasted workout keeps its notes, and the Text view its text', () => {
  const { templates, forms, preferences, heard } = launchOn(memoryDisk(pasted.storage));
  const [{ routine }] = templates.list();
  expect([routine.note, exercisesOf(routine)[0].note]).toEqual([
    'Wear a vest',
    'the long way over the car park, past the sleds and back up the ramp',
  ]);
  expect(forms.read('builder')).toMatchObject({
    text: 'AMRAP 8\n10 di',
    draft: { note: 'Wear a vest' },
  });
  expect(preferences.read()).toMatchObject({
    pairSide: 'second',
    hasAskedToNotify: true,
    healthPermission: 'undisclosed',
  });
  expect(heard.unreadable).toEqual([]);
});
