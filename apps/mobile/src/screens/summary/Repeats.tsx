import { hasFade, repeatsOf } from '@tracker/core/results/repeats';
import type { Result } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Text } from '@tracker/ui';
import { View } from 'react-native';
import { Difference } from '@/components/workout/Difference';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';

export function Repeats({ result }: { result: Result }) {
  const { t, numberedName, stepDemand } = useWords();
  const repeats = repeatsOf(result);
  if (!hasFade(repeats)) return null;
  return (
    <Card title={t('summary.repeats')} caption={t('summary.repeatsHint')}>
      {repeats.map(({ key, step, count, averageSeconds, fadeSeconds }) => (
        <View key={key} className="flex-row items-baseline gap-3">
          <View className="flex-1">
            <Text>{numberedName(step)}</Text>
            <Text variant="caption" tone="ink-faint">
              {dotted(`${count} ×`, stepDemand(step))}
            </Text>
          </View>
          <Difference seconds={fadeSeconds} testID="repeat-fade" />
          <Text variant="heading" tabular testID="repeat-average">
            {formatSeconds(averageSeconds)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
