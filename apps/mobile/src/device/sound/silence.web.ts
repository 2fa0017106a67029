import type * as phone from './silence';

// A browser cannot tell.
export const startSilenceDetection: typeof phone.startSilenceDetection = () => {};

export const watchSilence: typeof phone.watchSilence = () => () => {};
