import type { Backup } from '@tracker/core/exchange/readBackup';
import { toast } from 'sonner-native';
import { create } from 'zustand';
import type { Words } from '@/i18n/words';
import { openBackup, restoreBackup, saveBackup, type OpenedBackup } from '@/services/backup';
import { shareHistoryCsv } from '@/services/csv';
import { askFirst } from '@/stores/question';
import {
  changesRecords,
  contentLine,
  exportWarnings,
  MOST_MEGABYTES,
  tallyLines,
} from './backupTexts';

/** Settings words it when it draws, since a restore can change the language. */
type Outcome = { isProblem: boolean; linesIn: (words: Words) => string[] };

type Failure = 'notHandedOver' | 'notRead' | 'notRestored';

export const useOutcome = create<{ outcome?: Outcome; isWatched?: boolean }>(() => ({}));

/** For as long as Settings is open. Gives the way to stop. */
export function watchOutcome() {
  useOutcome.setState({ isWatched: true });
  return () => useOutcome.setState({}, true);
}

/** Whoever has left Settings meanwhile gets a toast. */
function tell(outcome: Outcome | undefined, words: Words) {
  if (!outcome || useOutcome.getState().isWatched) return useOutcome.setState({ outcome });
  const [title = '', ...rest] = outcome.linesIn(words);
  toast[outcome.isProblem ? 'error' : 'success'](title, { description: rest.join('\n') });
}

function attempt(words: Words, failure: Failure, action: () => Promise<Outcome | undefined>) {
  tell(undefined, words);
  void action()
    .catch((): Outcome => ({ isProblem: true, linesIn: ({ t }) => [t(`backup.${failure}`)] }))
    .then(outcome => tell(outcome, words));
}

export const save = (words: Words) =>
  attempt(words, 'notHandedOver', async () => {
    const saved = await saveBackup();
    if (!saved) return undefined;
    const warnings = exportWarnings(words, saved, 'backup');
    return { isProblem: warnings.length > 0, linesIn: ({ t }) => [t('backup.saved'), ...warnings] };
  });

export const exportHistory = (words: Words) =>
  attempt(words, 'notHandedOver', async () => {
    const warnings = exportWarnings(words, await shareHistoryCsv(words), 'csv');
    return warnings.length > 0 ? { isProblem: true, linesIn: () => warnings } : undefined;
  });

const merge = (words: Words, backup: Backup, keepsPreferences: boolean) =>
  attempt(words, 'notRestored', async () => {
    const tally = await restoreBackup(backup, { keepsPreferences });
    return {
      isProblem: tally.isIncomplete || backup.damaged > 0,
      linesIn: now => [
        now.t(tally.isIncomplete ? 'backup.incomplete' : 'backup.restored'),
        ...tallyLines(now, tally, backup),
      ],
    };
  });

/** Asks only if there is something to restore. */
function offer(words: Words, { backup, trial }: OpenedBackup): Outcome | undefined {
  const describe = (now: Words) => [contentLine(now, backup), ...tallyLines(now, trial, backup)];
  const [hasRecords, hasSettings] = [changesRecords(trial), trial.preferences.length > 0];
  if (!hasRecords && !hasSettings)
    return {
      isProblem: backup.damaged > 0,
      linesIn: now => [now.t('backup.nothingNew'), ...describe(now)],
    };
  const { t } = words;
  askFirst({
    title: t('backup.restoreQuestion'),
    body: [...describe(words), t('backup.neverDeletes')].join('\n'),
    confirmLabel: t('backup.restore'),
    onConfirm: () => merge(words, backup, false),
    otherLabel: hasRecords && hasSettings ? t('backup.withoutSettings') : undefined,
    onOther: () => merge(words, backup, true),
  });
  return undefined;
}

export const chooseBackup = (words: Words) =>
  attempt(words, 'notRead', async () => {
    const opened = await openBackup();
    if (typeof opened !== 'string') return opened && offer(words, opened);
    return {
      isProblem: true,
      linesIn: ({ t }) => [
        t(`backup.refused.${opened}`, { megabytes: MOST_MEGABYTES }),
        t('backup.unchanged'),
      ],
    };
  });
