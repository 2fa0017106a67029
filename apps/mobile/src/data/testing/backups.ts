import { backupIn, resultOfWork } from '@tracker/core/testing/exchange';
import { people } from '@tracker/core/testing/workouts';
import { exportBackup } from '../exports';
import { restore } from '../restore';

export const backupOf = (database, madeMs = Date.now()) =>
  resultOfWork(exportBackup(database, madeMs)).text;

export const restoreInto = (database, text, options) =>
  resultOfWork(
    restore(database, backupIn(text), { live: database.live, owner: people('Me')[0], ...options }),
  );

/** All that screens are drawn from. */
export function contentOf(database) {
  const digests = database.workouts.list();
  return {
    digests,
    workouts: digests.map(({ id }) => database.read(id)),
    deletions: digests.map(({ id }) => database.trash.deletionOf(id)),
    templates: [...database.templates.list()].sort((a, b) => a.id.localeCompare(b.id)),
    preferences: { ...database.preferences.read(), phoneId: undefined, aliases: {} },
  };
}
