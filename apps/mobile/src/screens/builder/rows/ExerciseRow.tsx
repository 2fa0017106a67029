import { withKind, withMax, withOtherLoadUnit, withUnit } from '@tracker/core/draft/edits';
import { FORMS } from '@tracker/core/draft/forms';
import { readRow } from '@tracker/core/draft/readRow';
import { loadUnitOf, unitOf } from '@tracker/core/draft/rows';
import { TYPED_UNITS, type TypedUnit } from '@tracker/core/formats/draftSchemas';
import { isTime } from '@tracker/core/input/units';
import { Button, Chip, Toggle } from '@tracker/ui';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { editRow, submitName } from '../rowActions';
import { RowErrors, RowInput, useRow, type RowPlace } from '../RowInput';
import { Folded, RowFrame, useIsOpen, type RowProps } from './RowFrame';

/** These have the colon of a time or the dash of a ladder. */
const AMOUNT_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

function Timing({ store, rowId }: RowProps) {
  const { t } = useWords();
  return (
    <View className="flex-row items-end gap-1.5">
      {(['work', 'rest'] as const).map(field => (
        <RowInput
          key={field}
          store={store}
          rowId={rowId}
          field={field}
          className="flex-1"
          label={t(`builder.${field}Seconds`)}
          caption={t(`builder.${field}Seconds`)}
          testID={`${field}-seconds`}
          inputMode="numeric"
          selectTextOnFocus
        />
      ))}
    </View>
  );
}

const useIsMax = (row: RowPlace) =>
  useRow(row, ({ isMax }, { mode }) => FORMS[mode].hasBlocks && isMax) === true;

function Units({ onChosen, ...row }: RowProps & { onChosen: () => void }) {
  const { t } = useWords();
  const { store, rowId } = row;
  const [unit, isMax] = [useRow(row, unitOf), useIsMax(row)];
  const offersMax = useRow(row, (_, { mode }) => FORMS[mode].hasBlocks);

  function choose(chosen: TypedUnit) {
    editRow(store, rowId, current => withUnit(current, chosen));
    onChosen();
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {offersMax && (
        <Chip
          label={t('builder.max')}
          isOn={isMax}
          testID="exercise-max"
          onPress={() => editRow(store, rowId, current => withMax(current, !isMax))}
        />
      )}
      {TYPED_UNITS.filter(other => !(isMax && isTime(other))).map(other => (
        <Chip
          key={other}
          role="radio"
          label={t(`workout.${other}`)}
          isOn={other === unit}
          testID={`unit-${other}`}
          onPress={() => choose(other)}
        />
      ))}
    </View>
  );
}

function Demand(row: RowProps) {
  const { t } = useWords();
  const { store, rowId, index } = row;
  const [showsUnits, setShowsUnits] = useState(false);
  const isMax = useIsMax(row);
  const ownUnit = t(`workout.${useRow(row, unitOf) ?? 'reps'}`);
  const unit = isMax ? t('workout.max', { unit: ownUnit }) : ownUnit;
  const loadUnit = t(`workout.${useRow(row, loadUnitOf) ?? 'kg'}`);
  const number = index + 1;
  const field = {
    store,
    rowId,
    className: 'grow basis-12',
    selectTextOnFocus: true,
    keyboardType: AMOUNT_KEYBOARD,
  };
  return (
    <>
      <View className="flex-row flex-wrap items-center">
        <RowInput
          {...field}
          field="target"
          className="grow-2 basis-16"
          label={t('builder.targetOf', { number })}
          placeholder={t(isMax ? 'builder.maxTime' : 'workout.target')}
          testID="exercise-target"
        />
        <Button
          size="tight"
          look="plain"
          icon="cycle"
          label={unit}
          aria-label={t('builder.unitOf', { unit, number })}
          aria-expanded={showsUnits}
          testID="exercise-unit"
          onPress={() => setShowsUnits(!showsUnits)}
        />
        <RowInput
          {...field}
          field="load"
          className="grow basis-18"
          label={t('builder.loadOf', { number })}
          placeholder={t('builder.load')}
          testID="exercise-load"
        />
        <Button
          size="tight"
          look="plain"
          icon="cycle"
          repeats
          label={loadUnit}
          aria-label={dotted(loadUnit, t('builder.loadOf', { number }))}
          testID="load-unit"
          onPress={() => editRow(store, rowId, withOtherLoadUnit)}
        />
      </View>
      {showsUnits && <Units {...row} onChosen={() => setShowsUnits(false)} />}
    </>
  );
}

function NoteField({ store, rowId }: RowPlace) {
  const { t } = useWords();
  return (
    <RowInput
      store={store}
      rowId={rowId}
      field="note"
      label={t('builder.note')}
      placeholder={t('builder.note')}
      testID="exercise-note"
    />
  );
}

function Extras(row: RowPlace) {
  const { t } = useWords();
  const { store, rowId } = row;
  const isRun = useRow(row, ({ kind }) => kind === 'run') === true;
  const waits = useRow(row, (own, { mode }) =>
    FORMS[mode].hasBlocks && isTime(unitOf(own)) ? own.waitsForNext === true : undefined,
  );
  return (
    <>
      <NoteField {...row} />
      <Toggle
        label={t('builder.isRun')}
        isOn={isRun}
        onChange={isOn => editRow(store, rowId, own => withKind(own, isOn ? 'run' : 'station'))}
        testID="exercise-kind"
      />
      {waits !== undefined && (
        <Toggle
          label={t('builder.waits')}
          isOn={waits}
          onChange={waitsForNext => editRow(store, rowId, () => ({ waitsForNext }))}
          testID="exercise-waits"
        />
      )}
    </>
  );
}

function DemandLine(row: RowProps) {
  const { itemDemand, t } = useWords();
  const text = useRow(row, (own, { mode }) => {
    const { value } = readRow(own, mode);
    return value
      ? value.map(itemDemand).join(' / ')
      : dotted(own.target, own.load) || t('problems.required');
  });
  return <Folded {...row} text={text} className="max-w-1/2 items-end" />;
}

export function ExerciseRow(row: RowProps) {
  const { t } = useWords();
  const { store, rowId, index } = row;
  const name = t('builder.exercise', { number: index + 1 });
  const isTimed = useStore(store, ({ draft }) => FORMS[draft.mode].isTimed);
  const isOpen = useIsOpen(row);
  const line = (
    <>
      <RowInput
        store={store}
        rowId={rowId}
        field="name"
        className="flex-1"
        isBare={!isOpen}
        label={name}
        placeholder={isTimed ? t('builder.optionalName') : name}
        testID="exercise-name"
        enterKeyHint="next"
        submitBehavior="submit"
        wraps
        onPasteLines={store.editText}
        onSubmitEditing={() => submitName(store, rowId)}
      />
      {!isOpen && <DemandLine {...row} />}
    </>
  );
  return (
    <RowFrame {...row} isOpen={isOpen} line={line} extras={<Extras store={store} rowId={rowId} />}>
      <RowErrors store={store} rowId={rowId} fields={['name']} />
      {isTimed && <Timing {...row} />}
      <Demand {...row} />
      <RowErrors store={store} rowId={rowId} fields={['work', 'rest', 'target', 'load', 'note']} />
    </RowFrame>
  );
}
