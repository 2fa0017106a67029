import { FORMS } from '@tracker/core/draft/forms';
import { goalDraftFrom } from '@tracker/core/draft/goalDraft';
import type { Routine, Template } from '@tracker/core/formats/schemas';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { followsTemplate } from '@tracker/core/plan/template';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useLineUp } from '@/components/people/useLineUp';
import { useInputs } from '@/hooks/useInputs';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { useLive } from '@/stores/live';
import {
  goalIn,
  rememberGoal,
  rememberLineUp,
  rememberRaceSetup,
  rememberRoutine,
  usePreferences,
} from '@/stores/preferences';
import { askFirst } from '@/stores/question';
import { addTemplate, addTemplateCopy, readTemplate, updateTemplate } from '@/stores/templates';
import { createDraftStore, goalOf } from './draftStore';
import { closeText } from './text/textActions';

/** The builder's content, kept through a kill, and the two ways to use it. */
export function useBuilder({ route, navigation }: ScreenProps<'Builder'>) {
  const words = useWords();
  const { t } = words;
  const { mode, templateId, kept } = route.params;
  const [template] = useState(() =>
    templateId === undefined ? undefined : readTemplate(templateId),
  );
  const inputs = useInputs();
  const [store] = useState(() =>
    createDraftStore({
      mode,
      template,
      kept,
      inputs,
      defaultName: name => t(`workout.${name}Name`),
    }),
  );
  const first = route.params.people;
  const people = useLineUp({
    offersOwnPace: useStore(store, ({ draft }) => FORMS[draft.mode].offersOwnPace),
    first,
    kept: kept?.people,
  });
  const showsText = useStore(store, ({ text }) => text !== undefined);
  const leave = useKeptForm({
    name: 'builder',
    store,
    contentOf: ({ draft, setAside, goal, text }) => ({
      templateId,
      draft,
      setAside,
      goal,
      text,
      people: first,
    }),
    people: people.edited,
    onBack: showsText ? () => closeText(store, words) : undefined,
  });
  const startWorkout = useStartWorkout();

  const knownGoal = usePreferences(preferences => goalIn(preferences, people.participants));
  useLayoutEffect(
    () => store.setState({ rememberedGoal: goalDraftFrom(knownGoal) }),
    [store, knownGoal],
  );

  function rememberRace(routine: Routine) {
    rememberRaceSetup(routine);
    const state = store.getState();
    const { goal } = goalOf(state);
    if (state.goal && goal) rememberGoal(people.participants, goal);
  }

  /** Over the template that is being edited, or else as a new one. */
  function saveThen(routine: Routine, onSaved: (savedId: Template['id']) => void) {
    if (!template) return onSaved(addTemplate(routine).id);
    const refusal = updateTemplate(template.id, routine);
    if (!refusal) return onSaved(template.id);
    askFirst({
      title: t('builder.refused'),
      body: t(`templates.${refusal}`),
      confirmLabel: t('builder.saveCopy'),
      onConfirm: () => onSaved(addTemplateCopy(routine).id),
    });
  }

  function start() {
    const routine = store.read();
    const who = routine && people.read();
    if (!routine || !who) return;
    rememberRace(routine);
    const startAs = (attemptedId?: string) =>
      startWorkout({ routine, ...who, templateId: attemptedId }, () =>
        leave(() => navigation.replace('Live')),
      );
    if (!template || useLive.getState().live) return startAs();
    if (followsTemplate(routine, template)) return startAs(template.id);
    askFirst({
      title: t('builder.saveFirst'),
      body: t('builder.untied'),
      confirmLabel: t('builder.saveAndStart'),
      otherLabel: t('builder.startUnsaved'),
      onConfirm: () => saveThen(routine, startAs),
      onOther: () => startAs(),
    });
  }

  function save() {
    const routine = store.read();
    // A template holds no people, but those who were typed in are not to be typed again.
    const hasOthers = !isOwnerAlone(people.participants);
    const who = routine && hasOthers && people.read();
    if (!routine || (hasOthers && !who)) return;
    saveThen(routine, shownId => {
      if (who) rememberLineUp(who, routine);
      rememberRoutine(routine);
      rememberRace(routine);
      leave(() => navigation.popTo('Tabs', { screen: 'Templates', params: { shownId } }));
    });
  }

  return { store, showsText, people, start, save };
}
