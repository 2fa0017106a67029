import {
  comparableBefore,
  DOUBLE_TAP_MS,
  fastest,
  newBestSplits,
  type Workout,
} from '@tracker/core';
import { Button, EmptyBox, Note } from '@tracker/ui';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useTrashWithUndo } from '@/hooks/useTrashWithUndo';
import { steadyNow } from '@/device/clock';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { readWorkout, useHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { PeopleResults } from './PeopleResults';
import { PhaseTable } from './PhaseTable';
import { RaceFigures } from './RaceFigures';
import { TemplateTrend } from './TemplateTrend';
import { Totals } from './Totals';

function Actions({ workout, isFresh }: { workout: Workout; isFresh: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startWorkout = useStartWorkout();
  const [openedMs] = useState(steadyNow);
  const { id: workoutId, routine, participants, templateId } = workout;

  // These buttons may be right where the last Next was tapped twice.
  const deliberate = (action: () => void) => () => {
    if (!isFresh || steadyNow() - openedMs >= DOUBLE_TAP_MS) action();
  };
  const again = () =>
    startWorkout({ routine, participants, templateId }, () => navigation.replace('Live'));

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        look="light"
        className="grow"
        icon="image"
        label={t('summary.story')}
        testID="summary-story"
        onPress={deliberate(() => navigation.navigate('Story', { workoutId }))}
      />
      <Button
        look="light"
        className="grow"
        icon="analysis"
        label={t('summary.compare')}
        testID="summary-compare"
        onPress={deliberate(() =>
          navigation.popTo('Tabs', { screen: 'Analysis', params: { workoutId } }),
        )}
      />
      <Button
        look="dark"
        className="w-full"
        icon="again"
        label={t('summary.again')}
        testID="summary-again"
        onPress={deliberate(again)}
      />
    </View>
  );
}

function Report({ workout, isFresh }: { workout: Workout; isFresh: boolean }) {
  const { t } = useTranslation();
  const { digests } = useHistory();
  const frozeTemplate = useLive(
    ({ completion }) => completion?.workout.id === workout.id && completion.frozeTemplate,
  );
  const earlier = useMemo(() => comparableBefore(workout, digests), [workout, digests]);
  const best = useMemo(() => {
    const digest = fastest(earlier);
    return digest && readWorkout(digest.id);
  }, [earlier]);
  const bestSplits = newBestSplits(workout, earlier);
  return (
    <>
      <Totals workout={workout} best={best} />
      {frozeTemplate && (
        <Note icon="lock" look="accent" testID="summary-locked">
          {t('summary.locked')}
        </Note>
      )}
      {workout.routine.mode === 'race' && <RaceFigures workout={workout} bestSplits={bestSplits} />}
      <PhaseTable workout={workout} best={best} bestSplits={bestSplits} />
      <PeopleResults workout={workout} />
      <HeartPanel workout={workout} />
      <TemplateTrend workout={workout} history={digests} />
      <Actions workout={workout} isFresh={isFresh} />
    </>
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>) {
  const { t } = useTranslation();
  const { workoutId, isFresh = false } = route.params;
  const workout = useMemo(() => readWorkout(workoutId), [workoutId]);
  const trashWithUndo = useTrashWithUndo();

  function trash() {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    trashWithUndo(workoutId);
  }

  const action = (
    <>
      {!isFresh && (
        <Button
          size="icon"
          look="plain"
          icon="trash"
          label={t('history.moveToTrash')}
          testID="summary-trash"
          onPress={trash}
        />
      )}
      <Button
        size="small"
        look="light"
        icon="home"
        label={t('common.home')}
        testID="summary-home"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );
  return (
    <PushedScreen title={t(isFresh ? 'summary.title' : 'summary.detailTitle')} action={action}>
      <ScrollBody>
        {workout ? (
          <Report workout={workout} isFresh={isFresh} />
        ) : (
          <EmptyBox
            icon="alert"
            title={t('summary.unreadable')}
            hint={t('common.unreadableBody')}
          />
        )}
      </ScrollBody>
    </PushedScreen>
  );
}
