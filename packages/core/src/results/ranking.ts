import type { Person, Workout } from '../formats/schemas';
import { wholeSeconds } from '../seconds';
import { previousLike, standingAt } from './bests';
import type { Digest } from './digest';
import { isComplete, resultOf, type Result } from './result';

export type Ranked = {
  person: Person;
  result: Result;
  /** From 1, for those who did it in full. Equal shown times share a place. */
  place?: number;
  /** Seconds against their last like-for-like result. */
  change?: number;
  isDoubtful: boolean;
};

const doneOf = ({ splits }: Result) => splits.filter(({ status }) => status === 'done').length;

/** Those who did it in full by time, then the others by how far they came. */
export function rankingOf(workout: Workout, history: readonly Digest[]): Ranked[] {
  const entries = resultOf(workout).people.map(person => ({
    person,
    result: resultOf(workout, person.id),
  }));
  const fullMs = (result: Result) => (isComplete(result) ? result.ms : Infinity);
  return entries
    .map(({ person, result }): Ranked => {
      const { isDoubtful } = standingAt(result, history);
      if (!isComplete(result)) return { person, result, isDoubtful };
      const seconds = wholeSeconds(result.ms);
      const place =
        entries.filter(other => wholeSeconds(fullMs(other.result)) < seconds).length + 1;
      const last = isDoubtful ? undefined : previousLike(result, history);
      return { person, result, isDoubtful, place, change: last && seconds - wholeSeconds(last.ms) };
    })
    .sort((a, b) => fullMs(a.result) - fullMs(b.result) || doneOf(b.result) - doneOf(a.result));
}
