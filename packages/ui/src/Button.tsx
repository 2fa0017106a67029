import { Icon, type IconName } from './Icon';
import { Text, type TextProps, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { box: 'bg-flame-fill', tone: 'card' },
  dark: { box: 'bg-charcoal', tone: 'chalk' },
  light: { box: 'bg-card', tone: 'ink' },
  soft: { box: 'bg-recessed', tone: 'ink' },
  plain: { box: '', tone: 'ink-soft' },
  onDark: { box: 'bg-charcoal-raised', tone: 'chalk' },
  plainOnDark: { box: '', tone: 'chalk-soft' },
} satisfies Record<string, { box: string; tone: Tone }>;

const SIZES = {
  icon: { box: 'size-11', text: 'label', icon: 20 },
  small: { box: 'min-h-11 min-w-11 flex-row gap-1.5 px-3', text: 'label', icon: 16 },
  tight: { box: 'min-h-11 min-w-11 flex-row gap-0.5 px-1.5', text: 'label', icon: 14 },
  medium: { box: 'min-h-13 flex-row gap-2 px-4 py-1', text: 'body', icon: 20 },
  stacked: { box: 'h-16 gap-0.5 px-1', text: 'caption', icon: 22 },
  narrow: { box: 'h-16 gap-0.5', text: 'small', icon: 22 },
  giant: { box: 'h-24 flex-row gap-3 px-6', text: 'title', icon: 30 },
} satisfies Record<string, { box: string; text: TextProps['variant']; icon: number }>;

export const PRESS_CLASS = 'active:scale-[0.96] active:opacity-80';

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  /** At size `icon` it is only spoken. */
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  size?: keyof typeof SIZES;
};

export function Button({
  label,
  icon,
  look = 'primary',
  size = 'medium',
  className = '',
  ...props
}: ButtonProps) {
  const { box, tone } = LOOKS[look];
  const metrics = SIZES[size];
  const hasFixedHeight = size === 'stacked' || size === 'narrow' || size === 'giant';
  return (
    <Touchable
      role="button"
      aria-label={label}
      className={`items-center justify-center rounded-full ${box} ${metrics.box} ${props.disabled ? 'opacity-40' : PRESS_CLASS} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} colour={tone} size={metrics.icon} />}
      {size !== 'icon' && (
        <Text
          variant={metrics.text}
          tone={tone}
          numberOfLines={hasFixedHeight ? 1 : 2}
          maxFontSizeMultiplier={hasFixedHeight ? 1.1 : 1.5}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
