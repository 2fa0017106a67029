import { Icon, Text, type IconName, type Tone } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

/** Why a result is not to be taken at face value, if there is a reason. */
export function Caveat({ children }: { children: string }) {
  return (
    children !== '' && (
      <Text variant="caption" tone="flame-text">
        {children}
      </Text>
    )
  );
}

type RowMarkProps = { icon: IconName; tone: Tone; children: string; testID: string };

export function RowMark({ icon, tone, children, testID }: RowMarkProps) {
  return (
    <View className="flex-row items-center gap-1" testID={testID}>
      <Icon name={icon} colour={tone} size={12} />
      <Text variant="small" tone={tone}>
        {children}
      </Text>
    </View>
  );
}

type RowFigureProps = { children: string; isBest: boolean; testID: string };

/** The figure that ends a row of a list. */
export function RowFigure({ children, isBest, testID }: RowFigureProps) {
  const { t } = useWords();
  return (
    <View className="items-end">
      <Text variant="dialog" tabular testID={testID}>
        {children}
      </Text>
      {isBest && (
        <RowMark icon="best" tone="gain" testID="best-mark">
          {t('workout.best')}
        </RowMark>
      )}
    </View>
  );
}
