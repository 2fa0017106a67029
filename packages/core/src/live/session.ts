import type { Session, SessionEvent } from '../model';
import { hasTransitions } from '../plan/steps';
import { isExercise, isFinalExercise, progressOf, type Progress, type Span } from './progress';

export const DOUBLE_TAP_MS = 500;

export type Command =
  | { type: 'next' | 'endPhase' | 'undo' | 'pause' | 'resume' | 'keptGoing' | 'finish' }
  | { type: 'mark'; participantId: string };

export type Plan = Pick<Session, 'templateId' | 'routine' | 'participants'>;

export function startSession(plan: Plan, id: string, wallMs: number): Session {
  const startedAt = new Date(wallMs).toISOString();
  return { ...plan, id, startedAt, events: [], typed: {}, checkpoint: { at: 0, wallMs } };
}

const isUndoable = ({ type }: SessionEvent) =>
  type === 'next' || type === 'endPhase' || type === 'mark';

/** Whether a command makes sense in this state. The double-tap guard comes on top. */
export function allows(
  session: Session,
  { open, pause }: Progress,
  type: Command['type'],
): boolean {
  if (!open) return false;
  const isExercising = !pause && isExercise(open);
  const rules: Record<Command['type'], boolean> = {
    next: !pause,
    endPhase: isExercising && hasTransitions(session.routine),
    mark: isExercising && session.participants.length > 1,
    undo: session.events.some(isUndoable),
    pause: !pause,
    resume: pause !== undefined,
    keptGoing: pause?.recovered === true,
    finish: open.kind !== 'leadIn',
  };
  return rules[type];
}

/** Finish on a circuit's last exercise still asks for that round's values. */
function finishOpensSheet({ routine }: Session, open: Span, isPaused: boolean): boolean {
  return (
    routine.mode === 'circuit' &&
    open.kind === 'phase' &&
    !isPaused &&
    isFinalExercise(routine, open.step)
  );
}

/** Whether Finish would leave out exercises, or the values of a circuit round. */
export function finishLeavesOut(
  session: Session,
  { open, pause }: Progress,
): 'exercises' | 'values' | undefined {
  if (!open) return undefined;
  if (!isFinalExercise(session.routine, open.step)) return 'exercises';
  return session.routine.mode === 'circuit' && pause ? 'values' : undefined;
}

function withoutLast(session: Session, matches: (event: SessionEvent) => boolean): Session {
  const index = session.events.findLastIndex(matches);
  return { ...session, events: session.events.filter((_, other) => other !== index) };
}

function withEvent(session: Session, event: SessionEvent): Session {
  return { ...session, events: [...session.events, event] };
}

/** The session after a command, or the very same object if the command is ignored. */
export function applyCommand(session: Session, command: Command, at: number): Session {
  const progress = progressOf(session, at);
  const { open } = progress;
  if (!open || !allows(session, progress, command.type)) return session;
  const guarded = (event: SessionEvent) =>
    at - progress.lastAdvanceAt < DOUBLE_TAP_MS ? session : withEvent(session, event);

  switch (command.type) {
    case 'next':
    case 'endPhase':
      return guarded({ type: command.type, at });
    case 'mark':
      return command.participantId in open.marks
        ? withoutLast(
            session,
            event => event.type === 'mark' && event.participantId === command.participantId,
          )
        : guarded({ ...command, at });
    case 'undo':
      return withoutLast(session, isUndoable);
    case 'keptGoing':
      return withoutLast(session, event => event.type === 'pause');
    case 'pause':
    case 'resume':
      return withEvent(session, { type: command.type, at });
    case 'finish': {
      const opensSheet = finishOpensSheet(session, open, progress.pause !== undefined);
      return withEvent(session, { type: opensSheet ? 'next' : 'finish', at });
    }
  }
}

/** A stored session after a kill: paused at its checkpoint, and how far its time has got since. */
export function recoverSession(stored: Session, wallMs: number): { session: Session; at: number } {
  const { checkpoint } = stored;
  const { open, pause } = progressOf(stored, checkpoint.at);
  return {
    session:
      open && !pause
        ? withEvent(stored, { type: 'pause', at: checkpoint.at, recovered: true })
        : stored,
    at: checkpoint.at + Math.max(0, wallMs - checkpoint.wallMs),
  };
}
