import type { Deletion, Workout } from '../formats/schemas';
import { isExpired } from '../record/trash';

/** What this phone has under a workout's id. A live one, or one in a newer format, is `untouchable`. */
export type OwnWorkout = Workout | 'absent' | 'damaged' | 'untouchable';

export type WorkoutVerdict = 'new' | 'repaired' | 'newer' | 'expired' | 'kept';

export function isRevisedLater(workout: Workout, other: Workout): boolean {
  return Date.parse(workout.revisedAt) > Date.parse(other.revisedAt);
}

/** The backup's trash counts only for a workout that is not here, so none that is here can vanish. */
export function workoutVerdict(
  copy: { workout: Workout; deletion: Deletion | undefined },
  own: OwnWorkout,
  wallMs: number,
): WorkoutVerdict {
  if (own === 'untouchable') return 'kept';
  if (own === 'damaged') return 'repaired';
  if (own === 'absent')
    return copy.deletion && isExpired(copy.deletion, wallMs) ? 'expired' : 'new';
  return isRevisedLater(copy.workout, own) ? 'newer' : 'kept';
}
