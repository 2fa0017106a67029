import type { Routine, Session, SessionEvent } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { isFinalStep, plannedMs, stepAfter, type Step } from '../plan/steps';
import type { TimeRange } from '../seconds';

export const PRE_START_MS = { countdown: 5000, long: 10_000 };

/** `at` counts from Start; `clock` is `at` less the manual pauses before it. */
export type Moment = { at: number; clock: number };

/** A transition or sheet carries the step that it follows; a pre-start, the first step. */
export type Span = {
  kind: 'preStart' | 'phase' | 'transition' | 'sheet';
  step: Step;
  start: Moment;
  /** Of a pre-start, or of the wait for an EMOM's clock, which is a transition. */
  lengthMs?: number;
  /** The split of each person who is marked. */
  marks: Record<string, number>;
  /** Finish opened this sheet, so nothing follows it. */
  isLastSheet?: true;
};

/** Which span it is, whatever happens in it. */
export type Stage = Pick<Span, 'kind' | 'step' | 'isLastSheet'>;

export type ClosedSpan = Span & { end: Moment; cut?: true };

export type Progress = {
  closed: ClosedSpan[];
  /** Absent once the workout is complete. */
  open?: Span;
  /** Where total time starts. Absent during the pre-start. */
  origin?: Moment;
  pauses: TimeRange[];
  pausedMs: number;
  pause?: { at: number; recovered: boolean };
  /** Of the latest advance, by a tap or by itself. */
  advancedAt: number;
  /** There is a tap to take back, and no automatic switch since. */
  canUndo: boolean;
};

type Marking = Extract<SessionEvent, { participantId: string }>;

export function clockAt({ pause, pausedMs }: Progress, at: number): number {
  return (pause?.at ?? at) - pausedMs;
}

export function isExercise({ kind, step }: Span): boolean {
  return kind === 'phase' && step.kind !== 'rest';
}

/** The time after which a span ends by itself. */
export function durationOf(span: Span): number | undefined {
  return span.lengthMs ?? span.step.durationMs;
}

/** What its clock counts down from: its duration, or a target in seconds, which ends nothing. */
export function countdownOf(span: Span): number | undefined {
  const { target } = span.step;
  const isTimed = span.kind === 'phase' && target?.unit === 'seconds';
  return durationOf(span) ?? (isTimed ? Math.ceil(target.value) * 1000 : undefined);
}

/** The planned time from the start of a span to the end of a countdown workout; a pre-start is no part of it. */
export function plannedMsFrom(routine: Routine, { kind, step, lengthMs = 0 }: Span): number {
  return kind === 'transition'
    ? lengthMs + plannedMs(routine, step.index + 1)
    : plannedMs(routine, step.index);
}

/** When the open span will end by itself, if it will. */
export function deadlineOf({ open, pause, pausedMs }: Progress): number | undefined {
  if (!open || pause) return undefined;
  const duration = durationOf(open);
  return duration === undefined ? undefined : open.start.clock + duration + pausedMs;
}

export function upcomingStep(routine: Routine, span: Stage): Step | undefined {
  if (span.isLastSheet) return undefined;
  return span.kind === 'preStart' ? span.step : stepAfter(routine, span.step);
}

/** Whether ending the workout now would leave an exercise unfinished. A countdown is finished only at 0. */
export function wouldCut(routine: Routine, span: Span): boolean {
  return isExercise(span) && (!isFinalStep(routine, span.step) || durationOf(span) !== undefined);
}

function spanAfter(routine: Routine, span: Span, viaTransition: boolean): Stage | undefined {
  const { hasSheets, hasTransitions } = rulesOf(routine);
  const next = upcomingStep(routine, span);
  if (span.kind === 'phase') {
    if (hasSheets && next?.round !== span.step.round) return { kind: 'sheet', step: span.step };
    if (hasTransitions && viaTransition && next) return { kind: 'transition', step: span.step };
  }
  return next && { kind: 'phase', step: next };
}

/** What is left of an EMOM's work when it is done early. After the last there is nothing to wait for. */
function waitAfter(routine: Routine, span: Span, end: Moment) {
  if (!routine.isEmom || !isExercise(span) || !upcomingStep(routine, span)) return undefined;
  const lengthMs = (durationOf(span) ?? 0) - (end.clock - span.start.clock);
  return lengthMs > 0 ? { kind: 'transition' as const, step: span.step, lengthMs } : undefined;
}

