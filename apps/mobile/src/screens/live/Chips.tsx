import { allows, formatMs, type Participant } from '@tracker/core';
import { PRESS_CLASS, Text, Touchable } from '@tracker/ui';
import { View } from 'react-native';
import { DASH, useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { useShown } from './useShown';

/** Dimmed rather than disabled between phases, since a tap just too late still counts. */
function PersonChip({ participant }: { participant: Participant }) {
  const { id } = participant;
  const name = useWords().person(participant);
  const splitMs = useShown(({ open }) => open.marks[id]);
  const isDimmed = useShown(({ session, progress }) => !allows(session, progress, 'mark'));
  const isMarked = splitMs !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isMarked}
      testID="participant-chip"
      onPress={() => send({ type: 'mark', participantId: id })}
      className={`min-h-11 grow basis-1/4 items-center justify-center rounded-input px-2 ${isMarked ? 'bg-chalk' : 'bg-charcoal-raised'} ${isDimmed ? 'opacity-40' : PRESS_CLASS}`}
    >
      <Text
        variant="label"
        tone={isMarked ? 'ink' : 'chalk'}
        numberOfLines={2}
        className="max-w-full text-center"
      >
        {name}
      </Text>
      <Text variant="caption" tone={isMarked ? 'ink-soft' : 'chalk-soft'} tabular>
        {isMarked ? `✓ ${formatMs(splitMs)}` : DASH}
      </Text>
    </Touchable>
  );
}

export function Chips({ participants }: { participants: readonly Participant[] }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {participants.map(participant => (
        <PersonChip key={participant.id} participant={participant} />
      ))}
    </View>
  );
}
