import {
  breakdownOf,
  compareWorkouts,
  endedEarly,
  formatDifference,
  stationsUnlike,
  type Comparison,
  type Swing,
  type Workout,
} from '@tracker/core';
import { Card, Choice, EmptyBox, HeroCard, Text } from '@tracker/ui';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimeBars } from '@/components/charts/TimeBars';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { dotted, useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { readWorkout } from '@/stores/history';
import { DistributionPie } from './DistributionPie';
import { letterOf } from './letters';
import { SplitTable } from './SplitTable';

function Entrants({ comparison: { workouts, differs } }: { comparison: Comparison }) {
  const { t, moment, exerciseName, target, load } = useWords();
  const [oldest] = workouts;

  function describeDifference({ routine }: Workout): string {
    if (routine.mode !== 'race' || !oldest) return t('analysis.differs');
    const stations = stationsUnlike(routine, oldest.routine).map(station =>
      dotted(exerciseName(station), station.target && target(station.target), load(station)),
    );
    return `${t('analysis.differsRace')}: ${stations.join(', ')}`;
  }

  return (
    <Card>
      {workouts.map((workout, column) => {
        const { reached, planned } = breakdownOf(workout);
        const caveat = dotted(
          endedEarly({ reached, planned }) && t('workout.endedEarly', { reached, planned }),
          differs[column] && describeDifference(workout),
        );
        return (
          <View key={workout.id} className="flex-row gap-3" testID="compared-workout">
            <Text variant="heading" className="min-w-4">
              {letterOf(column)}
            </Text>
            <View className="flex-1">
              <Text>{workout.routine.name}</Text>
              <Text variant="caption" tone="ink-faint">
                {moment(workout.startedAt)}
              </Text>
              {caveat !== '' && (
                <Text variant="caption" tone="flame-text">
                  {caveat}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

function Swings({ comparison, newest }: { comparison: Comparison; newest: Workout }) {
  const { t, stepLabel, scaling } = useWords();
  const { routine } = newest;
  const describe = (swing: Swing | undefined) =>
    swing
      ? `${swing.step ? stepLabel(swing.step, routine) : t('workout.transitions')} ${formatDifference(swing.seconds)}`
      : t('analysis.nowhere');
  return (
    <HeroCard>
      <Text variant="label" tone="flame-bright">
        {dotted(
          t('analysis.against', { letter: letterOf(comparison.workouts.length - 1) }),
          routine.mode === 'race' && scaling(routine),
        )}
      </Text>
      {(['won', 'lost'] as const).map(side => (
        <View key={side}>
          <Text variant="overline" tone="chalk-soft">
            {t(`analysis.${side}`)}
          </Text>
          <Text variant="dialog" tone="chalk" testID={`time-${side}`}>
            {describe(comparison[side])}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}

function OneWorkout({ workouts }: { workouts: Workout[] }) {
  const { t } = useTranslation();
  const [shownId, setShownId] = useState(workouts.at(-1)?.id);
  const shown = workouts.find(({ id }) => id === shownId);
  if (!shown) return null;
  return (
    <>
      <Card title={t('analysis.distribution')}>
        <Choice
          layout="track"
          label={t('analysis.shown')}
          options={workouts.map(({ id }, column) => ({ value: id, label: letterOf(column) }))}
          value={shownId}
          onChange={setShownId}
        />
        <DistributionPie workout={shown} />
      </Card>
      <HeartPanel workout={shown} />
    </>
  );
}

function Charts({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation();
  const { workouts } = comparison;
  const newest = workouts.at(-1);
  const totals = workouts.map(workout => breakdownOf(workout).seconds);
  return (
    <>
      {newest && <Swings comparison={comparison} newest={newest} />}
      <Entrants comparison={comparison} />
      <Card title={t('analysis.totalTime')} testID="chart-total">
        <TimeBars
          bars={totals.map(({ total }, column) => ({ label: letterOf(column), seconds: total }))}
        />
      </Card>
      <Card title={t('analysis.activeAndPause')} testID="chart-active">
        <TimeBars
          bars={totals.map(({ total, active }, column) => ({
            label: letterOf(column),
            seconds: active,
            stacked: total - active,
          }))}
          legend={{ lower: t('workout.active'), upper: t('workout.pause') }}
        />
      </Card>
      <SplitTable comparison={comparison} />
      <OneWorkout workouts={workouts} />
    </>
  );
}

export function ComparisonScreen({ route }: ScreenProps<'Comparison'>) {
  const { t } = useTranslation();
  const { workoutIds } = route.params;
  const { comparison, refusal } = useMemo(
    () => compareWorkouts(workoutIds.flatMap(id => readWorkout(id) ?? [])),
    [workoutIds],
  );
  return (
    <PushedScreen title={t('analysis.title')}>
      <ScrollBody>
        {comparison ? (
          <Charts comparison={comparison} />
        ) : (
          <EmptyBox icon="alert" title={t(`analysis.${refusal}`)} />
        )}
      </ScrollBody>
    </PushedScreen>
  );
}
