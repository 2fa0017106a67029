import { Text } from '@tracker/ui';
import { View } from 'react-native';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { DurationInput, RowErrors, tidyDuration, useRow } from '../RowInput';
import { Folded, RowFrame, useIsOpen, type RowProps } from './RowFrame';

export function RestRow(row: RowProps) {
  const { t } = useWords();
  const { store, rowId } = row;
  const isOpen = useIsOpen(row);
  const time = useRow(row, ({ target }) => tidyDuration(target));
  const line = isOpen ? (
    <View className="flex-1 flex-row items-center pl-2.5">
      <Text className="flex-1">{t('workout.rest')}</Text>
      <DurationInput
        store={store}
        rowId={rowId}
        field="target"
        className="w-24"
        label={t('workout.rest')}
        testID="rest-time-field"
      />
    </View>
  ) : (
    <Folded {...row} text={dotted(t('workout.rest'), time)} className="flex-1" />
  );
  return (
    <RowFrame {...row} isOpen={isOpen} line={line}>
      <RowErrors store={store} rowId={rowId} fields={['target']} />
    </RowFrame>
  );
}
