import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

export const FONT_CLASS = 'font-brand web:font-brand-stack';

const VARIANTS = {
  display: 'text-display font-extrabold tabular-nums',
  title: 'text-title font-bold tracking-[-0.6px]',
  figure: 'text-title font-extrabold tabular-nums',
  dialog: 'text-dialog font-bold',
  heading: 'text-heading font-bold',
  body: 'text-body font-medium',
  label: 'text-label font-semibold',
  caption: 'text-caption font-medium',
  small: 'text-overline font-semibold',
  overline: 'text-overline font-bold uppercase tracking-[1.2px]',
};

const TONES = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'ink-faint': 'text-ink-faint',
  'flame-text': 'text-flame-text',
  chalk: 'text-chalk',
  'chalk-soft': 'text-chalk-soft',
  'flame-bright': 'text-flame-bright',
  gain: 'text-gain',
  'gain-bright': 'text-gain-bright',
  card: 'text-card',
};

/** Large type is legible already, so it grows less with the system's text size. */
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.1,
  title: 1.2,
  figure: 1.2,
  dialog: 1.4,
  small: 1,
};

export type Tone = keyof typeof TONES;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of equal width, for times and columns. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular,
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      className={`${FONT_CLASS} ${VARIANTS[variant]} ${TONES[tone]} ${tabular ? 'tabular-nums' : ''} ${className}`}
      {...props}
    />
  );
}
