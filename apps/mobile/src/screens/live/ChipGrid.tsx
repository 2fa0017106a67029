import { clamp } from '@tracker/core/collections';
import type { Person } from '@tracker/core/formats/schemas';
import { shortNames } from '@tracker/core/plan/shortNames';
import { PRESS_CLASS, Text, Touchable } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useLiveLayout } from './layout';

const GUTTERS = 32;
const GAP = 4;
const PADDING = 4;
const CHIP_HEIGHT = { least: 44, most: 128 };
const LETTER_WIDTH = 8.2;

export type ChipPlace = {
  participant: Person;
  shortName: string;
  letters: number;
  minHeight: number;
};

type ChipGridProps = {
  participants: readonly Person[];
  mostColumns: number;
  /** The height that the chips may fill. */
  height?: number;
  Chip: (place: ChipPlace) => ReactNode;
};

/** Chips of equal width that keep their places, with names cut so that they stay distinct. */
export function ChipGrid({ participants, mostColumns, height = 0, Chip }: ChipGridProps) {
  const { person } = useWords();
  const { clockWidth } = useLiveLayout();
  const columns = participants.length <= 2 || participants.length === 4 ? 2 : mostColumns;
  const width = Math.floor((clockWidth - GUTTERS - GAP * (columns - 1)) / columns);
  const rows = Math.ceil(participants.length / columns);
  const minHeight = clamp(height / rows - GAP, CHIP_HEIGHT.least, CHIP_HEIGHT.most);
  const letters = Math.floor((width - PADDING) / LETTER_WIDTH);
  const names = shortNames(participants.map(person), letters);
  return (
    <View className="flex-row flex-wrap gap-1">
      {participants.map((participant, index) => (
        <View key={participant.id} className="web:contain-content" style={{ width, minHeight }}>
          <Chip
            participant={participant}
            shortName={names[index] ?? ''}
            letters={letters}
            minHeight={minHeight}
          />
        </View>
      ))}
    </View>
  );
}

type PersonChipProps = ChipPlace & {
  role: 'checkbox' | 'button';
  isDone: boolean;
  isResting?: boolean;
  /** Rather than disabled, since a tap just too late may still count. */
  isDimmed: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function PersonChip({
  participant,
  shortName,
  minHeight,
  role,
  isDone,
  isResting,
  isDimmed,
  onPress,
  children,
}: PersonChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'checkbox' ? isDone : undefined}
      testID="participant-chip"
      allowsSliding
      allowsSeveral
      onPress={onPress}
      className={`items-center justify-center rounded-tile border border-charcoal-raised px-0.5 ${isDone ? 'bg-chalk' : isResting ? 'bg-resting' : isDimmed ? '' : 'bg-charcoal-raised'} ${isDimmed ? '' : PRESS_CLASS}`}
      style={{ minHeight }}
    >
      <Text
        variant="label"
        tone={isDone ? 'ink' : 'chalk'}
        aria-label={useWords().person(participant)}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID="chip-name"
        className="max-w-full"
      >
        {shortName}
      </Text>
      {children}
    </Touchable>
  );
}
