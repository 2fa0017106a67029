import { DIVISIONS, type Division, type RaceField } from '@tracker/core/formats/schemas';
import { Choice, Text } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

const TEST_IDS: Partial<Record<Division, RaceField>> = { openWomen: 'women', openMen: 'men' };

type DivisionChoiceProps = {
  value: Division | undefined;
  onChange: (division: Division) => void;
  testID: string;
};

/** One choice gives a race its field and its standard loads. */
export function DivisionChoice({ testID, ...props }: DivisionChoiceProps) {
  const { t } = useWords();
  const options = DIVISIONS.map(value => ({
    value,
    label: t(`race.${value}`),
    testID: `${testID}-${TEST_IDS[value] ?? value}`,
  }));
  return (
    <View className="gap-1">
      <Text variant="caption" tone="ink-soft" className="px-1">
        {t('race.division')}
      </Text>
      <Choice label={t('race.division')} options={options} {...props} />
    </View>
  );
}
