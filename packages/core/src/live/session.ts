import type {
  Person,
  Plan,
  Routine,
  SavedSession,
  Session,
  SessionEvent,
} from '../formats/schemas';
import { laneIndexOf, peopleOf } from '../plan/people';
import { asksForValues, isRest } from '../plan/routine';
import { localStartOf, MINUTE_MS } from '../seconds';
import type { LaneProgress } from './lane';
import {
  deadlineOf,
  leadOf,
  nextDue,
  openSpanOf,
  progressOf,
  withEvent,
  type Progress,
} from './progress';
import { firstRefusedCell } from './roundValues';
import { isExercise, type Span } from './spans';

/** A tap this soon after an advance was meant for the phase before. */
const LATE_TAP_MS = 500;

export const REOPENING_MS = 10 * MINUTE_MS;

export const PRE_START_MS = { countdown: 5000, long: 10_000 };

type ChipCommand = { type: 'mark' | 'unmark' | 'skipFor'; participantId: string };

export type Command =
  | { type: 'next' | 'endPhase' | 'skip' | 'undo' | 'redo' | 'pause' | 'resume' | 'keptGoing' }
  | { type: 'finish'; cut?: true }
  | ChipCommand;

/** The long pre-start is time to stow the phone. A countdown has its own instead. */
export function startSession(plan: Plan, id: string, now: Date, hasLongPreStart = false): Session {
  const longMs = hasLongPreStart ? PRE_START_MS.long : 0;
  const preStartMs = plan.routine.hasPreStart ? PRE_START_MS.countdown : longMs;
  return { ...plan, id, ...localStartOf(now), preStartMs, events: [], typed: {} };
}

/** A pause hides a round's sheet, but not the one that Finish opened. */
export function showsSheet(progress: Progress): boolean {
  const open = openSpanOf(progress);
  return open?.kind === 'sheet' && (!progress.pause || open.isLastSheet === true);
}

const waitsForClock = ({ step }: Span) => isRest(step) && step.fillsTime === true;

/** Whether it has End phase and Skip. An interval's work and a circuit's exercises have only Next. */
export const hasStations = (routine: Routine) => !routine.hasPreStart && !asksForValues(routine);
const isSkippable = (routine: Routine, span: Span | undefined) =>
  span !== undefined && isExercise(span) && hasStations(routine);

/** Whether a tap on the chip of someone in this lane would count. */
export const isUnderWay = ({ open }: LaneProgress, { pause }: Progress) =>
  !pause && open?.kind === 'phase' && !waitsForClock(open);

/** Whether a control makes sense in this state. */
export function allows(session: Session, progress: Progress, type: Command['type']): boolean {
  const { lanes, pause, undo, redo } = progress;
  const open = openSpanOf(progress);
  if (!open || (open.isLastSheet && type !== 'finish' && type !== 'undo')) return false;
  const movesAll = !pause && lanes.length === 1;
  // No sheet is passed with a value that cannot be read.
  const isReadable = () => !showsSheet(progress) || !firstRefusedCell(session, open.step.round);
  const rules: Record<Command['type'], () => boolean> = {
    next: () => movesAll && !waitsForClock(open) && isReadable(),
    endPhase: () => movesAll && isExercise(open) && open.step.followUp === 'transition',
    skip: () => movesAll && isSkippable(session.routine, open),
    skipFor: () => !pause && lanes.length > 1,
    mark: () => !pause && isExercise(open),
    unmark: () => lanes.length > 1 && lanes.some(({ last }) => last),
    undo: () => undo !== undefined,
    redo: () => redo !== undefined && isReadable(),
    pause: () => !pause,
    resume: () => pause !== undefined,
    keptGoing: () => pause?.recovered === true,
    finish: () => lanes[0]?.origin !== undefined && isReadable(),
  };
  return rules[type]();
}

/** Whose tap Undo would take back, if it is somebody's. */
export function lastTapperOf({ lanes }: Session, { undo }: Progress): Person | undefined {
  return peopleOf(lanes).find(
    ({ id }) => undo && 'participantId' in undo.tap && undo.tap.participantId === id,
  );
}

const isLate = ({ open }: LaneProgress, at: number) => at - (open?.start.at ?? 0) < LATE_TAP_MS;

/** In a lane that is shared, a chip switches its person's mark on or off. */
function markFor(
  lane: LaneProgress,
  progress: Progress,
  participantId: string,
  at: number,
): SessionEvent | undefined {
  const { open, last } = lane;
  if (isLate(lane, at) && !progress.pause)
    return last && isExercise(last) && !(participantId in last.marks)
      ? { type: 'mark', participantId, at, late: true }
      : undefined;
  if (!open || progress.pause || !isExercise(open)) return undefined;
  return { type: participantId in open.marks ? 'unmark' : 'mark', participantId, at };
}

function eventForChip(
  { lanes, routine }: Session,
  progress: Progress,
  command: ChipCommand,
  at: number,
) {
  const index = laneIndexOf(lanes, command.participantId);
  const lane = progress.lanes[index];
  if (!lane || !openSpanOf(progress)) return undefined;
  if (lanes[index]?.people.length !== 1) return markFor(lane, progress, command.participantId, at);
  const movesOn = isUnderWay(lane, progress) && !isLate(lane, at);
  const counts = {
    mark: movesOn,
    skipFor: movesOn && isSkippable(routine, lane.open),
    unmark: lane.last,
  }[command.type];
  return counts ? { ...command, at } : undefined;
}

function eventFor(session: Session, command: Command, at: number): SessionEvent | undefined {
  const progress = progressOf(session, at);
  if ('participantId' in command) return eventForChip(session, progress, command, at);
  const { type } = command;
  const lane = leadOf(progress);
  if (!allows(session, progress, type)) return undefined;
  if (['next', 'endPhase', 'skip'].includes(type) && isLate(lane, at)) return undefined;
  return command.type === 'finish' && asksForValues(session.routine) && !showsSheet(progress)
    ? { ...command, type: 'lastSheet', at }
    : { ...command, at };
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
  const endedAt = leadOf(progressOf(completed, at)).last?.end.at ?? at;
  const session = withEvent(completed, { type: 'undo', at });
  const progress = progressOf(session, endedAt);
  const wouldSwitch = nextDue(progress)?.origin && (deadlineOf(progress) ?? Infinity) <= at;
  return wouldSwitch ? withEvent(session, { type: 'pause', at: endedAt }) : session;
}

/** A stored session after a kill: paused at its checkpoint. */
export function recoverSession({ checkpoint: { at }, ...session }: SavedSession): Session {
  const progress = progressOf(session, at);
  return openSpanOf(progress) && !progress.pause
    ? withEvent(session, { type: 'pause', at, recovered: true })
    : session;
}
