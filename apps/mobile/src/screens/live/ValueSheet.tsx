import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  cellKey,
  cellsOfRound,
  readRoundValue,
  targetsForBlanks,
  type Exercise,
  type Session,
} from '@tracker/core';
import { Button, Field, palette, Text } from '@tracker/ui';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { UnsavedNotice } from '@/components/layout/UnsavedNotice';
import { useInputs, type Inputs } from '@/hooks/useInputs';
import { useRevealFocusedInput } from '@/hooks/useRevealFocusedInput';
import { DASH, dotted, useWords } from '@/i18n/words';
import { liveSession, send, typeRoundValues } from '@/stores/live';
import { SheetInput } from './SheetInput';

// At 100% the library takes position 0 for none, and the sheet stays off screen.
const FULL_HEIGHT = ['99%'];
const BACKGROUND = { backgroundColor: palette.card, borderRadius: 28 };
/** Leaves the top bar, with Finish and Abort, in reach. */
const TOP_BAR_HEIGHT = 56;

/** The library's own announces itself as a slider. */
const Backdrop = ({ style }: BottomSheetBackgroundProps) => <View style={style} />;

type ValueFieldProps = {
  cell: string;
  nextCell: string | undefined;
  person: string;
  exercise: Exercise;
  inputs: Inputs;
};

/** Holds its own text, so that a keystroke renders one field however large the class. */
function ValueField({ cell, nextCell, person, exercise, inputs }: ValueFieldProps) {
  const { target, problem } = useWords();
  const [text, setText] = useState(() => liveSession()?.typed[cell] ?? '');
  const caption = dotted(exercise.name, exercise.target && target(exercise.target));
  return (
    <Field
      ref={inputs.register(cell)}
      input={SheetInput}
      className="grow basis-2/5 justify-end"
      label={dotted(person, caption)}
      caption={caption}
      placeholder={DASH}
      testID="round-input"
      inputMode="decimal"
      enterKeyHint={nextCell ? 'next' : 'done'}
      selectTextOnFocus
      value={text}
      error={problem(readRoundValue(text).problem)}
      onChangeText={typed => {
        setText(typed);
        typeRoundValues({ [cell]: typed });
      }}
      onSubmitEditing={() => inputs.focus(nextCell)}
    />
  );
}

function SheetContent({ session, round }: { session: Session; round: number }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const inputs = useInputs();
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  useRevealFocusedInput(() => scroll.current?.getScrollResponder());
  // A field that "Fill in targets" has written starts afresh under a new key.
  const [fills, setFills] = useState<Record<string, number>>({});
  const cells = useMemo(
    () =>
      cellsOfRound(session, round)
        .map(cellKey)
        .map((key, index, keys) => ({ key, next: keys[index + 1] })),
    [session, round],
  );
  const { exercises, rounds } = session.routine;

  function fillTargets() {
    const targets = targetsForBlanks(liveSession() ?? session, round);
    typeRoundValues(targets);
    setFills({
      ...fills,
      ...Object.fromEntries(Object.keys(targets).map(key => [key, (fills[key] ?? 0) + 1])),
    });
  }

  function close() {
    const invalid = cells.find(({ key }) => readRoundValue(liveSession()?.typed[key]).problem);
    if (invalid) return inputs.focus(invalid.key);
    Keyboard.dismiss();
    send({ type: 'next' });
  }

  return (
    <>
      <View className={`${PAGE_CLASS} gap-2 px-5 pb-2 pt-3`}>
        <View className="flex-row items-center gap-2">
          <Text variant="heading" role="heading" className="flex-1">
            {t('live.sheetTitle', { round })}
          </Text>
          <Button
            size="icon"
            look="soft"
            icon="undo"
            label={t('common.undo')}
            testID="sheet-undo"
            onPress={() => send({ type: 'undo' })}
          />
        </View>
        <View className="flex-row gap-2">
          <Button
            look="soft"
            className="flex-1"
            label={t('live.fillTargets')}
            testID="sheet-fill"
            disabled={!exercises.some(({ target }) => target)}
            onPress={fillTargets}
          />
          <Button
            className="flex-1"
            label={t(round < rounds ? 'live.nextRound' : 'live.complete')}
            testID="sheet-done"
            onPress={close}
          />
        </View>
        <UnsavedNotice />
      </View>
      <BottomSheetScrollView ref={scroll} keyboardShouldPersistTaps="handled">
        <View className={`${PAGE_CLASS} gap-5 px-5 pt-2`} style={{ paddingBottom: bottom + 24 }}>
          {session.participants.map(({ id, name }, row) => (
            <View key={id} className="gap-1">
              <Text variant="heading" role="heading">
                {name}
              </Text>
              <View className="flex-row flex-wrap gap-2">
                {exercises.map((exercise, column) => {
                  const cell = cells[row * exercises.length + column];
                  return (
                    cell && (
                      <ValueField
                        key={`${cell.key}/${fills[cell.key] ?? 0}`}
                        cell={cell.key}
                        nextCell={cell.next}
                        person={name}
                        exercise={exercise}
                        inputs={inputs}
                      />
                    )
                  );
                })}
              </View>
            </View>
          ))}
        </View>
      </BottomSheetScrollView>
    </>
  );
}

/** Only its buttons close it, so no swipe can skip a round's values. */
export function ValueSheet({ round }: { round: number }) {
  const { top } = useSafeAreaInsets();
  const [session] = useState(liveSession);
  return (
    <BottomSheet
      snapPoints={FULL_HEIGHT}
      topInset={top + TOP_BAR_HEIGHT}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      keyboardBehavior="extend"
      handleComponent={null}
      backgroundStyle={BACKGROUND}
      backgroundComponent={Backdrop}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      {session && <SheetContent session={session} round={round} />}
    </BottomSheet>
  );
}
