import {
  clamp,
  isBlank,
  isBlankRow,
  LIMITS,
  raceExercises,
  rowFrom,
  type Draft,
  type DraftRow,
  type Exercise,
  type Mode,
  type NewId,
} from '@tracker/core';

const DEFAULT_ROUNDS = '3';

/** `after` passes on its work and rest times, which are mostly the same throughout. */
export function blankRow(id: string, after?: DraftRow): DraftRow {
  const row = rowFrom({ id, name: '', kind: 'station' });
  return after ? { ...row, work: after.work, rest: after.rest } : row;
}

export function newDraft(
  mode: Mode,
  name: string,
  raceStations: readonly Exercise[],
  newId: NewId,
): Draft {
  const rows =
    mode === 'race' ? raceExercises(newId, raceStations).map(rowFrom) : [blankRow(newId())];
  return { mode, name, rows, rounds: DEFAULT_ROUNDS, stationPct: 100, runPct: 100 };
}

export function changeRow(
  rows: readonly DraftRow[],
  id: string,
  changesOf: (row: DraftRow) => Partial<DraftRow>,
): DraftRow[] {
  return rows.map(row => (row.id === id ? { ...row, ...changesOf(row) } : row));
}

const NAMES_A_RUN = /(^|\s)(run|running|lauf|laufen)(\s|$)/i;

/** Changing the kind also picks its usual unit, unless a target is typed already. */
export function withKind(row: DraftRow, kind: DraftRow['kind']): Partial<DraftRow> {
  return isBlank(row.target) ? { kind, unit: kind === 'run' ? 'meters' : 'reps' } : { kind };
}

/** "Run" and 400 should not mean 400 reps of a station, so the kind follows such a name until a target is typed. */
export function withName(row: DraftRow, name: string): Partial<DraftRow> {
  const isRun = NAMES_A_RUN.test(name);
  const follows = isRun !== NAMES_A_RUN.test(row.name) && isBlank(row.target);
  return follows ? { name, ...withKind(row, isRun ? 'run' : 'station') } : { name };
}

export function moveRow(rows: readonly DraftRow[], from: number, to: number): DraftRow[] {
  const moved = [...rows];
  moved.splice(clamp(to, 0, rows.length - 1), 0, ...moved.splice(from, 1));
  return moved;
}

export function isFull(rows: readonly DraftRow[]): boolean {
  return rows.length >= LIMITS.exercises;
}

export function duplicateRow(rows: DraftRow[], id: string, copyId: string): DraftRow[] {
  return isFull(rows)
    ? rows
    : rows.flatMap(row => (row.id === id ? [row, { ...row, id: copyId }] : [row]));
}

/** Completes the row being typed in, or else fills a blank row, or else adds one. A typed target is kept. */
export function takeSuggestion(
  rows: DraftRow[],
  suggestion: Exercise,
  typingId: string | undefined,
  newRowId: string,
): DraftRow[] {
  const { name, kind, unit, target } = rowFrom(suggestion);
  const row = rows.find(({ id }) => id === typingId) ?? rows.find(isBlankRow);
  if (row)
    return changeRow(rows, row.id, () =>
      isBlank(row.target) ? { name, kind, unit, target } : { name, kind },
    );
  return isFull(rows)
    ? rows
    : [...rows, { ...blankRow(newRowId, rows.at(-1)), name, kind, unit, target }];
}
