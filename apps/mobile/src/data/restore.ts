import { isSame } from '@tracker/core/collections';
import { mergePeople } from '@tracker/core/exchange/mergePeople';
import { preferenceChanges } from '@tracker/core/exchange/mergePreferences';
import {
  mergeTemplate,
  templateIdFor,
  type OwnTemplates,
  type TemplateChange,
} from '@tracker/core/exchange/mergeTemplates';
import { mergeWorkout, withPeopleAsIn } from '@tracker/core/exchange/mergeWorkouts';
import type { Backup } from '@tracker/core/exchange/readBackup';
import { stepThrough, type Work } from '@tracker/core/exchange/work';
import type { Preferences } from '@tracker/core/formats/records';
import type { Deletion, Person, Session, Template, Workout } from '@tracker/core/formats/schemas';
import { withPeopleKnownAs } from '@tracker/core/record/people';
import { logOf } from '@tracker/core/record/revision';
import { isExpired } from '@tracker/core/record/trash';
import type { Database } from './database';
import { peopleOfBackup } from './people';
import { StorageFull } from './writeQueue';

type WorkoutVerdict = 'new' | 'repaired' | 'newer' | 'expired' | 'kept';

export type RestoreTally = {
  workouts: Record<WorkoutVerdict, number>;
  /** Of the new workouts, those that arrive in the trash. */
  intoTrash: number;
  /** Workouts that are in the trash here but not in the backup. They stay there. */
  leftInTrash: number;
  templates: Record<TemplateChange['verdict'], number>;
  preferences: (keyof Preferences)[];
  /** Those who are new or renamed. */
  people: number;
  /** The workouts and people in which both sides changed the same thing, by name. */
  conflicts: string[];
  /** Storage ran full. All that is counted has been written. */
  isIncomplete: boolean;
};

export type RestoreOptions = {
  /** Asked at each step, since a workout can start or end meanwhile. */
  live: () => Pick<Session, 'id' | 'templateId'> | undefined;
  /** Counts what would change, and writes nothing. */
  isTrial?: boolean;
  keepsPreferences?: boolean;
  /** Who the file's "Me" is here. */
  owner: Person;
  /** In a conflict. */
  prefersCopy?: boolean;
};

function ownTemplatesOf({ templates, workouts }: Database, { live }: RestoreOptions) {
  const userIds = new Map(workouts.list().map(({ templateId, id }) => [templateId, id]));
  const own: OwnTemplates = {
    ids: () =>
      [...templates.list().map(({ id }) => id), ...userIds.keys()].filter(id => id !== undefined),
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
  const { live, isTrial, keepsPreferences, owner, prefersCopy } = options;
  const ownTemplates = ownTemplatesOf(database, options);
  const { personFor, preferences: copiedPreferences } = peopleOfBackup(database, backup, owner);
  const tally: RestoreTally = {
    workouts: { new: 0, repaired: 0, newer: 0, expired: 0, kept: 0 },
    intoTrash: 0,
    leftInTrash: 0,
    templates: { new: 0, newer: 0, frozen: 0, beside: 0 },
    preferences: [],
    people: 0,
    conflicts: [],
    isIncomplete: false,
  };

  function takePreferences(copy: Preferences) {
    const own = preferences.read();
    const { people, changed, conflicts } = mergePeople(own.people, copy.people, prefersCopy);
    const changes = keepsPreferences ? {} : preferenceChanges(own, copy);
    const merged = { ...own, ...changes, people, aliases: copy.aliases };
    if (!isTrial && !isSame(merged, own)) preferences.adopt(merged);
    tally.preferences = Object.keys(changes) as (keyof Preferences)[];
    tally.people = changed;
    tally.conflicts.push(...conflicts);
  }

  function takeTemplate(copy: Template) {
    const change = mergeTemplate(copy, ownTemplates);
    if (!change || templates.isFromNewerVersion(change.template.id)) return;
    if (!isTrial) templates.adopt(change.template);
    tally.templates[change.verdict]++;
  }

  /** What to do with a workout of the file, and what to write. One that is live or in a newer format is left alone. */
  function judge(copy: Workout, deletion: Deletion | undefined): [WorkoutVerdict, Workout?] {
    const { id, recorded } = copy;
    if (live()?.id === id) return ['kept'];
    const own = workouts.read(id);
    if (own) {
      const { workout, hasConflict } = mergeWorkout(
        own,
        withPeopleAsIn(own, copy, personFor),
        prefersCopy,
      );
      if (hasConflict) tally.conflicts.push(logOf(own).name);
      return isSame(workout, own) ? ['kept'] : ['newer', workout];
    }
    const workout = withPeopleKnownAs(copy, personFor);
    if (workouts.has(id)) return workouts.isFromNewerVersion(id) ? ['kept'] : ['repaired', workout];
    // The file's trash counts only for a workout that is not here, so none that is here can vanish.
    return deletion && isExpired(deletion, recorded.startedAt, Date.now())
      ? ['expired']
      : ['new', workout];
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

  function takeWorkout(workout: Workout) {
    const deletion = backup.deletions.get(workout.id);
    const [verdict, toWrite] = judge(workout, deletion);
    if (!isTrial && toWrite) {
      if (verdict === 'new') trash.adopt(workout.id, deletion);
      adoptWorkout(toWrite);
    }
    tally.workouts[verdict]++;
    if (verdict === 'new') tally.intoTrash += Number(deletion !== undefined);
    else if (!deletion && trash.deletionOf(workout.id)) tally.leftInTrash++;
  }

  // By id, which puts an original before those that were set beside it.
  const copies = [...backup.templates.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  try {
    takePreferences(copiedPreferences);
    yield* stepThrough([...copies, ...backup.workouts.values()], record =>
      'recorded' in record ? takeWorkout(record) : takeTemplate(record),
    );
  } catch (error) {
    if (!(error instanceof StorageFull)) throw error;
    tally.isIncomplete = true;
  }
  return tally;
}
