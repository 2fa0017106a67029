import { derivedFrom } from '../collections';
import type { Draft, DraftRow } from '../formats/draftSchemas';
import type { Item, Routine, Unit } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import {
  isBlank,
  readName,
  readNumber,
  readOptionalNumber,
  VALUE_RULE,
  type NumberRule,
} from '../input/text';
import { LIMITS } from '../limits';
import { isRace } from '../plan/race';
import { isRest, restAfter, restSecAfter } from '../plan/routine';
import { plannedCount } from '../plan/steps';
import { FORMS } from './forms';

export type RowField = 'name' | 'target' | 'load' | 'work' | 'rest';

const POSITIVE_RULE: NumberRule = { min: 0.01, max: LIMITS.amount };
const RACE_BASE_RULE: NumberRule = { ...VALUE_RULE, whole: true };

export function fieldOf(row: Pick<DraftRow, 'id'>, field: RowField): string {
  return `${row.id}.${field}`;
}

export function usualUnit(kind: Item['kind']): Unit {
  return kind === 'run' ? 'meters' : 'reps';
}

export function isBlankRow(row: DraftRow): boolean {
  return isBlank(row.name) && isBlank(row.target) && isBlank(row.load);
}

/** An interval needs no name. Among named ones, a blank row counts only with a timing of its own. */
export function rowsThatCount(draft: Draft): DraftRow[] {
  const { rows } = draft;
  const { isTimed } = FORMS[draft.mode];
  if (isTimed && rows.every(row => isBlank(row.name))) return rows;
  return rows.filter((row, index) => {
    const { work, rest } = rows[index - 1] ?? rows[index + 1] ?? row;
    return !isBlankRow(row) || (isTimed && (row.work !== work || row.rest !== rest));
  });
}

export function rowFrom(exercise: Item, restSec = 20): DraftRow {
  const { id, name, kind, slot, target } = exercise;
  return {
    id,
    name,
    kind: kind === 'run' ? kind : 'station',
    slot,
    unit: target?.unit ?? usualUnit(kind),
    hasOwnUnit: target !== undefined && target.unit !== usualUnit(kind),
    target: String(target?.value ?? ''),
    load: String(exercise.loadKg ?? ''),
    work: String(exercise.durationSec ?? 40),
    rest: String(restSec),
  };
}

export function draftFrom({ blocks: [{ items, rounds, isOnTheClock }], ...rest }: Routine): Draft {
  const rows = items
    .filter(item => !isRest(item))
    .map(item => rowFrom(item, item.durationSec && restSecAfter(item, items)));
  return {
    ...rest,
    isEmom: isOnTheClock,
    awaitsLoads: rest.division === undefined,
    rounds: String(rounds),
    rows,
  };
}

/** Its exercise, and any rest after it. */
function readRow(form: Form, row: DraftRow, draft: Draft): Item[] {
  const { isTimed } = FORMS[draft.mode];
  const isNameless = isTimed && isBlank(row.name);
  const name = isNameless
    ? ''
    : (form.take(fieldOf(row, 'name'), readName(row.name, LIMITS.exerciseName)) ?? '');
  const exercise: Item = { id: row.id, name, kind: row.kind };
  const take = (field: RowField, rule: NumberRule, read: typeof readOptionalNumber = readNumber) =>
    form.take(fieldOf(row, field), read(row[field], rule));

  if (isTimed) exercise.durationSec = take('work', { ...LIMITS.workSec, whole: true });
  const restSec = isTimed && take('rest', { ...LIMITS.restSec, whole: true });
  const value = isRace(draft)
    ? take('target', RACE_BASE_RULE)
    : take('target', POSITIVE_RULE, readOptionalNumber);
  if (value !== undefined) exercise.target = { value, unit: row.unit };
  const loadKg = isTimed ? undefined : take('load', VALUE_RULE, readOptionalNumber);
  if (loadKg) exercise.loadKg = loadKg;
  if (row.slot) exercise.slot = row.slot;
  return restSec ? [exercise, restAfter(exercise, restSec)] : [exercise];
}

/** Problems are keyed `name`, `rounds`, `rows` or by `fieldOf`. Rows left blank are passed over. */
export const readDraft = derivedFrom((draft: Draft): FormReading<Routine> => {
  const { mode, stationPct, runPct, division } = draft;
  const { mostRounds, isTimed, asksForValues } = FORMS[mode];
  const form = createForm();
  const name = form.take('name', readName(draft.name, LIMITS.routineName)) ?? '';
  const rounds =
    mostRounds > 1
      ? form.take('rounds', readNumber(draft.rounds, { min: 1, max: mostRounds, whole: true }))
      : 1;

  const rows = rowsThatCount(draft);
  const [firstRow] = draft.rows;
  if (rows.length === 0)
    form.refuse(firstRow ? fieldOf(firstRow, 'name') : 'rows', { code: 'noExercise' });
  if (rows.length > LIMITS.exercises)
    form.refuse('rows', { code: 'tooMany', max: LIMITS.exercises });

  const items = rows.flatMap(row => readRow(form, row, draft));
  const block = {
    items,
    rounds: rounds ?? 1,
    asksForValues,
    isOnTheClock: isTimed && draft.isEmom,
  };
  const routine: Routine = { name, mode, blocks: [block], stationPct, runPct, division };
  if (rows.length > 0 && plannedCount(routine) === 0) {
    form.refuse('rows', { code: 'nothingToDo' });
  }
  return form.close(routine);
});
