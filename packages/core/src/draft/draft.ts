import { derivedFrom } from '../collections';
import type { Draft, DraftRow } from '../formats/draftSchemas';
import type { Exercise, Routine, Unit } from '../formats/schemas';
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
import { rulesOf } from '../plan/modes';
import { stepsOf } from '../plan/steps';

export type RowField = 'name' | 'target' | 'load' | 'work' | 'rest';

const POSITIVE_RULE: NumberRule = { min: 0.01, max: LIMITS.amount };
const RACE_BASE_RULE: NumberRule = { ...VALUE_RULE, whole: true };

export function fieldOf(row: Pick<DraftRow, 'id'>, field: RowField): string {
  return `${row.id}.${field}`;
}

export function usualUnit(kind: Exercise['kind']): Unit {
  return kind === 'run' ? 'meters' : 'reps';
}

export function isBlankRow(row: DraftRow): boolean {
  return isBlank(row.name) && isBlank(row.target) && isBlank(row.load);
}

/** An interval needs no name. Among named ones, a blank row counts only with a timing of its own. */
function rowsThatCount(draft: Draft): DraftRow[] {
  const { rows } = draft;
  const isTimed = rulesOf(draft).isCountdown;
  if (isTimed && rows.every(row => isBlank(row.name))) return rows;
  return rows.filter((row, index) => {
    const { work, rest } = rows[index - 1] ?? rows[index + 1] ?? row;
    return !isBlankRow(row) || (isTimed && (row.work !== work || row.rest !== rest));
  });
}

export function rowFrom(exercise: Exercise): DraftRow {
  const { id, name, kind, slot, target } = exercise;
  return {
    id,
    name,
    kind,
    slot,
    unit: target?.unit ?? usualUnit(kind),
    hasOwnUnit: target !== undefined && target.unit !== usualUnit(kind),
    target: String(target?.value ?? ''),
    load: String(exercise.loadKg ?? ''),
    work: String(exercise.workSec ?? 40),
    rest: String(exercise.restSec ?? 20),
  };
}

export function draftFrom({ exercises, rounds, ...rest }: Routine): Draft {
  return { ...rest, rounds: String(rounds), rows: exercises.map(rowFrom) };
}

function readRow(form: Form, row: DraftRow, draft: Draft): Exercise {
  const { isCountdown, isCourse } = rulesOf(draft);
  const isNameless = isCountdown && isBlank(row.name);
  const name = isNameless
    ? ''
    : (form.take(fieldOf(row, 'name'), readName(row.name, LIMITS.exerciseName)) ?? '');
  const exercise: Exercise = { id: row.id, name, kind: row.kind };
  const take = (field: RowField, rule: NumberRule, read: typeof readOptionalNumber = readNumber) =>
    form.take(fieldOf(row, field), read(row[field], rule));

  if (isCountdown) {
    exercise.workSec = take('work', { ...LIMITS.workSec, whole: true });
    exercise.restSec = take('rest', { ...LIMITS.restSec, whole: true });
  }
  const value = isCourse
    ? take('target', RACE_BASE_RULE)
    : take('target', POSITIVE_RULE, readOptionalNumber);
  if (value !== undefined) exercise.target = { value, unit: row.unit };
  const loadKg = isCountdown ? undefined : take('load', VALUE_RULE, readOptionalNumber);
  if (loadKg) exercise.loadKg = loadKg;
  if (isCourse) exercise.slot = row.slot;
  return exercise;
}

/** Problems are keyed `name`, `rounds`, `rows` or by `fieldOf`. Rows left blank are passed over. */
export const readDraft = derivedFrom((draft: Draft): FormReading<Routine> => {
  const { mode, stationPct, runPct, division } = draft;
  const { mostRounds, isCountdown } = rulesOf(draft);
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

  const exercises = rows.map(row => readRow(form, row, draft));
  const routine: Routine = {
    name,
    mode,
    exercises,
    rounds: rounds ?? 1,
    stationPct,
    runPct,
    division,
  };
  if (isCountdown && draft.isEmom) routine.isEmom = true;
  if (rows.length > 0 && stepsOf(routine).every(step => step.skipped)) {
    form.refuse('rows', { code: 'nothingToDo' });
  }
  return form.close(routine);
});
