import type { Session } from '@tracker/core/formats/schemas';
import { cueDue, cuesAhead, isLateFor, type Cue } from '@tracker/core/live/cues';
import { create } from 'zustand';
import { afterShowing } from '@/device/afterShowing';
import { setAlarm } from '@/device/alarm';
import { onForegroundChange } from '@/device/clock';
import { holdForCues } from '@/device/sound/hold';
import { stopSpeaking } from '@/device/speech';
import { useIsMuted } from '@/stores/mute';
import { usePreferences } from '@/stores/preferences';
import { liveNow } from './liveClock';
import { isAudible, signalCue } from './signals';

/** A locked phone would suspend the app in the middle of the last cue. */
const LAST_CUE_MS = 3000;

/** It outlasts the live workout, whose end is a cue too. */
let session: Session | undefined;
/** The cues up to here are played or passed over. */
let doneAt = 0;
/** When the latest timed cue, or the end's, will have been heard out. */
let soundsUntil = 0;
let cancelAlarm: (() => void) | undefined;

/** Whether a cue lies ahead or is still being heard. */
export const useHasCues = create(() => false);

function play(cue: Cue) {
  const played = session;
  afterShowing(() => played && !isLateFor(cue, liveNow()) && signalCue(played, cue));
}

function schedule() {
  cancelAlarm?.();
  const [next] = session ? cuesAhead(session, doneAt) : [];
  const soundingMs = soundsUntil - liveNow();
  const isFading = !next && soundingMs > 0;
  cancelAlarm = isFading
    ? setAlarm(schedule, soundingMs)
    : next && setAlarm(playWhatIsDue, next.at - liveNow());
  if (!isFading) afterShowing(() => holdForCues(next !== undefined, isAudible()));
  // Last, so that the hold is let go before whatever ends with the cues.
  useHasCues.setState(isFading || next !== undefined);
}

export function playWhatIsDue() {
  if (!session) return;
  const due = cueDue(session, doneAt, liveNow());
  doneAt = due.doneAt;
  if (due.cue) {
    soundsUntil = due.cue.at + LAST_CUE_MS;
    play(due.cue);
  }
  schedule();
}

/** Plays `answer` now, and from `fromAt` on the session's timed cues. Without `fromAt` their timing is as it was. */
export function followSession(next: Session, fromAt = doneAt, answer?: Cue) {
  [session, doneAt] = [next, fromAt];
  soundsUntil = answer?.kind === 'end' ? answer.at + LAST_CUE_MS : 0;
  if (answer) play(answer);
  schedule();
}

export function stopCues() {
  [session, soundsUntil] = [undefined, 0];
  stopSpeaking();
  schedule();
}

function matchSettings() {
  if (!session) return;
  if (!isAudible() || !usePreferences.getState().voiceOn) stopSpeaking();
  schedule();
}

/** Once, at launch. */
export function startCueScheduler() {
  // The clock may have jumped past the alarm while the phone slept.
  onForegroundChange(isForeground => isForeground && playWhatIsDue());
  useIsMuted.subscribe(matchSettings);
  usePreferences.subscribe(matchSettings);
}
