import { formatMs } from '@tracker/core/seconds';
import { Text } from '@tracker/ui';
import { DASH } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { PersonChip, type ChipPlace } from './ChipGrid';
import { useAllows, useShown } from './useShown';

/** With shared phases, a tap marks the person as done with this one. */
export function MarkChip(place: ChipPlace) {
  const splitMs = useShown(({ open }) => open.marks[place.participant.id]);
  const isDimmed = !useAllows('mark');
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
        maxFontSizeMultiplier={1.2}
      >
        {isMarked ? `✓ ${formatMs(splitMs)}` : DASH}
      </Text>
    </PersonChip>
  );
}
