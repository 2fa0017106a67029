import * as v from 'valibot';
import { parsed, upgrade } from '../formats/format';
import { FORMATS, type Preferences } from '../formats/records';
import type { Deletion, Template, Workout } from '../formats/schemas';
import { isWithinLimits } from '../plan/routine';
import { followsTemplate } from '../plan/template';
import { BOUNDED_WORKOUT, isCoherent } from '../record/coherence';
import type { BackupKind } from './backupFile';
import { readBackupFrame, type BackupRefusal } from './backupFrame';
import { hasFallenBack } from './mergePreferences';
import { mergeWorkout } from './mergeWorkouts';
import { stepThrough, type Work } from './work';

export type { BackupRefusal };

export type Backup = {
  madeAt: string;
  preferences?: Preferences;
  templates: Map<string, Template>;
  workouts: Map<string, Workout>;
  deletions: Map<string, Deletion>;
  /** How many records are unreadable or missing. */
  damaged: number;
};

/** Ids become storage keys and file names. */
const labelSchema = v.object({ kind: v.string(), id: v.pipe(v.string(), v.regex(/^[^/\\]+$/)) });

/** Each takes its kind of record into the backup, and is false for a damaged one. */
const READERS: Record<BackupKind, (backup: Backup, id: string, record: unknown) => boolean> = {
  preferences(backup, _, record) {
    const preferences = upgrade(FORMATS.preferences, record)?.row;
    if (!preferences || hasFallenBack(preferences, record)) return false;
    backup.preferences = preferences;
    return true;
  },
  template({ templates }, id, record) {
    const template = upgrade(FORMATS.template, record)?.row;
    if (template?.id !== id || !isWithinLimits(template.routine)) return false;
    if (!templates.get(id)?.frozen) templates.set(id, template);
    return true;
  },
  workout({ workouts }, id, record) {
    const workout = upgrade(BOUNDED_WORKOUT, record)?.row;
    if (workout?.id !== id || !isCoherent(workout)) return false;
    const twin = workouts.get(id);
    workouts.set(id, twin ? mergeWorkout(twin, workout).workout : workout);
    return true;
  },
  trash({ deletions }, id, record) {
    const deletion = upgrade(FORMATS.trash, record)?.row;
    if (deletion) deletions.set(id, deletion);
    return deletion !== undefined;
  },
};

function take(backup: Backup, record: unknown): boolean {
  const label = parsed(labelSchema, record);
  return (
    label !== undefined &&
    Object.hasOwn(READERS, label.kind) &&
    READERS[label.kind as BackupKind](backup, label.id, record)
  );
}

/** A template is frozen by a workout that used it, whatever its own record says. */
function freezeUsedTemplates({ templates, workouts }: Backup) {
  for (const { templateId = '', routine } of workouts.values()) {
    const template = templates.get(templateId);
    if (template && !template.frozen && followsTemplate(routine, template))
      templates.set(templateId, { ...template, frozen: true });
  }
}

/** Each record passes through the migrations and the schema of a stored one. */
export function* readBackup(bytes: Uint8Array): Work<Backup | BackupRefusal> {
  const frame = readBackupFrame(bytes);
  if (typeof frame === 'string') return frame;
  const { madeAt, records, recordCount } = frame;
  const backup: Backup = {
    madeAt,
    templates: new Map(),
    workouts: new Map(),
    deletions: new Map(),
    damaged: 0,
  };
  let taken = 0;
  yield* stepThrough(records, record => (taken += Number(take(backup, record))));
  freezeUsedTemplates(backup);
  // Damage can join two lines or break one, so the frame's count is the better one.
  return { ...backup, damaged: Math.max(recordCount - taken, Number(taken < records.length)) };
}
