import { readDraft } from '@tracker/core/draft/draft';
import { FORMS } from '@tracker/core/draft/forms';
import { isRace } from '@tracker/core/plan/race';
import { Button, Card, Field, FieldError, Note, type FieldProps } from '@tracker/ui';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PushedScreen } from '@/components/layout/Screen';
import { LineUpEditor } from '@/components/people/LineUpEditor';
import { ModeChoice } from '@/components/workout/ModeChoice';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { problemsOf, useFieldError, type DraftStore } from './draftStore';
import { ExerciseList } from './ExerciseList';
import { IntervalTiming } from './IntervalTiming';
import { RaceSetup } from './race/RaceSetup';
import { useBuilder } from './useBuilder';

function DraftInput({
  store,
  field,
  ...props
}: Partial<FieldProps> & { store: DraftStore; field: 'name' | 'rounds' }) {
  const { t } = useWords();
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

/** The message for the rounds stands below both fields, since its own is too narrow. */
function NameAndRounds({ store, hasRounds }: { store: DraftStore; hasRounds: boolean }) {
  const roundsError = useFieldError(store, 'rounds');
  return (
    <>
      <View className="flex-row gap-2">
        <DraftInput store={store} field="name" testID="builder-name" className="flex-1" wraps />
        {hasRounds && (
          <DraftInput
            store={store}
            field="rounds"
            testID="rounds"
            inputMode="numeric"
            className="w-18"
            error={undefined}
            isInvalid={roundsError !== undefined}
          />
        )}
      </View>
      <FieldError>{roundsError}</FieldError>
    </>
  );
}

export function BuilderScreen(props: ScreenProps<'Builder'>) {
  const { t } = useWords();
  const { store, people, isTemplate, start, save } = useBuilder(props);
  const mode = useStore(store, ({ draft }) => draft.mode);
  const { isTimed, mostRounds } = FORMS[mode];

  const footer = (
    <>
      <FormProblem store={store} />
      <View className="flex-row gap-2">
        <Button
          look="light"
          className="flex-1"
          label={t(isTemplate ? 'builder.saveChanges' : 'builder.save')}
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
  const lead = isTemplate ? (
    <Note icon="lock">{t('templates.willLock')}</Note>
  ) : (
    <ModeChoice value={mode} onChange={store.switchMode} testID="builder-mode" />
  );
  const details = (
    <>
      <Card>
        <NameAndRounds store={store} hasRounds={mostRounds > 1} />
        {isTimed && <IntervalTiming store={store} />}
      </Card>
      <LineUpEditor state={people} />
    </>
  );
  return (
    <PushedScreen title={t(isTemplate ? 'builder.editTitle' : 'builder.title')} footer={footer}>
      {isRace({ mode }) ? (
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
