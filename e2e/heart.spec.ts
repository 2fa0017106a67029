import { people, routineOf, splitsScript } from '@tracker/core/src/testing';
import { hasRecordings, readRecording } from '@tracker/core/src/testing/recordings';
import { seriesOf } from '../apps/mobile/src/device/testing/healthConnect';
import { expect, test } from './support/app';
import { daysAgo, record } from './support/athlete';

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
        record(database, two, splitsScript([60, 60]), day, { participants: people('Ann', 'Ben') });
    },
  );
  await app.shows({
    'heart-phase': ['145 / 149', '180 / 187'],
    'heart-hottest': 'Hottest phase: Ski',
    'heart-panel': /Of the phone’s owner/,
  });
  await app.tap('summary-story');
  await app.untilInView('story-preview');
  await expect(app.id('story-preview')).toContainText('187 bpm');
  await app.button('Back').click();
  await app.tap('summary-compare');
  await app.id('analysis-row').last().click();
  await app.tap('analysis-compare');
  await expect(app.page.getByRole('img', { name: /Heart-rate curve/ })).toBeAttached();
  await app.page.getByRole('radio', { name: 'A', exact: true }).click();
  await app.shows({ 'heart-panel': /No heart-rate data\./ });
  expect(JSON.stringify(await app.stored())).not.toMatch(/\b(141|145|149|173|180|187)\b/);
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
