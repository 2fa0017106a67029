import { fixedLengthMs, roundsOf } from '@tracker/core/plan/routine';
import { isComparable, type Split } from '@tracker/core/record/breakdown';
import { intervalFigures } from '@tracker/core/results/intervals';
import { paceOf } from '@tracker/core/results/pace';
import { differencesOf, transitionsAgainst, type Reference } from '@tracker/core/results/reference';
import { secondsWithGroup, type Result } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Disclosure, Divider, Meter, Text, Touchable, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { Difference } from '@/components/workout/Difference';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, dotted, useWords, type Words } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';

type PhaseRowProps = {
  split: Split;
  result: Result;
  longestMs: number;
  reference: Reference | undefined;
  isBestSplit: boolean;
};

type FollowUpProps = {
  kind: 'rest' | 'transition' | 'transitions';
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

function TransitionRow({
  split: { transition },
  result,
  difference,
}: Pick<PhaseRowProps, 'split' | 'result'> & { difference?: number }) {
  const { t } = useWords();
  if (result.workout.isEntered || !transition) return null;
  return (
    <FollowUp
      kind="transition"
      label={t(`workout.${transition.kind}`)}
      seconds={transition.seconds}
      difference={difference}
    />
  );
}

function describeSplit({ t, stepDemand }: Words, split: Split, { splitPlan }: Result): string {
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

function PhaseRow({ split, result, longestMs, reference, isBestSplit }: PhaseRowProps) {
  const words = useWords();
  const { t, stepLabel } = words;
  const navigation = useAppNavigation();
  const { workoutId, personId } = result;
  const { step, status, seconds } = split;
  if (step.kind === 'rest')
    return <FollowUp kind="rest" label={t('workout.rest')} seconds={seconds} />;
  const differences = reference ? differencesOf(split, result, reference) : {};
  const detail = dotted(describeSplit(words, split, result), isBestSplit && t('summary.bestSplit'));
  const tone = split.part ? 'ink' : 'ink-faint';
  const hasTrend = isComparable(split);
  return (
    <View className="gap-1" testID="phase-row">
      <Touchable
        role={hasTrend ? 'button' : undefined}
        disabled={!hasTrend}
        accessibilityHint={hasTrend ? t('trend.open') : undefined}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
        onPress={() => navigation.navigate('Trend', { workoutId, personId, stepId: step.id })}
      >
        <View className="flex-1">
          <Text tone={tone}>{stepLabel(step)}</Text>
          {detail !== '' && (
            <Text variant="caption" tone="ink-faint">
              {detail}
            </Text>
          )}
        </View>
        <Difference seconds={differences.phase} testID="phase-difference" />
        <Text variant="heading" tone={tone} tabular testID="phase-time">
          {status === 'notReached' || status === 'unmarked' ? DASH : formatSeconds(seconds)}
        </Text>
        <Text aria-hidden variant="heading" tone="ink-faint" className="-ml-1 w-3">
          {hasTrend ? '›' : ''}
        </Text>
      </Touchable>
      {split.part && <Meter share={split.ms / longestMs} isAccent={step.kind !== 'run'} />}
      <TransitionRow split={split} result={result} difference={differences.transition} />
    </View>
  );
}

type PhaseTableProps = {
  result: Result;
  reference: Reference | undefined;
  bestSplits: readonly Split[];
};

function PhaseRows({ result, reference, bestSplits }: PhaseTableProps) {
  const { t } = useWords();
  const {
    splits,
    breakdown: { seconds },
  } = result;
  const transitionsDifference = reference && transitionsAgainst(result, reference);
  const withGroup = secondsWithGroup(result);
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
            result={result}
            longestMs={longestMs}
            isBestSplit={bestSplits.includes(split)}
            reference={reference}
          />
        ))}
      </View>
      {more}
      <Divider />
      {(result.workout.isEntered || transitionsDifference !== undefined) && (
        <FollowUp
          kind="transitions"
          label={t('workout.transitions')}
          seconds={seconds.transition}
          difference={transitionsDifference}
        />
      )}
      {withGroup > 0 && (
        <ValueRow label={t('summary.withGroup')} value={formatSeconds(withGroup)} />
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
  const { result, reference } = props;
  const { routine } = result.workout;
  const isRepetitive =
    fixedLengthMs(routine) !== undefined &&
    roundsOf(routine) > 1 &&
    intervalFigures(result).isAsPlanned;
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
