import type { Plan, SavedSession, Session, SessionEvent } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { isFinalStep } from '../plan/steps';
import { localStartOf, MINUTE_MS } from '../seconds';
import { progressOf } from './progress';
import { deadlineOf, isExercise, wouldCut, type Progress, type Span } from './spans';

/** A tap this soon after an advance was meant for the phase before. */
const LATE_TAP_MS = 500;
export const REOPENING_MS = 10 * MINUTE_MS;

type ChipCommand = { type: 'mark' | 'unmark'; participantId: string };

export type Command =
  | { type: 'next' | 'endPhase' | 'undo' | 'pause' | 'resume' | 'keptGoing' | 'finish' }
  | ChipCommand;

export function startSession(
  plan: Plan & Pick<Session, 'hasLongPreStart'>,
  id: string,
  now: Date,
): Session {
  return { ...plan, id, ...localStartOf(now), events: [], typed: {} };
}

/** Whether a person has a tap that could be taken back. */
export const hasMovedOn = ({ closed }: Progress) => closed.length > 0;

/** Whether a control makes sense in this state. */
export function allows(session: Session, progress: Progress, type: Command['type']): boolean {
  const { open, pause, canUndo } = progress;
  if (!open) return false;
  if (open.isLastSheet) return type === 'finish' || type === 'undo';
  const isExercising = !pause && isExercise(open);
  if (session.ownPace && (type === 'next' || type === 'endPhase')) return false;
  const rules: Record<Command['type'], boolean> = {
    next: !pause && (!session.routine.isEmom || isExercising || open.kind === 'preStart'),
    endPhase: isExercising && rulesOf(session.routine).hasTransitions,
    mark: isExercising && session.participants.length > 1,
    unmark: progress.lanes?.some(hasMovedOn) === true,
    undo: canUndo,
    pause: !pause,
    resume: pause !== undefined,
    keptGoing: pause?.recovered === true,
    finish: progress.origin !== undefined,
  };
  return rules[type];
}

/** A pause hides a round's sheet, but not the one that Finish opened. */
export function showsSheet({ open, pause }: Progress): boolean {
  return open?.kind === 'sheet' && (!pause || open.isLastSheet === true);
}

/** What Finish would give up without being asked: exercises, or some people's finish times. */
export function finishLeavesOut(
  { routine, participants, ownPace }: Session,
  open: Span,
): 'exercises' | 'people' | 'finishers' | undefined {
  if (ownPace) return 'finishers';
  if (open.isLastSheet) return undefined;
  if (!isFinalStep(routine, open.step) || wouldCut(routine, open)) return 'exercises';
  const marked = Object.keys(open.marks).length;
  return marked > 0 && marked < participants.length ? 'people' : undefined;
}

const isLate = ({ advancedAt }: Progress, at: number) => at - advancedAt < LATE_TAP_MS;

function markFor(
  session: Session,
  progress: Progress,
  participantId: string,
  at: number,
): SessionEvent | undefined {
  const { open, closed, pause } = progress;
  const ended = closed.at(-1);
  if (isLate(progress, at) && !pause)
    return ended && isExercise(ended) && !(participantId in ended.marks)
      ? { type: 'mark', participantId, at, late: true }
      : undefined;
  if (!open || !allows(session, progress, 'mark')) return undefined;
  return { type: participantId in open.marks ? 'unmark' : 'mark', participantId, at };
}

export const laneOf = ({ participants }: Session, { lanes }: Progress, participantId: string) =>
  lanes?.[participants.findIndex(({ id }) => id === participantId)];

/** Whether a tap on this person's chip would move them on. */
export const isUnderWay = ({ open, pause }: Progress) => open?.kind === 'phase' && !pause;

function eventForChip(session: Session, progress: Progress, command: ChipCommand, at: number) {
  if (!progress.open) return undefined;
  const lane = laneOf(session, progress, command.participantId);
  if (!lane) return markFor(session, progress, command.participantId, at);
  const counts = command.type === 'mark' ? isUnderWay(lane) && !isLate(lane, at) : hasMovedOn(lane);
  return counts ? { ...command, at } : undefined;
}

function eventFor(session: Session, command: Command, at: number): SessionEvent | undefined {
  const progress = progressOf(session, at);
  if ('participantId' in command) return eventForChip(session, progress, command, at);
  const { type } = command;
  if (!allows(session, progress, type)) return undefined;
  if ((type === 'next' || type === 'endPhase') && isLate(progress, at)) return undefined;
  const asksForValues =
    type === 'finish' && rulesOf(session.routine).hasSheets && !showsSheet(progress);
  return { type: asksForValues ? 'lastSheet' : type, at };
}

function withEvent(session: Session, event: SessionEvent): Session {
  return { ...session, events: [...session.events, event] };
}

/** The session after a command, or the very same object if the command is ignored. */
export function applyCommand(session: Session, command: Command, at: number): Session {
  const event = eventFor(session, command, at);
  return event ? withEvent(session, event) : session;
}

/**
 * A completed session without the tap that completed it, going on at `at`. A countdown
 * that would have switched since is paused at that tap instead: nobody did those rounds.
 */
export function reopenSession(completed: Session, at: number): Session {
  const session = withEvent(completed, { type: 'undo', at });
  if (session.ownPace) return session;
  const endedAt = progressOf(completed, at).closed.at(-1)?.end.at ?? at;
  const deadline = deadlineOf(progressOf(session, endedAt)) ?? Infinity;
  return deadline <= at ? withEvent(session, { type: 'pause', at: endedAt }) : session;
}

/** A stored session after a kill: paused at its checkpoint. */
export function recoverSession({ checkpoint: { at }, ...session }: SavedSession): Session {
  const { open, pause } = progressOf(session, at);
  return open && !pause ? withEvent(session, { type: 'pause', at, recovered: true }) : session;
}
