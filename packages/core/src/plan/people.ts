import * as v from 'valibot';
import { derivedFrom } from '../collections';
import { parsed, parseJson } from '../formats/format';
import type { Lane, Person } from '../formats/schemas';

/** The phone's owner, whom each language calls by its own word. */
export const OWNER_ID = 'Me';

export const isOwner = ({ id }: Person) => id === OWNER_ID;

export const isOwnerAlone = (people: readonly Person[]) => people.every(isOwner);

/** One person who is not the owner, and so is named wherever the owner goes without saying. */
export const isSomeoneElse = (people: readonly Person[]) =>
  people.length === 1 && !isOwnerAlone(people);

export const hasPerson = (people: readonly Person[], personId: string | undefined) =>
  people.some(({ id }) => id === personId);

/** Equal for the same people in any order. */
export const peopleKey = (people: readonly Pick<Person, 'id'>[]) =>
  JSON.stringify(people.map(({ id }) => id).sort());

export const idsInKey = (key: string) => parsed(v.array(v.string()), parseJson(key)) ?? [];

export const peopleOf = derivedFrom((lanes: readonly Lane[]) =>
  lanes.flatMap(({ people }) => people),
);

export const laneIndexOf = (lanes: readonly Lane[], personId: string) =>
  lanes.findIndex(({ people }) => hasPerson(people, personId));
