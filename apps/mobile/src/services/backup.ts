import { MOST_BACKUP_BYTES } from '@tracker/core/exchange/backupFile';
import type { BackupRefusal } from '@tracker/core/exchange/backupFrame';
import { readBackup, type Backup } from '@tracker/core/exchange/readBackup';
import type { Person } from '@tracker/core/formats/schemas';
import { format } from 'date-fns/format';
import { exportBackup, type Export } from '@/data/exports';
import { restore, type RestoreOptions, type RestoreTally } from '@/data/restore';
import { handOver, pickFile } from '@/device/documents';
import type { PickedFile } from '@/device/documents/types';
import { database } from '@/stores/database';
import { refreshHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { reloadPreferences, setPreferences } from '@/stores/preferences';
import { refreshTemplates } from '@/stores/templates';
import { runInSlices, waitShowing } from './longWork';

export type RestoreChoices = Omit<RestoreOptions, 'live' | 'isTrial'>;

const live = () => useLive.getState().live?.session;

/** Undefined if the user cancels; rejects if the file cannot be written or handed over. */
export async function saveBackup(): Promise<Export | undefined> {
  const now = new Date();
  const saving = runInSlices('saving', exportBackup(database, now.getTime()));
  // Its first step may have given the phone its id.
  reloadPreferences();
  const saved = await saving;
  const name = `workout-backup-${format(now, 'yyyy-MM-dd-HHmm')}.json`;
  if (!(await handOver({ name, kind: 'json', text: saved.text }))) return undefined;
  setPreferences({ lastBackupAt: now.toISOString() });
  return saved;
}

async function backupIn(file: PickedFile): Promise<Backup | BackupRefusal> {
  if ((file.size ?? 0) > MOST_BACKUP_BYTES) return 'tooLarge';
  const bytes = await waitShowing('reading', file.read());
  return runInSlices('reading', readBackup(bytes));
}

/** Has the user pick a file, and changes nothing. Undefined if they cancel; rejects if it cannot be read. */
export async function openBackup(): Promise<Backup | BackupRefusal | undefined> {
  const file = await pickFile();
  return file && backupIn(file).finally(() => file.close?.());
}

/** Counts what a restore would change. */
export const tryRestoring = (backup: Backup, owner: Person) =>
  runInSlices('comparing', restore(database, backup, { live, owner, isTrial: true }));

export async function restoreBackup(
  backup: Backup,
  options: RestoreChoices,
): Promise<RestoreTally> {
  const restoring = runInSlices('restoring', restore(database, backup, { ...options, live }));
  // The first step has written them, and a switch that is set meanwhile must build on that.
  reloadPreferences();
  try {
    return await restoring;
  } finally {
    refreshHistory();
    refreshTemplates();
  }
}
