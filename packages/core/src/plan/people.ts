import type { Participant } from '../formats/schemas';
import { nameKey } from '../input/text';

export type Person = Omit<Participant, 'id'>;

/** Equal for one person across workouts. No name is blank, so that is left for the owner. */
export function personKey({ name, isOwner }: Person): string {
  return isOwner ? '' : nameKey(name);
}

/** Equal for the same people in any order. */
export function peopleKey(people: readonly Person[]): string {
  return JSON.stringify(people.map(personKey).sort());
}

export function isOwnerAlone(people: readonly Person[]): boolean {
  return people.every(person => person.isOwner);
}
