import { allows, formatMs, type Span } from '@tracker/core';
import { PRESS_CLASS, Text } from '@tracker/ui';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { DASH } from '@/i18n/words';
import { send, type Live } from '@/stores/live';

type ChipProps = { id: string; name: string; splitMs: number | undefined; isDisabled: boolean };

const Chip = memo(function Chip({ id, name, splitMs, isDisabled }: ChipProps) {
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
});

export function Chips({ live: { session, progress }, open }: { live: Live; open: Span }) {
  const isDisabled = !allows(session, progress, 'mark');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {session.participants.map(({ id, name }) => {
        const mark = open.marks[id];
        return (
          <Chip
            key={id}
            id={id}
            name={name}
            splitMs={mark && mark.clock - open.start.clock}
            isDisabled={isDisabled}
          />
        );
      })}
    </View>
  );
}
