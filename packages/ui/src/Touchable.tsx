import { createContext, use, useId, useState } from 'react';
import type { GestureResponderEvent, PressableProps, ViewProps } from 'react-native';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Pressable, View } from 'react-native';
import { countsAsPress } from './doubleTap';
import { followFingers, SLIDE_ALLOWANCE, touchOf, type Fingers, type Touch } from './fingers';

const SurfaceFingers = createContext<Fingers | undefined>(undefined);

/** A whole screen that is used on the move: a contact elsewhere costs its controls no tap. */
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
  /** On a `TouchSurface`, for what is pressed on the move. */
  allowsSliding?: boolean;
  /** On a `TouchSurface`, several such controls can be pressed at once. */
  allowsSeveral?: boolean;
};

/** Every control is one of these, so that a double tap acts once whatever lies under its second touch. */
export function Touchable({
  onPress,
  repeats = false,
  allowsSliding,
  allowsSeveral,
  ...props
}: TouchableProps) {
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
    pressRetentionOffset: allowsSliding ? SLIDE_ALLOWANCE : undefined,
    ref(view: View | null) {
      if (view && onPress) fingers.controls.set(view, { press, allowsSliding, allowsSeveral });
    },
  };
  return <Pressable onPress={onPress && pressUnlessFollowed} {...onSurface} {...props} />;
}
