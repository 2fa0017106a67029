import { useEffect } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView } from 'react-native';

/** Room for the header above a list, the buttons below it, and a field's error. */
const CLEARANCE = 260;

type ScrollResponder = Pick<ScrollView, 'scrollResponderScrollNativeHandleToKeyboard'>;

/** When the keyboard shrinks a list, Android scrolls the focused field into view; iOS does not. */
export function useRevealFocusedInput(getScrollResponder: () => unknown) {
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureInWindow((_x, y, _width, height) => {
        if (y + height < endCoordinates.screenY - CLEARANCE / 2) return;
        (
          getScrollResponder() as ScrollResponder | undefined
        )?.scrollResponderScrollNativeHandleToKeyboard(input, CLEARANCE, true);
      });
    });
    return () => subscription.remove();
  }, [getScrollResponder]);
}
