import type * as phone from './files';

/** A browser has no health store, so there is nothing to keep. */
export const heartFiles: typeof phone.heartFiles = {
  read: () => Promise.resolve(undefined),
  write() {},
  erase() {},
};
