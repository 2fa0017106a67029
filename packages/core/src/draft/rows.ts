import {
  TYPED_UNITS,
  type BlockType,
  type Draft,
  type DraftRow,
  type TypedUnit,
} from '../formats/draftSchemas';
import { LOAD_UNITS } from '../formats/schemas';
import { isBlank } from '../input/text';
import { splitUnit } from '../input/units';
import { FORMS } from './forms';

export type RowField =
  | 'name'
  | 'target'
  | 'load'
  | 'note'
  | 'work'
  | 'rest'
  | 'rounds'
  | 'between'
  | 'cap'
  | 'every'
  | 'after';

export const fieldOf = (row: Pick<DraftRow, 'id'>, field: RowField) => `${row.id}.${field}`;

export const usualUnit = (kind: DraftRow['kind']): TypedUnit =>
  kind === 'run' ? 'meters' : kind === 'rest' ? 'seconds' : 'reps';

export const isExerciseRow = ({ kind }: DraftRow) => kind === 'station' || kind === 'run';

export const isHeader = ({ kind }: DraftRow) => kind === 'block';

export const isBlankRow = (row: DraftRow) =>
  isExerciseRow(row) && [row.name, row.target, row.load, row.note ?? ''].every(isBlank);

/** Rests and headers wait out of sight while the mode has no use for them. */
export const rowsShown = ({ mode, rows }: Draft) =>
  FORMS[mode].hasBlocks ? rows : rows.filter(isExerciseRow);

/** An interval needs no name. Among named ones, a blank row counts only with a timing of its own. */
export function rowsThatCount(draft: Draft): DraftRow[] {
  const rows = rowsShown(draft);
  const { isTimed } = FORMS[draft.mode];
  if (isTimed && rows.every(row => isBlank(row.name))) return rows;
  return rows.filter((row, index) => {
    const { work, rest } = rows[index - 1] ?? rows[index + 1] ?? row;
    return !isBlankRow(row) || (isTimed && (row.work !== work || row.rest !== rest));
  });
}

/** The one that counts: what is typed with the number, or else what is chosen. */
export function unitOf({ target, unit, isMax }: DraftRow): TypedUnit {
  const typed = isMax ? undefined : splitUnit(target).unit;
  return TYPED_UNITS.find(known => known === typed) ?? unit;
}

export const loadUnitOf = ({ load, loadUnit = 'kg' }: DraftRow) =>
  LOAD_UNITS.find(known => known === splitUnit(load).unit) ?? loadUnit;

/** That is an AMRAP's default. */
export const takesOneTap = ({ type, isOneTap }: DraftRow) =>
  type !== 'emom' && (isOneTap ?? type === 'amrap');

/** The main fields of each type of block. */
export const BLOCK_FIELDS = {
  rounds: ['rounds', 'between', 'cap'],
  amrap: ['cap', 'after'],
  emom: ['rounds', 'every'],
  every: ['rounds', 'every'],
} as const satisfies Record<BlockType, RowField[]>;

export const isFieldOfRow = ({ id }: Pick<DraftRow, 'id'>, field: string) =>
  field.startsWith(`${id}.`);
