// Each fixture is what a released version stored. It is never regenerated: later versions must open it.
import { breakdownOf, comparableTo, personResults, progressOf } from '@tracker/core';
import { loadSamples } from '@/device/heart/vault';
import { phone } from '@/device/testing/secureDevice';
import format1 from './testing/format-1.json';
import { launchOn, memoryDisk } from './testing/memoryDisk';

jest.mock('expo-crypto', () => jest.requireActual('@/device/testing/secureDevice').crypto);
jest.mock(
  'expo-secure-store',
  () => jest.requireActual('@/device/testing/secureDevice').secureStore,
);
jest.mock('expo-file-system', () => jest.requireActual('@/device/testing/secureDevice').fileSystem);

describe('format 1', () => {
  let database;
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-03-02T00:00:00Z') });
    database = launchOn(memoryDisk(format1.storage));
  });
  afterEach(() => expect(database.heard.unreadable).toEqual([]));

  test('workouts of every mode open whole', () => {
    const [station, race, circuit, interval] = ['station', 'race', 'circuit', 'interval'].map(
      database.workouts.read,
    );
    expect(breakdownOf(station).seconds).toMatchObject({
      total: 185,
      active: 140,
      manual: 30,
      detected: 15,
    });
    expect(personResults(station).map(({ splits }) => splits[0].ms)).toEqual([90_000, 100_000]);
    expect(
      breakdownOf(race)
        .splits.slice(0, 7)
        .map(({ status }) => status),
    ).toEqual(['done', 'skipped', 'done', 'skipped', 'cut', 'skipped', 'notReached']);
    expect(circuit.roundValues.map(({ value }) => value)).toEqual([20, 12.5]);
    expect(breakdownOf(interval).seconds).toMatchObject({ work: 40, rest: 20 });
  });

  test('the index, the trash and the bests hold', () => {
    expect(database.listAll().map(({ id }) => id)).toEqual(['circuit', 'race', 'station']);
    expect(database.workouts.listTrash()).toMatchObject([
      { digest: { id: 'interval' }, deletedAt: '2027-03-01T13:00:00.000Z' },
    ]);
    expect(
      comparableTo(database.workouts.read('station').routine, database.listAll()),
    ).toMatchObject([{ id: 'station', netMs: 155_000 }]);
  });

  test('templates, preferences and the live workout open whole', () => {
    const [race, frozen] = database.templates.list();
    expect([
      race.frozen,
      race.routine.exercises[3].loadKg,
      frozen.frozen,
      frozen.routine.exercises[0].name,
    ]).toEqual([false, 152, true, 'Lauf 🏃']);
    expect(database.preferences.read()).toMatchObject({
      soundOn: false,
      language: 'de',
      healthPermission: 'granted',
    });
    const live = database.liveSession();
    expect(progressOf(live, live.checkpoint.at)).toMatchObject({
      open: { kind: 'sheet' },
      pause: { at: 34_000 },
    });
    expect(live.typed).toEqual({ '1/Me/e0': '1' });
  });

  test('a heart file opens with its key', async () => {
    phone.secrets = new Map(Object.entries(format1.secrets));
    phone.files = new Map(
      Object.entries(format1.files).map(([name, text]) => [name, Buffer.from(text, 'base64')]),
    );
    expect((await loadSamples('station')).map(({ bpm }) => bpm)).toEqual([120, 171]);
  });
});
