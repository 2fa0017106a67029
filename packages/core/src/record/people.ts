import type { Log, Person, TimedLane, Workout } from '../formats/schemas';
import { hasPerson, peopleOf } from '../plan/people';

/** Marks, values and their edits have keys that end in a person's id. */
export const personIdIn = (key: string) => key.slice(key.lastIndexOf('/') + 1);

function rekeyedBy<Value>(table: Record<string, Value>, idFor: (id: string) => string | undefined) {
  const entries = Object.entries(table).flatMap(([key, value]) => {
    const id = idFor(personIdIn(key));
    return id === undefined ? [] : [[key.slice(0, key.lastIndexOf('/') + 1) + id, value] as const];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Gives each person's marks and values to whoever `personFor` names, and drops those of anyone for whom it names nobody. */
export function withPeopleReplaced(
  log: Log,
  personFor: (person: Person) => Person | undefined,
): Log {
  const ids = new Map(peopleOf(log.lanes).map(person => [person.id, personFor(person)?.id]));
  const rekeyed = <Value>(table: Record<string, Value>) => rekeyedBy(table, id => ids.get(id));
  const lanes = log.lanes.map(lane => ({
    ...lane,
    people: lane.people.flatMap(person => personFor(person) ?? []),
    phases: lane.phases.map(phase =>
      phase.marks ? { ...phase, marks: rekeyed(phase.marks) } : phase,
    ),
  }));
  return { ...log, lanes, values: rekeyed(log.values) ?? {} };
}

export const withLane = (
  log: Log,
  index: number | undefined,
  change: (lane: TimedLane) => TimedLane,
): Log => ({
  ...log,
  lanes: log.lanes.map((lane, other) => (other === index ? change(lane) : lane)),
});

/** Changes whose a lane is. Those who join take over from those who leave, in order. */
export function withLanePeople(log: Log, index: number, people: readonly Person[]): Log {
  const before = log.lanes[index]?.people ?? [];
  const leaving = before.filter(({ id }) => !hasPerson(people, id));
  const joining = people.filter(({ id }) => !hasPerson(before, id));
  const replaced = withPeopleReplaced(log, person =>
    leaving.includes(person) ? joining[leaving.indexOf(person)] : person,
  );
  return withLane(replaced, index, lane => ({
    ...lane,
    people: [...lane.people, ...joining.slice(leaving.length)],
  }));
}

/** As recorded, and as corrected. */
export const lineUpsOf = ({ recorded, correction }: Workout) =>
  [recorded, correction ?? []].flat().map(({ lanes }) => peopleOf(lanes));

/** The same people under other ids, which is no correction. */
export function withPeopleKnownAs(
  workout: Workout,
  personFor: (person: Person) => Person,
): Workout {
  const { recorded, correction, edits } = workout;
  return {
    ...workout,
    recorded: withPeopleReplaced(recorded, personFor),
    correction: correction && withPeopleReplaced(correction, personFor),
    edits: edits && rekeyedBy(edits, id => personFor({ id, name: '' }).id),
  };
}
