// Each fixture is a file that a released version saved. It is never regenerated: later versions must open it.
import { backupText } from '@tracker/core/exchange/backupFile';
import { defaultPreferences } from '@tracker/core/formats/records';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { backupIn } from '@tracker/core/testing/exchange';
import { eachResultOf } from '@tracker/core/testing/workouts';
import { readFileSync } from 'node:fs';
import { contentOf, restoreInto } from './testing/backups';
import format1 from './testing/format-1.json';
import { launchOn, memoryDisk } from './testing/memoryDisk';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-02T00:00:00Z') }));

test('backup 1 restores whole', () => {
  const file = readFileSync(`${__dirname}/testing/backup-1.txt`);
  const database = launchOn(memoryDisk());
  restoreInto(database, file);
  expect(backupIn(file).damaged).toBe(0);
  expect(database.listed().map(({ name }) => name)).toEqual([
    'Frühsport 🏃',
    'Circuit',
    'Race',
    'Renamed',
  ]);
  const [station, race, circuit, emom] = ['station', 'race', 'circuit', 'emom'].map(database.read);
  expect(station.note).toBe('Windy');
  expect(station.correction).toMatchObject({ utcOffsetMin: -480 });
  expect(breakdownOf(station).seconds).toMatchObject({ total: 215, manual: 30, detected: 15 });
  expect(eachResultOf(station).map(({ splits }) => splits[0].ms)).toEqual([100_000, 90_000]);
  expect(race).toMatchObject({ confirmedLanes: [0], routine: { division: 'proWomen' } });
  expect(circuit.recorded.values).toEqual({ '1/Me': [20], '2/Me': [12.5] });
  expect([emom.routine.blocks[0].clocks, breakdownOf(emom).seconds.work]).toEqual(['exercise', 41]);
  expect(database.trash.deletionOf('interval')).toEqual({ deletedAt: '2027-03-02T00:00:00.000Z' });
  expect(database.templates.list()).toMatchObject([{ id: station.templateId, frozen: true }]);
  expect(database.preferences.read()).toMatchObject({
    voiceOn: false,
    language: 'de',
    raceDivision: 'proWomen',
    raceGoals: { '["Me"]': { seconds: 5100, field: 'men' } },
  });
});

test('records of an older format come out of a backup as they do out of storage', () => {
  const records = Object.entries({ ...format1.storage.workouts, ...format1.storage.app })
    .map(([key, text]) => [...key.split('/'), text])
    .filter(([kind]) => ['workout', 'trash', 'template'].includes(kind))
    .map(([kind, id, text]) => JSON.stringify({ kind, id, ...JSON.parse(text) }));
  const restored = launchOn(memoryDisk());
  expect(restoreInto(restored, backupText(records, 0)).workouts.new).toBe(4);
  const { preferences: _, ...upgraded } = contentOf(launchOn(memoryDisk(format1.storage)));
  expect(contentOf(restored)).toEqual({ ...upgraded, preferences: defaultPreferences() });
});
