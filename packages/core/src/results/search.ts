import { derivedFrom } from '../collections';
import type { Person } from '../formats/schemas';
import { nameKey } from '../input/text';
import { hasPerson } from '../plan/people';
import { isRace } from '../plan/race';
import type { Digest } from './digest';

/** "Wallballs" finds "Wall balls", and "jose" finds "José". */
const folded = (text: string) =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f -]/g, '');

const textOf = derivedFrom(({ name, note = '', exercises, people }: Digest) =>
  [name, note, ...exercises, ...people.map(person => person.name)].map(folded).join('\n'),
);

/** What things are called now, which a digest cannot know. */
type Names = { people: readonly Person[]; raceExercises: readonly string[] };

/** The workouts in whose name, exercises, people or note every typed word occurs. */
export function searchHistory(history: readonly Digest[], typed: string, names: Names) {
  const words = nameKey(typed)
    .split(' ')
    .map(folded)
    .filter(Boolean)
    .map(word => ({
      word,
      named: names.people.filter(({ name }) => folded(name).startsWith(word)),
      isInRaces: names.raceExercises.some(name => folded(name).includes(word)),
    }));
  return history.filter(digest =>
    words.every(
      ({ word, named, isInRaces }) =>
        textOf(digest).includes(word) ||
        (isInRaces && isRace(digest)) ||
        named.some(({ id }) => hasPerson(digest.people, id)),
    ),
  );
}
