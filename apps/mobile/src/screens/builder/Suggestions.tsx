import {
  exerciseKey,
  groupBy,
  RACE_STANDARD,
  RACE_STATIONS,
  type Exercise,
  type Target,
} from '@tracker/core';
import { Button } from '@tracker/ui';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { usePreferences } from '@/stores/preferences';
import type { DraftStore } from './draftStore';

const MOST_SHOWN = 16;

const reps = (value: number): Target => ({ value, unit: 'reps' });

const COMMON = [
  ['run', { value: 1000, unit: 'meters' }],
  ...RACE_STATIONS.map(slot => [slot, RACE_STANDARD[slot].target] as const),
  ['squats', reps(20)],
  ['pushUps', reps(15)],
  ['pullUps', reps(10)],
  ['swings', reps(20)],
  ['boxJumps', reps(15)],
  ['sitUps', reps(20)],
  ['plank', { value: 60, unit: 'seconds' }],
] as const;

type SuggestionsProps = {
  store: DraftStore;
  onPick: (exercise: Exercise, completesTyping: boolean) => void;
};

/** Earlier exercises, then common ones; narrowed to those that would complete the name being typed. */
export function Suggestions({ store, onPick }: SuggestionsProps) {
  const { t } = useTranslation();
  const used = usePreferences(preferences => preferences.usedExercises);
  const known = useMemo(() => {
    const common = COMMON.map(([id, target]): Exercise => ({
      id,
      name: t(`exercises.${id}`),
      kind: id === 'run' ? 'run' : 'station',
      target,
    }));
    return [...groupBy([...used, ...common], ({ name }) => exerciseKey(name))].flatMap(
      ([key, [exercise]]) => (exercise ? [{ key, exercise }] : []),
    );
  }, [used, t]);

  const matches = useStore(
    store,
    useShallow(({ draft, typingId }) => {
      const typedKey = exerciseKey(draft.rows.find(row => row.id === typingId)?.name ?? '');
      return typedKey === '' ? [] : known.filter(({ key }) => key.includes(typedKey));
    }),
  );
  const isCompleting = matches.length > 0;
  return (
    <View className={PAGE_CLASS}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5 py-2"
      >
        {(isCompleting ? matches : known).slice(0, MOST_SHOWN).map(({ key, exercise }) => (
          <Button
            key={key}
            size="small"
            look="light"
            icon={isCompleting ? 'check' : 'add'}
            label={exercise.name}
            testID="suggestion"
            onPress={() => onPick(exercise, isCompleting)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
