import { firstOfEach, groupBy } from '../collections';
import type { Preferences } from '../formats/records';
import type { Person } from '../formats/schemas';
import { nameKey } from '../input/text';
import { isOwner, OWNER_ID } from '../plan/people';

/** What one phone knows of people. */
export type Circle = Pick<Preferences, 'people' | 'aliases' | 'phoneId'> & {
  /** Everybody in its workouts, under their latest name. */
  pastPeople: readonly Person[];
};

export type Identities = {
  /** Who someone in the file is here. */
  personFor: (person: Person) => Person;
  aliases: Preferences['aliases'];
};

const everybodyIn = ({ people, pastPeople }: Circle) =>
  firstOfEach([...people, ...pastPeople], ({ id }) => id).filter(person => !isOwner(person));

/**
 * By id, then by name. `owner` is who the file's "Me" is here.
 * Two people who `haveMet` in a workout never become one.
 */
export function identifyPeople(
  own: Circle,
  copy: Circle,
  owner: Person,
  haveMet: (a: string, b: string) => boolean,
): Identities {
  const [here, there] = [everybodyIn(own), everybodyIn(copy)];
  const known = new Map([
    ...Object.entries(own.aliases),
    ...here.map(({ id }) => [id, id] as const),
    [own.phoneId ?? '', OWNER_ID],
  ]);
  const idsOf = (id: string) => [
    id === OWNER_ID ? (copy.phoneId ?? '') : id,
    ...Object.keys(copy.aliases).filter(alias => copy.aliases[alias] === id),
  ];
  const found = new Map([[OWNER_ID, owner.id]]);
  const takenBy = (ownId: string) => [...found.keys()].filter(id => found.get(id) === ownId);
  function match(candidatesFor: (person: Person) => (string | undefined)[]) {
    for (const person of there.filter(({ id }) => !found.has(id))) {
      const ownId = candidatesFor(person).find(
        id => id && !takenBy(id).some(other => haveMet(other, person.id)),
      );
      if (ownId) found.set(person.id, ownId);
    }
  }
  match(({ id }) => (known.get(id) === id ? [id] : []));
  match(({ id }) => idsOf(id).map(other => known.get(other)));
  const namesakes = groupBy(here, ({ name }) => nameKey(name));
  match(({ name }) =>
    (namesakes.get(nameKey(name)) ?? []).map(({ id }) => id).filter(id => takenBy(id).length === 0),
  );
  match(({ id }) => [id, `${id}~`]);

  const aliases = { ...own.aliases };
  for (const [id, ownId] of found)
    for (const alias of idsOf(id))
      if (
        alias !== ownId &&
        (!known.has(alias) || (alias === copy.phoneId && alias !== own.phoneId))
      )
        aliases[alias] = ownId;
  return {
    aliases,
    personFor: person => ({
      id: found.get(person.id) ?? person.id,
      name: isOwner(person) && !isOwner(owner) ? owner.name : person.name,
    }),
  };
}
