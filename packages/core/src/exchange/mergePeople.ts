import type { Person, Workout } from '../formats/schemas';
import { nameKey } from '../input/text';
import { LIMITS } from '../limits';
import { personKey } from '../plan/people';

const withKeyOf = (person: Person) => (other: Person) => personKey(other) === personKey(person);
const withNameOf = (person: Person) => (other: Person) =>
  nameKey(other.name) === nameKey(person.name);

/** Someone who was renamed is not added again, no name is there twice, and nobody here makes way. */
export function withNewPeople(own: readonly Person[], copy: readonly Person[]): Person[] {
  const isKnown = (person: Person) => own.some(withKeyOf(person)) || own.some(withNameOf(person));
  return [...own, ...copy.filter(person => !isKnown(person))].slice(0, LIMITS.rememberedPeople);
}

/** Someone who was renamed on one phone and typed in afresh on the other has two keys. This phone's stands. */
export function withOwnPeople(own: readonly Person[], copy: readonly Person[]) {
  const onlyHere = own.filter(person => !copy.some(withKeyOf(person)));
  const ownKeys = new Map(
    copy.flatMap(person => {
      const namesake = !own.some(withKeyOf(person)) && onlyHere.find(withNameOf(person));
      return namesake ? [[personKey(person), personKey(namesake)] as const] : [];
    }),
  );
  return (workout: Workout): Workout => ({
    ...workout,
    participants: workout.participants.map(person => {
      const key = ownKeys.get(personKey(person));
      return key === undefined ? person : { ...person, key };
    }),
  });
}
