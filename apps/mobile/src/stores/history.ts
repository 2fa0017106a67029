import type { Deletion, Workout } from '@tracker/core/formats/schemas';
import { peopleIn, type Digest } from '@tracker/core/results/digest';
import { resultOf, type Address, type Result } from '@tracker/core/results/result';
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

/** In the trash or not. */
export const findDigest = database.workouts.find;

/** Everybody who has a workout, in the trash or not. */
export const pastPeople = () => peopleIn(database.workouts.list());

export function openWorkout(digest: Digest | undefined): Workout | undefined {
  const whole = digest?.personId === undefined ? digest : findDigest(digest.id);
  const workout = whole && database.workouts.open(whole);
  // It was damaged and has left the list. This runs while screens render, when no store may change.
  if (digest && !workout) queueMicrotask(refreshHistory);
  return workout;
}

export function openResult(
  digest: Digest | undefined,
  personId = digest?.personId,
): Result | undefined {
  const workout = openWorkout(digest);
  return workout && resultOf(workout, personId);
}

/** Follows corrections. */
export const useResult = ({ workoutId, personId }: Address) =>
  openResult(
    useHistory(() => findDigest(workoutId)),
    personId,
  );

export function saveWorkout(workout: Workout) {
  database.workouts.save(workout);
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
