import * as v from 'valibot';
import { sum } from '../collections';
import type { Format } from '../formats/format';
import { FORMATS } from '../formats/records';
import type { Lane, Log, Phase, Stretch, TimedLane, Workout } from '../formats/schemas';
import { LIMITS } from '../limits';
import { hasPerson, peopleOf } from '../plan/people';
import { stepsOf } from '../plan/steps';
import { personIdIn } from './people';
import { pausedMsOf } from './stretches';

const stretchesOf = ({ wait, phases }: TimedLane): Stretch[] =>
  [wait ?? [], phases, phases.flatMap(({ transition }) => transition ?? [])].flat();

function isCoherentLog(
  { lanes, values, officialSeconds }: Log,
  stepIds: ReadonlySet<string>,
): boolean {
  const people = peopleOf(lanes);
  const fits = ({ stepId, ms, marks = {} }: Phase, lane: Lane) =>
    stepIds.has(stepId) &&
    Object.entries(marks).every(([id, markMs]) => hasPerson(lane.people, id) && markMs <= ms);
  const lengthsMs = lanes.map(lane =>
    sum(stretchesOf(lane).map(stretch => stretch.ms + pausedMsOf(stretch))),
  );
  return (
    people.length <= LIMITS.participants &&
    new Set(people.map(({ id }) => id)).size === people.length &&
    lanes.every(lane => lane.phases.every(phase => fits(phase, lane))) &&
    Object.keys(values).every(key => hasPerson(people, personIdIn(key))) &&
    lengthsMs.every(ms => (officialSeconds ? ms === officialSeconds * 1000 : ms <= LIMITS.storedMs))
  );
}

/** The parts fit each other, which the schema does not check. */
export function isCoherent({ routine, recorded, correction }: Workout): boolean {
  const stepIds = new Set(stepsOf(routine).map(({ id }) => id));
  return [recorded, correction].every(
    log => !log || (log.lanes.length === recorded.lanes.length && isCoherentLog(log, stepIds)),
  );
}

/** How a workout is read, from storage and from a backup alike. */
export const COHERENT_WORKOUT: Format<Workout> = {
  ...FORMATS.workout,
  schema: v.pipe(FORMATS.workout.schema, v.check(isCoherent)),
};
