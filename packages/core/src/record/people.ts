import type { Log, Person } from '../formats/schemas';
import { hasPerson, peopleOf } from '../plan/people';
import { withLane } from './revision';

/** Gives each person's marks and values to whoever `personFor` names, and drops those of anyone for whom it names nobody. */
export function withPeopleReplaced(
  log: Log,
  personFor: (person: Person) => Person | undefined,
): Log {
  const ids = new Map(peopleOf(log.lanes).map(person => [person.id, personFor(person)?.id]));
  /** Its keys end in a person's id. */
  function rekeyed<Value>(table: Record<string, Value>) {
    const entries = Object.entries(table).flatMap(([key, value]) => {
      const from = key.lastIndexOf('/') + 1;
      const id = ids.get(key.slice(from));
      return id === undefined ? [] : [[key.slice(0, from) + id, value] as const];
    });
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
  }
  const lanes = log.lanes.map(lane => ({
    ...lane,
    people: lane.people.flatMap(person => personFor(person) ?? []),
    phases: lane.phases.map(phase =>
      phase.marks ? { ...phase, marks: rekeyed(phase.marks) } : phase,
    ),
  }));
  return { ...log, lanes, values: rekeyed(log.values) ?? {} };
}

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
