import type { Session } from '@tracker/core/formats/schemas';
import type { Cue, CueKind } from '@tracker/core/live/cues';
import { openSpanOf } from '@tracker/core/live/progress';
import { peopleOf } from '@tracker/core/plan/people';
import { bestFor, standingAt } from '@tracker/core/results/bests';
import { referenceOf } from '@tracker/core/results/reference';
import i18next from 'i18next';
import { afterShowing } from '@/device/afterShowing';
import { buzz } from '@/device/haptics';
import { playBeep, prepareBeeps } from '@/device/sound';
import type { Beep } from '@/device/sound/beeps';
import { say, voiceState } from '@/device/speech';
import { keepScreenOn } from '@/device/wake';
import { hasWords, spokenCue } from '@/i18n/spoken';
import { wordsNow } from '@/i18n/words';
import { openResult, useHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { useIsMuted } from '@/stores/mute';
import { usePreferences } from '@/stores/preferences';

type Feel = Parameters<typeof buzz>[0];

const SIGNALS: Record<CueKind, { beep?: Beep; feel?: Feel }> = {
  count: { beep: 'count' },
  halfway: { beep: 'halfway' },
  zero: { beep: 'rest', feel: 'advance' },
  work: { beep: 'work', feel: 'advance' },
  rest: { beep: 'rest', feel: 'advance' },
  end: { beep: 'end', feel: 'complete' },
  next: { beep: 'next', feel: 'advance' },
  begin: {},
  pause: { feel: 'advance' },
  resume: { feel: 'toggle' },
};

export const isAudible = () => usePreferences.getState().soundOn && !useIsMuted.getState();

const hasVoiceOn = () => isAudible() && usePreferences.getState().voiceOn;

/** Keeps the screen on, and sounds and voice ready, for as long as a workout is live. */
export function matchDeviceToWorkout() {
  afterShowing(() => {
    const isLive = useLive.getState().live !== undefined;
    keepScreenOn(isLive);
    if (isLive && isAudible()) void prepareBeeps();
    if (isLive && hasVoiceOn()) void voiceState(i18next.language);
  });
}

export const signalTap = () => afterShowing(() => buzz('toggle'));

function wordsFor(session: Session, cue: Cue): string {
  const { digests } = useHistory.getState();
  // A completed workout is in the history by now, and may itself be the best.
  const best = openSpanOf(cue.progress)
    ? bestFor(session.routine, peopleOf(session.lanes), digests)
    : standingAt({ workoutId: session.id }, digests).best;
  return spokenCue(wordsNow(), session, cue, referenceOf(session.splitPlan, openResult(best)));
}

/** Its tone, its words and its haptic. */
export function signalCue(session: Session, cue: Cue) {
  const { beep, feel } = SIGNALS[cue.kind];
  if (beep && isAudible()) playBeep(beep);
  if (feel) buzz(feel);
  if (hasVoiceOn() && hasWords(cue)) say(() => wordsFor(session, cue), i18next.language);
}
