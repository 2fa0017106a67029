import { readTime } from '@tracker/core/input/time';
import { formatSeconds } from '@tracker/core/seconds';
import { FieldError, Input, Text, type FieldProps } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted } from '@/i18n/planWords';
import { DASH } from '@/i18n/words';

/** Shows how `428` was read. */
export function tidyTime(text: string): string {
  const seconds = readTime(text).value;
  return seconds === undefined ? text : formatSeconds(seconds);
}

/** Half-typed text is mostly unreadable, so it is neither tidied nor refused while its field has the focus. */
export function useTyping() {
  const [hasFocus, setHasFocus] = useState(false);
  return { hasFocus, onFocus: () => setHasFocus(true), onBlur: () => setHasFocus(false) };
}

export type FieldRowProps = Omit<FieldProps, 'label'> & {
  /** Said before the title, to tell the rows of different phases apart. */
  owner?: string;
  title: string;
  detail?: string;
};

/** A title with a short field beside it. */
export function FieldRow({ owner, title, detail, error, ...input }: FieldRowProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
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
      <Input
        className="w-24"
        label={dotted(owner, title)}
        placeholder={DASH}
        inputMode="numeric"
        selectTextOnFocus
        isInvalid={error !== undefined}
        {...input}
      />
      <FieldError>{error}</FieldError>
    </View>
  );
}
