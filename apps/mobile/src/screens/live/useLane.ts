import type { LaneProgress } from '@tracker/core/live/lane';
import type { Progress } from '@tracker/core/live/progress';
import { dueClockOf } from '@tracker/core/live/spans';
import { laneIndexOf } from '@tracker/core/plan/people';
import { useShallow } from 'zustand/shallow';
import { useClockText } from '@/hooks/useClockText';
import { useShown } from './useShown';

/** Plain values of one person's lane, or without an id of the first, so that other taps render nothing. */
export function useLane<Part extends object>(
  id: string | undefined,
  select: (lane: LaneProgress, progress: Progress) => Part,
): Part {
  return useShown(
    useShallow(({ session, progress }) =>
      select(progress.lanes[id === undefined ? 0 : laneIndexOf(session.lanes, id)] ?? {}, progress),
    ),
  );
}

/** The total clock. A person's is that of their phase, or counts down to whatever will move them on: their start, a rest's end or a cap. */
export function useLaneClock(id?: string): string {
  const { pausedAt, pausedMs, originMs, dueClock } = useLane(
    id,
    ({ origin, open }, { pause, pausedMs }) => ({
      pausedAt: pause?.at,
      pausedMs,
      originMs: id === undefined ? origin?.clock : open?.start.clock,
      dueClock: id === undefined ? Infinity : dueClockOf(open),
    }),
  );
  return useClockText({
    progress: { pausedMs, pause: pausedAt === undefined ? undefined : { at: pausedAt } },
    ...(dueClock < Infinity ? { fromMs: 0, countdownMs: dueClock } : { fromMs: originMs }),
  });
}
