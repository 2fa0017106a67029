import { sum } from '../collections';
import type { LocalStart } from '../formats/schemas';
import { OWNER_ID } from '../plan/people';
import { localMsOf } from '../record/revision';
import { DAY_MS } from '../seconds';
import { historyOfPerson, type Digest } from './digest';

const WEEKS = 8;
/** 1 January 1970 was a Thursday. */
const DAYS_FROM_MONDAY = 3;

export type Week = { count: number; netMs: number; runMeters: number };

/** Counts the weeks, Monday to Sunday, by the local date. */
export function weekOf(start: LocalStart): number {
  return Math.floor((localMsOf(start) / DAY_MS + DAYS_FROM_MONDAY) / 7);
}

/**
 * Oldest first, ending with `thisWeek`. What the owner only timed for others is
 * left out, unless that is everything: then the owner trains under another name.
 */
export function recentWeeks(history: readonly Digest[], thisWeek: number): Week[] {
  // A spare week, since the history is in order of instants and not of local dates.
  const end = history.findIndex(digest => weekOf(digest) < thisWeek - WEEKS);
  const recent = end < 0 ? history : history.slice(0, end);
  const own = historyOfPerson(recent, OWNER_ID);
  const counted = own.length > 0 ? own : recent;
  return Array.from({ length: WEEKS }, (_, index) => {
    const digests = counted.filter(digest => weekOf(digest) === thisWeek - WEEKS + 1 + index);
    return {
      count: digests.length,
      netMs: sum(digests.map(({ netMs }) => netMs)),
      runMeters: sum(digests.map(({ runMeters }) => runMeters)),
    };
  });
}
