import { clamp } from '../collections';
import type { Draft, DraftRow } from '../formats/draftSchemas';
import { UNITS, type Item, type Mode, type Routine } from '../formats/schemas';
import { isBlank, nameKey } from '../input/text';
import { LIMITS } from '../limits';
import { isRace, raceExercises } from '../plan/race';
import { isBlankRow, rowFrom, usualUnit } from './draft';
import { FORMS } from './forms';

const usualRounds = (mode: Mode) => String(FORMS[mode].usualRounds);

/** `after` passes on its work and rest times, which are mostly the same throughout. */
export function blankRow(id: string, after?: DraftRow): DraftRow {
  const row = rowFrom({ id, name: '', kind: 'station' });
  return after ? { ...row, work: after.work, rest: after.rest } : row;
}

export function newDraft(
  mode: Mode,
  name: string,
  lastRace: Pick<Routine, 'division'> & { exercises: readonly Item[] },
  newId: () => string,
): Draft {
  const blank = { mode, name, rounds: usualRounds(mode), stationPct: 100, runPct: 100 };
  return isRace(blank)
    ? {
        ...blank,
        division: lastRace.division,
        awaitsLoads: lastRace.exercises.length === 0,
        rows: raceExercises(newId, lastRace.exercises).map(item => rowFrom(item)),
      }
    : { ...blank, rows: [blankRow(newId())] };
}

/** Rounds that were left as they came follow the mode. */
export function withMode(draft: Draft, mode: Mode): Draft {
  const rounds = draft.rounds === usualRounds(draft.mode) ? usualRounds(mode) : draft.rounds;
  return { ...draft, mode, rounds };
}

export function changeRow(
  rows: readonly DraftRow[],
  id: string,
  changesOf: (row: DraftRow) => Partial<DraftRow>,
): DraftRow[] {
  return rows.map(row => (row.id === id ? { ...row, ...changesOf(row) } : row));
}

/** The unit follows the kind unless it was chosen; a run is never left in reps. */
export function withKind(row: DraftRow, kind: DraftRow['kind']): Partial<DraftRow> {
  const keepsUnit = row.hasOwnUnit && !(kind === 'run' && row.unit === 'reps');
  return { kind, unit: keepsUnit ? row.unit : usualUnit(kind) };
}

/** "Run" and 400 should not mean 400 reps of a station, so the kind follows a name with one of `runWords`. */
export function withName(
  row: DraftRow,
  name: string,
  runWords: readonly string[],
): Partial<DraftRow> {
  const namesRun = (text: string) =>
    nameKey(text)
      .split(' ')
      .some(word => runWords.includes(word));
  const isRun = namesRun(name);
  // A run that is renamed stays one, unless "Run" was only the start of a longer word.
  const follows = isRun || isBlank(row.target) || name.startsWith(row.name);
  return isRun !== namesRun(row.name) && follows
    ? { name, ...withKind(row, isRun ? 'run' : 'station') }
    : { name };
}

export function withNextUnit({ unit }: DraftRow): Partial<DraftRow> {
  return { unit: UNITS[(UNITS.indexOf(unit) + 1) % UNITS.length], hasOwnUnit: true };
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

/** Completes the row being typed in, or else fills a blank row, or else adds one. What is typed is kept. */
export function takeSuggestion(
  rows: DraftRow[],
  suggestion: Item,
  typingId: string | undefined,
  newRowId: string,
): DraftRow[] {
  const { name, kind, unit, hasOwnUnit, target, load } = rowFrom(suggestion);
  const suggested = { name, kind, unit, hasOwnUnit, target, load };
  const row = rows.find(({ id }) => id === typingId) ?? rows.find(isBlankRow);
  if (row)
    return changeRow(rows, row.id, () => ({
      ...(isBlank(row.target)
        ? suggested
        : { name, ...withKind(row, kind), ...(!row.hasOwnUnit && { unit, hasOwnUnit }) }),
      load: isBlank(row.load) ? load : row.load,
    }));
  return isFull(rows) ? rows : [...rows, { ...blankRow(newRowId, rows.at(-1)), ...suggested }];
}
