import type { Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useScreenful } from '@/hooks/useScreenful';
import { BODY_CLASS } from './Screen';

// Not a `gap`: when its window ends between two rows, the list mounts all that follow.
const KINDS = {
  rows: { height: 68, header: { marginBottom: 6 }, Space: () => <View className="h-1.5" /> },
  cards: { height: 230, header: { marginBottom: 12 }, Space: () => <View className="h-3" /> },
};

type ListBodyProps<Item> = FlatListProps<Item> & {
  of?: keyof typeof KINDS;
  ref?: Ref<FlatList<Item>>;
};

/** A screen's virtual list: a screenful at once, and a screen more each way. */
export function ListBody<Item>({ of = 'rows', ...props }: ListBodyProps<Item>) {
  const { height, header, Space } = KINDS[of];
  const screenful = useScreenful(height);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={BODY_CLASS}
      ListHeaderComponentStyle={header}
      ItemSeparatorComponent={Space}
      // One more, so that the first scroll meets no blank.
      initialNumToRender={screenful + 1}
      maxToRenderPerBatch={screenful}
      windowSize={3}
      {...props}
    />
  );
}
