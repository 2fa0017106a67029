import { questionBefore } from '@tracker/core/live/questions';
import { allows } from '@tracker/core/live/session';
import { clockAt, countdownOf } from '@tracker/core/live/spans';
import { formatMs, formatSeconds } from '@tracker/core/seconds';
import type { Card, CardButton } from '@/device/lockScreen/types';
import { dotted } from '@/i18n/planWords';
import type { Words } from '@/i18n/words';
import { liveNow, steadyMsOf } from '@/services/liveClock';
import type { Live } from '@/stores/live';
import { describeSpan, describeUpcoming, nextLabelOf } from './phaseWords';

/** `zero` is a reading of the workout's clock. */
type Face = Pick<Card, 'title' | 'body'> & { zero: number; countsDown: boolean };

function phaseFace(words: Words, { session, open }: Live): Face {
  const { name, target, load, lines, position } = describeSpan(words, session, open);
  const upcoming = describeUpcoming(words, session, open);
  const countdownMs = countdownOf(open);
  return {
    title: dotted(name, target, load),
    body: dotted(
      lines?.join(', '),
      position?.replace('\n', ' · '),
      upcoming && words.t('phone.upNext', { phase: upcoming }),
    ),
    zero: open.start.clock + (countdownMs ?? 0),
    countsDown: countdownMs !== undefined,
  };
}

/** People at their own pace have no phase in common. */
function classFace({ t }: Words, { session, progress: { lanes } }: Live): Face {
  const done = lanes.filter(({ open }) => !open).length;
  const origin = lanes[0]?.origin;
  return {
    title: t('people.finishedOf', { done, count: lanes.length }),
    zero: origin?.clock ?? session.preStartMs,
    countsDown: !origin,
  };
}

/** Pause and Resume come first, so that they keep their place where there is no Next. */
function buttonsOf({ t }: Words, { session, progress, open }: Live): CardButton[] {
  // Resume would book the gap after a kill as a pause, without the offer of "I kept going".
  if (progress.pause?.recovered) return [];
  const buttons: CardButton[] = [
    { id: 'pause', label: t('workout.pause') },
    { id: 'resume', label: t('live.resume') },
    {
      id: 'next',
      label: t(nextLabelOf(session.routine, open)),
      opensApp: questionBefore(session, 'next', liveNow()) !== undefined,
    },
  ];
  return buttons.filter(({ id }) => allows(session, progress, id));
}

/** Without Resume, neither can settle the gap after a kill. */
export const standingButtonsOf = ({ t }: Words): CardButton[] => [
  { id: 'pause', label: t('workout.pause') },
  { id: 'next', label: t('live.next') },
];

export function cardOf(words: Words, live: Live): Card {
  const { session, progress } = live;
  const face = (session.lanes.length > 1 ? classFace : phaseFace)(words, live);
  const { title, body, zero, countsDown } = face;
  const card = { workout: session.name, title, buttons: buttonsOf(words, live) };
  if (!progress.pause)
    return { ...card, body, clock: { zeroMs: steadyMsOf(zero + progress.pausedMs), countsDown } };
  const ms = clockAt(progress, liveNow()) - zero;
  const time =
    ms < 0 ? formatSeconds(Math.ceil(-ms / 1000)) : `${countsDown ? '+' : ''}${formatMs(ms)}`;
  return { ...card, body: dotted(words.t('live.paused'), time) };
}

export const lastCardOf = ({ t }: Words, { session }: Live): Card => ({
  workout: session.name,
  title: t('common.workoutComplete'),
  buttons: [],
});
