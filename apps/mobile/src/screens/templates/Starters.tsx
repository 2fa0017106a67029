import { starterRoutines } from '@tracker/core/draft/starters';
import type { Routine, Template } from '@tracker/core/formats/schemas';
import { Icon, IconTile, Overline, PressableCard, Text } from '@tracker/ui';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { useWords } from '@/i18n/words';
import { describeRoutine } from './describeRoutine';

/** Those that have not been added. */
export function Starters({
  templates,
  onChoose,
}: {
  templates: readonly Template[];
  onChoose: (routine: Routine) => void;
}) {
  const words = useWords();
  const { t } = words;
  const routines = starterRoutines(
    { workout: key => t(`starters.${key}`), exercise: key => t(`exercises.${key}`) },
    newId,
  ).filter(({ name }) => !templates.some(({ routine }) => routine.name === name));
  if (routines.length === 0) return null;
  return (
    <View className="gap-2">
      <Overline>{t('starters.title')}</Overline>
      {routines.map(routine => {
        const { size, content } = describeRoutine(words, routine);
        return (
          <PressableCard
            key={routine.name}
            isRow
            accessibilityHint={t('starters.tapToAdd')}
            testID="starter"
            onPress={() => onChoose(routine)}
          >
            <IconTile isSmall name={routine.mode} />
            <View className="flex-1">
              <Text>{routine.name}</Text>
              <Text variant="caption" tone="ink-faint">
                {`${size}\n${content}`}
              </Text>
            </View>
            <Icon name="add" colour="flame-fill" />
          </PressableCard>
        );
      })}
    </View>
  );
}
