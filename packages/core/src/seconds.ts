import { sum } from './collections';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type TimeRange = { startMs: number; endMs: number };

/** An instant, and the time zone that the device has at it. */
export function localStartOf(now: Date) {
  return { startedAt: now.toISOString(), utcOffsetMin: 0 - now.getTimezoneOffset() };
}

/** Clocks round down, as a stopwatch does. */
export function wholeSeconds(ms: number): number {
  return Math.floor(ms / 1000);
}

/** Whole seconds for each part, each within a second of its time, that add up to `totalSeconds`. */
export function apportion(totalSeconds: number, partsMs: readonly number[]): number[] {
  const floors = partsMs.map(wholeSeconds);
  const roundedUp = new Set(
    partsMs
      .map((ms, index) => ({ index, rest: ms % 1000 }))
      .sort((a, b) => b.rest - a.rest || a.index - b.index)
      .slice(0, Math.max(0, totalSeconds - sum(floors)))
      .map(({ index }) => index),
  );
  return floors.map((seconds, index) => (roundedUp.has(index) ? seconds + 1 : seconds));
}

export function formatSeconds(seconds: number): string {
  const twoDigits = (value: number) => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${twoDigits(seconds)}`
    : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
}

export function formatMs(ms: number): string {
  return formatSeconds(wholeSeconds(ms));
}

export const signOf = (value: number) => (value === 0 ? '±' : value < 0 ? '−' : '+');

export function formatDifference(seconds: number): string {
  return signOf(seconds) + formatSeconds(Math.abs(seconds));
}
