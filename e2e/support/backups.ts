import { backupOf } from '../../apps/mobile/src/data/testing/backups';
import { launchOn, memoryDisk } from '../../apps/mobile/src/data/testing/memoryDisk';
import { NOW_MS } from './app';

export function backupAfter(fill) {
  const database = launchOn(memoryDisk());
  fill(database);
  return backupOf(database, NOW_MS);
}

export async function pickFile(app, file) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapAgain('backup-restore'),
  ]);
  await chooser.setFiles(file);
}

/** Under a name and a type that say nothing of a backup. */
export const pick = (app, content) =>
  pickFile(app, { name: 'holiday.png', mimeType: 'image/png', buffer: Buffer.from(content) });

export async function openSettings(app, fill) {
  await app.open(fill);
  await app.tap('link-settings');
}
