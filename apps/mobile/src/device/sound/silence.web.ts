import type * as phone from './silence';

// A browser cannot tell.
export const startSilenceDetection: typeof phone.startSilenceDetection = () => Promise.resolve();

export const watchSilence: typeof phone.watchSilence = () => () => {};
