import { derivedFrom, groupBy, sum } from '../collections';
import type { Phase, Routine, Stretch, Timeline, Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { plannedCount, stepsOf, type Step } from '../plan/steps';
import { apportion, wholeSeconds, type TimeRange } from '../seconds';
import { resultOf } from './revision';

export const LONGEST_ACTIVE_TRANSITION_MS = 10_000;

/** A phase or transition in its place. `ms` leaves out manual pauses; `seconds` is what screens show. */
export type Part = TimeRange & {
  /** `unsplit` is time that belongs to no one step. */
  kind: Step['kind'] | 'transition' | 'unsplit';
  ms: number;
  seconds: number;
  /** What the Live clock showed at its start. */
  clockMs: number;
  manualPauses: TimeRange[];
  isDetectedPause: boolean;
};

/** A step and what became of it. */
export type Split = {
  step: Step;
  status: 'done' | 'cut' | 'skipped' | 'notReached';
  ms: number;
  seconds: number;
  marks?: Phase['marks'];
  part?: Part;
  /** The transition, value sheet or wait for an EMOM's clock that followed. */
  transition?: Part;
};

type Totals = Record<'total' | 'net' | 'active' | 'manual' | 'detected', number>;

/** It ended early if fewer exercise phases were reached than planned. */
export type Extent = { reached: number; planned: number };

export type Breakdown = Extent & {
  /** `net` is total less manual pauses: what the Live clock showed. */
  ms: Totals;
  seconds: Totals & Record<Part['kind'], number>;
  splits: Split[];
  /** Where only the finish was timed. No step then has a time. */
  whole?: Split;
  /** The last round that was begun. */
  rounds: number;
};

const msOf = (parts: readonly Part[]) => sum(parts.map(part => part.ms));
const secondsOf = (parts: readonly Part[]) => sum(parts.map(part => part.seconds));

type Grouping = (part: Part) => unknown;
const GROUPINGS: Grouping[] = [part => part.isDetectedPause, part => part.kind, part => part];

/** Rounds from the top down, so that every subtotal is the sum of its rows as well. */
function shareSeconds(seconds: number, parts: Part[], [grouping, ...finer]: Grouping[]) {
  if (!grouping) return parts.forEach(part => (part.seconds = seconds));
  const groups = [...groupBy(parts, grouping).values()];
  const shares = apportion(seconds, groups.map(msOf));
  groups.forEach((group, index) => shareSeconds(shares[index] ?? 0, group, finer));
}

/** Lays the phases end to end, in the order of their steps. */
function layOut(routine: Routine, { phases, isUnsplit }: Timeline, wait: Stretch | undefined) {
  const byStep = new Map(phases.map(phase => [phase.stepId, phase]));
  const { hasSheets, isCountdown } = rulesOf(routine);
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
      kind === 'transition' && (hasSheets || ms > LONGEST_ACTIVE_TRANSITION_MS);
    const part = { kind, startMs, endMs, clockMs, ms, seconds: 0, manualPauses, isDetectedPause };
    clockMs += ms;
    parts.push(part);
    return part;
  }

  const untimed = (step: Step): Split => ({
    step,
    status: step.skipped ? 'skipped' : 'notReached',
    ms: 0,
    seconds: 0,
  });

  if (wait) place(wait, 'unsplit');
  const splits = stepsOf(routine).map((step): Split => {
    const phase = byStep.get(step.id);
    if (!phase) return untimed(step);
    return {
      step,
      status: phase.cut ? 'cut' : 'done',
      ms: phase.ms,
      seconds: 0,
      marks: phase.marks,
      part: place(phase, isUnsplit ? 'unsplit' : step.kind),
      transition: phase.transition && place(phase.transition, isCountdown ? 'rest' : 'transition'),
    };
  });
  const whole = isUnsplit && splits.find(split => split.part);
  return {
    parts,
    whole,
    splits: whole ? splits.map(({ step }) => untimed(step)) : splits,
    totalMs: endMs,
  };
}

/** The exercise phases begun; or, if all were, those finished. */
function reachedOf(splits: readonly Split[], planned: number): number {
  const begun = splits.filter(({ part }) => part && part.kind !== 'rest');
  return begun.length < planned
    ? begun.length
    : begun.filter(({ status }) => status === 'done').length;
}

/** From the timeline's own start, or with its `wait` from the first person's. */
export function breakDown(routine: Routine, timeline: Timeline, wait?: Stretch): Breakdown {
  const { parts, splits, whole, totalMs } = layOut(routine, timeline, wait);
  const netMs = msOf(parts);
  shareSeconds(wholeSeconds(netMs), parts, GROUPINGS);
  (whole ? [whole] : splits).forEach(split => (split.seconds = split.part?.seconds ?? 0));

  const detectedParts = parts.filter(part => part.isDetectedPause);
  const totals = (total: number, net: number, detected: number): Totals => ({
    total,
    net,
    detected,
    manual: total - net,
    active: net - detected,
  });
  const ofKind = (kind: Part['kind']) => secondsOf(parts.filter(part => part.kind === kind));
  const planned = plannedCount(routine);
  return {
    ms: totals(totalMs, netMs, msOf(detectedParts)),
    seconds: {
      ...totals(wholeSeconds(totalMs), wholeSeconds(netMs), secondsOf(detectedParts)),
      run: ofKind('run'),
      station: ofKind('station'),
      work: ofKind('work'),
      rest: ofKind('rest'),
      transition: ofKind('transition'),
      unsplit: ofKind('unsplit'),
    },
    splits,
    whole,
    rounds: splits.findLast(split => split.part)?.step.round ?? 0,
    reached: whole?.status === 'done' ? planned : reachedOf(splits, planned),
    planned,
  };
}

/** A class at their own pace lasts from the first start to the last finish, and got as far as its furthest. */
export const breakdownOf = derivedFrom((workout: Workout): Breakdown => {
  const all = resultOf(workout).timelines.map(timeline =>
    breakDown(workout.routine, timeline, timeline.wait),
  );
  const last = all.reduce((latest, other) => (other.ms.total > latest.ms.total ? other : latest));
  return { ...last, reached: Math.max(...all.map(({ reached }) => reached)) };
});

/** What the correction of a step acts on. */
export function splitAt(workout: Workout, step: Step): Split | undefined {
  const { whole, splits } = breakdownOf(workout);
  return whole?.step === step ? whole : splits[step.index];
}

export function endedEarly({ reached, planned }: Extent): boolean {
  return reached < planned;
}
