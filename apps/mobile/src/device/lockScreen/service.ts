// The notification is that of a foreground service, whose task keeps timers running in the background.
import notifee, { type Event } from 'react-native-notify-kit';
import { setAlarm } from '../alarm';
import { bestEffort } from '../bestEffort';
import { channelNamed, notificationOf, tapOf } from './notification';
import type { Card, CardSetUp } from './types';

/** The library answers before the service has stopped, and Android ends an app whose service stops while it starts. */
const STOPPING_MS = 500;

type Service = { ended: Promise<void>; end: () => void };

let service: Service | undefined;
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
  return notifee.onForegroundEvent(onEvent);
}

async function start({ workout, buttons }: Card, setUp: CardSetUp): Promise<Service> {
  stopListening?.();
  stopListening = listen(setUp);
  await notifee.createChannel(channelNamed(setUp.channelName));
  // When the user swipes it away, the library brings back the first one, so that must stay true.
  await notifee.displayNotification(notificationOf({ workout, title: workout, buttons }));
  let end = () => {};
  const ended = new Promise<void>(resolve => (end = resolve));
  return { ended, end };
}

export function showInService(card: Card, setUp: CardSetUp) {
  inTurn(async () => {
    service ??= await start(card, setUp);
    await notifee.displayNotification(notificationOf(card));
  });
}

export function stopService() {
  inTurn(async () => {
    // Stopping one that never started would start it, which can end an app in the background.
    if (!service) return;
    const { end } = service;
    service = undefined;
    await notifee.stopForegroundService().finally(end);
    await new Promise<void>(resolve => setAlarm(resolve, STOPPING_MS));
  });
}
