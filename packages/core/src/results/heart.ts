import { groupBy, minBy, sum } from '../collections';
import type { TimeRange, Workout } from '../model';
import { breakdownOf, type Split } from './breakdown';

export type HeartSample = { timeMs: number; bpm: number };
export type HeartFigures = { avgBpm: number; maxBpm: number; sampleCount: number };
export type SplitHeart = HeartFigures & { split: Split };

export type HeartReport = {
  overall: HeartFigures;
  pauses?: HeartFigures;
  splits: SplitHeart[];
  hottest?: SplitHeart;
  /** Even steps over the workout, each the peak of its stretch; undefined where there is no sample. */
  curve: (number | undefined)[];
};

const CURVE_POINTS = 200;
const COVERAGE_BUCKET_MS = 30_000;

const holds = ({ startMs, endMs }: TimeRange, ms: number) => startMs <= ms && ms < endMs;
const meanBpm = (samples: readonly HeartSample[]) =>
  sum(samples.map(sample => sample.bpm)) / samples.length;
const peakBpm = (samples: readonly HeartSample[]) =>
  samples.reduce((peak, { bpm }) => Math.max(peak, bpm), 0);

function figuresOf(samples: readonly HeartSample[]): HeartFigures {
  return {
    avgBpm: Math.round(meanBpm(samples)),
    maxBpm: peakBpm(samples),
    sampleCount: samples.length,
  };
}

/** Of several recordings of the same time, the one that covers most of it, then the densest. */
export function bestCovered(recordings: readonly HeartSample[][]): HeartSample[] {
  const coverage = (samples: HeartSample[]) =>
    groupBy(samples, ({ timeMs }) => Math.floor(timeMs / COVERAGE_BUCKET_MS)).size;
  const densestFirst = [...recordings].sort((a, b) => b.length - a.length);
  return minBy(densestFirst, samples => -coverage(samples)) ?? [];
}

function curveOf(samples: readonly HeartSample[], totalMs: number): HeartReport['curve'] {
  const buckets = groupBy(samples, ({ timeMs }) => Math.floor((timeMs / totalMs) * CURVE_POINTS));
  return Array.from({ length: CURVE_POINTS }, (_, index) => {
    const bucket = buckets.get(index);
    return bucket && peakBpm(bucket);
  });
}

/** Undefined when no sample falls within the workout. */
export function heartReport(
  workout: Workout,
  recorded: readonly HeartSample[],
): HeartReport | undefined {
  const { splits, ms } = breakdownOf(workout);
  const startedMs = Date.parse(workout.startedAt);
  const samples = recorded
    .map(({ timeMs, bpm }) => ({ timeMs: timeMs - startedMs, bpm }))
    .filter(({ timeMs }) => holds({ startMs: 0, endMs: ms.total }, timeMs));
  if (samples.length === 0) return undefined;

  const owners = groupBy(samples, ({ timeMs }) =>
    workout.pauses.some(pause => holds(pause, timeMs))
      ? 'pause'
      : workout.phases.find(phase => holds(phase, timeMs)),
  );
  const measured = splits.flatMap(split => {
    const own = split.phase && owners.get(split.phase);
    return own ? [{ split, ...figuresOf(own), mean: meanBpm(own) }] : [];
  });
  const paused = owners.get('pause');
  return {
    overall: figuresOf(samples),
    pauses: paused && figuresOf(paused),
    splits: measured,
    hottest: measured
      .filter(({ split }) => split.step.kind !== 'rest')
      .sort((a, b) => b.maxBpm - a.maxBpm || b.mean - a.mean)[0],
    curve: curveOf(samples, ms.total),
  };
}
