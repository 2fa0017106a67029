import type { Split } from '@tracker/core/record/breakdown';
import { slowdownOf } from '@tracker/core/results/pace';
import type { Result } from '@tracker/core/results/result';
import { formatDifference, formatSeconds } from '@tracker/core/seconds';
import { Card, Figure, Note, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

/** More are only counted here; the table marks each. */
const MOST_NAMED = 4;

export function RaceFigures({
  result,
  bestSplits,
}: {
  result: Result;
  bestSplits: readonly Split[];
}) {
  const { t, stepLabel } = useWords();
  const { seconds, splits } = result.breakdown;
  const slowdown = slowdownOf(splits);
  const bestNames =
    bestSplits.length > MOST_NAMED
      ? bestSplits.length
      : bestSplits.map(({ step }) => stepLabel(step)).join(', ');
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
