import { emit, handset } from '../testing/handset';
import { onPhone, pass } from '../testing/onPhone';

async function holdLocked(os, settings) {
  onPhone(os, settings);
  const { holdForCues } = jest.requireActual('./hold');
  holdForCues(true, true);
  await pass(5000);
  emit('appState', 'background');
  await pass(5000);
  return holdForCues;
}

test('on Android nothing takes the headset’s buttons, reports often, or fights a pause', async () => {
  await holdLocked('android');
  const players = [...handset.players];
  expect([players.length, handset.looping.size]).toEqual([7, 1]);
  expect(
    players.filter(player => player.hasMediaSession || player.updateInterval < 60_000),
  ).toEqual([]);
  players.forEach(player => player.pause());
  await pass(10_000);
  expect(handset.looping.size).toBe(0);
});

test('silence that a call refuses starts after it, unless it was let go meanwhile', async () => {
  for (const isStillHeld of [true, false]) {
    const holdForCues = await holdLocked('ios', { isOnCall: true });
    holdForCues(isStillHeld, true);
    handset.isOnCall = false;
    await pass(1000);
    expect([handset.looping.size, jest.getTimerCount()]).toEqual([isStillHeld ? 1 : 0, 1]);
  }
});

test('silence waits for the audio mode, without which it would stop the user’s music', async () => {
  onPhone('ios');
  const setMode = jest.spyOn(jest.requireActual('expo-audio'), 'setAudioModeAsync');
  setMode.mockRejectedValueOnce(new Error('Busy'));
  jest.requireActual('./hold').holdForCues(true, true);
  await pass(500);
  expect(handset.looping.size).toBe(0);
  await pass(500);
  expect(handset.looping.size).toBe(1);
});

test('a beep that ends between two turns of the silence leaves the session active', async () => {
  await holdLocked('ios', { isLoopBetweenTurns: true });
  jest.requireActual('.').playBeep('work');
  await pass(1000);
  expect([handset.heard, handset.looping.size]).toEqual([['work'], 1]);
});

test('silence that is paused twice within a second goes on after that second', async () => {
  await holdLocked('ios');
  const [holder] = handset.looping;
  holder.pause();
  await pass(300);
  expect(handset.looping.size).toBe(1);
  holder.pause();
  await pass(600);
  expect(handset.looping.size).toBe(0);
  await pass(100);
  expect(handset.looping.size).toBe(1);
});

test('silence that the library resumes after a call stops if the workout ended meanwhile', async () => {
  const holdForCues = await holdLocked('ios');
  const [holder] = handset.looping;
  handset.isOnCall = true;
  holder.pause();
  await pass(5000);
  holdForCues(false, true);
  await pass(5000);
  handset.isOnCall = false;
  holder.play();
  await pass();
  expect(handset.looping.size).toBe(0);
});
