import {
  formatSeconds,
  readCorrection,
  readTime,
  withTypedField,
  type Workout,
} from '@tracker/core';
import { Field, FieldError, Text, type FieldProps } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DASH, dotted, useWords } from '@/i18n/words';
import type { CorrectionStore } from './correctionStore';

type Binding = {
  store: CorrectionStore;
  field: string;
  /** Its text until something is typed. */
  textOf: (workout: Workout) => string;
};

/** Half-typed text is mostly unreadable, so its problem waits until the field is left or Save is refused. */
function useBinding({ store, field, textOf }: Binding, tidy = (text: string) => text) {
  const { problem } = useWords();
  const [hasFocus, setHasFocus] = useState(false);
  const value = useStore(
    store,
    ({ draft }) => draft.typed[field] ?? textOf(readCorrection(draft).preview),
  );
  const error = useStore(store, ({ draft, wasRefused }) =>
    hasFocus && !wasRefused ? undefined : problem(readCorrection(draft).problems?.[field]),
  );
  return {
    error,
    ref: store.inputs.register(field),
    value: hasFocus ? value : tidy(value),
    onChangeText: (text: string) => store.edit(draft => withTypedField(draft, field, text)),
    onFocus: () => setHasFocus(true),
    onBlur: () => setHasFocus(false),
  };
}

export function TextField({ store, field, textOf, ...props }: Binding & FieldProps) {
  return <Field caption={props.label} {...useBinding({ store, field, textOf })} {...props} />;
}

/** Shows how `428` was read. */
function tidyTime(text: string): string {
  const seconds = readTime(text).value;
  return seconds === undefined ? text : formatSeconds(seconds);
}

type FigureRowProps = Binding & {
  kind?: 'time' | 'number';
  /** Said before the title, to tell the rows of different phases apart. */
  owner?: string;
  title: string;
  detail?: string;
  testID: string;
};

/** A title with a short field beside it. */
export function FigureRow({
  kind = 'time',
  owner,
  title,
  detail,
  testID,
  ...binding
}: FigureRowProps) {
  const { error, ...input } = useBinding(binding, kind === 'time' ? tidyTime : undefined);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant={owner ? 'label' : 'body'} tone={owner ? 'ink-soft' : 'ink'}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" tone="ink-faint">
              {detail}
            </Text>
          ) : null}
        </View>
        <Field
          className="w-24"
          label={dotted(owner, title)}
          placeholder={DASH}
          inputMode={kind === 'time' ? 'numeric' : 'decimal'}
          selectTextOnFocus
          isInvalid={error !== undefined}
          testID={testID}
          {...input}
        />
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
}
