import { stepInColumn } from '@tracker/core/plan/demands';
import { isRace } from '@tracker/core/plan/race';
import { addressOf, type Digest } from '@tracker/core/results/digest';
import { overviewOf } from '@tracker/core/results/series';
import { trendOf, type Effort } from '@tracker/core/results/trend';
import { Button, EmptyBox, Overline } from '@tracker/ui';
import { useState, type ReactElement } from 'react';
import { lineOfTrend } from '@/components/charts/trendLine';
import { ListBody } from '@/components/layout/ListBody';
import { lastAndBest, ProgressRow } from '@/components/progress/ProgressRow';
import { SeriesRow } from '@/components/progress/SeriesRow';
import { useDigests } from '@/hooks/useDigests';
import { EXERCISE_SYNONYMS } from '@/i18n/exerciseSynonyms';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { openWorkout } from '@/stores/history';

/** So that the exercises begin on the first screen. */
const FIRST_WORKOUTS = 4;

function WorkoutRow({ attempts }: { attempts: readonly Digest[] }) {
  const { t, people } = useWords();
  const [latest] = attempts;
  if (!latest) return null;
  return (
    <SeriesRow
      work={latest.signature}
      attempts={attempts}
      title={latest.name}
      detail={dotted(
        isRace(latest) && t('workout.shortScaling', latest),
        latest.people.length > 1 && people(latest.people),
      )}
      testID="overview-workout"
    />
  );
}

function ExerciseRow({ efforts }: { efforts: Effort[] }) {
  const words = useWords();
  const navigation = useAppNavigation();
  const [latest] = efforts;
  const routine = openWorkout(latest?.digest)?.routine;
  const step = latest && routine && stepInColumn(routine, latest.column);
  if (!step) return null;
  const trend = trendOf(efforts);
  const { digest } = latest;
  const figureOf = (effort: Effort | undefined) => effort && words.effort(step, effort);
  const isRound = step.kind === 'round';
  return (
    <ProgressRow
      title={isRound ? step.item.name : words.stepName(step)}
      detail={dotted(
        isRound ? words.stepName(step) : words.stepDemand(step),
        digest.people.length > 1 && words.people(digest.people),
      )}
      count={efforts.length}
      figures={lastAndBest(
        words,
        figureOf(trend.sound.at(-1)),
        trend.sound.length > 1 ? figureOf(trend.best) : undefined,
      )}
      line={lineOfTrend(trend)}
      testID="overview-exercise"
      onPress={() => navigation.navigate('Trend', { ...addressOf(digest), stepId: step.id })}
    />
  );
}

type Row = { attempts: readonly Digest[]; efforts?: undefined } | { efforts: Effort[] };

/** One person's repeated workouts and exercises. */
export function Overview({ personId, header }: { personId: string; header: ReactElement }) {
  const { t } = useWords();
  const { workouts, exercises } = overviewOf(personId, useDigests(), EXERCISE_SYNONYMS);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? workouts : workouts.slice(0, FIRST_WORKOUTS);
  const rows: Row[] = [
    ...shown.map(attempts => ({ attempts })),
    ...exercises.map(efforts => ({ efforts })),
  ];

  function renderRow({ item, index }: { item: Row; index: number }) {
    return (
      <>
        {index === shown.length ? (
          <Overline>{t('analysis.exercises')}</Overline>
        ) : (
          index === 0 && <Overline>{t('analysis.workouts')}</Overline>
        )}
        {item.efforts ? (
          <ExerciseRow efforts={item.efforts} />
        ) : (
          <WorkoutRow attempts={item.attempts} />
        )}
        {index === shown.length - 1 && shown.length < workouts.length && (
          <Button
            size="small"
            look="plain"
            icon="expand"
            label={t('common.showAll')}
            testID="overview-all"
            onPress={() => setShowsAll(true)}
          />
        )}
      </>
    );
  }

  return (
    <ListBody
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyBox
          icon="analysis"
          title={t('analysis.noTrends')}
          hint={t('analysis.noTrendsHint')}
        />
      }
    />
  );
}
