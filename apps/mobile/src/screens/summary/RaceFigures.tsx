import {
  breakdownOf,
  formatDifference,
  formatSeconds,
  slowdownOf,
  type Split,
  type Workout,
} from '@tracker/core';
import { Card, Figure, Note, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

/** More are only counted here; the table marks each. */
const MOST_NAMED = 4;

export function RaceFigures({
  workout,
  bestSplits,
}: {
  workout: Workout;
  bestSplits: readonly Split[];
}) {
  const { t, stepLabel } = useWords();
  const { seconds, splits } = breakdownOf(workout);
  const slowdown = slowdownOf(splits);
  const bestNames =
    bestSplits.length > MOST_NAMED
      ? bestSplits.length
      : bestSplits.map(({ step }) => stepLabel(step, workout.routine)).join(', ');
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
      {bestSplits.length > 0 && (
        <Note
          icon="best"
          look="gain"
          testID="summary-best-splits"
        >{`${t('summary.bestSplits')}: ${bestNames}`}</Note>
      )}
    </Card>
  );
}
