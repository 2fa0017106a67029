import type { Workout } from '@tracker/core/formats/schemas';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { standingAt } from '@tracker/core/results/bests';
import { compareResults, stationsUnlike, type Comparison } from '@tracker/core/results/compare';
import { digestAt } from '@tracker/core/results/digest';
import type { Result } from '@tracker/core/results/result';
import { isGain } from '@tracker/core/results/score';
import { formatDifference } from '@tracker/core/seconds';
import { Button, Card, Choice, EmptyBox, HeroCard, Text } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useChartWidth } from '@/components/charts/layout';
import { TimeBars } from '@/components/charts/TimeBars';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { ChangeText } from '@/components/workout/Difference';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { Caveat } from '@/components/workout/RowParts';
import { useDigests } from '@/hooks/useDigests';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { openResult } from '@/stores/history';
import { columnLabels, inOneLine } from './columnLabels';
import { DistributionPie } from './DistributionPie';
import { RepeatTable, SplitTable } from './SplitTable';

type Props = { comparison: Comparison; labels: readonly string[] };

function Entrants({ comparison: { results, differs, changes }, labels }: Props) {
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
              <Caveat>{caveat}</Caveat>
            </View>
            <View className="items-end">
              <Text variant="heading" tabular testID="compared-result">
                {outcome(result)}
              </Text>
              {results.length > 2 && (
                <ChangeText variant="caption" change={changes[column]} testID="compared-change" />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

function Swing({ side, swing }: { side: 'won' | 'lost'; swing: Comparison['won'] }) {
  const { t, stepLabel } = useWords();
  if (!swing) return null;
  return (
    <View className="shrink grow basis-32">
      <Text variant="overline" tone="chalk-soft">
        {t(`analysis.${side}`)}
      </Text>
      <Text tone={side === 'won' ? 'gain-bright' : 'chalk'} testID={`time-${side}`}>
        {`${swing.step ? stepLabel(swing.step) : t('workout.transitions')} ${formatDifference(swing.seconds)}`}
      </Text>
    </View>
  );
}

/** The newest against the oldest: by how much, and where. */
function Verdict({ comparison, labels, newest }: Props & { newest: Result }) {
  const words = useWords();
  const { t } = words;
  const { changes, won, lost, hasSwings, transitions } = comparison;
  const change = changes.at(-1);
  const { routine } = newest.workout;
  const notes = [
    !change && hasSwings && t('analysis.noOverall'),
    transitions?.some(({ seconds }) => seconds === undefined) && t('analysis.untimedTransitions'),
  ].filter(Boolean);
  return (
    <HeroCard>
      <View>
        <Text variant="label" tone="flame-bright">
          {dotted(
            t('analysis.against', { last: inOneLine(labels.at(-1)), first: inOneLine(labels[0]) }),
            isRace(routine) && t('workout.shortScaling', routine),
          )}
        </Text>
        {change && (
          <Text
            variant="display"
            tone={isGain(change) ? 'gain-bright' : 'chalk'}
            testID="overall-change"
          >
            {words.change(change)}
          </Text>
        )}
      </View>
      {(won ?? lost) && (
        <View className="flex-row flex-wrap gap-3">
          <Swing side="won" swing={won} />
          <Swing side="lost" swing={lost} />
        </View>
      )}
      {!hasSwings && !change && (
        <Text tone="chalk" testID="nothing-comparable">
          {t('analysis.nothingComparable')}
        </Text>
      )}
      {notes.length > 0 && (
        <Text variant="caption" tone="chalk-soft">
          {notes.join('\n')}
        </Text>
      )}
    </HeroCard>
  );
}

/** What a chart needs for two bars with their times. */
const LEAST_CHART_WIDTH = 130;
const CHART_GAP = 28;

function TotalCharts({ comparison: { results }, labels }: Props) {
  const { t } = useWords();
  const halfWidth = (useChartWidth() - CHART_GAP) / 2;
  const width = results.length === 2 && halfWidth >= LEAST_CHART_WIDTH ? halfWidth : undefined;
  const totals = results.map(({ breakdown }, column) => ({
    ...breakdown.seconds,
    label: labels[column] ?? '',
  }));
  return (
    <Card>
      <View className={width ? 'flex-row justify-between' : 'gap-4'}>
        <View className="gap-2" style={{ width }} testID="chart-total">
          <Text variant="label" role="heading">
            {t('analysis.totalTime')}
          </Text>
          <TimeBars
            width={width}
            bars={totals.map(({ label, total }) => ({ label, seconds: total }))}
          />
        </View>
        <View className="gap-2" style={{ width }} testID="chart-active">
          <Text variant="label" role="heading">
            {t('analysis.activeAndPause')}
          </Text>
          <TimeBars
            width={width}
            bars={totals.map(({ label, total, active }) => ({
              label,
              seconds: active,
              stacked: total - active,
            }))}
            legend={{ lower: t('workout.active'), upper: t('workout.pause') }}
          />
        </View>
      </View>
    </Card>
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
  const { results } = comparison;
  const labels = columnLabels(words, results);
  const props = { comparison, labels };
  const newest = results.at(-1);
  return (
    <>
      {newest && <Verdict {...props} newest={newest} />}
      <Entrants {...props} />
      <TotalCharts {...props} />
      {newest && !isRace(newest.workout.routine) && <RepeatTable {...props} />}
      <SplitTable {...props} />
      <OneWorkout {...props} />
    </>
  );
}

export function ComparisonScreen({ route, navigation }: ScreenProps<'Comparison'>) {
  const { t } = useWords();
  const history = useDigests();
  const { comparison, refusal } = compareResults(
    route.params.addresses.flatMap(address => openResult(digestAt(address, history)) ?? []),
  );
  const action = (
    <Button
      size="small"
      look="light"
      label={t('analysis.others')}
      accessibilityHint={t('analysis.othersHint')}
      testID="comparison-change"
      onPress={() => navigation.popTo('Tabs', { screen: 'Analysis', params: { ...route.params } })}
    />
  );
  return (
    <PushedScreen title={t('analysis.title')} action={action}>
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
