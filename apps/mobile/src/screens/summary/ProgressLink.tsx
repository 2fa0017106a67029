import { peopleKey } from '@tracker/core/plan/people';
import { signatureOf } from '@tracker/core/plan/signature';
import type { Result } from '@tracker/core/results/result';
import { byPeople, resultsAt, workoutCountOf } from '@tracker/core/results/series';
import { ProgressRow } from '@/components/progress/ProgressRow';
import { SeriesRow } from '@/components/progress/SeriesRow';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';

const NO_LINE = { points: [], isAmount: false };

/** Of a workout that was repeated. A class has no figures of its own, only its people have. */
export function ProgressLink({ result: { workout, people, kind } }: { result: Result }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const work = signatureOf(workout.routine);
  const results = resultsAt(work, useDigests());
  const attempts = byPeople(results).get(peopleKey(people)) ?? [];
  const row = { title: t('trend.title'), testID: 'summary-progress' };
  if (kind !== 'class')
    return attempts.length > 1 && <SeriesRow work={work} attempts={attempts} {...row} />;
  const count = workoutCountOf(results);
  return (
    count > 1 && (
      <ProgressRow
        count={count}
        figures=""
        line={NO_LINE}
        onPress={() => navigation.push('Progress', { work, people })}
        {...row}
      />
    )
  );
}
