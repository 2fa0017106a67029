import {
  breakdownOf,
  compareWorkouts,
  formatDifference,
  isOwnerAlone,
  resultOf,
  resultsIn,
  rulesOf,
  standingOf,
  stationsUnlike,
  type Comparison,
  type Swing,
  type Workout,
} from '@tracker/core';
import { Card, Choice, EmptyBox, HeroCard, Text } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { TimeBars } from '@/components/charts/TimeBars';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { useDigests } from '@/hooks/useDigests';
import { dotted, useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { openWorkout } from '@/stores/history';
import { columnLabels, inOneLine } from './columnLabels';
import { DistributionPie } from './DistributionPie';
import { RepeatTable, SplitTable } from './SplitTable';

type Props = { comparison: Comparison; labels: readonly string[] };

function Entrants({ comparison: { workouts, differs }, labels }: Props) {
  const { t, moment, stepName, stepDemand, people, earlyEnd } = useWords();
  const digests = useDigests();
  const [oldest] = workouts;
  const namesPeople = workouts.some(({ participants }) => !isOwnerAlone(participants));

  function describeDifference({ routine }: Workout): string {
    const first = inOneLine(labels[0]);
    if (!rulesOf(routine).isCourse || !oldest) return t('analysis.differs', { first });
    const stations = stationsUnlike(routine, oldest.routine).map(step =>
      dotted(stepName(step), stepDemand(step)),
    );
    return `${t('analysis.differsRace', { first })}: ${stations.join(', ')}`;
  }

  return (
    <Card>
      {workouts.map((workout, column) => {
        const result = resultOf(workout);
        const caveat = dotted(
          earlyEnd(breakdownOf(workout)),
          standingOf(workout.id, digests).isDoubtful && t('workout.doubtful'),
          differs[column] && describeDifference(workout),
        );
        return (
          <View key={workout.id} className="flex-row gap-3" testID="compared-workout">
            <Text variant="label" tabular className="min-w-14 pt-0.5">
              {labels[column]}
            </Text>
            <View className="flex-1">
              <Text>{result.name}</Text>
              <Text variant="caption" tone="ink-faint">
                {dotted(
                  namesPeople && people(workout.participants),
                  moment(result, workout),
                  workout.isEntered && t('workout.entered'),
                  workout.correction && t('workout.corrected'),
                )}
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

function Swings({ comparison, labels, newest }: Props & { newest: Workout }) {
  const { t, stepLabel, scaling, between } = useWords();
  const { routine } = newest;
  const describe = (swing: Swing | undefined) =>
    swing
      ? `${swing.step ? stepLabel(swing.step, comparison) : between(routine, 'transitions')} ${formatDifference(swing.seconds)}`
      : t('analysis.nowhere');
  return (
    <HeroCard>
      <Text variant="label" tone="flame-bright">
        {dotted(
          t('analysis.against', { last: inOneLine(labels.at(-1)), first: inOneLine(labels[0]) }),
          rulesOf(routine).isCourse && scaling(routine),
        )}
      </Text>
      {(['won', 'lost'] as const).map(side => (
        <View key={side}>
          <Text variant="overline" tone="chalk-soft">
            {t(`analysis.${side}`)}
          </Text>
          <Text
            variant="dialog"
            tone={side === 'won' && comparison.won ? 'gain-bright' : 'chalk'}
            testID={`time-${side}`}
          >
            {describe(comparison[side])}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}

function OneWorkout({ comparison: { workouts }, labels }: Props) {
  const { t } = useWords();
  const [shownId, setShownId] = useState(workouts.at(-1)?.id);
  const shown = workouts.find(({ id }) => id === shownId);
  if (!shown) return null;
  return (
    <>
      <Card title={t('analysis.distribution')}>
        <Choice
          label={t('analysis.shown')}
          options={workouts.map(({ id }, column) => ({
            value: id,
            label: inOneLine(labels[column]),
          }))}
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
  const words = useWords();
  const { t } = words;
  const { workouts } = comparison;
  const labels = columnLabels(words, workouts);
  const props = { comparison, labels };
  const newest = workouts.at(-1);
  const totals = workouts.map(workout => breakdownOf(workout).seconds);
  return (
    <>
      {newest && <Swings {...props} newest={newest} />}
      <Entrants {...props} />
      <Card title={t('analysis.totalTime')} testID="chart-total">
        <TimeBars
          bars={totals.map(({ total }, column) => ({
            label: labels[column] ?? '',
            seconds: total,
          }))}
        />
      </Card>
      <Card title={t('analysis.activeAndPause')} testID="chart-active">
        <TimeBars
          bars={totals.map(({ total, active }, column) => ({
            label: labels[column] ?? '',
            seconds: active,
            stacked: total - active,
          }))}
          legend={{ lower: t('workout.active'), upper: t('workout.pause') }}
        />
      </Card>
      <RepeatTable {...props} />
      <SplitTable {...props} />
      <OneWorkout {...props} />
    </>
  );
}

export function ComparisonScreen({ route }: ScreenProps<'Comparison'>) {
  const { t } = useWords();
  const { workoutIds } = route.params;
  const chosen = resultsIn(useDigests()).filter(({ id }) => workoutIds.includes(id));
  const { comparison, refusal } = compareWorkouts(
    chosen.flatMap(digest => openWorkout(digest) ?? []),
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
