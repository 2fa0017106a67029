import { groupBy, minBy } from '../collections';
import type { Person, Routine, Workout } from '../formats/schemas';
import { peopleKey } from '../plan/people';
import { isRace, scalingKey } from '../plan/race';
import { demandKey } from '../plan/round';
import { stepsOf, type Step } from '../plan/steps';
import { standingOf } from './bests';
import { newestFirst, resultsIn, type Digest } from './digest';

/** One time that a person finished an exercise. `value` is its milliseconds, or a max exercise's amount. */
export type Effort = { digest: Digest; step: Step; value: number; isDoubtful: boolean };

type Subject = { routine: Routine; step: Step; people: readonly Person[] };
type Open = (digest: Digest) => Workout | undefined;

/** Races keep to their own percentages; all other workouts go together. */
const leagueOf = (entry: Pick<Routine, 'mode' | 'stationPct' | 'runPct'>) =>
  isRace(entry) ? scalingKey(entry) : '';

/** Every time that a person or team did an exercise with this target and load, latest first, and the best of them. */
export function exerciseTrend(
  { routine, step, people }: Subject,
  history: readonly Digest[],
  open: Open,
) {
  const [key, demand] = [peopleKey(people), demandKey(step)];
  const isMax = step.item.maxUnit !== undefined;
  const valuesOf = (digest: Digest) => (isMax ? (digest.amounts ?? []) : digest.splitsMs);
  const candidates = resultsIn(history).filter(
    digest =>
      digest.peopleKey === key &&
      valuesOf(digest).length > 0 &&
      leagueOf(digest) === leagueOf(routine),
  );
  // Workouts with one signature have the same steps, so only the one that got furthest is opened.
  const efforts = [...groupBy(candidates, ({ signature }) => signature).values()]
    .flatMap(alike => {
      const sample = [...alike]
        .sort((a, b) => valuesOf(b).length - valuesOf(a).length)
        .reduce<Workout | undefined>((found, digest) => found ?? open(digest), undefined);
      const steps = (sample ? stepsOf(sample.routine) : []).filter(
        other => demandKey(other) === demand,
      );
      if (steps.length === 0) return [];
      return alike.flatMap(digest => {
        const { isDoubtful } = standingOf(digest, history);
        return steps.map((own): Effort => ({
          digest,
          step: own,
          value: valuesOf(digest)[own.column] ?? 0,
          isDoubtful,
        }));
      });
    })
    .filter(({ value }) => value > 0)
    .sort((a, b) => newestFirst(a.digest, b.digest) || b.step.index - a.step.index);
  const sound = efforts.filter(({ isDoubtful }) => !isDoubtful).reverse();
  return { efforts, best: minBy(sound, ({ value }) => (isMax ? -value : value)) };
}
