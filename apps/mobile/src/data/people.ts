import { identifyPeople } from '@tracker/core/exchange/identifyPeople';
import { withIdsReplaced, withoutJoined } from '@tracker/core/exchange/mergePeople';
import type { Backup } from '@tracker/core/exchange/readBackup';
import { defaultPreferences } from '@tracker/core/formats/records';
import type { Person, Workout } from '@tracker/core/formats/schemas';
import { hasPerson, OWNER_ID } from '@tracker/core/plan/people';
import { lineUpsOf, withPeopleKnownAs } from '@tracker/core/record/people';
import { newestFirst, peopleIn } from '@tracker/core/results/digest';
import type { Database } from './database';

const haveMetIn = (workout: Workout, ...ids: string[]) =>
  lineUpsOf(workout).some(people => ids.every(id => hasPerson(people, id)));

/** Who a backup's "Me" is here, where there is no need to ask: this phone made it, has no workouts, or has restored it before. */
export function knownOwnerId(
  { workouts, preferences }: Database,
  backup: Backup,
): string | undefined {
  const { phoneId, aliases } = preferences.read();
  const madeBy = backup.preferences?.phoneId ?? '';
  if (madeBy === phoneId || workouts.list().length === 0) return OWNER_ID;
  return [...backup.workouts.keys()].every(workouts.has) ? aliases[madeBy] : undefined;
}

/** Who the people in a backup are here, and its preferences in their terms. */
export function peopleOfBackup({ workouts, preferences }: Database, backup: Backup, owner: Person) {
  const copy = backup.preferences ?? defaultPreferences();
  const copies = [...backup.workouts.values()].sort((a, b) =>
    newestFirst({ ...a.recorded, id: a.id }, { ...b.recorded, id: b.id }),
  );
  const { personFor, aliases } = identifyPeople(
    { ...preferences.read(), pastPeople: peopleIn(workouts.list()) },
    { ...copy, pastPeople: copies.flatMap(lineUpsOf).flat() },
    owner,
    (...ids) => copies.some(workout => haveMetIn(workout, ...ids)),
  );
  const people = [...copy.people.map(person => ({ ...person, ...personFor(person) })), owner];
  const translated = {
    ...copy,
    ...withIdsReplaced(copy, id => personFor({ id, name: '' }).id),
    people,
    aliases,
  };
  return { personFor, preferences: translated };
}

/**
 * Gives all that is one person's to another. False if they were in a workout together.
 * The person goes last, so that a kill leaves them to be joined again.
 */
export function joinPeople(
  { workouts, preferences }: Database,
  fromId: string,
  intoId: string,
): boolean {
  // A correction may have taken them out of a workout that was recorded for them.
  const theirs = workouts
    .list()
    .filter(({ people, isCorrected }) => isCorrected || hasPerson(people, fromId))
    .flatMap(({ id }) => workouts.read(id) ?? [])
    .filter(workout => haveMetIn(workout, fromId));
  if (theirs.some(workout => haveMetIn(workout, fromId, intoId))) return false;
  const idFor = (id: string) => (id === fromId ? intoId : id);
  for (const workout of theirs)
    workouts.save(withPeopleKnownAs(workout, ({ id, name }) => ({ id: idFor(id), name })));
  const before = preferences.read();
  const aliases = Object.entries({ ...before.aliases, [fromId]: intoId }).map(
    ([alias, id]) => [alias, idFor(id)] as const,
  );
  preferences.write({
    ...before,
    ...withIdsReplaced(before, idFor),
    people: withoutJoined(before.people, fromId, intoId),
    aliases: Object.fromEntries(aliases),
  });
  return true;
}
