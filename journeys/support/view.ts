// The part of the system that lays views out and sends them touches.
import { rendering } from './process';

/** Nothing is laid out, so every view that asks is told this. */
const LAYOUT = { x: 0, y: 0, width: 360, height: 200 };

const laidOut = new WeakSet();

export const nativeViews = matches =>
  rendering.screen.UNSAFE_root.findAll(view => typeof view.type === 'string' && matches(view));

export const textOf = view =>
  typeof view === 'string' ? view : view.children.map(textOf).join('');

/** A phone throws on text outside `Text`; the test renderer does not. */
export function strayTexts(node = rendering.screen.toJSON()) {
  if (typeof node === 'string') return node === '' ? [] : [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(child => strayTexts(child));
}

export const eventOf = (nativeEvent, currentTarget = { measure() {} }) => ({
  nativeEvent,
  currentTarget,
  persist() {},
  preventDefault() {},
  stopPropagation() {},
  isDefaultPrevented: () => false,
});

export async function layOutNewViews() {
  const views = nativeViews(view => view.props.onLayout && !laidOut.has(view));
  if (views.length === 0) return;
  await rendering.act(async () => {
    for (const view of views) {
      laidOut.add(view);
      view.props.onLayout(eventOf({ layout: LAYOUT }));
    }
  });
  await layOutNewViews();
}

function touchNow() {
  const finger = { timestamp: performance.now(), pageX: 180, pageY: 600 };
  return eventOf({ ...finger, touches: [finger], changedTouches: [finger] });
}

/** Goes through the responder, as a finger does, so a disabled control cannot be pressed. */
export async function touch(view, whileDown) {
  if (!view.props.onStartShouldSetResponder?.(touchNow()))
    throw new Error(`“${textOf(view)}” (${view.props.testID}) takes no touch`);
  await rendering.act(async () => view.props.onResponderGrant(touchNow()));
  await whileDown?.();
  await rendering.act(async () => view.props.onResponderRelease(touchNow()));
}

/** Android's Back goes to an open dialog, and otherwise to the app. */
export function pressBack() {
  const dialog = nativeViews(view => view.type === 'Modal' && view.props.visible !== false).at(-1);
  if (dialog) dialog.props.onRequestClose();
  else jest.requireActual('react-native').DeviceEventEmitter.emit('hardwareBackPress');
}

/** As RNSScreenStack.mm answers an iPhone's swipe from the edge. */
export function swipeBack() {
  const { props } = nativeViews(view => view.type === 'RNSScreen').at(-1);
  if (props.gestureEnabled === false) return;
  const notify = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  notify(eventOf({ dismissCount: 1 }));
}
