import type { Progress } from '@tracker/core/live/progress';
import { clockAt, type Pausing } from '@tracker/core/live/spans';
import { formatDifference, formatMs, formatSeconds, wholeSeconds } from '@tracker/core/seconds';
import { useSyncExternalStore } from 'react';
import { liveNow } from '@/services/liveClock';
import { everySecond } from '@/services/secondTicker';

type ClockSpec = {
  progress: Pausing;
  /** The workout clock's reading at which this one starts; without it, this one waits at 0. */
  fromMs: number | undefined;
  /** Counts down from this. */
  countdownMs?: number;
  /** Past 0 it goes on as `+0:05`. */
  showsOvertime?: boolean;
};

/**
 * What `read` makes of the workout clock, anew at each full second from `fromMs`.
 * For leaf components, so that a tick renders nothing else.
 */
export function useOnTheSecond<Value extends number | undefined>(
  progress: Pausing,
  fromMs: number | undefined,
  read: (clock: number) => Value,
): Value {
  const clockNow = () => clockAt(progress, liveNow());
  const subscribe = (repaint: () => void) =>
    progress.pause || fromMs === undefined
      ? () => {}
      : everySecond(() => clockNow() - fromMs, repaint);
  return useSyncExternalStore(subscribe, () => read(clockNow()));
}

export function useClockText({ progress, fromMs, countdownMs, showsOvertime }: ClockSpec): string {
  // A countdown turns on the whole seconds before its end, wherever it began.
  const fullSeconds = Math.ceil((countdownMs ?? 0) / 1000);
  const leadMs = fullSeconds * 1000 - (countdownMs ?? 0);
  const zeroMs = fromMs === undefined ? undefined : fromMs - leadMs;
  const seconds = useOnTheSecond(progress, zeroMs, clock =>
    wholeSeconds(clock - (zeroMs ?? clock)),
  );
  if (countdownMs === undefined) return formatSeconds(seconds);
  const left = fullSeconds - seconds;
  return left < 0 && showsOvertime ? formatDifference(-left) : formatSeconds(Math.max(0, left));
}

/** The time since an instant of the session, which runs on in a pause. */
export function useTextSince(at: number): string {
  const elapsedMs = () => liveNow() - at;
  const subscribe = (repaint: () => void) => everySecond(elapsedMs, repaint);
  return useSyncExternalStore(subscribe, () => formatMs(elapsedMs()));
}

export const useTotalText = (progress: Progress) =>
  useClockText({ progress, fromMs: progress.lanes[0]?.origin?.clock });
