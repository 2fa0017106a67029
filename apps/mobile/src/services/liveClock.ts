import type { Checkpoint } from '@tracker/core/formats/schemas';
import { steadyClock } from '@/device/clock';

/** The steady clock's reading at Start. */
let originMs = 0;

/** Milliseconds since Start, pauses included. */
export const liveNow = () => steadyClock.now() - originMs;

export const steadyMsOf = (at: number) => originMs + at;

export const checkpointNow = (): Checkpoint => ({ at: liveNow(), ...steadyClock.stamp() });

/** From 0, or from where an earlier launch left off plus the time since. */
export function startLiveClock(from?: Checkpoint) {
  originMs = steadyClock.now() - (from ? from.at + steadyClock.since(from) : 0);
}
