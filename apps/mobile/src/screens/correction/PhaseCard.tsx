import {
  breakdownOf,
  FIELDS,
  formatMs,
  formatSeconds,
  pausedMsIn,
  resultOf,
  rowKey,
  rulesOf,
  shownSeconds,
  splitAt,
  stepAfter,
  type Place,
  type Step,
  type Workout,
} from '@tracker/core';
import { Card, Toggle } from '@tracker/ui';
import { useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { FigureRow } from '@/components/form/ResultFields';
import { usePreview } from '@/components/form/resultForm';
import { dotted, useWords } from '@/i18n/words';
import type { CorrectionStore } from './correctionStore';
import { MissedTap } from './MissedTap';

type StepProps = { store: CorrectionStore; step: Step; name: string };

const timeText = (place: Place) => (workout: Workout) => {
  const seconds = shownSeconds(workout, place);
  return seconds === undefined ? '' : formatSeconds(seconds);
};

/** Only where there was one: a correction invents no pause. */
function PauseRow({ store, place, name }: { store: CorrectionStore; place: Place; name: string }) {
  const { t } = useWords();
  const hasPause = usePreview(store, workout => pausedMsIn(workout, place) > 0);
  if (!hasPause && pausedMsIn(store.workout, place) === 0) return null;
  return (
    <FigureRow
      store={store}
      field={FIELDS.pause(place)}
      textOf={workout => formatMs(pausedMsIn(workout, place))}
      owner={name}
      title={t('workout.manual')}
      testID="edit-pause"
    />
  );
}

function Splits({ store, step, name }: StepProps) {
  const { t, person } = useWords();
  return store.workout.participants.map(participant => (
    <FigureRow
      key={participant.id}
      store={store}
      field={FIELDS.split(step, participant.id)}
      textOf={workout => {
        const ms = splitAt(workout, step)?.marks?.[participant.id];
        return ms === undefined ? '' : formatMs(ms);
      }}
      owner={name}
      title={dotted(person(participant), t('correction.split'))}
      testID="edit-split"
    />
  ));
}

function Values({ store, step, name }: StepProps) {
  const { t, person, number } = useWords();
  const { routine, participants } = store.workout;
  const column = routine.exercises.indexOf(step.exercise);
  return participants.map(participant => (
    <FigureRow
      key={participant.id}
      kind="number"
      store={store}
      field={FIELDS.value(step, participant.id)}
      textOf={workout => {
        const row =
          resultOf(workout).values[rowKey({ round: step.round, participantId: participant.id })];
        const value = row?.[column];
        return typeof value === 'number' ? number(value) : '';
      }}
      owner={name}
      title={dotted(participants.length > 1 && person(participant), t('correction.value'))}
      testID="edit-value"
    />
  ));
}

function Unfinished({ store, step }: StepProps) {
  const { t } = useWords();
  const isOn = usePreview(store, workout => splitAt(workout, step)?.status === 'cut');
  return (
    <Toggle
      label={t('correction.unfinished')}
      isOn={isOn}
      onChange={isCut =>
        store.edit(draft => ({ ...draft, cuts: { ...draft.cuts, [step.id]: isCut } }))
      }
      testID="edit-unfinished"
    />
  );
}

function Transition({ store, step, name }: StepProps) {
  const { between } = useWords();
  const { routine } = store.workout;
  const place: Place = { step, of: 'transition' };
  const title = between(routine, 'transition');
  const wasTaken = splitAt(store.workout, step)?.transition !== undefined;
  if (store.workout.isEntered || store.workout.recorded.timelines[0].isUnsplit) return null;
  if (!wasTaken && !(rulesOf(routine).hasTransitions && stepAfter(routine, step))) return null;
  return (
    <View className="gap-2 border-t border-line pt-3">
      <FigureRow
        store={store}
        field={FIELDS.time(place)}
        textOf={timeText(place)}
        owner={name}
        title={title}
        testID="edit-transition"
      />
      <PauseRow store={store} place={place} name={dotted(name, title)} />
    </View>
  );
}

type PhaseCardProps = Omit<StepProps, 'name'> & {
  previous: Step | undefined;
  /** For the phase that the screen was opened for: hears once where it lies. */
  onFound?: (y: number) => void;
};

export function PhaseCard({ store, step, previous, onFound }: PhaseCardProps) {
  const { t, stepLabel, stepDemand } = useWords();
  const { routine, participants } = store.workout;
  const place: Place = { step, of: 'phase' };
  const { isUnsplit } = store.workout.recorded.timelines[0];
  const props = {
    store,
    step,
    name: isUnsplit ? t('summary.finishTime') : stepLabel(step, routine),
  };
  const isTimed = usePreview(store, workout => splitAt(workout, step)?.part !== undefined);
  const isRoundBegun = usePreview(store, workout => step.round <= breakdownOf(workout).rounds);
  const isExercise = step.kind !== 'rest';
  const isFound = useRef(false);

  function find({ nativeEvent }: LayoutChangeEvent) {
    if (!isFound.current) onFound?.(nativeEvent.layout.y);
    isFound.current = true;
  }

  return (
    <>
      {previous && <MissedTap store={store} step={previous} next={step} />}
      <Card className={onFound ? 'border-2 border-flame' : ''} onLayout={onFound && find}>
        <FigureRow
          store={store}
          field={FIELDS.time(place)}
          textOf={timeText(place)}
          title={props.name}
          detail={dotted(!isUnsplit && stepDemand(step), !isTimed && t('workout.notReached'))}
          testID={isExercise ? 'edit-time' : 'edit-rest'}
        />
        {isTimed && (
          <>
            {isExercise && <Unfinished {...props} />}
            <PauseRow store={store} place={place} name={props.name} />
            {isExercise && participants.length > 1 && <Splits {...props} />}
          </>
        )}
        {isRoundBegun && rulesOf(routine).hasSheets && <Values {...props} />}
        {isTimed && <Transition {...props} />}
      </Card>
    </>
  );
}
