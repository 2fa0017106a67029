import { distributionOf, type Share, type Workout } from '@tracker/core';
import { Text } from '@tracker/ui';
import { Pie } from '@/components/charts/Pie';
import { useWords } from '@/i18n/words';

const KEYS = {
  other: 'analysis.other',
  rest: 'workout.rest',
  manual: 'workout.manual',
} as const;

export function DistributionPie({ workout }: { workout: Workout }) {
  const { t, exerciseName, between } = useWords();
  const shares = distributionOf(workout);
  if (shares.length === 0) return <Text tone="ink-soft">{t('analysis.noTime')}</Text>;

  function nameOf(of: Share['of']): string {
    if (of === 'transition') return between(workout.routine, 'transitions');
    return typeof of === 'string' ? t(KEYS[of]) : exerciseName(of);
  }

  return <Pie shares={shares.map(({ of, seconds }) => ({ label: nameOf(of), seconds }))} />;
}
