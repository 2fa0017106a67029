import { Platform, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';

/** A wet thumb slides: the press still counts this far outside the control. */
export const SLIDE_ALLOWANCE = 60;
/** Of several contacts, one that stays this long is a palm or a drop. */
const RESTING_MS = 1500;

export type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

type Box = Pick<DOMRect, 'top' | 'bottom' | 'left' | 'right'>;
type ViewNode = { children: ArrayLike<ViewNode>; getBoundingClientRect: () => Box };
type Control = { view: ViewNode; top: number };
type Finger = { landing: Touch; control?: Control };

export type Fingers = ReturnType<typeof followFingers>;

/** A browser has the time on the event, and a phone on each touch. */
export function touchOf(
  event: GestureResponderEvent,
  { pageX, pageY, timestamp = event.timeStamp }: Touch = event.nativeEvent,
): Touch {
  return { pageX, pageY, timestamp };
}

/** Zero or less inside the view. Touches count from the corner of the `page`, and boxes from the window's. */
function distanceTo(view: ViewNode, { pageX, pageY }: Touch, page: Box): number {
  const { top, bottom, left, right } = view.getBoundingClientRect();
  const [x, y] = [pageX + page.left, pageY + page.top];
  return Math.max(left - x, x - right, top - y, y - bottom);
}

const topOf = (view: ViewNode) => view.getBoundingClientRect().top;

/**
 * Gives each finger the control under it. React Native follows one press at a
 * time, and Android sends every finger to the view under the first.
 */
export function followFingers() {
  const presses = new WeakMap<ViewNode, (touch: Touch) => void>();
  const fingers = new Map<NativeTouchEvent['identifier'], Finger>();
  let areSeveral = false;

  // A browser also sends no click after a single touch that slid.
  const isInCharge = () => areSeveral || Platform.OS === 'web';

  /** Goes down through the topmost views, so that it finds nothing covered or scrolled away. */
  function controlAt(parent: ViewNode, touch: Touch, page: Box): Control | undefined {
    const view = Array.from(parent.children).findLast(child => distanceTo(child, touch, page) <= 0);
    return view && (presses.has(view) ? { view, top: topOf(view) } : controlAt(view, touch, page));
  }

  function onTouchStart(event: GestureResponderEvent) {
    const { currentTarget: surface, nativeEvent } = event;
    areSeveral = nativeEvent.touches.length > 1;
    for (const touch of nativeEvent.changedTouches)
      fingers.set(touch.identifier, { landing: touchOf(event, touch) });
    if (!isInCharge()) return;
    for (const finger of fingers.values())
      finger.control ??= controlAt(surface, finger.landing, surface.getBoundingClientRect());
  }

  function onTouchEnd(event: GestureResponderEvent) {
    for (const lifted of event.nativeEvent.changedTouches) {
      const finger = fingers.get(lifted.identifier);
      if (!finger?.control) continue;
      // In place of a browser's click.
      if (event.cancelable) event.preventDefault();
      const { view, top } = finger.control;
      const touch = touchOf(event, lifted);
      const distance = distanceTo(view, touch, event.currentTarget.getBoundingClientRect());
      const wasResting = areSeveral && touch.timestamp - finger.landing.timestamp > RESTING_MS;
      // A pressed control shrinks a little; one that moved further was scrolled.
      const wasScrolled = Math.abs(topOf(view) - top) >= 8;
      if (distance <= SLIDE_ALLOWANCE && !wasResting && !wasScrolled) presses.get(view)?.(touch);
    }
    forget(event);
  }

  function forget({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier } of nativeEvent.changedTouches) fingers.delete(identifier);
  }

  return { presses, isInCharge, handlers: { onTouchStart, onTouchEnd, onTouchCancel: forget } };
}
