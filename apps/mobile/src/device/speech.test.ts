import { handset } from './testing/handset';
import { onPhone, pass } from './testing/onPhone';

async function stateOnAndroid(settings, afterMs) {
  onPhone('android', settings);
  let state;
  void jest
    .requireActual('./speech')
    .voiceState('en')
    .then(found => (state = found));
  await pass(afterMs);
  return state;
}

test('an engine that cannot list its voices as it starts does not end the app', async () => {
  const state = await stateOnAndroid({ voices: null }, 100);
  expect([state, handset.nativeCrash]).toEqual(['voiceStopped', undefined]);
});

test('an engine that says nothing about empty words is used all the same', async () => {
  expect(await stateOnAndroid({ ignoresEmptySpeech: true }, 5000)).toBe('ready');
});
