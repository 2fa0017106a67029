import { inPages } from '@tracker/core/collections';
import { lineUpOf } from '@tracker/core/draft/lineUp';
import { hasPerson } from '@tracker/core/plan/people';
import type { Step } from '@tracker/core/plan/steps';
import { hasRow } from '@tracker/core/record/breakdown';
import { isFieldOf } from '@tracker/core/record/correctionDraft';
import { withLanePeople } from '@tracker/core/record/people';
import { correctWorkout, logOf } from '@tracker/core/record/revision';
import { resultOf, type Result } from '@tracker/core/results/result';
import { Note } from '@tracker/ui';
import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { SaveBar } from '@/components/form/ResultFields';
import { PageTurner } from '@/components/layout/PageTurner';
import { PAGE_CLASS, PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { LineUpEditor } from '@/components/people/LineUpEditor';
import { useLineUp } from '@/components/people/useLineUp';
import { newId } from '@/device/ids';
import { useInputs } from '@/hooks/useInputs';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useRoster } from '@/hooks/useRoster';
import { useWords } from '@/i18n/words';
import { useAppNavigation, type Routes, type ScreenProps } from '@/navigation/routes';
import { saveWorkout, useResult } from '@/stores/history';
import { rememberPeople } from '@/stores/preferences';
import { createCorrectionStore } from './correctionStore';
import { Details } from './Details';
import { PhaseCard } from './PhaseCard';

/** A race for two fits on a page; a class has a row for each person in each phase. */
const ROWS_PER_PAGE = 32;

/** A time that is too short mostly belongs with the phase before it, which therefore stays in view. */
const LEAD = 240;

function Correction({ result, stepId, kept }: Routes['Correction'] & { result: Result }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const { workout, lane } = result;
  const inputs = useInputs();
  const [store] = useState(() => createCorrectionStore(result, kept, inputs));
  const steps =
    lane === undefined
      ? []
      : store
          .timesIn(workout)
          .splits.filter(
            split => !split.step.skipped && (hasRow(split) || !split.step.block.isOpen),
          )
          .map(({ step }) => step);
  const pages = inPages(steps, ROWS_PER_PAGE / store.people.length);
  const pageWith = (matches: (step: Step) => boolean) =>
    Math.max(
      0,
      pages.findIndex(members => members.some(matches)),
    );
  const scroll = useRef<ScrollView>(null);
  const [page, setPage] = useState(() => pageWith(step => step.id === stepId));
  const people = useLineUp({
    first: lineUpOf({ people: store.people }, useRoster()),
    kept: kept?.people,
    others: resultOf(workout).people.filter(({ id }) => !hasPerson(store.people, id)),
  });
  const leave = useKeptForm({
    name: 'correction',
    store,
    contentOf: store.contentOf,
    people: people.edited,
  });

  const reveal = (y: number) => scroll.current?.scrollTo({ y: y - LEAD, animated: false });

  function save() {
    const { workout: corrected, refusedField = '' } = store.submit();
    if (!corrected) return setPage(pageWith(step => isFieldOf(step, refusedField)));
    const whose = people.edited ? people.read()?.people : store.people;
    if (!whose) return setPage(0);
    const correction = withLanePeople(logOf(corrected), lane ?? -1, whose);
    if (people.edited) rememberPeople(whose);
    saveWorkout(correctWorkout(workout, { ...corrected, correction }, newId()));
    leave(() => navigation.goBack());
  }

  return (
    <PushedScreen
      title={t('correction.title')}
      footer={<SaveBar store={store} onSave={save} personId={result.personId} testID="edit" />}
    >
      {pages.length > 1 && (
        <View className={`${PAGE_CLASS} px-5 py-1`}>
          <PageTurner page={page} count={pages.length} onChange={setPage} testID="edit-page" />
        </View>
      )}
      <ScrollBody key={page} ref={scroll}>
        {page === 0 && result.personId === undefined && <Details store={store} />}
        {page === 0 && lane !== undefined && (
          <LineUpEditor title={t('correction.whose')} state={people} />
        )}
        <Note icon="interval">
          {t(lane === undefined ? 'people.correctHint' : 'correction.timeHint')}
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
  const result = useResult(route.params);
  return result ? <Correction {...route.params} result={result} /> : null;
}
