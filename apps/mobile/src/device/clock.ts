import { createSteadyClock } from '@tracker/core/live/steadyClock';
import { AppState } from 'react-native';

/** Milliseconds from an arbitrary origin, through sleep and changes of the date. */
export const steadyClock = createSteadyClock({
  monotonicMs: () => performance.now(),
  wallMs: () => Date.now(),
});

// 'unknown' is reported for a moment at launch, in the foreground.
if (AppState.currentState === 'background') steadyClock.leave();
AppState.addEventListener('change', state =>
  state === 'active' ? steadyClock.return() : steadyClock.leave(),
);

/** Calls back on leaving and on returning to the foreground, after the clock has caught up. */
export function onForegroundChange(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}
