import { endedEarly, fastest, formatMs, type Digest, type Workout } from '@tracker/core';
import { Card, Meter, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { dotted, useWords } from '@/i18n/words';

const MOST_ATTEMPTS = 8;

/** The attempts up to this one, by the time that the Live clock showed. */
export function TemplateTrend({
  workout,
  history,
}: {
  workout: Workout;
  history: readonly Digest[];
}) {
  const { t, day } = useWords();
  const { templateId, startedAt } = workout;
  const attempts = templateId
    ? history.filter(digest => digest.templateId === templateId && digest.startedAt <= startedAt)
    : [];
  if (attempts.length < 2) return null;
  const shown = attempts
    .slice(0, MOST_ATTEMPTS)
    .map((digest, age) => ({ digest, number: attempts.length - age }))
    .reverse();
  const longestMs = Math.max(...shown.map(({ digest }) => digest.netMs));
  const best = fastest(attempts);
  return (
    <Card title={t('summary.trend')} testID="summary-trend">
      {shown.map(({ digest, number }) => (
        <View key={digest.id} className="gap-1">
          <ValueRow
            label={dotted(
              t('summary.attempt', { number }),
              day(digest.startedAt),
              digest === best && t('live.best'),
              endedEarly(digest) &&
                t('workout.endedEarly', { reached: digest.reached, planned: digest.planned }),
            )}
            value={formatMs(digest.netMs)}
            testID="attempt-time"
          />
          <Meter share={digest.netMs / longestMs} isAccent={digest.id === workout.id} />
        </View>
      ))}
    </Card>
  );
}
