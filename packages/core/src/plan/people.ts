import type { Person } from '../formats/schemas';
import { nameKey } from '../input/text';

/** No name is blank, so that is left for the owner. */
export const OWNER_KEY = '';

/** Equal for one person across workouts. */
export function personKey({ name, isOwner, key }: Person): string {
  return isOwner ? OWNER_KEY : (key ?? nameKey(name));
}

/** Equal for the same people in any order. */
export function peopleKey(people: readonly Person[]): string {
  return JSON.stringify(people.map(personKey).sort());
}

export function isOwnerAlone(people: readonly Person[]): boolean {
  return people.every(person => person.isOwner);
}
