import { allows, formatMs, type Participant } from '@tracker/core';
import { PRESS_CLASS, Text } from '@tracker/ui';
import { Pressable, View } from 'react-native';
import { DASH } from '@/i18n/words';
import { send } from '@/stores/live';
import { useShown } from './useShown';

function Chip({ id, name }: Participant) {
  const splitMs = useShown(
    ({ open: { marks, start } }) => marks[id] && marks[id].clock - start.clock,
  );
  const isDisabled = useShown(({ session, progress }) => !allows(session, progress, 'mark'));
  const isMarked = splitMs !== undefined;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isMarked}
      disabled={isDisabled}
      testID="participant-chip"
      onPress={() => send({ type: 'mark', participantId: id })}
      className={`min-h-11 grow basis-1/4 items-center justify-center rounded-input px-2 ${isMarked ? 'bg-chalk' : 'bg-charcoal-raised'} ${isDisabled ? 'opacity-40' : PRESS_CLASS}`}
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
    </Pressable>
  );
}

export function Chips({ participants }: { participants: readonly Participant[] }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {participants.map(({ id, name }) => (
        <Chip key={id} id={id} name={name} />
      ))}
    </View>
  );
}
