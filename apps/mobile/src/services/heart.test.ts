import { resultOf } from '@tracker/core/results/result';
import {
  corrected,
  routineOf,
  splitsScript,
  START_MS,
  workoutOf,
} from '@tracker/core/testing/workouts';
import { mmkv } from '@/data/mmkv';
import { seriesOf } from '@/device/testing/healthConnect';
import { phone } from '@/device/testing/secureDevice';
import { moveToTrash, purgeWorkouts, saveWorkout } from '@/stores/history';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { checkHeartAccess, enableHeartRate, loadHeart } from './heart';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@/device/testing/healthConnect'),
);
jest.mock('expo-crypto', () => jest.requireActual('@/device/testing/secureDevice').crypto);
jest.mock(
  'expo-secure-store',
  () => jest.requireActual('@/device/testing/secureDevice').secureStore,
);
jest.mock('expo-file-system', () => jest.requireActual('@/device/testing/secureDevice').fileSystem);
jest.mock('@/device/heart/source', () => jest.requireActual('@/device/heart/source.android'));
jest.mock('@/data/mmkv', () => ({
  mmkv: jest.requireActual('@/data/testing/memoryDisk').memoryDisk(),
}));

const FILE = 'files/heart/w.bin';
const beats = (count, bpm, every = 1) =>
  Array.from({ length: count }, (_, index) => [index * every, bpm]);
const overall = async () => (await loadHeart(resultOf(workout))).report?.overall;

let workout;
let health;

beforeEach(async () => {
  Object.assign(phone, { files: new Map(), secrets: new Map(), isKeystoreBusy: false });
  health = globalThis.healthStore = {
    willGrant: true,
    records: [seriesOf(START_MS, beats(60, 173))],
  };
  workout = workoutOf(routineOf('station', ['A', 'B']), splitsScript([1500, 1500]));
  saveWorkout(workout);
  await enableHeartRate();
});

describe('access', () => {
  test('only reading heart rate is asked for', () => {
    expect(health.requested).toEqual([{ accessType: 'read', recordType: 'HeartRate' }]);
    expect(usePreferences.getState()).toMatchObject({
      heartRateEnabled: true,
      healthPermission: 'granted',
    });
  });

  test('a denial gives no result and no error', async () => {
    health.willGrant = false;
    await enableHeartRate();
    expect(usePreferences.getState()).toMatchObject({
      heartRateEnabled: false,
      healthPermission: 'denied',
    });
    expect(await loadHeart(resultOf(workout))).toBeUndefined();
  });

  test.each([
    ['before', () => (health.isGranted = false)],
    ['during', () => (health.onRead = () => (health.isGranted = false))],
  ])('a grant revoked %s a read hides even stored samples', async (_, revoke) => {
    await loadHeart(resultOf(workout));
    revoke();
    expect(await loadHeart(resultOf(workout))).toBeUndefined();
    expect(usePreferences.getState().healthPermission).toBe('denied');
  });

  test('looking at the status asks nothing and is no denial', async () => {
    setPreferences({ healthPermission: 'notAsked' });
    health.isGranted = false;
    await checkHeartAccess();
    expect(usePreferences.getState().healthPermission).toBe('notAsked');
  });

  test('a phone without Health Connect is unavailable', async () => {
    health.sdkStatus = 1;
    expect([await checkHeartAccess(), await loadHeart(resultOf(workout))]).toEqual([
      'unavailable',
      undefined,
    ]);
  });
});

describe('reading', () => {
  test('follows every page', async () => {
    health.records = beats(2500, 150).map(beat => seriesOf(START_MS, [beat]));
    expect((await overall()).sampleCount).toBe(2500);
  });

  test('clips a series that began earlier and ends later', async () => {
    health.records = [
      seriesOf(START_MS, [
        [-7200, 201],
        [10, 140],
        [2999, 150],
        [3001, 202],
      ]),
    ];
    expect(await overall()).toEqual({ avgBpm: 145, maxBpm: 150, sampleCount: 2 });
  });

  test('keeps the source that covers the most, not the one with the most samples', async () => {
    health.records = [
      seriesOf(START_MS, beats(600, 190), 'strap'),
      seriesOf(START_MS, beats(300, 150, 10), 'watch'),
    ];
    expect(await overall()).toEqual({ avgBpm: 150, maxBpm: 150, sampleCount: 300 });
  });

  test('a read that fails is not the same as no data', async () => {
    health.onRead = () => JSON.parse('busy');
    expect(await loadHeart(resultOf(workout))).toEqual({ report: undefined, hasFailed: true });
  });

  test('a correction that shortens the workout loses no sample for good', async () => {
    health.records = [seriesOf(START_MS, beats(300, 150, 10))];
    await loadHeart(resultOf(workout));
    health.records = [seriesOf(START_MS, beats(1600, 160))];
    const short = await loadHeart(resultOf(corrected(workout, { '1/e1 phase': '1:40' })));
    health.records = [];
    expect([short.report.overall.sampleCount, (await overall()).sampleCount]).toEqual([1600, 1740]);
  });

  test('takes in a late sync, and never replaces samples with nothing', async () => {
    const counts = [];
    for (const records of [
      [],
      [seriesOf(START_MS, beats(10, 150))],
      [seriesOf(START_MS, beats(900, 150))],
      [],
    ]) {
      health.records = records;
      counts.push((await overall())?.sampleCount);
    }
    expect(counts).toEqual([undefined, 10, 900, 900]);
  });
});

describe('keeping', () => {
  async function storeAndEmptySource() {
    await loadHeart(resultOf(workout));
    health.records = [];
  }

  test('no heart value is stored in the clear', async () => {
    const before = mmkv.content();
    await loadHeart(resultOf(workout));
    expect(mmkv.content()).toEqual(before);
    expect(JSON.stringify(before)).not.toMatch(/bpm|\b173\b/i);
    expect([...phone.files.keys()]).toEqual([FILE]);
    const bytes = Buffer.from(phone.files.get(FILE));
    expect(bytes.filter(byte => byte === 173).length).toBeLessThan(30);
    expect(bytes.toString('latin1')).not.toMatch(/(173[^]*){3}/);
  });

  test.each([
    ['a lost key', () => phone.secrets.clear()],
    ['a damaged file', () => (phone.files.get(FILE)[40] ^= 1)],
    ['an empty file', () => phone.files.set(FILE, new Uint8Array())],
  ])('%s means absent data', async (_, damage) => {
    await storeAndEmptySource();
    damage();
    expect(await loadHeart(resultOf(workout))).toEqual({ report: undefined });
  });

  test('a keystore that fails once does not cost the key', async () => {
    await storeAndEmptySource();
    phone.isKeystoreBusy = true;
    expect(await overall()).toBeUndefined();
    phone.isKeystoreBusy = false;
    expect((await overall()).maxBpm).toBe(173);
  });

  test('purging deletes the file, and a read under way writes no new one', async () => {
    await loadHeart(resultOf(workout));
    health.records = [seriesOf(START_MS, beats(900, 150))];
    const reading = loadHeart(resultOf(workout));
    moveToTrash('w');
    purgeWorkouts(['w']);
    await reading;
    expect(phone.files.size).toBe(0);
  });
});
