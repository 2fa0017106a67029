import { clamp, groupBy, minBy, sum } from '../collections';
import { hasPerson, OWNER_ID } from '../plan/people';
import type { Part, Split } from '../record/breakdown';
import { MINUTE_MS, type TimeRange } from '../seconds';
import { waitMsOf, type Result } from './result';

export type HeartSample = { timeMs: number; bpm: number };
export type HeartFigures = { avgBpm: number; maxBpm: number; sampleCount: number };
/** A phase without samples has no figures. */
export type SplitHeart = { split: Split; figures?: HeartFigures };

export type HeartReport = {
  overall: HeartFigures;
  pauses?: HeartFigures;
  /** Those too short to be a pause. */
  transitions?: HeartFigures;
  splits: SplitHeart[];
  hottest?: SplitHeart;
  /** Even steps over the workout, each the peak of its stretch; undefined in a gap of the recording. */
  curve: (number | undefined)[];
};

const CURVE_POINTS = 200;
const COVERAGE_BUCKET_MS = 30_000;
/** A gap is a silence of several times the watch's usual step, within these bounds. */
const GAP = { steps: 2.5, leastMs: 2 * MINUTE_MS, mostMs: 15 * MINUTE_MS };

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

function longestStepMs(samples: readonly HeartSample[]): number {
  const steps = samples
    .slice(1)
    .map(({ timeMs }, index) => timeMs - (samples[index]?.timeMs ?? timeMs))
    .sort((a, b) => a - b);
  return clamp((steps[Math.floor(steps.length / 2)] ?? 0) * GAP.steps, GAP.leastMs, GAP.mostMs);
}

function curveOf(samples: readonly HeartSample[], totalMs: number): HeartReport['curve'] {
  const pointOf = ({ timeMs }: HeartSample) => Math.floor((timeMs / totalMs) * CURVE_POINTS);
  const curve: HeartReport['curve'] = Array.from({ length: CURVE_POINTS });
  const longestMs = longestStepMs(samples);
  samples.forEach((sample, index) => {
    const before = samples[index - 1] ?? sample;
    const [from, to] = [pointOf(before), pointOf(sample)];
    curve[to] = Math.max(curve[to] ?? 0, sample.bpm);
    if (sample.timeMs - before.timeMs > longestMs) return;
    for (let point = from + 1; point < to; point++)
      curve[point] = before.bpm + ((sample.bpm - before.bpm) * (point - from)) / (to - from);
  });
  return curve;
}

/** The beats are the phone owner's. When an entered result took place is not known. */
export const hasHeartRate = ({ people, lane, workout }: Result) =>
  hasPerson(people, OWNER_ID) && lane !== undefined && !workout.isEntered;

/** When the heart did this work. A corrected date does not move the beats. */
export function heartRangeOf({ workout: { recorded }, lane = 0, breakdown }: Result): TimeRange {
  const own = recorded.lanes[lane];
  const startMs = Date.parse(recorded.startedAt) + (own ? waitMsOf(own) : 0);
  return { startMs, endMs: startMs + breakdown.ms.total };
}

export function samplesIn(range: TimeRange, samples: readonly HeartSample[]): HeartSample[] {
  return samples.filter(({ timeMs }) => holds(range, timeMs));
}

function ownerOf(splits: readonly Split[], ms: number): Part | 'pause' | 'transition' | undefined {
  const split = splits.findLast(({ part }) => part && part.startMs <= ms);
  const part = split?.transition && holds(split.transition, ms) ? split.transition : split?.part;
  if (part?.isDetectedPause || part?.manualPauses.some(pause => holds(pause, ms))) return 'pause';
  return part && part === split?.transition ? 'transition' : part;
}

/** `recorded` is oldest first. Undefined when no sample falls within the workout. */
export function heartReport(
  result: Result,
  recorded: readonly HeartSample[],
): HeartReport | undefined {
  const { splits, ms } = result.breakdown;
  const range = heartRangeOf(result);
  const samples = samplesIn(range, recorded).map(({ timeMs, bpm }) => ({
    timeMs: timeMs - range.startMs,
    bpm,
  }));
  if (samples.length === 0) return undefined;

  const owned = groupBy(samples, ({ timeMs }) => ownerOf(splits, timeMs));
  const figuresFor = (owner: ReturnType<typeof ownerOf>) => {
    const own = owned.get(owner);
    return own && figuresOf(own);
  };
  const rows = splits.flatMap(split =>
    split.part ? { split, figures: figuresFor(split.part) } : [],
  );
  const meanOf = ({ split }: SplitHeart) => meanBpm(owned.get(split.part) ?? []);
  return {
    overall: figuresOf(samples),
    pauses: figuresFor('pause'),
    transitions: figuresFor('transition'),
    splits: rows,
    hottest: rows
      .filter(({ split, figures }) => figures && split.step.kind !== 'rest')
      .sort(
        (a, b) => (b.figures?.maxBpm ?? 0) - (a.figures?.maxBpm ?? 0) || meanOf(b) - meanOf(a),
      )[0],
    curve: curveOf(samples, ms.total),
  };
}
