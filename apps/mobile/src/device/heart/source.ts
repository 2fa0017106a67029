import type { HeartSource } from './types';

/** A browser has no health store. */
export const heartSource: HeartSource = {
  access: () => Promise.resolve('unavailable'),
  requestAccess: () => Promise.resolve('unavailable'),
  read: () => Promise.resolve({ status: 'unavailable' }),
  openSettings() {},
};
