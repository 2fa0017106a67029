import { readDraft } from '@tracker/core/draft/draft';
import { FORMS } from '@tracker/core/draft/forms';
import { rowsShown } from '@tracker/core/draft/rows';
import type { Mode } from '@tracker/core/formats/schemas';
import { isRace } from '@tracker/core/plan/race';
import { sizeOf } from '@tracker/core/plan/routine';
import { Button, Card, FieldError, Note, Text } from '@tracker/ui';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { PushedScreen } from '@/components/layout/Screen';
import { LineUpEditor } from '@/components/people/LineUpEditor';
import { ModeChoice } from '@/components/workout/ModeChoice';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { DraftInput } from './DraftInput';
import { problemsOf, useFieldError, type DraftStore } from './draftStore';
import { ExerciseList } from './ExerciseList';
import { IntervalSets, IntervalTiming } from './IntervalTiming';
import { RaceSetup } from './race/RaceSetup';
import { addFirstHeader } from './rowActions';
import { openText } from './text/textActions';
import { TextView } from './text/TextView';
import { useBuilder } from './useBuilder';

function PlanSize({ store }: { store: DraftStore }) {
  const { t, kilometres } = useWords();
  const { exercises, runMeters } = useStore(
    store,
    useShallow(({ draft }) => sizeOf(readDraft(draft).preview)),
  );
  const more = useStore(store, ({ draft }) =>
    readDraft(draft).preview.blocks.some(({ isOpen }) => isOpen),
  )
    ? '+'
    : '';
  const figure = { variant: 'caption', tabular: true } as const;
  return (
    <Text variant="caption" tone="ink-soft" className="-mb-1 text-center">
      {`${t('builder.phases')} `}
      <Text {...figure} testID="plan-phases">
        {exercises}
      </Text>
      {`${more} · ${t('builder.running')} `}
      <Text {...figure} testID="plan-run">
        {kilometres(runMeters)}
      </Text>
    </Text>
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
function NameAndRounds({ store, mode }: { store: DraftStore; mode: Mode }) {
  const { t } = useWords();
  const { mostRounds, hasBlocks } = FORMS[mode];
  const hasRounds = useStore(
    store,
    ({ draft }) => mostRounds > 1 && rowsShown(draft)[0]?.kind !== 'block',
  );
  const roundsError = useFieldError(store, 'rounds');
  return (
    <>
      <View className="flex-row gap-2">
        <DraftInput
          store={store}
          field="name"
          testID="builder-name"
          className="flex-1"
          wraps
          onPasteLines={isRace({ mode }) ? undefined : store.editText}
        />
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
      {hasRounds && hasBlocks && (
        <Button
          size="tight"
          look="plain"
          icon="interval"
          className="-my-2 self-start"
          label={t('builder.blockOptions')}
          testID="block-options"
          onPress={() => addFirstHeader(store)}
        />
      )}
    </>
  );
}

export function BuilderScreen(props: ScreenProps<'Builder'>) {
  const words = useWords();
  const { t } = words;
  const { store, showsText, people, start, save } = useBuilder(props);
  const { isTemplate } = store;
  const hasNote = useStore(store, ({ draft }) => draft.note !== undefined);
  const mode = useStore(store, ({ draft }) => draft.mode);
  const { isTimed } = FORMS[mode];
  if (showsText) return <TextView store={store} onStart={start} />;

  const footer = (
    <>
      <FormProblem store={store} />
      <PlanSize store={store} />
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
    <View className="gap-1">
      <ModeChoice value={mode} onChange={store.switchMode} testID="builder-mode" />
      <Text variant="caption" tone="ink-soft" className="text-center">
        {t(`home.${mode}`)}
      </Text>
    </View>
  );
  const details = (
    <>
      <Card>
        <NameAndRounds store={store} mode={mode} />
        {isTimed && <IntervalTiming store={store} />}
        {hasNote && (
          <DraftInput
            store={store}
            field="note"
            testID="builder-note"
            multiline
            selectTextOnFocus={false}
          />
        )}
      </Card>
      {isTimed && <IntervalSets store={store} />}
      <LineUpEditor state={people} />
    </>
  );
  const toText = !isRace({ mode }) && (
    <Button
      size="small"
      look="light"
      icon="text"
      label={t('text.text')}
      testID="builder-text"
      onPress={() => openText(store, words)}
    />
  );
  return (
    <PushedScreen
      title={t(isTemplate ? 'builder.editTitle' : 'builder.title')}
      action={toText}
      footer={footer}
    >
      {isRace({ mode }) ? (
        <RaceSetup store={store} people={people} header={lead} footer={details} />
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
