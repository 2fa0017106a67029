import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { bestEffort } from './bestEffort';

const TAG = 'workout';

/** Call it again on each return to the foreground: the window may be a new one. */
export function keepScreenOn(isOn: boolean) {
  // Android ignores a tag that is already held, even if a recreated activity has lost its flag.
  void bestEffort(() => deactivateKeepAwake(TAG));
  if (isOn) void bestEffort(() => activateKeepAwakeAsync(TAG));
}
