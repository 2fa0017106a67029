import type { Person, RememberedPerson } from '../formats/schemas';
import { nameKey, readName, type Reading } from '../input/text';
import { LIMITS } from '../limits';
import { hasPerson, isOwner, OWNER_ID } from '../plan/people';

export type Roster = {
  /** Those who are remembered. */
  people: readonly Person[];
  /** Everybody in the history, forgotten or not. It is asked only for someone who is not remembered. */
  pastPeople: () => readonly Person[];
  /** The names that stand for the phone's owner. */
  ownerNames: readonly string[];
};

/** Under their latest name. */
function findPerson({ people, pastPeople }: Roster, matches: (person: Person) => boolean) {
  const isForgotten = (person: Person) => !isOwner(person) && !hasPerson(people, person.id);
  return people.find(matches) ?? pastPeople().find(past => matches(past) && isForgotten(past));
}

/** Whoever has that name now, or else a new person. */
export function personNamed(name: string, roster: Roster, newId: string): Person {
  if (roster.ownerNames.map(nameKey).includes(nameKey(name))) return { id: OWNER_ID, name };
  const known = findPerson(roster, person => nameKey(person.name) === nameKey(name));
  return { id: known?.id ?? newId, name };
}

/** The very same object, unless they have been renamed since. */
export function asNamedNow<Someone extends Person>(person: Someone, roster: Roster): Someone {
  const { name } = (!isOwner(person) && findPerson(roster, ({ id }) => id === person.id)) || person;
  return nameKey(name) === nameKey(person.name) ? person : { ...person, name };
}

/** Newcomers go last, so that chips keep their places. Past the limit, those first remembered make way. */
export function withRemembered(people: readonly Person[], group: readonly Person[]): Person[] {
  const newcomers = group.filter(person => !isOwner(person) && !hasPerson(people, person.id));
  return [...people, ...newcomers].slice(-LIMITS.rememberedPeople);
}

/** They stay the same person, so their earlier results still count as theirs. */
export function renamed(
  person: RememberedPerson,
  typed: string,
  roster: Roster,
  editId: string,
): Reading<RememberedPerson> {
  const { value: name, problem } = readName(typed, LIMITS.participantName);
  if (problem) return { problem };
  const renames = name === person.name ? person.renames : [...(person.renames ?? []), editId];
  const others = roster.people.filter(other => other.id !== person.id);
  const isTaken = [...roster.ownerNames, ...others.map(other => other.name)]
    .map(nameKey)
    .includes(nameKey(name));
  return isTaken ? { problem: { code: 'duplicateName' } } : { value: { ...person, name, renames } };
}
