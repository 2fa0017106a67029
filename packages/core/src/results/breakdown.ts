import { derivedFrom, groupBy, sum } from '../collections';
import type { Pause, Phase, TimeRange, Workout } from '../model';
import { plannedCount, stepsOf, type Step } from '../plan/steps';
import { apportion, wholeSeconds } from './seconds';

/** A stretch of a workout. `ms` leaves out manual pauses; `seconds` is what screens show. */
export type Part = { phase: Phase; ms: number; seconds: number; isDetectedPause: boolean };

export type Split = {
  step: Step;
  status: 'done' | 'cut' | 'skipped' | 'notReached';
  ms: number;
  seconds: number;
  phase?: Phase;
  /** The transition or value sheet that followed. */
  transition?: Part;
};

type Totals = Record<'total' | 'net' | 'active' | 'manual' | 'detected', number>;

export type Breakdown = {
  /** `net` is total less manual pauses: what the Live clock showed. */
  ms: Totals;
  seconds: Totals & Record<Phase['kind'], number>;
  splits: Split[];
  reached: number;
  planned: number;
};

function overlapMs(
  pauses: readonly Pause[],
  type: Pause['type'],
  { startMs, endMs }: TimeRange,
): number {
  let total = 0;
  for (const pause of pauses) {
    if (pause.type === type)
      total += Math.max(0, Math.min(endMs, pause.endMs) - Math.max(startMs, pause.startMs));
  }
  return total;
}

/** The length of a range less the manual pauses in it. */
export function netMsOf({ pauses }: Workout, range: TimeRange): number {
  return range.endMs - range.startMs - overlapMs(pauses, 'manual', range);
}

const msOf = (parts: readonly Part[]) => sum(parts.map(part => part.ms));
const secondsOf = (parts: readonly Part[]) => sum(parts.map(part => part.seconds));

type Grouping = (part: Part) => unknown;
const GROUPINGS: Grouping[] = [part => part.isDetectedPause, part => part.phase.kind, part => part];

/** Rounds from the top down, so that every subtotal is the sum of its rows as well. */
function shareSeconds(seconds: number, parts: Part[], [grouping, ...finer]: Grouping[]) {
  if (!grouping) return parts.forEach(part => (part.seconds = seconds));
  const groups = [...groupBy(parts, grouping).values()];
  const shares = apportion(seconds, groups.map(msOf));
  groups.forEach((group, index) => shareSeconds(shares[index] ?? 0, group, finer));
}

function splitsOf(workout: Workout, parts: readonly Part[]): Split[] {
  const splits = stepsOf(workout.routine).map((step): Split => ({
    step,
    status: step.skipped ? 'skipped' : 'notReached',
    ms: 0,
    seconds: 0,
  }));
  let index = 0;
  let lastTimed: Split | undefined;
  for (const part of parts) {
    const { phase, ms, seconds } = part;
    if (phase.kind === 'transition') {
      if (lastTimed) lastTimed.transition = part;
      continue;
    }
    const split = splits[index++];
    if (split && !split.step.skipped) {
      lastTimed = Object.assign(split, { phase, ms, seconds });
      lastTimed.status = phase.cut ? 'cut' : 'done';
    }
  }
  return splits;
}

export const breakdownOf = derivedFrom((workout: Workout): Breakdown => {
  const parts = workout.phases.map(phase => ({
    phase,
    ms: netMsOf(workout, phase),
    seconds: 0,
    isDetectedPause: overlapMs(workout.pauses, 'detected', phase) > 0,
  }));
  const total = workout.phases.at(-1)?.endMs ?? 0;
  const net = msOf(parts);
  shareSeconds(wholeSeconds(net), parts, GROUPINGS);

  const detectedParts = parts.filter(part => part.isDetectedPause);
  const totals = (total: number, net: number, detected: number): Totals => ({
    total,
    net,
    detected,
    manual: total - net,
    active: net - detected,
  });
  const ofKind = (kind: Phase['kind']) => secondsOf(parts.filter(part => part.phase.kind === kind));
  const splits = splitsOf(workout, parts);
  return {
    ms: totals(total, net, msOf(detectedParts)),
    seconds: {
      ...totals(wholeSeconds(total), wholeSeconds(net), secondsOf(detectedParts)),
      run: ofKind('run'),
      station: ofKind('station'),
      work: ofKind('work'),
      rest: ofKind('rest'),
      transition: ofKind('transition'),
    },
    splits,
    reached: splits.findLast(split => split.phase)?.step.position ?? 0,
    planned: plannedCount(workout.routine),
  };
});

export function endedEarly({ reached, planned }: Pick<Breakdown, 'reached' | 'planned'>): boolean {
  return reached < planned;
}
