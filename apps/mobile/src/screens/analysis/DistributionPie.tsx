import { distributionOf, type Share } from '@tracker/core/results/distribution';
import type { Result } from '@tracker/core/results/result';
import { Text } from '@tracker/ui';
import { Pie } from '@/components/charts/Pie';
import { useWords } from '@/i18n/words';

const KEYS = {
  other: 'analysis.other',
  rest: 'workout.rest',
  transition: 'workout.transitions',
  sheet: 'workout.sheet',
  manual: 'workout.manual',
} as const;

export function DistributionPie({ result }: { result: Result }) {
  const { t, exerciseName } = useWords();
  const shares = distributionOf(result);
  if (shares.length === 0) return <Text tone="ink-soft">{t('analysis.noTime')}</Text>;

  function nameOf(of: Share['of']): string {
    return typeof of === 'string' ? t(KEYS[of]) : exerciseName(of);
  }

  return <Pie shares={shares.map(({ of, seconds }) => ({ label: nameOf(of), seconds }))} />;
}
