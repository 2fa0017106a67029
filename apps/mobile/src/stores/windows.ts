import { create } from 'zustand';

/** None once the app is swiped away on Android, where playing sound would keep it running. */
export const useWindowCount = create(() => 0);

export function countWindow() {
  useWindowCount.setState(count => count + 1);
  return () => useWindowCount.setState(count => count - 1);
}
