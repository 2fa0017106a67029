import {
  confirmWorkout,
  correctWorkout,
  doubtsOf,
  formatMs,
  formatSeconds,
  previousLike,
  resultOf,
  type Digest,
  type Doubt,
  type Workout,
} from '@tracker/core';
import { Button, Card, Note } from '@tracker/ui';
import { View } from 'react-native';
import { dotted, useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { reopenWorkout } from '@/services/liveRunner';
import { saveWorkout, useHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { askFirst } from '@/stores/question';

const MOST_NAMED = 3;

const ACTION = { size: 'small', look: 'soft', className: 'max-w-full grow' } as const;

const confirm = (workout: Workout) => saveWorkout(confirmWorkout(workout, Date.now()));
const revert = (workout: Workout) =>
  saveWorkout(correctWorkout(workout, workout.recorded, Date.now()));

function Doubts({ workout, doubts }: { workout: Workout; doubts: readonly Doubt[] }) {
  const { t, stepLabel, between } = useWords();
  const lines = doubts.slice(0, MOST_NAMED).map(({ split, bestMs, isTransition }) =>
    t(bestMs === undefined ? 'summary.doubt' : 'summary.doubtAgainstBest', {
      name: dotted(
        split.part?.kind === 'unsplit'
          ? resultOf(workout).name
          : stepLabel(split.step, workout.routine),
        isTransition && between(workout.routine, 'transition'),
      ),
      time: formatSeconds((isTransition && split.transition?.seconds) || split.seconds),
      best: formatMs(bestMs ?? 0),
    }),
  );
  if (doubts.length > MOST_NAMED)
    lines.push(t('summary.moreDoubts', { count: doubts.length - MOST_NAMED }));
  return (
    <Note icon="alert" look="accent" testID="summary-doubt">
      {lines.join('\n')}
    </Note>
  );
}

function WayBack({ workout }: { workout: Workout }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const canReopen = useLive(
    ({ completion }) => completion?.workoutId === workout.id && completion.reopening !== undefined,
  );
  if (workout.correction)
    return (
      <Button
        {...ACTION}
        icon="again"
        label={t('summary.revert')}
        testID="summary-revert"
        onPress={() =>
          askFirst({
            title: t('summary.revertTitle'),
            body: t('summary.revertBody'),
            confirmLabel: t('summary.revert'),
            onConfirm: () => revert(workout),
          })
        }
      />
    );
  return (
    canReopen && (
      <Button
        {...ACTION}
        icon="undo"
        label={t('common.backToWorkout')}
        testID="summary-reopen"
        onPress={() => reopenWorkout() && navigation.replace('Live')}
      />
    )
  );
}

function CompareWithPrevious({ workoutId }: { workoutId: string }) {
  const { t, day } = useWords();
  const navigation = useAppNavigation();
  const previous = useHistory(({ digests }) => previousLike(workoutId, digests));
  if (!previous) return null;
  return (
    <Button
      {...ACTION}
      icon="analysis"
      label={t('summary.compareWith', { day: day(previous) })}
      testID="summary-compare-previous"
      onPress={() => navigation.navigate('Comparison', { workoutIds: [previous.id, workoutId] })}
    />
  );
}

/** The ways to put a result right, under whatever looks wrong in it. */
export function Amendments({ workout, best }: { workout: Workout; best: Digest | undefined }) {
  const { t, day } = useWords();
  const navigation = useAppNavigation();
  const doubts = doubtsOf(workout, best);
  const [first] = doubts;
  return (
    <Card title={first && t('summary.doubtTitle')} caption={t('summary.doubtBody')}>
      {first && <Doubts workout={workout} doubts={doubts} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...ACTION}
          look={first ? 'dark' : 'soft'}
          icon="edit"
          label={t('correction.open')}
          testID="summary-edit"
          onPress={() =>
            navigation.navigate('Correction', {
              workoutId: workout.id,
              stepId: first?.split.step.id,
            })
          }
        />
        {first && (
          <Button
            {...ACTION}
            icon="check"
            label={t('summary.itsRight')}
            testID="summary-confirm"
            onPress={() => confirm(workout)}
          />
        )}
        {/* The slip may be in the best. */}
        {best && doubts.some(({ bestMs }) => bestMs) && (
          <Button
            {...ACTION}
            icon="best"
            label={t('summary.openBest', { day: day(best) })}
            testID="summary-open-best"
            onPress={() => navigation.push('Summary', { workoutId: best.id })}
          />
        )}
        <WayBack workout={workout} />
        {!first && <CompareWithPrevious workoutId={workout.id} />}
      </View>
    </Card>
  );
}
