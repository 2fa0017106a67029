import { clamp } from '../collections';
import type { Draft, DraftRow, TypedUnit } from '../formats/draftSchemas';
import type { Item, Mode, Routine } from '../formats/schemas';
import { isBlank, nameKey } from '../input/text';
import { isTime, splitUnit } from '../input/units';
import { LIMITS } from '../limits';
import { isRace, loadOf, raceExercises, RUN_TARGET } from '../plan/race';
import { stepsOf } from '../plan/steps';
import { formatSeconds } from '../seconds';
import { sectionsOf } from './draft';
import { FORMS } from './forms';
import { headerFrom, rowFrom } from './fromRoutine';
import { readRow } from './readRow';
import { isBlankRow, isHeader, loadUnitOf, unitOf, usualUnit } from './rows';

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

/** It replaces a unit that was typed with the number. */
export function withUnit(row: DraftRow, unit: TypedUnit): Partial<DraftRow> {
  const { text } = splitUnit(row.target);
  return {
    unit,
    hasOwnUnit: true,
    target: row.isMax ? row.target : text.includes(':') && !isTime(unit) ? '' : text,
  };
}

export const withOtherLoadUnit = (row: DraftRow): Partial<DraftRow> => ({
  loadUnit: loadUnitOf(row) === 'kg' ? 'lb' : 'kg',
  load: splitUnit(row.load).text,
});

/** A time stays, as the time in which the most is to be done. */
export function withMax(row: DraftRow, isMax: boolean): Partial<DraftRow> {
  const seconds = readRow({ ...row, waitsForNext: false }, 'station').preview[0]?.durationSec;
  const unit = isTime(unitOf(row)) ? usualUnit(row.kind) : unitOf(row);
  return { isMax, unit, target: seconds ? formatSeconds(seconds) : '' };
}

/** The rows above the first header get one, which takes over the rounds. */
export function withFirstHeader(
  { rows, rounds }: Draft,
  id: string,
): Pick<Draft, 'rows' | 'rounds'> {
  return rows[0] && isHeader(rows[0])
    ? { rows, rounds }
    : { rounds: '1', rows: [{ ...headerFrom(id), rounds }, ...rows] };
}

/** A block at the end, with a row for its first exercise. */
export function withNewBlock(draft: Draft, header: DraftRow, newId: () => string): Partial<Draft> {
  const rows = draft.rows.slice(0, draft.rows.findLastIndex(row => !isBlankRow(row)) + 1);
  const above = rows.length > 0 ? withFirstHeader({ ...draft, rows }, newId()) : { rows };
  return { ...above, rows: [...above.rows, header, blankRow(newId())] };
}

export const lacksRunBefore = (row: DraftRow, index: number, rows: readonly DraftRow[]) =>
  row.kind === 'station' && !isBlankRow(row) && rows[index - 1]?.kind !== 'run';

/** The list's first run, or else the race's. */
export const usualRun = (rows: readonly DraftRow[], name: string) =>
  rows.find(row => row.kind === 'run') ??
  rowFrom({ id: '', name, kind: 'run', target: RUN_TARGET });

/** A copy of the usual run goes before each station that does not follow one. */
export function withRunBeforeEach(rows: DraftRow[], name: string, newId: () => string): DraftRow[] {
  const model = usualRun(rows, name);
  return rows.flatMap((row, index) =>
    lacksRunBefore(row, index, rows) ? [{ ...model, id: newId() }, row] : [row],
  );
}

export const RACE_PARTS = { wholeRace: [0, 16], firstHalf: [0, 8], lastHalf: [8, 16] } as const;

/** Part of a race as plain rows, with its targets as they are scaled. */
export function rowsOfRace(
  race: Routine,
  part: keyof typeof RACE_PARTS,
  nameOf: (item: Item) => string,
  newId: () => string,
): DraftRow[] {
  return stepsOf(race)
    .slice(...RACE_PARTS[part])
    .filter(({ skipped }) => !skipped)
    .map(({ item, target }) =>
      rowFrom({ id: newId(), name: nameOf(item), kind: item.kind, target, load: loadOf(item) }),
    );
}

export function moveRow(rows: readonly DraftRow[], from: number, to: number): DraftRow[] {
  const moved = [...rows];
  moved.splice(clamp(to, 0, rows.length - 1), 0, ...moved.splice(from, 1));
  return moved;
}

export function isFull(rows: readonly DraftRow[]): boolean {
  return rows.filter(row => !isHeader(row)).length >= LIMITS.exercises;
}

/** A header takes its block along. */
export function duplicateRow(rows: DraftRow[], id: string, newId: () => string): DraftRow[] {
  const from = rows.findIndex(row => row.id === id);
  const until =
    from + 1 + (sectionsOf(rows).find(({ header }) => header?.id === id)?.rows.length ?? 0);
  const copies = rows.slice(from, until).map(row => ({ ...row, id: newId() }));
  return isFull(rows) ? rows : [...rows.slice(0, until), ...copies, ...rows.slice(until)];
}

/** Completes the row being typed in, or else fills a blank row, or else adds one. What is typed is kept. */
export function takeSuggestion(
  rows: DraftRow[],
  suggestion: Item,
  typingId: string | undefined,
  newRowId: string,
): DraftRow[] {
  const { name, kind, unit, hasOwnUnit, target, load, loadUnit, isMax } = rowFrom({
    ...suggestion,
    ladder: undefined,
  });
  const suggested = { name, kind, unit, hasOwnUnit, target, isMax };
  const row = rows.find(({ id }) => id === typingId) ?? rows.find(isBlankRow);
  if (row)
    return changeRow(rows, row.id, () => ({
      ...(isBlank(row.target)
        ? suggested
        : { name, ...withKind(row, kind), ...(!row.hasOwnUnit && { unit, hasOwnUnit }) }),
      ...(isBlank(row.load) && { load, loadUnit }),
    }));
  return isFull(rows)
    ? rows
    : [...rows, { ...blankRow(newRowId, rows.at(-1)), ...suggested, load, loadUnit }];
}
