import { isSame, sum } from '@tracker/core/collections';
import { readDraft } from '@tracker/core/draft/draft';
import { goalField, withOwnSplit } from '@tracker/core/draft/goalDraft';
import { withDivisionChosen } from '@tracker/core/draft/presets';
import type { GoalDraft } from '@tracker/core/formats/draftSchemas';
import { DIVISIONS, type Division } from '@tracker/core/formats/schemas';
import { segmentsOf, type Segment } from '@tracker/core/plan/goal';
import { fieldOfDivision } from '@tracker/core/plan/race';
import { formatSeconds } from '@tracker/core/seconds';
import { Button, Card, Disclosure, Field, Text } from '@tracker/ui';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import { DayField } from '@/components/form/DayField';
import { FieldRow, tidyTime, useTyping } from '@/components/form/FieldRow';
import type { LineUpState } from '@/components/people/useLineUp';
import { DivisionChoice } from '@/components/workout/DivisionChoice';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { rememberGoal, rememberPeople } from '@/stores/preferences';
import { goalDraftOf, goalOf, problemsOf, type DraftState, type DraftStore } from '../draftStore';

type Props = { store: DraftStore };

const segmentsIn = ({ draft }: DraftState) => segmentsOf(readDraft(draft).preview);

function useGoalField(store: DraftStore, field: string) {
  const { problem } = useWords();
  const typing = useTyping();
  const error = useStore(store, state =>
    typing.hasFocus && !state.showsProblems ? undefined : problem(goalOf(state).problems?.[field]),
  );
  return { ...typing, error, ref: store.inputs.register(field) };
}

/** Someone's goal keeps its field until a division is chosen for them. */
function shownDivision(state: DraftState): Division | undefined {
  const { goal } = goalOf(state);
  const { division } = state.draft;
  return goal?.seconds && goal.field
    ? [division, ...DIVISIONS].find(other => fieldOfDivision(other) === goal.field)
    : division;
}

function RaceDivision({ store }: Props) {
  function choose(division: Division) {
    store.edit(withDivisionChosen(store.getState().draft, division));
    store.editGoal(goal => ({ ...goal, field: fieldOfDivision(division) }));
  }
  return (
    <DivisionChoice value={useStore(store, shownDivision)} onChange={choose} testID="goal-field" />
  );
}

function RaceDayField({ store }: Props) {
  const { t } = useWords();
  const today = useToday();
  // The day of a race that is over is not shown again.
  const day = useStore(store, state => {
    const { raceDay = '' } = goalDraftOf(state);
    const isOver = raceDay < today && raceDay === state.rememberedGoal.raceDay;
    return raceDay && !isOver ? raceDay : undefined;
  });
  const choose = (chosen: string | undefined) =>
    store.editGoal(goal => ({ ...goal, raceDay: chosen }));
  return (
    <DayField
      label={t('goal.raceDay')}
      value={day}
      min={today}
      error={day !== undefined && day < today ? t('goal.dayPassed') : undefined}
      onChange={choose}
      testID="goal-day"
      action={
        day !== undefined && (
          <Button
            size="icon"
            look="plain"
            icon="close"
            label={t('goal.clearDay')}
            testID="goal-day-clear"
            onPress={() => choose(undefined)}
          />
        )
      }
    />
  );
}

type GoalCardProps = Props & { people: LineUpState };

/** A division alone is no goal. */
const isSet = ({ time, raceDay }: GoalDraft) => time !== '' || raceDay !== undefined;

