import { derivedFrom, sum } from '../collections';
import type { Draft, DraftRow } from '../formats/draftSchemas';
import type { Block, Item, Routine } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import { isBlank, readName, readNumber, type Problem } from '../input/text';
import { readDuration, readPositiveDuration } from '../input/units';
import { LIMITS } from '../limits';
import {
  countedBlocks,
  exercisesIn,
  hasRounds,
  isPlain,
  isRest,
  takesWhatIsLeft,
} from '../plan/routine';
import { plannedCount } from '../plan/steps';
import { FORMS } from './forms';
import { readRow } from './readRow';
import {
  BLOCK_FIELDS,
  fieldOf,
  isExerciseRow,
  isHeader,
  rowsThatCount,
  takesOneTap,
  type RowField,
} from './rows';

type Settings = Omit<Block, 'items'>;

const readCount = (typed: string, max: number) => readNumber(typed, { min: 1, max, whole: true });

/** Blank and 0 are none. */
const takeTime = (form: Form, field: string, typed = '', bareUnit?: 'minutes') =>
  (!isBlank(typed) && form.take(field, readDuration(typed, bareUnit))) || undefined;

function readHeader(form: Form, header: DraftRow): Settings {
  const { type = 'rounds', role, rounds = '', cap = '', every = '' } = header;
  const has = (field: RowField) => BLOCK_FIELDS[type].some(own => own === field);
  const at = (field: RowField) => fieldOf(header, field);
  const isOpen = type === 'amrap' || undefined;
  return {
    isOpen,
    rounds:
      (has('rounds') && form.take(at('rounds'), readCount(rounds, LIMITS.rounds.station))) || 1,
    ...(has('every')
      ? {
          clocks: type === 'emom' ? 'exercise' : 'round',
          everySec: form.take(at('every'), readPositiveDuration(every)),
        }
      : {
          capSec: isOpen
            ? form.take(at('cap'), readPositiveDuration(cap, 'minutes'))
            : takeTime(form, at('cap'), cap, 'minutes'),
          restBetweenSec: takeTime(form, at('between'), header.between),
        }),
    restAfterSec: takeTime(form, at('after'), header.after),
    isOneTap: takesOneTap(header) || undefined,
    role,
  };
}

/** A ladder sets rounds that were left at one. A max exercise needs a step of its own. */
function blockOf(form: Form, settings: Settings, items: Item[]): Block {
  const { isOpen, everySec = Infinity } = settings;
  const rungs = items.find(({ ladder }) => ladder)?.ladder?.length;
  const rounds = settings.rounds === 1 && !isOpen ? (rungs ?? 1) : settings.rounds;
  for (const item of items) {
    const { ladder, durationSec = 0 } = item;
    const field = fieldOf(item, 'target');
    if (ladder && ladder.length !== rounds)
      form.refuse(
        field,
        isOpen
          ? { code: 'noLadder' }
          : { code: 'ladderLength', found: ladder.length, wanted: rounds },
      );
    if (durationSec > everySec && !isRest(item))
      form.refuse(field, { code: 'overClock', seconds: everySec });
  }
  const isOneTap = items.some(({ maxUnit }) => maxUnit) ? undefined : settings.isOneTap;
  return asSingleRound({ ...settings, items, rounds, isOneTap });
}

/** An AMRAP whose max exercise takes what is left has one round, and the rest of a single round comes after it. */
function asSingleRound(block: Block): Block {
  const { isOpen, items, rounds, restBetweenSec, restAfterSec = restBetweenSec } = block;
  return (isOpen ? items.some(takesWhatIsLeft) : rounds === 1)
    ? { ...block, isOpen: undefined, restBetweenSec: undefined, restAfterSec }
    : block;
}

/** No rest follows the last round of all. */
function asLastBlock(block: Block): Block {
  const { items, rounds, clocks, restBetweenSec } = block;
  const end = items.findLastIndex(item => !isRest(item)) + 1;
  const closingSec = sum(items.slice(end).map(({ durationSec = 0 }) => durationSec));
  const between =
    end > 0 && closingSec > 0 && rounds > 1 && !clocks
      ? { items: items.slice(0, end), restBetweenSec: restBetweenSec ?? closingSec }
      : undefined;
  return { ...block, ...between, restAfterSec: undefined };
}

