import { isSame } from '../collections';
import type { Person, Workout } from '../formats/schemas';
import { peopleOf } from '../plan/people';
import { personIdsIn, trailsOf, visitCells } from '../record/cells';
import { isCoherent } from '../record/coherence';
import { withPeopleKnownAs } from '../record/people';
import { keepsTimes } from '../record/revision';
import { laterOf } from './lineage';

export type WorkoutMerge = { workout: Workout; hasConflict: boolean };

/** Two copies were recorded as one, so whoever has the same place in it is the same person. */
export function withPeopleAsIn(
  own: Workout,
  copy: Workout,
  personFor: (person: Person) => Person,
): Workout {
  const [here, there] = [own, copy].map(({ recorded }) => peopleOf(recorded.lanes));
  return withPeopleKnownAs(
    copy,
    person => here?.[there?.findIndex(({ id }) => id === person.id) ?? -1] ?? personFor(person),
  );
}

/** Keeps every change that only one side made. Where both changed the same thing, `prefersCopy` decides. */
export function mergeWorkout(own: Workout, copy: Workout, prefersCopy = false): WorkoutMerge {
  if (isSame(own, copy)) return { workout: own, hasConflict: false };
  const personIds = personIdsIn(own, copy);
  const [here, there] = [trailsOf(own, personIds), trailsOf(copy, personIds)];
  const taken: Record<string, string[]> = {};
  let hasConflict = false;
  const merged = visitCells(own, personIds, <Value>(cell: string, value: Value) => {
    const later = laterOf(here.trailOf(cell), there.trailOf(cell));
    const isConflict = later === 'neither' && !isSame(value, there.now.get(cell));
    hasConflict ||= isConflict;
    if (later !== 'copy' && !(isConflict && prefersCopy)) return value;
    taken[cell] = there.trailOf(cell);
    return there.now.get(cell) as Value;
  });
  // Changes that do not fit together, such as a split beyond its shortened phase, are a conflict of the whole.
  if (!isCoherent(merged))
    return { workout: prefersCopy && isCoherent(copy) ? copy : own, hasConflict: true };
  const confirmed = [own, copy].flatMap(side =>
    (side.confirmedLanes ?? []).filter(lane => keepsTimes(side, merged, lane)),
  );
  return {
    workout: {
      ...(isSame(taken, {}) ? own : { ...merged, edits: { ...own.edits, ...taken } }),
      confirmedLanes: confirmed.length > 0 ? [...new Set(confirmed)] : own.confirmedLanes && [],
    },
    hasConflict,
  };
}
