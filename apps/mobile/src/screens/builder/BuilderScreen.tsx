import { followsTemplate, readDraft, rulesOf, type Routine } from '@tracker/core';
import { Button, Card, Field, FieldError, Note, type FieldProps } from '@tracker/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { askFirst } from '@/stores/question';
import { ModeChoice } from '@/components/workout/ModeChoice';
import { ParticipantsEditor, useParticipants } from '@/components/workout/Participants';
import { PushedScreen } from '@/components/layout/Screen';
import { useInputs } from '@/hooks/useInputs';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { rememberRoutine } from '@/stores/preferences';
import { addTemplate, addTemplateCopy, readTemplate, updateTemplate } from '@/stores/templates';
import { createDraftStore, problemsOf, useFieldError, type DraftStore } from './draftStore';
import { ExerciseList } from './ExerciseList';
import { RaceSetup } from './race/RaceSetup';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

function DraftInput({
  store,
  field,
  ...props
}: Partial<FieldProps> & { store: DraftStore; field: 'name' | 'rounds' }) {
  const { t } = useTranslation();
  const value = useStore(store, ({ draft }) => draft[field]);
  const error = useFieldError(store, field);
  const label = t(`builder.${field}`);
  return (
    <Field
      ref={store.inputs.register(field)}
      label={label}
      caption={label}
      value={value}
      error={error}
      selectTextOnFocus
      onChangeText={typed => store.edit({ [field]: typed })}
      {...props}
    />
  );
}

function FormProblem({ store }: { store: DraftStore }) {
  const { t, problem } = useWords();
  const message = useStore(store, state => {
    // An empty race is plain from the sliders, so it is said before any attempt.
    const { stationPct, runPct } = state.draft;
    const problems =
      stationPct + runPct === 0 ? readDraft(state.draft).problems : problemsOf(state);
    return problem(problems?.rows) ?? (problemsOf(state) && t('builder.checkFields'));
  });
  return <FieldError>{message}</FieldError>;
}

export function BuilderScreen({ route, navigation }: ScreenProps<'Builder'>) {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const [template] = useState(() =>
    templateId === undefined ? undefined : readTemplate(templateId),
  );
  const inputs = useInputs();
  const [store] = useState(() =>
    createDraftStore({
      mode: route.params.mode,
      template,
      inputs,
      defaultName: name => t(`workout.${name}Name`),
    }),
  );
  const mode = useStore(store, ({ draft }) => draft.mode);
  const isEdited = useStore(store, state => state.isEdited);
  const people = useParticipants();
  const leave = useLeaveGuard(isEdited || people.isEdited, t('builder.leaveBody'));
  const startWorkout = useStartWorkout();

  function start() {
    const routine = store.read();
    const participants = routine && people.read();
    if (!routine || !participants) return;
    const isAttempt = template && followsTemplate(routine, template);
    startWorkout({ routine, participants, templateId: isAttempt ? template.id : undefined }, () =>
      leave(() => navigation.replace('Live')),
    );
  }

  function save() {
    const routine = store.read();
    if (!routine) return;
    const saveBy = (write?: (routine: Routine) => unknown) => {
      write?.(routine);
      rememberRoutine(routine);
      leave(() => navigation.popTo('Tabs', { screen: 'Templates' }));
    };
    if (!template) return saveBy(addTemplate);
    const refusal = updateTemplate(template.id, routine);
    if (!refusal) return saveBy();
    askFirst({
      title: t('builder.refused'),
      body: t(`templates.${refusal}`),
      confirmLabel: t('builder.saveCopy'),
      onConfirm: () => saveBy(addTemplateCopy),
    });
  }

  const footer = (
    <>
      <FormProblem store={store} />
      <View className="flex-row gap-2">
        <Button
          look="light"
          className="flex-1"
          label={t(template ? 'builder.saveChanges' : 'builder.save')}
          testID="builder-save"
          onPress={save}
        />
        <Button
          icon="play"
          className="flex-1"
          label={t('builder.start')}
          testID="builder-start"
          onPress={start}
        />
      </View>
    </>
  );
  const lead = template ? (
    <Note icon="lock">{t(isEdited ? 'builder.untied' : 'templates.willLock')}</Note>
  ) : (
    <ModeChoice value={mode} onChange={store.switchMode} testID="builder-mode" />
  );
  const details = (
    <>
      <Card>
        <DraftInput store={store} field="name" testID="builder-name" />
        {rulesOf({ mode }).mostRounds > 1 && (
          <DraftInput store={store} field="rounds" testID="rounds" inputMode="numeric" />
        )}
      </Card>
      <ParticipantsEditor state={people} />
    </>
  );
  return (
    <PushedScreen title={t(template ? 'builder.editTitle' : 'builder.title')} footer={footer}>
      {rulesOf({ mode }).isCourse ? (
        <RaceSetup store={store} header={lead} footer={details} />
      ) : (
        <ExerciseList
          store={store}
          header={
            <>
              {lead}
              {details}
            </>
          }
        />
      )}
    </PushedScreen>
  );
}
