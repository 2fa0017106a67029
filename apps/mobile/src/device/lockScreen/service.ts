// The notification is that of a foreground service, whose task keeps timers running in the background.
import notifee, { type Event } from 'react-native-notify-kit';
import { setAlarm } from '../alarm';
import { bestEffort } from '../bestEffort';
import { isOutOfSight, onForegroundChange } from '../clock';
import { channelNamed, NOTIFICATION_ID, notificationOf, tapOf } from './notification';
import type { Card, CardSetUp } from './types';

/** The library answers before the service has stopped, and Android ends an app whose service stops while it starts. */
const STOPPING_MS = 500;

type Service = { ended: Promise<void>; end: () => void };

let service: Service | undefined;
/** Android may stop the service of an app in the background, and the library does not notice. */
let mayBeStopped = false;
let stopListening: (() => void) | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** The library builds notifications on several threads, so a later one could overtake. */
function inTurn(step: () => Promise<void>) {
  queue = queue.then(() => bestEffort(step));
}

function listen({ onTap }: CardSetUp) {
  function onEvent(event: Event) {
    const tap = tapOf(event);
    if (tap) onTap(tap);
  }
  // The task can begin half a second late, when its workout may be over.
  notifee.registerForegroundService(async () => {
    await queue;
    await service?.ended;
  });
  notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));
  const stopHearingTaps = notifee.onForegroundEvent(onEvent);
  const stopHearingChanges = onForegroundChange(() => (mayBeStopped = true));
  return () => {
    stopHearingTaps();
    stopHearingChanges();
  };
}

const untilStopped = () => new Promise<void>(resolve => setAlarm(resolve, STOPPING_MS));

/** Only its notification shows that it runs, so with notifications refused it never seems to. */
async function seemsStopped(): Promise<boolean> {
  if (!mayBeStopped) return false;
  mayBeStopped = isOutOfSight();
  return !(await notifee.getDisplayedNotifications()).some(({ id }) => id === NOTIFICATION_ID);
}

/** When the user swipes it away, the library brings back this one, so it must stay true. */
const showFirst = ({ workout }: Card, { standingButtons: buttons }: CardSetUp) =>
  notifee.displayNotification(notificationOf({ workout, title: workout, buttons }));

async function start(card: Card, setUp: CardSetUp): Promise<Service> {
  stopListening?.();
  stopListening = listen(setUp);
  mayBeStopped = isOutOfSight();
  await notifee.createChannel(channelNamed(setUp.channelName));
  await showFirst(card, setUp);
  let end = () => {};
  const ended = new Promise<void>(resolve => (end = resolve));
  return { ended, end };
}

/**
 * An update would start a stopped service outside the foreground, for which Android ends the app.
 * A stop makes the library forget it. The old task goes on, and with it the timers.
 */
async function restart(card: Card, setUp: CardSetUp) {
  await notifee.stopForegroundService();
  await untilStopped();
  await showFirst(card, setUp);
}

export function showInService(card: Card, setUp: CardSetUp) {
  inTurn(async () => {
    if (!service) service = await start(card, setUp);
    else if (await seemsStopped()) {
      if (isOutOfSight()) return;
      await restart(card, setUp);
    }
    await notifee.displayNotification(notificationOf(card));
  });
}

/** Stopping one that does not run would start it, which can end an app in the background. */
async function stopIfSafe() {
  if (!isOutOfSight() || !(await seemsStopped())) await notifee.stopForegroundService();
}

export function stopService() {
  inTurn(async () => {
    if (!service) return;
    const { end } = service;
    service = undefined;
    // The task's end alone also takes a service out of the foreground.
    await stopIfSafe().finally(end);
    await untilStopped();
  });
}
