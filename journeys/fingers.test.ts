import { app } from './support/app';
import { placeInRow } from './support/fingers';
import { play, startStations } from './support/workouts';

beforeEach(async () => {
  await app.open();
  await startStations('Row', 'Ski', 'Run');
  await play(5);
});

test('one finger presses once', async () => {
  const { land, lift } = placeInRow('live-next');
  await land('live-next');
  await play(3);
  await lift('live-next');
  app.shows({ 'live-split': 'Row0:08' });
});

test('a palm that rests on Pause neither takes Next’s tap nor pauses', async () => {
  const { land, lift } = placeInRow('live-pause', 'live-next');
  await land('live-pause');
  await play(3);
  await land('live-next');
  await lift('live-next');
  await lift('live-pause');
  app.shows({ 'live-split': 'Row0:08', 'live-resume': [] });
});

test('two thumbs at once both count', async () => {
  const { land, lift } = placeInRow('live-pause', 'live-next');
  await land('live-next');
  await land('live-pause');
  await lift('live-next');
  await lift('live-pause');
  app.shows({ 'live-split': 'Row0:05', 'live-resume': 'Resume' });
});

test('under the lock, a hold beside another contact is no Next', async () => {
  await play('lock');
  await app.send('live-hold', 'onResponderGrant', { touches: [{}, {}] });
  await play(3);
  app.shows({ 'live-phase-name': 'Row' });
});
