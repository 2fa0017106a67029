import { localMsOf, resultOf, type CsvLanguage, type Workout } from '@tracker/core';
import { format } from 'date-fns/format';
import { exportCsv, type Export } from '@/data/exports';
import { handOver } from '@/device/documents';
import type { Words } from '@/i18n/words';
import { database } from '@/stores/database';
import { useHistory } from '@/stores/history';
import { runInSlices } from './longWork';

/** A long history asks for the same few words a hundred thousand times. */
function remembering<Key>(wordFor: (key: Key) => string) {
  const words = new Map<Key, string>();
  return (key: Key) => words.get(key) ?? words.set(key, wordFor(key)).get(key) ?? '';
}

export function csvLanguageOf({ t, number, person, numberedName }: Words): CsvLanguage {
  return {
    separator: t('backup.csv.separator'),
    number: remembering(number),
    heading: column => t(`backup.csv.${column}`),
    term: remembering(term => t(term === 'done' ? 'backup.csv.done' : `workout.${term}`)),
    person,
    phase: numberedName,
  };
}

async function shareCsv(ids: readonly string[], name: string, words: Words): Promise<Export> {
  const table = await runInSlices('exporting', exportCsv(database, ids, csvLanguageOf(words)));
  await handOver({ name: `${name}.csv`, kind: 'csv', text: table.text });
  return table;
}

/** Oldest first, without the trash. Rejects if the file cannot be written or handed over. */
export function shareHistoryCsv(words: Words): Promise<Export> {
  const ids = useHistory.getState().digests.map(({ id }) => id);
  return shareCsv(ids.reverse(), `workouts-${format(new Date(), 'yyyy-MM-dd')}`, words);
}

export function shareWorkoutCsv(workout: Workout, words: Words): Promise<Export> {
  const start = new Date(localMsOf(resultOf(workout))).toISOString().slice(0, 16);
  return shareCsv([workout.id], `workout-${start.replace('T', '-').replace(':', '')}`, words);
}
