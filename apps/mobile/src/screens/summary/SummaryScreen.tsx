import {
  doubtsOf,
  newBestSplits,
  referenceOf,
  resultOf,
  rulesOf,
  standingOf,
  type Workout,
} from '@tracker/core';
import { Button, Card, EmptyBox, Note, Text } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { moveToTrash, openWorkout, useDigests, useWorkout } from '@/stores/history';
import { useLive } from '@/stores/live';
import { Actions } from './Actions';
import { Amendments } from './Amendments';
import { IntervalFigures } from './IntervalFigures';
import { PeopleResults } from './PeopleResults';
import { PhaseTable } from './PhaseTable';
import { RaceFigures } from './RaceFigures';
import { RaceReview } from './RaceReview';
import { Repeats } from './Repeats';
import { TemplateTrend } from './TemplateTrend';
import { Totals } from './Totals';

function Report({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const digests = useDigests();
  const frozeTemplate = useLive(
    ({ completion }) => completion?.workoutId === workout.id && completion.frozeTemplate,
  );
  const standing = standingOf(workout.id, digests);
  // A doubtful time is not worth setting against the best.
  const best = openWorkout(standing.isDoubtful ? undefined : standing.best);
  const bestSplits = newBestSplits(workout, standing);
  const { note } = resultOf(workout);
  return (
    <>
      <Totals workout={workout} best={best} />
      <Amendments workout={workout} doubts={doubtsOf(workout, standing.best?.splitsMs)} />
      {note !== undefined && (
        <Card title={t('correction.note')}>
          <Text tone="ink-soft" testID="summary-note">
            {note}
          </Text>
        </Card>
      )}
      {frozeTemplate && (
        <Note icon="lock" look="accent" testID="summary-locked">
          {t('summary.locked')}
        </Note>
      )}
      {rulesOf(workout.routine).isCourse && (
        <>
          <RaceFigures workout={workout} bestSplits={bestSplits} />
          {!standing.isDoubtful && <RaceReview workout={workout} />}
        </>
      )}
      {rulesOf(workout.routine).isCountdown && <IntervalFigures workout={workout} />}
      {!rulesOf(workout.routine).isCourse && <Repeats workout={workout} />}
      <PhaseTable
        workout={workout}
        reference={referenceOf(workout.splitPlan, best)}
        bestSplits={bestSplits}
      />
      <PeopleResults workout={workout} />
      <HeartPanel workout={workout} />
      <TemplateTrend workout={workout} history={digests} />
      <Actions workout={workout} />
    </>
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>) {
  const { t } = useTranslation();
  const { workoutId, isFresh = false } = route.params;
  const workout = useWorkout(workoutId);

  function trash() {
    navigation.goBack();
    moveToTrash(workoutId);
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
          <Report workout={workout} />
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
