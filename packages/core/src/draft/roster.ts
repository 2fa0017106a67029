import type { Person } from '../formats/schemas';
import { nameKey, readName, type Reading } from '../input/text';
import { LIMITS } from '../limits';
import { OWNER_KEY, personKey } from '../plan/people';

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
  const isForgotten = (person: Person) =>
    !person.isOwner && !people.map(personKey).includes(personKey(person));
  return people.find(matches) ?? pastPeople().find(past => matches(past) && isForgotten(past));
}

const personWithKey = (key: string, roster: Roster) =>
  findPerson(roster, person => personKey(person) === key);

/** A name that someone has given up by a rename is free for someone else. */
export function personNamed(name: string, roster: Roster): Person {
  if (roster.ownerNames.map(nameKey).includes(nameKey(name))) return { name, isOwner: true };
  const known = findPerson(roster, person => nameKey(person.name) === nameKey(name));
  if (known) return { ...known, name };
  let key = nameKey(name);
  while (personWithKey(key, roster)) key += '\n';
  return key === nameKey(name) ? { name } : { name, key };
}

/** The very same object, unless they have been renamed since. */
export function asNamedNow<Someone extends Person>(person: Someone, roster: Roster): Someone {
  const key = personKey(person);
  const { name } = (key !== OWNER_KEY && personWithKey(key, roster)) || person;
  return nameKey(name) === nameKey(person.name) ? person : { ...person, name, key };
}

/** Newcomers go last, so that chips keep their places. Past the limit, those first remembered make way. */
export function withRemembered(people: readonly Person[], group: readonly Person[]): Person[] {
  const known = new Set(people.map(personKey));
  const newcomers = group
    .filter(person => !person.isOwner && !known.has(personKey(person)))
    .map(({ name, key }) => ({ name, ...(key !== undefined && { key }) }));
  return [...people, ...newcomers].slice(-LIMITS.rememberedPeople);
}

/** They stay the same person, so their earlier results still count as theirs. */
export function renamed(person: Person, typed: string, roster: Roster): Reading<Person> {
  const { value: name, problem } = readName(typed, LIMITS.participantName);
  if (problem) return { problem };
  const others = roster.people.filter(other => personKey(other) !== personKey(person));
  const isTaken = [...roster.ownerNames, ...others.map(other => other.name)]
    .map(nameKey)
    .includes(nameKey(name));
  return isTaken
    ? { problem: { code: 'duplicateName' } }
    : { value: { name, key: personKey(person) } };
}
