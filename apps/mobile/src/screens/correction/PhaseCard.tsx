import type { Workout } from '@tracker/core/formats/schemas';
import { rowKey } from '@tracker/core/live/roundValues';
import { reportsOf } from '@tracker/core/plan/reports';
import { asksForValues, exercisesOf } from '@tracker/core/plan/routine';
import type { Place, Step } from '@tracker/core/plan/steps';
import { FIELDS, partAt, pausedMsIn } from '@tracker/core/record/correctionDraft';
import { logOf } from '@tracker/core/record/revision';
import { resultOf } from '@tracker/core/results/result';
import { reportedIn } from '@tracker/core/results/score';
import { formatMs, formatSeconds } from '@tracker/core/seconds';
import { Card, Toggle } from '@tracker/ui';
import { useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { FigureRow } from '@/components/form/ResultFields';
import { usePreview } from '@/components/form/resultForm';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import type { CorrectionStore } from './correctionStore';
import { MissedTap } from './MissedTap';

type StepProps = { store: CorrectionStore; step: Step; name: string };

const timeText = (store: CorrectionStore, place: Place) => (workout: Workout) => {
  const seconds = partAt(store.timesIn(workout), place)?.seconds;
  return seconds === undefined ? '' : formatSeconds(seconds);
};

/** Only where there was one: a correction invents no pause. */
function PauseRow({ store, place, name }: { store: CorrectionStore; place: Place; name: string }) {
  const { t } = useWords();
  const hasPause = usePreview(store, workout => pausedMsIn(store.timesIn(workout), place) > 0);
  if (!hasPause && pausedMsIn(store.timesIn(store.workout), place) === 0) return null;
  return (
    <FigureRow
      store={store}
      field={FIELDS.pause(place)}
      textOf={workout => formatMs(pausedMsIn(store.timesIn(workout), place))}
      owner={name}
      title={t('workout.manual')}
      testID="edit-pause"
    />
  );
}

function Splits({ store, step, name }: StepProps) {
  const { t, person } = useWords();
  return store.people.map(participant => (
    <FigureRow
      key={participant.id}
      store={store}
      field={FIELDS.split(step, participant.id)}
      textOf={workout => {
        const ms = store.timesIn(workout).splits[step.index]?.marks?.[participant.id];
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
  const column = exercisesOf(store.workout.routine).indexOf(step.item);
  return store.people.map(participant => (
    <FigureRow
      key={participant.id}
      kind="number"
      store={store}
      field={FIELDS.value(step, participant.id)}
      textOf={workout => {
        const row =
          logOf(workout).values[rowKey({ round: step.round, participantId: participant.id })];
        const value = row?.[column];
        return typeof value === 'number' ? number(value) : '';
      }}
      owner={name}
      title={dotted(store.people.length > 1 && person(participant), t('correction.value'))}
      testID="edit-value"
    />
  ));
}

function Reports({ store, step, name }: StepProps) {
  const { person, number, reportLabel, t } = useWords();
  return reportsOf(store.workout.routine, step).flatMap(report =>
    store.people.map(participant => (
      <FigureRow
        key={report.kind + participant.id}
        kind="number"
        store={store}
        field={FIELDS.value(step, participant.id, report.kind)}
        textOf={workout => {
          const { splits } = resultOf(workout, participant.id);
          const value = reportedIn(workout, splits, participant.id).find(
            own => own.step === step && own.kind === report.kind,
          )?.value;
          return value === undefined ? '' : number(value);
        }}
        owner={name}
        title={dotted(
          store.people.length > 1 && person(participant),
          report.kind === 'max' ? t('correction.value') : reportLabel(report),
        )}
        testID="edit-value"
      />
    )),
  );
}

function Unfinished({ store, step }: StepProps) {
  const { t } = useWords();
  const isOn = usePreview(
    store,
    workout => store.timesIn(workout).splits[step.index]?.status === 'cut',
  );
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
  const { t } = useWords();
  const place: Place = { step, of: 'transition' };
  const { followUp, isFinal } = step;
  const wasTaken = partAt(store.timesIn(store.workout), place) !== undefined;
  const couldBeTaken = followUp === 'transition' && !isFinal;
  if (store.workout.isEntered || !followUp || !(wasTaken || couldBeTaken)) return null;
  const title = t(`workout.${followUp}`);
  return (
    <View className="gap-2 border-t border-line pt-3">
      <FigureRow
        store={store}
        field={FIELDS.time(place)}
        textOf={timeText(store, place)}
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

  const place: Place = { step, of: 'phase' };

  const props = {
    store,
    step,
    name: step.kind === 'whole' ? t('summary.finishTime') : stepLabel(step),
  };
  const isTimed = usePreview(
    store,
    workout => store.timesIn(workout).splits[step.index]?.part !== undefined,
  );
  const isRoundBegun = usePreview(store, workout => step.round <= store.timesIn(workout).rounds);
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
          textOf={timeText(store, place)}
          title={props.name}
          detail={dotted(
            stepDemand(step),
            !isTimed && step.durationMs !== 0 && t('workout.notReached'),
          )}
          testID={isExercise ? 'edit-time' : 'edit-rest'}
        />
        {isTimed && (
          <>
            {isExercise && <Unfinished {...props} />}
            <PauseRow store={store} place={place} name={props.name} />
            <Reports {...props} />
            {isExercise && store.people.length > 1 && <Splits {...props} />}
          </>
        )}
        {isRoundBegun && asksForValues(store.workout.routine) && <Values {...props} />}
        {isTimed && <Transition {...props} />}
      </Card>
    </>
  );
}
