import { hasRecordings, readRecording } from '@tracker/core/testing/recordings';
import { people, routineOf, splitsScript } from '@tracker/core/testing/workouts';
import { seriesOf } from '../apps/mobile/src/device/testing/healthConnect';
import { expect, test } from './support/app';
import { daysAgo, record } from './support/athlete';
import { decodePng } from './support/png';

test.use({ build: 'apps/mobile/.cache/stand-ins' });

async function openWithHeart(app, beats, fill) {
  await app.page.addInitScript(
    records => (window.healthStore = { willGrant: true, records }),
    beats.length > 0 ? [seriesOf(daysAgo(1), beats)] : [],
  );
  await app.open(fill);
  await app.tap('link-settings', 'setting-heart');
  await app.shows({ 'setting-heart': /Access granted/ });
  await app.button('Back').click();
  await app.id('recent-row').first().click();
}

const two = routineOf('station', ['Row', 'Ski']);

test('Summary, Analysis and the story show heart rate, and storage holds none of it', async ({
  app,
}) => {
  await openWithHeart(
    app,
    [
      [5, 141],
      [30, 149],
      [70, 187],
      [100, 173],
    ],
    database => {
      for (const day of [2, 1])
        record(database, two, splitsScript([60, 60]), day, { participants: people('Me', 'Ben') });
    },
  );
  await app.shows({
    'heart-phase': ['145 / 149', '180 / 187'],
    'heart-hottest': 'Hottest phase: Ski',
    'heart-panel': /Of the phone’s owner/,
  });
  await app.tap('summary-share', 'summary-story');
  await app.untilInView('story-preview');
  await expect(app.id('story-preview')).toContainText('187 bpm');
  await app.button('Back').click();
  await app.tap('summary-compare');

  await expect(app.page.getByRole('img', { name: /Heart-rate curve/ })).toBeAttached();
  await app.page.getByRole('radio').first().click();
  await app.shows({ 'heart-panel': /No heart-rate data\./ });
  expect(JSON.stringify(await app.stored())).not.toMatch(/\b(141|145|149|173|180|187)\b/);
});

test('samples five minutes apart are joined, and a single one is a dot', async ({ app }) => {
  const beats = [
    [10, 120],
    [310, 160],
    [610, 150],
    [910, 170],
    [3000, 140],
  ];
  await openWithHeart(app, beats, database => record(database, two, splitsScript([1600, 1600]), 1));
  const curve = app.page.getByRole('img', { name: /Heart-rate curve/ });
  await expect(curve.getByTestId('heart-sample')).toHaveCount(1);
  const drawnShare = await curve.evaluate(chart => {
    const lines = [...chart.querySelectorAll('path')].filter(
      path => path.getAttribute('stroke') === '#C2431F',
    );
    return (
      Math.max(...lines.map(path => path.getBBox().width)) / chart.querySelector('svg').clientWidth
    );
  });
  expect(drawnShare).toBeCloseTo(900 / 3200, 1);
});

test('a gap in the recording keeps its row and is not drawn, and a failed read says so', async ({
  app,
}) => {
  const beats = Array.from({ length: 180 }, (_, index) => [index * 10, 130 + (index % 20)]);
  await openWithHeart(
    app,
    beats.filter(([seconds]) => seconds < 600 || seconds >= 1200),
    database => {
      record(
        database,
        routineOf('station', ['Row', 'Ski', 'Sled']),
        [595, 'next', 605, 'endPhase', 5, 'next', 595, 'next'],
        1,
      );
      record(database, two, splitsScript([60, 60]), 2);
    },
  );
  await app.shows({ 'heart-phase': [/149/, '–', /149/], 'heart-transitions': '130 / 130' });
  await app.wait(1);
  const { pixel } = decodePng(await app.page.getByRole('img', { name: /curve/ }).screenshot());
  const hasLineAt = x =>
    Array.from({ length: 200 }, (_, y) => pixel(x, y / 200)).some(
      ([red, , blue]) => red > 150 && blue < 90,
    );
  expect([0.25, 0.55, 0.85].map(hasLineAt)).toEqual([true, false, true]);
  if (process.env.SCREENSHOTS)
    await app.id('heart-panel').screenshot({ path: `${process.env.SCREENSHOTS}/heart-gap.png` });
  await app.page.evaluate(() => void (window.healthStore.onRead = () => JSON.parse('busy')));
  await app.tap('summary-home');
  await app.id('recent-row').last().click();
  await app.shows({ 'heart-panel': /could not be read/ });
});

for (const name of ['heart-1', 'heart-2']) {
  test(`the recording ${name} shows the peak that its watch saw`, async ({ app }) => {
    test.skip(!hasRecordings, 'The recordings are not here');
    const laps = readRecording(`${name}-laps`);
    const lengths = laps.map(([start, end], index) => (laps[index + 1]?.[0] ?? end) - start);
    await openWithHeart(app, readRecording(name), database =>
      record(
        database,
        routineOf(
          'station',
          laps.map((_, index) => `Lap ${index + 1}`),
        ),
        splitsScript(lengths),
        1,
      ),
    );
    await app.shows({
      'heart-maximum': `${Math.max(...laps.map(([, , , maximum]) => maximum))} bpm`,
    });
    await expect(app.page.getByRole('img', { name: /Heart-rate curve/ })).toBeAttached();
    await app.wait(1);
    if (process.env.SCREENSHOTS)
      await app.id('heart-panel').screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  });
}

test('the owner’s pulse is in no other person’s Summary or story, until the result is the owner’s', async ({
  app,
}) => {
  await openWithHeart(app, [[30, 149]], database =>
    record(database, two, splitsScript([60, 60]), 1, { participants: people('Ann') }),
  );
  await app.tap('summary-share', 'summary-story');
  await expect(app.page.getByTestId('story-preview')).toHaveText(/Ann2:00Row1:00Ski1:00$/);
  await app.button('Back').click();
  await app.shows({ 'summary-total': '2:00', 'heart-panel': [] });
  await app.tapAgain('summary-edit');
  await app.addPeople(['me']);
  await app.tapAgain('edit-save');
  await app.shows({ 'heart-maximum': '149 bpm' });
});
