import type { Person, Workout } from '../formats/schemas';
import { previousLike, standingAt } from './bests';
import type { Digest } from './digest';
import { isComplete, resultOf, resultsInClass, type Result } from './result';
import { beats, changeOf, isGain, type Change } from './score';

export type Ranked = {
  person: Person;
  result: Result;
  /** From 1, for those who did it in full. Equal shown times share a place. */
  place?: number;
  /** Against their last like-for-like result. */
  change?: Change;
  isDoubtful: boolean;
};

/** Whether anybody in it has a result of their own. A team has only the one. */
export const hasRanking = (workout: Workout) =>
  resultsInClass(workout).some(({ ms, score }) => (score ?? ms) !== undefined);

const doneOf = ({ splits }: Result) => splits.filter(({ status }) => status === 'done').length;

/** Those who did it in full by time or score, then the others by how far they came. */
export function rankingOf(workout: Workout, history: readonly Digest[]): Ranked[] {
  const entries = resultOf(workout).people.map(person => ({
    person,
    result: resultOf(workout, person.id),
  }));
  const isAhead = (a: Result, b: Result) => isComplete(a) && (!isComplete(b) || beats(a, b));
  return entries
    .map(({ person, result }): Ranked => {
      const { isDoubtful } = standingAt(result, history);
      if (!isComplete(result)) return { person, result, isDoubtful };
      const place =
        entries.filter(other => isComplete(other.result) && isGain(changeOf(other.result, result)))
          .length + 1;
      const last = isDoubtful ? undefined : previousLike(result, history);
      return { person, result, isDoubtful, place, change: last && changeOf(result, last) };
    })
    .sort(
      (a, b) =>
        Number(isAhead(b.result, a.result)) - Number(isAhead(a.result, b.result)) ||
        doneOf(b.result) - doneOf(a.result),
    );
}
