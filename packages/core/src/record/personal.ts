import { derivedFrom } from '../collections';
import type { Result, Timeline, Workout } from '../formats/schemas';
import { correctWorkout, isSame, resultOf } from './revision';
import { pausedMsOf } from './stretches';

const SEPARATOR = '#';

/** The id of the record that a workout is, or is one person's part of. */
export const recordIdOf = (workoutId: string) => workoutId.split(SEPARATOR)[0] ?? workoutId;

export const isPersonal = (workoutId: string) => workoutId.includes(SEPARATOR);

const waitMsOf = ({ wait }: Timeline) => (wait ? wait.ms + pausedMsOf(wait) : 0);

const shifted = (instant: string, byMs: number) =>
  new Date(Date.parse(instant) + byMs).toISOString();

function personalResult(result: Result, place: number): Result {
  const timeline = result.timelines[place] ?? result.timelines[0];
  return {
    ...result,
    startedAt: shifted(result.startedAt, waitMsOf(timeline)),
    timelines: [{ ...timeline, wait: undefined }],
  };
}

/**
 * Of a class at their own pace, each person's part as a workout by itself, so
 * that everything made for a solo workout serves it. These are never stored.
 */
export const personalWorkouts = derivedFrom(
  ({ ownPace, correction, confirmedIds, ...workout }: Workout): Workout[] =>
    (ownPace ? workout.participants : []).map((participant, place) => {
      // The name, the note and the date are the class's, and no correction of this person's.
      const { name, note, startedAt } = correction ?? workout.recorded;
      const recorded = personalResult({ ...workout.recorded, name, note, startedAt }, place);
      const corrected = correction && personalResult(correction, place);
      return {
        ...workout,
        id: workout.id + SEPARATOR + participant.id,
        participants: [participant],
        splitPlan: ownPace?.splitPlans?.[participant.id] ?? workout.splitPlan,
        recorded,
        ...(confirmedIds?.includes(participant.id) && { isConfirmed: true }),
        ...(corrected && !isSame(corrected, recorded) && { correction: corrected }),
      };
    }),
);

/** A class's record once one person's times have been corrected or confirmed. */
export function withPersonal(record: Workout, personal: Workout): Workout {
  const place = personalWorkouts(record).findIndex(({ id }) => id === personal.id);
  const timelines: Result['timelines'] = [...resultOf(record).timelines];
  const before = timelines[place];
  if (!before) return record;
  timelines[place] = { ...resultOf(personal).timelines[0], wait: before.wait };
  const result = { ...resultOf(record), timelines };
  const others = (record.confirmedIds ?? []).filter(id => !before.participantIds.includes(id));
  return {
    ...correctWorkout(record, result, Date.parse(personal.revisedAt)),
    confirmedIds: personal.isConfirmed ? [...others, ...before.participantIds] : others,
  };
}
