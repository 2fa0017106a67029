import { asLastGiven } from '@tracker/core/draft/catalogue';
import { readDraft } from '@tracker/core/draft/draft';
import {
  blankRow,
  changeRow,
  isFull,
  moveRow,
  takeSuggestion,
  withFirstHeader,
  withName,
  withNewBlock,
} from '@tracker/core/draft/edits';
import { FORMS } from '@tracker/core/draft/forms';
import { headerFrom, rowFrom } from '@tracker/core/draft/fromRoutine';
import { fieldOf, isExerciseRow, rowsShown, type RowField } from '@tracker/core/draft/rows';
import type { DraftRow } from '@tracker/core/formats/draftSchemas';
import type { Item } from '@tracker/core/formats/schemas';
import { isBlank } from '@tracker/core/input/text';
import { exercisesOf, isRest, restAfter } from '@tracker/core/plan/routine';
import { RUN_WORDS } from '@tracker/core/text/vocabulary';
import { newId } from '@/device/ids';
import type { DraftStore } from './draftStore';

export function editRow(
  store: DraftStore,
  id: string,
  changesOf: (row: DraftRow) => Partial<DraftRow>,
) {
  store.editRows(rows => changeRow(rows, id, changesOf));
}

export function typeInRow(store: DraftStore, id: string, field: RowField, typed: string) {
  if (field === 'name')
    store.editRows(rows => changeRow(rows, id, row => withName(row, typed, RUN_WORDS)), id);
  else editRow(store, id, () => ({ [field]: typed }));
}

function openAt(store: DraftStore, row: DraftRow, field: RowField) {
  store.open(row.id);
  store.inputs.focus(fieldOf(row, field));
}

export function addRow(store: DraftStore) {
  if (isFull(store.rows())) return;
  const row = blankRow(newId(), store.rows().findLast(isExerciseRow));
  store.editRows(rows => [...rows, row]);
  openAt(store, row, 'name');
}

export function addRest(store: DraftStore) {
  const row = {
    ...(store.rows().findLast(isRest) ?? rowFrom(restAfter({ id: '' }, 60))),
    id: newId(),
  };
  store.editRows(rows => [...rows, row]);
  openAt(store, row, 'target');
}

export function addBlock(store: DraftStore) {
  const header = headerFrom(newId());
  store.edit(withNewBlock(store.getState().draft, header, newId));
  openAt(store, header, 'rounds');
}

/** Makes the plain list a block. */
export function addFirstHeader(store: DraftStore) {
  const id = newId();
  store.edit(withFirstHeader(store.getState().draft, id));
  store.open(id);
}

/** By their places among the rows that are shown. */
export function moveShownRow(store: DraftStore, from: number, to: number) {
  const shown = rowsShown(store.getState().draft);
  store.editRows(rows =>
    moveRow(
      rows,
      rows.findIndex(row => row === shown[from]),
      rows.findIndex(row => row === shown[to]),
    ),
  );
}

/** Enter in a name goes on to the next name, in a new row if need be. */
export function submitName(store: DraftStore, id: string) {
  const rows = store.rows().filter(isExerciseRow);
  const [row, next] = rows.slice(rows.findIndex(other => other.id === id));
  if (next) openAt(store, next, 'name');
  else if (row && !isBlank(row.name)) addRow(store);
}

export function applySuggestion(store: DraftStore, exercise: Item, completesTyping: boolean) {
  const { draft, typingId } = store.getState();
  const completedId = completesTyping ? typingId : undefined;
  const others = exercisesOf(readDraft(draft).preview).filter(({ id }) => id !== completedId);
  const suggestion = asLastGiven(exercise, others);
  // A target that had no time limit is no guide to what fits into an interval.
  const fits = !FORMS[draft.mode].isTimed || suggestion.durationSec !== undefined;
  store.editRows(rows =>
    takeSuggestion(
      rows,
      fits ? suggestion : { ...suggestion, target: undefined },
      completedId,
      newId(),
    ),
  );
  const filled = store.rows().find(row => !draft.rows.includes(row));
  if (filled) store.open(filled.id);
}
