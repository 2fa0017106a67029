import { derivedFrom } from '../collections';
import type { Item, Log, Routine, Session, Workout } from '../formats/schemas';
import {
  isBlank,
  LONGEST_NUMBER,
  readOptionalNumber,
  VALUE_RULE,
  type Reading,
} from '../input/text';
import { isCounted } from '../input/units';
import { peopleOf } from '../plan/people';
import { reportsOf, valueColumnCount, type Report } from '../plan/reports';
import { exercisesOf } from '../plan/routine';
import type { LaneProgress } from './lane';
import { spansBackFrom } from './spans';

type Entries = Pick<Session, 'routine' | 'lanes' | 'typed'>;

/** `column` is the exercise's place in the routine. */
export type ValueCell = { round: number; participantId: string; column: number };

/** A row is one person's values in one round. */
export function rowKey({ round, participantId }: Omit<ValueCell, 'column'>): string {
  return `${round}/${participantId}`;
}

/** The columns after the exercises are counts. */
export function readRoundValue(
  typed: string | undefined,
  routine: Routine,
  column: number,
): Reading<number | undefined> {
  const item = exercisesOf(routine)[column];
  const hasThousands = !item || isCounted(item.maxUnit ?? item.target?.unit);
  return readOptionalNumber(typed ?? '', { ...VALUE_RULE, hasThousands, whole: !item });
}

export const readingsIn = derivedFrom((routine: Routine) =>
  derivedFrom((row: string[]) => {
    const readings = row.map((text, column) => readRoundValue(text, routine, column));
    const refusedColumn = readings.findIndex(({ problem }) => problem);
    return {
      values: readings.map(({ value }) => value ?? null),
      refusedColumn,
      problem: readings[refusedColumn]?.problem,
    };
  }),
);

export function typedIn({ typed }: Pick<Session, 'typed'>, cell: ValueCell): string {
  return typed[rowKey(cell)]?.[cell.column] ?? '';
}

/** Of a huge paste only enough is kept for it to be refused again. */
function storable(typed: string): string {
  const text = typed.trim();
  return text.length > LONGEST_NUMBER ? `${text.slice(0, LONGEST_NUMBER)}…` : text;
}

export function withTyped(session: Session, cell: ValueCell, text: string): Session {
  const row = Array.from({ length: valueColumnCount(session.routine) }, (_, column) =>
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

export function firstRefusedCell(session: Entries, rounds: number): ValueCell | undefined {
  for (const row of rowsUpTo(session, rounds)) {
    const column = readingsIn(session.routine)(session.typed[rowKey(row)] ?? []).refusedColumn;
    if (column >= 0) return { ...row, column };
  }
  return undefined;
}

export function roundValuesOf(session: Entries, rounds: number): Log['values'] {
  const rows = rowsUpTo(session, rounds)
    .map(rowKey)
    .map(key => [key, readingsIn(session.routine)(session.typed[key] ?? []).values] as const);
  return Object.fromEntries(rows.filter(([, row]) => row.some(value => value !== null)));
}

/** A value short of its target never reads 100. */
export function percentOfTarget(value: number, { target }: Item): number | undefined {
  if (!target) return undefined;
  const percent = Math.round((value / target.value) * 100);
  return value < target.value ? Math.min(99, percent) : percent;
}

export const valueIn = (values: Log['values'], cell: ValueCell) =>
  values[rowKey(cell)]?.[cell.column] ?? undefined;

/** A session that goes on after it was completed takes along what was added to its workout meanwhile. */
export function withAdditions(
  session: Session,
  { note, recorded, correction = recorded }: Workout,
): Session {
  const rows = Object.entries(correction.values).map(
    ([key, row]) => [key, row.map(value => String(value ?? ''))] as const,
  );
  return {
    ...session,
    note,
    typed: correction === recorded ? session.typed : Object.fromEntries(rows),
  };
}

/** All that there is to report so far, in the order of the workout. */
export function reportsSoFar({ routine }: Session, lanes: readonly LaneProgress[]): Report[] {
  const steps = new Set(
    lanes
      .flatMap(({ last }) => spansBackFrom(last, ({ kind }) => kind === 'phase'))
      .map(({ step }) => step),
  );
  return [...steps]
    .sort((a, b) => a.index - b.index)
    .flatMap(step => reportsOf(routine, step))
    .filter(({ kind }) => kind !== 'rounds');
}

export function withValue(
  values: Log['values'],
  routine: Routine,
  cell: ValueCell,
  value: number | undefined,
): Log['values'] {
  const { [rowKey(cell)]: before, ...others } = values;
  const row = Array.from(
    { length: valueColumnCount(routine) },
    (_, column) => (column === cell.column ? value : before?.[column]) ?? null,
  );
  return row.some(amount => amount !== null) ? { ...values, [rowKey(cell)]: row } : others;
}
