import { readRecording } from '@tracker/core/testing/recordings';
import { seriesOf } from '@/device/testing/healthConnect';
import { phone } from '@/device/testing/secureDevice';
import { app, OS, testOn, testWithRecordingsOn } from './support/app';
import { textOf } from './support/view';
import { completeStations, play, startInterval, startStations } from './support/workouts';

const BEATS = [
  [2, 141],
  [8, 149],
  [12, 187],
  [18, 173],
];

const record = (...series) => (globalThis.healthStore.records = series);
const lastWeek = () => seriesOf(Date.now() - 7 * 86_400_000, [[0, 60]]);

async function switchOn() {
  await app.tap('link-settings', 'setting-heart');
  await app.back();
}

beforeEach(() => app.open());

test('heart rate is shown for each phase, and kept where no backup reaches', async () => {
  record(lastWeek());
  await app.tap('link-settings');
  app.shows({ 'setting-heart': /Access not asked/ });
  await app.tap('setting-heart');
  app.shows({ 'setting-heart': /Access granted/ });
  await app.back();
  await startStations('Row', 'Ski');
  record(seriesOf(Date.now(), BEATS), seriesOf(Date.now(), [[3, 200]], 'ring'));
  await play(10, 'next', 10, 'next');
  app.shows({ 'heart-phase': ['145 / 149', '180 / 187'] });
  expect([...phone.files.keys()]).toEqual([
    expect.stringMatching(OS === 'ios' ? /^file:\/\/\/cache\/heart\// : /^files\/heart\//),
  ]);
  record(lastWeek());
  await app.killAndRelaunch();
  await app.tap('recent-row');
  app.shows({ 'heart-maximum': '187 bpm' });
});

test('a watch that syncs late is read on return to the Summary', async () => {
  record(lastWeek());
  await switchOn();
  await startStations('Row', 'Ski');
  const late = seriesOf(Date.now(), BEATS);
  await play(10, 'next', 10, 'next');
  app.shows({ 'heart-panel': /No heart-rate data/ });
  record(late);
  await app.sleep(60);
  app.shows({ 'heart-maximum': '187 bpm' });
});

test('a denial leaves no panel, and Settings says only what the system tells', async () => {
  record(lastWeek());
  globalThis.healthStore.willGrant = false;
  await app.tap('link-settings', 'setting-heart');
  app.shows({ 'setting-heart': OS === 'ios' ? /Access asked; no heart/ : /Access denied/ });
  expect(app.says(OS === 'ios' ? /^iOS does not tell/ : /open Health Connect/)).toBe(true);
  await app.back();
  await completeStations();
  app.shows({ 'summary-total': '0:15', 'heart-panel': [] });
});

testOn('ios')(
  'HealthKit is asked only to read heart rate, and a first recording shows',
  async () => {
    await switchOn();
    expect(globalThis.healthStore.requested).toEqual({
      toRead: ['HKQuantityTypeIdentifierHeartRate'],
    });
    await startInterval();
    record(seriesOf(Date.now() + 5000, BEATS));
    // It ends on a locked phone, where HealthKit cannot be read.
    await app.lockFor(70);
    app.shows({ 'heart-maximum': '187 bpm' });
  },
);

testOn('ios')('a new iPhone with the old one’s settings has not asked yet', async () => {
  await switchOn();
  globalThis.healthStore = { willGrant: true, records: [] };
  await app.killAndRelaunch();
  await app.tap('link-settings');
  app.shows({ 'setting-heart': /Access not asked/ });
  expect(app.one('setting-heart')).not.toBeChecked();
});

for (const name of ['heart-1', 'heart-2'])
  testWithRecordingsOn('ios')(
    `${name} matches the laps of its watch through HealthKit`,
    async () => {
      const laps = readRecording(`${name}-laps`);
      expect(laps.length).toBeGreaterThan(7);
      await switchOn();
      // Laps overlap by up to a second, so each is a workout of its own.
      for (const [index, [start, end, average, maximum]] of laps.entries()) {
        await (index === 0 ? startStations('Lap') : app.tap('summary-again'));
        record(seriesOf(Date.now() - start * 1000, readRecording(name)));
        await play(1);
        await app.sleep(Math.round((end - start - 1) * 1000) / 1000);
        await play('next');
        const shown = textOf(app.one('heart-phase')).split(' / ').map(Number);
        expect(shown[1]).toBe(maximum);
        expect(Math.abs(shown[0] - average)).toBeLessThanOrEqual(1);
      }
    },
  );
