import { derivedFrom, memoised, minBy } from '../collections';
import type { Person } from '../formats/schemas';
import { bareSpelling } from '../input/spelling';
import { demandOf, demandsIn, type Demand } from '../plan/demands';
import { peopleKey } from '../plan/people';
import { isRace, slotName } from '../plan/race';
import type { Step } from '../plan/steps';
import { standingOf } from './bests';
import { resultsIn, type Digest } from './digest';

/** One time that a person finished an exercise. `value` is its milliseconds, or a max exercise's amount. */
export type Effort = { digest: Digest; column: number; value: number; isDoubtful: boolean };

/** The efforts at one exercise, latest first. */
export type Trend = {
  efforts: Effort[];
  /** Those beyond doubt, oldest first. */
  sound: Effort[];
  best: Effort | undefined;
};

/** The names that are one exercise, such as those of several languages. */
export type Synonyms = readonly (readonly string[])[];

/** A time of 0 stands for none, and so does an amount of 0. */
function effortIn(digest: Digest, column: number, isDoubtful: boolean): Effort | undefined {
  const value = digest.splitsMs[column] || digest.amounts?.[column];
  return value ? { digest, column, value, isDoubtful } : undefined;
}

export const isAmount = ({ digest, column }: Effort) => !digest.splitsMs[column];

/** Less time is better, and more of an amount. Of equal ones the first is the best. */
export function trendOf(efforts: Effort[]): Trend {
  const sound = efforts.filter(({ isDoubtful }) => !isDoubtful).reverse();
  const best = minBy(sound, effort => (isAmount(effort) ? -effort.value : effort.value));
  return { efforts, sound, best };
}

/** One step over several attempts at its workout. */
export const stepTrend = (
  { column }: Step,
  attempts: readonly Digest[],
  history: readonly Digest[],
) =>
  trendOf(
    attempts.flatMap(
      digest => effortIn(digest, column, standingOf(digest, history).isDoubtful) ?? [],
    ),
  );

const commonNameIn = derivedFrom((synonyms: Synonyms) => {
  const common = new Map(
    synonyms.flatMap(names =>
      names.map(name => [bareSpelling(name), bareSpelling(names[0] ?? name)]),
    ),
  );
  return memoised((name: string) => common.get(bareSpelling(name)) ?? bareSpelling(name));
});

function keyOf({ exercises, amount }: Demand, areSlots: boolean, synonyms: Synonyms): string {
  const names = areSlots ? exercises.map(slotName) : exercises;
  return `${names.map(commonNameIn(synonyms)).join()} ${amount}`;
}

/** By exercise with its amount and load, latest first: the efforts in these results. */
export function effortsByExercise(
  results: readonly Digest[],
  history: readonly Digest[],
  synonyms: Synonyms,
): Map<string, Effort[]> {
  const exercises = new Map<string, Effort[]>();
  const effortsAt = memoised((_key: string): Effort[] => [], exercises);
  // Once for each routine, since this passes over every split of the history.
  const layouts = new Map<string, { column: number; efforts: Effort[] }[]>();
  function layoutOf(digest: Digest) {
    const routine = `${digest.mode} ${digest.demands} ${digest.exercises.join()}`;
    const layout =
      layouts.get(routine) ??
      demandsIn(digest.demands, digest.exercises)
        .flatMap(demand => {
          const efforts = effortsAt(keyOf(demand, isRace(digest), synonyms));
          return demand.columns.map(column => ({ column, efforts }));
        })
        .sort((a, b) => b.column - a.column);
    layouts.set(routine, layout);
    return layout;
  }
  for (const digest of results) {
    const { isDoubtful } = standingOf(digest, history);
    for (const { column, efforts } of layoutOf(digest)) {
      const effort = effortIn(digest, column, isDoubtful);
      if (effort) efforts.push(effort);
    }
  }
  return exercises;
}

/** Every time that a person or team did an exercise with this amount and load, in whatever workout. */
export function exerciseTrend(
  { step, people }: { step: Step; people: readonly Person[] },
  history: readonly Digest[],
  synonyms: Synonyms,
): Trend {
  const whose = peopleKey(people);
  const own = resultsIn(history).filter(digest => digest.peopleKey === whose);
  const key = keyOf(demandOf(step), step.item.slot !== undefined, synonyms);
  return trendOf(effortsByExercise(own, history, synonyms).get(key) ?? []);
}
