import type { Split } from '@tracker/core/record/breakdown';
import type { ComparedExercise, ComparedTotal, Comparison } from '@tracker/core/results/compare';
import { compareRepeats } from '@tracker/core/results/repeats';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Icon, Text, Touchable } from '@tracker/ui';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { TimeBars } from '@/components/charts/TimeBars';
import { Difference } from '@/components/workout/Difference';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, dotted, useWords } from '@/i18n/words';
import { inOneLine } from './columnLabels';

const ROWS_PER_HEADER = 8;

/** The time of a phase that was cut short is no result, and stands in brackets. */
function figureOf(split: Split | undefined): string {
  if (!split?.part || split.status === 'unmarked') return DASH;
  const time = formatSeconds(split.seconds);
  return split.status === 'cut' ? `(${time})` : time;
}

type CellProps = { figure: string; difference?: number; demand?: string; testID?: string };

/** One text of several lines, since five races make a hundred of these. */
function Cell({ figure, difference, demand, testID = 'split-cell' }: CellProps) {
  return (
    <Text
      variant={figure.length > 5 ? 'small' : 'caption'}
      tabular
      maxFontSizeMultiplier={1.1}
      className="flex-1 leading-[17px]"
      testID={testID}
    >
      {difference === undefined ? figure : `${figure}\n`}
      <Difference variant="small" seconds={difference} />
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
  rounds,
  labels,
}: Labels & { exercise: ComparedExercise; rounds: number }) {
  const { t, stepLabel, stepDemand } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const { step, splits, differences, varies } = exercise;
  const isSkipped = splits.every(split => split?.status === 'skipped');
  const hasResult = splits.some(split => split?.status === 'done');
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
              stepLabel(step, rounds),
              isSkipped ? t('workout.skipped') : !varies && stepDemand(step),
            )}
          </Text>
          {hasResult && <Icon name={isOpen ? 'collapse' : 'expand'} colour="ink-faint" size={16} />}
        </View>
        {!isSkipped && (
          <View className="flex-row">
            {splits.map((split, column) => (
              <Cell
                key={column}
                figure={figureOf(split)}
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

function TotalLine({ label, total }: { label: string; total: ComparedTotal }) {
  return (
    <View className="gap-0.5 border-t border-line py-2" testID="compared-total">
      <Text variant="label">{label}</Text>
      <View className="flex-row">
        {total.map(({ seconds, difference }, column) => (
          <Cell
            key={column}
            figure={seconds === undefined ? DASH : formatSeconds(seconds)}
            difference={difference}
          />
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
  const { rounds, exercises, transitions, counted } = comparison;
  const { t } = useWords();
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
            <ExerciseLine exercise={exercise} rounds={rounds} labels={labels} />
          </Fragment>
        ))}
        {more}
        {transitions && <TotalLine label={t('workout.transitions')} total={transitions} />}
        <TotalLine label={t('workout.result')} total={counted} />
      </View>
    </Card>
  );
}
