import { useWindowDimensions } from 'react-native';

/** The least that a screen's header and bars take. */
const FRAME_HEIGHT = 180;

/** For a virtual list: the rows that fill the screen at once, and a screen more each way. */
export function useListWindow(leastRowHeight: number) {
  const rows = Math.ceil(Math.max(1, useWindowDimensions().height - FRAME_HEIGHT) / leastRowHeight);
  return { initialNumToRender: rows, maxToRenderPerBatch: rows, windowSize: 3 };
}
