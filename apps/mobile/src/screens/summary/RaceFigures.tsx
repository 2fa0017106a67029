import {
  breakdownOf,
  formatDifference,
  formatSeconds,
  newBestSplits,
  slowdownOf,
  type Digest,
  type Workout,
} from '@tracker/core';
import { Card, Figure, Note, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

export function RaceFigures({
  workout,
  earlier,
}: {
  workout: Workout;
  earlier: readonly Digest[];
}) {
  const { t, stepName } = useWords();
  const { seconds, splits } = breakdownOf(workout);
  const slowdown = slowdownOf(splits);
  const bests = newBestSplits(workout, earlier);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        {(['run', 'station', 'transition'] as const).map(kind => (
          <Figure
            key={kind}
            label={t(`workout.${kind}s`)}
            value={formatSeconds(seconds[kind])}
            testID={`summary-${kind}s`}
          />
        ))}
      </View>
      {slowdown && (
        <ValueRow
          label={t('summary.slowdown')}
          value={`${t('summary.pace', { pace: formatDifference(slowdown.seconds) })} (${Math.abs(slowdown.percent)} %)`}
          testID="summary-slowdown"
        />
      )}
      {bests.length > 0 && (
        <Note
          icon="best"
          look="accent"
          testID="summary-best-splits"
        >{`${t('summary.bestSplits')}: ${bests.map(({ step }) => stepName(step)).join(', ')}`}</Note>
      )}
    </Card>
  );
}
