import { isPersonal, type Digest } from '@tracker/core';
import { Icon, PressableCard } from '@tracker/ui';
import { useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { WorkoutLine } from '@/components/workout/WorkoutLine';
import { useAppNavigation } from '@/navigation/routes';
import { moveToTrash } from '@/stores/history';

const SWIPE_DISTANCE = 90;

const renderTrashSign = () => (
  <View className="flex-1 items-end justify-center rounded-card bg-flame-fill px-6">
    <Icon name="trash" colour="card" size={24} />
  </View>
);

export function HistoryRow({ digest }: { digest: Digest }) {
  const navigation = useAppNavigation();
  // A browser ends a swipe with a click.
  const wasSwiped = useRef(false);
  return (
    <ReanimatedSwipeable
      // One person's result goes to the trash only with its class.
      enabled={!isPersonal(digest.id)}
      rightThreshold={SWIPE_DISTANCE}
      renderRightActions={renderTrashSign}
      onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
      onSwipeableWillOpen={() => moveToTrash(digest.id)}
      onSwipeableClose={() => (wasSwiped.current = false)}
    >
      <PressableCard
        isRow
        testID="history-row"
        onPress={() =>
          wasSwiped.current || navigation.navigate('Summary', { workoutId: digest.id })
        }
      >
        <WorkoutLine digest={digest} />
      </PressableCard>
    </ReanimatedSwipeable>
  );
}
