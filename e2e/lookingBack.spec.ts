import { people, raceOf, routineOf, splitsScript } from '@tracker/core/testing/workouts';
import { expect, test } from './support/app';
import { record, seasonOf } from './support/athlete';

const run = { name: 'Run', kind: 'run', target: { value: 1000, unit: 'meters' } };
const block = routineOf('station', [run, 'Wall balls'], { name: 'Block', rounds: 2 });
const blocks = database => {
  record(database, block, splitsScript([260, 60, 280, 70]), 9);
  record(database, block, splitsScript([240, 60, 250, 62]), 2);
  record(database, block, splitsScript([245, 61, 255, 65]), 1);
};

const countInView = locator =>
  locator.evaluateAll(
    rows => rows.filter(row => row.getBoundingClientRect().bottom <= innerHeight - 56).length,
  );

test('an empty Home shows its message and hint without scrolling', async ({ app }) => {
  await app.open();
  for (const text of ['No workouts yet', /Pick a mode above/])
    await expect(app.text(text)).toBeInViewport({ ratio: 1 });
});

test('Home gives the week and starts the last workout in one tap', async ({ app }) => {
  await app.open(blocks);
  await app.shows({ 'week-count': '2', 'week-time': '20:38', 'week-distance': '4 km' });
  const heights = () => app.id('week-bar').evaluateAll(bars => bars.map(bar => bar.offsetHeight));
  expect(await heights()).toEqual([3, 3, 3, 3, 3, 3, 15, 28]);
  await app.sleep(7 * 86_400);
  await app.shows({ 'week-count': '0' });
  expect(await heights()).toEqual([3, 3, 3, 3, 3, 15, 28, 3]);
  await app.tap('home-again');
  await app.shows({ 'live-phase-name': 'Run', 'live-gap': '10:12' });
});

test('History marks bests, and its search and filter set the count', async ({ app }) => {
  await app.open(seasonOf());
  await app.tap('tab-history');
  await expect(app.text('9 workouts')).toBeVisible();
  expect(await countInView(app.id('history-row'))).toBeGreaterThanOrEqual(6);
  await expect(app.id('history-row').filter({ has: app.id('best-mark') })).toHaveCount(2);
  for (const [typed, count] of [
    ['ann', '1 workout'],
    ['tuesday', '2 workouts'],
    ['sledpush', '7 workouts'],
  ]) {
    await app.id('history-search').fill(typed);
    await expect(app.text(count)).toBeVisible();
  }
  await app.tap('history-filter-race');
  await expect(app.text('5 workouts')).toBeVisible();
  await app.id('history-search').fill('ann');
  await expect(app.text('No workout matches')).toBeVisible();
});

test('one tap compares a workout with the one before, by date and with its repeats', async ({
  app,
}) => {
  await app.open(blocks);
  await app.id('recent-row').nth(1).click();

  await app.tap('summary-compare');
  await expect(app.text('8 Mar against 1 Mar')).toBeVisible();
  await app.shows({
    'overall-change': '−0:58',
    'time-won': 'R2 · Run −0:30',
    'repeat-cell': ['4:30 +0:20', '4:05 +0:10', '1:05 +0:10', '1:01 +0:02'],
  });
  await expect(app.text('−0:30').last()).toHaveCSS('color', 'rgb(28, 102, 65)');
});

test('tapping an exercise shows every time that it was done', async ({ app }) => {
  await app.open(blocks);
  await app.id('recent-row').first().click();
  await app.tapAgain(app.id('phase-time').first());
  await app.shows({ 'trend-time': ['4:15', '4:05', '4:10', '4:00', '4:40', '4:20'] });
  await expect(app.id('trend-row').filter({ has: app.id('best-mark') })).toContainText(
    '8 Mar 2027R1 · Run',
  );
  await expect(app.id('chart-trend')).toBeVisible();
});

test('a chart comes to rest within a second', async ({ app }) => {
  await app.open(blocks);
  await app.id('recent-row').first().click();
  await app.tapAgain(app.id('phase-time').first());
  await expect(app.id('chart-trend')).toBeVisible();
  await app.wait(1);
  await app.page.evaluate(() => {
    window.frameCount = 0;
    window.requestAnimationFrame = () => ++window.frameCount;
  });
  await app.wait(5);
  expect(await app.page.evaluate(() => window.frameCount)).toBe(0);
});

