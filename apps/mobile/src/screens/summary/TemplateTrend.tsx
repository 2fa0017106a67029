import {
  bestFor,
  formatMs,
  peopleKey,
  resultsIn,
  standingOf,
  type Digest,
  type Workout,
} from '@tracker/core';
import { Card, Meter, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { dotted, useWords } from '@/i18n/words';

const MOST_ATTEMPTS = 8;

/** The same people's attempts up to this one, by the time that the Live clock showed. */
export function TemplateTrend({
  workout,
  history,
}: {
  workout: Workout;
  history: readonly Digest[];
}) {
  const { t, day, earlyEnd } = useWords();
  const { templateId } = workout;
  const people = peopleKey(workout.participants);
  const all = resultsIn(history).filter(
    digest => templateId && digest.templateId === templateId && digest.peopleKey === people,
  );
  const attempts = all.slice(all.findIndex(({ id }) => id === workout.id));
  if (workout.ownPace || attempts.length < 2) return null;
  const shown = attempts
    .slice(0, MOST_ATTEMPTS)
    .map((digest, age) => ({ digest, number: attempts.length - age }))
    .reverse();
  const longestMs = Math.max(...shown.map(({ digest }) => digest.netMs));
  const best = bestFor(workout, history);
  return (
    <Card title={t('summary.trend')} testID="summary-trend">
      {shown.map(({ digest, number }) => (
        <View key={digest.id} className="gap-1">
          <ValueRow
            label={dotted(
              t('summary.attempt', { number }),
              day(digest),
              digest === best && t('workout.best'),
              earlyEnd(digest),
              standingOf(digest.id, history).isDoubtful && t('workout.doubtful'),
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
