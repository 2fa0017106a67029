import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'workout';

export function keepScreenOn(isOn: boolean) {
  // A refused wake lock lets the screen dim; the timing does not depend on it.
  (isOn ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {});
}
