// After ios/RNViewShot.mm and ViewShot.java. An image has its `size` and the size of the view `drawn` in it, in pixels.
import { handset, nativeCalls } from '../handset';

const { promised } = nativeCalls('react-native-view-shot');

const pixelsOf = ({ width, height }) =>
  [width, height].map(points => Math.round(points * handset.density));

/** The canvas is in points. A layer is rendered into it unscaled, a view hierarchy to fit. */
function drawOnIos(bounds, options) {
  const size = pixelsOf(options.width && options.height ? options : bounds);
  return { size, drawn: options.useRenderInContext ? pixelsOf(bounds) : size };
}

/** The view's bitmap is scaled to whole pixels. */
function drawOnAndroid(bounds, { width, height }) {
  const size = width && height ? [width, height].map(Math.trunc) : pixelsOf(bounds);
  return { size, drawn: size };
}

export const captureRef = promised((view, options) => {
  if (handset.isDiskFull) throw new Error('No space left on device');
  const bounds = Object.assign({}, ...[view.props.style].flat(Infinity));
  const path = `/tmp/${handset.images.size}.${options.format}`;
  const isIos = handset.os === 'ios';
  handset.images.set(`file://${path}`, (isIos ? drawOnIos : drawOnAndroid)(bounds, options));
  return isIos ? path : `file://${path}`;
});

export function imageAt(uri) {
  if (!handset.images.has(uri)) throw new Error(`Not the URL of a file: ${uri}`);
  return handset.images.get(uri);
}
