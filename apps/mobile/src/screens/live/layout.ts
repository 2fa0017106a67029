import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SIDE_WIDTH = { least: 290, share: 0.36 };
export const WIDEST_PAGE = 680;

/** On its side, Live has the clock on the left and the controls in a column on the right. */
export function useLiveLayout() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isOnSide = width > height;
  const sideWidth = isOnSide ? Math.max(SIDE_WIDTH.least, width * SIDE_WIDTH.share) : undefined;
  const clockWidth = sideWidth ? width - left - right - sideWidth : Math.min(width, WIDEST_PAGE);
  return { isOnSide, sideWidth, clockWidth, height };
}
