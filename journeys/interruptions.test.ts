import { app, handset, OS, testOn } from './support/app';
import { build, play, startInterval, startStations } from './support/workouts';

beforeEach(() => app.open());

test('Back asks before it drops edits', async () => {
  await build('station', ['Row']);
  await app.back();
  await app.tap('dialog-cancel');
  expect(app.one('exercise-name')).toHaveDisplayValue('Row');
  await app.back();
  await app.tap('dialog-confirm');
  app.shows({ 'exercise-name': [], 'mode-station': /Station/ });
});

test('Back leaves Live only on Android, and the workout runs on', async () => {
  await startStations('Row');
  await app.back();
  await play(5);
  app.shows(OS === 'android' ? { 'live-bar': /0:05/ } : { 'live-total-time': '0:05' });
});

test('the lock holds against Back and a tap, takes a hold as Next, and yields to a slide or a screen reader', async () => {
  await startStations('Row', 'Ski');
  await play(5, 'lock', 'hold', 1);
  await app.slide('live-unlock', 60);
  await app.back();
  app.shows({ 'live-phase-name': 'Row', 'live-unlock': 'Slide to unlock' });
  await app.hold('live-hold', 3);
  app.shows({ 'live-phase-name': 'Ski', 'live-unlock': 'Slide to unlock' });
  expect(handset.felt).toEqual([OS === 'android' ? 400 : 'heavy']);
  await app.slide('live-unlock', 200);
  app.shows({ 'live-unlock': [] });
  await play('lock');
  await app.send('live-unlock', 'onAccessibilityAction', { actionName: 'activate' });
  app.shows({ 'live-unlock': [] });
});

test('time asleep counts, and the screen is kept on in a new window', async () => {
  await startStations('Row');
  await play(5);
  handset.isScreenKeptOn = false;
  await app.sleep(600);
  await play(1);
  app.shows({ 'live-total-time': '10:06' });
  expect(handset.isScreenKeptOn).toBe(true);
});

test('an interval that ends during sleep is complete, without late beeps', async () => {
  await startInterval();
  await app.sleep(600);
  app.shows({ 'summary-active': '1:00' });
  expect(handset.heard).toEqual([]);
});

test.each([
  ['resume', '0:15'],
  ['kept-going', '1:15'],
])('after a kill, %s gives an active time of %s', async (control, active) => {
  await startStations('Row', 'Ski');
  await play(10, 'next');
  await app.killAndRelaunch(60);
  app.shows({ 'live-phase-name': 'Ski', 'live-status': /Paused/ });
  await play(control, 5, 'next');
  app.shows({ 'summary-active': active });
});

testOn('ios')('the silenced hint returns with the Live screen', async () => {
  handset.isSwitchOnSilent = true;
  await startInterval();
  await play(3, 'leave');
  await app.tap('live-bar');
  app.shows({ 'live-sound-hint': /silenced/ });
});

test('the silenced hint shows for a volume that is already zero', async () => {
  handset.volume = 0;
  await startInterval();
  await play(2);
  app.shows({ 'live-sound-hint': /silenced/ });
});
