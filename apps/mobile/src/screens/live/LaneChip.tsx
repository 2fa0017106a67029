import { countedMsOf } from '@tracker/core/live/lane';
import { isUnderWay } from '@tracker/core/live/session';
import { roundsOf } from '@tracker/core/plan/routine';
import { shortNames } from '@tracker/core/plan/shortNames';
import { stepsOf } from '@tracker/core/plan/steps';
import { formatMs } from '@tracker/core/seconds';
import { Text, type TextProps } from '@tracker/ui';
import { useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { PersonChip, type ChipPlace } from './ChipGrid';
import { useLane, useLaneClock } from './useLane';
import { setMovingBack, useMovingBack } from './useMovingBack';
import { useShown } from './useShown';

const TALL_CHIP = 80;

function LaneClock({ id, variant }: Pick<TextProps, 'variant'> & { id: string }) {
  const text = useLaneClock(id);
  return (
    <Text variant={variant} tone="chalk" tabular maxFontSizeMultiplier={1.1} testID="chip-time">
      {text}
    </Text>
  );
}

/** At their own pace, a tap moves the person on. */
export function LaneChip(place: ChipPlace) {
  const { t, numberedName } = useWords();
  const { id } = place.participant;
  const routine = useShown(({ session }) => session.routine);

  const isMovingBack = useMovingBack();
  const { step, finishMs, canMove } = useLane(id, (lane, progress) => ({
    step: lane.open?.kind === 'phase' ? lane.open.step : undefined,
    finishMs: lane.open ? undefined : countedMsOf(lane),
    canMove: isMovingBack ? lane.last !== undefined : isUnderWay(lane, progress),
  }));
  const variant = place.minHeight >= TALL_CHIP ? 'dialog' : 'heading';
  const isDone = finishMs !== undefined;
  const rounds = roundsOf(routine);
  const firstRound = stepsOf(routine).filter(other => other.round === 1);
  const names = shortNames(firstRound.map(numberedName), place.letters + (rounds > 1 ? -1 : 2));
  const round = step && rounds > 1 ? `${t('workout.roundShort', { round: step.round })} ` : '';
  const phase =
    step &&
    (step.covers
      ? t('live.running')
      : round + names[firstRound.findIndex(({ item }) => item === step.item)]);

  function move() {
    if (isMovingBack) setMovingBack(false);
    send({ type: isMovingBack ? 'unmark' : 'mark', participantId: id });
  }

  return (
    <PersonChip
      {...place}
      role="button"
      isDone={isDone}
      isDimmed={!isDone && !canMove}
      onPress={move}
    >
      <Text
        variant="caption"
        tone={isDone ? 'ink-soft' : 'chalk-soft'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        testID="chip-phase"
        className="max-w-full"
      >
        {phase ?? t(isDone ? 'people.finished' : 'live.preStart')}
      </Text>
      {isDone ? (
        <Text variant={variant} tabular maxFontSizeMultiplier={1.1} testID="chip-time">
          {formatMs(finishMs)}
        </Text>
      ) : (
        <LaneClock id={id} variant={variant} />
      )}
    </PersonChip>
  );
}
