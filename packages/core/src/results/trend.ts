import { groupBy, minBy } from '../collections';
import type { Person, Routine, Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { personKey } from '../plan/people';
import { scalingKey } from '../plan/race';
import { demandKey, stepsOf, type Step } from '../plan/steps';
import { standingOf } from './bests';
import { historyOfPerson, newestFirst, type Digest } from './digest';
import { personResults } from './group';

/** One time that a person finished an exercise. */
export type Effort = { digest: Digest; step: Step; ms: number; isDoubtful: boolean };

type Subject = { routine: Routine; step: Step; person: Person };
type Open = (digest: Digest) => Workout | undefined;

/** Races keep to their own percentages; all other workouts go together. */
const leagueOf = (entry: Pick<Routine, 'mode' | 'stationPct' | 'runPct'>) =>
  rulesOf(entry).isCourse ? scalingKey(entry) : '';

/** By step. A digest has them for someone who was alone; in a group they are the marks. */
function splitsMsOf(digest: Digest, key: string, open: Open): readonly number[] {
  if (digest.people.length === 1) return digest.splitsMs;
  const workout = open(digest);
  const own =
    workout && personResults(workout).find(result => personKey(result.participant) === key);
  const splitsMs: number[] = [];
  for (const { split, ms = 0 } of own?.splits ?? []) splitsMs[split.step.index] = ms;
  return splitsMs;
}

/** Every time that a person did an exercise with this target and load, latest first, and the best of them. */
export function exerciseTrend(
  { routine, step, person }: Subject,
  history: readonly Digest[],
  open: Open,
) {
  const [key, demand] = [personKey(person), demandKey(step)];
  const candidates = historyOfPerson(history, key).filter(
    digest => digest.splitsMs.length > 0 && leagueOf(digest) === leagueOf(routine),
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
        const splitsMs = splitsMsOf(digest, key, open);
        const { isDoubtful } = standingOf(digest.id, history);
        return steps.map((own): Effort => ({
          digest,
          step: own,
          ms: splitsMs[own.index] ?? 0,
          isDoubtful,
        }));
      });
    })
    .filter(({ ms }) => ms > 0)
    .sort((a, b) => newestFirst(a.digest, b.digest) || b.step.index - a.step.index);
  const sound = efforts.filter(({ isDoubtful }) => !isDoubtful).reverse();
  return { efforts, best: minBy(sound, ({ ms }) => ms) };
}
