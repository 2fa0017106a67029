import { finishLeavesOut, formatMs, showsSheet } from '@tracker/core';
import type { TFunction } from 'i18next';
import { liveNow } from '@/services/liveClock';
import { send } from '@/services/liveRunner';
import { useLive } from '@/stores/live';
import { askFirst } from '@/stores/question';
import { checkValues } from './sheet/refusedValue';

const QUESTIONS = {
  exercises: 'finishEarly',
  people: 'finishUnmarked',
  finishers: 'finishUnderWay',
} as const;

function confirmAndFinish(t: TFunction, tappedAt: number) {
  const { live } = useLive.getState();
  if (!live || (showsSheet(live.progress) && !checkValues())) return;
  const finish = () => send({ type: 'finish' }, tappedAt);
  const leftOut = finishLeavesOut(live.session, live.open);
  if (!leftOut) return finish();
  askFirst({
    title: t(`live.${QUESTIONS[leftOut]}`),
    body: t(`live.${QUESTIONS[leftOut]}Body`),
    confirmLabel: t('live.finish'),
    cancelLabel: t('live.keepGoing'),
    onConfirm: finish,
  });
}

/** Ends the workout as of this tap, once all that it could lose is settled. */
export function finishWorkout(t: TFunction) {
  const { live } = useLive.getState();
  const tappedAt = liveNow();
  const pause = live?.progress.pause;
  // In a sheet the gap would be a pause either way.
  if (!pause?.recovered || live?.open.kind === 'sheet') return confirmAndFinish(t, tappedAt);
  askFirst({
    title: t('live.finishGap'),
    body: t('live.finishGapBody', { gap: formatMs(tappedAt - pause.at) }),
    confirmLabel: t('live.keptGoing'),
    otherLabel: t('live.hadStopped'),
    onConfirm() {
      send({ type: 'keptGoing' });
      confirmAndFinish(t, tappedAt);
    },
    onOther: () => confirmAndFinish(t, tappedAt),
  });
}
