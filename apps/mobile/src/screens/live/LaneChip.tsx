import {
  isUnderWay,
  laneOf,
  netMsOf,
  shortNames,
  stepsOf,
  formatMs,
  type Progress,
} from '@tracker/core';
import { Text, type TextProps } from '@tracker/ui';
import { useClockText } from '@/hooks/useClockText';
import { useWords } from '@/i18n/words';
import { PersonChip, type ChipPlace } from './ChipGrid';
import { useShown } from './useShown';

const TALL_CHIP = 80;

/** Only plain values, so that another person's tap renders nothing here. */
function useLane<Part>(id: string, select: (lane: Progress) => Part): Part {
  return useShown(({ session, progress }) => select(laneOf(session, progress, id) ?? progress));
}

/** Counts down to the person's start, then up from it. */
function LaneClock({ id, variant }: Pick<TextProps, 'variant'> & { id: string }) {
  const pausedAt = useLane(id, ({ pause }) => pause?.at);
  const pausedMs = useLane(id, lane => lane.pausedMs);
  const text = useClockText({
    progress: { pausedMs, pause: pausedAt === undefined ? undefined : { at: pausedAt } },
    fromMs: useLane(id, ({ origin }) => origin?.clock ?? 0),
    countdownMs: useLane(id, ({ open }) => open?.lengthMs),
  });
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
  const step = useLane(id, ({ open }) => (open?.kind === 'phase' ? open.step : undefined));
  const finishMs = useLane(id, lane => (lane.open ? undefined : netMsOf(lane)));
  const variant = place.minHeight >= TALL_CHIP ? 'dialog' : 'heading';
  const isDone = finishMs !== undefined;
  const isDimmed = useLane(id, lane => !isDone && !isUnderWay(lane));
  const { exercises, rounds } = routine;
  const names = shortNames(
    stepsOf(routine).slice(0, exercises.length).map(numberedName),
    place.letters + (rounds > 1 ? -1 : 2),
  );
  const round = step && rounds > 1 ? `${t('workout.roundShort', { round: step.round })} ` : '';
  const phase =
    step && (isFinishOnly ? t('live.running') : round + names[step.index % exercises.length]);
  return (
    <PersonChip {...place} role="button" isDone={isDone} isDimmed={isDimmed}>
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
