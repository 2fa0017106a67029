import { createContext, use, useEffect, useState, type ReactNode, type Ref } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Below the caret: the rest of its field, and the field's error. */
const FIELD_CLEARANCE = 112;

const Area = createContext({ bottomGap: 0, barsHeight: 0 });
const SetBarsHeight = createContext<(change: (height: number) => number) => void>(() => {});

/** The list around the field then keeps it in view. */
export const focusField = (input: TextInput) => input.focus();

/** Once, around the whole app. */
export function KeyboardRoot({ children }: { children: ReactNode }) {
  // Preloading opens a hidden keyboard on iOS, which launch should not pay for.
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

/** Around a screen's list and bars. `bottomGap` lies between the lowest bar and the window's edge. */
export function KeyboardArea({ bottomGap, children }: { bottomGap: number; children: ReactNode }) {
  const [barsHeight, setBarsHeight] = useState(0);
  return (
    <SetBarsHeight value={setBarsHeight}>
      <Area value={{ bottomGap, barsHeight }}>{children}</Area>
    </SetBarsHeight>
  );
}

/** Rides on the keyboard, over the list, so it needs a background. */
export function KeyboardBar(props: Pick<ViewProps, 'children' | 'className'>) {
  const { bottomGap } = use(Area);
  const setBarsHeight = use(SetBarsHeight);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    setBarsHeight(sum => sum + height);
    return () => setBarsHeight(sum => sum - height);
  }, [height, setBarsHeight]);
  return (
    <KeyboardStickyView
      {...props}
      offset={{ opened: bottomGap }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  );
}

/** Keeps the focused field clear of the keyboard and the bars. Also a list's scroll component. */
export function KeyboardScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <KeyboardAwareScrollView
      {...props}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      // The default mode adds a native wrapper, which would take a reorderable list's scroll gesture.
      mode="layout"
      bottomOffset={use(Area).barsHeight + FIELD_CLEARANCE}
    />
  );
}
