import { MOST_BACKUP_BYTES } from '@tracker/core/exchange/backupFile';
import type { BackupRefusal } from '@tracker/core/exchange/backupFrame';
import { readBackup, type Backup } from '@tracker/core/exchange/readBackup';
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

export type OpenedBackup = { backup: Backup; trial: RestoreTally };

const live = () => useLive.getState().live?.session;

/** Undefined if the user cancels; rejects if the file cannot be written or handed over. */
export async function saveBackup(): Promise<Export | undefined> {
  const now = new Date();
  const saved = await runInSlices('saving', exportBackup(database, now.getTime()));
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
export async function openBackup(): Promise<OpenedBackup | BackupRefusal | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  const backup = await backupIn(file).finally(() => file.close?.());
  if (typeof backup === 'string') return backup;
  const trial = await runInSlices('comparing', restore(database, backup, { live, isTrial: true }));
  return { backup, trial };
}

export async function restoreBackup(
  backup: Backup,
  options: Pick<RestoreOptions, 'keepsPreferences'>,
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
