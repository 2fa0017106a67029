import { breakdownOf, formatSeconds, intervalFigures, type Workout } from '@tracker/core';
import { Card, Figure, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { dotted, useWords } from '@/i18n/words';

export function IntervalFigures({ workout }: { workout: Workout }) {
  const { t, numberedName, stepDemand } = useWords();
  const { seconds } = breakdownOf(workout);
  const { rounds, exercises } = intervalFigures(workout);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        <Figure
          label={t('builder.rounds')}
          value={`${rounds}/${workout.routine.rounds}`}
          testID="summary-rounds"
        />
        {(['work', 'rest'] as const).map(kind => (
          <Figure
            key={kind}
            label={t(`workout.${kind}`)}
            value={formatSeconds(seconds[kind])}
            testID={`summary-${kind}`}
          />
        ))}
      </View>
      {exercises.map(({ step, seconds: workSeconds }) => (
        <ValueRow
          key={step.id}
          label={dotted(numberedName(step), stepDemand(step))}
          value={formatSeconds(workSeconds)}
        />
      ))}
    </Card>
  );
}
