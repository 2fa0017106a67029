import type { Workout } from '@tracker/core/formats/schemas';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { standingAt } from '@tracker/core/results/bests';
import {
  compareResults,
  stationsUnlike,
  type Comparison,
  type Swing,
} from '@tracker/core/results/compare';
import { digestAt } from '@tracker/core/results/digest';
import type { Result } from '@tracker/core/results/result';
import { isGain } from '@tracker/core/results/score';
import { formatDifference } from '@tracker/core/seconds';
import { Card, Choice, EmptyBox, HeroCard, Text } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { TimeBars } from '@/components/charts/TimeBars';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { useDigests } from '@/hooks/useDigests';
import { dotted } from '@/i18n/planWords';
import { DASH, useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { openResult } from '@/stores/history';
import { columnLabels, inOneLine } from './columnLabels';
import { DistributionPie } from './DistributionPie';
import { RepeatTable, SplitTable } from './SplitTable';

type Props = { comparison: Comparison; labels: readonly string[] };

function Entrants({ comparison: { results, differs }, labels }: Props) {
  const { t, moment, stepName, stepDemand, people, earlyEnd, outcome } = useWords();
  const digests = useDigests();
  const [oldest] = results;
  const namesPeople = results.some(result => !isOwnerAlone(result.people));

  function describeDifference({ routine }: Workout): string {
    const first = inOneLine(labels[0]);
    if (!isRace(routine) || !oldest) return t('analysis.differs', { first });
    const stations = stationsUnlike(routine, oldest.workout.routine).map(step =>
      dotted(stepName(step), stepDemand(step)),
    );
    return `${t('analysis.differsRace', { first })}: ${stations.join(', ')}`;
  }

  return (
    <Card>
      {results.map((result, column) => {
        const { workout } = result;
        const caveat = dotted(
          earlyEnd(result),
          standingAt(result, digests).isDoubtful && t('workout.doubtful'),
          differs[column] && describeDifference(workout),
        );
        return (
          <View key={column} className="flex-row gap-3" testID="compared-workout">
            <Text variant="label" tabular className="min-w-14 pt-0.5">
              {labels[column]}
            </Text>
            <View className="flex-1">
              <Text>{result.name}</Text>
              <Text variant="caption" tone="ink-faint">
                {dotted(
                  namesPeople && people(result.people),
                  moment(result, workout),
                  workout.isEntered && t('workout.entered'),
                  result.isCorrected && t('workout.corrected'),
                )}
              </Text>
              {caveat !== '' && (
                <Text variant="caption" tone="flame-text">
                  {caveat}
                </Text>
              )}
            </View>
            <Text variant="heading" tabular testID="compared-result">
              {outcome(result)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

function Swings({ comparison, labels, newest }: Props & { newest: Result }) {
  const words = useWords();
  const { t, stepLabel, scaling } = words;
  const change = comparison.changes.at(-1);
  const { routine } = newest.workout;
  const describe = (swing: Swing | undefined) =>
    swing
      ? `${swing.step ? stepLabel(swing.step) : t('workout.transitions')} ${formatDifference(swing.seconds)}`
      : t('analysis.nowhere');
  return (
    <HeroCard>
      <Text variant="label" tone="flame-bright">
        {dotted(
          t('analysis.against', { last: inOneLine(labels.at(-1)), first: inOneLine(labels[0]) }),
          isRace(routine) && scaling(routine),
        )}
      </Text>
      {newest.score && (
        <View>
          <Text variant="overline" tone="chalk-soft">
            {t('workout.score')}
          </Text>
          <Text
            variant="dialog"
            tone={change && isGain(change) ? 'gain-bright' : 'chalk'}
            testID="score-change"
          >
            {change ? words.change(change) : DASH}
          </Text>
        </View>
      )}
      {!comparison.hasSwings && !newest.score && (
        <Text tone="chalk" testID="nothing-comparable">
          {t('analysis.nothingComparable')}
        </Text>
      )}
      {comparison.hasSwings &&
        (['won', 'lost'] as const).map(side => (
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
      {comparison.transitions?.some(({ seconds }) => seconds === undefined) && (
        <Text variant="caption" tone="chalk-soft">
          {t('analysis.untimedTransitions')}
        </Text>
      )}
    </HeroCard>
  );
}

function OneWorkout({ comparison: { results }, labels }: Props) {
  const { t } = useWords();
  const [shownColumn, setShownColumn] = useState(String(results.length - 1));
  const shown = results[Number(shownColumn)];
  if (!shown) return null;
  return (
    <>
      <Card title={t('analysis.distribution')}>
        <Choice
          label={t('analysis.shown')}
          options={labels.map((label, column) => ({
            value: String(column),
            label: inOneLine(label),
          }))}
          value={shownColumn}
          onChange={setShownColumn}
        />
        <DistributionPie result={shown} />
      </Card>
      <HeartPanel result={shown} />
    </>
  );
}

function Charts({ comparison }: { comparison: Comparison }) {
  const words = useWords();
  const { t } = words;
  const { results } = comparison;
  const labels = columnLabels(words, results);
  const props = { comparison, labels };
  const newest = results.at(-1);
  const totals = results.map(({ breakdown }) => breakdown.seconds);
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
  const history = useDigests();
  const { comparison, refusal } = compareResults(
    route.params.addresses.flatMap(address => openResult(digestAt(address, history)) ?? []),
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
