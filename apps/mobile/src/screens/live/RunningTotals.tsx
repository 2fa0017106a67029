import {
  breakdownOf,
  formatDifference,
  formatSeconds,
  gapAtSplit,
  type Workout,
} from '@tracker/core';
import { Text } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTotalText } from '@/hooks/useClockText';
import { useShown } from './useShown';

function TotalClock() {
  const text = useTotalText(useShown(live => live.progress));
  return (
    <Text
      variant="figure"
      tone="chalk"
      testID="live-total-time"
      className="self-stretch text-center"
    >
      {text}
    </Text>
  );
}

function BestFigure({ best }: { best: Workout }) {
  const { t } = useTranslation();
  const gap = useShown(({ progress }) => {
    const lastSplit = progress.closed.findLast(span => span.kind === 'phase');
    return lastSplit && gapAtSplit(lastSplit, best);
  });
  const label = gap === undefined ? 'best' : gap < 0 ? 'ahead' : gap > 0 ? 'behind' : 'level';
  return (
    <View className="flex-1 items-center">
      <Text variant="overline" tone="chalk-soft" className="text-center">
        {t(`live.${label}`)}
      </Text>
      <Text variant="figure" tone={label === 'ahead' ? 'flame-bright' : 'chalk'} testID="live-gap">
        {gap === undefined ? formatSeconds(breakdownOf(best).seconds.net) : formatDifference(gap)}
      </Text>
    </View>
  );
}

export function RunningTotals({ best }: { best: Workout | undefined }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <View className="flex-1 items-center">
        <Text variant="overline" tone="chalk-soft">
          {t('workout.total')}
        </Text>
        <TotalClock />
      </View>
      {best && <BestFigure best={best} />}
    </View>
  );
}
