import type { Session } from '@tracker/core/formats/schemas';
import { cueDue, cuesAhead, isLateFor, type Cue } from '@tracker/core/live/cues';
import { afterShowing } from '@/device/afterShowing';
import { setAlarm } from '@/device/alarm';
import { onForegroundChange } from '@/device/clock';
import { holdAudio } from '@/device/sound/hold';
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
/** When the latest timed cue will have been heard out. */
let soundsUntil = 0;
let cancelAlarm: (() => void) | undefined;

function play(cue: Cue) {
  const played = session;
  afterShowing(() => played && !isLateFor(cue, liveNow()) && signalCue(played, cue));
}

function schedule() {
  cancelAlarm?.();
  const [next] = session ? cuesAhead(session, doneAt) : [];
  const soundingMs = soundsUntil - liveNow();
  if (!next && soundingMs > 0) {
    cancelAlarm = setAlarm(schedule, soundingMs);
    return;
  }
  cancelAlarm = next && setAlarm(playWhatIsDue, next.at - liveNow());
  const title = next && isAudible() ? session?.name : undefined;
  afterShowing(() => holdAudio(title));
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
  [session, doneAt, soundsUntil] = [next, fromAt, 0];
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
