import {
  derivedFrom,
  RACE_BASE_RULE,
  readNumber,
  scaleTarget,
  sum,
  VALUE_RULE,
  type Draft,
  type DraftRow,
} from '@tracker/core';
import { Card, Text } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DASH, dotted, useWords } from '@/i18n/words';
import type { DraftStore } from '../draftStore';

const baseOf = derivedFrom((row: DraftRow) => readNumber(row.target, RACE_BASE_RULE));

/** Undefined while the base cannot be read. */
function scaledValue(row: DraftRow, draft: Draft): number | undefined {
  const base = baseOf(row).value;
  return base && scaleTarget(base, row.kind, draft);
}

type PhaseProps = { store: DraftStore; row: DraftRow };

/** A leaf, so that a slider step renders only the figures that it changes. */
function ScaledTarget({ store, row }: PhaseProps) {
  const { t, target } = useWords();
  const value = useStore(store, ({ draft }) => scaledValue(row, draft));
  return (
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
  );
}

function RunningDistance({ store }: { store: DraftStore }) {
  const { t, number } = useWords();
  const meters = useStore(store, ({ draft }) =>
    sum(draft.rows.map(row => (row.kind === 'run' && scaledValue(row, draft)) || 0)),
  );
  return (
    <Text variant="label" tone="flame-text">
      {t('race.running', { distance: `${number(meters / 1000)} km` })}
    </Text>
  );
}

function CoursePhase({ store, row, number }: PhaseProps & { number: number }) {
  const { load, exerciseName } = useWords();
  const isRun = row.kind === 'run';
  const loadText = load({ slot: row.slot, loadKg: readNumber(row.load, VALUE_RULE).value });
  return (
    <View
      className={`justify-center px-2 py-1 ${isRun ? 'w-[35%]' : 'w-[64%] grow'} ${number % 2 === 1 ? 'bg-shade' : ''}`}
    >
      <Text variant="caption" tone="ink-soft">
        {isRun ? `${exerciseName(row)} ${number}` : dotted(exerciseName(row), loadText)}
      </Text>
      <ScaledTarget store={store} row={row} />
    </View>
  );
}

/** All 16 phases as they are scaled now: each run beside the station that follows it. */
export function RaceCourse({ store }: { store: DraftStore }) {
  const { t } = useTranslation();
  const rows = useStore(store, ({ draft }) => draft.rows);
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" role="heading">
          {t('race.course')}
        </Text>
        <RunningDistance store={store} />
      </View>
      <View className="flex-row flex-wrap overflow-hidden rounded-tile">
        {rows.map((row, index) => (
          <CoursePhase key={row.id} store={store} row={row} number={Math.floor(index / 2) + 1} />
        ))}
      </View>
    </Card>
  );
}
