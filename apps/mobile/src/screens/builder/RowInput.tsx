import { derivedFrom } from '@tracker/core/collections';
import { fieldOf, type RowField } from '@tracker/core/draft/draft';
import type { DraftRow } from '@tracker/core/formats/draftSchemas';
import { Field, FieldError, Input, type FieldProps } from '@tracker/ui';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/words';
import { problemsOf, useFieldError, type DraftStore } from './draftStore';
import { typeInRow } from './rowActions';

type RowPlace = { store: DraftStore; rowId: string };

const byId = derivedFrom((rows: DraftRow[]) => new Map(rows.map(row => [row.id, row])));

/** One typed field of one row, with its own subscription. `RowErrors` has its message. */
export function RowInput({
  store,
  rowId,
  field,
  ...props
}: FieldProps & RowPlace & { field: RowField }) {
  const name = fieldOf({ id: rowId }, field);
  const value = useStore(store, ({ draft }) => byId(draft.rows).get(rowId)?.[field] ?? '');
  const error = useFieldError(store, name);
  const input = {
    ref: store.inputs.register(name),
    value,
    isInvalid: error !== undefined,
    onChangeText: (typed: string) => typeInRow(store, rowId, field, typed),
    ...props,
  };
  return props.caption ? <Field {...input} /> : <Input {...input} />;
}

export function RowErrors({ store, rowId, fields }: RowPlace & { fields: readonly RowField[] }) {
  const { problem } = useWords();
  const messages = useStore(store, state => {
    const problems = problemsOf(state);
    return (
      problems &&
      fields.flatMap(field => problem(problems[fieldOf({ id: rowId }, field)]) ?? []).join('\n')
    );
  });
  return <FieldError>{messages}</FieldError>;
}
