import { emit, handset } from '../testing/handset';
import { onPhone, pass } from '../testing/onPhone';

async function holdLocked(os) {
  onPhone(os);
  const { holdAudio } = jest.requireActual('./hold');
  holdAudio('Tabata');
  await pass(5000);
  emit('appState', 'background');
  await pass(5000);
  return holdAudio;
}

const pulsesAmong = players => [...players].filter(player => player.updateInterval < 100);

test('Android’s pulse goes on without a timer each time a headset’s button pauses it', async () => {
  await holdLocked('android');
  for (let press = 0; press < 2; press++) {
    pulsesAmong(handset.looping)[0].pause();
    jest.clearAllTimers();
    await pass();
    expect(pulsesAmong(handset.looping)).toHaveLength(1);
  }
});

test('Android’s pulse exists only while it is needed', async () => {
  const holdAudio = await holdLocked('android');
  const counts = [];
  for (const step of [
    () => emit('appState', 'active'),
    () => emit('appState', 'background'),
    () => holdAudio(undefined),
  ]) {
    step();
    await pass();
    counts.push(pulsesAmong(handset.players).length);
  }
  expect(counts).toEqual([0, 1, 0]);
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
  const holdAudio = await holdLocked('ios');
  const [holder] = handset.looping;
  handset.isOnCall = true;
  holder.pause();
  await pass(5000);
  holdAudio(undefined);
  await pass(5000);
  handset.isOnCall = false;
  holder.play();
  await pass();
  expect(handset.looping.size).toBe(0);
});
