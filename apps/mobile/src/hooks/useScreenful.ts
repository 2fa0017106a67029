import { useWindowDimensions } from 'react-native';

/** The least that a screen's header and bars take. */
const FRAME_HEIGHT = 180;

/** How many rows fill a screen's list. */
export function useScreenful(leastRowHeight: number): number {
  return Math.ceil(Math.max(1, useWindowDimensions().height - FRAME_HEIGHT) / leastRowHeight);
}
