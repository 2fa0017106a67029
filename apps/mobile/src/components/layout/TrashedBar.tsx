import { useIsFocused, useRoute } from '@react-navigation/native';
import { Button, Text } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { restoreWorkout, useHistory } from '@/stores/history';

/** Takes room of its own, so that it covers no row, and goes once its workout has left the trash. */
export function TrashedBar({ className }: { className: string }) {
  const { t } = useWords();
  const isInTrash = useRoute().name === 'Trash';
  const isFocused = useIsFocused();
  const digest = useHistory(
    ({ trash, justTrashedId }) => trash.find(item => item.digest.id === justTrashedId)?.digest,
  );
  if (!digest || !isFocused || isInTrash) return null;
  return (
    <View className={`${className} px-3 py-2`}>
      <View
        role="alert"
        testID="trashed-bar"
        className="flex-row items-center gap-2 rounded-card bg-charcoal py-1.5 pl-4 pr-1.5"
      >
        <Text variant="label" tone="chalk" numberOfLines={2} className="flex-1">
          {t('history.trashed', { name: digest.name })}
        </Text>
        <Button
          size="small"
          look="light"
          label={t('common.undo')}
          onPress={() => restoreWorkout(digest.id)}
        />
      </View>
    </View>
  );
}
