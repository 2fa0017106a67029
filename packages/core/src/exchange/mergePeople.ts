import { firstOfEach } from '../collections';

import type { Preferences } from '../formats/records';
import type { RememberedPerson } from '../formats/schemas';
import { distinctName, nameKey } from '../input/text';
import { LIMITS } from '../limits';
import { idsInKey, isOwner, peopleKey } from '../plan/people';
import { laterOf } from './lineage';

export type PeopleMerge = {
  people: RememberedPerson[];
  /** How many are new or renamed. */
  changed: number;
  /** The names here of those whom both sides renamed. */
  conflicts: string[];
};

/** `copy` has this phone's ids. Renames travel, nobody here makes way, and no name is there twice. */
export function mergePeople(
  own: readonly RememberedPerson[],
  copy: readonly RememberedPerson[],
  prefersCopy = false,
): PeopleMerge {
  const conflicts: string[] = [];
  const renamed = own.map(person => {
    // Two in the file may have been joined here.
    const other = copy.find(
      ({ id, renames }) => id === person.id && laterOf(person.renames, renames) !== 'own',
    );
    const later = laterOf(person.renames, other?.renames);
    const isConflict = later === 'neither' && person.name !== other?.name;
    if (isConflict) conflicts.push(person.name);
    return other && (later === 'copy' || (isConflict && prefersCopy)) ? other : person;
  });
  const people = firstOfEach([...renamed, ...copy], ({ id }) => id)
    .filter(person => !isOwner(person))
    .slice(0, LIMITS.rememberedPeople);
  const names = people.filter(person => own.includes(person)).map(({ name }) => name);
  const changed = people.length - names.length;
  function withFreeName(person: RememberedPerson): RememberedPerson {
    const isTaken = names.map(nameKey).includes(nameKey(person.name));
    const name = isTaken ? distinctName(person.name, names, LIMITS.participantName) : person.name;
    names.push(name);
    return { ...person, name };
  }
  return {
    people: people.map(person => (own.includes(person) ? person : withFreeName(person))),
    changed,
    conflicts,
  };
}

/** The goals and the last group under other ids. Where two goals come to be one person's, theirs from before stays. */
export function withIdsReplaced(
  { raceGoals, lastGroup }: Preferences,
  idFor: (id: string) => string,
): Pick<Preferences, 'raceGoals' | 'lastGroup'> {
  const goals = Object.entries(raceGoals).map(([key, goal]) => {
    const newKey = peopleKey(idsInKey(key).map(id => ({ id: idFor(id) })));
    return { newKey, goal, hasStayed: newKey === key };
  });
  goals.sort((a, b) => Number(a.hasStayed) - Number(b.hasStayed));
  return {
    raceGoals: Object.fromEntries(goals.map(({ newKey, goal }) => [newKey, goal])),
    lastGroup: [...new Set(lastGroup.map(idFor))],
  };
}

/** The name that stays comes after all that the other had, so that no backup brings one of those back. */
export function withoutJoined(
  people: readonly RememberedPerson[],
  fromId: string,
  intoId: string,
): RememberedPerson[] {
  const earlier = people.find(({ id }) => id === fromId)?.renames;
  return people
    .filter(({ id }) => id !== fromId)
    .map(person =>
      person.id === intoId && earlier
        ? { ...person, renames: [...earlier, ...(person.renames ?? [])] }
        : person,
    );
}
