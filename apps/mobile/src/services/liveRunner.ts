import type { SavedSession, Session } from '@tracker/core/formats/schemas';
import { cueForTap } from '@tracker/core/live/cues';
import { deadlineOf, leadOf, progressOf, type Progress } from '@tracker/core/live/progress';
import { withAdditions } from '@tracker/core/live/roundValues';
import {
  applyCommand,
  recoverSession,
  REOPENING_MS,
  reopenSession,
  startSession,
  type Command,
} from '@tracker/core/live/session';
import { planOf, type Wanted } from '@tracker/core/plan/plan';
import { setAlarm } from '@/device/alarm';
import { onForegroundChange, steadyClock } from '@/device/clock';
import { newId } from '@/device/ids';
import { database } from '@/stores/database';
import { findDigest, openWorkout, refreshHistory } from '@/stores/history';
import { useLive, type Completion, type Live } from '@/stores/live';
import { useIsMuted } from '@/stores/mute';
import { goalIn, rememberLineUp, rememberRoutine, usePreferences } from '@/stores/preferences';
import { refreshTemplates } from '@/stores/templates';
import { followSession, playWhatIsDue, stopCues } from './cueScheduler';
import { checkpointNow, liveNow, startLiveClock } from './liveClock';
import { matchDeviceToWorkout, signalTap } from './signals';

const CHECKPOINT_MS = 3000;

let cancelTick: (() => void) | undefined;

function scheduleTick() {
  cancelTick?.();
  const { live, completion } = useLive.getState();
  const dueAt =
    live && !live.progress.pause
      ? Math.min(liveNow() + CHECKPOINT_MS, deadlineOf(live.progress) ?? Infinity)
      : completion?.reopening?.untilAt;
  cancelTick = dueAt === undefined ? undefined : setAlarm(catchUp, dueAt - liveNow());
}

function publish(live: Live | undefined, completion?: Completion) {
  steadyClock.keep();
  const before = useLive.getState().live;
  useLive.setState({ live, completion, ended: live ? undefined : before });
  scheduleTick();
  if (!live !== !before) matchDeviceToWorkout();
}

/** Shows a session that has been saved as it stands at `at`, and completes it if it is over. */
function show(session: Session, at: number): Progress {
  const progress = progressOf(session, at);
  const lane = leadOf(progress);
  const { open } = lane;
  if (open) {
    publish({ session, progress, lane, open });
    return progress;
  }
  const frozeTemplate = database.complete(session, progress);
  refreshHistory();
  if (frozeTemplate) refreshTemplates();
  const reopening = progress.undo && { session, untilAt: at + REOPENING_MS };
  publish(undefined, { workoutId: session.id, frozeTemplate, reopening });
  return progress;
}

/** Shows a session that was not live until now, and says what to do. */
function begin(session: Session, at: number) {
  followSession(session, at, cueForTap(session, undefined, show(session, at), at));
}

/** Gives the time that was saved. */
function save(before: Session, session: Session): number {
  const checkpoint = checkpointNow();
  database.sessions.update(before, session, checkpoint);
  return checkpoint.at;
}

export const endReopening = () =>
  useLive.setState(({ completion }) => ({
    completion: completion && { ...completion, reopening: undefined },
  }));

/** Saves a checkpoint and passes what is due. It adds no time of its own. */
export function catchUp() {
  const { live, completion } = useLive.getState();
  if (live) {
    const at = save(live.session, live.session);
    if (at >= (deadlineOf(live.progress) ?? Infinity)) {
      show(live.session, at);
      // Its own alarm is due too, but would wait for the screen to be drawn.
      playWhatIsDue();
    }
  } else if (completion?.reopening && liveNow() >= completion.reopening.untilAt) {
    endReopening();
  }
  scheduleTick();
}

/** False if another workout is live. */
export function startWorkout(wanted: Wanted): boolean {
  if (useLive.getState().live) return false;
  startLiveClock();
  const preferences = usePreferences.getState();
  const plan = planOf(wanted, people => goalIn(preferences, people));
  const session = startSession(plan, newId(), new Date(), preferences.longPreStart);
  database.sessions.begin({ ...session, checkpoint: checkpointNow() });
  rememberRoutine(plan.routine);
  rememberLineUp(wanted, plan.routine);
  useIsMuted.setState(false);
  begin(session, 0);
  return true;
}

/** `at` may be earlier than now, for a tap that was then confirmed. */
export function send(command: Command, at = liveNow()) {
  const before = useLive.getState().live;
  const session = before && applyCommand(before.session, command, at);
  if (!before || !session || session === before.session) return;
  const savedAt = save(before.session, session);
  const cue = cueForTap(session, before.progress, show(session, savedAt), savedAt);
  // A mark that moves nobody else on must not cost a cue that is just due.
  const keepsTiming = 'participantId' in command && (!cue || cue.lane !== undefined);
  followSession(session, keepsTiming ? undefined : savedAt, cue);
  if (!cue || cue.kind === 'begin') signalTap();
}

export function typeRoundValues(change: (session: Session) => Session) {
  const { live } = useLive.getState();
  if (!live) return;
  const session = change(live.session);
  save(live.session, session);
  useLive.setState({ live: { ...live, session } });
}

export function abortWorkout() {
  const { live } = useLive.getState();
  if (!live) return;
  database.abort(live.session.id);
  publish(undefined);
  stopCues();
}

/** Takes back the tap that completed the last workout. False once that is too late. */
export function reopenWorkout(): boolean {
  catchUp();
  const completed = useLive.getState().completion?.reopening?.session;
  if (!completed) return false;
  const checkpoint = checkpointNow();
  const workout = openWorkout(findDigest(completed.id));
  const session = reopenSession(
    workout ? withAdditions(completed, workout) : completed,
    checkpoint.at,
  );
  database.reopen({ ...session, checkpoint });
  begin(session, checkpoint.at);
  refreshHistory();
  return true;
}

/** Once, at launch, with the workout that a kill interrupted. */
export function startRunner(saved: SavedSession | undefined) {
  onForegroundChange(isForeground => {
    catchUp();
    // A browser drops the wake lock whenever the page is hidden.
    if (isForeground && useLive.getState().live) matchDeviceToWorkout();
  });
  if (!saved) return;
  startLiveClock(saved.checkpoint);
  const session = recoverSession(saved);
  show(session, save(saved, session));
}
