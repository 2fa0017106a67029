import type { Participant, Routine, Session, SessionEvent } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { stepAfter } from '../plan/steps';
import {
  clockAt,
  deadlineOf,
  durationOf,
  isExercise,
  upcomingStep,
  wouldCut,
  type Moment,
  type Progress,
  type Span,
  type Stage,
} from './spans';

export const PRE_START_MS = { countdown: 5000, long: 10_000 };

/** What the engine needs of a session: the same for everybody together as for one person's lane. */
type Course = Pick<Session, 'routine' | 'participants' | 'ownPace'>;

type Marking = Extract<SessionEvent, { participantId: string }>;

function spanAfter(
  { routine, ownPace }: Course,
  span: Span,
  viaTransition: boolean,
): Stage | undefined {
  if (ownPace?.isFinishOnly && span.kind === 'phase') return undefined;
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

function advance(progress: Progress, course: Course, at: number, viaTransition = false) {
  const { open } = progress;
  if (!open) return;
  const moment = { at, clock: clockAt(progress, at) };
  if (open.kind === 'preStart') progress.origin = moment;
  else progress.closed.push({ ...open, end: moment });
  const next = waitAfter(course.routine, open, moment) ?? spanAfter(course, open, viaTransition);
  progress.open = next && { ...next, start: moment, marks: {} };
  progress.advancedAt = at;
}

/** Each boundary comes from the plan, so a late or missing tick cannot move it. */
function passDeadlines(progress: Progress, course: Course, at: number) {
  for (let due = deadlineOf(progress); due !== undefined && due <= at; due = deadlineOf(progress)) {
    advance(progress, course, due);
    progress.canUndo = false;
  }
}

/** In a manual pause, the span ends where the pause began. */
function stop(progress: Progress, open: Span, { routine, ownPace }: Course, at: number): Moment {
  const end = { at: progress.pause?.at ?? at, clock: clockAt(progress, at) };
  // At their own pace, only a person's own tap finishes them.
  progress.closed.push(
    ownPace || wouldCut(routine, open) ? { ...open, end, cut: true } : { ...open, end },
  );
  return end;
}

function openLastSheet(progress: Progress, open: Span, course: Course, at: number) {
  const start = open.kind === 'sheet' ? open.start : stop(progress, open, course, at);
  progress.open = { kind: 'sheet', step: open.step, start, marks: {}, isLastSheet: true };
}

function mark(
  progress: Progress,
  open: Span,
  course: Course,
  { participantId, at, late }: Marking,
) {
  const ended = progress.closed.at(-1);
  if (late && ended) {
    ended.marks[participantId] = ended.end.clock - ended.start.clock;
    return;
  }
  open.marks[participantId] = clockAt(progress, at) - open.start.clock;
  if (durationOf(open) === undefined && course.participants.every(({ id }) => id in open.marks))
    advance(progress, course, at, true);
}

const isUndoable = ({ type }: SessionEvent) => type !== 'pause' && type !== 'resume';

function applyEvent(progress: Progress, course: Course, event: SessionEvent) {
  const { open } = progress;
  const { at } = event;
  if (!open) return;
  progress.canUndo ||= isUndoable(event);
  switch (event.type) {
    case 'next':
    case 'endPhase':
      return advance(progress, course, at, event.type === 'endPhase');
    case 'mark':
      return mark(progress, open, course, event);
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
      return openLastSheet(progress, open, course, at);
    case 'finish':
      stop(progress, open, course, at);
      progress.open = undefined;
      return;
    case 'undo':
    case 'keptGoing':
      return;
  }
}

function takeOutLast(events: SessionEvent[], matches: (event: SessionEvent) => boolean) {
  events.splice(events.findLastIndex(matches), 1);
}

/** Undo takes out the tap before it, and "I kept going" the pause. */
function standingEvents(events: readonly SessionEvent[]): SessionEvent[] {
  const standing: SessionEvent[] = [];
  for (const event of events) {
    if (event.type === 'undo') takeOutLast(standing, isUndoable);
    else if (event.type === 'keptGoing') takeOutLast(standing, ({ type }) => type === 'pause');
    else standing.push(event);
  }
  return standing;
}

function replay(
  course: Course,
  events: readonly SessionEvent[],
  preStartMs: number,
  at: number,
): Progress {
  const start = { at: 0, clock: 0 };
  const step = stepAfter(course.routine);
  const lengthMs = preStartMs || undefined;
  const progress: Progress = {
    closed: [],
    open: step && { kind: lengthMs ? 'preStart' : 'phase', step, start, lengthMs, marks: {} },
    origin: lengthMs ? undefined : start,
    pauses: [],
    pausedMs: 0,
    advancedAt: 0,
    canUndo: false,
  };
  for (const event of events) {
    passDeadlines(progress, course, event.at);
    applyEvent(progress, course, event);
  }
  passDeadlines(progress, course, at);
  return progress;
}

/** In a lane, its person's mark is a Next and the marks of others are nothing. An unmark takes out their last. */
function eventsOfLane(events: readonly SessionEvent[], id: string): SessionEvent[] {
  const own: SessionEvent[] = [];
  for (const event of events) {
    if (!('participantId' in event)) own.push(event);
    else if (event.participantId !== id) continue;
    else if (event.type === 'mark') own.push({ type: 'next', at: event.at });
    else takeOutLast(own, ({ type }) => type === 'next');
  }
  return own;
}

/** Whose tap Undo would take back, if it is somebody's. */
export function lastTapperOf({ events, participants }: Session): Participant | undefined {
  const tap = standingEvents(events).findLast(isUndoable);
  return participants.find(({ id }) => tap && 'participantId' in tap && tap.participantId === id);
}

function replayAll(session: Session, at: number): Progress {
  const { routine, participants, ownPace, hasLongPreStart } = session;
  const events = standingEvents(session.events);
  const longMs = hasLongPreStart ? PRE_START_MS.long : 0;
  const preStartMs = rulesOf(routine).isCountdown ? PRE_START_MS.countdown : longMs;
  if (!ownPace) return replay(session, events, preStartMs, at);

  const lanes = participants.map(({ id }, place) =>
    replay(session, eventsOfLane(events, id), preStartMs + place * ownPace.gapSec * 1000, at),
  );
  const endOf = ({ open, closed }: Progress) => (open ? Infinity : (closed.at(-1)?.end.at ?? 0));
  const last = lanes.reduce((latest, lane) => (endOf(lane) > endOf(latest) ? lane : latest));
  return { ...last, origin: lanes[0]?.origin, canUndo: events.some(isUndoable), lanes };
}

const latest = new WeakMap<Session, { fromAt: number; progress: Progress }>();

/** Where a session stands `at` milliseconds after Start. Until its next deadline that is one and the same. */
export function progressOf(session: Session, at: number): Progress {
  const known = latest.get(session);
  if (known && at >= known.fromAt && at < (deadlineOf(known.progress) ?? Infinity))
    return known.progress;
  const progress = replayAll(session, at);
  latest.set(session, { fromAt: at, progress });
  return progress;
}
