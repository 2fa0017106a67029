import { slowdownOf } from '@tracker/core/results/pace';
import { fieldOfRace, fullDistanceOf, weakSpotsOf } from '@tracker/core/results/raceReview';
import type { Result } from '@tracker/core/results/result';
import { formatDifference, formatSeconds } from '@tracker/core/seconds';
import { Card, Divider, Figure, Text, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

type Props = { result: Result };

/** Where the time went, and what a scaled race says about the full one. */
function Review({ result }: Props) {
  const { t, stepLabel } = useWords();
  const losses = weakSpotsOf(result);
  const full = fullDistanceOf(result);
  return (
    <>
      {full?.isEstimate && (
        <View>
          <ValueRow
            label={t('goal.estimate')}
            value={formatSeconds(full.seconds)}
            testID="summary-estimate"
          />
          <Text variant="caption" tone="ink-faint">
            {t('goal.estimateHint')}
          </Text>
        </View>
      )}
      {losses.length > 0 && (
        <>
          <Divider />
          <View className="gap-1" testID="summary-losses">
            <View>
              <Text role="heading">{t('goal.losses')}</Text>
              <Text variant="caption" tone="ink-faint">
                {t(`goal.${fieldOfRace(result) ?? 'all'}Peers`)}
              </Text>
            </View>
            {losses.map(({ split, seconds }) => (
              <ValueRow
                key={split.step.id}
                label={stepLabel(split.step)}
                value={formatDifference(seconds)}
                testID="summary-loss"
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

export function RaceFigures({ result, isDoubtful }: Props & { isDoubtful: boolean }) {
  const { t } = useWords();
  const { seconds, splits } = result.breakdown;
  const slowdown = slowdownOf(splits);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        {(['run', 'station', 'transition'] as const).map(
          kind =>
            seconds[kind] > 0 && (
              <Figure
                key={kind}
                label={t(`workout.${kind}s`)}
                value={formatSeconds(seconds[kind])}
                testID={`summary-${kind}s`}
              />
            ),
        )}
      </View>
      {slowdown && slowdown.seconds !== 0 && (
        <ValueRow
          label={t('summary.slowdown')}
          value={`${t('summary.pace', { pace: formatDifference(slowdown.seconds) })} (${Math.abs(slowdown.percent)} %)`}
          testID="summary-slowdown"
        />
      )}
      {!isDoubtful && <Review result={result} />}
    </Card>
  );
}
