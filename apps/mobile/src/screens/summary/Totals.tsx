import {
  breakdownOf,
  endedEarly,
  formatDifference,
  formatSeconds,
  type Workout,
} from '@tracker/core';
import { Figure, HeroCard, Note, Text } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted, useWords } from '@/i18n/words';

function AgainstBest({ workout, best }: { workout: Workout; best: Workout }) {
  const { t } = useTranslation();
  const [own, other] = [breakdownOf(workout).seconds, breakdownOf(best).seconds];
  const difference = own.net - other.net;
  const text = t(difference < 0 ? 'summary.newBest' : 'summary.againstBest', {
    difference: formatDifference(difference),
    best: formatSeconds(other.net),
  });
  return (
    <Note
      icon={difference < 0 ? 'best' : 'interval'}
      look={difference < 0 ? 'accent' : 'onDark'}
      testID="summary-best"
    >
      {dotted(text, own.manual + other.manual > 0 && t('summary.withoutManual'))}
    </Note>
  );
}

export function Totals({ workout, best }: { workout: Workout; best: Workout | undefined }) {
  const { t, moment, scaling } = useWords();
  const { routine } = workout;
  const breakdown = breakdownOf(workout);
  const { seconds, reached, planned } = breakdown;
  return (
    <HeroCard>
      <View className="gap-0.5">
        <Text variant="heading" tone="chalk" role="heading">
          {routine.name}
        </Text>
        <Text variant="caption" tone="chalk-soft">
          {dotted(t(`workout.${routine.mode}`), moment(workout.startedAt))}
        </Text>
        {routine.mode === 'race' && (
          <Text variant="label" tone="flame-bright">
            {scaling(routine)}
          </Text>
        )}
      </View>
      <View>
        <Text variant="overline" tone="chalk-soft">
          {t('workout.total')}
        </Text>
        <Text variant="display" tone="chalk" testID="summary-total">
          {formatSeconds(seconds.total)}
        </Text>
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-3">
          <Figure
            isOnDark
            label={t('workout.active')}
            value={formatSeconds(seconds.active)}
            testID="summary-active"
          />
          <Figure
            isOnDark
            label={t('workout.pause')}
            value={formatSeconds(seconds.manual + seconds.detected)}
            testID="summary-pause"
          />
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          {(['manual', 'detected'] as const).map(type => (
            <Text key={type} variant="caption" tone="chalk-soft">
              {t(`workout.${type}`)}{' '}
              <Text variant="caption" tone="chalk" tabular testID={`summary-${type}`}>
                {formatSeconds(seconds[type])}
              </Text>
            </Text>
          ))}
        </View>
      </View>
      {endedEarly(breakdown) ? (
        <Note icon="race" look="onDark">
          {t('workout.endedEarly', { reached, planned })}
        </Note>
      ) : (
        best && <AgainstBest workout={workout} best={best} />
      )}
    </HeroCard>
  );
}
