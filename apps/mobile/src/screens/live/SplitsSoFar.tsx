import { isExercise, msOfSpan, spansBackFrom } from '@tracker/core/live/spans';
import type { Step } from '@tracker/core/plan/steps';
import { gapAtSplit, type Reference } from '@tracker/core/results/reference';
import { formatDifference, formatMs } from '@tracker/core/seconds';
import { Button, Text } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useShown } from './useShown';

const LATEST_SHOWN = 5;

type SplitLineProps = { step: Step; ms: number; gap: number | undefined };

function SplitLine({ step, ms, gap }: SplitLineProps) {
  const name = useWords().stepLabel(step);
  return (
    <View testID="live-split" className="flex-row gap-3 border-t border-charcoal-raised px-1 py-2">
      <Text tone="chalk" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      {gap !== undefined && (
        <Text tone={gap < 0 ? 'gain-bright' : 'chalk-soft'} tabular>
          {formatDifference(gap)}
        </Text>
      )}
      <Text tone="chalk" tabular className="min-w-12 text-right">
        {formatMs(ms)}
      </Text>
    </View>
  );
}

type SplitsSoFarProps = {
  reference: Reference | undefined;
};

export function SplitsSoFar({ reference }: SplitsSoFarProps) {
  const last = useShown(({ lane }) => lane.last);
  const { t } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const splits = spansBackFrom(
    last,
    span => isExercise(span) && !span.isSkipped,
    showsAll ? Infinity : LATEST_SHOWN + 1,
  );
  if (splits.length === 0) return null;
  const shown = showsAll ? splits : splits.slice(0, LATEST_SHOWN);
  return (
    <View className="pt-1">
      <View className="flex-row justify-between gap-3 px-1 pb-2">
        <Text variant="overline" tone="chalk-soft" role="heading">
          {t('live.splits')}
        </Text>
        {reference && (
          <Text variant="small" tone="chalk-soft" className="shrink pr-15 text-right">
            {t(`live.${reference.kind}Column`)}
          </Text>
        )}
      </View>
      {shown.map(span => (
        <SplitLine
          key={span.step.index}
          step={span.step}
          ms={msOfSpan(span)}
          gap={reference && gapAtSplit(span, reference)}
        />
      ))}
      {shown.length < splits.length && (
        <Button
          size="small"
          look="plainOnDark"
          label={t('common.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
