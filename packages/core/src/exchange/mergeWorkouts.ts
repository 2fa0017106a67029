import { isSame } from '../collections';
import type { Person, Workout } from '../formats/schemas';
import { peopleOf } from '../plan/people';
import { isDerived, isDetail, personIdsIn, trailsOf, visitCells } from '../record/cells';
import { isCoherent } from '../record/coherence';
import { fittedToFinish } from '../record/officialTime';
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

/** With `asOne`, all but the details come from one side. */
function mergeCells(
  own: Workout,
  copy: Workout,
  prefersCopy: boolean,
  asOne = false,
): WorkoutMerge {
  const personIds = personIdsIn(own, copy);
  const [here, there] = [trailsOf(own, personIds), trailsOf(copy, personIds)];
  const taken: Record<string, string[]> = {};
  const conflicts: string[] = [];
  const merged = visitCells(own, personIds, <Value>(cell: string, value: Value) => {
    const later =
      asOne && !isDetail(cell) ? 'neither' : laterOf(here.trailOf(cell), there.trailOf(cell));
    const isConflict = later === 'neither' && !isSame(value, there.now.get(cell));
    if (isConflict) conflicts.push(cell);
    if (later !== 'copy' && !(isConflict && prefersCopy)) return value;
    taken[cell] = there.trailOf(cell);
    return there.now.get(cell) as Value;
  });
  const correction = merged.correction && fittedToFinish(merged.routine, merged.correction);
  return {
    workout: isSame(taken, {}) ? own : { ...merged, correction, edits: { ...own.edits, ...taken } },
    hasConflict: conflicts.some(cell => !isDerived(merged, cell)),
  };
}

/** Keeps every change that only one side made. Where both changed the same thing, `prefersCopy` decides. */
export function mergeWorkout(own: Workout, copy: Workout, prefersCopy = false): WorkoutMerge {
  if (isSame(own, copy)) return { workout: own, hasConflict: false };
  const byCell = mergeCells(own, copy, prefersCopy);
  // Times that do not fit together, such as a split beyond its shortened phase, are one conflict.
  const { workout: merged, hasConflict } = isCoherent(byCell.workout)
    ? byCell
    : mergeCells(own, copy, prefersCopy, true);
  if (!isCoherent(merged)) return { workout: own, hasConflict: true };
  const confirmed = [own, copy].flatMap(side =>
    (side.confirmedLanes ?? []).filter(lane => keepsTimes(side, merged, lane)),
  );
  return {
    workout: {
      ...merged,
      confirmedLanes: confirmed.length > 0 ? [...new Set(confirmed)] : own.confirmedLanes && [],
    },
    hasConflict,
  };
}
