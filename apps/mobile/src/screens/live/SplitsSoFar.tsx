import {
  formatDifference,
  formatMs,
  gapAtSplit,
  isExercise,
  type Reference,
  type Routine,
  type Step,
} from '@tracker/core';
import { Button, Text } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useShown } from './useShown';

const LATEST_SHOWN = 5;

type SplitLineProps = { step: Step; routine: Routine; ms: number; gap: number | undefined };

function SplitLine({ step, routine, ms, gap }: SplitLineProps) {
  const name = useWords().stepLabel(step, routine);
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
  routine: Routine;
  reference: Reference | undefined;
};

export function SplitsSoFar({ routine, reference }: SplitsSoFarProps) {
  const closed = useShown(({ progress }) => progress.closed);
  const origin = useShown(({ progress }) => progress.origin);
  const { t } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const splits = closed.filter(isExercise);
  if (splits.length === 0) return null;
  const shown = splits.slice(showsAll ? 0 : -LATEST_SHOWN).reverse();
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
          routine={routine}
          ms={span.end.clock - span.start.clock}
          gap={reference && gapAtSplit(span, origin, reference)}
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
