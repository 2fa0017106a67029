import { backupRecord, backupText } from '@tracker/core/exchange/backupFile';
import { csvHeading, csvLines, type CsvLanguage } from '@tracker/core/exchange/csv';
import { portablePreferences } from '@tracker/core/exchange/mergePreferences';
import { stepThrough, type Work } from '@tracker/core/exchange/work';
import { resultOf } from '@tracker/core/results/result';
import type { Database } from './database';

export type Export = {
  text: string;
  /** How many stored records could not be read, and so are not in it. */
  leftOut: number;
};

/** Everything but the live workout, the half-built one and heart rate. */
export function* exportBackup(database: Database, madeMs: number): Work<Export> {
  const { workouts, trash, templates, preferences } = database;
  preferences.identifyPhone();
  const records: string[] = [];
  let leftOut = 0;

  yield* stepThrough(workouts.ids(), id => {
    const [workout, deletion] = [workouts.read(id), trash.deletionOf(id)];
    if (workout) records.push(backupRecord('workout', id, workout));
    // Otherwise it was purged meanwhile.
    else if (workouts.has(id)) leftOut++;
    if (workout && deletion) records.push(backupRecord('trash', id, deletion));
  });
  // After the workouts, since one that ends meanwhile freezes its template.
  for (const id of templates.ids()) {
    const template = templates.read(id);
    if (template) records.push(backupRecord('template', id, template));
    else leftOut++;
  }
  records.push(backupRecord('preferences', 'all', portablePreferences(preferences.read())));
  return { text: backupText(records, madeMs), leftOut };
}

/** The workouts with these ids, in that order. */
export function* exportCsv(
  { workouts }: Database,
  ids: readonly string[],
  language: CsvLanguage,
): Work<Export> {
  const tables: string[] = [];
  yield* stepThrough(ids, id => {
    const workout = workouts.read(id);
    if (workout) tables.push(csvLines(resultOf(workout), language));
  });
  return {
    text: csvHeading(language) + tables.join(''),
    leftOut: ids.length - tables.length,
  };
}
