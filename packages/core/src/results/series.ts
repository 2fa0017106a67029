import { derivedFrom, groupBy } from '../collections';

import { canBeBest, isSound, type Timed } from './bests';
import { historyOfPerson, resultsIn, type Digest } from './digest';
import { beats } from './score';
import { effortsByExercise, type Effort, type Synonyms } from './trend';

/** One person's or team's attempts at one piece of work, latest first. */
export type Series = {
  attempts: readonly Digest[];
  /** Those done in full and beyond doubt, oldest first. */
  sound: Timed[];
  best: Timed | undefined;
};

const NONE: readonly Digest[] = [];

const resultsByWork = derivedFrom((history: readonly Digest[]) =>
  groupBy(resultsIn(history), ({ signature }) => signature),
);

/** Everybody's, latest first. `work` is a routine's signature, so a race with other loads is other work. */
export const resultsAt = (work: string, history: readonly Digest[]): readonly Digest[] =>
  resultsByWork(history).get(work) ?? NONE;

/** The same results by `peopleKey`, those who trained last first. */
export const byPeople = derivedFrom((results: readonly Digest[]) =>
  groupBy(results, ({ peopleKey }) => peopleKey),
);

/** A class counts once. */
export const workoutCountOf = (results: readonly Digest[]) =>
  new Set(results.map(({ id }) => id)).size;

export function seriesOf(attempts: readonly Digest[], history: readonly Digest[]): Series {
  const sound = attempts.filter(digest => isSound(digest, history)).reverse();
  const best = sound
    .filter(canBeBest)
    .reduce<Timed | undefined>(
      (held, next) => (held && !beats(next, held) ? held : next),
      undefined,
    );
  return { attempts, sound, best };
}

export const seriesAt = (work: string, whose: string, history: readonly Digest[]) =>
  seriesOf(byPeople(resultsAt(work, history)).get(whose) ?? NONE, history);

/** What is worth comparing: the first, the best and the latest. Without two sound ones, the latest two. */
export function landmarksOf({ attempts, sound, best }: Series): Digest[] {
  if (sound.length < 2) return attempts.slice(0, 2);
  return sound.filter(digest => [sound[0], best, sound.at(-1)].includes(digest));
}

/** Sizes to draw, larger for more time or a higher score. Extra reps are a fraction of a round. */
export function sizesOf(results: readonly Timed[]): number[] {
  const mostExtra = results.reduce((most, { score }) => Math.max(most, score?.amount ?? 0), 0);
  return results.map(({ ms, score }) => {
    if (!score) return ms / 1000;
    return score.rounds === undefined
      ? score.amount
      : score.rounds + score.amount / (mostExtra + 1);
  });
}

const isRepeated = (efforts: readonly Effort[]) => efforts[0]?.digest !== efforts.at(-1)?.digest;

/** A repeated workout of this one exercise already says it all. */
const isWholeWorkout = (efforts: readonly Effort[]) =>
  isRepeated(efforts) &&
  efforts.every(
    ({ digest }) =>
      digest.planned === 1 &&
      digest.splitsMs.length <= 1 &&
      digest.signature === efforts[0]?.digest.signature,
  );

/**
 * What one person and their teams have to show, what was done last first: the workouts that they
 * repeated, and their exercises, with the repeated ones ahead.
 */
export function overviewOf(personId: string, history: readonly Digest[], synonyms: Synonyms) {
  const own = historyOfPerson(history, personId);
  const workouts = [...groupBy(own, digest => digest.signature + digest.peopleKey).values()].filter(
    attempts => attempts.length > 1,
  );
  const exercises = [...byPeople(own).values()]
    .flatMap(results => [...effortsByExercise(results, history, synonyms).values()])
    .filter(efforts => efforts.length > 0 && !isWholeWorkout(efforts));
  return {
    workouts,
    exercises: [
      ...exercises.filter(isRepeated),
      ...exercises.filter(efforts => !isRepeated(efforts)),
    ],
  };
}
