import { withOwnPeople } from '@tracker/core/exchange/mergePeople';
import { preferenceChanges } from '@tracker/core/exchange/mergePreferences';
import {
  mergeTemplate,
  templateIdFor,
  type OwnTemplates,
  type TemplateChange,
} from '@tracker/core/exchange/mergeTemplates';
import {
  workoutVerdict,
  type OwnWorkout,
  type WorkoutVerdict,
} from '@tracker/core/exchange/mergeWorkouts';
import type { Backup } from '@tracker/core/exchange/readBackup';
import { stepThrough, type Work } from '@tracker/core/exchange/work';
import type { Preferences } from '@tracker/core/formats/records';
import type { Session, Template, Workout } from '@tracker/core/formats/schemas';
import type { Database } from './database';
import { StorageFull } from './writeQueue';

export type RestoreTally = {
  workouts: Record<WorkoutVerdict, number>;
  /** Of the new workouts, those that arrive in the trash. */
  intoTrash: number;
  /** Workouts that are in the trash here but not in the backup. They stay there. */
  leftInTrash: number;
  templates: Record<TemplateChange['verdict'], number>;
  preferences: (keyof Preferences)[];
  /** Storage ran full. All that is counted has been written. */
  isIncomplete: boolean;
};

export type RestoreOptions = {
  /** Asked at each step, since a workout can start or end meanwhile. */
  live: () => Pick<Session, 'id' | 'templateId'> | undefined;
  /** Counts what would change, and writes nothing. */
  isTrial?: boolean;
  keepsPreferences?: boolean;
};

function ownTemplatesOf({ templates, workouts }: Database, { live }: RestoreOptions) {
  const userIds = new Map(workouts.list().map(({ templateId, id }) => [templateId, id]));
  const own: OwnTemplates = {
    read: templates.read,
    usedRoutine(id) {
      const userId = userIds.get(id);
      return userId === undefined ? undefined : workouts.read(userId)?.routine;
    },
    isLive: id => live()?.templateId === id,
  };
  return { ...own, noteUser: ({ templateId, id }: Workout) => userIds.set(templateId, id) };
}

/**
 * Merges a backup record by record, each against what is stored at that moment. A workout is written
 * after its frozen template and its trash date, so whatever a kill leaves is sound and a second try adds the rest.
 */
export function* restore(
  database: Database,
  backup: Backup,
  options: RestoreOptions,
): Work<RestoreTally> {
  const { workouts, trash, templates, preferences } = database;
  const { live, isTrial, keepsPreferences } = options;
  const ownTemplates = ownTemplatesOf(database, options);
  const asOwn = withOwnPeople(preferences.read().people, backup.preferences?.people ?? []);
  const tally: RestoreTally = {
    workouts: { new: 0, repaired: 0, newer: 0, expired: 0, kept: 0 },
    intoTrash: 0,
    leftInTrash: 0,
    templates: { new: 0, newer: 0, frozen: 0, beside: 0 },
    preferences: [],
    isIncomplete: false,
  };

  function restorePreferences(copy: Preferences) {
    const own = preferences.read();
    const changes = preferenceChanges(own, copy);
    const keys = Object.keys(changes) as (keyof Preferences)[];
    if (!isTrial && keys.length > 0) preferences.adopt({ ...own, ...changes });
    tally.preferences = keys;
  }

  function restoreTemplate(copy: Template) {
    const change = mergeTemplate(copy, ownTemplates);
    if (!change || templates.isFromNewerVersion(change.template.id)) return;
    if (!isTrial) templates.adopt(change.template);
    tally.templates[change.verdict]++;
  }

  function ownWorkout(id: string): OwnWorkout {
    if (live()?.id === id) return 'untouchable';
    if (!workouts.has(id)) return 'absent';
    return workouts.read(id) ?? (workouts.isFromNewerVersion(id) ? 'untouchable' : 'damaged');
  }

  function adoptWorkout(copy: Workout) {
    if (copy.templateId === undefined) return workouts.adopt(copy);
    const templateId = templateIdFor(copy.templateId, copy.routine, ownTemplates);
    const template = templates.read(templateId);
    if (template && !template.frozen) templates.adopt({ ...template, frozen: true });
    const workout = { ...copy, templateId };
    workouts.adopt(workout, templates.keyOf(templateId));
    ownTemplates.noteUser(workout);
  }

  function restoreWorkout(workout: Workout) {
    const deletion = backup.deletions.get(workout.id);
    const verdict = workoutVerdict({ workout, deletion }, ownWorkout(workout.id), Date.now());
    if (!isTrial && verdict !== 'kept' && verdict !== 'expired') {
      if (verdict === 'new') trash.adopt(workout.id, deletion);
      adoptWorkout(workout);
    }
    tally.workouts[verdict]++;
    if (verdict === 'new') tally.intoTrash += Number(deletion !== undefined);
    else if (!deletion && trash.deletionOf(workout.id)) tally.leftInTrash++;
  }

  // By id, which puts an original before those that were set beside it.
  const copies = [...backup.templates.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  try {
    if (backup.preferences && !keepsPreferences) restorePreferences(backup.preferences);
    yield* stepThrough([...copies, ...backup.workouts.values()], record =>
      'recorded' in record ? restoreWorkout(asOwn(record)) : restoreTemplate(record),
    );
  } catch (error) {
    if (!(error instanceof StorageFull)) throw error;
    tally.isIncomplete = true;
  }
  return tally;
}
