import { sum } from '@tracker/core/collections';
import { MOST_BACKUP_BYTES } from '@tracker/core/exchange/backupFile';
import type { Backup } from '@tracker/core/exchange/readBackup';
import type { Preferences } from '@tracker/core/formats/records';
import { TRASH_DAYS } from '@tracker/core/record/trash';
import type { Export } from '@/data/exports';
import type { RestoreTally } from '@/data/restore';
import type { Words } from '@/i18n/words';

export const MOST_MEGABYTES = MOST_BACKUP_BYTES / 1_000_000;

/** The others are what the app remembers by itself, and go by one name. */
const SETTING_NAMES: Partial<
  Record<keyof Preferences, 'sound' | 'voice' | 'countdown' | 'language'>
> = { soundOn: 'sound', voiceOn: 'voice', longPreStart: 'countdown', language: 'language' };

type Counted =
  'people' | 'leftOut' | 'damaged' | 'expired' | 'intoTrash' | 'leftInTrash' | 'beside';

const counted = ({ t }: Words, what: Counted, count: number) =>
  count > 0 && t(`backup.${what}`, { count, days: TRASH_DAYS });

const present = (...lines: (string | false)[]) => lines.filter(line => line !== false);

/** By the clock of this phone. */
export function momentOf({ day, timeOfDay }: Words, instant: string): string {
  const start = { startedAt: instant, utcOffsetMin: -new Date(instant).getTimezoneOffset() };
  return `${day(start)}, ${timeOfDay(start)}`;
}

function amounts({ t }: Words, workouts: number, templates: number): string {
  const parts = present(
    workouts > 0 && t('backup.workouts', { count: workouts }),
    templates > 0 && t('backup.templates', { count: templates }),
  );
  return parts.join(', ');
}

export const changesRecords = ({ workouts, templates, people }: RestoreTally) =>
  people + workouts.new + workouts.repaired + workouts.newer + sum(Object.values(templates)) > 0;

export function contentLine(words: Words, { madeAt, workouts, templates }: Backup): string {
  const content = amounts(words, workouts.size, templates.size) || words.t('backup.onlySettings');
  return words.t('backup.holds', { moment: momentOf(words, madeAt), content });
}

/** They read the same before a restore and after it. */
export function tallyLines(words: Words, tally: RestoreTally, { damaged }: Backup): string[] {
  const { t } = words;
  const { workouts, templates, preferences } = tally;
  const added = amounts(words, workouts.new + workouts.repaired, templates.new + templates.beside);
  const updated = amounts(words, workouts.newer, templates.newer + templates.frozen);
  const settings = preferences.map(key => {
    const name = SETTING_NAMES[key];
    return t(name ? `settings.${name}` : 'backup.remembered');
  });
  return present(
    added !== '' && t('backup.added', { list: added }),
    updated !== '' && t('backup.updated', { list: updated }),
    settings.length > 0 && t('backup.settings', { list: [...new Set(settings)].join(', ') }),
    counted(words, 'people', tally.people),
    counted(words, 'intoTrash', tally.intoTrash),
    counted(words, 'beside', templates.beside),
    counted(words, 'leftInTrash', tally.leftInTrash),
    counted(words, 'expired', workouts.expired),
    counted(words, 'damaged', damaged),
  ).map(line => `• ${line}`);
}

export function exportWarnings(words: Words, { text, leftOut }: Export, kind: 'backup' | 'csv') {
  // A backup is ASCII, so its length is its size.
  const isTooLarge = kind === 'backup' && text.length > MOST_BACKUP_BYTES;
  return present(
    counted(words, 'leftOut', leftOut),
    isTooLarge && words.t('backup.tooLargeToRestore', { megabytes: MOST_MEGABYTES }),
  );
}
