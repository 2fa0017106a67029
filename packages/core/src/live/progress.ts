import type { Routine, Session, SessionEvent, TimeRange } from '../model';
import { hasTransitions, plannedCount, stepAfter, type Step } from '../plan/steps';

const LEAD_IN_MS = 5000;

/** `at` counts from Start; `clock` is `at` less the manual pauses before it. */
export type Moment = { at: number; clock: number };

/** A transition or sheet carries the step that it follows; a lead-in, the first step. */
export type Span = {
  kind: 'leadIn' | 'phase' | 'transition' | 'sheet';
  step: Step;
  start: Moment;
  marks: Record<string, Moment>;
};

export type ClosedSpan = Span & { end: Moment; cut?: true };

export type Progress = {
  closed: ClosedSpan[];
  /** Absent once the workout is complete. */
  open?: Span;
  /** Where total time starts. Absent during the lead-in. */
  origin?: Moment;
  pauses: TimeRange[];
  pausedMs: number;
  pause?: { at: number; recovered: boolean };
  lastAdvanceAt: number;
};

export function clockAt({ pause, pausedMs }: Progress, at: number): number {
  return (pause?.at ?? at) - pausedMs;
}

export function isExercise({ kind, step }: Span): boolean {
  return kind === 'phase' && step.kind !== 'rest';
}

export function durationOf(span: Span): number | undefined {
  return span.kind === 'leadIn' ? LEAD_IN_MS : span.step.durationMs;
}

/** When the open span will end by itself, if it will. */
export function deadlineOf({ open, pause, pausedMs }: Progress): number | undefined {
  if (!open || pause) return undefined;
  const duration = durationOf(open);
  return duration === undefined ? undefined : open.start.clock + duration + pausedMs;
}

export function upcomingStep(routine: Routine, span: Span): Step | undefined {
  return span.kind === 'leadIn' ? span.step : stepAfter(routine, span.step);
}

export function isFinalExercise(routine: Routine, step: Step): boolean {
  return step.position === plannedCount(routine);
}

function spanAfter(
  routine: Routine,
  span: Span,
  viaTransition: boolean,
): Pick<Span, 'kind' | 'step'> | undefined {
  const next = upcomingStep(routine, span);
  if (span.kind === 'phase') {
    if (routine.mode === 'circuit' && next?.round !== span.step.round)
      return { kind: 'sheet', step: span.step };
    if (viaTransition && next && hasTransitions(routine))
      return { kind: 'transition', step: span.step };
  }
  return next && { kind: 'phase', step: next };
}

function advance(progress: Progress, routine: Routine, at: number, viaTransition: boolean) {
  const { open } = progress;
  if (!open) return;
  const moment = { at, clock: clockAt(progress, at) };
  if (open.kind === 'leadIn') progress.origin = moment;
  else progress.closed.push({ ...open, end: moment });
  const next = spanAfter(routine, open, viaTransition);
  progress.open = next && { ...next, start: moment, marks: {} };
}

/** Each boundary comes from the plan, so a late or missing tick cannot move it. */
function passDeadlines(progress: Progress, routine: Routine, at: number) {
  for (let due = deadlineOf(progress); due !== undefined && due <= at; due = deadlineOf(progress)) {
    advance(progress, routine, due, false);
  }
}

function finish(progress: Progress, open: Span, routine: Routine, at: number) {
  const end = { at: progress.pause?.at ?? at, clock: clockAt(progress, at) };
  const isCut = open.kind === 'phase' && !isFinalExercise(routine, open.step);
  progress.closed.push(isCut ? { ...open, end, cut: true } : { ...open, end });
  progress.open = undefined;
  progress.pause = undefined;
}

function applyEvent(progress: Progress, { routine, participants }: Session, event: SessionEvent) {
  const { open } = progress;
  const { at } = event;
  if (!open) return;
  const advanceByTap = (viaTransition: boolean) => {
    progress.lastAdvanceAt = at;
    advance(progress, routine, at, viaTransition);
  };
  switch (event.type) {
    case 'next':
    case 'endPhase':
      return advanceByTap(event.type === 'endPhase');
    case 'mark': {
      open.marks[event.participantId] = { at, clock: clockAt(progress, at) };
      const isEveryoneDone = participants.every(({ id }) => id in open.marks);
      return isEveryoneDone && routine.mode !== 'interval' ? advanceByTap(true) : undefined;
    }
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
    case 'finish':
      return finish(progress, open, routine, at);
  }
}

/** Where a session stands `at` milliseconds after Start. */
export function progressOf(session: Session, at: number): Progress {
  const { routine } = session;
  const start = { at: 0, clock: 0 };
  const step = stepAfter(routine);
  const hasLeadIn = routine.mode === 'interval';
  const progress: Progress = {
    closed: [],
    open: step && { kind: hasLeadIn ? 'leadIn' : 'phase', step, start, marks: {} },
    origin: hasLeadIn ? undefined : start,
    pauses: [],
    pausedMs: 0,
    lastAdvanceAt: 0,
  };
  for (const event of session.events) {
    passDeadlines(progress, routine, event.at);
    applyEvent(progress, session, event);
  }
  passDeadlines(progress, routine, at);
  return progress;
}
