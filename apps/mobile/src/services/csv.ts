import { memoised } from '@tracker/core/collections';
import { csvHeading, csvLines, type CsvLanguage } from '@tracker/core/exchange/csv';
import { localMsOf } from '@tracker/core/record/revision';
import type { Result } from '@tracker/core/results/result';
import { format } from 'date-fns/format';
import { exportCsv, type Export } from '@/data/exports';
import { handOver } from '@/device/documents';
import type { Words } from '@/i18n/words';
import { database } from '@/stores/database';
import { useHistory } from '@/stores/history';
import { runInSlices } from './longWork';

/** A long history asks for the same few words a hundred thousand times. */
function csvLanguageOf({ t, number, person, numberedName, roundLines, score }: Words): CsvLanguage {
  return {
    separator: t('backup.csv.separator'),
    number: memoised(number),
    heading: column => t(`backup.csv.${column}`),
    term: memoised(term => t(term === 'done' ? 'backup.csv.done' : `workout.${term}`)),
    person,
    phase: step => (step.kind === 'round' ? roundLines(step).join(', ') : numberedName(step)),
    score,
  };
}

/** Oldest first, without the trash. Rejects if the file cannot be written or handed over. */
export async function shareHistoryCsv(words: Words): Promise<Export> {
  const ids = useHistory.getState().digests.map(({ id }) => id);
  const work = exportCsv(database, ids.reverse(), csvLanguageOf(words));
  const table = await runInSlices('exporting', work);
  const name = `workouts-${format(new Date(), 'yyyy-MM-dd')}.csv`;
  await handOver({ name, kind: 'csv', text: table.text });
  return table;
}

export async function shareResultCsv(result: Result, words: Words): Promise<void> {
  const language = csvLanguageOf(words);
  const start = new Date(localMsOf(result)).toISOString().slice(0, 16);
  const name = `workout-${start.replace('T', '-').replace(':', '')}.csv`;
  await handOver({ name, kind: 'csv', text: csvHeading(language) + csvLines(result, language) });
}
