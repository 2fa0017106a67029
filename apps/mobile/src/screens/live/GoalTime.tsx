import { tellingPaceOf } from '@tracker/core/results/pace';
import type { Reference } from '@tracker/core/results/reference';
import { formatSeconds } from '@tracker/core/seconds';
import { Text } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useShown } from './useShown';

/** The plan's time for this phase or transition; before the start, for the first phase. */
export function GoalTime({ reference }: { reference: Reference }) {
  const { t } = useWords();
  const step = useShown(({ open }) => open.step);
  const isTransition = useShown(({ open }) => open.kind === 'transition');
  const seconds = reference.splits[step.index]?.[isTransition ? 'transition' : 'seconds'] ?? 0;
  const pace = isTransition
    ? undefined
    : tellingPaceOf({ step, status: 'done', seconds, ms: seconds * 1000 });
  return (
    <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
      <Text variant="overline" tone="chalk-soft">
        {t('goal.short')}
      </Text>
      <Text variant="dialog" tone="chalk" tabular testID="live-goal-time">
        {formatSeconds(seconds)}
      </Text>
      {pace !== undefined && (
        <Text variant="heading" tone="chalk-soft" tabular testID="live-goal-pace">
          {t('summary.pace', { pace: formatSeconds(pace) })}
        </Text>
      )}
    </View>
  );
}
