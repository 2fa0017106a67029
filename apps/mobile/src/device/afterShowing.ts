import { setAlarm } from './alarm';

/** For native calls that can block, as sound does during a phone call: the screen is updated first. */
export function afterShowing(call: () => void) {
  setAlarm(call);
}
