import { expect, test } from './support/app';
import { seasonOf } from './support/athlete';

test.describe('a live workout', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.startStations('A', 'B');
  });

  test('returns paused at its checkpoint after a kill, and Resume books the gap as a pause', async ({
    app,
  }) => {
    await app.play(10, 'next');
    await app.wait(7);
    await app.killAndRelaunch(59);
    await app.shows({ 'live-status': /Paused/, 'live-phase-name': 'B', 'live-phase-time': '0:06' });
    await app.play('resume', 4, 'next');
    await app.shows({
      'summary-total': '1:20',
      'summary-manual': '1:00',
      'phase-time': ['0:10', '0:10'],
    });
  });

  test('gives the gap to the open transition on "I kept going"', async ({ app }) => {
    await app.play(10, 'end-phase');
    await app.killAndRelaunch(30);
    await app.killAndRelaunch(30);
    await app.play('kept-going');
    await app.shows({
      'live-phase-name': 'Transition',
      'live-phase-time': '1:00',
      'live-total-time': '1:10',
    });
  });

  test('offers only Resume if it was paused already', async ({ app }) => {
    await app.play(10, 'pause');
    await app.killAndRelaunch(60);
    await app.shows({ 'live-status': /Paused/, 'live-total-time': '0:10', 'live-kept-going': [] });
  });

  test('is saved on leaving the foreground', async ({ app }) => {
    await app.wait(2);
    await app.setHidden(true);
    await app.killAndRelaunch();
    await app.shows({ 'live-total-time': '0:02' });
  });

  test('keeps true time through sleep, dropped ticks and changes of the date', async ({ app }) => {
    const changes = [
      [() => app.sleep(300), '5:00'],
      [() => app.jump(60), '6:00'],
      [() => app.shiftDate(7200).then(() => app.wait(1)), '6:01'],
      [() => app.shiftDate(-86_400).then(() => app.wait(1)), '6:02'],
      [() => app.sleep(-3600).then(() => app.wait(1)), '6:03'],
    ];
    for (const [change, time] of changes) {
      await change();
      await app.shows({ 'live-total-time': time });
    }
    await app.play('next', 1, 'next');
    await app.shows({ 'summary-total': '6:04' });
  });

  test('completes on full storage, says so, and is saved once when there is room', async ({
    app,
  }) => {
    await app.setDiskFull(true);
    await app.play(10, 'next', 20, 'next');
    await app.untilInView(app.text('Storage is full'));
    await app.shows({ 'summary-total': '0:30', 'unsaved-notice': /Not saved yet/ });
    await app.setDiskFull(false);
    await app.wait(2);
    await app.shows({ 'unsaved-notice': [] });
    await app.killAndRelaunch();
    await app.shows({ 'recent-row': [/0:30$/] });
  });

  test.describe('under a render error', () => {
    test.use({ expectedErrors: /Broken/ });

    test('keeps running, with a way back', async ({ app }) => {
      await app.page.evaluate(() => {
        const { padStart } = String.prototype;
        Object.assign(String.prototype, { padStart: () => JSON.parse('Broken') });
        window.mend = () => Object.assign(String.prototype, { padStart });
      });
      await app.wait(1);
      await expect(app.text('This screen ran into a problem')).toBeVisible();
      await app.wait(20);
      await app.page.evaluate(() => void window.mend());
      await app.button('Back to workout').click();
      await app.shows({ 'live-total-time': '0:21', 'live-status': /Under way/ });
    });
  });
});

test('a record from a newer version is reported and kept, and the rest opens', async ({ app }) => {
  const [key, text] = ['workouts\\workout/future', '{"version":99}'];
  await app.open(seasonOf());
  await app.page.evaluate(entry => localStorage.setItem(...entry), [key, text]);
  await app.killAndRelaunch();
  await app.tap('tab-history');
  await expect(app.text('9 workouts')).toBeVisible();
  await app.button('Settings').click();
  await app.shows({ 'unreadable-notice': /1 stored item cannot be read/ });
  expect((await app.stored())[key]).toBe(text);
});
