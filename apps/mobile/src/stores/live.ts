import {
  applyCommand,
  deadlineOf,
  progressOf,
  recoverSession,
  startSession,
  type Command,
  type Plan,
  type Progress,
  type Session,
  type Span,
} from '@tracker/core';
import { create } from 'zustand';
import type { Completion } from '@/data/database';
import { onForegroundChange, steadyNow } from '@/device/clock';
import { newId } from '@/device/ids';
import { keepScreenOn } from '@/device/wake';
import { database } from './database';
import { refreshHistory, rememberWorkout } from './history';
import { prepareSignals, signalCommand, signalSwitch } from './liveSignals';
import { refreshTemplates } from './templates';

const CHECKPOINT_MS = 3000;

export type Live = { session: Session; progress: Progress; open: Span };

type LiveState = {
  /** Changes only when the workout moves on: not with the clock, checkpoints or typing. */
  live?: Live;
  /** The last state of the workout that has just ended. */
  ended?: Live;
  /** How the last live workout ended, unless it was aborted. */
  completion?: Completion;
};

export const useLive = create<LiveState>(() => ({}));

/** The steady clock's reading at Start. */
let originMs = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Milliseconds since Start, pauses included. */
export const liveNow = () => steadyNow() - originMs;

/** The live session with its latest typed values. */
export const liveSession = database.liveSession;

const save = (session: Session, at: number) =>
  database.saveSession({ ...session, checkpoint: { at, wallMs: Date.now() } });

function scheduleTick(progress: Progress | undefined) {
  clearTimeout(timer);
  if (!progress?.open || progress.pause) return;
  timer = setTimeout(tick, Math.min(CHECKPOINT_MS, (deadlineOf(progress) ?? Infinity) - liveNow()));
}

function publish(state: LiveState) {
  scheduleTick(state.live?.progress);
  const before = useLive.getState().live;
  if (!state.live !== !before) keepScreenOn(state.live !== undefined);
  useLive.setState(state.live ? state : { ...state, ended: before }, true);
}

function commit(session: Session, progress: Progress, at: number) {
  const completion = save(session, at);
  if (completion) {
    rememberWorkout(completion.workout);
    refreshHistory();
    if (completion.frozeTemplate) refreshTemplates();
  }
  const { open } = progress;
  publish(open ? { live: { session, progress, open } } : { completion });
}

/** Saves a checkpoint and passes any interval boundary. It adds no time of its own. */
function tick() {
  const session = liveSession();
  const shown = useLive.getState().live?.progress;
  if (!session || !shown) return;
  const at = liveNow();
  if (at < (deadlineOf(shown) ?? Infinity)) {
    save(session, at);
    return scheduleTick(shown);
  }
  const progress = progressOf(session, at);
  signalSwitch(progress, at);
  commit(session, progress, at);
}

function begin(session: Session, at: number) {
  originMs = steadyNow() - at;
  prepareSignals(session.routine);
  commit(session, progressOf(session, at), at);
}

/** False if another workout is live. */
export function startWorkout(plan: Plan): boolean {
  if (liveSession()) return false;
  begin(startSession(plan, newId(), Date.now()), 0);
  return true;
}

/** `at` may be earlier than now, for a tap that was then confirmed. */
export function send(command: Command, at = liveNow()) {
  const before = liveSession();
  if (!before) return;
  const session = applyCommand(before, command, at);
  if (session === before) return;
  const progress = progressOf(session, at);
  signalCommand(command, { session, progress }, at);
  commit(session, progress, at);
}

export function typeRoundValues(typed: Session['typed']) {
  const session = liveSession();
  if (session) save({ ...session, typed: { ...session.typed, ...typed } }, liveNow());
}

export function abortWorkout() {
  if (!liveSession()) return;
  database.discardSession();
  publish({});
}

/** Once, at launch. */
export function restoreLiveWorkout() {
  onForegroundChange(isForeground => {
    tick();
    // A browser drops the wake lock whenever the page is hidden.
    if (isForeground && liveSession()) keepScreenOn(true);
  });
  const stored = liveSession();
  if (!stored) return;
  const { session, at } = recoverSession(stored, Date.now());
  begin(session, at);
}
