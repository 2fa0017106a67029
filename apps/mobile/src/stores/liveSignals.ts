import type { Command, Progress, Routine, Session } from '@tracker/core';
import { buzz } from '@/device/haptics';
import { playBeep, prepareBeeps } from '@/device/sound';
import { usePreferences } from './preferences';

/** A beep later than this, as after a spell in the background, would mislead. */
const STALE_BEEP_MS = 1000;

const isSoundOn = () => usePreferences.getState().soundOn;

export function prepareSignals({ mode }: Routine) {
  if (mode === 'interval' && isSoundOn()) void prepareBeeps();
}

/** Announces the latest interval switch, if it has only just happened. */
export function signalSwitch({ open, closed }: Progress, at: number) {
  const switchedAt = open?.start.at ?? closed.at(-1)?.end.at ?? at;
  if (at - switchedAt > STALE_BEEP_MS) return;
  if (isSoundOn()) playBeep(!open ? 'end' : open.step.kind === 'rest' ? 'rest' : 'work');
  buzz(open ? 'advance' : 'complete');
}

export function signalCommand(
  { type }: Command,
  { session, progress }: { session: Session; progress: Progress },
  at: number,
) {
  if (session.routine.mode === 'interval' && (type === 'next' || !progress.open))
    signalSwitch(progress, at);
  else if (!progress.open) buzz('complete');
  else buzz(progress.open.start.at === at || type === 'pause' ? 'advance' : 'toggle');
}
