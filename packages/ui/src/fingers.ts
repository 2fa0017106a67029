import { Platform, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';

/** A wet thumb slides: the press still counts this far outside the control. */
export const SLIDE_ALLOWANCE = 60;
/** Further than this, a finger has swiped or a control has scrolled. */
const SLOP = 10;
/** Of several contacts, one that stays this long is a palm or a drop. */
const RESTING_MS = 1500;

export type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

type Box = Pick<DOMRect, 'top' | 'bottom' | 'left' | 'right'>;
type ViewNode = { children: ArrayLike<ViewNode>; getBoundingClientRect: () => Box };
type Control = {
  press: (touch: Touch) => void;
  allowsSliding?: boolean;
  allowsSeveral?: boolean;
};
type Hit = { view: ViewNode; top: number };
type Finger = { landing: Touch; hit?: Hit };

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
  const controls = new WeakMap<ViewNode, Control>();
  const fingers = new Map<NativeTouchEvent['identifier'], Finger>();
  let areSeveral = false;

  // A browser also sends no click after a single touch that slid.
  const isInCharge = () => areSeveral || Platform.OS === 'web';

  /** Goes down through the topmost views, so that it finds nothing covered or scrolled away. */
  function controlAt(parent: ViewNode, touch: Touch, page: Box): Hit | undefined {
    const view = Array.from(parent.children).findLast(child => distanceTo(child, touch, page) <= 0);
    return view && (controls.has(view) ? { view, top: topOf(view) } : controlAt(view, touch, page));
  }

  function isTap({ view, top }: Hit, landing: Touch, lift: Touch, page: Box): boolean {
    const isNear = controls.get(view)?.allowsSliding
      ? distanceTo(view, lift, page) <= SLIDE_ALLOWANCE
      : Math.hypot(lift.pageX - landing.pageX, lift.pageY - landing.pageY) <= SLOP;
    const wasResting = areSeveral && lift.timestamp - landing.timestamp > RESTING_MS;
    return isNear && !wasResting && Math.abs(topOf(view) - top) <= SLOP;
  }

  /** A flat hand is one press. */
  function dropOthersAfter(pressed: ViewNode) {
    const countsToo = (view: ViewNode) =>
      view !== pressed && [view, pressed].every(one => controls.get(one)?.allowsSeveral);
    for (const [id, { hit }] of fingers) if (!hit || !countsToo(hit.view)) fingers.delete(id);
  }

  function onTouchStart(event: GestureResponderEvent) {
    const { currentTarget: surface, nativeEvent } = event;
    areSeveral = nativeEvent.touches.length > 1;
    for (const touch of nativeEvent.changedTouches)
      fingers.set(touch.identifier, { landing: touchOf(event, touch) });
    if (!isInCharge()) return;
    for (const finger of fingers.values())
      finger.hit ??= controlAt(surface, finger.landing, surface.getBoundingClientRect());
  }

  function onTouchEnd(event: GestureResponderEvent) {
    for (const touch of event.nativeEvent.changedTouches) {
      const finger = fingers.get(touch.identifier);
      if (!finger?.hit) continue;
      // In place of a browser's click.
      if (event.cancelable) event.preventDefault();
      const { hit, landing } = finger;
      const lift = touchOf(event, touch);
      if (!isTap(hit, landing, lift, event.currentTarget.getBoundingClientRect())) continue;
      dropOthersAfter(hit.view);
      controls.get(hit.view)?.press(lift);
    }
    forget(event);
  }

  function forget({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier } of nativeEvent.changedTouches) fingers.delete(identifier);
  }

  return { controls, isInCharge, handlers: { onTouchStart, onTouchEnd, onTouchCancel: forget } };
}
