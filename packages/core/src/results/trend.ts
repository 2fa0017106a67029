import { groupBy, minBy } from '../collections';
import type { Person, Routine, Workout } from '../formats/schemas';
import { peopleKey } from '../plan/people';
import { isRace, scalingKey } from '../plan/race';
import { demandKey, stepsOf, type Step } from '../plan/steps';
import { standingOf } from './bests';
import { newestFirst, resultsIn, type Digest } from './digest';

/** One time that a person finished an exercise. */
export type Effort = { digest: Digest; step: Step; ms: number; isDoubtful: boolean };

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
  const candidates = resultsIn(history).filter(
    digest =>
      digest.peopleKey === key &&
      digest.splitsMs.length > 0 &&
      leagueOf(digest) === leagueOf(routine),
  );
  // Workouts with one signature have the same steps, so only one of them is opened.
  const efforts = [...groupBy(candidates, ({ signature }) => signature).values()]
    .flatMap(alike => {
      const sample = alike.reduce<Workout | undefined>(
        (found, digest) => found ?? open(digest),
        undefined,
      );
      const steps = (sample ? stepsOf(sample.routine) : []).filter(
        other => demandKey(other) === demand,
      );
      if (steps.length === 0) return [];
      return alike.flatMap(digest => {
        const { isDoubtful } = standingOf(digest, history);
        return steps.map((own): Effort => ({
          digest,
          step: own,
          ms: digest.splitsMs[own.index] ?? 0,
          isDoubtful,
        }));
      });
    })
    .filter(({ ms }) => ms > 0)
    .sort((a, b) => newestFirst(a.digest, b.digest) || b.step.index - a.step.index);
  const sound = efforts.filter(({ isDoubtful }) => !isDoubtful).reverse();
  return { efforts, best: minBy(sound, ({ ms }) => ms) };
}
