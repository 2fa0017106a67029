import type { LocalStart, Mode, Scaling, Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { peopleKey, type Person } from '../plan/people';
import { signatureOf } from '../plan/signature';
import { runMetersOf } from '../plan/steps';
import { breakdownOf, type Extent } from '../record/breakdown';
import { resultOf } from '../record/revision';
import { doubtsOf } from './doubts';

/** Raise it when a digest's fields or their meaning change; stored ones are then made anew. */
export const DIGEST_VERSION = 3;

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
    isCorrected: boolean;
    isConfirmed: boolean;
    isEntered?: true;
    /** Doubtful whatever the history holds. */
    isImplausible: boolean;
  };

export function digestOf(workout: Workout): Digest {
  const { id, templateId, routine, participants } = workout;
  const { name, note, startedAt, utcOffsetMin } = resultOf(workout);
  const { mode, stationPct, runPct } = routine;
  const { ms, splits, reached, planned } = breakdownOf(workout);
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
    runMeters: runMetersOf(splits.flatMap(({ step, status }) => (status === 'done' ? step : []))),
    reached,
    planned,
    splitsMs: rulesOf(routine).isCountdown
      ? []
      : splits.map(split => (split.status === 'done' ? split.ms : 0)),
    isCorrected: workout.correction !== undefined,
    isConfirmed: workout.isConfirmed === true,
    ...(workout.isEntered && { isEntered: true }),
    isImplausible: doubtsOf(workout).length > 0,
  };
}

type Dated = Pick<Digest, 'startedAt' | 'id'>;

export function newestFirst(a: Dated, b: Dated): number {
  if (a.startedAt !== b.startedAt) return a.startedAt < b.startedAt ? 1 : -1;
  return a.id === b.id ? 0 : a.id < b.id ? 1 : -1;
}
