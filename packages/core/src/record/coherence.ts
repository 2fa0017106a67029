import * as v from 'valibot';
import { sum } from '../collections';
import type { Format } from '../formats/format';
import { FORMATS } from '../formats/records';
import type { Lane, Log, Phase, TimedLane, Workout } from '../formats/schemas';
import { LIMITS } from '../limits';
import { hasPerson, peopleOf } from '../plan/people';
import { isWithinLimits } from '../plan/routine';
import { stepsOf } from '../plan/steps';
import { personIdIn } from './people';
import { pausedMsOf } from './stretches';

function lengthMsOf({ wait, phases }: TimedLane): number {
  const stretches = [
    wait ?? [],
    phases,
    phases.flatMap(({ transition }) => transition ?? []),
  ].flat();
  return sum(stretches.map(stretch => stretch.ms + pausedMsOf(stretch)));
}

const logsOf = ({ recorded, correction }: Workout) =>
  correction ? [recorded, correction] : [recorded];

/** Those that its parts reach only together. */
const meetsLimits = (workout: Workout) =>
  isWithinLimits(workout.routine) &&
  logsOf(workout).every(
    ({ lanes }) =>
      peopleOf(lanes).length <= LIMITS.participants &&
      lanes.every(lane => lengthMsOf(lane) <= LIMITS.storedMs),
  );

function isCoherentLog(
  { lanes, values, officialSeconds }: Log,
  stepIds: ReadonlySet<string>,
): boolean {
  const people = peopleOf(lanes);
  const fits = ({ stepId, ms, marks = {} }: Phase, lane: Lane) =>
    stepIds.has(stepId) &&
    Object.entries(marks).every(([id, markMs]) => hasPerson(lane.people, id) && markMs <= ms);
  return (
    new Set(people.map(({ id }) => id)).size === people.length &&
    lanes.every(lane => lane.phases.every(phase => fits(phase, lane))) &&
    Object.keys(values).every(key => hasPerson(people, personIdIn(key))) &&
    lanes.every(lane => !officialSeconds || lengthMsOf(lane) === officialSeconds * 1000)
  );
}

/** The parts fit each other, which the schema does not check. */
export function isCoherent(workout: Workout): boolean {
  const stepIds = new Set(stepsOf(workout.routine).map(({ id }) => id));
  return (
    meetsLimits(workout) &&
    logsOf(workout).every(
      log => log.lanes.length === workout.recorded.lanes.length && isCoherentLog(log, stepIds),
    )
  );
}

/** How a workout is read, from storage and from a backup alike. */
export const BOUNDED_WORKOUT: Format<Workout> = {
  ...FORMATS.workout,
  schema: v.pipe(FORMATS.workout.schema, v.check(meetsLimits)),
};
