import { derivedFrom } from '../collections';
import { nameKey } from '../input/text';
import { rulesOf } from '../plan/modes';
import type { Digest } from './digest';

/** "Wallballs" finds "Wall balls", and "jose" finds "José". */
const folded = (text: string) =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f -]/g, '');

const textOf = derivedFrom(({ name, note = '', exercises, people }: Digest) =>
  [name, note, ...exercises, ...people.map(person => person.name)].map(folded).join('\n'),
);

/** What the screens call things that a digest holds no word for. */
type Names = { owner: string; raceExercises: readonly string[] };

/** The workouts in whose name, exercises, people or note every typed word occurs. */
export function searchHistory(history: readonly Digest[], typed: string, names: Names) {
  const words = nameKey(typed)
    .split(' ')
    .map(folded)
    .filter(Boolean)
    .map(word => ({
      word,
      isOwner: folded(names.owner) === word,
      isInRaces: names.raceExercises.some(name => folded(name).includes(word)),
    }));
  return history.filter(digest =>
    words.every(
      ({ word, isOwner, isInRaces }) =>
        textOf(digest).includes(word) ||
        (isInRaces && rulesOf(digest).isCourse) ||
        (isOwner && digest.people.some(person => person.isOwner)),
    ),
  );
}
