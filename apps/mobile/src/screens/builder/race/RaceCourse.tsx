import {
  RACE_BASE_RULE,
  readNumber,
  scaleTarget,
  sum,
  VALUE_RULE,
  type Draft,
  type DraftRow,
} from '@tracker/core';
import { Card, Text } from '@tracker/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DASH, dotted, useWords } from '@/i18n/words';
import type { DraftStore } from '../draftStore';

/** Undefined while the base cannot be read. */
function scaledValue(row: DraftRow, draft: Draft): number | undefined {
  const base = readNumber(row.target, RACE_BASE_RULE).value;
  return base && scaleTarget(base, row.kind, draft);
}

const CoursePhase = memo(function CoursePhase({
  row,
  number,
  value,
}: {
  row: DraftRow;
  number: number;
  value: number | undefined;
}) {
  const { t, target, load, exerciseName } = useWords();
  const isRun = row.kind === 'run';
  const loadText = load({ slot: row.slot, loadKg: readNumber(row.load, VALUE_RULE).value });
  return (
    <View
      className={`justify-center px-2 py-1 ${isRun ? 'w-[35%]' : 'w-[64%] grow'} ${number % 2 === 1 ? 'bg-shade' : ''}`}
    >
      <Text variant="caption" tone="ink-soft">
        {isRun ? `${exerciseName(row)} ${number}` : dotted(exerciseName(row), loadText)}
      </Text>
      <Text
        variant="label"
        tone={value === 0 ? 'ink-faint' : 'ink'}
        tabular
        testID={`race-${row.kind}-target`}
      >
        {value === undefined
          ? DASH
          : value === 0
            ? t('workout.skipped')
            : target({ value, unit: row.unit })}
      </Text>
    </View>
  );
});

/** All 16 phases as they are scaled now: each run beside the station that follows it. */
export function RaceCourse({ store }: { store: DraftStore }) {
  const draft = useStore(store, state => state.draft);
  const { t, number } = useWords();
  const phases = draft.rows.map(row => ({ row, value: scaledValue(row, draft) }));
  const meters = sum(phases.map(({ row, value = 0 }) => (row.kind === 'run' ? value : 0)));
  return (
    <Card
      title={t('race.course')}
      caption={t('race.running', { distance: `${number(meters / 1000)} km` })}
    >
      <View className="flex-row flex-wrap overflow-hidden rounded-tile">
        {phases.map((phase, index) => (
          <CoursePhase key={phase.row.id} number={Math.floor(index / 2) + 1} {...phase} />
        ))}
      </View>
    </Card>
  );
}
