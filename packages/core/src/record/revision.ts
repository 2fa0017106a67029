import { isSame } from '../collections';
import type { LocalStart, Log, TimedLane, Workout } from '../formats/schemas';
import { MINUTE_MS } from '../seconds';

/** What counts: the correction if there is one. */
export function logOf({ recorded, correction }: Workout): Log {
  return correction ?? recorded;
}

/** The start as a clock on the spot showed it, to be read as if it were UTC. */
export function localMsOf({ startedAt, utcOffsetMin }: LocalStart): number {
  return Date.parse(startedAt) + utcOffsetMin * MINUTE_MS;
}

function revised(workout: Workout, wallMs: number): Workout {
  const revisedMs = Math.max(wallMs, Date.parse(workout.revisedAt) + 1);
  return { ...workout, revisedAt: new Date(revisedMs).toISOString() };
}

/** The plan and what was recorded stay. A confirmation lasts as long as the times that it was given for. */
export function correctWorkout(
  workout: Workout,
  changes: Pick<Workout, 'correction' | 'note'>,
  wallMs: number,
): Workout {
  const changed = { ...workout, ...changes };
  const [before, log] = [logOf(workout), logOf(changed)];
  return revised(
    {
      ...workout,
      note: changed.note,
      correction: isSame(log, workout.recorded) ? undefined : log,
      confirmedLanes: workout.confirmedLanes?.filter(lane =>
        isSame(log.lanes[lane]?.phases, before.lanes[lane]?.phases),
      ),
    },
    wallMs,
  );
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
  wallMs: number,
): Workout {
  const correction =
    index === undefined
      ? undefined
      : withLane(logOf(workout), index, lane => workout.recorded.lanes[index] ?? lane);
  return correctWorkout(workout, { correction }, wallMs);
}

export function confirmWorkout(
  workout: Workout,
  lanes: readonly number[],
  wallMs: number,
): Workout {
  const confirmedLanes = [...new Set([...(workout.confirmedLanes ?? []), ...lanes])];
  return revised({ ...workout, confirmedLanes }, wallMs);
}
