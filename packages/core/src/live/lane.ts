import type { Routine } from '../formats/schemas';
import { stepAfter, type Step } from '../plan/steps';
import { upcomingStep, wouldCut, type ClosedSpan, type Moment, type Span } from './spans';

/** Where the people of one lane stand. */
export type LaneProgress = {
  /** Absent once they are through. */
  open?: Span;
  last?: ClosedSpan;
  /** Where their total time starts. Absent during the pre-start. */
  origin?: Moment;
};

export const countedMsOf = ({ last }: LaneProgress) => last?.countedMs ?? 0;

function closed(lane: LaneProgress, open: Span, end: Moment): ClosedSpan {
  const ms = open.kind === 'sheet' ? 0 : end.clock - open.start.clock;
  return { ...open, end, countedMs: countedMsOf(lane) + ms, previous: lane.last };
}

/** A step of no length gives no phase. */
function phaseFrom(
  routine: Routine,
  step: Step | undefined,
  start: Moment,
  leftMs = 0,
): Span | undefined {
  if (!step) return undefined;
  const lengthMs = step.durationMs === undefined ? undefined : step.durationMs + leftMs;
  return lengthMs === 0
    ? phaseFrom(routine, stepAfter(routine, step), start)
    : { kind: 'phase', step, start, lengthMs, marks: {} };
}

function spanAfter(
  routine: Routine,
  span: Span,
  start: Moment,
  viaTransition: boolean,
): Span | undefined {
  const { kind, step, lengthMs = 0 } = span;
  if (kind === 'preStart') return phaseFrom(routine, step, start);
  const goesOn = upcomingStep(routine, span) !== undefined;
  const isFollowed =
    step.followUp === 'sheet'
      ? step.inRound.position === step.inRound.count
      : viaTransition && goesOn;
  if (kind === 'phase' && step.followUp && isFollowed)
    return { kind: step.followUp, step, start, marks: {} };
  const leftMs = step.isOnTheClock ? span.start.clock + lengthMs - start.clock : 0;
  return goesOn ? phaseFrom(routine, stepAfter(routine, step), start, leftMs) : undefined;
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
  viaTransition = false,
): LaneProgress {
  const { open } = lane;
  if (!open) return lane;
  const next = spanAfter(routine, open, end, viaTransition);
  return open.kind === 'preStart'
    ? { open: next, origin: end }
    : { ...lane, open: next, last: closed(lane, open, end) };
}

/** The time since goes to the reopened span. */
export function movedBack(lane: LaneProgress): LaneProgress {
  if (!lane.last) return lane;
  const { end: _end, countedMs: _counted, previous, ...open } = lane.last;
  return { ...lane, open, last: previous };
}

export function stopped(lane: LaneProgress, end: Moment, isCut: boolean): LaneProgress {
  const { open, origin } = lane;
  if (!open) return lane;
  return {
    origin,
    last: { ...closed(lane, open, end), cut: isCut || wouldCut(open) || undefined },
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
