import type * as phone from './hold';

/** A browser keeps a hidden page running. */
export const holdAudio: typeof phone.holdAudio = () => {};
