import { derivedFrom } from '../collections';
import type { Item, Log, Session } from '../formats/schemas';
import {
  isBlank,
  LONGEST_NUMBER,
  readOptionalNumber,
  VALUE_RULE,
  type Reading,
} from '../input/text';
import { peopleOf } from '../plan/people';
import { exercisesOf } from '../plan/routine';

type Entries = Pick<Session, 'routine' | 'lanes' | 'typed'>;

/** `column` is the exercise's place in the routine. */
export type ValueCell = { round: number; participantId: string; column: number };

/** A row is one person's values in one round. */
export function rowKey({ round, participantId }: Omit<ValueCell, 'column'>): string {
  return `${round}/${participantId}`;
}

export function readRoundValue(typed: string | undefined): Reading<number | undefined> {
  return readOptionalNumber(typed ?? '', VALUE_RULE);
}

export function typedIn({ typed }: Pick<Session, 'typed'>, cell: ValueCell): string {
  return typed[rowKey(cell)]?.[cell.column] ?? '';
}

/** Of a huge paste only enough is kept for it to be refused again. */
function storable(typed: string): string {
  const text = typed.trim();
  return text.length > LONGEST_NUMBER ? `${text.slice(0, LONGEST_NUMBER)}…` : text;
}

export function withTyped(session: Session, cell: ValueCell, text: string): Session {
  const row = exercisesOf(session.routine).map((_, column) =>
    column === cell.column ? storable(text) : typedIn(session, { ...cell, column }),
  );
  return { ...session, typed: { ...session.typed, [rowKey(cell)]: row } };
}

/** Writes the target into every blank cell of a round that has one. */
export function withTargetsFilledIn(session: Session, round: number): Session {
  const rows = peopleOf(session.lanes).map(({ id: participantId }) => {
    const row = exercisesOf(session.routine).map(({ target }, column) => {
      const text = typedIn(session, { round, participantId, column });
      return target && isBlank(text) ? String(target.value) : text;
    });
    return [rowKey({ round, participantId }), row] as const;
  });
  return { ...session, typed: { ...session.typed, ...Object.fromEntries(rows) } };
}

function rowsUpTo({ lanes }: Entries, rounds: number) {
  return Array.from({ length: rounds }, (_, index) =>
    peopleOf(lanes).map(({ id }) => ({ round: index + 1, participantId: id })),
  ).flat();
}

const columnRefusedIn = derivedFrom((row: string[]) =>
  row.findIndex(text => readRoundValue(text).problem),
);

export function firstRefusedCell(session: Entries, rounds: number): ValueCell | undefined {
  for (const row of rowsUpTo(session, rounds)) {
    const column = columnRefusedIn(session.typed[rowKey(row)] ?? []);
    if (column >= 0) return { ...row, column };
  }
  return undefined;
}

const valuesIn = derivedFrom((row: string[]) =>
  row.map(text => readRoundValue(text).value ?? null),
);

export function roundValuesOf(session: Entries, rounds: number): Log['values'] {
  const rows = rowsUpTo(session, rounds)
    .map(rowKey)
    .map(key => [key, valuesIn(session.typed[key] ?? [])] as const);
  return Object.fromEntries(rows.filter(([, row]) => row.some(value => value !== null)));
}

/** A value short of its target never reads 100. */
export function percentOfTarget(value: number, { target }: Item): number | undefined {
  if (!target) return undefined;
  const percent = Math.round((value / target.value) * 100);
  return value < target.value ? Math.min(99, percent) : percent;
}
