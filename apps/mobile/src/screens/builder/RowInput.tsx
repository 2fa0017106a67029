import { derivedFrom } from '@tracker/core/collections';
import { fieldOf, type RowField } from '@tracker/core/draft/rows';
import type { Draft, DraftRow } from '@tracker/core/formats/draftSchemas';
import { readDuration } from '@tracker/core/input/units';
import { formatSeconds } from '@tracker/core/seconds';
import { Field, FieldError, Input, type FieldProps } from '@tracker/ui';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import { DASH, useWords } from '@/i18n/words';
import { problemsOf, useFieldError, type DraftStore } from './draftStore';
import { editRow, typeInRow } from './rowActions';

export type RowPlace = { store: DraftStore; rowId: string };

const byId = derivedFrom((rows: DraftRow[]) => new Map(rows.map(row => [row.id, row])));

/** A part of one row, with its own subscription. */
export function useRow<Part>(
  { store, rowId }: RowPlace,
  select: (row: DraftRow, draft: Draft) => Part,
): Part | undefined {
  return useStore(store, ({ draft }) => {
    const row = byId(draft.rows).get(rowId);
    return row && select(row, draft);
  });
}

/** One typed field of one row, with its own subscription. `RowErrors` has its message. */
export function RowInput({
  store,
  rowId,
  field,
  ...props
}: FieldProps & RowPlace & { field: RowField }) {
  const name = fieldOf({ id: rowId }, field);
  const value = useRow({ store, rowId }, row => row[field]) ?? '';
  const error = useFieldError(store, name);
  const input = {
    ref: store.inputs.register(name),
    value,
    isInvalid: error !== undefined,
    onFocus: () => store.open(rowId),
    onChangeText(typed: string) {
      store.open(rowId);
      typeInRow(store, rowId, field, typed);
    },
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

/** Shows how `200` was read. */
export function tidyDuration(text: string, bareUnit?: 'minutes'): string {
  const seconds = readDuration(text, bareUnit).value;
  return seconds === undefined ? text : formatSeconds(seconds);
}

/** A cap is in minutes, and any other time fills from the right. */
export function DurationInput(props: ComponentProps<typeof RowInput>) {
  const { store, rowId, field } = props;
  const tidy = () =>
    editRow(store, rowId, row => ({
      [field]: tidyDuration(row[field] ?? '', field === 'cap' ? 'minutes' : undefined),
    }));
  return (
    <RowInput
      placeholder={field === 'cap' ? DASH : 'm:ss'}
      inputMode="decimal"
      selectTextOnFocus
      onBlur={tidy}
      {...props}
    />
  );
}
