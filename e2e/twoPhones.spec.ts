import { corrected, routineOf } from '@tracker/core/testing/workouts';
import { expect, test } from './support/app';
import { record } from './support/athlete';
import { backupAfter, openSettings, pick } from './support/backups';
import { inspector, VIEWS } from './support/inspector';

const row = routineOf('station', ['Row']);

for (const view of VIEWS)
  test.describe(view.name, () => {
    test.use({ viewport: view.viewport, locale: view.locale });

    test('a partner’s results stay theirs, until they are joined with someone', async ({ app }) => {
      const inspect = inspector(app, view);
      await openSettings(app, database => record(database, row, [60, 'next'], 2));
      await pick(
        app,
        backupAfter(database => record(database, row, [50, 'next'], 1)),
      );
      await expect(app.id('dialog-other')).toBeVisible();
      await inspect('backup-whose');
      await app.tapAgain('dialog-other');
      await app.id('backup-owner').fill(' Alex ');
      await inspect('backup-owner');
      await app.tapAgain('backup-owner-done');
      await app.tapAgain('dialog-confirm');
      await expect(app.id('backup-outcome')).toBeVisible();
      await app.page.reload();
      await app.shows({ 'recent-row': [/Alex0:50$/, /20271:00$/] });

      await app.tap('mode-station', 'participants');
      await app.tapAgain('edit-people');
      await app.id('remembered-name').fill('me');
      await inspect('people-join');
      await app.tapAgain('join-person');
      await app.tapAgain('dialog-confirm');
      await app.page.reload();
      await app.shows({ 'recent-row': [/20270:50Best/, /20271:00$/] });
    });
  });

for (const [answer, name] of [
  ['dialog-confirm', 'Here'],
  ['dialog-other', 'There'],
])
  test(`a name that both sides changed is asked about, and can be “${name}”`, async ({ app }) => {
    const correcting = typed => database =>
      database.workouts.save(corrected(record(database, row, [60, 'next'], 1, { id: 'w' }), typed));
    await openSettings(app, correcting({ name: 'Here', '1/e0 phase': '55' }));
    await pick(app, backupAfter(correcting({ name: 'There' })));
    for (const button of ['dialog-confirm', 'dialog-confirm', answer]) await app.tapAgain(button);
    await expect(app.id('backup-outcome')).toBeVisible();
    await app.page.reload();
    await app.shows({ 'recent-row': new RegExp(`^${name}.*0:55$`) });
  });
