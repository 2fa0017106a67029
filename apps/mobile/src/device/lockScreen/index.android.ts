import { Platform } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import { bestEffort } from '../bestEffort';
import { CHANNEL_ID } from './notification';
import { showInService, stopService } from './service';
import type { LockScreen } from './types';

const ANDROID_13 = 33;

export const lockScreen: LockScreen = {
  needsConsent: Number(Platform.Version) >= ANDROID_13,
  askConsent: () => bestEffort(() => notifee.requestPermission()),
  async isBlocked() {
    const isBlocked = await bestEffort(
      async () =>
        (await notifee.getNotificationSettings()).authorizationStatus !==
          AuthorizationStatus.AUTHORIZED || notifee.isChannelBlocked(CHANNEL_ID),
    );
    return isBlocked === true;
  },
  openSettings: () => void bestEffort(() => notifee.openNotificationSettings()),
  show: showInService,
  hide: stopService,
};