/** An interval's sets are copies of its one block. */
function asSets(form: Form, { sets = '', setRest }: Draft, block: Block): Block[] {
  const count = (!isBlank(sets) && form.take('sets', readCount(sets, LIMITS.sets))) || 1;
  const restAfterSec = count > 1 ? takeTime(form, 'setRest', setRest) : undefined;
  return Array.from({ length: count }, (_, set) => ({
    ...block,
    items:
      set === 0 ? block.items : block.items.map(item => ({ ...item, id: `${set}.${item.id}` })),
    restAfterSec: set < count - 1 ? restAfterSec : undefined,
  }));
}

/** Each header with the rows under it. Those above the first have none. */
export function sectionsOf(rows: readonly DraftRow[]) {
  const sections: { header?: DraftRow; rows: DraftRow[] }[] = [{ rows: [] }];
  for (const row of rows) {
    if (isHeader(row)) sections.push({ header: row, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections;
}

function listSettings(form: Form, draft: Draft): Settings {
  const { mostRounds, isTimed, asksForValues } = FORMS[draft.mode];
  return {
    rounds: (mostRounds > 1 && form.take('rounds', readCount(draft.rounds, mostRounds))) || 1,
    asksForValues,
    clocks: isTimed && draft.isEmom && 'exercise',
    rotates: (isTimed && draft.rotates) || undefined,
  };
}

/** As far as it can be read. */
export function readSection(
  draft: Draft,
  { header, rows }: ReturnType<typeof sectionsOf>[number],
  form = createForm(),
): Block {
  const settings = header ? readHeader(form, header) : listSettings(form, draft);
  return blockOf(
    form,
    settings,
    rows.flatMap(row => form.include(readRow(row, draft.mode))),
  );
}

function readBlocks(form: Form, draft: Draft, rows: readonly DraftRow[]): Block[] {
  const blocks = sectionsOf(rows).flatMap((section, _, all) => {
    const { header } = section;
    if (!header && section.rows.length === 0 && all.length > 1) return [];
    const block = readSection(draft, section, form);
    if (header && exercisesIn(block).length === 0 && (hasRounds(block) || !isPlain(block)))
      form.refuse(fieldOf(header, 'name'), { code: 'emptyBlock' });
    if (header && block.items.length === 0) return [];
    return FORMS[draft.mode].isTimed ? asSets(form, draft, block) : block;
  });
  return blocks.map(block =>
    FORMS[draft.mode].hasBlocks && block === blocks.at(-1) ? asLastBlock(block) : block,
  );
}

function problemWith(routine: Routine, rows: readonly DraftRow[]): Problem | undefined {
  if (rows.filter(row => !isHeader(row)).length > LIMITS.exercises)
    return { code: 'tooMany', max: LIMITS.exercises };
  if (plannedCount(routine) > LIMITS.steps) return { code: 'tooManySteps', max: LIMITS.steps };
  if (plannedCount(routine) === 0) return { code: 'nothingToDo' };
  return countedBlocks(routine).flatMap(exercisesIn).length === 0
    ? { code: 'nothingCounts' }
    : undefined;
}

/** Problems are keyed by the draft's own fields, `rows` or `fieldOf`. Rows left blank are passed over. */
export const readDraft = derivedFrom((draft: Draft): FormReading<Routine> => {
  const { mode, stationPct, runPct, division } = draft;
  const form = createForm();
  const name = form.take('name', readName(draft.name, LIMITS.routineName)) ?? '';
  const note = isBlank(draft.note ?? '')
    ? undefined
    : form.take('note', readName(draft.note ?? '', LIMITS.note));
  const rows = rowsThatCount(draft);
  const [first = { items: [], rounds: 1 }, ...others] = readBlocks(form, draft, rows);
  const routine: Routine = {
    name,
    note,
    mode,
    blocks: [first, ...others],
    stationPct,
    runPct,
    division,
    hasPreStart: FORMS[mode].isTimed,
  };
  const blank = draft.rows.find(isExerciseRow);
  const problem = problemWith(routine, rows);
  if (!rows.some(isExerciseRow))
    form.refuse(blank ? fieldOf(blank, 'name') : 'rows', { code: 'noExercise' });
  else if (problem) form.refuse('rows', problem);
  return form.close(routine);
});
