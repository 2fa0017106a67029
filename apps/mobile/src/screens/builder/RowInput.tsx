import { derivedFrom, fieldOf, type DraftRow, type RowField } from '@tracker/core';
import { Field, type FieldProps } from '@tracker/ui';
import { useStore } from 'zustand';
import { useFieldError, type DraftStore } from './draftStore';
import { typeInRow } from './rowActions';

type RowInputProps = FieldProps & {
  store: DraftStore;
  rowId: string;
  field: RowField;
  /** The field is too narrow for its message, so the parent shows it. */
  hidesError?: boolean;
};

const byId = derivedFrom((rows: DraftRow[]) => new Map(rows.map(row => [row.id, row])));

/** One typed field of one row, with its own subscription. */
export function RowInput({ store, rowId, field, hidesError, ...props }: RowInputProps) {
  const name = fieldOf({ id: rowId }, field);
  const value = useStore(store, ({ draft }) => byId(draft.rows).get(rowId)?.[field] ?? '');
  const error = useFieldError(store, name);
  return (
    <Field
      ref={store.inputs.register(name)}
      value={value}
      error={hidesError ? undefined : error}
      isInvalid={error !== undefined}
      onChangeText={typed => typeInRow(store, rowId, field, typed)}
      {...props}
    />
  );
}