/** Start remembers a goal too, but a race day is mostly set from the sofa. */
function SaveGoal({ store, people }: GoalCardProps) {
  const { t } = useWords();
  const isChanged = useStore(
    store,
    ({ goal, rememberedGoal }) =>
      goal && !isSame(goal, rememberedGoal) && [goal, rememberedGoal].some(isSet),
  );

  function save() {
    const { goal } = goalOf(store.getState());
    const who = store.read() && people.read();
    if (!who || !goal) return;
    rememberPeople(who.people);
    rememberGoal(who.people, goal);
    const first = store.getInitialState();
    store.setState(({ draft }) => ({
      goal: undefined,
      isEdited: first.isEdited || draft !== first.draft,
    }));
    toast.success(t('goal.saved'));
  }

  return (
    isChanged && (
      <Button
        size="small"
        look="dark"
        icon="check"
        label={t('goal.save')}
        testID="goal-save"
        onPress={save}
      />
    )
  );
}

export function GoalCard({ store, people }: GoalCardProps) {
  const { t } = useWords();
  const time = useStore(store, state => goalDraftOf(state).time);

  const { hasFocus, error, ...input } = useGoalField(store, 'goal');

  return (
    <Card>
      <RaceDivision store={store} />
      <Field
        label={t('goal.timeLabel')}
        caption={t('goal.time')}
        placeholder="h:mm:ss"
        inputMode="numeric"
        selectTextOnFocus
        testID="goal-time"
        error={error}
        value={hasFocus ? time : tidyTime(time)}
        onChangeText={typed => store.editGoal(goal => ({ ...goal, time: typed }))}
        {...input}
      />
      <RaceDayField store={store} />
      <SaveGoal store={store} people={people} />
    </Card>
  );
}

function SplitField({ store, segment, index }: Props & { segment: Segment; index: number }) {
  const { t, stepLabel, stepTarget } = useWords();
  const planned = useStore(store, state => formatSeconds(goalOf(state).plan?.[index] ?? 0));
  const own = useStore(store, state => goalDraftOf(state).ownSplits[segment.id]);
  const { hasFocus, ...input } = useGoalField(store, goalField(segment));
  const name = stepLabel(segment.step);
  const isPhase = segment.of === 'phase';
  const showsTyped =
    own && (input.error !== undefined || (hasFocus && own.scale === segment.scale));
  return (
    <FieldRow
      owner={isPhase ? undefined : name}
      title={isPhase ? name : t('workout.transition')}
      detail={dotted(isPhase && stepTarget(segment.step), !!own?.time.trim() && t('goal.own'))}
      testID={isPhase ? 'goal-split' : 'goal-transition'}
      value={showsTyped ? own.time : planned}
      onChangeText={typed => store.editGoal(goal => withOwnSplit(goal, segment, typed))}
      {...input}
    />
  );
}

function SplitFields({ store }: Props) {
  const { t } = useWords();
  const segments = useStore(store, segmentsIn);
  const hasOwn = useStore(store, state => Object.keys(goalDraftOf(state).ownSplits).length > 0);
  return (
    <>
      <Text variant="caption" tone="ink-faint">
        {t('goal.splitsHint')}
      </Text>
      {segments.map(
        (segment, index) =>
          segment.scale > 0 && (
            <SplitField key={segment.id} store={store} segment={segment} index={index} />
          ),
      )}
      <Button
        size="small"
        look="soft"
        icon="again"
        label={t('goal.reset')}
        disabled={!hasOwn}
        testID="goal-reset"
        onPress={() => store.editGoal(goal => ({ ...goal, ownSplits: {} }))}
      />
    </>
  );
}

export function OwnSplits({ store }: Props) {
  const { t } = useWords();
  const total = useStore(store, state => {
    const { plan } = goalOf(state);
    return plan && formatSeconds(sum(plan));
  });
  const hasProblem = useStore(store, state =>
    segmentsIn(state).some(segment => problemsOf(state)?.[goalField(segment)]),
  );
  if (total === undefined) return null;
  return (
    <Disclosure
      icon="goal"
      title={t('goal.splits')}
      caption={t('goal.total', { total })}
      mustOpen={hasProblem}
      testID="goal-splits"
    >
      <SplitFields store={store} />
    </Disclosure>
  );
}
