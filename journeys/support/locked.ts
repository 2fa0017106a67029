// A locked phone. It is awake while a sound loops and for a moment after a touch, and asleep otherwise.
import { formatSeconds } from '@tracker/core/seconds';
import { emit, handset } from '@/device/testing/handset';
import { rendering } from './process';

const STEP_MS = 500;
/** How long Android's lock screen stays lit. An iPhone suspends a silent app at once. */
const LIT_MS = 5000;

let litUntil = 0;

const passAwake = ms => rendering.act(() => jest.advanceTimersByTimeAsync(ms));

/** Even awake, Android runs timers in the background only during a task. */
function runsTimers() {
  if (handset.os === 'ios') return handset.looping.size > 0;
  return handset.tasks.size > 0 && (handset.looping.size > 0 || Date.now() < litUntil);
}

async function touch(action) {
  litUntil = Date.now() + LIT_MS;
  await rendering.act(async () => action());
  if (runsTimers()) await passAwake(0);
}

export function lock() {
  handset.isLocked = true;
  return touch(() => emit('appState', 'background'));
}

/** In sleep the date moves on, while timers and the monotonic clock stand still. */
export async function doze(seconds) {
  const untilMs = Date.now() + Math.round(seconds * 1000);
  while (Date.now() < untilMs && runsTimers())
    await passAwake(Math.min(STEP_MS, untilMs - Date.now()));
  jest.setSystemTime(untilMs);
}

export const isIdle = () => !handset.service && handset.tasks.size + handset.looping.size === 0;

/** As Html.fromHtml reads it. */
const shownText = html =>
  html
    ?.replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&amp;', '&')
    .replaceAll('\u00a0', ' ');

function chronometerOf({ showChronometer, chronometerDirection, timestamp }) {
  const sign = chronometerDirection === 'down' ? -1 : 1;
  const seconds = Math.floor((sign * (Date.now() - timestamp)) / 1000);
  return showChronometer ? formatSeconds(seconds) : undefined;
}

/** Android's notification. */
export const notification = {
  /** Undefined if there is none. */
  read() {
    if (!handset.notification) return undefined;
    const { title, subtitle, body, android } = handset.notification;
    return {
      title: shownText(title),
      subtitle: shownText(subtitle),
      body: shownText(body),
      clock: chronometerOf(android),
      buttons: (android.actions ?? []).map(action => shownText(action.title)),
    };
  },
  /** A button by its label, or else the notification itself. Gives whether that opens the app. */
  async tap(label) {
    const { android } = handset.notification;
    const action = android.actions?.find(({ title }) => title === label);
    if (label && !action) throw new Error(`The notification has no “${label}”`);
    await touch(() => handset.service.tap(action?.pressAction));
    return (action ?? android).pressAction.launchActivity !== undefined;
  },
  swipeAway: () => handset.service.dismiss(),
};
