import { fieldOf, isBlank, LIMITS, type DraftRow, type Exercise } from '@tracker/core';
import { Button, Note, Overline } from '@tracker/ui';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { PAGE_CLASS } from '@/components/Screen';
import { useRevealFocusedInput } from '@/components/useRevealFocusedInput';
import { newId } from '@/device/ids';
import { useWords } from '@/i18n/words';
import { blankRow, changeRow, duplicateRow, isFull, moveRow, takeSuggestion } from './draftEdits';
import { ExerciseRow, type RowActions } from './ExerciseRow';
import { Suggestions } from './Suggestions';
import type { DraftState } from './useDraft';

const keyOf = (row: DraftRow) => row.id;

export function ExerciseList({ state, header }: { state: DraftState; header: ReactElement }) {
  const { t, problem } = useWords();
  const {
    draft: { rows, mode },
    editRows,
    inputs,
    problems,
  } = state;
  const list = useRef<FlatList<DraftRow>>(null);
  const followsEnd = useRef(false);
  const latestRows = useRef(rows);
  useEffect(() => {
    latestRows.current = rows;
  });
  const [typingId, setTypingId] = useState<string>();
  useRevealFocusedInput(useCallback(() => list.current?.getScrollResponder(), []));

  const actions = useMemo(() => {
    const add = () => {
      if (isFull(latestRows.current)) return;
      const row = blankRow(newId(), latestRows.current.at(-1));
      followsEnd.current = true;
      editRows(current => [...current, row]);
      inputs.focus(fieldOf(row, 'name'));
    };
    return {
      add,
      register: inputs.register,
      change(id, changes) {
        setTypingId(changes.name === undefined ? undefined : id);
        editRows(current => changeRow(current, id, changes));
      },
      submitName(index) {
        const [row, next] = latestRows.current.slice(index);
        if (next) inputs.focus(fieldOf(next, 'name'));
        else if (row && !isBlank(row.name)) add();
      },
      move: (from, to) => editRows(current => moveRow(current, from, to)),
      duplicate(id) {
        const copyId = newId();
        editRows(current => duplicateRow(current, id, copyId));
      },
      remove: id => editRows(current => current.filter(row => row.id !== id)),
    } satisfies RowActions & { add: () => void };
  }, [editRows, inputs]);

  function suggest(exercise: Exercise, completesTyping: boolean) {
    const id = newId();
    followsEnd.current = !completesTyping;
    editRows(current =>
      takeSuggestion(current, exercise, completesTyping ? typingId : undefined, id),
    );
    setTypingId(undefined);
  }

  const renderRow = ({ item: row, index }: { item: DraftRow; index: number }) => (
    <ExerciseRow
      row={row}
      index={index}
      isLast={index === rows.length - 1}
      canDuplicate={!isFull(rows)}
      isTimed={mode === 'interval'}
      actions={actions}
      nameError={problem(problems?.[fieldOf(row, 'name')])}
      targetError={problem(problems?.[fieldOf(row, 'target')])}
      workError={problem(problems?.[fieldOf(row, 'work')])}
      restError={problem(problems?.[fieldOf(row, 'rest')])}
    />
  );

  return (
    <>
      <ReorderableList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onReorder={({ from, to }) => actions.move(from, to)}
        // Every row stays mounted, so that any field can take the focus for its error.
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
            {isFull(rows) ? (
              <Note icon="alert">{t('builder.full', { max: LIMITS.exercises })}</Note>
            ) : (
              <Button
                look="dark"
                icon="add"
                label={t('builder.add')}
                testID="add-exercise"
                onPress={actions.add}
              />
            )}
          </View>
        }
      />
      <Suggestions typed={rows.find(row => row.id === typingId)?.name ?? ''} onPick={suggest} />
    </>
  );
}
