import {
  isPersonal,
  personalWorkouts,
  recordIdOf,
  withPersonal,
  type Deletion,
  type Digest,
  type Workout,
} from '@tracker/core';
import { create } from 'zustand';
import { database } from './database';

export type TrashedWorkout = { digest: Digest; deletion: Deletion };

type History = {
  /** Newest first, without the trash. */
  digests: readonly Digest[];
  /** Latest deletion first. */
  trash: readonly TrashedWorkout[];
  /** For a short while after a deletion, which can then be undone. */
  justTrashedId?: string;
};

export const useHistory = create<History>(() => ({ digests: [], trash: [] }));

export function refreshHistory() {
  const digests: Digest[] = [];
  const trash: TrashedWorkout[] = [];
  for (const digest of database.workouts.list()) {
    const deletion = database.trash.deletionOf(digest.id);
    if (deletion) trash.push({ digest, deletion });
    else digests.push(digest);
  }
  trash.sort((a, b) => Date.parse(b.deletion.deletedAt) - Date.parse(a.deletion.deletedAt));
  useHistory.setState({ digests, trash });
}

const findRecord = (workoutId: string) => {
  const id = recordIdOf(workoutId);
  return database.workouts.list().find(digest => digest.id === id);
};

export function findDigest(id: string): Digest | undefined {
  const record = findRecord(id);
  return isPersonal(id) ? record?.personal?.find(digest => digest.id === id) : record;
}

export function openWorkout(digest: Digest | undefined): Workout | undefined {
  if (digest && isPersonal(digest.id)) {
    const record = openWorkout(findRecord(digest.id));
    return record && personalWorkouts(record).find(({ id }) => id === digest.id);
  }
  const workout = digest && database.workouts.open(digest);
  // It was damaged and has left the list. This runs while screens render, when no store may change.
  if (digest && !workout) queueMicrotask(refreshHistory);
  return workout;
}

/** Follows corrections. */
export const useWorkout = (id: string) => openWorkout(useHistory(() => findDigest(id)));

export function saveWorkout(workout: Workout) {
  const record = isPersonal(workout.id) ? openWorkout(findRecord(workout.id)) : workout;
  if (record) database.workouts.save(record === workout ? workout : withPersonal(record, workout));
  refreshHistory();
}

const UNDO_MS = 8000;
let undoTimer: ReturnType<typeof setTimeout> | undefined;

export function moveToTrash(id: string) {
  database.trash.add(id, Date.now());
  refreshHistory();
  useHistory.setState({ justTrashedId: id });
  clearTimeout(undoTimer);
  undoTimer = setTimeout(() => useHistory.setState({ justTrashedId: undefined }), UNDO_MS);
}

export function restoreWorkout(id: string) {
  database.trash.restore(id);
  refreshHistory();
}

export function purgeWorkouts(ids: readonly string[]) {
  database.purge(ids);
  refreshHistory();
}
