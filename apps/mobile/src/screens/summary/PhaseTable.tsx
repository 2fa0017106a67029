import type { Block } from '@tracker/core/formats/schemas';
import { hasTrend } from '@tracker/core/plan/demands';
import { hasScore, isCountdown, isPlainList, isRest, roundsOf } from '@tracker/core/plan/routine';
import { isAsBefore } from '@tracker/core/plan/steps';
import { hasRow, secondsInBlock, type Split } from '@tracker/core/record/breakdown';
import { intervalFigures } from '@tracker/core/results/intervals';
import { tellingPaceOf } from '@tracker/core/results/pace';
import { differencesOf, transitionsAgainst, type Reference } from '@tracker/core/results/reference';
import { amountIn, secondsWithGroup, type Result } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Disclosure, Icon, Meter, Text, Touchable, ValueRow } from '@tracker/ui';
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

/** What lies between the exercises, in small print. */
function FollowUp({ kind, label, seconds, difference }: FollowUpProps) {
  return (
    <Text variant="caption" tone="ink-faint" tabular className="ml-auto text-right">
      {`${label} `}
      <Text variant="caption" tone="ink-faint" tabular testID={`${kind}-time`}>
        {formatSeconds(seconds)}
      </Text>
      {difference !== undefined && ' '}
      <Difference variant="caption" seconds={difference} testID={`${kind}-difference`} />
    </Text>
  );
}

function describeSplit({ t, stepDemand, target }: Words, split: Split, result: Result): string {
  const { step, status } = split;
  const pace = tellingPaceOf(split);

  const reported = amountIn(result, step);
  return dotted(
    status !== 'done' &&
      t(status === 'cut' && split.isCapped ? 'workout.atCap' : `workout.${status}`),
    reported && target(reported),
    // A round's exercises are listed once.
    status !== 'skipped' && !isAsBefore(step) && stepDemand(step),
    pace !== undefined && t('summary.pace', { pace: formatSeconds(pace) }),
  );
}

const isPassedOver = ({ status, step }: Split) => status === 'skipped' && !step.skipped;

const hasNoTime = ({ status }: Split) => status === 'notReached' || status === 'unmarked';

const hasEffort = ({ step, status }: Split) =>
  hasTrend(step) && (status === 'done' || step.item.maxUnit !== undefined);

function BestSplitMark() {
  const { t } = useWords();
  return (
    <View accessible role="img" aria-label={t('summary.bestSplit')} testID="best-split">
      <Icon name="best" colour="gain" size={14} />
    </View>
  );
}

/** An exercise and the transition after it. */
function PhaseRow({ split, result, longestMs, reference, isBestSplit }: PhaseRowProps) {
  const words = useWords();
  const { t, stepLabel } = words;
  const navigation = useAppNavigation();
  const { workoutId, personId, workout } = result;
  const { step, seconds } = split;
  const differences = reference ? differencesOf(split, result, reference) : {};
  const transition = workout.isEntered ? undefined : split.transition;
  const detail = describeSplit(words, split, result);
  const tone = split.part && !isPassedOver(split) ? 'ink' : 'ink-faint';
  const opensTrend = hasEffort(split);
  return (
    <Touchable
      role={opensTrend ? 'button' : undefined}
      disabled={!opensTrend}
      accessibilityHint={opensTrend ? t('trend.open') : undefined}
      testID="phase-row"
      className="min-h-11 justify-center gap-0.5 pt-1.5 active:opacity-60"
      onPress={() => navigation.push('Trend', { workoutId, personId, stepId: step.id })}
    >
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1 flex-row items-center gap-1">
          <Text tone={tone} className="shrink">
            {stepLabel(step)}
          </Text>
          {isBestSplit && <BestSplitMark />}
        </View>
        <Difference seconds={differences.phase} testID="phase-difference" />
        <Text variant="heading" tone={tone} tabular testID="phase-time">
          {hasNoTime(split) ? DASH : formatSeconds(seconds)}
        </Text>
        <Text aria-hidden variant="heading" tone="ink-faint" className="w-1.5">
          {opensTrend ? '›' : ''}
        </Text>
      </View>
      <View className="-mt-0.5 flex-row flex-wrap gap-x-2 pr-3">
        {detail !== '' && (
          <Text variant="caption" tone="ink-faint" className="shrink">
            {detail}
          </Text>
        )}
        {transition && (
          <FollowUp
            kind="transition"
            label={t(transition.kind === 'sheet' ? 'workout.sheet' : 'summary.then')}
            seconds={transition.seconds}
            difference={differences.transition}
          />
        )}
      </View>
      {split.part && <Meter share={split.ms / longestMs} isAccent={step.kind !== 'run'} />}
    </Touchable>
  );
}

function BlockHeading({ block, result }: { block: Block; result: Result }) {
  const { t, blockLine } = useWords();
  const number = result.workout.routine.blocks.indexOf(block) + 1;
  return (
    <View className="-mx-2 mt-1 rounded-tile bg-shade py-1.5 pl-2 pr-5" testID="summary-block">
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
      <View>
        {shown.map((split, row) => (
          <Fragment key={split.step.index}>
            {namesBlocks && split.step.block !== shown[row - 1]?.step.block && (
              <BlockHeading block={split.step.block} result={result} />
            )}
            {isRest(split.step) ? (
              <View className="pr-3 pt-1">
                <FollowUp kind="rest" label={t('workout.rest')} seconds={split.seconds} />
              </View>
            ) : (
              <PhaseRow
                split={split}
                result={result}
                longestMs={longestMs}
                isBestSplit={bestSplits.includes(split)}
                reference={reference}
              />
            )}
          </Fragment>
        ))}
      </View>
      {more}
      {transitionsDifference !== undefined && (
        <View className="pr-3">
          <FollowUp
            kind="transitions"
            label={t('workout.transitions')}
            seconds={seconds.transition}
            difference={transitionsDifference}
          />
        </View>
      )}
      {withGroup > 0 && (
        <ValueRow label={t('summary.withGroup')} value={formatSeconds(withGroup)} />
      )}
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
