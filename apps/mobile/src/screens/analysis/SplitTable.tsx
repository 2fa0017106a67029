import {
  formatDifference,
  formatSeconds,
  hasTransitions,
  type ComparedExercise,
  type ComparedTotal,
  type Comparison,
  type Split,
} from '@tracker/core';
import { Card, Icon, Text } from '@tracker/ui';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { TimeBars } from '@/components/charts/TimeBars';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, dotted, useWords } from '@/i18n/words';
import { letterOf } from './letters';

const ROWS_PER_HEADER = 8;

const timeOf = (split: Split | undefined) => (split?.phase ? split.seconds : undefined);

type CellProps = { seconds: number | undefined; difference?: number; isCut?: boolean };

function Cell({ seconds, difference, isCut }: CellProps) {
  const time = seconds === undefined ? DASH : formatSeconds(seconds);
  return (
    <View className="flex-1" testID="split-cell">
      <Text variant="caption" tabular maxFontSizeMultiplier={1.1}>
        {isCut ? `(${time})` : time}
      </Text>
      {difference !== undefined && (
        <Text variant="small" tone={difference < 0 ? 'flame-text' : 'ink-faint'} tabular>
          {formatDifference(difference)}
        </Text>
      )}
    </View>
  );
}

function ExerciseLine({ exercise, rounds }: { exercise: ComparedExercise; rounds: number }) {
  const { t, stepLabel } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const { step, splits, differences } = exercise;
  const isSkipped = splits.every(split => split?.status === 'skipped');
  return (
    <View className="border-t border-line">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        testID="compared-exercise"
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 justify-center gap-0.5 py-2 active:opacity-60"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {dotted(stepLabel(step, { rounds }), isSkipped && t('workout.skipped'))}
          </Text>
          <Icon name={isOpen ? 'collapse' : 'expand'} colour="ink-faint" size={16} />
        </View>
        {!isSkipped && (
          <View className="flex-row">
            {splits.map((split, column) => (
              <Cell
                key={column}
                seconds={timeOf(split)}
                difference={differences[column]}
                isCut={split?.status === 'cut'}
              />
            ))}
          </View>
        )}
      </Pressable>
      {isOpen && (
        <View className="pb-3" testID="chart-exercise">
          <TimeBars
            bars={splits.map((split, column) => ({
              label: letterOf(column),
              seconds: timeOf(split),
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
        {total.map((cell, column) => (
          <Cell key={column} {...cell} />
        ))}
      </View>
    </View>
  );
}

export function SplitTable({
  comparison: { workouts, exercises, transitions, net },
}: {
  comparison: Comparison;
}) {
  const { t } = useTranslation();
  const { shown, more } = useGrowingList(exercises);
  const rounds = Math.max(...workouts.map(({ routine }) => routine.rounds));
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
        {workouts.some(({ routine }) => hasTransitions(routine)) && (
          <TotalLine label={t('workout.transitions')} total={transitions} />
        )}
        <TotalLine label={`${t('workout.total')} ${t('summary.withoutManual')}`} total={net} />
      </View>
    </Card>
  );
}
