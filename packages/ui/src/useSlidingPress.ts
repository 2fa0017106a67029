import type { GestureResponderEvent, PressableProps } from 'react-native';

/** The props that let a press count up to `allowance` outside its control. */
export function useSlidingPress(
  allowance: number,
  _press: (event: GestureResponderEvent) => void,
): PressableProps {
  return { pressRetentionOffset: allowance };
}
