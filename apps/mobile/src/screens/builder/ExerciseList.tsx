import { moveRow } from '@tracker/core/draft/edits';
import type { Item } from '@tracker/core/formats/schemas';
import { LIMITS } from '@tracker/core/limits';
import { Button, Note, Overline } from '@tracker/ui';
import { useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { PAGE_CLASS, renderFormScroller } from '@/components/layout/Screen';
import { useScreenful } from '@/hooks/useScreenful';
import { useWords } from '@/i18n/words';
import type { DraftStore } from './draftStore';
import { ExerciseRow } from './ExerciseRow';
import { addRow, applySuggestion } from './rowActions';
import { Suggestions } from './Suggestions';

const ROW_HEIGHT = 128;

export function ExerciseList({ store, header }: { store: DraftStore; header: ReactElement }) {
  const { t } = useWords();
  const ids = useStore(
    store,
    useShallow(({ draft }) => draft.rows.map(row => row.id)),
  );
  const list = useRef<FlatList<string>>(null);
  // Vertical only, so that the system's swipe back still works over the list.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-5, 5]));
  const followsEnd = useRef(false);
  // The last rows of a long template mount as they come near. They then stay, so that any field can take the focus.
  const screenful = useScreenful(ROW_HEIGHT);
  const [unseen, setUnseen] = useState(Math.max(0, ids.length - 2 * screenful));
  if (useStore(store, state => state.showsProblems) && unseen > 0) setUnseen(0);

  function add() {
    followsEnd.current = true;
    setUnseen(0);
    addRow(store);
  }

  function suggest(exercise: Item, completesTyping: boolean) {
    const count = store.rows().length;
    applySuggestion(store, exercise, completesTyping);
    followsEnd.current = store.rows().length > count;
    if (followsEnd.current) setUnseen(0);
  }

  return (
    <>
      <ReorderableList
        ref={list}
        renderScrollComponent={renderFormScroller}
        // A browser would lay out every flex row for each key, and grow with a row dragged past the end.
        contentContainerClassName="web:block web:grow web:overflow-clip"
        panGesture={panGesture}
        data={ids.slice(0, ids.length - unseen)}
        onEndReached={() => setUnseen(Math.max(0, unseen - screenful))}
        onEndReachedThreshold={1}
        keyExtractor={id => id}
        renderItem={({ item, index }) => <ExerciseRow store={store} rowId={item} index={index} />}
        onReorder={({ from, to }) => store.editRows(rows => moveRow(rows, from, to))}
        initialNumToRender={LIMITS.exercises}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_, height) => {
          if (followsEnd.current) list.current?.scrollToOffset({ offset: height, animated: false });
          followsEnd.current = false;
        }}
        ListHeaderComponent={
          <View className={`${PAGE_CLASS} gap-3 px-5 py-3`}>
            {header}
            <Overline>{t('builder.exercises')}</Overline>
          </View>
        }
        ListFooterComponent={
          <View className={`${PAGE_CLASS} px-5 pb-3`}>
            {ids.length >= LIMITS.exercises ? (
              <Note icon="alert">{t('builder.full', { max: LIMITS.exercises })}</Note>
            ) : (
              <Button
                look="dark"
                icon="add"
                repeats
                label={t('builder.add')}
                testID="add-exercise"
                onPress={add}
              />
            )}
          </View>
        }
      />
      <Suggestions store={store} onPick={suggest} />
    </>
  );
}
