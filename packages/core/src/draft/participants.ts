import type { LineUp } from '../formats/draftSchemas';
import type { Participant, Person, Plan } from '../formats/schemas';
import { createForm, type FormReading } from '../input/form';
import { isBlank, readName, readOptionalNumber } from '../input/text';
import { LIMITS } from '../limits';
import { OWNER_KEY, personKey } from '../plan/people';
import { asNamedNow, personNamed, type Roster } from './roster';

type Row = LineUp['rows'][number];
export type Who = Pick<Plan, 'participants' | 'ownPace'>;

/** The line-up of an earlier workout, or of the owner alone. Those who are remembered need no field. */
export function lineUpOf({ participants, ownPace }: Who, { people }: Roster): LineUp {
  const known = new Set([OWNER_KEY, ...people.map(personKey)]);
  return {
    rows: participants.map(row => ({
      ...row,
      key: personKey(row),
      isPicked: participants.length > 1 && known.has(personKey(row)),
    })),
    isOwnPace: ownPace !== undefined,
    gap: String(ownPace?.gapSec || ''),
    isFinishOnly: ownPace?.isFinishOnly === true,
  };
}

/** Who a row stands for. Nobody, if it was picked and that person has since been forgotten. */
function personIn(row: Row, roster: Roster): Person | undefined {
  if (row.isPicked && !row.isOwner)
    return roster.people.find(person => personKey(person) === personKey(row));
  return isBlank(row.name) ? undefined : personNamed(row.name.trim(), roster);
}

/** The row keeps whom the name stands for now, so that it can follow a rename. */
export function typedRow(id: string, name: string, roster: Roster): Row {
  return { id, name, key: personKey(personNamed(name.trim(), roster)) };
}

export function withRenames(lineUp: LineUp, roster: Roster): LineUp {
  return { ...lineUp, rows: lineUp.rows.map(row => (row.key ? asNamedNow(row, roster) : row)) };
}

/** Problems are keyed by row id, `participants` or `gap`. Rows left blank are passed over. */
export function readLineUp(lineUp: LineUp, roster: Roster): FormReading<Who> {
  const form = createForm();
  const taken = new Set<string>();
  const participants = lineUp.rows.flatMap((row): Participant | [] => {
    const person = personIn(row, roster);
    if (!person) return [];
    const field = row.isPicked ? 'participants' : row.id;
    form.take(field, readName(person.name, LIMITS.participantName));
    if (taken.has(personKey(person))) form.refuse(field, { code: 'duplicateName' });
    taken.add(personKey(person));
    if (taken.size > LIMITS.participants)
      form.refuse(field, { code: 'tooMany', max: LIMITS.participants });
    return { id: row.id, ...person };
  });
  const blankRow = lineUp.rows.find(row => !row.isPicked);
  if (participants.length === 0)
    form.refuse(blankRow?.id ?? 'participants', { code: blankRow ? 'required' : 'nobody' });
  if (!lineUp.isOwnPace || participants.length < 2) return form.close({ participants });

  const gapSec = form.take(
    'gap',
    readOptionalNumber(lineUp.gap, { min: 0, max: LIMITS.startGapSec, whole: true }),
  );
  return form.close({
    participants,
    ownPace: { gapSec: gapSec ?? 0, ...(lineUp.isFinishOnly && { isFinishOnly: true }) },
  });
}

/** Switches a remembered person on or off. The line-up takes the order of the chips. */
export function withPersonToggled(
  lineUp: LineUp,
  person: Person,
  id: string,
  roster: Roster,
): LineUp {
  const others = lineUp.rows.filter(row => {
    const own = personIn(row, roster);
    return !own || personKey(own) !== personKey(person);
  });
  const isOn = others.length < lineUp.rows.length;
  if (isOn) return { ...lineUp, rows: others };
  const order = [OWNER_KEY, ...roster.people.map(personKey)];
  const placeOf = (row: Row) => {
    const own = personIn(row, roster);
    return own && order.includes(personKey(own)) ? order.indexOf(personKey(own)) : order.length;
  };
  return {
    ...lineUp,
    rows: [...others, { ...person, id, isPicked: true }].sort((a, b) => placeOf(a) - placeOf(b)),
  };
}
