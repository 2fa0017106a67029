import type { Workout } from '@tracker/core/formats/schemas';
import type { Problem } from '@tracker/core/input/text';
import { readDate } from '@tracker/core/input/time';
import { localDayOf, logOf } from '@tracker/core/record/revision';
import { resultOf } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { Button, Field, FieldError, Figure, type FieldProps } from '@tracker/ui';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/i18n/words';
import { DayField } from './DayField';
import { FieldRow, tidyTime, useTyping, type FieldRowProps } from './FieldRow';
import { usePreview, type ResultForm } from './resultForm';

type Binding = {
  store: ResultForm;
  field: string;
  /** Its text until something is typed. */
  textOf?: (workout: Workout) => string;
};

function useBinding({ store, field, textOf }: Binding, tidy: (text: string) => string = String) {
  const { problem } = useWords();
  const { hasFocus, ...focusEvents } = useTyping();
  const value = useStore(
    store,
    ({ draft, reading }) => draft.typed[field] ?? textOf?.(reading.preview) ?? '',
  );
  const error = useStore(store, ({ draft, reading, wasRefused }) => {
    const own = reading.problems?.[field];
    const isUnreached = own?.code === 'required' && !(field in draft.typed);
    return wasRefused || !(hasFocus || isUnreached) ? problem(own) : undefined;
  });
  return {
    error,
    ref: store.inputs.register(field),
    value: hasFocus ? value : tidy(value),
    onChangeText: (text: string) => store.type(field, text),
    ...focusEvents,
  };
}

export function TextField({ store, field, textOf, ...props }: Binding & FieldProps) {
  return <Field caption={props.label} {...useBinding({ store, field, textOf })} {...props} />;
}

/** Also one that is refused, which the preview does not take. */
function dayIn(typed = '') {
  const { value } = readDate(typed);
  return value === undefined ? undefined : new Date(value).toISOString().slice(0, 10);
}

export function DateField({
  store,
  ...props
}: Pick<Binding, 'store'> & { className?: string; testID: string }) {
  const { t, problem } = useWords();
  return (
    <DayField
      label={t('correction.date')}
      value={useStore(
        store,
        ({ draft, reading }) => dayIn(draft.typed.date) ?? localDayOf(logOf(reading.preview)),
      )}
      max={useToday()}
      error={useStore(store, ({ reading }) => problem(reading.problems?.date))}
      onChange={day => store.type('date', day)}
      {...props}
    />
  );
}

type FigureRowProps = Binding & FieldRowProps & { kind?: 'time' | 'number' };

export function FigureRow({ kind = 'time', store, field, textOf, ...props }: FigureRowProps) {
  const input = useBinding({ store, field, textOf }, kind === 'time' ? tidyTime : undefined);
  return <FieldRow inputMode={kind === 'time' ? 'numeric' : 'decimal'} {...input} {...props} />;
}

type SaveBarProps = {
  store: ResultForm;
  onSave: () => void;
  /** Whose total it shows. */
  personId?: string;
  /** One that belongs to no field. */
  otherProblem?: Problem;
  /** The total gets `-total` added, the button `-save`. */
  testID: string;
};

export function SaveBar({ store, onSave, personId, otherProblem, testID }: SaveBarProps) {
  const { t, problem } = useWords();
  const total = usePreview(store, workout => resultOf(workout, personId).breakdown.seconds.total);
  // Said here too, since the field's own message may be under the keyboard.
  const message = useStore(store, ({ reading, wasRefused }) =>
    problem(otherProblem ?? (wasRefused ? Object.values(reading.problems ?? {})[0] : undefined)),
  );
  return (
    <>
      <FieldError>{message}</FieldError>
      <View className="flex-row items-center gap-2">
        <Figure
          label={t('workout.total')}
          value={formatSeconds(total)}
          testID={`${testID}-total`}
        />
        <Button
          className="grow"
          icon="check"
          label={t('correction.save')}
          testID={`${testID}-save`}
          onPress={onSave}
        />
      </View>
    </>
  );
}
