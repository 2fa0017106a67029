import type { LineUp } from '../formats/draftSchemas';
import type { Person } from '../formats/schemas';
import { createForm, type FormReading } from '../input/form';
import { isBlank, nameKey, readName, readOptionalNumber } from '../input/text';
import { LIMITS } from '../limits';
import { hasPerson, isOwner } from '../plan/people';
import type { Who } from '../plan/plan';
import { asNamedNow, personNamed, type Roster } from './roster';

type Row = LineUp['rows'][number];

const hasChip = (person: Person, { people }: Roster) =>
  isOwner(person) || hasPerson(people, person.id);

/** The line-up of an earlier workout, or of the owner alone. Those who are remembered need no field. */
export function lineUpOf({ people, pace }: Who, roster: Roster): LineUp {
  return {
    rows: people.map((person, place) => ({
      ...person,
      rowId: `person ${place}`,
      isPicked: people.length > 1 && hasChip(person, roster),
    })),
    isOwnPace: pace !== undefined,
    gap: String(pace?.gapSec || ''),
    isFinishOnly: pace?.isFinishOnly === true,
  };
}

function personIn({ id, name, isPicked }: Row, roster: Roster): Person | undefined {
  if (isPicked) return { id, name };
  return isBlank(name) ? undefined : personNamed(name.trim(), roster, id);
}

/** The row keeps whom the name stands for now, so that it can follow a rename. */
export function typedRow(rowId: string, name: string, roster: Roster, newId: string): Row {
  return { rowId, name, id: personNamed(name.trim(), roster, newId).id };
}

/** With today's names, and without those who were picked and have since been forgotten. */
export function asOfNow(lineUp: LineUp, roster: Roster): LineUp {
  const rows = lineUp.rows.filter(row => !row.isPicked || hasChip(row, roster));
  return { ...lineUp, rows: rows.map(row => asNamedNow(row, roster)) };
}

/** Problems are keyed by row, `participants` or `gap`. Rows left blank are passed over. `others` are in it already. */
export function readLineUp(
  lineUp: LineUp,
  roster: Roster,
  others: readonly Person[] = [],
): FormReading<Who> {
  const form = createForm();
  const taken = [...others];
  const people = lineUp.rows.flatMap((row): Person | [] => {
    const person = personIn(row, roster);
    if (!person) return [];
    const field = row.isPicked ? 'participants' : row.rowId;
    form.take(field, readName(person.name, LIMITS.participantName));
    if (taken.some(({ id, name }) => id === person.id || nameKey(name) === nameKey(person.name)))
      form.refuse(field, { code: 'duplicateName' });
    if (taken.push(person) > LIMITS.participants)
      form.refuse(field, { code: 'tooMany', max: LIMITS.participants });
    return person;
  });
  const blankRow = lineUp.rows.find(row => !row.isPicked);
  if (people.length === 0)
    form.refuse(blankRow?.rowId ?? 'participants', { code: blankRow ? 'required' : 'nobody' });
  if (!lineUp.isOwnPace || people.length < 2) return form.close({ people });
  const gapSec = form.take(
    'gap',
    readOptionalNumber(lineUp.gap, { min: 0, max: LIMITS.startGapSec, whole: true }),
  );
  return form.close({
    people,
    pace: { gapSec: gapSec ?? 0, isFinishOnly: lineUp.isFinishOnly || undefined },
  });
}

/** Those who are chosen stand in the order of the start, and the others keep their places. */
export function inChipOrder(everybody: readonly Person[], chosen: readonly Person[]): Person[] {
  const starters = [
    ...new Set(chosen.flatMap(({ id }) => everybody.find(other => other.id === id) ?? [])),
  ];
  return everybody.map(person => (hasPerson(chosen, person.id) && starters.shift()) || person);
}

/** Switches a person on or off. Whoever is switched on starts at their chip's place. */
export function withPersonToggled(
  lineUp: LineUp,
  row: Row,
  chips: readonly Person[],
  roster: Roster,
): LineUp {
  const idOf = (other: Row) => personIn(other, roster)?.id;
  const rows = lineUp.rows.filter(other => idOf(other) !== row.id);
  if (rows.length < lineUp.rows.length) return { ...lineUp, rows };
  const earlier = chips.slice(
    0,
    chips.findIndex(({ id }) => id === row.id),
  );
  rows.splice(rows.findLastIndex(other => hasPerson(earlier, idOf(other))) + 1, 0, {
    ...row,
    isPicked: true,
  });
  return { ...lineUp, rows };
}
