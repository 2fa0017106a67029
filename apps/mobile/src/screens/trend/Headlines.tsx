import { Figure } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

type HeadlinesProps = Partial<Record<'first' | 'latest' | 'best', string>> & { testID: string };

/** Where a trend began, where it stands and its best. */
export function Headlines({ testID, ...figures }: HeadlinesProps) {
  const { t } = useWords();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {(['first', 'latest', 'best'] as const).map(
        kind =>
          figures[kind] !== undefined && (
            <Figure
              key={kind}
              label={t(`trend.${kind}Column`)}
              value={figures[kind]}
              testID={`${testID}-${kind}`}
            />
          ),
      )}
    </View>
  );
}
