// After ForegroundService.java, ReceiverService.java, Notifee.java, HeadlessTask.kt and
// NotifeeEventSubscriber.kt. The library's own code checks what it is given.
import { EventType } from 'react-native-notify-kit/dist/types/Notification.js';
import validateChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel.js';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';
import { emit, handset, listen, nativeCalls } from '../handset';

export * from 'react-native-notify-kit/dist/types/Notification.js';
export * from 'react-native-notify-kit/dist/types/NotificationAndroid.js';

const { sync, promised } = nativeCalls('react-native-notify-kit');

const FIRST_TASK_DELAY_MS = 500;
/** The source waits for no stop, so this assumes how long Android takes over one. */
const STOPPING_MS = 100;

const channels = new Set();
let runService;
let onBackgroundEvent;
let hasRunTask = false;
let stoppedAt = -Infinity;
/** Static in the library, so it outlasts a service that Android stops. */
let hasCurrentId = false;

/** Timers run in the background for as long as a task does. */
async function runTask(task) {
  const { tasks } = handset;
  const token = {};
  tasks.add(token);
  if (!hasRunTask) await new Promise(resolve => setTimeout(resolve, FIRST_TASK_DELAY_MS));
  hasRunTask = true;
  await task();
  tasks.delete(token);
}

function deliver(type, detail) {
  if (handset.appState === 'active') emit('notification', { type, detail });
  else void runTask(() => onBackgroundEvent({ type, detail }));
}

function post(notification) {
  const isAllowed = handset.notificationConsent === true || handset.version < 33;
  handset.notification =
    isAllowed && channels.has(notification.android.channelId) ? notification : undefined;
}

function destroyService() {
  Object.assign(handset, { service: undefined, notification: undefined });
}

function endService() {
  hasCurrentId = false;
  destroyService();
}

function startService(first) {
  if (handset.appState !== 'active') throw new Error('ForegroundServiceStartNotAllowedException');
  if (hasCurrentId || performance.now() - stoppedAt < STOPPING_MS)
    handset.nativeCrash = 'ForegroundServiceDidNotStartInTimeException';
  hasCurrentId = true;
  const service = {
    tap(pressAction) {
      const { notification } = handset;
      if (notification.android.autoCancel) handset.notification = undefined;
      deliver(pressAction ? EventType.ACTION_PRESS : EventType.PRESS, {
        notification,
        pressAction: pressAction ?? notification.android.pressAction,
      });
    },
    // It keeps no update, and tells the app nothing.
    dismiss: () => post(first),
    // Its task goes on, and nothing tells the app.
    stopBySystem: destroyService,
  };
  handset.service = service;
  void runTask(async () => {
    await runService(first);
    hasCurrentId = false;
    if (handset.service === service) destroyService();
  });
}

function authorizationStatus() {
  if (handset.notificationConsent || handset.version < 33) return 1;
  return handset.notificationConsent === false ? 0 : -1;
}

export default {
  registerForegroundService: runner => void (runService = runner),
  onBackgroundEvent: observer => void (onBackgroundEvent = observer),
  onForegroundEvent: sync(observer => listen('notification', observer).remove),
  createChannel: promised(channel => void channels.add(validateChannel(channel).id)),
  isChannelBlocked: promised(() => false),
  displayNotification: promised(given => {
    const notification = validateNotification(given);
    if (!notification.android.asForegroundService) throw new Error('Not modelled');
    if (!handset.service) startService(notification);
    post(notification);
    deliver(EventType.DELIVERED, { notification });
  }),
  getDisplayedNotifications: promised(() =>
    [handset.notification ?? []]
      .flat()
      .map(notification => ({ id: notification.id, notification })),
  ),
  stopForegroundService: promised(() => {
    if (!handset.service && handset.appState !== 'active')
      handset.nativeCrash = 'defensive startForeground() failed';
    stoppedAt = performance.now();
    endService();
  }),
  getNotificationSettings: promised(() => ({ authorizationStatus: authorizationStatus() })),
  requestPermission: promised(async () => {
    handset.notificationQuestions++;
    handset.notificationConsent = await handset.notificationAnswer;
    return { authorizationStatus: authorizationStatus() };
  }),
  openNotificationSettings: promised(() => void (handset.openedSettings = 'notifications')),
};
