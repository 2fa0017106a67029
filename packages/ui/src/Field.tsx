import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { noteTyping } from './doubleTap';
import { FONT_CLASS, Text } from './Text';
import { palette } from './theme/palette';

export type FieldProps = TextInputProps & {
  label: string;
  /** Shown above the field; without it, the surroundings must say what the field is. */
  caption?: string;
  error?: string;
  /** For a field too narrow for its message, which the parent then shows. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
};

export function FieldError({ children }: { children: string | undefined }) {
  if (!children) return null;
  return (
    <Text role="alert" variant="caption" tone="flame-text" className="px-1">
      {children}
    </Text>
  );
}

export function Field({
  label,
  caption,
  error,
  isInvalid: isMarkedInvalid,
  className = '',
  ...props
}: FieldProps) {
  const isInvalid = isMarkedInvalid || error !== undefined;
  return (
    <View className={`min-w-0 gap-1 ${className}`}>
      {caption !== undefined && (
        <Text variant="caption" tone="ink-soft" className="px-1">
          {caption}
        </Text>
      )}
      <TextInput
        aria-label={label}
        onChange={noteTyping}
        aria-invalid={isInvalid}
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={palette['ink-faint']}
        className={`${FONT_CLASS} min-h-11 w-full rounded-input border bg-shade px-3 py-2 text-body font-medium text-ink ${isInvalid ? 'border-flame-text' : 'border-line'}`}
        {...props}
      />
      <FieldError>{error}</FieldError>
    </View>
  );
}
