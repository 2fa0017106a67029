import { Note } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useStorageHealth } from '@/stores/database';

/** Outlasts the toast: closing the app now would lose what is waiting to be saved. */
export function UnsavedNotice({ className }: { className?: string }) {
  const { t } = useWords();
  if (!useStorageHealth(health => health.isBlocked)) return null;
  return (
    <View className={className}>
      <Note icon="alert" look="accent" testID="unsaved-notice">
        {t('common.unsaved')}
      </Note>
    </View>
  );
}
