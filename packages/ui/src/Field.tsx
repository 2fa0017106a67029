import { createContext, use, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { noteTyping } from './doubleTap';
import { FONT_CLASS, Text } from './Text';
import { palette } from './theme/palette';

export type InputProps = TextInputProps & {
  /** Only spoken. */
  label: string;
  isInvalid?: boolean;
  /** Stays in view at its end. */
  unit?: string;
  /** A cell of a grid, which has no room for padding. */
  isNarrow?: boolean;
  /** It reads as text until it is tapped. */
  isBare?: boolean;
  /** Many lines on the page's ground. It grows with them, and then scrolls. */
  isPage?: boolean;
  /** One line of text that takes more lines rather than being cut off. */
  wraps?: boolean;
  /** Takes a paste of several lines, which a field that wraps would otherwise join. */
  onPasteLines?: (text: string) => void;
  ref?: Ref<TextInput>;
};

const PAGE_CLASS = 'max-h-56 min-h-36 bg-card align-top web:field-sizing-content';

type KeyLabels = Partial<Record<NonNullable<TextInputProps['enterKeyHint']>, string>>;

/** iOS's number pad has no Enter. React Native adds a button for it, in English unless it is given a label. */
export const EnterKeyLabels = createContext<KeyLabels>({});

function wrappingProps({ onChangeText, onPasteLines }: Omit<InputProps, 'label'>): TextInputProps {
  return {
    multiline: true,
    scrollEnabled: false,
    // Without this, Enter breaks the line in a browser.
    blurOnSubmit: true,
    onChangeText: text =>
      onPasteLines && /[\r\n]/.test(text.trim())
        ? onPasteLines(text)
        : onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };
}

/** The box alone: its surroundings say what it is, and show its error. */
export function Input({
  label,
  isInvalid = false,
  unit,
  isNarrow,
  isBare,
  isPage,
  wraps,
  onPasteLines,
  className = 'w-full',
  ...props
}: InputProps) {
  const keyLabels = use(EnterKeyLabels);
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
      inputAccessoryViewButtonLabel={props.enterKeyHint && keyLabels[props.enterKeyHint]}
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={palette['ink-faint']}
      // The margin is room for the message when a browser scrolls to the field.
      className={`${FONT_CLASS} min-w-0 border ${isPage ? PAGE_CLASS : isBare ? 'min-h-11' : 'min-h-11 bg-shade'} py-2.5 text-body font-medium text-ink web:scroll-mb-32 web:resize-none ${shape} ${wraps ? 'web:field-sizing-content' : ''} ${isInvalid ? 'border-flame-text' : isBare ? 'border-card' : 'border-line'} ${unit ? 'w-full' : className}`}
      {...props}
      {...(wraps && wrappingProps({ ...props, onPasteLines }))}
    />
  );
  if (!unit) return input;
  return (
    <View className={`justify-center ${className}`}>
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
  );
}

export function FieldError({ children }: { children: string | undefined }) {
  if (!children) return null;
  return (
    <Text role="alert" variant="caption" tone="flame-text" className="w-full px-1">
      {children}
    </Text>
  );
}

export type FieldProps = InputProps & { caption?: string; error?: string };

/** An input with its caption above it and its error below. */
export function Field({ caption, error, className = '', ...props }: FieldProps) {
  return (
    <View className={`gap-1 ${className}`}>
      {caption !== undefined && (
        <Text variant="caption" tone="ink-soft" className="px-1">
          {caption}
        </Text>
      )}
      <Input isInvalid={error !== undefined} {...props} />
      <FieldError>{error}</FieldError>
    </View>
  );
}
