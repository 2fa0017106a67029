import { allows } from '@tracker/core/live/session';
import { countsAsPress } from '@tracker/ui/src/doubleTap';
import { afterShowing } from '@/device/afterShowing';
import { onForegroundChange, steadyClock } from '@/device/clock';
import { lockScreen } from '@/device/lockScreen';
import type { Card, CardTap } from '@/device/lockScreen/types';
import { wordsNow } from '@/i18n/words';
import { navigationRef } from '@/navigation/routes';
import { useHasCues } from '@/services/cueScheduler';
import { catchUp, send } from '@/services/liveRunner';
import { useLive } from '@/stores/live';
import { withdrawQuestion } from '@/stores/question';
import { moveOn } from './finish';
import { cardOf, lastCardOf, standingButtonsOf } from './lockScreenCard';

/** The card that was last handed over, as text. */
let shown: string | undefined;
let isFollowing = false;

/** It outlasts the workout by its last cue, which needs the timers that only its service keeps running. */
function cardNow(): Card | undefined {
  const { live, ended, completion } = useLive.getState();
  if (live) return cardOf(wordsNow(), live);
  return ended && completion && useHasCues.getState() ? lastCardOf(wordsNow(), ended) : undefined;
}

function match() {
  const card = cardNow();
  if (!card) lockScreen.hide();
  else if (JSON.stringify(card) !== shown)
    lockScreen.show(card, {
      channelName: wordsNow().t('phone.channel'),
      standingButtons: standingButtonsOf(wordsNow()),
      onTap,
    });
  shown = JSON.stringify(card);
}

/** Android may have refused or dropped the last card, or brought back an older one. */
function showAgain() {
  shown = undefined;
  afterShowing(match);
}

function openLive() {
  if (useLive.getState().live && navigationRef.isReady()) navigationRef.navigate('Live');
}

function press(tap: Exclude<CardTap, 'open'>) {
  // Its answer would count from before this tap.
  withdrawQuestion();
  const seen = useLive.getState().live?.open;
  catchUp();
  if (tap !== 'next') return send({ type: tap });
  const { live } = useLive.getState();
  // A phase that has ended unseen, while the phone slept, must not take the next one with it.
  if (!live || live.open !== seen) return;
  // A standing Next is also there when Live has none, and must not raise a question then.
  if (allows(live.session, live.progress, 'next')) moveOn(wordsNow().t, 'next');
}

function onTap(tap: CardTap) {
  const touch = { pageX: 0, pageY: 0, timestamp: steadyClock.now() };
  if (tap === 'open') openLive();
  else if (countsAsPress(touch, { control: 'lockScreen', repeats: false })) press(tap);
  showAgain();
}

/** Call it whenever the live workout changes. */
export function matchLockScreen() {
  afterShowing(match);
  if (isFollowing) return;
  isFollowing = true;
  useHasCues.subscribe(matchLockScreen);
  onForegroundChange(showAgain);
}
