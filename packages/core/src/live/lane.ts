import type { Routine } from '../formats/schemas';
import { isRest } from '../plan/routine';
import { countedMsIn, stepAfter, stepAt, type Step } from '../plan/steps';
import { isExercise, wouldCut, type ClosedSpan, type Moment, type Span } from './spans';

/** Where the people of one lane stand. */
export type LaneProgress = {
  /** Absent once they are through. */
  open?: Span;
  last?: ClosedSpan;
  /** Where their total time starts. Absent during the pre-start. */
  origin?: Moment;
};

export const countedMsOf = ({ last }: LaneProgress) => last?.countedMs ?? 0;

type Ending = Pick<ClosedSpan, 'cut' | 'isSkipped' | 'isCapped'>;

function closed(lane: LaneProgress, open: Span, end: Moment, ending: Ending): ClosedSpan {
  const place = { step: open.step, of: open.kind === 'phase' ? open.kind : 'transition' } as const;
  const ms = countedMsIn(place, end.clock - open.start.clock, ending.isCapped);
  return { ...open, ...ending, end, countedMs: countedMsOf(lane) + ms, previous: lane.last };
}

/** A step of no length gives no phase. */
function phaseFrom(
  routine: Routine,
  step: Step | undefined,
  start: Moment,
  before?: Span,
): Span | undefined {
  if (!step) return undefined;
  const { section, windowMs, durationMs, fillsTime } = step;
  const running = before?.step.section === section ? before : undefined;
  const capClock = running?.capClock ?? (section.capMs && start.clock + section.capMs);
  const windowClock = windowMs ? start.clock + windowMs : running?.windowClock;
  const untilClock = fillsTime ? (windowClock ?? capClock) : undefined;
  const lengthMs = untilClock === undefined ? durationMs : untilClock - start.clock;
  const span: Span = { kind: 'phase', step, start, lengthMs, capClock, windowClock, marks: {} };
  return lengthMs === 0 ? phaseFrom(routine, stepAfter(routine, step), start, span) : span;
}

/** The cap passes over what is left of the block, and the clock over what is left before its next start. */
function stepFollowing(routine: Routine, span: Span, clock: number): Step | undefined {
  const { step, capClock, windowClock } = span;
  const { until } = step.section;
  if (clock === capClock) return stepAt(routine, until);
  let next = stepAfter(routine, step);
  while (clock === windowClock && next && next.index < until && !next.windowMs)
    next = stepAfter(routine, next);
  // After the last exercise of all there is no start to wait for.
  return next?.durationMs === 0 && !stepAfter(routine, next) ? undefined : next;
}

function spanAfter(
  routine: Routine,
  span: Span,
  start: Moment,
  viaTransition: boolean,
): Span | undefined {
  const { kind, step } = span;
  const next = stepFollowing(routine, span, start.clock);
  const isFollowed =
    step.followUp === 'sheet'
      ? step.inRound.position === step.inRound.count
      : viaTransition && next && !isRest(next);
  if (kind !== 'phase' || !step.followUp || !isFollowed)
    return phaseFrom(routine, next, start, span);
  const capClock = next?.section === step.section ? span.capClock : undefined;
  return { kind: step.followUp, step, start, capClock, marks: {} };
}

/** The cap stops an exercise, and so does the clock unless it was the last before the next start. */
function endingOf(span: Span, next: Span | undefined, clock: number): Ending {
  const { step, start, lengthMs = Infinity, capClock, windowClock } = span;
  const isCapped =
    clock === capClock ||
    (step.block.isOpen && next?.step.section !== step.section && capClock !== undefined);
  const isStopped =
    clock === capClock || (clock === windowClock && step.inRound.position < step.inRound.count);
  return {
    isCapped: isCapped || undefined,
    cut: (isStopped && isExercise(span) && clock < start.clock + lengthMs) || undefined,
  };
}

export function startLane(routine: Routine, waitMs: number): LaneProgress {
  const [step, start] = [stepAfter(routine), { at: 0, clock: 0 }];
  return step && waitMs > 0
    ? { open: { kind: 'preStart', step, start, lengthMs: waitMs, marks: {} } }
    : { open: phaseFrom(routine, step, start), origin: start };
}

export function movedOn(
  lane: LaneProgress,
  routine: Routine,
  end: Moment,
  how: 'next' | 'endPhase' | 'skip' = 'next',
): LaneProgress {
  const { open } = lane;
  if (!open) return lane;
  if (open.kind === 'preStart') return { open: phaseFrom(routine, open.step, end), origin: end };
  const next = spanAfter(routine, open, end, how === 'endPhase');
  const ending = { ...endingOf(open, next, end.clock), isSkipped: how === 'skip' || undefined };
  return { ...lane, open: next, last: closed(lane, open, end, ending) };
}

/** The time since goes to the reopened span. */
export function movedBack(lane: LaneProgress): LaneProgress {
  if (!lane.last) return lane;
  const {
    end: _end,
    countedMs: _counted,
    cut: _cut,
    isSkipped: _skipped,
    isCapped: _capped,
    previous,
    ...open
  } = lane.last;
  return { ...lane, open, last: previous };
}

export function stopped(lane: LaneProgress, end: Moment, isCut: boolean): LaneProgress {
  const { open, origin } = lane;
  if (!open) return lane;
  return {
    origin,
    last: closed(lane, open, end, {
      cut: (isCut && isExercise(open)) || wouldCut(open) || undefined,
    }),
  };
}

export function withLastSheet(lane: LaneProgress, end: Moment, isCut: boolean): LaneProgress {
  const { open } = lane;
  if (!open) return lane;
  if (open.kind === 'sheet') return { ...lane, open: { ...open, isLastSheet: true } };
  return {
    ...stopped(lane, end, isCut),
    open: { kind: 'sheet', step: open.step, start: end, marks: {}, isLastSheet: true },
  };
}

/** Without `clock` the mark is taken off. */
export function withMark<Kind extends Span>(span: Kind, personId: string, clock?: number): Kind {
  const { [personId]: _, ...others } = span.marks;
  return {
    ...span,
    marks: clock === undefined ? others : { ...others, [personId]: clock - span.start.clock },
  };
}
