import { bestFor, standingOf } from '@tracker/core/results/bests';
import { attemptsOn, type Digest } from '@tracker/core/results/digest';
import type { Result } from '@tracker/core/results/result';
import type { Outcome } from '@tracker/core/results/score';
import { Card, Meter, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';

const MOST_ATTEMPTS = 8;

const sizeOfOutcome = ({ score, ms = 0 }: Outcome) => score?.rounds ?? score?.amount ?? ms;

export function TemplateTrend({ result, history }: { result: Result; history: readonly Digest[] }) {
  const { t, day, earlyEnd, outcome } = useWords();
  const { templateId, routine } = result.workout;
  const all = attemptsOn(templateId, result.people, history);
  const attempts = all.slice(all.findIndex(({ id }) => id === result.workoutId));
  if (result.lane === undefined || attempts.length < 2) return null;
  const shown = attempts
    .slice(0, MOST_ATTEMPTS)
    .map((digest, age) => ({ digest, number: attempts.length - age }))
    .reverse();
  const largest = Math.max(...shown.map(({ digest }) => sizeOfOutcome(digest)));
  const best = bestFor(routine, result.people, history);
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
              standingOf(digest, history).isDoubtful && t('workout.doubtful'),
            )}
            value={outcome(digest)}
            testID="attempt-time"
          />
          <Meter
            share={sizeOfOutcome(digest) / largest}
            isAccent={digest.id === result.workoutId}
          />
        </View>
      ))}
    </Card>
  );
}
