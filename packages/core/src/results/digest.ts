import { derivedFrom, firstOfEach, sum } from '../collections';
import type { LocalStart, Mode, Person, Scaling, Workout } from '../formats/schemas';
import { demandTextOf, exerciseIdOf } from '../plan/demands';
import { hasPerson, peopleKey } from '../plan/people';
import { runMetersOf, spelledOut } from '../plan/round';
import { isRest, takesItsTime } from '../plan/routine';
import { signatureOf } from '../plan/signature';
import type { Step } from '../plan/steps';
import { isComparable, type Extent } from '../record/breakdown';
import { localMsOf, logOf } from '../record/revision';
import { doubtsOf } from './doubts';
import { hasAllTransitions, resultOf, resultsInClass, type Address, type Result } from './result';
import { reportedIn, type Outcome } from './score';

/** Raise it when a digest's fields or their meaning change; stored ones are then made anew. */
export const DIGEST_VERSION = 6;

type Figures = Extent &
  Outcome &
  Pick<Result, 'kind' | 'personId' | 'people' | 'isCorrected' | 'isConfirmed'> & {
    peopleKey: string;
    /** The time spent training. */
    netMs: number;
    runMeters: number;
    /** By column, of max exercises. */
    amounts?: number[];
    /** By column; 0 where there is no time to set against another. */
    splitsMs: number[];
    /** Where all of them were timed. */
    transitionsMs?: number;
    /** Doubtful whatever the history holds. */
    isImplausible: boolean;
  };

/** What lists and bests need of a result, so that they decode no whole record. `id` is the workout's. */
export type Digest = LocalStart &
  Scaling &
  Figures & {
    id: string;
    templateId?: string;
    name: string;
    note?: string;
    mode: Mode;
    /** Those that anybody began, by `exerciseIdOf`. */
    exercises: string[];
    /** For `demandsIn`. */
    demands: string;
    signature: string;
    hasFixedLength: boolean;
    /** The start before any correction. */
    recordedAt: string;
    isEntered?: true;
    /** Of a class, each result in it. */
    parts?: Figures[];
  };

function byColumn(entries: readonly { step: Step; value?: number }[]): number[] {
  const values: number[] = [];
  for (const { step, value = 0 } of entries) values[step.column] = value;
  return Array.from(values, value => value ?? 0);
}

function figuresOf(result: Result): Figures {
  const {
    kind,
    personId,
    people,
    ms,
    score,
    reached,
    planned,
    cause,
    breakdown,
    splits,
    isCorrected,
    isConfirmed,
  } = result;
  const done = breakdown.splits.filter(({ status }) => status === 'done');
  return {
    kind,
    personId,
    people,
    ms,
    score,
    reached,
    planned,
    cause,
    isCorrected,
    isConfirmed,
    peopleKey: peopleKey(people),
    netMs: breakdown.ms.net,
    runMeters: runMetersOf(done.map(({ step }) => step)),
    splitsMs: byColumn(splits.filter(isComparable).map(({ step, ms: value }) => ({ step, value }))),
    amounts:
      score &&
      byColumn(
        reportedIn(result.workout, splits, people[0]?.id ?? '').filter(
          report => report.kind === 'max',
        ),
      ),
    transitionsMs: hasAllTransitions(result)
      ? sum(splits.map(({ transition }) => transition?.ms ?? 0))
      : undefined,
    isImplausible: doubtsOf(result).length > 0,
  };
}

function exercisesBegunIn(results: readonly Result[]): string[] {
  const begun = [...new Set(results.map(({ breakdown }) => breakdown))]
    .flatMap(({ splits }) => splits)
    .filter(({ part, status }) => part && status !== 'skipped');
  const steps = spelledOut(begun.map(({ step }) => step)).filter(
    step => !step.skipped && !isRest(step),
  );
  return [...new Set(steps.map(({ item }) => exerciseIdOf(item)))];
}

export function digestOf(workout: Workout): Digest {
  const { id, templateId, routine, note, isEntered } = workout;
  const { name, startedAt, utcOffsetMin } = logOf(workout);
  const { mode, stationPct, runPct } = routine;
  const [whole, parts] = [figuresOf(resultOf(workout)), resultsInClass(workout).map(figuresOf)];
  const exercises = exercisesBegunIn([resultOf(workout), ...resultsInClass(workout)]);
  return {
    ...whole,
    id,
    templateId,
    name,
    note,
    mode,
    stationPct,
    runPct,
    startedAt,
    utcOffsetMin,
    isEntered,
    exercises,
    demands: demandTextOf(routine, exercises),
    signature: signatureOf(routine),
    recordedAt: workout.recorded.startedAt,
    hasFixedLength: takesItsTime(routine),
    runMeters: Math.max(...[whole, ...parts].map(({ runMeters }) => runMeters)),
    parts: parts.length > 0 ? parts : undefined,
  };
}

export const addressOf = ({ id, personId }: Digest): Address => ({ workoutId: id, personId });

/** The results in a class, or else the workout's one. */
export const partsOf = derivedFrom(
  (digest: Digest): Digest[] =>
    digest.parts?.map(part => ({
      ...digest,
      ms: undefined,
      cause: undefined,
      parts: undefined,
      ...part,
    })) ?? [digest],
);

/** The history with each class replaced by its people's results. */
export const resultsIn = derivedFrom((history: readonly Digest[]) => history.flatMap(partsOf));

/** The same for lanes, which are what has phases to compare. */
export const lanesIn = derivedFrom((history: readonly Digest[]) =>
  history.flatMap(digest =>
    digest.parts?.some(({ kind }) => kind === 'own') ? partsOf(digest) : digest,
  ),
);

export function digestAt(
  { workoutId, personId }: Address,
  history: readonly Digest[],
): Digest | undefined {
  const whole = history.find(({ id }) => id === workoutId);
  return whole && (partsOf(whole).find(({ people }) => hasPerson(people, personId)) ?? whole);
}

/** Everybody in the history under their latest name, those who trained last first. */
export const peopleIn = derivedFrom((history: readonly Digest[]): Person[] =>
  firstOfEach(
    history.flatMap(({ people }) => people),
    ({ id }) => id,
  ),
);

/** One person's results, and those of their teams. */
export const historyOfPerson = (history: readonly Digest[], personId: string) =>
  resultsIn(history).filter(({ people }) => hasPerson(people, personId));

type Dated = Pick<Digest, 'startedAt' | 'id'>;

export function newestFirst(a: Dated, b: Dated): number {
  if (a.startedAt !== b.startedAt) return a.startedAt < b.startedAt ? 1 : -1;
  return a.id === b.id ? 0 : a.id < b.id ? 1 : -1;
}

/** Newest first by the clock on the spot, which after travel is not the order of the instants. */
export const inLocalOrder = derivedFrom((history: readonly Digest[]) => {
  const isBefore = (a: Digest | undefined, b: Digest) =>
    a !== undefined && a.utcOffsetMin !== b.utcOffsetMin && localMsOf(a) < localMsOf(b);
  // Few are out of place, and those by little, so this is one pass where a sort is many.
  const ordered: Digest[] = [];
  for (const digest of history) {
    let place = ordered.length;
    while (isBefore(ordered[place - 1], digest)) place--;
    ordered.splice(place, 0, digest);
  }
  return ordered;
});
