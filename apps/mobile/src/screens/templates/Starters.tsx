import { starterRoutines } from '@tracker/core/draft/starters';
import type { Routine } from '@tracker/core/formats/schemas';
import { Icon, IconTile, Overline, PressableCard, Text } from '@tracker/ui';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { useWords } from '@/i18n/words';
import { describeRoutine } from './describeRoutine';

export function Starters({ onChoose }: { onChoose: (routine: Routine) => void }) {
  const words = useWords();
  const { t } = words;
  const routines = starterRoutines(
    { workout: key => t(`starters.${key}`), exercise: key => t(`exercises.${key}`) },
    newId,
  );
  return (
    <>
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
    </>
  );
}
