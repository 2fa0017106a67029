import { palette } from '@tracker/ui';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type AndroidChannel,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { steadyClock } from '../clock';
import type { Card, CardTap } from './types';

export const CHANNEL_ID = 'workout';
export const NOTIFICATION_ID = 'workout';

/** It makes no sound, but is not of low importance either: many lock screens hide those. */
export const channelNamed = (name: string): AndroidChannel => ({
  id: CHANNEL_ID,
  name,
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
  lights: false,
  badge: false,
});

/** The library reads every text as HTML. */
const asTyped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

export function notificationOf({ workout, title, body, clock, buttons }: Card): Notification {
  return {
    id: NOTIFICATION_ID,
    title: asTyped(title),
    ...(title !== workout && { subtitle: asTyped(workout) }),
    ...(body && { body: asTyped(body) }),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      category: AndroidCategory.PROGRESS,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'notification_icon',
      color: palette['flame-fill'],
      actions: buttons.map(({ id, label, opensApp }) => ({
        title: asTyped(label),
        pressAction: { id, ...(opensApp && { launchActivity: 'default' }) },
      })),
      ...(clock && {
        showChronometer: true,
        chronometerDirection: clock.countsDown ? 'down' : 'up',
        timestamp: Date.now() + clock.zeroMs - steadyClock.now(),
      }),
    },
  };
}

export function tapOf({ type, detail }: Event): CardTap | undefined {
  if (type === EventType.PRESS) return 'open';
  return type === EventType.ACTION_PRESS ? (detail.pressAction?.id as CardTap) : undefined;
}
