import { derivedFrom, memoised } from '../collections';
import type { DraftRow } from '../formats/draftSchemas';
import type { Item, Mode } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import {
  isBlank,
  readName,
  readNumber,
  VALUE_RULE,
  type NumberRule,
  type Reading,
} from '../input/text';
import {
  isTime,
  readDuration,
  readLoad,
  readPositiveDuration,
  readTarget,
  splitUnit,
} from '../input/units';
import { LIMITS } from '../limits';
import { restAfter } from '../plan/routine';
import { FORMS } from './forms';
import { fieldOf, type RowField } from './rows';

const RACE_BASE_RULE: NumberRule = { ...VALUE_RULE, whole: true, hasThousands: true };

/** A race's units are fixed, and a base of 0 skips its station. */
function readBase({ target, unit }: DraftRow): Reading<Pick<Item, 'target'>> {
  const typed = splitUnit(target);
  if ((typed.unit ?? unit) !== unit || isTime(unit)) return { problem: { code: 'notUnit' } };
  const { value, problem } = readNumber(typed.text, RACE_BASE_RULE);
  return problem ? { problem } : { value: { target: { value, unit } } };
}

function readSecondsWithin(typed: string, range: NumberRule): Reading<number> {
  const { value, problem } = splitUnit(typed).unit ? readDuration(typed) : { value: typed };
  return problem ? { problem } : readNumber(String(value), { ...range, whole: true });
}

function readDemand(form: Form, row: DraftRow, mode: Mode): Partial<Item> {
  const field = fieldOf(row, 'target');
  const { hasBlocks } = FORMS[mode];
  if (hasBlocks && row.isMax) {
    const durationSec = isBlank(row.target)
      ? undefined
      : form.take(field, readPositiveDuration(row.target));
    return { maxUnit: isTime(row.unit) ? 'seconds' : row.unit, durationSec };
  }
  const demand: Partial<Item> =
    form.take(field, row.slot ? readBase(row) : readTarget(row.target, row.unit)) ?? {};
  if (demand.ladder && !hasBlocks) form.refuse(field, { code: 'noLadder' });
  const { target } = demand;
  return hasBlocks && target?.unit === 'seconds' && !row.waitsForNext
    ? { ...demand, durationSec: target.value }
    : demand;
}

function readItems(form: Form, row: DraftRow, mode: Mode): Item[] {
  const { id, kind, slot, note = '' } = row;
  const take = <Value>(field: RowField, reading: Reading<Value>) =>
    form.take(fieldOf(row, field), reading);
  if (kind === 'block') return [];
  if (kind === 'rest')
    return [{ id, name: '', kind, durationSec: take('target', readPositiveDuration(row.target)) }];
  const { isTimed } = FORMS[mode];
  const name =
    isTimed && isBlank(row.name)
      ? ''
      : (take('name', readName(row.name, LIMITS.exerciseName)) ?? '');
  const durationSec = isTimed && take('work', readSecondsWithin(row.work, LIMITS.workSec));
  const restSec = isTimed && take('rest', readSecondsWithin(row.rest, LIMITS.restSec));
  const exercise: Item = {
    id,
    name,
    kind,
    slot,
    durationSec,
    ...readDemand(form, row, mode),
    load: take('load', readLoad(row.load, row.loadUnit)),
    note: isBlank(note) ? undefined : take('note', readName(note, LIMITS.exerciseNote)),
  };
  return restSec ? [exercise, restAfter(exercise, restSec)] : [exercise];
}

const readerFor = memoised((mode: Mode) =>
  derivedFrom((row: DraftRow) => {
    const form = createForm();
    return form.close(readItems(form, row, mode));
  }),
);

/** Its item, and any rest after it. A row is read once, so a key costs the same in a long list. */
export const readRow = (row: DraftRow, mode: Mode): FormReading<Item[]> => readerFor(mode)(row);
