import { stepsToDo } from '@tracker/core/plan/steps';
import { entryField, isSimpleDraft } from '@tracker/core/record/entry';
import { withLanePeople } from '@tracker/core/record/people';
import { Card, Choice, Disclosure, Field, Note } from '@tracker/ui';
import { useState } from 'react';
import { useStore } from 'zustand';
import { DistanceFields } from '@/components/form/DistanceFields';
import { OfficialDivision, OfficialTimes } from '@/components/form/OfficialFields';
import { DateField, FigureRow, SaveBar, TextField } from '@/components/form/ResultFields';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { LineUpEditor } from '@/components/people/LineUpEditor';
import { useLineUp } from '@/components/people/useLineUp';
import { ScalingFields } from '@/components/workout/ScalingFields';
import { useInputs } from '@/hooks/useInputs';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { saveWorkout } from '@/stores/history';
import { rememberPeople, usePreferences } from '@/stores/preferences';
import { contentToKeep, createEntryStore, PASTE_FIELD, type EntryStore } from './entryStore';

type Props = { store: EntryStore };

const PASTE_BOX = { height: 72 };

const useRoutine = (store: EntryStore) => useStore(store, ({ draft }) => draft.routine);

function Race({ store }: Props) {
  const { scaling } = useWords();
  const routine = useRoutine(store);
  return (
    <>
      <Card>
        <DateField store={store} testID="result-date" />
        <OfficialDivision store={store} testID="result" onChange={store.editRoutine} />
      </Card>
      <Disclosure icon="race" title={scaling(routine)} testID="result-scaling">
        <ScalingFields
          stationPct={routine.stationPct}
          runPct={routine.runPct}
          onChange={change => store.editRoutine(race => ({ ...race, ...change(race) }))}
        />
      </Disclosure>
    </>
  );
}

function PasteBox({ store }: Props) {
  const { t } = useWords();
  const text = useStore(store, ({ draft }) => draft.typed[PASTE_FIELD] ?? '');
  const isRefused = useStore(store, ({ draft }) => draft.pasteProblem !== undefined);
  return (
    <Card>
      <Field
        multiline
        label={t('entry.paste')}
        caption={t('entry.paste')}
        style={PASTE_BOX}
        textAlignVertical="top"
        testID="result-paste"
        isInvalid={isRefused && text !== ''}
        value={text}
        onChangeText={typed => store.type(PASTE_FIELD, typed)}
      />
      {text.trim() !== '' && !isRefused && (
        <Note icon="check" look="gain">
          {t('entry.pasted')}
        </Note>
      )}
    </Card>
  );
}

function Times({ store }: Props) {
  const { t, stepLabel, stepDemand } = useWords();
  const routine = useRoutine(store);
  const steps = stepsToDo(routine);
  return (
    <Card title={t('live.splits')} caption={t('correction.timeHint')}>
      {steps.map((step, index) => {
        const next = steps[index + 1];
        return (
          <FigureRow
            key={step.id}
            store={store}
            field={entryField(step)}
            title={stepLabel(step)}
            detail={stepDemand(step)}
            testID="result-time"
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => store.inputs.focus(next ? entryField(next) : 'transitions')}
          />
        );
      })}
      <OfficialTimes store={store} testID="result" />
    </Card>
  );
}

function SimpleWorkout({ store }: Props) {
  const { t } = useWords();
  return (
    <Card>
      <TextField
        store={store}
        field="name"
        label={t('builder.name')}
        placeholder={t('entry.nameExample')}
        enterKeyHint="next"
        onSubmitEditing={() => store.inputs.focus('time')}
        testID="result-name"
      />
      <DateField store={store} testID="result-date" />
      <FigureRow
        store={store}
        field="time"
        title={t('entry.time')}
        detail={t('entry.timeHint')}
        testID="result-duration"
      />
      <DistanceFields store={store} testID="result" />
    </Card>
  );
}

export function EntryScreen({ navigation, route }: ScreenProps<'Entry'>) {
  const { t } = useWords();
  const inputs = useInputs();
  const division = usePreferences(preferences => preferences.raceDivision);
  const [store] = useState(() =>
    createEntryStore(
      { name: t('entry.name'), owner: t('common.me'), division, ...route.params },
      inputs,
    ),
  );
  const people = useLineUp({ kept: route.params?.kept.people });
  const leave = useKeptForm({
    name: 'entry',
    store,
    contentOf: ({ draft }) => contentToKeep(draft),
    people: people.edited,
  });
  const isSimple = useStore(store, ({ draft }) => isSimpleDraft(draft));
  const pasteProblem = useStore(store, ({ draft }) => (isSimple ? undefined : draft.pasteProblem));

  function save() {
    const { workout } = store.submit();
    const who = workout && people.read();
    if (!workout || !who) return;
    rememberPeople(who.people);
    saveWorkout({ ...workout, recorded: withLanePeople(workout.recorded, 0, who.people) });
    leave(() => navigation.replace('Summary', { workoutId: workout.id }));
  }

  return (
    <PushedScreen
      title={t('entry.title')}
      footer={<SaveBar store={store} onSave={save} otherProblem={pasteProblem} testID="result" />}
    >
      <ScrollBody>
        <Choice
          layout="track"
          label={t('entry.kind')}
          options={[
            { value: 'race', label: t('workout.race'), testID: 'result-kind-race' },
            { value: 'simple', label: t('entry.simple'), testID: 'result-kind-simple' },
          ]}
          value={isSimple ? 'simple' : 'race'}
          onChange={store.chooseKind}
        />
        {isSimple ? <SimpleWorkout store={store} /> : <Race store={store} />}
        <LineUpEditor title={t('correction.whose')} state={people} />
        {!isSimple && (
          <>
            <PasteBox store={store} />
            <Times store={store} />
          </>
        )}
      </ScrollBody>
    </PushedScreen>
  );
}
