import { seriesOf } from '@/device/testing/healthConnect';
import { app, handset, OS, testOn } from './support/app';
import { completeStations, play, startInterval, startStations } from './support/workouts';

const WORKOUT_LIBRARIES = [
  'expo-audio',
  'expo-crypto',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-speech',
  'react-native-notify-kit',
  'react-native-volume-manager',
];

function breakOnly(fault, ...libraries) {
  handset.faults = Object.fromEntries(libraries.map(library => [library, fault]));
}

async function expectIntervalToBeKept() {
  await play(10);
  app.shows({ 'live-phase-name': 'Squats' });
  await play('pause', 'resume', 60);
  app.shows({ 'summary-active': '1:00' });
  await app.killAndRelaunch();
  app.shows({ 'recent-row': /Interval/ });
}

describe.each(['refuses', 'throws', 'hangs'])('when a library %s', fault => {
  test('an interval is shown and saved', async () => {
    breakOnly(fault, ...WORKOUT_LIBRARIES);
    await app.open();
    await startInterval();
    // A question about notifications that never ends costs one more tap.
    if (fault === 'hangs' && OS === 'android') await app.tap('builder-start');
    await expectIntervalToBeKept();
  });

  test('the story says so or waits, and can be left', async () => {
    await app.open();
    await completeStations();
    await app.tap('summary-share');
    for (const [library, control, message] of [
      ['react-native-view-shot', 'story-save', /did not work/],
      ['expo-media-library', 'story-save', /did not work/],
      ['expo-sharing', 'story-share', /did not work/],
      ['expo-image-picker', 'story-photo', /cannot be opened/],
    ]) {
      breakOnly(fault, library);
      await app.tap('summary-story', control);
      expect([library, app.says(message)]).toEqual([library, fault !== 'hangs']);
      await app.back();
      await app.wait(10);
    }
    app.shows({ 'summary-total': '0:15' });
    expect([handset.savedImages, handset.sharedImages]).toEqual([[], []]);
  });

  test('a Summary does not wait for heart rate', async () => {
    await app.open();
    await app.tap('link-settings', 'setting-heart');
    await app.back();
    await startStations('Row');
    globalThis.healthStore.records = [seriesOf(Date.now(), [[2, 141]])];
    await play(10, 'next');
    for (const library of [
      'react-native-health-connect',
      '@kingstinct/react-native-healthkit',
      'expo-secure-store',
      'expo-file-system',
      'expo-crypto',
    ]) {
      await app.tap('summary-home');
      breakOnly(fault, library);
      await app.tap('recent-row');
      app.shows({ 'summary-total': '0:10' });
    }
  });
});

testOn('ios')('an interval is shown and saved during a call', async () => {
  handset.isOnCall = true;
  await app.open();
  await startInterval();
  await expectIntervalToBeKept();
  expect(handset.heard).toEqual([]);
});

test('a first workout on a full disk is saved once there is space', async () => {
  handset.isDiskFull = true;
  await app.open();
  await completeStations();
  app.shows({ 'summary-total': '0:15', 'unsaved-notice': /Not saved yet/ });
  handset.isDiskFull = false;
  await app.wait(5);
  app.shows({ 'unsaved-notice': [] });
  await app.killAndRelaunch();
  app.shows({ 'recent-row': /0:15/ });
});
