import { routineOf, splitsScript } from '@tracker/core/testing/workouts';
import { expect, test } from './support/app';
import { record, seasonOf } from './support/athlete';

test('History groups by local month and filters by mode', async ({ app }) => {
  // Half an hour into March in Berlin, and still February in UTC.
  await app.open(database => {
    record(database, routineOf('station', ['A']), [60, 'next'], 0, {
      wallMs: Date.parse('2027-02-28T23:30:00Z'),
    });
    record(database, routineOf('circuit', ['A']), [60, 'next', 1, 'next'], 60);
  });
  await app.tap('tab-history');
  await expect(app.page.getByRole('heading', { name: /2027$/ })).toHaveText([
    'March 2027',
    'January 2027',
  ]);
  await app.tap('history-filter-circuit');
  await app.shows({ 'history-row': [/9 Jan/] });
});

test('a swipe trashes, Undo brings back, and deleting for good asks first', async ({ app }) => {
  await app.open(seasonOf());
  await app.tap('tab-history');
  await app.wait(1);
  await app.drag(app.id('history-row').first(), -170, 0);
  await expect(app.text('8 workouts')).toBeVisible();
  await app.wait(1);
  await app.text('Undo').click();
  await expect(app.text('9 workouts')).toBeVisible();
  await app.wait(1);
  await app.tap('open-trash');
  await app.button('Delete now').click();
  await app.tap('dialog-cancel');
  await app.shows({ 'trash-row': /Days left: 26/ });
  await app.button('Delete now').click();
  await app.tap('dialog-confirm');
  await expect(app.text('Trash is empty')).toBeVisible();
});

test('Analysis takes five at most, and draws zero times, one phase and 100 phases', async ({
  app,
}) => {
  const hundred = routineOf(
    'station',
    Array.from({ length: 100 }, (_, index) => `E${index}`),
  );
  await app.open(database => {
    record(database, hundred, splitsScript(Array(100).fill(6)), 9);
    for (const day of [8, 7, 6, 5])
      record(database, routineOf('station', [' e 1']), [30, 'next'], day);
    record(database, routineOf('station', ['E0']), ['finish'], 1);
  });
  await app.tap('tab-analysis', 'analysis-choose');
  for (const row of [0, 1, 2, 3, 5]) await app.tapAgain(app.id('analysis-row').nth(row));
  await expect(app.id('analysis-row').nth(4)).toBeDisabled();
  await app.tap('analysis-compare');
  await expect(app.id('compared-exercise')).toHaveCount(100);
  await expect(app.id('compared-exercise').first().getByTestId('split-cell')).toHaveText([
    '0:06',
    '–',
    '–',
    '–',
    '0:00 −0:06',
  ]);
  await expect(app.text('This workout took under a second.')).toBeVisible();
  for (const [column, legend] of [
    [0, /Other exercises91 %9:06/],
    [1, /100 %0:30/],
  ]) {
    await app.tapAgain(app.page.getByRole('radio').nth(column));
    await app.shows({ 'chart-distribution': legend });
  }
  expect(await app.page.content()).not.toContain('NaN');
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT' });

  test('the app is German until another language is chosen', async ({ app }) => {
    await app.open();
    await expect(app.text('Noch keine Trainings')).toBeVisible();
    await app.tap('link-settings');
    await app.page.getByRole('radio', { name: 'English' }).click();
    for (const text of ['not a medical product', 'No data leaves this device', 'Unavailable'])
      await expect(app.text(text)).toBeVisible();
    await app.killAndRelaunch();
    await expect(app.text('No workouts yet')).toBeVisible();
  });
});

test('a long History keeps only the rows near the view, wherever it is scrolled', async ({
  app,
}) => {
  const routine = routineOf('station', ['Row']);
  await app.open(database => {
    for (let day = 1; day <= 200; day++) record(database, routine, [60, 'next'], day);
  });
  await app.tap('tab-history');
  await app.id('history-row').first().hover();
  // In steps smaller than the space between rows, over the height of one.
  for (let step = 0; step < 20; step++) {
    await app.page.mouse.wheel(0, 4);
    for (let batch = 0; batch < 4; batch++) {
      await app.wait(0.1);
      expect(await app.id('history-row').count()).toBeLessThan(25);
    }
  }
});
