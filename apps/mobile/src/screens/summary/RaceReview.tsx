import {
  fieldOfRace,
  formatDifference,
  formatSeconds,
  fullDistanceSeconds,
  largestLosses,
  type Workout,
} from '@tracker/core';
import { Card, Figure, Text, ValueRow } from '@tracker/ui';
import { useWords } from '@/i18n/words';
import { goalIn, usePreferences } from '@/stores/preferences';

/** Where the time went, and what a scaled race says about the full one. */
export function RaceReview({ workout }: { workout: Workout }) {
  const { t, stepLabel } = useWords();
  const chosen = usePreferences(preferences => goalIn(preferences, workout.participants)?.field);
  const field = fieldOfRace(workout, chosen);
  const losses = largestLosses(workout, field);
  const estimate = fullDistanceSeconds(workout, field);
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
              label={stepLabel(split.step, workout.routine)}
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
