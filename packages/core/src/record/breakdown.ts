import { derivedFrom, groupBy, sum } from '../collections';
import type { Block, Phase, Routine, Stretch, Workout } from '../formats/schemas';
import { spelledOut } from '../plan/round';
import { isRest } from '../plan/routine';
import { countedMsIn, isForTime, isShortOfTime, stepsOf, type Step } from '../plan/steps';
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
  /** Towards the result. */
  counts: boolean;
};

/** A step and what became of it. `unmarked` is someone's shared phase in which their chip was not tapped. */
export type Split = {
  step: Step;
  status: 'done' | 'cut' | 'skipped' | 'notReached' | 'unmarked';
  ms: number;
  seconds: number;
  marks?: Phase['marks'];
  isCapped?: true;
  /** The time that counts, up to the end of its phase. */
  countedMs?: number;
  part?: Part;
  /** The transition or value sheet that followed. */
  transition?: Part;
};

/**
 * `net` is the total less manual pauses: what the Live clock showed.
 * `counted` also leaves out value sheets, warm-up and cool-down, and has every rest in full.
 */
type Totals = Record<'total' | 'net' | 'counted' | 'active' | 'manual' | 'detected', number>;

/** It fell short if fewer exercises that count were reached than planned. Without a `cause` it ended early. */
export type Extent = { reached: number; planned: number; cause?: 'capped' | 'skipped' };

export type Breakdown = Extent & {
  ms: Totals;
  seconds: Totals & Record<Exclude<Part['kind'], 'whole' | 'round'> | 'uncounted', number>;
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
  let [endMs, clockMs, countedMs] = [0, 0, 0];

  function place({ ms, pauses = [] }: Stretch, kind: Part['kind'], counts = true): Part {
    const startMs = endMs;
    const manualPauses = pauses.map(pause => {
      const pausedFrom = endMs + pause.afterMs;
      endMs += pause.ms;
      return { startMs: pausedFrom, endMs: pausedFrom + pause.ms };
    });
    endMs += ms;
    const isDetectedPause =
      kind === 'sheet' || (kind === 'transition' && ms > LONGEST_ACTIVE_TRANSITION_MS);
    const part = {
      kind,
      startMs,
      endMs,
      clockMs,
      ms,
      seconds: 0,
      manualPauses,
      isDetectedPause,
      counts,
    };
    clockMs += ms;
    parts.push(part);
    return part;
  }

  if (wait) place(wait, 'whole');
  const splits = stepsOf(routine).map((step): Split => {
    const phase = byStep.get(step.id);
    if (!phase) return { step, status: step.skipped ? 'skipped' : 'notReached', ms: 0, seconds: 0 };
    const wasStopped = phase.isCapped ?? (phase === phases.at(-1) && !step.isFinal);
    const upToEndMs = countedMs + countedMsIn({ step, of: 'phase' }, phase.ms, wasStopped);
    countedMs =
      upToEndMs +
      countedMsIn(
        { step, of: phase.isSkipped ? 'phase' : 'transition' },
        phase.transition?.ms ?? 0,
      );
    return {
      step,
      countedMs: upToEndMs,
      isCapped: phase.isCapped,
      status: phase.isSkipped
        ? 'skipped'
        : phase.cut || isShortOfTime(step, phase.ms)
          ? 'cut'
          : 'done',
      ms: phase.ms,
      seconds: 0,
      marks: phase.marks,
      part: place(phase, step.kind, !step.block.role),
      transition:
        phase.transition &&
        place(phase.transition, step.followUp ?? 'transition', countedMs > upToEndMs),
    };
  });
  return { parts, splits, totalMs: endMs, countedMs };
}

const exerciseCountOf = (splits: readonly Split[]) =>
  spelledOut(splits.map(({ step }) => step)).filter(step => !step.skipped && !isRest(step)).length;

/** Of a workout that ended early, the exercises begun; of any other, those finished. An open block is one, finished at its cap. */
export function extentOf(all: readonly Split[]): Extent {
  const splits = all.filter(({ step }) => !step.block.role);
  const closed = splits.filter(({ step }) => !step.block.isOpen);
  const countOf = (matches: (split: Split) => unknown, openMatches = matches) =>
    exerciseCountOf(closed.filter(matches)) +
    new Set(
      splits
        .filter(split => split.step.block.isOpen && openMatches(split))
        .map(({ step }) => step.block),
    ).size;
  const planned = countOf(() => true);
  const begun = countOf(({ part }) => part);
  const done = countOf(
    ({ status }) => status === 'done' || status === 'unmarked',
    ({ isCapped }) => isCapped,
  );
  const passedOver = countOf(({ part, status }) => part && status === 'skipped');
  const cappedBlocks = closed.filter(({ isCapped }) => isCapped).map(({ step }) => step.block);
  if (
    closed.some(
      ({ step, status }) =>
        cappedBlocks.includes(step.block) &&
        !isRest(step) &&
        (status === 'cut' || status === 'notReached'),
    )
  )
    return { planned, reached: done, cause: 'capped' };
  if (begun < planned) return { planned, reached: begun };
  return passedOver > 0
    ? { planned, reached: Math.min(done, planned - passedOver), cause: 'skipped' }
    : { planned, reached: done };
}

/** From the lane's own start, or with its `wait` from the first lane's. */
export function breakDown(routine: Routine, phases: readonly Phase[], wait?: Stretch): Breakdown {
  const { parts, splits, totalMs, countedMs } = layOut(routine, phases, wait);
  const ofKind = (kind: Part['kind']) => parts.filter(part => part.kind === kind);
  const trained = parts.filter(part => part.counts);
  const [netMs, trainedMs] = [msOf(parts), msOf(trained)];
  shareSeconds(wholeSeconds(trainedMs), trained);
  shareSeconds(
    wholeSeconds(netMs) - wholeSeconds(trainedMs),
    parts.filter(part => !part.counts),
  );
  splits.forEach(split => (split.seconds = split.part?.seconds ?? 0));

  const detectedParts = parts.filter(part => part.isDetectedPause);
  const totals = (total: number, net: number, counted: number, detected: number): Totals => ({
    total,
    net,
    counted,
    detected,
    manual: total - net,
    active: net - detected,
  });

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
      uncounted: secondsOf(parts.filter(part => !part.counts)),
    },
    splits,
    rounds: splits.findLast(split => split.part)?.step.round ?? 0,
    ...extentOf(splits),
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

/** Rests and open rounds that were not reached are not worth a row. */
export const hasRow = ({ step, part }: Split) =>
  part !== undefined || !(isRest(step) || (step.block.isOpen && step.round > 1));

export const secondsInBlock = ({ splits }: Breakdown, block: Block) =>
  sum(
    splits
      .filter(({ step }) => step.block === block)
      .map(({ seconds, transition }) => seconds + (transition?.seconds ?? 0)),
  );
