import { Button, EmptyBox } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { dataLock } from '@/device/dataLock';
import { useWords } from '@/i18n/words';

export function OpenElsewhere() {
  const { t } = useWords();
  const [isRefused, setIsRefused] = useState(false);
  const takeOver = () => void dataLock.takeOver().then(isTaken => setIsRefused(!isTaken));
  return (
    <View className="flex-1 items-center justify-center bg-ground p-5">
      <EmptyBox
        icon="copy"
        title={t('common.elsewhere')}
        hint={t(isRefused ? 'common.unsavedElsewhere' : 'common.elsewhereBody')}
      >
        <Button label={t('common.useHere')} testID="take-over" onPress={takeOver} />
      </EmptyBox>
    </View>
  );
}
