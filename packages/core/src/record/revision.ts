import { isSame } from '../collections';
import type { LocalStart, Log, TimedLane, Workout } from '../formats/schemas';
import { MINUTE_MS } from '../seconds';
import { personIdsIn, trailsOf, visitCells } from './cells';

/** What counts: the correction if there is one. */
export function logOf({ recorded, correction }: Workout): Log {
  return correction ?? recorded;
}

/** The start as a clock on the spot showed it, to be read as if it were UTC. */
export function localMsOf({ startedAt, utcOffsetMin }: LocalStart): number {
  return Date.parse(startedAt) + utcOffsetMin * MINUTE_MS;
}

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
    if (!isSame(value, now.get(cell))) edits[cell] = [...trailOf(cell), editId];
    return value;
  });
  return {
    ...changed,
    edits,
    confirmedLanes: workout.confirmedLanes?.filter(lane => keepsTimes(workout, changed, lane)),
  };
}

export const withLane = (
  log: Log,
  index: number | undefined,
  change: (lane: TimedLane) => TimedLane,
): Log => ({
  ...log,
  lanes: log.lanes.map((lane, other) => (other === index ? change(lane) : lane)),
});

/** Back to what was recorded: in one lane, or else in everything. */
export function revertWorkout(
  workout: Workout,
  index: number | undefined,
  editId: string,
): Workout {
  const correction =
    index === undefined
      ? undefined
      : withLane(logOf(workout), index, lane => workout.recorded.lanes[index] ?? lane);
  return correctWorkout(workout, { correction }, editId);
}

export function confirmWorkout(workout: Workout, lanes: readonly number[]): Workout {
  const confirmedLanes = [...new Set([...(workout.confirmedLanes ?? []), ...lanes])];
  return { ...workout, confirmedLanes };
}
