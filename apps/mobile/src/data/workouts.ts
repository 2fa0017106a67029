import {
  digestOf,
  instantSchema,
  isExpired,
  workoutSchema,
  type Digest,
  type Workout,
} from '@tracker/core';
import { createTable, type Storage } from './table';
import { createWorkoutIndex } from './workoutIndex';

export const RECENT_COUNT = 3;

export type TrashedWorkout = { digest: Digest; deletedAt: string };

/** `eraseAttachments` removes what is stored elsewhere for a workout, and throws if it cannot. */
export function createWorkouts(storage: Storage, eraseAttachments: (id: string) => void) {
  const records = createTable(storage, 'workouts', 'workout', workoutSchema);
  // Beside the record, so that trashing and restoring are one small write each.
  const trashTable = createTable(storage, 'app', 'trash', instantSchema);
  const trash = trashTable.readAll();
  const index = createWorkoutIndex(storage, {
    ids: records.ids,
    digest(id) {
      const workout = records.read(id);
      return workout && digestOf(workout);
    },
  });

  const kept = () =>
    trash.size === 0 ? index.loaded() : index.loaded().filter(({ id }) => !trash.has(id));

  function leaveTrash(id: string) {
    if (trash.delete(id)) trashTable.remove(id);
  }

  function tryErase(id: string): boolean {
    try {
      eraseAttachments(id);
    } catch {
      return false;
    }
    records.erase(id);
    return true;
  }

  /** The trash entry goes last, so that whatever is left over is purged at a later launch. */
  function purge(ids: readonly string[]) {
    const erased = new Set(ids.filter(id => trash.has(id) && tryErase(id)));
    if (erased.size > 0) index.remove(erased);
    erased.forEach(leaveTrash);
  }

  return {
    read: records.read,
    loadMore: index.loadMore,
    loadAll: index.loadAll,
    isComplete: index.isComplete,
    /** Newest first, without the trash. Until `isComplete`, only the most recent ones are sure to be in it. */
    list(): readonly Digest[] {
      while ((index.hasGap() || kept().length < RECENT_COUNT) && index.loadMore());
      return kept();
    },
    /** Latest deletion first. */
    listTrash(): TrashedWorkout[] {
      if (trash.size === 0) return [];
      return index
        .loaded()
        .flatMap(digest => {
          const deletedAt = trash.get(digest.id);
          return deletedAt ? [{ digest, deletedAt }] : [];
        })
        .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
    },
    add(workout: Workout) {
      records.write(workout.id, workout);
      index.add(digestOf(workout));
    },
    moveToTrash(id: string, deletedAt: string) {
      trash.set(id, deletedAt);
      trashTable.write(id, deletedAt);
    },
    restore: leaveTrash,
    purge,
    purgeExpired: (wallMs: number) =>
      purge([...trash].filter(([, deletedAt]) => isExpired(deletedAt, wallMs)).map(([id]) => id)),
  };
}
