import { handset } from './testing/handset';
import { onPhone, pass } from './testing/onPhone';

async function stateOnAndroid(settings, afterMs) {
  onPhone('android');
  Object.assign(handset, settings);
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
  expect(handset.said).toEqual([]);
});

test('an engine that never starts counts as stopped', async () => {
  expect(await stateOnAndroid({ hasLostActivity: true }, 5000)).toBe('voiceStopped');
});

test('a slow engine is not asked for voices while it starts', async () => {
  await stateOnAndroid({ engineStartMs: 8000, voices: null }, 9000);
  expect(handset.nativeCrash).toBeUndefined();
});

test('a slow engine speaks once it has started', async () => {
  await stateOnAndroid({ engineStartMs: 8000 }, 9000);
  jest.requireActual('./speech').say(() => 'Rest', 'en');
  await pass();
  expect(handset.said).toEqual(['Rest']);
});
