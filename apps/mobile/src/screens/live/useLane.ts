import { laneOf, type Progress } from '@tracker/core';
import { useShallow } from 'zustand/shallow';
import { useClockText } from '@/hooks/useClockText';
import { useShown } from './useShown';

/** Plain values of one person's lane, or without an id of the workout, so that other taps render nothing. */
export function useLane<Part extends object>(
  id: string | undefined,
  select: (lane: Progress) => Part,
): Part {
  return useShown(
    useShallow(({ session, progress }) =>
      select((id !== undefined && laneOf(session, progress, id)) || progress),
    ),
  );
}

/** The total clock. A person's first counts down to their start. */
export function useLaneClock(id?: string): string {
  const { pausedAt, pausedMs, originMs, waitMs } = useLane(
    id,
    ({ pause, pausedMs, origin, open }) => ({
      pausedAt: pause?.at,
      pausedMs,
      originMs: origin?.clock,
      waitMs: id === undefined ? undefined : open?.lengthMs,
    }),
  );
  return useClockText({
    progress: { pausedMs, pause: pausedAt === undefined ? undefined : { at: pausedAt } },
    fromMs: waitMs === undefined ? originMs : 0,
    countdownMs: waitMs,
  });
}
