import { questionBefore, type EndingTap } from '@tracker/core/live/questions';
import { showsSheet } from '@tracker/core/live/session';
import { formatMs } from '@tracker/core/seconds';
import type { TFunction } from 'i18next';
import { liveNow } from '@/services/liveClock';
import { send } from '@/services/liveRunner';
import { useLive } from '@/stores/live';
import { askFirst } from '@/stores/question';
import { checkValues } from './sheet/refusedValue';

const QUESTIONS = {
  early: 'finishEarly',
  coolDown: 'finishCoolDown',
  lastPhase: 'finishLastPhase',
  unmarked: 'finishUnmarked',
  underWay: 'finishUnderWay',
} as const;

/** The tap counts from when it was made, not from its answer. */
function confirmAndSend(t: TFunction, type: EndingTap, tappedAt: number) {
  const { live } = useLive.getState();
  if (!live || (showsSheet(live.progress) && !checkValues())) return;
  const question = questionBefore(live.session, type, tappedAt);
  const onConfirm = () => send({ type }, tappedAt);
  if (!question) return onConfirm();
  askFirst({
    title: t(`live.${QUESTIONS[question]}`),
    body: t(`live.${QUESTIONS[question]}Body`),
    confirmLabel: t(type === 'finish' ? 'live.finish' : 'live.goOn'),
    cancelLabel: t(type === 'finish' ? 'live.keepGoing' : 'common.back'),
    onConfirm,
    ...(question === 'lastPhase' && {
      confirmLabel: t('live.finishedIt'),
      otherLabel: t('live.stoppedEarly'),
      onOther: () => send({ type: 'finish', cut: true }, tappedAt),
    }),
  });
}

export const moveOn = (t: TFunction, type: 'next' | 'endPhase') =>
  confirmAndSend(t, type, liveNow());

/** Ends the workout as of this tap, once all that it could lose is settled. */
export function finishWorkout(t: TFunction) {
  const { live } = useLive.getState();
  const tappedAt = liveNow();
  const pause = live?.progress.pause;
  // In a sheet the gap would be a pause either way.
  if (!pause?.recovered || live?.open.kind === 'sheet')
    return confirmAndSend(t, 'finish', tappedAt);
  askFirst({
    title: t('live.finishGap'),
    body: t('live.finishGapBody', { gap: formatMs(tappedAt - pause.at) }),
    confirmLabel: t('live.keptGoing'),
    otherLabel: t('live.hadStopped'),
    onConfirm() {
      send({ type: 'keptGoing' });
      confirmAndSend(t, 'finish', tappedAt);
    },
    onOther: () => confirmAndSend(t, 'finish', tappedAt),
  });
}
