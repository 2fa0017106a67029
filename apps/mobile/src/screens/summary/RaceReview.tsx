import { fieldOfRace, fullDistanceSeconds, weakSpotsOf } from '@tracker/core/results/raceReview';
import type { Result } from '@tracker/core/results/result';
import { formatDifference, formatSeconds } from '@tracker/core/seconds';
import { Card, Figure, Text, ValueRow } from '@tracker/ui';
import { useWords } from '@/i18n/words';

/** Where the time went, and what a scaled race says about the full one. */
export function RaceReview({ result }: { result: Result }) {
  const { t, stepLabel } = useWords();
  const field = fieldOfRace(result);
  const losses = weakSpotsOf(result);
  const estimate = fullDistanceSeconds(result);
  return (
    <>
      {losses.length > 0 && (
        <Card
          title={t('goal.losses')}
          caption={t(`goal.${field ?? 'all'}Peers`)}
          testID="summary-losses"
        >
          {losses.map(({ split, seconds }) => (
            <ValueRow
              key={split.step.id}
              label={stepLabel(split.step)}
              value={formatDifference(seconds)}
              testID="summary-loss"
            />
          ))}
        </Card>
      )}
      {estimate !== undefined && (
        <Card>
          <Figure
            label={t('goal.estimate')}
            value={formatSeconds(estimate)}
            testID="summary-estimate"
          />
          <Text variant="caption" tone="ink-faint">
            {t('goal.estimateHint')}
          </Text>
        </Card>
      )}
    </>
  );
}
