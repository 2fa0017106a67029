import {
  breakdownOf,
  differencesOf,
  formatSeconds,
  intervalFigures,
  paceOf,
  rulesOf,
  type Reference,
  type Split,
  type Workout,
} from '@tracker/core';
import { Card, Disclosure, Divider, Meter, Text, Touchable, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { Difference } from '@/components/workout/Difference';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, dotted, useWords, type Words } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';

type PhaseRowProps = {
  split: Split;
  workout: Workout;
  longestMs: number;
  reference: Reference | undefined;
  isBestSplit: boolean;
};

type FollowUpProps = {
  kind: 'rest' | 'transition';
  label: string;
  seconds: number;
  difference?: number;
};

function FollowUp({ kind, label, seconds, difference }: FollowUpProps) {
  return (
    <View className="flex-row items-baseline gap-3 pl-3 pr-5">
      <Text variant="caption" tone="ink-faint" className="flex-1">
        {label}
      </Text>
      <Difference variant="caption" seconds={difference} testID={`${kind}-difference`} />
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
  workout,
  difference,
}: Pick<PhaseRowProps, 'split' | 'workout'> & { difference?: number }) {
  const { between } = useWords();
  if (workout.isEntered || (!transition && difference === undefined)) return null;
  return (
    <FollowUp
      kind="transition"
      label={between(workout.routine, 'transition')}
      seconds={transition?.seconds ?? 0}
      difference={difference}
    />
  );
}

function describeSplit({ t, stepDemand }: Words, split: Split, { splitPlan }: Workout): string {
  const { step, status } = split;
  const pace = paceOf(split);
  const [planned = 0] = splitPlan?.splits[step.index] ?? [];
  return dotted(
    status !== 'done' && t(`workout.${status}`),
    status !== 'skipped' && stepDemand(step),
    pace !== undefined && t('summary.pace', { pace: formatSeconds(pace) }),
    planned > 0 && `${t('goal.short')} ${formatSeconds(planned)}`,
  );
}

function PhaseRow({ split, workout, longestMs, reference, isBestSplit }: PhaseRowProps) {
  const words = useWords();
  const { t, stepLabel } = words;
  const navigation = useAppNavigation();
  const { routine } = workout;
  const { step, status, seconds } = split;
  if (step.kind === 'rest')
    return <FollowUp kind="rest" label={t('workout.rest')} seconds={seconds} />;
  const differences = reference ? differencesOf(split, reference) : {};
  const detail = dotted(
    describeSplit(words, split, workout),
    isBestSplit && t('summary.bestSplit'),
  );
  const tone = split.part ? 'ink' : 'ink-faint';
  const hasTrend = status === 'done' && !rulesOf(routine).isCountdown;
  return (
    <View className="gap-1" testID="phase-row">
      <Touchable
        role={hasTrend ? 'button' : undefined}
        disabled={!hasTrend}
        accessibilityHint={hasTrend ? t('trend.open') : undefined}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
        onPress={() => navigation.navigate('Trend', { workoutId: workout.id, stepId: step.id })}
      >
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
        <Text aria-hidden variant="heading" tone="ink-faint" className="-ml-1 w-3">
          {hasTrend ? '›' : ''}
        </Text>
      </Touchable>
      {split.part && <Meter share={split.ms / longestMs} isAccent={step.kind !== 'run'} />}
      <TransitionRow split={split} workout={workout} difference={differences.transition} />
    </View>
  );
}

type PhaseTableProps = {
  workout: Workout;
  reference: Reference | undefined;
  bestSplits: readonly Split[];
};

function PhaseRows({ workout, reference, bestSplits }: PhaseTableProps) {
  const { t } = useWords();
  const { splits, seconds } = breakdownOf(workout);
  const { shown, more } = useGrowingList(
    splits.filter(split => split.part ?? split.step.kind !== 'rest'),
  );
  const longestMs = splits.reduce((longest, { ms }) => Math.max(longest, ms), 0);
  return (
    <>
      <View className="gap-1.5">
        {shown.map(split => (
          <PhaseRow
            key={split.step.index}
            split={split}
            workout={workout}
            longestMs={longestMs}
            isBestSplit={bestSplits.includes(split)}
            reference={reference}
          />
        ))}
      </View>
      {more}
      <Divider />
      {workout.isEntered && (
        <ValueRow label={t('workout.transitions')} value={formatSeconds(seconds.transition)} />
      )}
      {seconds.manual > 0 && (
        <ValueRow label={t('workout.manual')} value={formatSeconds(seconds.manual)} />
      )}
      <ValueRow label={t('workout.total')} value={formatSeconds(seconds.total)} />
    </>
  );
}

/** Where an interval's rounds went as planned, its rows are all alike and start folded. */
export function PhaseTable(props: PhaseTableProps) {
  const { t } = useWords();
  const { workout, reference } = props;
  const { routine } = workout;
  const isRepetitive =
    rulesOf(routine).isCountdown && routine.rounds > 1 && intervalFigures(workout).isAsPlanned;
  return isRepetitive ? (
    <Disclosure title={t('summary.everyPhase')} testID="summary-phases">
      <PhaseRows {...props} />
    </Disclosure>
  ) : (
    <Card title={t('summary.phases')} caption={reference && t(`summary.${reference.kind}Phases`)}>
      <PhaseRows {...props} />
    </Card>
  );
}
