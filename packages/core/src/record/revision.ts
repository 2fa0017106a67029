import { isSame } from '../collections';
import type { LocalStart, Log, Workout } from '../formats/schemas';
import { createForm } from '../input/form';
import { hasPerson, peopleOf } from '../plan/people';
import { exercisesOf, hasScore } from '../plan/routine';
import { MINUTE_MS } from '../seconds';
import { personIdsIn, trailsOf, visitCells } from './cells';
import { withLane, withLanePeople, withPeopleReplaced } from './people';
import { isSimpleEntry, readSimpleRoutine } from './simpleEntry';

/** What counts: the correction if there is one. */
export function logOf({ recorded, correction }: Workout): Log {
  return correction ?? recorded;
}

/** The start as a clock on the spot showed it, to be read as if it were UTC. */
export function localMsOf({ startedAt, utcOffsetMin }: LocalStart): number {
  return Date.parse(startedAt) + utcOffsetMin * MINUTE_MS;
}

/** Such as `2027-03-31`. */
export const localDayOf = (start: LocalStart) =>
  new Date(localMsOf(start)).toISOString().slice(0, 10);

export const keepsTimes = (a: Workout, b: Workout, lane: number) =>
  isSame(logOf(a).lanes[lane]?.phases, logOf(b).lanes[lane]?.phases);

/** What was recorded stays. A confirmation lasts as long as the times that it was given for. */
export function correctWorkout(
  workout: Workout,
  changes: Partial<Pick<Workout, 'correction' | 'note' | 'routine'>>,
  editId: string,
): Workout {
  const wanted = { ...workout, ...changes };
  const personIds = personIdsIn(workout, wanted);
  const { now, trailOf } = trailsOf(workout, personIds);
  const edits = { ...workout.edits };
  const changed = visitCells(wanted, personIds, (cell, value) => {
    if (!isSame(value, now.get(cell))) edits[cell] = [...new Set([...trailOf(cell), editId])];
    return value;
  });
  return {
    ...changed,
    edits,
    confirmedLanes: workout.confirmedLanes?.filter(lane => keepsTimes(workout, changed, lane)),
  };
}

/** A score's amounts may be typed at any time, so they are no correction. */
function uncorrectedLog(workout: Workout): Log {
  return hasScore(workout.routine)
    ? { ...workout.recorded, values: valuesFor(workout.recorded, logOf(workout)) }
    : workout.recorded;
}

export const isCorrected = (workout: Workout) =>
  workout.correction !== undefined && !isSame(workout.correction, uncorrectedLog(workout));

/** Those of `from`, for whoever has the same place in `log`. */
function valuesFor(log: Log, from: Log): Log['values'] {
  const [before, after] = [peopleOf(from.lanes), peopleOf(log.lanes)];
  return withPeopleReplaced(from, person =>
    hasPerson(after, person.id) ? person : after[before.indexOf(person)],
  ).values;
}

/** Back to what was recorded: in one lane, or else in everything. */
export function revertWorkout(
  workout: Workout,
  index: number | undefined,
  editId: string,
): Workout {
  const before = workout.recorded.lanes[index ?? -1];
  const correction = before
    ? withLane(withLanePeople(logOf(workout), index ?? -1, before.people), index, () => before)
    : uncorrectedLog(workout);
  // A simple entry's one exercise has its name.
  const routine = isSimpleEntry(workout)
    ? readSimpleRoutine(createForm(), correction.name, {}, exercisesOf(workout.routine)[0])
    : workout.routine;
  return correctWorkout(workout, { correction, routine }, editId);
}

export function confirmWorkout(workout: Workout, lanes: readonly number[]): Workout {
  const confirmedLanes = [...new Set([...(workout.confirmedLanes ?? []), ...lanes])];
  return { ...workout, confirmedLanes };
}
