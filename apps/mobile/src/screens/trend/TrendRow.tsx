import { addressOf, type Digest } from '@tracker/core/results/digest';
import { PressableCard, Text } from '@tracker/ui';
import { View } from 'react-native';
import { Caveat, RowFigure, RowMark } from '@/components/workout/RowParts';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';

type TrendRowProps = {
  digest: Digest;
  figure: string;
  detail: string;
  /** Why it is no best. */
  caveat: string;
  isBest: boolean;
  isRace?: boolean;
  /** The page was opened from it. */
  isOrigin?: boolean;
};

/** One time that something was done, which leads to its workout. */
export function TrendRow({
  digest,
  figure,
  detail,
  caveat,
  isBest,
  isRace,
  isOrigin,
}: TrendRowProps) {
  const { t, weekday } = useWords();
  const navigation = useAppNavigation();
  return (
    <PressableCard
      isRow
      testID="trend-row"
      className={`border-2 ${isOrigin ? 'border-flame' : 'border-card'}`}
      onPress={() => navigation.push('Summary', addressOf(digest))}
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text>{weekday(digest)}</Text>
          {isRace && (
            <RowMark icon="race" tone="flame-text" testID="race-mark">
              {t('workout.race')}
            </RowMark>
          )}
        </View>
        {detail !== '' && (
          <Text variant="caption" tone="ink-faint" numberOfLines={2}>
            {detail}
          </Text>
        )}
        <Caveat>{caveat}</Caveat>
      </View>
      <RowFigure isBest={isBest} testID="trend-time">
        {figure}
      </RowFigure>
    </PressableCard>
  );
}
