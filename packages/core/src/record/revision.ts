import { parse } from 'valibot';
import { resultSchema, type LocalStart, type Result, type Workout } from '../formats/schemas';
import { MINUTE_MS } from '../seconds';

/** What counts: the correction if there is one. */
export function resultOf({ recorded, correction }: Workout): Result {
  return correction ?? recorded;
}

/** The start as a clock on the spot showed it, to be read as if it were UTC. */
export function localMsOf({ startedAt, utcOffsetMin }: LocalStart): number {
  return Date.parse(startedAt) + utcOffsetMin * MINUTE_MS;
}

/** The schema puts the fields in one order. */
export function isSame(a: Result, b: Result, part: (result: Result) => unknown = result => result) {
  const [textA, textB] = [a, b].map(result => JSON.stringify(part(parse(resultSchema, result))));
  return textA === textB;
}

function revised(workout: Workout, wallMs: number): Workout {
  const revisedMs = Math.max(wallMs, Date.parse(workout.revisedAt) + 1);
  return { ...workout, revisedAt: new Date(revisedMs).toISOString() };
}

/** The plan and what was recorded stay. Giving `workout.recorded` takes every correction back. */
export function correctWorkout(workout: Workout, result: Result, wallMs: number): Workout {
  const { correction: _, isConfirmed, confirmedIds, ...uncorrected } = workout;
  const keepsTimes = isSame(result, resultOf(workout), ({ timelines }) => timelines);
  return revised(
    {
      ...uncorrected,
      ...(!isSame(result, workout.recorded) && { correction: result }),
      ...(isConfirmed && keepsTimes && { isConfirmed }),
      ...(confirmedIds && keepsTimes && { confirmedIds }),
    },
    wallMs,
  );
}

export function confirmWorkout(workout: Workout, wallMs: number): Workout {
  return revised({ ...workout, isConfirmed: true }, wallMs);
}
