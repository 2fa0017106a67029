import type { SavedSession, Session } from '@tracker/core/formats/schemas';
import { openSpanOf, progressOf, type Progress } from '@tracker/core/live/progress';
import { followsTemplate } from '@tracker/core/plan/template';
import { completeSession } from '@tracker/core/record/complete';
import { createKeptForms } from './keptForms';
import type { KeyValue } from './keyValue';
import { createPreferences } from './preferences';
import { createSessions } from './sessions';
import { aboutWorkout, type Storage } from './table';
import { createTemplates } from './templates';
import { createTrash } from './trash';
import { createWorkouts } from './workouts';
import { createWriteQueue } from './writeQueue';

type Options = {
  disk: KeyValue;
  newId: () => string;
  onBlockedChange: (isBlocked: boolean) => void;
  onUnreadable: Storage['onUnreadable'];
  onReplaced?: Storage['onReplaced'];
  /** Removes what is stored elsewhere for a workout, and throws if it cannot. */
  eraseAttachments: (workoutId: string) => void;
};

export type Database = ReturnType<typeof createDatabase>;

/**
 * The changes that take several writes. A session on disk is always the truth
 * about its workout, and `launch` repeats what follows from it, so a kill
 * between any two writes leaves exactly one whole workout.
 */
export function createDatabase({
  disk,
  newId,
  onBlockedChange,
  onUnreadable,
  onReplaced,
  eraseAttachments,
}: Options) {
  const queue = createWriteQueue(disk, onBlockedChange);
  const storage = { queue, onUnreadable, onReplaced };
  const sessions = createSessions(storage);
  const workouts = createWorkouts(storage);
  const trash = createTrash(storage);
  const templates = createTemplates(storage, newId);

  /** For a session that is over and has been saved. True if that froze its template. */
  function complete(session: Session, progress: Progress): boolean {
    const template =
      session.templateId === undefined ? undefined : templates.read(session.templateId);
    // A kill on full storage can lose the edit of the template that the workout was started from.
    const templateId =
      !template || followsTemplate(session.routine, template) ? session.templateId : undefined;
    const frozeTemplate = templateId !== undefined && templates.freeze(templateId);
    workouts.save(
      completeSession({ ...session, templateId }, progress),
      templateId && templates.keyOf(templateId),
    );
    sessions.remove(session.id);
    return frozeTemplate;
  }

  function tryErasingAttachments(id: string): boolean {
    try {
      eraseAttachments(id);
      return true;
    } catch {
      return false;
    }
  }

  /** What waits to be written for it is given up: the room may be what other writes wait for. */
  function erase(id: string) {
    queue.drop(aboutWorkout(id).subject);
    workouts.remove(id);
    sessions.remove(id);
  }

  /** One whose attachments cannot be erased stays in the trash for a later try. */
  function purge(ids: readonly string[]) {
    for (const id of ids) {
      if (!trash.deletionOf(id) || !tryErasingAttachments(id)) continue;
      erase(id);
      trash.forget(id);
    }
    queue.flush();
  }

  return {
    sessions,
    workouts,
    trash,
    templates,
    preferences: createPreferences(storage, newId),
    forms: createKeptForms(storage),
    complete,
    purge,
    /** Makes a completed workout live again. Its template stays frozen. */
    reopen(session: SavedSession) {
      sessions.begin(session);
      workouts.remove(session.id);
      trash.restore(session.id);
      tryErasingAttachments(session.id);
    },
    abort(id: string) {
      erase(id);
      queue.flush();
    },
    /** Finishes what a kill interrupted and purges the expired trash. Gives the live workout. */
    launch(): SavedSession | undefined {
      workouts.load();
      let live: SavedSession | undefined;
      for (const session of sessions.load()) {
        const progress = progressOf(session, session.checkpoint.at);
        if (openSpanOf(progress)) {
          workouts.remove(session.id);
          live = session;
        } else complete(session, progress);
      }
      purge(trash.load(Date.now(), id => workouts.find(id)?.recordedAt));
      return live;
    },
  };
}