test('the workout that Compare came from is in view, however old', async ({ app }) => {
  await app.open(database => {
    for (let day = 1; day <= 30; day++)
      record(database, { ...block, name: `Day ${day}.` }, splitsScript([260, 60, 280, 70]), day);
  });
  await app.tap('tab-history');
  await app.id('history-search').fill('30.');
  await app.tap('history-row', 'summary-compare');
  await expect(app.page.getByRole('checkbox', { name: /Day 30/, checked: true })).toBeInViewport({
    ratio: 1,
  });
});

test('a tab that was left shows the workouts done since', async ({ app }) => {
  await app.open(blocks);
  await app.tap('tab-analysis', 'tab-history');
  await app.tapAgain(app.id('history-row').first());
  await app.tapAgain('summary-again');
  await app.play(230, 'next', 60, 'next', 240, 'next', 60, 'next');
  await app.tapAgain('summary-compare');
  await app.tapAgain('comparison-change');
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText([/9:50Best/, /10:26/]);
  await app.tapAgain('tab-home');
  await app.shows({ 'row-time': ['9:50', '10:26', '10:12'] });
});

test('one bar names the workout just trashed, and goes when that is deleted', async ({ app }) => {
  await app.open(seasonOf());
  await app.tap('tab-history');
  for (const name of ['Tuesday engine', 'Lunch class']) {
    await app.tapAgain(app.id('history-row').filter({ hasText: name }).first());
    await app.tap('summary-trash');
  }
  await app.shows({ 'trashed-bar': ['Moved to trash: Lunch classUndo'] });
  await app.tapAgain('open-trash');
  await app.id('trash-row').filter({ hasText: 'Lunch class' }).getByText('Delete now').click();
  await expect(app.text('Delete “Lunch class” of 1 Mar 2027 for good?')).toBeVisible();
  await app.tapAgain('dialog-confirm');
  await app.button('Back').click();
  await expect(app.id('history-search')).toBeVisible();
  await app.shows({ 'trashed-bar': [] });
});

test('a ten-hour total stays on one line of the story image', async ({ app }) => {
  await app.open(database => {
    for (const hours of [1, 40, 400])
      record(database, routineOf('station', ['Hike']), [hours * 3600, 'next'], hours);
  });
  for (const row of [0, 1, 2]) {
    await app.id('recent-row').nth(row).click();
    await app.tap('summary-share', 'summary-story');
    await app.untilInView('story-preview');
    const fits = text =>
      text.scrollWidth <= text.clientWidth &&
      text.offsetHeight < 1.5 * parseFloat(getComputedStyle(text).fontSize);
    expect(await app.id('story-preview').getByTestId('story-total').evaluate(fits)).toBe(true);
    await app.button('Back').click();
    await app.tapAgain('summary-home');
  }
});

test('a race has its stations, and a class of twelve everybody, within the picture', async ({
  app,
}) => {
  const names = [...'ABCDEFGHIJKL'].map(letter => letter + 'w'.repeat(29));
  const marks = names.slice(1).flatMap(mark => [5, { mark }]);
  await app.open(database => {
    record(database, raceOf(), splitsScript(Array(8).fill([300, 200]).flat()), 1);
    const routine = routineOf('station', ['Row'], { name: 'W'.repeat(60) });
    record(database, routine, [60, 'pause', 9, 'resume', ...marks, 5, 'next'], 2, {
      participants: people(...names),
    });
  });
  for (const [row, text] of [
    [0, /Ski erg3:20Sled push3:20.*Wall balls3:20Runs40:00$/],
    [1, /1\. Bw+1:05.*11\. Lw+1:55Aw+–$/],
  ]) {
    await app.tapAgain(app.id('recent-row').nth(row));
    await app.tapAgain('summary-share');
    await app.tap('summary-story');
    await app.untilInView('story-preview');
    await app.shows({ 'story-preview': text });
    const fits = ({ parentElement: panel }) =>
      panel.offsetHeight < panel.parentElement.offsetHeight;
    expect(await app.id('story-preview').getByTestId('story-total').evaluate(fits)).toBe(true);
    await app.button('Back').click();
    await app.tapAgain('summary-home');
  }
});
