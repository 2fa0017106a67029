import { PRESS_CLASS } from './Button';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Pick<TouchableProps, 'onPress' | 'testID'> & {
  label: string;
  isOn: boolean;
  /** It lies on the page rather than in a card. */
  isOnGround?: boolean;
  role?: 'checkbox' | 'radio';
  className?: string;
};

/** A pill that is on or off. */
export function Chip({
  label,
  isOn,
  isOnGround,
  role = 'checkbox',
  className = 'px-3.5',
  ...props
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-full ${PRESS_CLASS} ${className} ${isOn ? 'bg-charcoal' : isOnGround ? 'bg-card' : 'bg-recessed'}`}
      {...props}
    >
      <Text variant="label" tone={isOn ? 'chalk' : 'ink-soft'}>
        {label}
      </Text>
    </Touchable>
  );
}
