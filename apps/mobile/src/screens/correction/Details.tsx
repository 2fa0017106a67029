import { logOf } from '@tracker/core/record/revision';
import { hasOfficialTimes, isSimpleEntry } from '@tracker/core/record/simpleEntry';
import { Card } from '@tracker/ui';
import { View } from 'react-native';
import { DistanceFields } from '@/components/form/DistanceFields';
import { OfficialDivision, OfficialTimes } from '@/components/form/OfficialFields';
import { DateField, TextField } from '@/components/form/ResultFields';
import { useWords } from '@/i18n/words';
import type { CorrectionStore } from './correctionStore';

export function Details({ store }: { store: CorrectionStore }) {
  const words = useWords();
  const { t } = words;
  return (
    <Card>
      <TextField
        store={store}
        field="name"
        textOf={workout => logOf(workout).name}
        label={t('builder.name')}
        testID="edit-name"
      />
      <View className="flex-row gap-2">
        <DateField store={store} className="flex-1" testID="edit-date" />
        {!store.workout.isEntered && (
          <TextField
            store={store}
            field="timeOfDay"
            textOf={workout => words.timeOfDay(logOf(workout))}
            label={t('correction.timeOfDay')}
            className="w-20"
            inputMode="numeric"
            selectTextOnFocus
            testID="edit-time-of-day"
          />
        )}
      </View>
      <TextField
        store={store}
        field="note"
        textOf={workout => workout.note ?? ''}
        label={t('correction.note')}
        multiline
        numberOfLines={4}
        autoCorrect
        testID="edit-note"
      />
      {isSimpleEntry(store.workout) && <DistanceFields store={store} testID="edit" />}
      {hasOfficialTimes(store.workout) && (
        <>
          <OfficialDivision
            store={store}
            testID="edit"
            onChange={change =>
              store.edit(draft => ({
                ...draft,
                workout: { ...draft.workout, routine: change(draft.workout.routine) },
              }))
            }
          />
          <OfficialTimes store={store} testID="edit" />
        </>
      )}
    </Card>
  );
}
