import type { Workout } from '@tracker/core/formats/schemas';
import { BOUNDED_WORKOUT } from '@tracker/core/record/coherence';
import type { Digest } from '@tracker/core/results/digest';
import { aboutWorkout, createTable, type Storage } from './table';
import { createWorkoutIndex } from './workoutIndex';

/** Completed workouts, those in the trash included. */
export function createWorkouts(storage: Storage) {
  const records = createTable(storage, 'workouts', 'workout', BOUNDED_WORKOUT);
  const index = createWorkoutIndex(storage, records);
  // A digest is replaced with its workout, and figures derived from a workout are kept with the object.
  const opened = new WeakMap<Digest, Workout>();

  return {
    load: index.load,
    list: index.list,
    find: (id: string) => index.list().find(digest => digest.id === id),
    /** The same object each time. A record that turns out damaged leaves the list. */
    open(digest: Digest): Workout | undefined {
      const workout = opened.get(digest) ?? records.read(digest.id);
      if (workout) opened.set(digest, workout);
      else index.remove(digest.id);
      return workout;
    },
    /** Of all records, readable or not. */
    ids: records.ids,
    /** For a pass over many: unlike `open`, it keeps nothing in memory. */
    read: records.read,
    has: (id: string) => records.textOf(id) !== undefined,
    isFromNewerVersion: records.isFromNewerVersion,
    /** Takes a workout from a backup, or throws `StorageFull`. */
    adopt(workout: Workout, after?: string) {
      index.forgetEntry(workout.id, { cannotWait: true });
      records.adopt(workout.id, workout, { ...aboutWorkout(workout.id), after });
      index.addOneOfMany(workout);
    },
    save(workout: Workout, after?: string) {
      index.remove(workout.id);
      records.write(workout.id, workout, { ...aboutWorkout(workout.id), after });
      opened.set(index.add(workout), workout);
    },
    remove(id: string) {
      index.remove(id);
      if (records.textOf(id) !== undefined) records.remove(id, aboutWorkout(id));
    },
  };
}
