import type * as phone from './afterShowing';

/** A browser's sound, vibration and wake lock return at once. */
export const afterShowing: typeof phone.afterShowing = call => call();
