import { Icon, Text } from '@tracker/ui';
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
        <View className="flex-row items-center gap-1" testID="best-mark">
          <Icon name="best" colour="gain" size={12} />
          <Text variant="small" tone="gain">
            {t('workout.best')}
          </Text>
        </View>
      )}
    </View>
  );
}
