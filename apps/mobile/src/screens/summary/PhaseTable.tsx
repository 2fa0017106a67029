import type { Block } from '@tracker/core/formats/schemas';
import { hasScore, isCountdown, isPlainList, roundsOf } from '@tracker/core/plan/routine';
import { isAsBefore } from '@tracker/core/plan/steps';
import { hasRow, isComparable, secondsInBlock, type Split } from '@tracker/core/record/breakdown';
import { intervalFigures } from '@tracker/core/results/intervals';
import { paceOf } from '@tracker/core/results/pace';
import { differencesOf, transitionsAgainst, type Reference } from '@tracker/core/results/reference';
import { amountIn, secondsWithGroup, type Result } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Disclosure, Divider, Meter, Text, Touchable, ValueRow } from '@tracker/ui';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Difference } from '@/components/workout/Difference';
import { useGrowingList } from '@/hooks/useGrowingList';
import { dotted } from '@/i18n/planWords';
import { DASH, useWords, type Words } from '@/i18n/words';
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
      label={t(transition.kind === 'sheet' ? 'workout.sheet' : 'workout.transition')}
      seconds={transition.seconds}
      difference={difference}
    />
  );
}

function describeSplit({ t, stepDemand, target }: Words, split: Split, result: Result): string {
  const { step, status } = split;
  const pace = paceOf(split);
  const [planned = 0] = result.splitPlan?.splits[step.index] ?? [];
  const reported = amountIn(result, step);
  return dotted(
    status !== 'done' &&
      t(status === 'cut' && split.isCapped ? 'workout.atCap' : `workout.${status}`),
    reported && target(reported),
    // A round's exercises are listed once.
    status !== 'skipped' && !isAsBefore(step) && stepDemand(step),
    pace !== undefined && t('summary.pace', { pace: formatSeconds(pace) }),
    planned > 0 && `${t('goal.short')} ${formatSeconds(planned)}`,
  );
}

const isPassedOver = ({ status, step }: Split) => status === 'skipped' && !step.skipped;

const hasNoTime = ({ status }: Split) => status === 'notReached' || status === 'unmarked';

function PhaseRow({ split, result, longestMs, reference, isBestSplit }: PhaseRowProps) {
  const words = useWords();
  const { t, stepLabel } = words;
  const navigation = useAppNavigation();
  const { workoutId, personId } = result;
  const { step, seconds } = split;
  if (step.kind === 'rest')
    return <FollowUp kind="rest" label={t('workout.rest')} seconds={seconds} />;
  const differences = reference ? differencesOf(split, result, reference) : {};
  const detail = dotted(describeSplit(words, split, result), isBestSplit && t('summary.bestSplit'));
  const tone = split.part && !isPassedOver(split) ? 'ink' : 'ink-faint';
  const hasTrend = isComparable(split) || (step.item.maxUnit !== undefined && !step.block.role);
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
          {hasNoTime(split) ? DASH : formatSeconds(seconds)}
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

function BlockHeading({ block, result }: { block: Block; result: Result }) {
  const { t, blockLine } = useWords();
  const number = result.workout.routine.blocks.indexOf(block) + 1;
  return (
    <View className="-mx-2 mt-1 rounded-tile bg-shade py-1.5 pl-2 pr-7" testID="summary-block">
      <ValueRow
        label={blockLine(block) || `${t('workout.block')} ${number}`}
        value={formatSeconds(secondsInBlock(result.breakdown, block))}
      />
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
  const namesBlocks = !isPlainList(result.workout.routine);
  const withGroup = secondsWithGroup(result);
  const { shown, more } = useGrowingList(splits.filter(hasRow));
  const longestMs = splits.reduce((longest, { ms }) => Math.max(longest, ms), 0);
  return (
    <>
      <View className="gap-1.5">
        {shown.map((split, row) => (
          <Fragment key={split.step.index}>
            {namesBlocks && split.step.block !== shown[row - 1]?.step.block && (
              <BlockHeading block={split.step.block} result={result} />
            )}
            <PhaseRow
              split={split}
              result={result}
              longestMs={longestMs}
              isBestSplit={bestSplits.includes(split)}
              reference={reference}
            />
          </Fragment>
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
    isCountdown(routine) &&
    !hasScore(routine) &&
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
