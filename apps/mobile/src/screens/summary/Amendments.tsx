import { confirmWorkout, revertWorkout } from '@tracker/core/record/revision';
import { doubtsIn, previousLike } from '@tracker/core/results/bests';
import { addressOf } from '@tracker/core/results/digest';
import type { Result } from '@tracker/core/results/result';
import { formatMs, formatSeconds } from '@tracker/core/seconds';
import { Button, Card, Note } from '@tracker/ui';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { useDigests } from '@/hooks/useDigests';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { reopenWorkout } from '@/services/liveRunner';
import { saveWorkout, useHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { askFirst } from '@/stores/question';

const MOST_NAMED = 3;

const ACTION = { size: 'small', look: 'soft', className: 'max-w-full grow' } as const;

type Doubts = ReturnType<typeof doubtsIn>;

const confirm = ({ workout }: Result, doubts: Doubts) =>
  saveWorkout(
    confirmWorkout(
      workout,
      doubts.flatMap(({ whose }) => whose.lane ?? []),
    ),
  );

/** One lane of several goes back by itself. */
const revert = ({ workout, lane }: Result) =>
  saveWorkout(
    revertWorkout(workout, workout.recorded.lanes.length > 1 ? lane : undefined, newId()),
  );

function DoubtNote({ result, doubts }: { result: Result; doubts: Doubts }) {
  const { t, stepLabel, people } = useWords();
  const lines = doubts.slice(0, MOST_NAMED).map(({ whose, split, bestMs, isTransition }) =>
    t(bestMs === undefined ? 'summary.doubt' : 'summary.doubtAgainstBest', {
      name: dotted(
        whose !== result && people(whose.people),
        split.step.covers ? result.name : stepLabel(split.step),
        isTransition && t('workout.transition'),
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

function WayBack({ result }: { result: Result }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const canReopen = useLive(
    ({ completion }) =>
      completion?.workoutId === result.workoutId && completion.reopening !== undefined,
  );
  if (result.isCorrected)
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
            onConfirm: () => revert(result),
          })
        }
      />
    );
  return (
    canReopen &&
    result.personId === undefined && (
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

function CompareWithPrevious({ result }: { result: Result }) {
  const { workoutId, personId, lane } = result;
  const { t, day } = useWords();
  const navigation = useAppNavigation();
  const previous = useHistory(({ digests }) => previousLike(result, digests));
  if (!previous || lane === undefined) return null;
  return (
    <Button
      {...ACTION}
      icon="analysis"
      label={t('summary.compareWith', { day: day(previous) })}
      testID="summary-compare-previous"
      onPress={() =>
        navigation.navigate('Comparison', {
          addresses: [addressOf(previous), { workoutId, personId }],
        })
      }
    />
  );
}

/** The ways to put a result right, under whatever looks wrong in it. */
export function Amendments({ result }: { result: Result }) {
  const { t, day } = useWords();
  const navigation = useAppNavigation();
  const doubts = doubtsIn(result, useDigests());
  const best = doubts.find(({ bestMs }) => bestMs)?.best;
  const [first] = doubts;
  return (
    <Card title={first && t('summary.doubtTitle')} caption={t('summary.doubtBody')}>
      {first && <DoubtNote result={result} doubts={doubts} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...ACTION}
          look={first ? 'dark' : 'soft'}
          icon="edit"
          label={t('correction.open')}
          testID="summary-edit"
          onPress={() =>
            navigation.navigate('Correction', {
              workoutId: result.workoutId,
              personId: (first?.whose ?? result).personId,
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
            onPress={() => confirm(result, doubts)}
          />
        )}
        {/* The slip may be in the best. */}
        {best && (
          <Button
            {...ACTION}
            icon="best"
            label={t('summary.openBest', { day: day(best) })}
            testID="summary-open-best"
            onPress={() => navigation.push('Summary', addressOf(best))}
          />
        )}
        <WayBack result={result} />
        {!first && <CompareWithPrevious result={result} />}
      </View>
    </Card>
  );
}
