import { isExercise, upcomingStep } from '@tracker/core/live/spans';
import { peopleOf } from '@tracker/core/plan/people';
import { isRotating } from '@tracker/core/plan/plan';
import { rotated } from '@tracker/core/plan/steps';
import { formatMs } from '@tracker/core/seconds';
import { Text } from '@tracker/ui';
import { DASH, useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { PersonChip, type ChipPlace } from './ChipGrid';
import { useAllows, useShown } from './useShown';

/** With shared phases, a tap marks the person as done with this one. */
export function MarkChip(place: ChipPlace) {
  const splitMs = useShown(({ open }) => open.marks[place.participant.id]);
  const isDimmed = !useAllows('mark');
  const { stepName } = useWords();
  // In a rest it is where they go next.
  const station = useShown(({ session, open }) => {
    const step = isExercise(open) ? open.step : upcomingStep(session.routine, open);
    return step && isRotating(session, step)
      ? stepName(rotated(step, peopleOf(session.lanes).indexOf(place.participant)))
      : undefined;
  });
  const isMarked = splitMs !== undefined;
  return (
    <PersonChip
      {...place}
      role="checkbox"
      isDone={isMarked}
      isDimmed={isDimmed}
      onPress={() => send({ type: 'mark', participantId: place.participant.id })}
    >
      <Text
        variant="caption"
        tone={isMarked ? 'ink-soft' : 'chalk-soft'}
        tabular
        numberOfLines={1}
        className="max-w-full"
        testID="chip-mark"
        maxFontSizeMultiplier={1.2}
      >
        {isMarked ? `✓ ${formatMs(splitMs)}` : (station ?? DASH)}
      </Text>
    </PersonChip>
  );
}
