import type { Touch } from './fingers';

const DOUBLE_TAP_MS = 500;
/** Less than from one control's middle to its neighbour's. */
const SAME_SPOT = 32;

type Target = { control: string; repeats: boolean };
type Press = Target & { timeMs: number; x?: number; y?: number };

let last: Press | undefined;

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

/** False for the second touch of a double tap. By the touch's own time, since a busy screen hears of it late. */
export function countsAsPress({ pageX, pageY, timestamp }: Touch, target: Target): boolean {
  // Keys and screen readers press no spot, or report 0.
  const press = { ...target, timeMs: timestamp, x: pageX || undefined, y: pageY };
  if (last && isSecondTouch(last, press)) return false;
  last = press;
  return true;
}

/** Two presses with typing between them are no double tap. */
export function noteTyping() {
  last = undefined;
}
