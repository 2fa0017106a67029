import { fieldOf, isBlank, UNITS, type DraftRow, type RowField } from '@tracker/core';
import { Button, Field, FieldError, Icon, Text } from '@tracker/ui';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { PAGE_CLASS } from '@/components/Screen';
import type { Inputs } from '@/components/useInputs';
import { useWords } from '@/i18n/words';

export type RowActions = {
  register: Inputs['register'];
  change: (id: string, changes: Partial<DraftRow>) => void;
  submitName: (index: number) => void;
  move: (from: number, to: number) => void;
  duplicate: (id: string) => void;
  remove: (id: string) => void;
};

type ExerciseRowProps = Partial<Record<`${Exclude<RowField, 'load'>}Error`, string>> & {
  row: DraftRow;
  index: number;
  isLast: boolean;
  canDuplicate: boolean;
  isTimed: boolean;
  actions: RowActions;
};

function bind({ row, actions }: ExerciseRowProps, field: RowField) {
  return {
    ref: actions.register(fieldOf(row, field)),
    value: row[field],
    onChangeText: (typed: string) => actions.change(row.id, { [field]: typed }),
  };
}

function Timing(props: ExerciseRowProps) {
  const { t } = useWords();
  return (
    <View className="flex-row gap-2">
      {(['work', 'rest'] as const).map(field => (
        <Field
          key={field}
          {...bind(props, field)}
          className="flex-1"
          label={t(`builder.${field}Seconds`)}
          caption={t(`builder.${field}Seconds`)}
          error={props[`${field}Error`]}
          testID={`${field}-seconds`}
          inputMode="numeric"
          selectTextOnFocus
        />
      ))}
    </View>
  );
}

function Demand(props: ExerciseRowProps) {
  const { t } = useWords();
  const { row, index, actions, targetError } = props;
  const number = index + 1;
  const [kind, unit] = [t(`workout.${row.kind}`), t(`workout.${row.unit}`)];

  function toggleKind() {
    const isRun = row.kind !== 'run';
    const usualUnit = isRun ? 'meters' : 'reps';
    actions.change(row.id, {
      kind: isRun ? 'run' : 'station',
      unit: isBlank(row.target) ? usualUnit : row.unit,
    });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          size="small"
          look="soft"
          icon={row.kind}
          label={kind}
          aria-label={t('builder.kindOf', { kind, number })}
          testID="exercise-kind"
          onPress={toggleKind}
        />
        <Field
          {...bind(props, 'target')}
          className="grow basis-18"
          label={t('builder.targetOf', { number })}
          placeholder={t('workout.target')}
          isInvalid={targetError !== undefined}
          testID="exercise-target"
          inputMode="decimal"
        />
        <Button
          size="small"
          look="soft"
          icon="cycle"
          label={unit}
          aria-label={t('builder.unitOf', { unit, number })}
          testID="exercise-unit"
          onPress={() =>
            actions.change(row.id, { unit: UNITS[(UNITS.indexOf(row.unit) + 1) % UNITS.length] })
          }
        />
      </View>
      <FieldError>{targetError}</FieldError>
    </>
  );
}

function Tools({ row, index, isLast, canDuplicate, actions }: ExerciseRowProps) {
  const { t } = useWords();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Button
        size="small"
        look="soft"
        className="grow basis-2/5"
        icon="up"
        label={t('builder.moveUp')}
        disabled={index === 0}
        onPress={() => actions.move(index, index - 1)}
      />
      <Button
        size="small"
        look="soft"
        className="grow basis-2/5"
        icon="down"
        label={t('builder.moveDown')}
        disabled={isLast}
        onPress={() => actions.move(index, index + 1)}
      />
      <Button
        size="small"
        look="soft"
        className="grow basis-2/5"
        icon="copy"
        label={t('builder.duplicate')}
        disabled={!canDuplicate}
        onPress={() => actions.duplicate(row.id)}
      />
      <Button
        size="small"
        look="soft"
        className="grow basis-2/5"
        icon="trash"
        label={t('builder.remove')}
        onPress={() => actions.remove(row.id)}
      />
    </View>
  );
}

export const ExerciseRow = memo(function ExerciseRow(props: ExerciseRowProps) {
  const { t } = useWords();
  const { index, isTimed, actions, nameError } = props;
  const number = index + 1;
  const startDrag = useReorderableDrag();
  const [showsTools, setShowsTools] = useState(false);
  return (
    <View className={`${PAGE_CLASS} px-5 pb-3`}>
      <View className="gap-2 rounded-card bg-card p-2.5">
        <View className="flex-row items-start">
          {/* The buttons under "more" do the same for keyboards and screen readers. */}
          <Pressable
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
          </Pressable>
          <Field
            {...bind(props, 'name')}
            className="flex-1"
            label={t('builder.exercise', { number })}
            placeholder={t('builder.exercise', { number })}
            error={nameError}
            testID="exercise-name"
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => actions.submitName(index)}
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
        {isTimed ? <Timing {...props} /> : <Demand {...props} />}
        {showsTools && <Tools {...props} />}
      </View>
    </View>
  );
});
