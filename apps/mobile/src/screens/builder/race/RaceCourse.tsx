import { sum } from '@tracker/core/collections';
import { readDraft } from '@tracker/core/draft/draft';
import { segmentsOf } from '@tracker/core/plan/goal';
import { runMetersOf } from '@tracker/core/plan/round';
import { stepsOf, type Step } from '@tracker/core/plan/steps';
import { formatSeconds } from '@tracker/core/seconds';
import { Card, Text, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { dotted } from '@/i18n/planWords';
import { DASH, useWords } from '@/i18n/words';
import { goalOf, type DraftState, type DraftStore } from '../draftStore';

/** A step has no target while its base cannot be read. */
const courseOf = ({ draft }: DraftState) => stepsOf(readDraft(draft).preview);

type PhaseProps = { store: DraftStore; index: number };

function useStep<Part>({ store, index }: PhaseProps, select: (step: Step) => Part) {
  return useStore(store, state => {
    const step = courseOf(state)[index];
    return step && select(step);
  });
}

/** A leaf, so that a slider step renders only the figures that it changes. */
function ScaledTarget(props: PhaseProps) {
  const { t, target } = useWords();
  const kind = useStep(props, step => step.kind);
  const unit = useStep(props, step => step.target?.unit);
  const value = useStep(props, step => step.target?.value);
  return (
    <Text
      variant="label"
      tone={value === 0 ? 'ink-faint' : 'ink'}
      tabular
      testID={`race-${kind}-target`}
    >
      {value === undefined || !unit
        ? DASH
        : value === 0
          ? t('workout.skipped')
          : target({ value, unit })}
    </Text>
  );
}

/** The phase's time, and after a plus that of the transition which follows it. */
function GoalTimes({ store, index }: PhaseProps) {
  const times = useStore(store, state => {
    const { plan } = goalOf(state);
    return segmentsOf(readDraft(state.draft).preview)
      .flatMap(({ step, scale }, place) =>
        plan && step.index === index && scale > 0 ? formatSeconds(plan[place] ?? 0) : [],
      )
      .join(' + ');
  });
  return (
    times !== '' && (
      <Text variant="label" tone="flame-text" tabular testID="race-goal-times">
        {times}
      </Text>
    )
  );
}

function GoalTotal({ store }: { store: DraftStore }) {
  const { t } = useWords();
  const seconds = useStore(store, state => sum(goalOf(state).plan ?? []));
  return (
    seconds > 0 && (
      <ValueRow
        isAccent
        label={t('goal.withTransitions')}
        value={formatSeconds(seconds)}
        testID="goal-total"
      />
    )
  );
}

function RunningDistance({ store }: { store: DraftStore }) {
  const { t, kilometres } = useWords();
  const meters = useStore(store, state => runMetersOf(courseOf(state)));
  return (
    <Text variant="label" tone="flame-text">
      {t('race.running', { distance: kilometres(meters) })}
    </Text>
  );
}

function CoursePhase(props: PhaseProps) {
  const { load, exerciseName } = useWords();
  const slot = useStep(props, step => step.item.slot);
  const weight = useStep(props, step => load(step.item));
  const name = exerciseName({ name: '', slot });
  const number = Math.floor(props.index / 2) + 1;
  return (
    <View
      className={`justify-center px-2 py-1 ${slot === 'run' ? 'w-[38%]' : 'w-[61%] grow'} ${number % 2 === 1 ? 'bg-shade' : ''}`}
    >
      <Text variant="caption" tone="ink-soft">
        {slot === 'run' ? `${name} ${number}` : dotted(name, weight)}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <ScaledTarget {...props} />
        <GoalTimes {...props} />
      </View>
    </View>
  );
}

/** All 16 phases as they are scaled now: each run beside the station that follows it. */
export function RaceCourse({ store }: { store: DraftStore }) {
  const { t } = useWords();
  const count = useStore(store, state => courseOf(state).length);
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" role="heading">
          {t('race.course')}
        </Text>
        <RunningDistance store={store} />
      </View>
      <View className="flex-row flex-wrap overflow-hidden rounded-tile">
        {Array.from({ length: count }, (_, index) => (
          <CoursePhase key={index} store={store} index={index} />
        ))}
      </View>
      <GoalTotal store={store} />
    </Card>
  );
}
