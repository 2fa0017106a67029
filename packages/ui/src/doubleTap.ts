import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
/** Less than from one control's middle to its neighbour's. */
const SAME_SPOT = 32;

type Target = { control: string; repeats: boolean };
type Press = Target & { timeMs: number; x?: number; y?: number };

let last: Press | undefined;

/** Of fingers that lift together, the one that this event is for. */
export function ownTouch({ nativeEvent }: GestureResponderEvent): Partial<NativeTouchEvent> {
  const event: Partial<NativeTouchEvent> = nativeEvent;
  return (
    Array.from(event.changedTouches ?? []).find(({ target }) => target === event.target) ?? event
  );
}

/** The touch's own time, since a busy screen hears of a second touch late. */
function pressOf(event: GestureResponderEvent, target: Target): Press {
  const { pageX, pageY, timestamp = event.timeStamp } = ownTouch(event);
  // Keys and screen readers press no spot, or report 0.
  return { ...target, timeMs: timestamp, x: pageX || undefined, y: pageY };
}

function isSecondTouch(first: Press, second: Press): boolean {
  const distance = Math.hypot(
    (first.x ?? NaN) - (second.x ?? NaN),
    (first.y ?? NaN) - (second.y ?? NaN),
  );
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_MS &&
    (first.control === second.control || distance < SAME_SPOT) &&
    !(first.repeats && second.repeats)
  );
}

/** False for the second touch of a double tap. */
export function countsAsPress(event: GestureResponderEvent, target: Target): boolean {
  const press = pressOf(event, target);
  if (last && isSecondTouch(last, press)) return false;
  last = press;
  return true;
}

/** Two presses with typing between them are no double tap. */
export function noteTyping() {
  last = undefined;
}
