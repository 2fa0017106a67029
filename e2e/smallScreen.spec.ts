import { withDivision } from '@tracker/core/plan/race';
import { blocksOf } from '@tracker/core/testing/blocks';
import { corrected, people, play, raceOf, splitsScript } from '@tracker/core/testing/workouts';
import { expect, NOW_MS, test } from './support/app';
import { raceScript, record } from './support/athlete';

test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

async function expectInView(app, ...testIds) {
  for (const testId of testIds) await expect(app.id(testId)).toBeInViewport({ ratio: 1 });
}

const resume = (routine, script, options) => database =>
  database.run(play(routine, script, { wallMs: NOW_MS - 2 * 3_600_000, ...options }).session);

test('a race to a goal keeps its clock, total and gap in view, also after a kill', async ({
  app,
}) => {
  const options = {
    participants: people('Wolfgang-Amadeus'),
    goalOf: () => ({ seconds: 4500, ownSplits: {} }),
  };
  await app.open(
    resume(withDivision(raceOf(), 'proMen'), [...splitsScript(Array(13).fill(330)), 9], options),
  );
  const figures = ['live-phase-time', 'live-total-time', 'live-gap'];
  await expectInView(app, 'live-kept-going', ...figures);
  await app.play('resume', 1, 'next', 1, 'undo');
  await app.shows({ 'live-phase-name': 'Ausfallschritte mit Sandsack' });
  await expectInView(app, ...figures);
});

test('an EMOM keeps what comes next in view', async ({ app }) => {
  const emom = blocksOf(
    { type: 'emom', rounds: '3' },
    ['Ausfallschritte mit Sandsack', '20', { load: '20' }],
    ['Kettlebell-Swings über Kopf', '15', { load: '2x24' }],
    { type: 'amrap', cap: '2' },
    ['Rudern', '10'],
  );
  await app.open(database => {
    record(database, emom, [600], 3, { typed: { '1/Me': Array(9).fill('1') } });
    resume(emom, [9])(database);
  });
  await app.play('resume');
  await expectInView(app, 'live-phase-time', 'live-up-next');
});

test('a row has room to say that it was entered and corrected', async ({ app }) => {
  await app.open(database => {
    const race = record(database, raceOf(), raceScript(), 1, {
      participants: people('Annemarie', 'Benedikt'),
    });
    database.workouts.save({ ...corrected(race, { name: 'Köln' }), isEntered: true });
  });
  await app.tap('tab-history');
  await app.shows({ 'row-marks': 'Eingetragen · Korrigiert' });
  const isWhole = text =>
    text.scrollHeight <= text.clientHeight && text.scrollWidth <= text.clientWidth;
  expect(await app.id('row-marks').evaluate(isWhole)).toBe(true);
});
