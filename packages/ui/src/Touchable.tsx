import { createContext, use, useId, useState } from 'react';
import type { GestureResponderEvent, PressableProps, ViewProps } from 'react-native';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Pressable, View } from 'react-native';
import { countsAsPress } from './doubleTap';
import { followFingers, SLIDE_ALLOWANCE, touchOf, type Fingers, type Touch } from './fingers';

const SurfaceFingers = createContext<Fingers | undefined>(undefined);

/** A whole screen that is used on the move: its controls take sliding thumbs, and several at once. */
export function TouchSurface(props: ViewProps) {
  const [fingers] = useState(followFingers);
  return (
    <SurfaceFingers value={fingers}>
      <View className="flex-1" {...fingers.handlers} {...props} />
    </SurfaceFingers>
  );
}

export type TouchableProps = Omit<PressableProps, 'onPress'> & {
  onPress?: () => void;
  /** For steppers and Back, which are meant to be tapped quickly. */
  repeats?: boolean;
};

/** Every control is one of these, so that a double tap acts once whatever lies under its second touch. */
export function Touchable({ onPress, repeats = false, ...props }: TouchableProps) {
  const control = useId();
  const fingers = use(SurfaceFingers);

  function press(touch: Touch) {
    if (!props.disabled && countsAsPress(touch, { control, repeats })) onPress?.();
  }

  function pressUnlessFollowed(event: GestureResponderEvent) {
    const isFinger = event.nativeEvent.changedTouches !== undefined;
    if (!(isFinger && fingers?.isInCharge())) press(touchOf(event));
  }

  const onSurface = fingers && {
    pressRetentionOffset: SLIDE_ALLOWANCE,
    ref(view: View | null) {
      if (view && onPress) fingers.presses.set(view, press);
    },
  };
  return <Pressable onPress={onPress && pressUnlessFollowed} {...onSurface} {...props} />;
}
