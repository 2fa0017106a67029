import type { Backup } from '@tracker/core/exchange/readBackup';
import type { Person } from '@tracker/core/formats/schemas';
import { OWNER_ID } from '@tracker/core/plan/people';
import { toast } from 'sonner-native';
import { create } from 'zustand';
import { knownOwnerId } from '@/data/people';
import type { RestoreTally } from '@/data/restore';
import type { Words } from '@/i18n/words';
import { navigationRef } from '@/navigation/routes';
import {
  openBackup,
  restoreBackup,
  saveBackup,
  tryRestoring,
  type RestoreChoices,
} from '@/services/backup';
import { shareHistoryCsv } from '@/services/csv';
import { database } from '@/stores/database';
import { usePreferences } from '@/stores/preferences';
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

const merge = (words: Words, backup: Backup, choices: RestoreChoices) =>
  attempt(words, 'notRestored', async () => {
    const tally = await restoreBackup(backup, choices);
    return {
      isProblem: tally.isIncomplete || backup.damaged > 0,
      linesIn: now => [
        now.t(tally.isIncomplete ? 'backup.incomplete' : 'backup.restored'),
        ...tallyLines(now, tally, backup),
      ],
    };
  });

const MOST_NAMED = 5;

function settleConflicts(
  words: Words,
  backup: Backup,
  { conflicts }: RestoreTally,
  choices: RestoreChoices,
) {
  if (conflicts.length === 0) return merge(words, backup, choices);
  const { t } = words;
  const list =
    conflicts.slice(0, MOST_NAMED).join(', ') + (conflicts.length > MOST_NAMED ? ', …' : '');
  askFirst({
    title: t('backup.conflict'),
    body: t('backup.conflictBody', { list }),
    confirmLabel: t('backup.keepOwn'),
    otherLabel: t('backup.takeCopy'),
    onConfirm: () => merge(words, backup, choices),
    onOther: () => merge(words, backup, { ...choices, prefersCopy: true }),
  });
}

/** Asks only if there is something to restore. */
async function offer(words: Words, backup: Backup, owner: Person): Promise<Outcome | undefined> {
  const trial = await tryRestoring(backup, owner);
  const describe = (now: Words) => [contentLine(now, backup), ...tallyLines(now, trial, backup)];
  const [hasRecords, hasSettings] = [
    changesRecords(trial) || trial.conflicts.length > 0,
    trial.preferences.length > 0,
  ];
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
    onConfirm: () => settleConflicts(words, backup, trial, { owner }),
    otherLabel: hasRecords && hasSettings ? t('backup.withoutSettings') : undefined,
    onOther: () => settleConflicts(words, backup, trial, { owner, keepsPreferences: true }),
  });
  return undefined;
}

export const offerAs = (words: Words, backup: Backup, owner: Person) =>
  attempt(words, 'notRead', () => offer(words, backup, owner));

/** A backup whose owner is being named. */
export const useUnclaimedBackup = create<{ backup?: Backup }>(() => ({}));

function findOwner(words: Words, backup: Backup): Promise<Outcome | undefined> | undefined {
  const { t } = words;
  const me = { id: OWNER_ID, name: t('common.me') };
  const ownerId = knownOwnerId(database, backup);
  const owner = [me, ...usePreferences.getState().people].find(({ id }) => id === ownerId);
  if (owner) return offer(words, backup, owner);
  askFirst({
    title: t('backup.whose'),
    body: `${contentLine(words, backup)} ${t('backup.whoseBody')}`,
    confirmLabel: t('backup.mine'),
    otherLabel: t('backup.someoneElses'),
    onConfirm: () => offerAs(words, backup, me),
    onOther() {
      useUnclaimedBackup.setState({ backup });
      navigationRef.navigate('BackupOwner');
    },
  });
  return undefined;
}

export const chooseBackup = (words: Words) =>
  attempt(words, 'notRead', async () => {
    const opened = await openBackup();
    if (typeof opened !== 'string') return opened && findOwner(words, opened);
    return {
      isProblem: true,
      linesIn: ({ t }) => [
        t(`backup.refused.${opened}`, { megabytes: MOST_MEGABYTES }),
        t('backup.unchanged'),
      ],
    };
  });
