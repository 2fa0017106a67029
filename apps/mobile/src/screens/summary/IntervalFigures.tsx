import { intervalFigures } from '@tracker/core/results/intervals';
import type { Result } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Figure, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';

export function IntervalFigures({ result }: { result: Result }) {
  const { t, numberedName, stepDemand } = useWords();
  const { seconds } = result.breakdown;
  const { rounds, plannedRounds, exercises } = intervalFigures(result);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        <Figure
          label={t('builder.rounds')}
          value={`${rounds}/${plannedRounds}`}
          testID="summary-rounds"
        />
        {(['work', 'rest'] as const)
          .filter(kind => seconds[kind] > 0)
          .map(kind => (
            <Figure
              key={kind}
              label={t(`workout.${kind}`)}
              value={formatSeconds(seconds[kind])}
              testID={`summary-${kind}`}
            />
          ))}
      </View>
      {/* A single one has all the work. */}
      {exercises.length > 1 &&
        exercises.map(({ step, seconds: workSeconds }) => (
          <ValueRow
            key={step.id}
            label={dotted(numberedName(step), stepDemand(step))}
            value={formatSeconds(workSeconds)}
          />
        ))}
    </Card>
  );
}
