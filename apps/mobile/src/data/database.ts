import {
  completeSession,
  progressOf,
  sessionSchema,
  type NewId,
  type Session,
  type Workout,
} from '@tracker/core';
import type { KeyValue } from './keyValue';
import { createPreferences } from './preferences';
import { createTable } from './table';
import { createTemplates } from './templates';
import { createWorkouts } from './workouts';
import { createWriteQueue } from './writeQueue';

type Options = {
  disk: KeyValue;
  newId: NewId;
  onBlockedChange: (isBlocked: boolean) => void;
  onUnreadable: (key: string) => void;
  eraseAttachments: (workoutId: string) => void;
};

export type Completion = { workout: Workout; frozeTemplate: boolean };

/** Opens storage as a launch does: completes what a kill interrupted and purges the expired trash. */
export function openDatabase({
  disk,
  newId,
  onBlockedChange,
  onUnreadable,
  eraseAttachments,
}: Options) {
  const storage = { queue: createWriteQueue(disk, onBlockedChange), onUnreadable };
  const sessions = createTable(storage, 'live', 'session', sessionSchema);
  let live: Session | undefined;
  const workouts = createWorkouts(storage, eraseAttachments);
  const templates = createTemplates(storage, { newId, liveSession: () => live });

  /**
   * The finished session is on disk from before the first of these writes until
   * after the last, and each can be repeated, so a kill between them loses nothing.
   */
  function completeIfOver(session: Session): Completion | undefined {
    const progress = progressOf(session, session.checkpoint.at);
    if (progress.open) {
      live = session;
      return undefined;
    }
    if (live?.id === session.id) live = undefined;
    const workout = completeSession(session, progress);
    const frozeTemplate = session.templateId !== undefined && templates.freeze(session.templateId);
    workouts.add(workout);
    sessions.remove(session.id);
    return { workout, frozeTemplate };
  }

  sessions.readAll().forEach(completeIfOver);
  workouts.purgeExpired(Date.now());

  return {
    workouts,
    templates,
    preferences: createPreferences(storage),
    liveSession: () => live,
    /** Saves the live workout, and completes it if it is over at its checkpoint. */
    saveSession(session: Session): Completion | undefined {
      sessions.write(session.id, session);
      return completeIfOver(session);
    },
    discardSession() {
      if (live) sessions.remove(live.id);
      live = undefined;
    },
  };
}
