import { isFull, lacksRunBefore, usualRun, withRunBeforeEach } from '@tracker/core/draft/edits';
import { FORMS } from '@tracker/core/draft/forms';
import { readRow } from '@tracker/core/draft/readRow';
import { rowsShown } from '@tracker/core/draft/rows';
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
import { newId } from '@/device/ids';
import { useScreenful } from '@/hooks/useScreenful';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import type { DraftStore } from './draftStore';
import { addBlock, addRest, addRow, applySuggestion, moveShownRow } from './rowActions';
import { useRow } from './RowInput';
import { BlockRow } from './rows/BlockRow';
import { ExerciseRow } from './rows/ExerciseRow';
import { RestRow } from './rows/RestRow';
import type { RowProps } from './rows/RowFrame';
import { Suggestions } from './Suggestions';
import { isEmptyDraft, pasteText } from './text/textActions';

const ROW_HEIGHT = 50;

function Row(row: RowProps) {
  const kind = useRow(row, own => own.kind);
  return kind === 'block' ? (
    <BlockRow {...row} />
  ) : kind === 'rest' ? (
    <RestRow {...row} />
  ) : (
    <ExerciseRow {...row} />
  );
}

type AddersProps = { store: DraftStore; onAdd: (action: (store: DraftStore) => void) => void };

function RunAdder({ store }: { store: DraftStore }) {
  const { t, itemDemand } = useWords();
  const name = t('exercises.run');
  const run = useStore(store, ({ draft: { rows, mode } }) => {
    const row = usualRun(rows, name);
    return dotted(row.name, ...(readRow(row, mode).value ?? []).map(itemDemand));
  });
  return (
    <Button
      size="small"
      look="light"
      icon="run"
      className="w-full"
      label={t('builder.runBeforeEach', { run })}
      testID="add-runs"
      onPress={() => store.editRows(rows => withRunBeforeEach(rows, name, newId))}
    />
  );
}

function Adders({ store, onAdd }: AddersProps) {
  const { t } = useWords();
  const hasBlocks = useStore(store, ({ draft }) => FORMS[draft.mode].hasBlocks);
  const lacksRuns = useStore(store, ({ draft }) => draft.rows.filter(lacksRunBefore).length > 1);
  if (useStore(store, ({ draft }) => isFull(draft.rows)))
    return <Note icon="alert">{t('builder.full', { max: LIMITS.exercises })}</Note>;

  const small = { size: 'small', look: 'light', icon: 'add', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      <Button
        look="dark"
        icon="add"
        repeats
        className="w-full"
        label={t('builder.add')}
        testID="add-exercise"
        onPress={() => onAdd(addRow)}
      />
      {hasBlocks && (
        <Button
          {...small}
          label={t('workout.rest')}
          testID="add-rest"
          onPress={() => onAdd(addRest)}
        />
      )}
      {hasBlocks && (
        <Button
          {...small}
          label={t('workout.block')}
          testID="add-block"
          onPress={() => onAdd(addBlock)}
        />
      )}
      {hasBlocks && lacksRuns && <RunAdder store={store} />}
    </View>
  );
}

/** An empty list offers to take what was copied. */
function ListHeading({ store }: { store: DraftStore }) {
  const words = useWords();
  const isEmpty = useStore(store, ({ draft }) => isEmptyDraft(draft));
  return (
    <View className="-mb-3 -mt-3 min-h-13 flex-row items-center justify-between">
      <Overline>{words.t('builder.exercises')}</Overline>
      {isEmpty && (
        <Button
          size="small"
          look="plain"
          icon="paste"
          className="-mr-2 mt-2"
          label={words.t('text.pasteWorkout')}
          testID="builder-paste"
          onPress={() => void pasteText(store, words)}
        />
      )}
    </View>
  );
}

export function ExerciseList({ store, header }: { store: DraftStore; header: ReactElement }) {
  const ids = useStore(
    store,
    useShallow(({ draft }) => rowsShown(draft).map(row => row.id)),
  );
  const list = useRef<FlatList<string>>(null);
  // Vertical only, so that the system's swipe back still works over the list.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-5, 5]));
  const followsEnd = useRef(false);
  // The last rows of a long template mount as they come near. They then stay, so that any field can take the focus.
  const screenful = useScreenful(ROW_HEIGHT);
  const [unseen, setUnseen] = useState(Math.max(0, ids.length - screenful));
  if (useStore(store, state => state.showsProblems) && unseen > 0) setUnseen(0);

  function add(action: (store: DraftStore) => void) {
    followsEnd.current = true;
    setUnseen(0);
    action(store);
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
        renderItem={({ item, index }) => <Row store={store} rowId={item} index={index} />}
        onReorder={({ from, to }) => moveShownRow(store, from, to)}
        initialNumToRender={LIMITS.exercises}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_, height) => {
          if (followsEnd.current) list.current?.scrollToOffset({ offset: height, animated: false });
          followsEnd.current = false;
        }}
        ListHeaderComponent={
          <View className={`${PAGE_CLASS} gap-3 px-5 py-3`}>
            {header}
            <ListHeading store={store} />
          </View>
        }
        ListFooterComponent={
          <View className={`${PAGE_CLASS} px-5 pb-3`}>
            <Adders store={store} onAdd={add} />
          </View>
        }
      />
      <Suggestions store={store} onPick={suggest} />
    </>
  );
}
