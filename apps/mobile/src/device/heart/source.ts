import type { HeartSource } from './types';

/** iOS and browsers have no health store that the app reads. */
export const heartSource: HeartSource = {
  access: () => Promise.resolve('unavailable'),
  requestAccess: () => Promise.resolve('unavailable'),
  read: () => Promise.resolve({ status: 'unavailable' }),
  openSettings() {},
};
