import { addressOf, type Digest } from '@tracker/core/results/digest';
import { Icon, PressableCard } from '@tracker/ui';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { WorkoutLine } from '@/components/workout/WorkoutLine';
import { useTrash } from '@/hooks/useTrash';
import { useAppNavigation } from '@/navigation/routes';

const SWIPE = { start: 12, done: 90 };

/** By the touch responder, since a gesture handler for each row was most of the cost of opening the list. */
export function HistoryRow({ digest }: { digest: Digest }) {
  const navigation = useAppNavigation();
  const trash = useTrash();
  const [offset, setOffset] = useState(0);
  const touch = useRef({ x: 0, y: 0, isSwipe: false });
  const leftwardOf = ({ nativeEvent }: GestureResponderEvent) =>
    touch.current.x - nativeEvent.pageX;

  function noteStart({ nativeEvent }: GestureResponderEvent) {
    touch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, isSwipe: false };
    return false;
  }

  function isSwipe(event: GestureResponderEvent) {
    const vertical = Math.abs(event.nativeEvent.pageY - touch.current.y);
    return leftwardOf(event) > Math.max(SWIPE.start, 2 * vertical);
  }

  function grant() {
    touch.current.isSwipe = true;
    // On Android this keeps the list from taking the touch for a scroll.
    return true;
  }

  function release(event: GestureResponderEvent) {
    setOffset(0);
    if (leftwardOf(event) >= SWIPE.done) trash(addressOf(digest));
  }

  function open() {
    // A browser ends a swipe with a click.
    if (!touch.current.isSwipe) navigation.navigate('Summary', addressOf(digest));
  }

  return (
    <View
      testID="history-swipe"
      className="select-none web:touch-pan-y"
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderGrant={grant}
      onResponderMove={event => setOffset(Math.max(0, leftwardOf(event)))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={release}
      onResponderTerminate={() => setOffset(0)}
    >
      {offset > 0 && (
        <View
          className={`absolute inset-0 items-end justify-center rounded-card px-6 ${offset >= SWIPE.done ? 'bg-flame-fill' : 'bg-stone'}`}
        >
          <Icon name="trash" colour="card" size={24} />
        </View>
      )}
      <PressableCard
        isRow
        testID="history-row"
        style={offset > 0 && { transform: [{ translateX: -offset }] }}
        onPress={open}
      >
        <WorkoutLine digest={digest} />
      </PressableCard>
    </View>
  );
}
