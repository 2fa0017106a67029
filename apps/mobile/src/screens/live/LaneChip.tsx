import type { Routine } from '@tracker/core/formats/schemas';
import { countedMsOf } from '@tracker/core/live/lane';
import { isUnderWay } from '@tracker/core/live/session';
import { stepsInRound } from '@tracker/core/plan/round';
import { hasRounds, isRest } from '@tracker/core/plan/routine';
import { shortNames } from '@tracker/core/plan/shortNames';
import type { Step } from '@tracker/core/plan/steps';
import { formatMs } from '@tracker/core/seconds';
import { Text, type TextProps } from '@tracker/ui';
import { useWords, type Words } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { PersonChip, type ChipPlace } from './ChipGrid';
import { armChips, useChipAction } from './useChipAction';
import { useLane, useLaneClock } from './useLane';
import { useShown } from './useShown';

const TALL_CHIP = 80;

/** `letters` is how many of the phase fit where one of the name does. */
const SIZES = {
  tall: { lead: 'dialog', second: 'body', letters: 0.72 },
  short: { lead: 'heading', second: 'caption', letters: 0.88 },
} as const;

function LaneClock({ id, variant }: Pick<TextProps, 'variant'> & { id: string }) {
  const text = useLaneClock(id);
  return (
    <Text variant={variant} tone="chalk" tabular maxFontSizeMultiplier={1.1} testID="chip-time">
      {text}
    </Text>
  );
}

/** Short enough for a chip, and still unlike the other exercises of its round. */
function phaseNameOf(
  { t, numberedName, stepLabel }: Words,
  step: Step,
  routine: Routine,
  letters: number,
): string {
  const { kind, block, round, item } = step;
  if (kind === 'whole') return t('live.running');
  if (kind === 'round') return stepLabel(step);
  const prefix = hasRounds(block) ? `${t('workout.roundShort', { round })} ` : '';
  const exercises = stepsInRound(block, round, routine).filter(other => !isRest(other));
  const names = shortNames(exercises.map(numberedName), letters - prefix.length);
  return prefix + (names[exercises.findIndex(other => other.item === item)] ?? numberedName(step));
}

/** At their own pace, a tap moves the person on. */
export function LaneChip(place: ChipPlace) {
  const words = useWords();
  const { t } = words;
  const { id } = place.participant;
  const routine = useShown(({ session }) => session.routine);

  const action = useChipAction();
  const { step, finishMs, canMove } = useLane(id, (lane, progress) => ({
    step: lane.open?.kind === 'phase' ? lane.open.step : undefined,
    finishMs: lane.open ? undefined : countedMsOf(lane),
    canMove: action === 'unmark' ? lane.last !== undefined : isUnderWay(lane, progress),
  }));
  const size = SIZES[place.minHeight >= TALL_CHIP ? 'tall' : 'short'];
  const isDone = finishMs !== undefined;
  const phase = step && phaseNameOf(words, step, routine, Math.floor(place.letters * size.letters));

  // Without a phase to tell people apart, their time does.
  const leadsWithPhase = step !== undefined && step.kind !== 'whole';
  const variant = leadsWithPhase ? size.second : size.lead;

  function move() {
    if (action !== 'mark') armChips('mark');
    send({ type: action, participantId: id });
  }

  return (
    <PersonChip
      {...place}
      role="button"
      isDone={isDone}
      isResting={step && isRest(step)}
      isDimmed={!isDone && !canMove}
      onPress={move}
    >
      <Text
        variant={leadsWithPhase ? size.lead : 'caption'}
        tone={leadsWithPhase ? 'chalk' : isDone ? 'ink-soft' : 'chalk-soft'}
        numberOfLines={1}
        adjustsFontSizeToFit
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
