import {
  breakdownOf,
  differencesOf,
  formatDifference,
  formatSeconds,
  paceOf,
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
  best: Workout | undefined;
  isBestSplit: boolean;
};

function Difference({ seconds, testID }: { seconds: number | undefined; testID: string }) {
  if (seconds === undefined) return null;
  return (
    <Text variant="label" tone={seconds < 0 ? 'flame-text' : 'ink-faint'} tabular testID={testID}>
      {formatDifference(seconds)}
    </Text>
  );
}

type FollowUpProps = {
  kind: 'rest' | 'transition';
  label: string;
  seconds: number;
  difference?: number;
};

function FollowUp({ kind, label, seconds, difference }: FollowUpProps) {
  return (
    <View className="flex-row items-baseline gap-3 pl-3">
      <Text variant="caption" tone="ink-faint" className="flex-1">
        {label}
      </Text>
      <Difference seconds={difference} testID={`${kind}-difference`} />
      <Text
        variant="caption"
        tone="ink-faint"
        tabular
        testID={`${kind}-time`}
        className="min-w-9 text-right"
      >
        {formatSeconds(seconds)}
      </Text>
    </View>
  );
}

/** Also where only the best had one, so that the differences add up. */
function TransitionRow({
  split: { transition },
  routine,
  difference,
}: Pick<PhaseRowProps, 'split' | 'routine'> & { difference?: number }) {
  const { t, between } = useWords();
  if (!transition && difference === undefined) return null;
  return (
    <FollowUp
      kind="transition"
      label={dotted(
        between(routine, 'transition'),
        transition?.isDetectedPause && t('workout.detected'),
      )}
      seconds={transition?.seconds ?? 0}
      difference={difference}
    />
  );
}

function PhaseRow({ split, routine, longestMs, best, isBestSplit }: PhaseRowProps) {
  const { t, stepLabel, stepDemand } = useWords();
  const { step, status, seconds } = split;
  if (step.kind === 'rest')
    return <FollowUp kind="rest" label={t('workout.rest')} seconds={seconds} />;
  const differences = best ? differencesOf(split, best) : {};
  const pace = paceOf(split);
  const detail = dotted(
    status !== 'done' && t(`workout.${status}`),
    status !== 'skipped' && stepDemand(step),
    pace !== undefined && t('summary.pace', { pace: formatSeconds(pace) }),
    isBestSplit && t('summary.bestSplit'),
  );
  const tone = split.part ? 'ink' : 'ink-faint';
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
        <Difference seconds={differences.phase} testID="phase-difference" />
        <Text variant="heading" tone={tone} tabular testID="phase-time">
          {status === 'notReached' ? DASH : formatSeconds(seconds)}
        </Text>
      </View>
      {split.part && <Meter share={split.ms / longestMs} isAccent={step.kind !== 'run'} />}
      <TransitionRow split={split} routine={routine} difference={differences.transition} />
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
    splits.filter(split => split.part ?? split.step.kind !== 'rest'),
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
          best={best}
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
