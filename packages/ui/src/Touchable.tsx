import { useId } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { countsAsPress } from './doubleTap';

/** A wet thumb slides: the press still counts well outside the control. */
const SLIDE_ALLOWANCE = 60;

export type TouchableProps = Omit<PressableProps, 'onPress'> & {
  onPress?: () => void;
  /** For steppers and Back, which are meant to be tapped quickly. */
  repeats?: boolean;
  /** For what is pressed on the move, and does not scroll. */
  allowsSliding?: boolean;
};

/** Every control is one of these, so that a double tap acts once whatever lies under its second touch. */
export function Touchable({ onPress, repeats = false, allowsSliding, ...props }: TouchableProps) {
  const control = useId();

  function press(event: GestureResponderEvent) {
    if (countsAsPress(event, { control, repeats })) onPress?.();
  }

  // A browser sends no click after a touch that slid, so there the touch itself is the press.
  function pressByTouch(event: GestureResponderEvent) {
    if (event.cancelable) event.preventDefault();
    if (!props.disabled) press(event);
  }

  return (
    <Pressable
      onPress={onPress && press}
      pressRetentionOffset={allowsSliding ? SLIDE_ALLOWANCE : undefined}
      onTouchEnd={allowsSliding && Platform.OS === 'web' ? pressByTouch : undefined}
      {...props}
    />
  );
}
