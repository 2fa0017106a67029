import { versionOf } from '../formats/format';
import { FORMATS, type Preferences } from '../formats/records';
import type { Deletion, Template, Workout } from '../formats/schemas';

export const BACKUP_APP = 'interval-workout-tracker';
/** Of the frame around the records, which have versions of their own. */
export const BACKUP_VERSION = 1;
export const MOST_BACKUP_BYTES = 100_000_000;

export type BackupRows = {
  preferences: Partial<Preferences>;
  template: Template;
  workout: Workout;
  trash: Deletion;
};

export type BackupKind = keyof BackupRows;

export const BACKUP_FORMATS: Record<BackupKind, number> = {
  preferences: versionOf(FORMATS.preferences),
  template: versionOf(FORMATS.template),
  workout: versionOf(FORMATS.workout),
  trash: versionOf(FORMATS.trash),
};

/** The last line. The first opens the list that this closes, and each line between is a record. */
export const BACKUP_END = ']}';

/** Plain ASCII survives whatever encoding an editor or a mail program gives it. */
const inAscii = (json: string) =>
  json.replace(/[^ -~]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

export function backupRecord<Kind extends BackupKind>(
  kind: Kind,
  id: string,
  data: BackupRows[Kind],
): string {
  return inAscii(JSON.stringify({ kind, id, version: BACKUP_FORMATS[kind], data }));
}

export function backupText(records: readonly string[], madeMs: number): string {
  const frame = JSON.stringify({
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    madeAt: new Date(madeMs).toISOString(),
    formats: BACKUP_FORMATS,
    recordCount: records.length,
    records: [],
  });
  return `${frame.slice(0, -BACKUP_END.length)}\n${records.join(',\n')}\n${BACKUP_END}\n`;
}
