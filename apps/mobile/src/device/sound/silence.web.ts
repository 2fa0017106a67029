import type * as phone from './silence';

// A browser cannot tell.
export const watchSilence: typeof phone.watchSilence = () => () => {};
