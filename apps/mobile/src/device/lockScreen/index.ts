import type { LockScreen } from './types';

/** iOS and browsers show nothing there. */
export const lockScreen: LockScreen = {
  needsConsent: false,
  askConsent: () => Promise.resolve(),
  isBlocked: () => Promise.resolve(false),
  openSettings() {},
  show() {},
  hide() {},
};
