import type { Series } from '@tracker/core/results/series';
import { Icon, PressableCard, Text } from '@tracker/ui';
import { View } from 'react-native';
import { dotted } from '@/i18n/planWords';
import { useWords, type Words } from '@/i18n/words';
import { Sparkline } from '../charts/Sparkline';
import type { TrendLine } from '../charts/trendLine';

/** Such as "Last 10:02 · Best 9:50". */
export function lastAndBest(
  { t }: Words,
  last: string | undefined,
  best: string | undefined,
): string {
  return dotted(
    last && t('trend.last', { figure: last }),
    best && t('trend.best', { figure: best }),
  );
}

/** The last is the last that was done in full. An only result has beaten nothing. */
export const seriesFigures = (words: Words, { sound, best }: Series) => {
  const last = sound.at(-1);
  return lastAndBest(
    words,
    last && words.outcome(last),
    best && sound.length > 1 ? words.outcome(best) : undefined,
  );
};

type ProgressRowProps = {
  title: string;
  /** What tells it from others of its name. */
  detail?: string;
  count: number;
  figures: string;
  line: TrendLine;
  onPress: () => void;
  testID: string;
};

/** A workout or an exercise over time, in one row that leads to all of it. */
export function ProgressRow({ title, detail, count, figures, line, ...props }: ProgressRowProps) {
  const { t } = useWords();
  return (
    <PressableCard isRow accessibilityHint={t('trend.open')} {...props}>
      <View className="flex-1 pl-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text numberOfLines={2} className="max-w-full">
            {title}
          </Text>
          <Text variant="caption" tone="ink-faint" numberOfLines={2} className="max-w-full">
            {dotted(detail, `${count}×`)}
          </Text>
        </View>
        {figures !== '' && (
          <Text variant="caption" tone="ink-soft" tabular>
            {figures}
          </Text>
        )}
      </View>
      <Sparkline line={line} />
      <Icon name="forward" colour="ink-faint" size={16} />
    </PressableCard>
  );
}
