import { createSteadyClock } from '@tracker/core/live/steadyClock';
import { AppState } from 'react-native';

/** Milliseconds from an arbitrary origin, through sleep and changes of the date. */
export const steadyClock = createSteadyClock({
  monotonicMs: () => performance.now(),
  wallMs: () => Date.now(),
});

/** Not while it is 'inactive' behind a system sheet, or 'unknown' for a moment at launch. */
export const isOutOfSight = () => AppState.currentState === 'background';

if (isOutOfSight()) steadyClock.leave();
AppState.addEventListener('change', state =>
  state === 'active' ? steadyClock.return() : steadyClock.leave(),
);

/** Calls back on leaving and on returning to the foreground, after the clock has caught up. */
export function onForegroundChange(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}

/** Calls back now and on each return to the foreground, for what the user may change elsewhere. Gives a way to stop. */
export function onEachVisit(listener: () => void): () => void {
  listener();
  return onForegroundChange(isForeground => isForeground && listener());
}
