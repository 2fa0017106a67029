import {
  isPersonal,
  newBestSplits,
  personResults,
  referenceOf,
  resultOf,
  rulesOf,
  standingOf,
  type Standing,
  type Workout,
} from '@tracker/core';
import { Button, Card, EmptyBox, Note, Text } from '@tracker/ui';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { moveToTrash, openWorkout, useWorkout } from '@/stores/history';
import { useLive } from '@/stores/live';
import { Actions } from './Actions';
import { Amendments } from './Amendments';
import { IntervalFigures } from './IntervalFigures';
import { PhaseTable } from './PhaseTable';
import { RaceFigures } from './RaceFigures';
import { RaceReview } from './RaceReview';
import { PersonValues, Ranking } from './Ranking';
import { Repeats } from './Repeats';
import { TemplateTrend } from './TemplateTrend';
import { Totals } from './Totals';

type StepFiguresProps = { workout: Workout; best: Workout | undefined; standing: Standing };

/** All that needs one timeline with a time for each step. */
function StepFigures({ workout, best, standing }: StepFiguresProps) {
  const { t } = useWords();
  const { isCourse, isCountdown, hasSheets } = rulesOf(workout.routine);
  const bestSplits = newBestSplits(workout, standing);
  const [first, second] = workout.participants;
  return (
    <>
      {isCourse ? (
        <RaceFigures workout={workout} bestSplits={bestSplits} />
      ) : (
        <Repeats workout={workout} />
      )}
      {isCourse && !standing.isDoubtful && <RaceReview workout={workout} />}
      {isCountdown && <IntervalFigures workout={workout} />}
      <PhaseTable
        workout={workout}
        reference={referenceOf(workout.splitPlan, best)}
        bestSplits={bestSplits}
      />
      {hasSheets && first && !second && (
        <Card title={t('summary.values')}>
          <PersonValues workout={workout} participantId={first.id} />
        </Card>
      )}
    </>
  );
}

function Report({ workout }: { workout: Workout }) {
  const { t } = useWords();
  const digests = useDigests();
  const frozeTemplate = useLive(
    ({ completion }) => completion?.workoutId === workout.id && completion.frozeTemplate,
  );
  const standing = standingOf(workout.id, digests);
  // A doubtful time is not worth setting against the best.
  const best = openWorkout(standing.isDoubtful ? undefined : standing.best);
  const { note, timelines } = resultOf(workout);
  const ranking = workout.participants.length > 1 && <Ranking workout={workout} />;
  // A table of dashes is nothing to open with.
  const ranksFirst =
    ranking && personResults(workout).some(({ finishMs }) => finishMs !== undefined);
  return (
    <>
      {ranksFirst && ranking}
      <Totals workout={workout} best={best} />
      <Amendments workout={workout} best={standing.best} />
      {note !== undefined && (
        <Card title={t('correction.note')}>
          <Text tone="ink-soft" testID="summary-note">
            {note}
          </Text>
        </Card>
      )}
      {!ranksFirst && ranking}
      {frozeTemplate && (
        <Note icon="lock" look="accent" testID="summary-locked">
          {t('summary.locked')}
        </Note>
      )}
      {!workout.ownPace && !timelines[0].isUnsplit && (
        <StepFigures workout={workout} best={best} standing={standing} />
      )}
      <HeartPanel workout={workout} />
      <TemplateTrend workout={workout} history={digests} />
      <Actions workout={workout} />
    </>
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>) {
  const { t } = useWords();
  const { workoutId, isFresh = false } = route.params;
  const workout = useWorkout(workoutId);

  function trash() {
    navigation.goBack();
    moveToTrash(workoutId);
  }

  const action = (
    <>
      {!isFresh && !isPersonal(workoutId) && (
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
