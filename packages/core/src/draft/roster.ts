import type { Person } from '../formats/schemas';
import { nameKey, readName, type Reading } from '../input/text';
import { LIMITS } from '../limits';
import { personKey } from '../plan/people';

/** The remembered people, and the names that stand for the phone's owner. */
export type Roster = { people: readonly Person[]; ownerNames: readonly string[] };

/** A name that someone has given up by a rename is free for someone else. */
export function personNamed(name: string, { people, ownerNames }: Roster): Person {
  if (ownerNames.map(nameKey).includes(nameKey(name))) return { name, isOwner: true };
  const known = people.find(person => nameKey(person.name) === nameKey(name));
  if (known) return { ...known, name };
  let key = nameKey(name);
  while (people.some(person => personKey(person) === key)) key += '\n';
  return key === nameKey(name) ? { name } : { name, key };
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
