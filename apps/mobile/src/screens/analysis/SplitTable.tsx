import { isAsBefore } from '@tracker/core/plan/steps';
import type { Split } from '@tracker/core/record/breakdown';
import type { ComparedExercise, Comparison } from '@tracker/core/results/compare';
import { compareRepeats, hasFade } from '@tracker/core/results/repeats';
import { amountIn, type Result } from '@tracker/core/results/result';

import { formatSeconds } from '@tracker/core/seconds';
import { Card, Text, Touchable } from '@tracker/ui';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChartWidth } from '@/components/charts/layout';
import { TimeBars } from '@/components/charts/TimeBars';
import { Difference } from '@/components/workout/Difference';
import { useGrowingList } from '@/hooks/useGrowingList';

import { DASH, useWords } from '@/i18n/words';
import { inOneLine } from './columnLabels';

const ROWS_PER_HEADER = 8;
const ROW_CLASS = 'min-h-11 justify-center border-b border-line py-1';

/** The time of a phase that was cut short is no result, and stands in brackets. */
function figureOf(split: Split | undefined): string {
  if (!split?.part || split.status === 'unmarked' || split.status === 'skipped') return DASH;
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
      className="flex-1 text-right leading-[17px]"
      testID={testID}
    >
      {difference === undefined ? figure : `${figure}\n`}
      <Difference variant="small" seconds={difference} />
      {demand !== undefined && <Text variant="small" tone="ink-soft">{`\n${demand}`}</Text>}
    </Text>
  );
}

const COLUMN_WIDTH = 56;
const LEAST_NAME_WIDTH = 110;

type LineProps = { columns: number; name?: string; detail?: string; children: ReactNode };

/** A name and its cells: in one row where both fit, and otherwise the name above. */
function Line({ columns, name, detail, children }: LineProps) {
  const width = columns * COLUMN_WIDTH;
  const isOneRow = useChartWidth() - width >= LEAST_NAME_WIDTH;
  return (
    <View className={isOneRow ? 'flex-row items-center' : 'gap-0.5'}>
      {(isOneRow || name !== undefined) && (
        <Text variant="label" className={isOneRow ? 'flex-1' : ''}>
          {name}
          {detail ? (
            <Text variant="caption" tone="ink-faint">
              {(isOneRow ? '\n' : ' · ') + detail}
            </Text>
          ) : null}
        </Text>
      )}
      <View className="flex-row" style={isOneRow && { width }}>
        {children}
      </View>
    </View>
  );
}

type Labels = { labels: readonly string[] };
type TableProps = Labels & { comparison: Comparison };

function Heads({ labels }: Labels) {
  return (
    <View className="-mx-2 rounded-tile bg-shade px-2 py-1">
      <Line columns={labels.length}>
        {labels.map((label, column) => (
          <Text key={column} variant="small" className="flex-1 text-right">
            {label}
          </Text>
        ))}
      </Line>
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
    <>
      <Touchable
        role="button"
        aria-expanded={isOpen}
        disabled={!hasResult}
        testID="compared-exercise"
        onPress={() => setIsOpen(!isOpen)}
        className={`${ROW_CLASS} active:opacity-60`}
      >
        <Line
          columns={labels.length}
          name={stepLabel(step)}
          detail={
            isSkipped
              ? t('workout.skipped')
              : varies || isAsBefore(step)
                ? undefined
                : stepDemand(step)
          }
        >
          {!isSkipped &&
            splits.map((split, column) => (
              <Cell
                key={column}
                figure={amounts[column] ? target(amounts[column]) : figureOf(split)}
                difference={differences[column]}
                demand={varies && split ? stepDemand(split.step) : undefined}
              />
            ))}
        </Line>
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
    </>
  );
}

export function RepeatTable({ comparison: { results }, labels }: TableProps) {
  const { t, numberedName, stepDemand } = useWords();
  const rows = compareRepeats(results);
  if (!hasFade(rows.flatMap(({ repeats }) => repeats))) return null;
  return (
    <Card title={t('summary.repeats')} caption={t('summary.repeatsHint')}>
      <View>
        <Heads labels={labels} />
        {rows.map(({ key, step, repeats }) => (
          <View key={key} className={ROW_CLASS} testID="compared-repeat">
            <Line columns={labels.length} name={numberedName(step)} detail={stepDemand(step)}>
              {repeats.map((repeat, column) => (
                <Cell
                  key={column}
                  figure={repeat ? formatSeconds(repeat.averageSeconds) : DASH}
                  difference={repeat?.fadeSeconds}
                  testID="repeat-cell"
                />
              ))}
            </Line>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function SplitTable({ comparison, labels }: TableProps) {
  const { results, exercises, transitions } = comparison;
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
            <ExerciseLine exercise={exercise} results={results} labels={labels} />
          </Fragment>
        ))}
        {more}
        {transitions?.some(({ seconds }) => seconds !== undefined) && (
          <View className={ROW_CLASS} testID="compared-total">
            <Line columns={labels.length} name={t('workout.transitions')}>
              {transitions.map(({ seconds, difference }, column) => (
                <Cell
                  key={column}
                  figure={seconds === undefined ? DASH : formatSeconds(seconds)}
                  difference={difference}
                />
              ))}
            </Line>
          </View>
        )}
      </View>
    </Card>
  );
}
