import { derivedFrom, groupBy, sum } from '../collections';
import type { Phase, Routine, Stretch, Workout } from '../formats/schemas';
import { isRest } from '../plan/routine';
import {
  isForTime,
  isShortOfTime,
  plannedCount,
  spelledOut,
  stepsOf,
  type Step,
} from '../plan/steps';
import { apportion, wholeSeconds, type TimeRange } from '../seconds';
import { logOf } from './revision';

export const LONGEST_ACTIVE_TRANSITION_MS = 10_000;

/** A stretch in its place. `ms` leaves out manual pauses; `seconds` is what screens show. */
export type Part = TimeRange & {
  kind: Step['kind'] | 'transition' | 'sheet';
  ms: number;
  seconds: number;
  /** What the Live clock showed at its start. */
  clockMs: number;
  manualPauses: TimeRange[];
  isDetectedPause: boolean;
};

/** A step and what became of it. `unmarked` is someone's shared phase in which their chip was not tapped. */
export type Split = {
  step: Step;
  status: 'done' | 'cut' | 'skipped' | 'notReached' | 'unmarked';
  ms: number;
  seconds: number;
  marks?: Phase['marks'];
  part?: Part;
  /** The transition or value sheet that followed. */
  transition?: Part;
};

/**
 * `net` is the total less manual pauses: what the Live clock showed.
 * `counted` also leaves out value sheets, and has every rest in full.
 */
type Totals = Record<'total' | 'net' | 'counted' | 'active' | 'manual' | 'detected', number>;

/** It ended early if fewer exercises were reached than planned. */
export type Extent = { reached: number; planned: number };

export type Breakdown = Extent & {
  ms: Totals;
  seconds: Totals & Record<Exclude<Part['kind'], 'whole'>, number>;
  splits: Split[];
  /** The last round that was begun. */
  rounds: number;
};

const msOf = (parts: readonly Part[]) => sum(parts.map(part => part.ms));
const secondsOf = (parts: readonly Part[]) => sum(parts.map(part => part.seconds));

type Grouping = (part: Part) => unknown;

const GROUPINGS: Grouping[] = [part => part.isDetectedPause, part => part.kind, part => part];

/** Rounds from the top down, so that every subtotal is the sum of its rows as well. */
function shareSeconds(
  seconds: number,
  parts: Part[],
  [grouping, ...finer]: Grouping[] = GROUPINGS,
) {
  if (!grouping) return parts.forEach(part => (part.seconds = seconds));
  const groups = [...groupBy(parts, grouping).values()];
  const shares = apportion(seconds, groups.map(msOf));
  groups.forEach((group, index) => shareSeconds(shares[index] ?? 0, group, finer));
}

/** Lays the phases end to end, in the order of their steps. */
function layOut(routine: Routine, phases: readonly Phase[], wait: Stretch | undefined) {
  const byStep = new Map(phases.map(phase => [phase.stepId, phase]));
  const parts: Part[] = [];
  let [endMs, clockMs] = [0, 0];

  function place({ ms, pauses = [] }: Stretch, kind: Part['kind']): Part {
    const startMs = endMs;
    const manualPauses = pauses.map(pause => {
      const pausedFrom = endMs + pause.afterMs;
      endMs += pause.ms;
      return { startMs: pausedFrom, endMs: pausedFrom + pause.ms };
    });
    endMs += ms;
    const isDetectedPause =
      kind === 'sheet' || (kind === 'transition' && ms > LONGEST_ACTIVE_TRANSITION_MS);
    const part = { kind, startMs, endMs, clockMs, ms, seconds: 0, manualPauses, isDetectedPause };
    clockMs += ms;
    parts.push(part);
    return part;
  }

  if (wait) place(wait, 'whole');
  const splits = stepsOf(routine).map((step): Split => {
    const phase = byStep.get(step.id);
    if (!phase) return { step, status: step.skipped ? 'skipped' : 'notReached', ms: 0, seconds: 0 };
    return {
      step,
      status: phase.cut || isShortOfTime(step, phase.ms) ? 'cut' : 'done',
      ms: phase.ms,
      seconds: 0,
      marks: phase.marks,
      part: place(phase, step.kind),
      transition: phase.transition && place(phase.transition, step.followUp ?? 'transition'),
    };
  });
  return { parts, splits, totalMs: endMs };
}

const exerciseCountOf = (splits: readonly Split[]) =>
  spelledOut(splits.map(({ step }) => step)).filter(step => !step.skipped && !isRest(step)).length;

/** The exercises begun; or, if all were, those that were not stopped early. */
export function reachedOf(splits: readonly Split[], planned: number): number {
  const begun = splits.filter(({ part }) => part);
  const count = exerciseCountOf(begun);
  return count < planned
    ? count
    : count - exerciseCountOf(begun.filter(({ status }) => status === 'cut'));
}

/** Skipping a rest gains nothing. A workout that never got to its last exercise has just the time that it took. */
function restSkippedMs(splits: readonly Split[]): number {
  if (!splits.some(({ step, part }) => step.isFinal && part)) return 0;
  return sum(
    splits.map(({ step, part }) =>
      part && isRest(step) ? Math.max(0, (step.durationMs ?? 0) - part.ms) : 0,
    ),
  );
}

/** From the lane's own start, or with its `wait` from the first lane's. */
export function breakDown(routine: Routine, phases: readonly Phase[], wait?: Stretch): Breakdown {
  const { parts, splits, totalMs } = layOut(routine, phases, wait);
  const ofKind = (kind: Part['kind']) => parts.filter(part => part.kind === kind);
  const trained = parts.filter(part => part.kind !== 'sheet');
  const [netMs, trainedMs] = [msOf(parts), msOf(trained)];
  shareSeconds(wholeSeconds(trainedMs), trained);
  shareSeconds(wholeSeconds(netMs) - wholeSeconds(trainedMs), ofKind('sheet'));
  splits.forEach(split => (split.seconds = split.part?.seconds ?? 0));

  const countedMs = trainedMs + restSkippedMs(splits);
  const detectedParts = parts.filter(part => part.isDetectedPause);
  const totals = (total: number, net: number, counted: number, detected: number): Totals => ({
    total,
    net,
    counted,
    detected,
    manual: total - net,
    active: net - detected,
  });
  const planned = plannedCount(routine);
  return {
    ms: totals(totalMs, netMs, countedMs, msOf(detectedParts)),
    seconds: {
      ...totals(
        wholeSeconds(totalMs),
        wholeSeconds(netMs),
        wholeSeconds(countedMs),
        secondsOf(detectedParts),
      ),
      run: secondsOf(ofKind('run')),
      station: secondsOf(ofKind('station')),
      work: secondsOf(ofKind('work')),
      rest: secondsOf(ofKind('rest')),
      transition: secondsOf(ofKind('transition')),
      sheet: secondsOf(ofKind('sheet')),
    },
    splits,
    rounds: splits.findLast(split => split.part)?.step.round ?? 0,
    reached: reachedOf(splits, planned),
    planned,
  };
}

const breakdownsOf = derivedFrom((routine: Routine) =>
  derivedFrom((phases: Phase[]) => breakDown(routine, phases)),
);

export const breakdownOf = (workout: Workout, lane = 0) =>
  breakdownsOf(workout.routine)(logOf(workout).lanes[lane]?.phases ?? []);

export function endedEarly({ reached, planned }: Extent): boolean {
  return reached < planned;
}

/** Whether its time can be set against another. */
export const isComparable = ({ status, step }: Split) => status === 'done' && isForTime(step);
