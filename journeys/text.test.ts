import { app, handset } from './support/app';
import { play } from './support/workouts';

beforeEach(() => app.open());

test('a copied workout is pasted, shared and done, and its result is shared', async () => {
  handset.clipboard = 'Quick one\r\n2 rounds: 400m run, 10 dips';
  await app.tap('home-start', 'builder-paste', 'text-use', 'builder-text', 'text-share');
  expect(handset.sharedText).toBe('Quick one\n\n2 rounds\n- 400 m run\n- 10 dips');
  await app.tap('text-start');
  await play(90, 'next', 20, 'next', 95, 'next', 25, 'next');
  await app.tap('summary-share', 'summary-text');
  expect(handset.sharedText).toMatch(/^Quick one · .*\nResult: 3:50\n\nR1 · run · 400 m: 1:30\n/);
});

test('with nothing to paste the field opens empty, and Back returns to the form', async () => {
  await app.tap('home-start', 'builder-paste');
  expect(app.says(/no text to paste/)).toBe(true);
  await app.back();
  app.shows({ 'workout-text': [], 'plan-phases': '0' });
});
