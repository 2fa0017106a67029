import { readOptionalNumber, VALUE_RULE, type Reading } from '../input/text';
import type { Exercise, RoundValue, Session } from '../model';
import type { Progress } from './progress';

type Entries = Pick<Session, 'routine' | 'participants' | 'typed'>;

export type ValueCell = Omit<RoundValue, 'value'>;

export function cellKey({ round, participantId, exerciseId }: ValueCell): string {
  return `${round}/${participantId}/${exerciseId}`;
}

export function readRoundValue(typed: string | undefined): Reading<number | undefined> {
  return readOptionalNumber(typed ?? '', VALUE_RULE);
}

export function cellsOfRound(
  { participants, routine }: Entries,
  round: number,
): (ValueCell & { exercise: Exercise })[] {
  return participants.flatMap(({ id: participantId }) =>
    routine.exercises.map(exercise => ({
      round,
      participantId,
      exerciseId: exercise.id,
      exercise,
    })),
  );
}

/** The rounds whose sheet has been closed. */
export function roundsEntered({ closed }: Progress): number {
  return closed.findLast(span => span.kind === 'sheet')?.step.round ?? 0;
}

export function roundValuesOf(session: Entries, rounds: number): RoundValue[] {
  return Array.from({ length: rounds }, (_, index) => cellsOfRound(session, index + 1))
    .flat()
    .flatMap(({ exercise: _, ...cell }) => {
      const { value } = readRoundValue(session.typed[cellKey(cell)]);
      return value === undefined ? [] : [{ ...cell, value }];
    });
}

/** Text for every blank cell of a round that has a target. */
export function targetsForBlanks(session: Entries, round: number): Session['typed'] {
  const entries = cellsOfRound(session, round).flatMap(cell => {
    const { target } = cell.exercise;
    return target && !session.typed[cellKey(cell)]?.trim()
      ? [[cellKey(cell), String(target.value)] as const]
      : [];
  });
  return Object.fromEntries(entries);
}

export function percentOfTarget(value: number, { target }: Exercise): number | undefined {
  return target && Math.round((value / target.value) * 100);
}
