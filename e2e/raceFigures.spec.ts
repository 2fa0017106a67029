import { splitPlanOf } from '@tracker/core/plan/goal';
import { stepsOf } from '@tracker/core/plan/steps';
import { raceOf, splitsScript } from '@tracker/core/testing/workouts';
import { expect, test } from './support/app';
import { record } from './support/athlete';

const SPLITS =
  '5:05 4:42 4:53 3:50 5:20 6:09 5:18 4:13 9:00 5:21 6:51 3:06 5:15 6:48 4:33 8:04'.split(' ');
const labelled = stepsOf(raceOf()).map(
  ({ item, repeat = '', index }) => `${item.name} ${repeat} ${SPLITS[index]}`,
);

const half = raceOf(50, 50);
const splitPlan = splitPlanOf(half, { seconds: 5100, field: 'men', ownSplits: {} });
const onPlan = timesTransitions =>
  splitPlan.splits.flatMap(([phase, transition]) => [
    phase,
    ...(timesTransitions && transition ? ['endPhase', transition] : []),
    'next',
  ]);

test('an official result keeps its finish time, division and pair, also in Correct', async ({
  app,
}) => {
  await app.open();
  await app.tap('tab-history', 'add-result', 'result-doubles');
  await app.addPeople(['Me', 'Ann']);
  const paste = (...more) => app.id('result-paste').fill([...more, ...labelled].join('\n'));
  await paste('Overall Time 01:37:38', 'Roxzone Time 00:07:18');
  await app.tapAgain('result-save');
  await expect(app.text('Splits and transitions add up to 1:35:46.').first()).toBeVisible();
  await paste('Start time 10:40:00');
  await app.shows({ 'result-total': '1:28:28' });
  await app.id('result-finish').fill('1:35:00');
  await paste();
  await app.shows({ 'result-total': '1:35:00' });
  await paste('Overall Time 01:35:38', 'Roxzone Time 00:07:18');
  await app.tapAgain('result-save');
  await app.shows({
    'summary-total': '1:35:38',

    'summary-losses': /Against doubles/,
  });
  await expect(app.text('Me, Ann')).toBeVisible();

  await app.tapAgain('summary-edit');
  await app.id('edit-finish').fill('13540');
  await app.tapAgain('edit-proMen');
  await app.tapAgain('participants');
  await app.tapAgain(app.id('person-chip').last());
  await app.tapAgain('edit-save');
  await app.shows({
    'summary-total': '1:35:40',

    'summary-losses': /Against men/,
  });
  await expect(app.text('202 kg')).toBeVisible();
  await expect(app.text('Me, Ann')).toBeHidden();
});

test('untimed transitions are no gain', async ({ app }) => {
  await app.open(database =>
    [true, false].forEach((isTimed, day) =>
      record(database, half, onPlan(isTimed), 2 - day, { splitPlan }),
    ),
  );
  await app.id('recent-row').first().click();
  await app.shows({
    'summary-transitions': [],
    'transition-time': [],
    'transitions-difference': [],
  });
  await app.tapAgain('summary-compare');
  await app.shows({ 'time-won': [] });
  await expect(app.text('Transitions are compared only where all were timed.')).toBeVisible();
});

test('a new division leaves old weak spots alone, and its loads outlast a runs-only race done again', async ({
  app,
}) => {
  await app.open(database =>
    record(database, raceOf(0, 100), splitsScript([...Array(7).fill(300), 400]), 1),
  );
  for (const testId of [
    'mode-race',
    'goal-field-women',
    'builder-start',
    'live-abort',
    'dialog-confirm',
  ])
    await app.tapAgain(testId);
  await app.tapAgain('recent-row');
  await app.shows({ 'summary-losses': /Against women and men/ });
  await app.tapAgain('summary-again');
  await app.tap('live-abort');
  await app.tapAgain('dialog-confirm');
  await app.tapAgain('mode-race');
  await app.shows({ 'race-settings': /Open women/ });
});

test('the gap and the projection grow once the plan is passed', async ({ app }) => {
  await app.open(database => record(database, half, onPlan(true), 1, { splitPlan }));
  await app.tap('home-again');
  await app.play(136, 'next', 135);
  await app.shows({ 'live-goal-time': '2:15', 'live-gap': '+0:02', 'live-projected': '45:50' });
  await app.play(60);
  await app.shows({ 'live-gap': '+1:02', 'live-projected': '47:44' });
});
