import type * as phone from './hold';

/** A browser keeps a hidden page running. */
export const holdForCues: typeof phone.holdForCues = () => {};
