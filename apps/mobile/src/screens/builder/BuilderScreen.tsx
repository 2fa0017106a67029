import { followsTemplate, hasRounds, type Routine } from '@tracker/core';
import { Button, Card, Field, FieldError, Note } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { askFirst } from '@/components/confirm';
import { ModeChoice } from '@/components/ModeChoice';
import { ParticipantsEditor, useParticipants } from '@/components/Participants';
import { PushedScreen } from '@/components/Screen';
import { useStartWorkout } from '@/components/useStartWorkout';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { rememberRoutine } from '@/stores/preferences';
import { addTemplate, addTemplateCopy, readTemplate, updateTemplate } from '@/stores/templates';
import { ExerciseList } from './ExerciseList';
import { RaceSetup } from './race/RaceSetup';
import { useDraft, type DraftState } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';

function Basics({ state: { draft, edit, inputs, problems } }: { state: DraftState }) {
  const { t, problem } = useWords();
  const props = (field: 'name' | 'rounds') => ({
    ref: inputs.register(field),
    label: t(`builder.${field}`),
    caption: t(`builder.${field}`),
    value: draft[field],
    error: problem(problems?.[field]),
    selectTextOnFocus: true,
    onChangeText: (typed: string) => edit({ [field]: typed }),
  });
  return (
    <Card>
      <Field {...props('name')} testID="builder-name" />
      {hasRounds(draft.mode) && <Field {...props('rounds')} testID="rounds" inputMode="numeric" />}
    </Card>
  );
}

export function BuilderScreen({ route, navigation }: ScreenProps<'Builder'>) {
  const { t, problem } = useWords();
  const { mode, templateId } = route.params;
  const [template] = useState(() =>
    templateId === undefined ? undefined : readTemplate(templateId),
  );
  const state = useDraft(mode, template);
  const people = useParticipants();
  const leave = useLeaveGuard(state.isEdited || people.isEdited);
  const startWorkout = useStartWorkout();

  const templateFollowedBy = (routine: Routine | undefined) =>
    routine && template && followsTemplate(routine, template) ? template : undefined;

  function start() {
    const routine = state.read();
    const participants = routine && people.read();
    if (!routine || !participants) return;
    startWorkout({ routine, participants, templateId: templateFollowedBy(routine)?.id }, () => {
      rememberRoutine(routine);
      leave(() => navigation.replace('Live'));
    });
  }

  function save() {
    const routine = navigation.isFocused() && state.read();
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

  // An empty race is plain from the sliders, so it is said before any attempt.
  const listProblem = problem(state.reading.problems?.rows);
  const footer = (
    <>
      <FieldError>{listProblem ?? (state.problems && t('builder.checkFields'))}</FieldError>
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
  const header = (
    <View className="gap-3">
      {template ? (
        <Note icon="lock">
          {t(templateFollowedBy(state.reading.value) ? 'templates.willLock' : 'builder.untied')}
        </Note>
      ) : (
        <ModeChoice value={state.draft.mode} onChange={state.switchMode} testID="builder-mode" />
      )}
      <Basics state={state} />
      <ParticipantsEditor state={people} />
    </View>
  );
  const Body = state.draft.mode === 'race' ? RaceSetup : ExerciseList;
  return (
    <PushedScreen title={t(template ? 'builder.editTitle' : 'builder.title')} footer={footer}>
      <Body state={state} header={header} />
    </PushedScreen>
  );
}
