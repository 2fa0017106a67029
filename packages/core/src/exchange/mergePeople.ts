import type { Log, Person, Workout } from '../formats/schemas';
import { nameKey } from '../input/text';
import { LIMITS } from '../limits';
import { withPeopleReplaced } from '../record/people';

const withIdOf = (person: Person) => (other: Person) => other.id === person.id;
const withNameOf = (person: Person) => (other: Person) =>
  nameKey(other.name) === nameKey(person.name);

/** Someone who was renamed is not added again, no name is there twice, and nobody here makes way. */
export function withNewPeople(own: readonly Person[], copy: readonly Person[]): Person[] {
  const isKnown = (person: Person) => own.some(withIdOf(person)) || own.some(withNameOf(person));
  return [...own, ...copy.filter(person => !isKnown(person))].slice(0, LIMITS.rememberedPeople);
}

/** Someone who was typed in on both phones has two ids. This phone's stands. */
export function withOwnPeople(own: readonly Person[], copy: readonly Person[]) {
  const onlyHere = own.filter(person => !copy.some(withIdOf(person)));
  const ownIds = new Map(
    copy.flatMap(person => {
      const namesake = !own.some(withIdOf(person)) && onlyHere.find(withNameOf(person));
      return namesake ? [[person.id, namesake.id] as const] : [];
    }),
  );
  const asOwn = (log: Log) =>
    withPeopleReplaced(log, ({ id, name }) => ({ id: ownIds.get(id) ?? id, name }));
  return (workout: Workout): Workout => ({
    ...workout,
    recorded: asOwn(workout.recorded),
    correction: workout.correction && asOwn(workout.correction),
  });
}
