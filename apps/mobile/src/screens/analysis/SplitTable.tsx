import { isAsBefore } from '@tracker/core/plan/steps';
import type { Split } from '@tracker/core/record/breakdown';
import type { ComparedExercise, Comparison } from '@tracker/core/results/compare';
import { compareRepeats } from '@tracker/core/results/repeats';
import { amountIn, type Result } from '@tracker/core/results/result';
import type { Change } from '@tracker/core/results/score';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Icon, Text, Touchable } from '@tracker/ui';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { TimeBars } from '@/components/charts/TimeBars';
import { ChangeText, Difference } from '@/components/workout/Difference';
import { useGrowingList } from '@/hooks/useGrowingList';
import { dotted } from '@/i18n/planWords';
import { DASH, useWords } from '@/i18n/words';
import { inOneLine } from './columnLabels';

const ROWS_PER_HEADER = 8;

/** The time of a phase that was cut short is no result, and stands in brackets. */
function figureOf(split: Split | undefined): string {
  if (!split?.part || split.status === 'unmarked' || split.status === 'skipped') return DASH;
  const time = formatSeconds(split.seconds);
  return split.status === 'cut' ? `(${time})` : time;
}

type CellProps = {
  figure: string;
  difference?: number;
  change?: Change;
  demand?: string;
  testID?: string;
};

/** One text of several lines, since five races make a hundred of these. */
function Cell({ figure, difference, change, demand, testID = 'split-cell' }: CellProps) {
  return (
    <Text
      variant={figure.length > 5 ? 'small' : 'caption'}
      tabular
      maxFontSizeMultiplier={1.1}
      className="flex-1 leading-[17px]"
      testID={testID}
    >
      {(change ?? difference) === undefined ? figure : `${figure}\n`}
      {change ? (
        <ChangeText variant="small" change={change} />
      ) : (
        <Difference variant="small" seconds={difference} />
      )}
      {demand !== undefined && <Text variant="small" tone="ink-soft">{`\n${demand}`}</Text>}
    </Text>
  );
}

type Labels = { labels: readonly string[] };
type TableProps = Labels & { comparison: Comparison };

function Heads({ labels }: Labels) {
  return (
    <View className="-mx-2 flex-row rounded-tile bg-shade px-2 py-1">
      {labels.map((label, column) => (
        <Text key={column} variant="small" className="flex-1">
          {label}
        </Text>
      ))}
    </View>
  );
}

function ExerciseLine({
  exercise,
  results,
  labels,
}: Labels & { exercise: ComparedExercise; results: readonly Result[] }) {
  const { t, stepLabel, stepDemand, target } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const { step, splits, differences, varies } = exercise;
  const isSkipped = splits.every(split => split?.status === 'skipped');
  const hasResult = !step.item.maxUnit && splits.some(split => split?.status === 'done');
  const amounts = results.map(
    (result, column) => splits[column] && amountIn(result, splits[column].step),
  );
  return (
    <View className="border-t border-line">
      <Touchable
        role="button"
        aria-expanded={isOpen}
        disabled={!hasResult}
        testID="compared-exercise"
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 justify-center gap-0.5 py-2 active:opacity-60"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {dotted(
              stepLabel(step),
              isSkipped ? t('workout.skipped') : !varies && !isAsBefore(step) && stepDemand(step),
            )}
          </Text>
          {hasResult && <Icon name={isOpen ? 'collapse' : 'expand'} colour="ink-faint" size={16} />}
        </View>
        {!isSkipped && (
          <View className="flex-row">
            {splits.map((split, column) => (
              <Cell
                key={column}
                figure={amounts[column] ? target(amounts[column]) : figureOf(split)}
                difference={differences[column]}
                demand={varies && split ? stepDemand(split.step) : undefined}
              />
            ))}
          </View>
        )}
      </Touchable>
      {isOpen && (
        <View className="pb-3" testID="chart-exercise">
          <TimeBars
            bars={splits.map((split, column) => ({
              label: labels[column] ?? '',
              seconds: split?.status === 'done' ? split.seconds : undefined,
              figure: figureOf(split),
            }))}
          />
        </View>
      )}
    </View>
  );
}

function TotalLine({ label, cells }: { label: string; cells: readonly CellProps[] }) {
  return (
    <View className="gap-0.5 border-t border-line py-2" testID="compared-total">
      <Text variant="label">{label}</Text>
      <View className="flex-row">
        {cells.map((cell, column) => (
          <Cell key={column} {...cell} />
        ))}
      </View>
    </View>
  );
}

export function RepeatTable({ comparison: { results }, labels }: TableProps) {
  const { t, numberedName, stepDemand } = useWords();
  const rows = compareRepeats(results);
  if (rows.length === 0) return null;
  return (
    <Card title={t('summary.repeats')} caption={t('summary.repeatsHint')}>
      <Heads labels={labels} />
      {rows.map(({ key, step, repeats }) => (
        <View key={key} className="gap-0.5" testID="compared-repeat">
          <Text variant="label">{dotted(numberedName(step), stepDemand(step))}</Text>
          <View className="flex-row">
            {repeats.map((repeat, column) => (
              <Cell
                key={column}
                figure={repeat ? formatSeconds(repeat.averageSeconds) : DASH}
                difference={repeat?.fadeSeconds}
                testID="repeat-cell"
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

export function SplitTable({ comparison, labels }: TableProps) {
  const { results, exercises, transitions, changes } = comparison;
  const { t, outcome } = useWords();
  const { shown, more } = useGrowingList(exercises);

  return (
    <Card
      title={t('analysis.splits')}
      caption={t('analysis.splitsHint', { first: inOneLine(labels[0]) })}
    >
      <View>
        {shown.map((exercise, row) => (
          <Fragment key={exercise.key}>
            {row % ROWS_PER_HEADER === 0 && <Heads labels={labels} />}
            <ExerciseLine exercise={exercise} results={results} labels={labels} />
          </Fragment>
        ))}
        {more}
        {transitions && (
          <TotalLine
            label={t('workout.transitions')}
            cells={transitions.map(({ seconds, difference }) => ({
              figure: seconds === undefined ? DASH : formatSeconds(seconds),
              difference,
            }))}
          />
        )}
        <TotalLine
          label={t('workout.result')}
          cells={results.map((result, column) => ({
            figure: outcome(result),
            change: changes[column],
          }))}
        />
      </View>
    </Card>
  );
}
