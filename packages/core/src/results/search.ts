import { derivedFrom } from '../collections';
import type { Person } from '../formats/schemas';
import { spellingsOf } from '../input/spelling';
import { nameKey } from '../input/text';
import { hasPerson } from '../plan/people';
import { isRace } from '../plan/race';
import type { Digest } from './digest';

const searchable = (...texts: string[]) => spellingsOf(texts.join('|')).join('|');

const textOf = derivedFrom((digest: Digest) => {
  const { name, note = '', exercises, people } = digest;
  const named = isRace(digest) ? [] : exercises;
  return searchable(name, note, ...named, ...people.map(person => person.name));
});

/** What things are called now, which a digest cannot know. Race exercises go by their slot. */
type Names = { people: readonly Person[]; raceExercises: Readonly<Record<string, string>> };

function matcherFor(word: string, { people, raceExercises }: Names) {
  const spellings = spellingsOf(word);
  const occursIn = (text: string) => spellings.some(spelling => text.includes(spelling));
  const named = people.filter(({ name }) =>
    spellingsOf(name).some(own => spellings.some(spelling => own.startsWith(spelling))),
  );
  const slots = Object.entries(raceExercises).flatMap(([slot, name]) =>
    occursIn(searchable(name)) ? slot : [],
  );
  return (digest: Digest) =>
    occursIn(textOf(digest)) ||
    (isRace(digest) && slots.some(slot => digest.exercises.includes(slot))) ||
    named.some(({ id }) => hasPerson(digest.people, id));
}

/** The workouts in whose name, exercises, people or note every typed word occurs. */
export function searchHistory(history: readonly Digest[], typed: string, names: Names) {
  const matchers = nameKey(typed)
    .split(' ')
    .filter(Boolean)
    .map(word => matcherFor(word, names));
  return history.filter(digest => matchers.every(matches => matches(digest)));
}