function advance(progress: Progress, routine: Routine, at: number, viaTransition = false) {
  const { open } = progress;
  if (!open) return;
  const moment = { at, clock: clockAt(progress, at) };
  if (open.kind === 'preStart') progress.origin = moment;
  else progress.closed.push({ ...open, end: moment });
  const next = waitAfter(routine, open, moment) ?? spanAfter(routine, open, viaTransition);
  progress.open = next && { ...next, start: moment, marks: {} };
  progress.advancedAt = at;
}

/** Each boundary comes from the plan, so a late or missing tick cannot move it. */
function passDeadlines(progress: Progress, routine: Routine, at: number) {
  for (let due = deadlineOf(progress); due !== undefined && due <= at; due = deadlineOf(progress)) {
    advance(progress, routine, due);
    progress.canUndo = false;
  }
}

/** In a manual pause, the span ends where the pause began. */
function stop(progress: Progress, open: Span, routine: Routine, at: number): Moment {
  const end = { at: progress.pause?.at ?? at, clock: clockAt(progress, at) };
  progress.closed.push(wouldCut(routine, open) ? { ...open, end, cut: true } : { ...open, end });
  return end;
}

function openLastSheet(progress: Progress, open: Span, routine: Routine, at: number) {
  const start = open.kind === 'sheet' ? open.start : stop(progress, open, routine, at);
  progress.open = { kind: 'sheet', step: open.step, start, marks: {}, isLastSheet: true };
}

function mark(
  progress: Progress,
  open: Span,
  session: Session,
  { participantId, at, late }: Marking,
) {
  const { routine, participants } = session;
  const ended = progress.closed.at(-1);
  if (late && ended) {
    ended.marks[participantId] = ended.end.clock - ended.start.clock;
    return;
  }
  open.marks[participantId] = clockAt(progress, at) - open.start.clock;
  if (durationOf(open) === undefined && participants.every(({ id }) => id in open.marks))
    advance(progress, routine, at, true);
}

const isUndoable = ({ type }: SessionEvent) => type !== 'pause' && type !== 'resume';

function applyEvent(progress: Progress, session: Session, event: SessionEvent) {
  const { open } = progress;
  const { routine } = session;
  const { at } = event;
  if (!open) return;
  progress.canUndo ||= isUndoable(event);
  switch (event.type) {
    case 'next':
    case 'endPhase':
      return advance(progress, routine, at, event.type === 'endPhase');
    case 'mark':
      return mark(progress, open, session, event);
    case 'unmark':
      delete open.marks[event.participantId];
      return;
    case 'pause':
      progress.pause = { at, recovered: event.recovered === true };
      return;
    case 'resume': {
      const startMs = progress.pause?.at ?? at;
      progress.pauses.push({ startMs, endMs: at });
      progress.pausedMs += at - startMs;
      progress.pause = undefined;
      return;
    }
    case 'lastSheet':
      return openLastSheet(progress, open, routine, at);
    case 'finish':
      stop(progress, open, routine, at);
      progress.open = undefined;
      return;
    case 'undo':
    case 'keptGoing':
      return;
  }
}

/** Undo takes out the tap before it, and "I kept going" the pause. */
function standingEvents(events: readonly SessionEvent[]): SessionEvent[] {
  const standing: SessionEvent[] = [];
  const takeOutLast = (matches: (event: SessionEvent) => boolean) =>
    standing.splice(standing.findLastIndex(matches), 1);
  for (const event of events) {
    if (event.type === 'undo') takeOutLast(isUndoable);
    else if (event.type === 'keptGoing') takeOutLast(({ type }) => type === 'pause');
    else standing.push(event);
  }
  return standing;
}

/** Where a session stands `at` milliseconds after Start. */
export function progressOf(session: Session, at: number): Progress {
  const { routine } = session;
  const start = { at: 0, clock: 0 };
  const step = stepAfter(routine);
  const lengthMs = rulesOf(routine).isCountdown
    ? PRE_START_MS.countdown
    : session.hasLongPreStart && PRE_START_MS.long;
  const progress: Progress = {
    closed: [],
    open: step && { kind: lengthMs ? 'preStart' : 'phase', step, start, lengthMs, marks: {} },
    origin: lengthMs ? undefined : start,
    pauses: [],
    pausedMs: 0,
    advancedAt: 0,
    canUndo: false,
  };
  for (const event of standingEvents(session.events)) {
    passDeadlines(progress, routine, event.at);
    applyEvent(progress, session, event);
  }
  passDeadlines(progress, routine, at);
  return progress;
}
