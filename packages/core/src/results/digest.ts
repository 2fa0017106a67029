import { derivedFrom, groupBy } from '../collections';
import type { LocalStart, Mode, Person, Scaling, Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { peopleKey, personKey } from '../plan/people';
import { signatureOf } from '../plan/signature';
import { runMetersOf } from '../plan/steps';
import { breakdownOf, type Extent } from '../record/breakdown';
import { personalWorkouts } from '../record/personal';
import { resultOf } from '../record/revision';
import { doubtsOf } from './doubts';
import { personResults } from './group';

/** Raise it when a digest's fields or their meaning change; stored ones are then made anew. */
export const DIGEST_VERSION = 4;

/** What lists and bests need of a workout, so that they decode no whole record. */
export type Digest = LocalStart &
  Scaling &
  Extent & {
    id: string;
    templateId?: string;
    name: string;
    note?: string;
    mode: Mode;
    /** Their distinct names. None for a race, whose names depend on the language. */
    exercises: string[];
    people: Person[];
    peopleKey: string;
    signature: string;
    totalMs: number;
    netMs: number;
    runMeters: number;
    /** By step; 0 where it was not finished. None for a countdown. */
    splitsMs: number[];
    /** By person, in a group with shared phases. */
    finishesMs?: (number | null)[];
    /** Only the finish was timed. */
    isUnsplit?: true;
    /** Of a class at their own pace, each person's result. */
    personal?: Digest[];
    isCorrected: boolean;
    isConfirmed: boolean;
    isEntered?: true;
    /** Doubtful whatever the history holds. */
    isImplausible: boolean;
  };

export function digestOf(workout: Workout): Digest {
  const { id, templateId, routine, participants, ownPace } = workout;
  const { name, note, startedAt, utcOffsetMin } = resultOf(workout);
  const { mode, stationPct, runPct } = routine;
  const { ms, splits, whole, reached, planned } = breakdownOf(workout);
  const done = splits.filter(({ status }) => (whole?.status ?? status) === 'done');
  const personal = personalWorkouts(workout).map(digestOf);
  return {
    id,
    ...(templateId && { templateId }),
    name,
    ...(note && { note }),
    mode,
    exercises: [...new Set(routine.exercises.flatMap(({ name, slot }) => (slot ? [] : name)))],
    stationPct,
    runPct,
    startedAt,
    utcOffsetMin,
    people: participants.map(({ id: _, ...person }) => person),
    peopleKey: peopleKey(participants),
    signature: signatureOf(routine),
    totalMs: ms.total,
    netMs: ms.net,
    runMeters: Math.max(
      runMetersOf(done.map(({ step }) => step)),
      ...personal.map(own => own.runMeters),
    ),
    reached,
    planned,
    splitsMs:
      rulesOf(routine).isCountdown || ownPace
        ? []
        : splits.map(split => (split.status === 'done' ? split.ms : 0)),
    ...(whole && { isUnsplit: true }),
    ...(ownPace
      ? { personal }
      : participants.length > 1 && {
          finishesMs: personResults(workout).map(({ finishMs }) => finishMs ?? null),
        }),
    isCorrected: workout.correction !== undefined,
    isConfirmed: workout.isConfirmed === true,
    ...(workout.isEntered && { isEntered: true }),
    isImplausible: doubtsOf(workout).length > 0,
  };
}

/** The history with each class at their own pace replaced by its people's results. */
export const resultsIn = derivedFrom((history: readonly Digest[]) =>
  history.flatMap(digest => digest.personal ?? digest),
);

/** Everybody in the history under their latest name, those who trained last first. */
export const peopleIn = derivedFrom((history: readonly Digest[]): Person[] =>
  [
    ...groupBy(
      history.flatMap(({ people }) => people),
      personKey,
    ).values(),
  ].flatMap(same => same.slice(0, 1)),
);

/** One person's own results, and the groups that they were in. */
export function historyOfPerson(history: readonly Digest[], key: string): Digest[] {
  return resultsIn(history).filter(({ people }) =>
    people.some(person => personKey(person) === key),
  );
}

type Dated = Pick<Digest, 'startedAt' | 'id'>;

export function newestFirst(a: Dated, b: Dated): number {
  if (a.startedAt !== b.startedAt) return a.startedAt < b.startedAt ? 1 : -1;
  return a.id === b.id ? 0 : a.id < b.id ? 1 : -1;
}
