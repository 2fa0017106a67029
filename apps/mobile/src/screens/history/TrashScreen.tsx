import { daysLeft, TRASH_DAYS } from '@tracker/core/record/trash';
import { Button, Card, EmptyBox, Text } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { ListBody } from '@/components/layout/ListBody';
import { PushedScreen } from '@/components/layout/Screen';
import { WorkoutLine } from '@/components/workout/WorkoutLine';
import { useWords } from '@/i18n/words';
import { purgeWorkouts, restoreWorkout, useHistory, type TrashedWorkout } from '@/stores/history';
import { askFirst } from '@/stores/question';

export function TrashScreen() {
  const { t, day } = useWords();
  const { trash } = useHistory();
  const [openedMs] = useState(Date.now);

  function purge(items: readonly TrashedWorkout[], confirmLabel: string) {
    const first = items[0]?.digest;
    askFirst({
      title: t('history.purge', {
        count: items.length,
        name: first?.name,
        day: first && day(first),
      }),
      body: t('history.purgeBody'),
      confirmLabel,
      onConfirm: () => purgeWorkouts(items.map(({ digest }) => digest.id)),
    });
  }

  const renderRow = ({ item }: { item: TrashedWorkout }) => (
    <Card testID="trash-row">
      <View className="flex-row items-center gap-2.5">
        <WorkoutLine digest={item.digest} />
      </View>
      <Text variant="label" tone="flame-text">
        {t('history.daysLeft', { days: daysLeft(item.deletion, item.digest.recordedAt, openedMs) })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          look="dark"
          className="grow"
          label={t('history.restore')}
          onPress={() => restoreWorkout(item.digest.id)}
        />
        <Button
          size="small"
          look="soft"
          className="grow"
          label={t('history.deleteNow')}
          onPress={() => purge([item], t('history.deleteNow'))}
        />
      </View>
    </Card>
  );

  return (
    <PushedScreen
      title={t('common.trash')}
      footer={
        trash.length > 0 && (
          <Button
            look="light"
            icon="trash"
            label={t('history.emptyTrash')}
            onPress={() => purge(trash, t('history.emptyTrash'))}
          />
        )
      }
    >
      <ListBody
        data={trash}
        keyExtractor={({ digest }) => digest.id}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyBox
            icon="trash"
            title={t('history.trashEmpty')}
            hint={t('history.trashHint', { days: TRASH_DAYS })}
          />
        }
      />
    </PushedScreen>
  );
}
