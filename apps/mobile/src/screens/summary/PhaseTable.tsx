import {
  breakdownOf,
  formatDifference,
  formatSeconds,
  paceOf,
  splitDifference,
  type Routine,
  type Split,
  type Workout,
} from '@tracker/core';
import { Card, Divider, Meter, Text, ValueRow } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, dotted, useWords } from '@/i18n/words';

type PhaseRowProps = {
  split: Split;
  routine: Routine;
  longestMs: number;
  difference: number | undefined;
  isBestSplit: boolean;
};

function FollowUp({ label, seconds, testID }: { label: string; seconds: number; testID: string }) {
  return (
    <View className="flex-row gap-3 pl-3">
      <Text variant="caption" tone="ink-faint" className="flex-1">
        {label}
      </Text>
      <Text variant="caption" tone="ink-faint" tabular testID={testID}>
        {formatSeconds(seconds)}
      </Text>
    </View>
  );
}

function PhaseRow({ split, routine, longestMs, difference, isBestSplit }: PhaseRowProps) {
  const { t, stepLabel, stepDemand } = useWords();
  const { step, status, seconds, transition } = split;
  if (step.kind === 'rest')
    return <FollowUp label={t('workout.rest')} seconds={seconds} testID="rest-time" />;
  const pace = paceOf(split);
  const detail = dotted(
    status !== 'done' && t(`workout.${status}`),
    status !== 'skipped' && stepDemand(step),
    pace !== undefined && t('summary.pace', { pace: formatSeconds(pace) }),
    isBestSplit && t('summary.bestSplit'),
  );
  const tone = split.phase ? 'ink' : 'ink-faint';
  return (
    <View className="gap-1.5" testID="phase-row">
      <View className="flex-row items-baseline gap-3">
        <View className="flex-1">
          <Text tone={tone}>{stepLabel(step, routine)}</Text>
          {detail !== '' && (
            <Text variant="caption" tone="ink-faint">
              {detail}
            </Text>
          )}
        </View>
        {difference !== undefined && (
          <Text
            variant="label"
            tone={difference < 0 ? 'flame-text' : 'ink-faint'}
            tabular
            testID="phase-difference"
          >
            {formatDifference(difference)}
          </Text>
        )}
        <Text variant="heading" tone={tone} tabular testID="phase-time">
          {status === 'notReached' ? DASH : formatSeconds(seconds)}
        </Text>
      </View>
      {split.phase && <Meter share={split.ms / longestMs} isAccent={step.kind !== 'run'} />}
      {transition && (
        <FollowUp
          label={dotted(
            t(routine.mode === 'circuit' ? 'workout.valueEntry' : 'workout.transition'),
            transition.isDetectedPause && t('workout.detected'),
          )}
          seconds={transition.seconds}
          testID="transition-time"
        />
      )}
    </View>
  );
}

export function PhaseTable({
  workout,
  best,
  bestSplits,
}: {
  workout: Workout;
  best: Workout | undefined;
  bestSplits: readonly Split[];
}) {
  const { t } = useTranslation();
  const { splits, seconds } = breakdownOf(workout);
  const { shown, more } = useGrowingList(
    splits.filter(split => split.phase ?? split.step.kind !== 'rest'),
  );
  const longestMs = splits.reduce((longest, { ms }) => Math.max(longest, ms), 0);
  return (
    <Card title={t('summary.phases')} caption={best && t('summary.phasesAgainstBest')}>
      {shown.map(split => (
        <PhaseRow
          key={split.step.index}
          split={split}
          routine={workout.routine}
          longestMs={longestMs}
          isBestSplit={bestSplits.includes(split)}
          difference={best && splitDifference(split, best)}
        />
      ))}
      {more}
      <Divider />
      {seconds.manual > 0 && (
        <ValueRow label={t('workout.manual')} value={formatSeconds(seconds.manual)} />
      )}
      <ValueRow label={t('workout.total')} value={formatSeconds(seconds.total)} />
    </Card>
  );
}
