import {
  formatDifference,
  formatSeconds,
  type ComparedExercise,
  type ComparedTotal,
  type Comparison,
  type Split,
} from '@tracker/core';
import { Card, Icon, Text, Touchable } from '@tracker/ui';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { TimeBars } from '@/components/charts/TimeBars';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, dotted, useWords } from '@/i18n/words';
import { letterOf } from './letters';

const ROWS_PER_HEADER = 8;

/** The time of a phase that was cut short is no result, and stands in brackets. */
function figureOf(split: Split | undefined): string {
  if (!split?.part) return DASH;
  const time = formatSeconds(split.seconds);
  return split.status === 'cut' ? `(${time})` : time;
}

type CellProps = { figure: string; difference?: number; demand?: string };

function Cell({ figure, difference, demand }: CellProps) {
  return (
    <View className="flex-1" testID="split-cell">
      <Text variant="caption" tabular maxFontSizeMultiplier={1.1}>
        {figure}
      </Text>
      {difference !== undefined && (
        <Text variant="small" tone={difference < 0 ? 'flame-text' : 'ink-faint'} tabular>
          {formatDifference(difference)}
        </Text>
      )}
      {demand !== undefined && (
        <Text variant="small" tone="ink-soft">
          {demand}
        </Text>
      )}
    </View>
  );
}

function ExerciseLine({ exercise, rounds }: { exercise: ComparedExercise; rounds: number }) {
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
              stepLabel(step, { rounds }),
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
              label: letterOf(column),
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
          <Cell key={column} figure={formatSeconds(seconds)} difference={difference} />
        ))}
      </View>
    </View>
  );
}

export function SplitTable({
  comparison: { workouts, rounds, exercises, transitions, net },
}: {
  comparison: Comparison;
}) {
  const { t, between } = useWords();
  const { shown, more } = useGrowingList(exercises);
  const [oldest] = workouts;
  const letters = (
    <View className="flex-row rounded-tile bg-shade py-1">
      {workouts.map(({ id }, column) => (
        <Text key={id} variant="label" className="flex-1 pl-2">
          {letterOf(column)}
        </Text>
      ))}
    </View>
  );
  return (
    <Card title={t('analysis.splits')} caption={t('analysis.splitsHint')}>
      <View>
        {shown.map((exercise, row) => (
          <Fragment key={exercise.key}>
            {row % ROWS_PER_HEADER === 0 && letters}
            <ExerciseLine exercise={exercise} rounds={rounds} />
          </Fragment>
        ))}
        {more}
        {transitions && oldest && (
          <TotalLine label={between(oldest.routine, 'transitions')} total={transitions} />
        )}
        <TotalLine label={`${t('workout.total')} ${t('summary.withoutManual')}`} total={net} />
      </View>
    </Card>
  );
}
