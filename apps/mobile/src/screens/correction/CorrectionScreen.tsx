import {
  correctWorkout,
  inPages,
  isFieldOf,
  isPersonal,
  resultOf,
  stepsToCorrect,
  type Step,
  type Workout,
} from '@tracker/core';
import { Note } from '@tracker/ui';
import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { SaveBar } from '@/components/form/ResultFields';
import { PageTurner } from '@/components/layout/PageTurner';
import { PAGE_CLASS, PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { useInputs } from '@/hooks/useInputs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWords } from '@/i18n/words';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { saveWorkout, useWorkout } from '@/stores/history';
import { createCorrectionStore } from './correctionStore';
import { Details } from './Details';
import { PhaseCard } from './PhaseCard';

/** A race for two fits on a page; a class has a row for each person in each phase. */
const ROWS_PER_PAGE = 32;

/** A time that is too short mostly belongs with the phase before it, which therefore stays in view. */
const LEAD = 240;

function Correction({ workout, stepId }: { workout: Workout; stepId: string | undefined }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const steps = stepsToCorrect(workout);
  const pages = inPages(steps, ROWS_PER_PAGE / workout.participants.length);
  const pageWith = (matches: (step: Step) => boolean) =>
    Math.max(
      0,
      pages.findIndex(members => members.some(matches)),
    );
  const inputs = useInputs();
  const scroll = useRef<ScrollView>(null);
  const [store] = useState(() => createCorrectionStore(workout, inputs));
  const [page, setPage] = useState(() => pageWith(step => step.id === stepId));
  const leave = useLeaveGuard(
    useStore(store, state => state.isEdited),
    t('correction.leaveBody'),
  );

  const reveal = (y: number) => scroll.current?.scrollTo({ y: y - LEAD, animated: false });

  function save() {
    const { workout: corrected, refusedField = '' } = store.submit();
    if (!corrected) return setPage(pageWith(step => isFieldOf(step, refusedField)));
    saveWorkout(correctWorkout(workout, resultOf(corrected), Date.now()));
    leave(() => navigation.goBack());
  }

  return (
    <PushedScreen
      title={t('correction.title')}
      footer={<SaveBar store={store} onSave={save} testID="edit" />}
    >
      {pages.length > 1 && (
        <View className={`${PAGE_CLASS} px-5 py-1`}>
          <PageTurner page={page} count={pages.length} onChange={setPage} testID="edit-page" />
        </View>
      )}
      <ScrollBody key={page} ref={scroll}>
        {page === 0 && !isPersonal(workout.id) && <Details store={store} />}
        <Note icon="interval">
          {t(workout.ownPace ? 'people.correctHint' : 'correction.timeHint')}
        </Note>
        {pages[page]?.map(step => (
          <PhaseCard
            key={step.id}
            store={store}
            step={step}
            previous={steps[steps.indexOf(step) - 1]}
            onFound={step.id === stepId ? reveal : undefined}
          />
        ))}
      </ScrollBody>
    </PushedScreen>
  );
}

export function CorrectionScreen({ route }: ScreenProps<'Correction'>) {
  const workout = useWorkout(route.params.workoutId);
  return workout ? <Correction workout={workout} stepId={route.params.stepId} /> : null;
}
