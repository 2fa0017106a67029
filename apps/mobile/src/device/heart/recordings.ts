import { groupBy } from '@tracker/core/collections';
import { bestCovered, type HeartSample } from '@tracker/core/results/heart';

export type Beat = HeartSample & { origin: string | undefined };

function samplesOf(beats: readonly Beat[]): HeartSample[] {
  const byTime = new Map(beats.map(({ timeMs, bpm }) => [timeMs, { timeMs, bpm }]));
  return [...byTime.values()].sort((a, b) => a.timeMs - b.timeMs);
}

/** Several apps may have written the same beats. Gives those of one in `[startMs, endMs]`, oldest first. */
export function bestRecording(beats: readonly Beat[], startMs: number, endMs: number) {
  const within = beats.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
  return bestCovered([...groupBy(within, ({ origin }) => origin).values()].map(samplesOf));
}
