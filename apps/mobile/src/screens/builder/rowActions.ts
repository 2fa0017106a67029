import { asLastGiven } from '@tracker/core/draft/catalogue';
import { fieldOf, readDraft, type RowField } from '@tracker/core/draft/draft';
import { blankRow, changeRow, isFull, takeSuggestion, withName } from '@tracker/core/draft/edits';
import { FORMS } from '@tracker/core/draft/forms';
import type { DraftRow } from '@tracker/core/formats/draftSchemas';
import type { Item } from '@tracker/core/formats/schemas';
import { isBlank } from '@tracker/core/input/text';
import { exercisesOf } from '@tracker/core/plan/routine';
import { newId } from '@/device/ids';
import { RUN_WORDS } from '@/i18n/languages';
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

export function addRow(store: DraftStore) {
  if (isFull(store.rows())) return;
  const row = blankRow(newId(), store.rows().at(-1));
  store.editRows(rows => [...rows, row]);
  store.inputs.focus(fieldOf(row, 'name'));
}

/** Enter in a name goes on to the next name, in a new row if need be. */
export function submitName(store: DraftStore, index: number) {
  const [row, next] = store.rows().slice(index);
  if (next) store.inputs.focus(fieldOf(next, 'name'));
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
}
