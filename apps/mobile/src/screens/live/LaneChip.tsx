import { hasMovedOn, isUnderWay, netMsOf, shortNames, stepsOf, formatMs } from '@tracker/core';
import { Text, type TextProps } from '@tracker/ui';
import { useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { PersonChip, type ChipPlace } from './ChipGrid';
import { useLane, useLaneClock } from './useLane';
import { useMovingBack } from './useMovingBack';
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
  const isFinishOnly = useShown(({ session }) => session.ownPace?.isFinishOnly);
  const isMovingBack = useMovingBack();
  const { step, finishMs, canMove } = useLane(id, lane => ({
    step: lane.open?.kind === 'phase' ? lane.open.step : undefined,
    finishMs: lane.open ? undefined : netMsOf(lane),
    canMove: isMovingBack ? hasMovedOn(lane) : isUnderWay(lane),
  }));
  const variant = place.minHeight >= TALL_CHIP ? 'dialog' : 'heading';
  const isDone = finishMs !== undefined;
  const { exercises, rounds } = routine;
  const names = shortNames(
    stepsOf(routine).slice(0, exercises.length).map(numberedName),
    place.letters + (rounds > 1 ? -1 : 2),
  );
  const round = step && rounds > 1 ? `${t('workout.roundShort', { round: step.round })} ` : '';
  const phase =
    step && (isFinishOnly ? t('live.running') : round + names[step.index % exercises.length]);

  function move() {
    useMovingBack.setState(false);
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
