import { app } from './support/app';
import { fingersOn } from './support/fingers';
import { build, play, startStations } from './support/workouts';

beforeEach(() => app.open());

describe('alone', () => {
  beforeEach(async () => {
    await startStations('Row', 'Ski', 'Run');
    await play(5);
  });

  test('one finger presses once, however long it waits', async () => {
    await fingersOn('live-next')(0, '3 s', 0);
    app.shows({ 'live-split': 'Row0:08' });
  });

  test('a palm that rests on Pause neither takes Next’s tap nor pauses', async () => {
    await fingersOn('live-pause', 'live-next')(0, '3 s', 1, 1, 0);
    await fingersOn('live-pause', 'live-next')(0, '3 s', 1, 0, 1);
    app.shows({ 'live-split': ['Ski0:03', 'Row0:08'], 'live-resume': [] });
  });

  test('a flat hand is one press', async () => {
    await fingersOn('live-next', 'live-next', 'live-pause')(0, 1, 2, 0, '1 s', 1, 2);
    app.shows({ 'live-split': 'Row0:05', 'live-resume': [] });
  });

  test('under the lock, a grip is no Next', async () => {
    await play('lock');
    await app.send('live-hold', 'onResponderGrant', { touches: [{}] });
    await app.send('live-locked', 'onTouchStart', { touches: [{}, {}] });
    await play(3);
    app.shows({ 'live-phase-name': 'Row' });
  });
});

test('two chips take two thumbs at once', async () => {
  await build('station', ['Row', 'Ski']);
  await app.tap('participants', 'add-participant');
  await app.type(app.all('participant-name')[1], 'Ben');
  await app.tap('own-pace', 'builder-start');
  await fingersOn(...app.all('participant-chip'))('5 s', 0, 1, 0, 1);
  app.shows({ 'chip-phase': ['Ski', 'Ski'] });
});
