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
  /** Stays in view at its end. */
  unit?: string;
  /** A cell of a grid, which has no room for padding. */
  isNarrow?: boolean;
  /** One line of text that takes more lines rather than being cut off. */
  wraps?: boolean;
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

function wrappingProps({ onChangeText }: TextInputProps): TextInputProps {
  return {
    multiline: true,
    scrollEnabled: false,
    // Without this, Enter breaks the line in a browser.
    blurOnSubmit: true,
    onChangeText: text => onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };
}

export function Field({
  label,
  caption,
  error,
  isInvalid: isMarkedInvalid,
  unit,
  isNarrow,
  wraps,
  className = '',
  ...props
}: FieldProps) {
  const isInvalid = isMarkedInvalid || error !== undefined;
  const shape = isNarrow
    ? 'rounded-tile px-0 text-center'
    : `rounded-input pl-2.5 ${unit ? 'pr-6' : 'pr-2'}`;
  const input = (
    <TextInput
      aria-label={label}
      onChange={noteTyping}
      aria-invalid={isInvalid}
      autoCorrect={false}
      autoComplete="off"
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={palette['ink-faint']}
      // The margin is room for the message when a browser scrolls to the field.
      className={`${FONT_CLASS} min-h-11 w-full border bg-shade py-2.5 text-body font-medium text-ink web:scroll-mb-32 web:resize-none ${shape} ${wraps ? 'web:field-sizing-content' : ''} ${isInvalid ? 'border-flame-text' : 'border-line'}`}
      {...props}
      {...(wraps && wrappingProps(props))}
    />
  );
  return (
    <View className={`min-w-0 gap-1 ${className}`}>
      {caption !== undefined && (
        <Text variant="caption" tone="ink-soft" className="px-1">
          {caption}
        </Text>
      )}
      {unit === undefined ? (
        input
      ) : (
        <View className="justify-center">
          {input}
          <Text
            aria-hidden
            variant="caption"
            tone="ink-faint"
            maxFontSizeMultiplier={1}
            className="pointer-events-none absolute right-2"
          >
            {unit}
          </Text>
        </View>
      )}
      <FieldError>{error}</FieldError>
    </View>
  );
}
