import type { Backup } from '@tracker/core';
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

/** Worded when it is shown, since a restore can change the language. */
export type Outcome = { isProblem: boolean; linesIn: (words: Words) => string[] };

/** It outlasts the screen, which may be left while a restore runs. */
export const useOutcome = create<{ outcome?: Outcome }>(() => ({}));

export const clearOutcome = () => useOutcome.setState({ outcome: undefined });

const tell = (isProblem: boolean, linesIn: Outcome['linesIn']) =>
  useOutcome.setState({ outcome: { isProblem, linesIn } });

function attempt(
  action: () => Promise<void>,
  failure: 'notHandedOver' | 'notRead' | 'notRestored',
) {
  clearOutcome();
  action().catch(() => tell(true, ({ t }) => [t(`backup.${failure}`)]));
}

export const save = (words: Words) =>
  attempt(async () => {
    const saved = await saveBackup();
    const warnings = exportWarnings(words, saved, 'backup');
    tell(warnings.length > 0, ({ t }) => [t('backup.saved'), ...warnings]);
  }, 'notHandedOver');

export const exportHistory = (words: Words) =>
  attempt(async () => {
    const warnings = exportWarnings(words, await shareHistoryCsv(words), 'csv');
    if (warnings.length > 0) tell(true, () => warnings);
  }, 'notHandedOver');

const merge = (backup: Backup, keepsPreferences: boolean) =>
  attempt(async () => {
    const tally = await restoreBackup(backup, { keepsPreferences });
    tell(tally.isIncomplete || backup.damaged > 0, words => [
      words.t(tally.isIncomplete ? 'backup.incomplete' : 'backup.restored'),
      ...tallyLines(words, tally, backup),
    ]);
  }, 'notRestored');

function offer({ backup, trial }: OpenedBackup, words: Words) {
  const describe = (now: Words) => [contentLine(now, backup), ...tallyLines(now, trial, backup)];
  const [hasRecords, hasSettings] = [changesRecords(trial), trial.preferences.length > 0];
  if (!hasRecords && !hasSettings)
    return tell(backup.damaged > 0, now => [now.t('backup.nothingNew'), ...describe(now)]);
  const { t } = words;
  askFirst({
    title: t('backup.restoreQuestion'),
    body: [...describe(words), t('backup.neverDeletes')].join('\n'),
    confirmLabel: t('backup.restore'),
    onConfirm: () => merge(backup, false),
    otherLabel: hasRecords && hasSettings ? t('backup.withoutSettings') : undefined,
    onOther: () => merge(backup, true),
  });
}

export const chooseBackup = (words: Words) =>
  attempt(async () => {
    const opened = await openBackup();
    if (typeof opened === 'object') offer(opened, words);
    else if (opened)
      tell(true, ({ t }) => [
        t(`backup.refused.${opened}`, { megabytes: MOST_MEGABYTES }),
        t('backup.unchanged'),
      ]);
  }, 'notRead');
