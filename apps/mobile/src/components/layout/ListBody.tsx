import type { Ref } from 'react';
import { FlatList, View, type CellRendererProps, type FlatListProps } from 'react-native';
import { useScreenful } from '@/hooks/useScreenful';
import { BODY_CLASS } from './Screen';

// Padding, not a `gap`: when its window ends between two rows, the list mounts all that follow.
const cellOf = (className: string) =>
  function Cell({ children, onLayout, onFocusCapture }: CellRendererProps<unknown>) {
    return <View {...{ className, children, onLayout, onFocusCapture }} />;
  };

export const CARD_HEIGHT = 135;

const KINDS = {
  rows: { height: 68, header: { marginBottom: 6 }, Cell: cellOf('gap-2 pb-1.5') },
  cards: { height: CARD_HEIGHT, header: { marginBottom: 12 }, Cell: cellOf('pb-3') },
};

type ListBodyProps<Item> = FlatListProps<Item> & {
  of?: keyof typeof KINDS;
  ref?: Ref<FlatList<Item>>;
};

/** A screen's virtual list: a screenful at once, and a screen more each way. */
export function ListBody<Item>({ of = 'rows', ...props }: ListBodyProps<Item>) {
  const { height, header, Cell } = KINDS[of];
  const screenful = useScreenful(height);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={BODY_CLASS}
      ListHeaderComponentStyle={header}
      CellRendererComponent={Cell}
      // One more, so that the first scroll meets no blank.
      initialNumToRender={screenful + 1}
      maxToRenderPerBatch={screenful}
      windowSize={3}
      {...props}
    />
  );
}
