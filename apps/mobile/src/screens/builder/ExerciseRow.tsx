import { duplicateRow, isFull, moveRow, withKind, withNextUnit } from '@tracker/core/draft/edits';
import { FORMS } from '@tracker/core/draft/forms';
import { Button, Icon, Text, Touchable } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { newId } from '@/device/ids';
import { DASH, useWords } from '@/i18n/words';
import type { DraftStore } from './draftStore';
import { editRow, submitName } from './rowActions';
import { RowErrors, RowInput } from './RowInput';

type RowProps = { store: DraftStore; rowId: string; index: number };

const useUnit = ({ store, index }: RowProps) =>
  useStore(store, ({ draft }) => draft.rows[index]?.unit ?? 'reps');

function Timing(props: RowProps) {
  const { t } = useWords();
  const { store, rowId } = props;
  const unit = t(`workout.${useUnit(props)}`);
  const fields = [
    ['work', t('builder.workSeconds'), 'work-seconds'],
    ['rest', t('builder.restSeconds'), 'rest-seconds'],
    ['target', t('builder.targetIn', { unit }), 'exercise-target'],
  ] as const;
  return (
    <>
      <View className="flex-row items-end gap-1.5">
        {fields.map(([field, label, testID]) => (
          <RowInput
            key={field}
            store={store}
            rowId={rowId}
            field={field}
            className="flex-1"
            label={label}
            caption={label}
            placeholder={DASH}
            testID={testID}
            inputMode="numeric"
            selectTextOnFocus
          />
        ))}
      </View>
      <RowErrors store={store} rowId={rowId} fields={['work', 'rest', 'target']} />
    </>
  );
}

function Demand(props: RowProps) {
  const { t } = useWords();
  const { store, rowId, index } = props;
  const kind = useStore(store, ({ draft }) => draft.rows[index]?.kind ?? 'station');
  const unit = useUnit(props);
  const number = index + 1;
  const [kindName, unitName] = [t(`workout.${kind}`), t(`workout.${unit}`)];

  const toggleKind = () =>
    editRow(store, rowId, row => withKind(row, kind === 'run' ? 'station' : 'run'));

  return (
    <>
      <View className="flex-row flex-wrap gap-1">
        <Button
          size="small"
          look="soft"
          icon={kind}
          label={kindName}
          aria-label={t('builder.kindOf', { kind: kindName, number })}
          testID="exercise-kind"
          onPress={toggleKind}
        />
        <RowInput
          store={store}
          rowId={rowId}
          field="target"
          className="grow basis-16"
          selectTextOnFocus
          label={t('builder.targetOf', { number })}
          placeholder={t('workout.target')}
          testID="exercise-target"
          inputMode="decimal"
        />
        <Button
          size="small"
          look="soft"
          icon="cycle"
          repeats
          label={unitName}
          aria-label={t('builder.unitOf', { unit: unitName, number })}
          testID="exercise-unit"
          onPress={() => editRow(store, rowId, withNextUnit)}
        />
        <RowInput
          store={store}
          rowId={rowId}
          field="load"
          className="grow basis-19"
          label={t('builder.loadOf', { number })}
          placeholder={DASH}
          unit={t('workout.kg')}
          testID="exercise-load"
          inputMode="decimal"
          selectTextOnFocus
        />
      </View>
      <RowErrors store={store} rowId={rowId} fields={['target', 'load']} />
    </>
  );
}

const TOOL = { size: 'small', look: 'soft', className: 'grow basis-2/5' } as const;

function Tools({ store, rowId, index }: RowProps) {
  const { t } = useWords();
  const rows = useStore(store, ({ draft }) => draft.rows);
  const moveBy = (places: number) => store.edit({ rows: moveRow(rows, index, index + places) });
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Button
        {...TOOL}
        icon="up"
        label={t('builder.moveUp')}
        disabled={index === 0}
        onPress={() => moveBy(-1)}
      />
      <Button
        {...TOOL}
        icon="down"
        label={t('builder.moveDown')}
        disabled={index === rows.length - 1}
        onPress={() => moveBy(1)}
      />
      <Button
        {...TOOL}
        icon="copy"
        label={t('builder.duplicate')}
        disabled={isFull(rows)}
        onPress={() => store.edit({ rows: duplicateRow(rows, rowId, newId()) })}
      />
      <Button
        {...TOOL}
        icon="trash"
        label={t('builder.remove')}
        onPress={() => store.edit({ rows: rows.filter(row => row.id !== rowId) })}
      />
    </View>
  );
}

function Grip({ number }: { number: number }) {
  const startDrag = useReorderableDrag();
  // Hidden from keyboards and screen readers, for which the row's tools do the same.
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      testID="exercise-grip"
      onPressIn={startDrag}
      className="size-11 flex-row items-center"
    >
      <Icon name="grip" colour="ink-faint" size={18} />
      <Text variant="label" tone="ink-soft" tabular maxFontSizeMultiplier={1}>
        {number}
      </Text>
    </Touchable>
  );
}

export function ExerciseRow({ store, rowId, index }: RowProps) {
  const { t } = useWords();
  const row = { store, rowId, index };
  const number = index + 1;
  const name = t('builder.exercise', { number });
  const isTimed = useStore(store, ({ draft }) => FORMS[draft.mode].isTimed);
  const [showsTools, setShowsTools] = useState(false);
  return (
    <View
      className={`${PAGE_CLASS} px-5 pb-3 web:[contain-intrinsic-height:auto_116px] web:[content-visibility:auto]`}
    >
      <View className="gap-2 rounded-card bg-card p-2.5">
        <View className="flex-row items-start">
          <View className="web:touch-none">
            <Grip number={number} />
          </View>
          <RowInput
            store={store}
            rowId={rowId}
            field="name"
            className="flex-1"
            label={name}
            placeholder={isTimed ? t('builder.optionalName') : name}
            testID="exercise-name"
            enterKeyHint="next"
            submitBehavior="submit"
            wraps
            onSubmitEditing={() => submitName(store, index)}
          />
          <Button
            size="icon"
            look="plain"
            icon={showsTools ? 'collapse' : 'more'}
            label={t('builder.toolsOf', { number })}
            aria-expanded={showsTools}
            testID="exercise-tools"
            onPress={() => setShowsTools(!showsTools)}
          />
        </View>
        <RowErrors store={store} rowId={rowId} fields={['name']} />
        {isTimed ? <Timing {...row} /> : <Demand {...row} />}
        {showsTools && <Tools {...row} />}
      </View>
    </View>
  );
}
