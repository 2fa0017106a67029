import { isExercise, rulesOf, type Command, type Progress, type Routine } from '@tracker/core';
import { afterShowing } from '@/device/afterShowing';
import { buzz } from '@/device/haptics';
import { playBeep, prepareBeeps } from '@/device/sound';
import { keepScreenOn } from '@/device/wake';
import { useLive } from '@/stores/live';
import { usePreferences } from '@/stores/preferences';
import { liveNow } from './liveClock';

/** A beep later than this, as after a spell in the background, would mislead. */
const STALE_BEEP_MS = 1000;

const isSoundOn = () => usePreferences.getState().soundOn;

/** Keeps the screen on and the sounds ready for as long as a workout is live. */
export function matchDeviceToWorkout() {
  afterShowing(() => {
    const { live } = useLive.getState();
    keepScreenOn(live !== undefined);
    if (live && rulesOf(live.session.routine).isCountdown && isSoundOn()) void prepareBeeps();
  });
}

/** Announces the latest switch of a countdown, if it has only just happened. */
export function signalSwitch({ open, closed }: Progress) {
  afterShowing(() => {
    const switchedAt = open?.start.at ?? closed.at(-1)?.end.at ?? 0;
    if (liveNow() - switchedAt > STALE_BEEP_MS) return;
    if (isSoundOn()) playBeep(!open ? 'end' : isExercise(open) ? 'work' : 'rest');
    buzz(open ? 'advance' : 'complete');
  });
}

export function signalCommand({ type }: Command, routine: Routine, progress: Progress, at: number) {
  const { open } = progress;
  if (rulesOf(routine).isCountdown && (type === 'next' || !open)) return signalSwitch(progress);
  const isAdvance = open?.start.at === at || type === 'pause';
  afterShowing(() => buzz(!open ? 'complete' : isAdvance ? 'advance' : 'toggle'));
}
