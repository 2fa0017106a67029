import { useId } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { countsAsPress } from './doubleTap';
import { useSlidingPress } from './useSlidingPress';

/** A wet thumb slides: the press still counts well outside the control. */
const SLIDE_ALLOWANCE = 60;

export type TouchableProps = Omit<PressableProps, 'onPress'> & {
  onPress?: () => void;
  /** For steppers and Back, which are meant to be tapped quickly. */
  repeats?: boolean;
  /** For what is pressed on the move. */
  allowsSliding?: boolean;
};

/** Every control is one of these, so that a double tap acts once whatever lies under its second touch. */
export function Touchable({ onPress, repeats = false, allowsSliding, ...props }: TouchableProps) {
  const control = useId();

  function press(event: GestureResponderEvent) {
    if (!props.disabled && countsAsPress(event, { control, repeats })) onPress?.();
  }

  const sliding = useSlidingPress(SLIDE_ALLOWANCE, press);
  return <Pressable onPress={onPress && press} {...(allowsSliding && sliding)} {...props} />;
}
