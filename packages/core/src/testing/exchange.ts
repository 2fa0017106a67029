import Papa from 'papaparse';
import { readBackup } from '../exchange/readBackup';

/** Runs long work to its end. */
export function resultOfWork(work) {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}

/** From text or bytes: the backup, or why it is refused. */
export const backupIn = content => resultOfWork(readBackup(Buffer.from(content)));

/** Rows keyed by their headings. */
export const rowsIn = (csv, delimiter = ',') =>
  Papa.parse(csv, { header: true, delimiter, skipEmptyLines: true }).data;

/** Writes every word as its key. */
export const PLAIN_CSV = {
  separator: ',',
  number: String,
  heading: column => column,
  term: term => term,
  score: ({ rounds, amount }) => `${rounds ?? ''}r${amount}`,

  person: ({ name }) => name,
  phase: ({ kind, item }) => ({ rest: 'Rest', whole: 'Whole' })[kind] ?? item.name,
};
