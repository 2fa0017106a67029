import { emit, handset, listenersOf } from '../testing/handset';
import { onPhone, pass } from '../testing/onPhone';

function soundOn(os, settings) {
  onPhone(os, settings);
  return jest.requireActual('.');
}

function watch() {
  const watcher = { isSilenced: false };
  watcher.stop = jest
    .requireActual('./silence')
    .watchSilence(isSilenced => (watcher.isSilenced = isSilenced));
  return watcher;
}

test('beeps mix with music, sound on silent, and can repeat', async () => {
  const { playBeep } = soundOn('ios', { isSwitchOnSilent: true });
  for (const beep of ['work', 'rest', 'work', 'end']) {
    playBeep(beep);
    await pass(100);
  }
  expect(handset.heard).toEqual(['work', 'rest', 'work', 'end']);
  expect(handset.audioMode.interruptionMode).toBe('mixWithOthers');
});

test('a beep that has finished starts again without waiting for a rewind', async () => {
  const { playBeep } = soundOn('android');
  playBeep('work');
  await pass(1000);
  handset.faults['expo-audio'] = 'hangs';
  playBeep('work');
  await pass();
  expect(handset.heard).toEqual(['work', 'work']);
});

test('Android beeps although it is refused the speakerphone', async () => {
  soundOn('android', { refusesSpeakerphone: true }).playBeep('work');
  await pass();
  expect(handset.heard).toEqual(['work']);
});

test('a call swallows its beeps, and they return after it', async () => {
  const { playBeep, prepareBeeps } = soundOn('ios', { isOnCall: true });
  await prepareBeeps();
  playBeep('work');
  await pass();
  handset.isOnCall = false;
  playBeep('rest');
  await pass();
  expect(handset.heard).toEqual(['rest']);
});

test.each(['refuses', 'throws'])('audio that %s at first is tried again', async fault => {
  const { playBeep } = soundOn('ios', { faults: { 'expo-audio': fault } });
  playBeep('work');
  await pass();
  handset.faults = {};
  playBeep('rest');
  await pass();
  expect(handset.heard).toEqual(['rest']);
});

test.each(['refuses', 'throws', 'hangs'])('beeps outlast a volume library that %s', async fault => {
  soundOn('ios', { faults: { 'react-native-volume-manager': fault } }).playBeep('work');
  await pass();
  expect(handset.heard).toEqual(['work']);
});

test('a beep is dropped when the sounds load too late for it', async () => {
  const { playBeep } = soundOn('ios');
  jest
    .spyOn(jest.requireActual('expo-audio'), 'setAudioModeAsync')
    .mockReturnValue(new Promise(resolve => setTimeout(resolve, 5000)));
  playBeep('work');
  await pass(4600);
  playBeep('rest');
  await pass(400);
  expect(handset.heard).toEqual(['rest']);
});

test.each(['ios', 'android'])('%s is silenced by a volume that is already zero', async os => {
  onPhone(os, { volume: 0 });
  const watcher = watch();
  await pass(1000);
  expect(watcher.isSilenced).toBe(true);
  emit('volume', { volume: 0.4 });
  expect(watcher.isSilenced).toBe(false);
});

test('neither a beep nor a watcher stops an iPhone’s music', async () => {
  for (const begin of [({ playBeep }) => playBeep('work'), watch]) {
    begin(soundOn('ios'));
    await pass(2000);
    expect([handset.hasStoppedMusic, handset.audioMode?.playsInSilentMode]).toEqual([
      undefined,
      true,
    ]);
  }
});

test('an iPhone is not watched without the audio mode, nor by a watcher that has stopped', async () => {
  onPhone('ios', { faults: { 'expo-audio': 'refuses' } });
  watch();
  await pass(2000);
  handset.faults = {};
  watch().stop();
  await pass(2000);
  expect([handset.hasStoppedMusic, listenersOf('volume')]).toEqual([undefined, []]);
});

test('an iPhone’s new volume slider is not believed', async () => {
  onPhone('ios');
  const watcher = watch();
  await pass(100);
  expect(watcher.isSilenced).toBe(false);
});

test('on Android only the media volume counts, also when it changed in the background', async () => {
  onPhone('android');
  const watcher = watch();
  await pass();
  emit('volume', { type: 'ring', volume: 0 });
  expect(watcher.isSilenced).toBe(false);
  handset.volume = 0;
  emit('appState', 'active');
  await pass();
  expect(watcher.isSilenced).toBe(true);
});

test('a later watcher knows the iPhone’s switch, and hears of its change', async () => {
  onPhone('ios', { isSwitchOnSilent: true });
  const first = watch();
  await pass(2000);
  first.stop();
  await pass();
  expect(['switch', 'volume', 'appState'].flatMap(listenersOf)).toEqual([]);
  const second = watch();
  expect(second.isSilenced).toBe(true);
  handset.isSwitchOnSilent = false;
  await pass(2000);
  expect([first.isSilenced, second.isSilenced]).toEqual([true, false]);
});
