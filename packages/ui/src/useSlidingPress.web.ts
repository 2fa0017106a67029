import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { ownTouch } from './doubleTap';
import type * as phone from './useSlidingPress';

const boxOf = ({ currentTarget }: GestureResponderEvent) =>
  (currentTarget as unknown as Element).getBoundingClientRect();

/** A browser sends no click after a touch that slid or was one of two, so the touch itself is the press. */
export const useSlidingPress: typeof phone.useSlidingPress = (allowance, press) => {
  const topAtStart = useRef(0);
  return {
    onTouchStart(event) {
      topAtStart.current = boxOf(event).top;
    },
    onTouchEnd(event) {
      if (event.cancelable) event.preventDefault();
      const { top, bottom, left, right } = boxOf(event);
      const { pageX = 0, pageY = 0 } = ownTouch(event);
      const outside = Math.max(left - pageX, pageX - right, top - pageY, pageY - bottom);
      // A pressed control shrinks a little; one that moved further was scrolled.
      if (outside <= allowance && Math.abs(top - topAtStart.current) < 8) press(event);
    },
  };
};
