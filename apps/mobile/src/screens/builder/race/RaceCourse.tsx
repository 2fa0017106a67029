import {
  RACE_BASE_RULE,
  readNumber,
  scaleTarget,
  sum,
  VALUE_RULE,
  type Draft,
} from '@tracker/core';
import { Card, Text } from '@tracker/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { DASH, dotted, useWords } from '@/i18n/words';

type CourseRowProps = { name: string; target: string; isRun: boolean; isSkipped: boolean };

const CourseRow = memo(function CourseRow({ name, target, isRun, isSkipped }: CourseRowProps) {
  const tone = isSkipped ? 'ink-faint' : 'ink';
  return (
    <View
      className={`flex-row items-baseline gap-3 rounded-tile px-2 py-1.5 ${isRun ? '' : 'bg-field'}`}
    >
      <Text variant="label" tone={tone} className="flex-1">
        {name}
      </Text>
      <Text
        variant="label"
        tone={tone}
        tabular
        testID={isRun ? 'race-run-target' : 'race-station-target'}
      >
        {target}
      </Text>
    </View>
  );
});

/** All 16 phases as they are scaled now. A base that cannot be read shows a dash. */
export function RaceCourse({ draft }: { draft: Draft }) {
  const { t, target, load, number, exerciseName } = useWords();
  const phases = draft.rows.map(row => {
    const base = readNumber(row.target, RACE_BASE_RULE).value;
    return { row, value: base && scaleTarget(base, row.kind, draft) };
  });
  const meters = sum(phases.map(({ row, value = 0 }) => (row.kind === 'run' ? value : 0)));
  return (
    <Card
      title={t('race.course')}
      caption={t('race.running', { distance: `${number(meters / 1000)} km` })}
    >
      <View className="-mx-2">
        {phases.map(({ row, value }, index) => {
          const isRun = row.kind === 'run';
          const loadText = load({ slot: row.slot, loadKg: readNumber(row.load, VALUE_RULE).value });
          return (
            <CourseRow
              key={row.id}
              name={
                isRun
                  ? `${exerciseName(row)} ${index / 2 + 1}`
                  : dotted(exerciseName(row), loadText)
              }
              target={
                value === undefined
                  ? DASH
                  : value === 0
                    ? t('workout.skipped')
                    : target({ value, unit: row.unit })
              }
              isRun={isRun}
              isSkipped={value === 0}
            />
          );
        })}
      </View>
    </Card>
  );
}
