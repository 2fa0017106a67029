import type { Digest } from '@tracker/core/results/digest';
import { seriesOf } from '@tracker/core/results/series';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { lineOfSeries } from '../charts/trendLine';
import { ProgressRow, seriesFigures } from './ProgressRow';

type SeriesRowProps = {
  work: string;
  /** Of one person or team, latest first. */
  attempts: readonly Digest[];
  title: string;
  detail?: string;
  testID: string;
};

export function SeriesRow({ work, attempts, ...props }: SeriesRowProps) {
  const navigation = useAppNavigation();
  const series = seriesOf(attempts, useDigests());
  return (
    <ProgressRow
      count={attempts.length}
      figures={seriesFigures(useWords(), series)}
      line={lineOfSeries(series)}
      onPress={() => navigation.push('Progress', { work, people: attempts[0]?.people ?? [] })}
      {...props}
    />
  );
}
