import { isRace } from '@tracker/core/plan/race';
import { asksForValues, hasScore, isCountdown } from '@tracker/core/plan/routine';
import { newBestSplits, standingAt, type Standing } from '@tracker/core/results/bests';
import { referenceOf } from '@tracker/core/results/reference';
import { resultsInClass, type Result } from '@tracker/core/results/result';
import { Button, Card, EmptyBox, Note, Text } from '@tracker/ui';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { moveToTrash, openResult, useResult } from '@/stores/history';
import { useLive } from '@/stores/live';
import { Actions } from './Actions';
import { Amendments } from './Amendments';
import { Amounts } from './Amounts';
import { IntervalFigures } from './IntervalFigures';
import { PhaseTable } from './PhaseTable';
import { RaceFigures } from './RaceFigures';
import { RaceReview } from './RaceReview';
import { PersonValues, Ranking } from './Ranking';
import { Repeats } from './Repeats';
import { TemplateTrend } from './TemplateTrend';
import { Totals } from './Totals';

type StepFiguresProps = { result: Result; best: Result | undefined; standing: Standing };

/** All that needs a time for each step. */
function StepFigures({ result, best, standing }: StepFiguresProps) {
  const { t } = useWords();
  const {
    workout,
    people: [first, second],
  } = result;
  const { routine } = workout;
  // Someone who waited for others has no running or station total of their own.
  const hasRaceTotals = isRace(routine) && result.kind !== 'marked';
  const bestSplits = newBestSplits(result, standing);
  return (
    <>
      {hasRaceTotals && <RaceFigures result={result} bestSplits={bestSplits} />}
      {hasRaceTotals && !standing.isDoubtful && <RaceReview result={result} />}
      {!isRace(routine) && <Repeats result={result} />}
      {isCountdown(routine) && !hasScore(routine) && <IntervalFigures result={result} />}
      <PhaseTable
        result={result}
        reference={referenceOf(result.splitPlan, best)}
        bestSplits={bestSplits}
      />
      {asksForValues(routine) && first && !second && (
        <Card title={t('summary.values')}>
          <PersonValues workout={workout} participantId={first.id} />
        </Card>
      )}
    </>
  );
}

function Report({ result }: { result: Result }) {
  const { t } = useWords();
  const { workout, people } = result;
  const digests = useDigests();
  const frozeTemplate = useLive(
    ({ completion }) => completion?.workoutId === workout.id && completion.frozeTemplate,
  );
  const standing = standingAt(result, digests);
  // Only what could be a best is set against the best.
  const best = openResult(standing.isDoubtful || result.kind !== 'own' ? undefined : standing.best);
  const ranking = people.length > 1 && <Ranking workout={workout} />;
  // A table of dashes is nothing to open with.
  const ranksFirst = ranking && resultsInClass(workout).some(({ ms }) => ms !== undefined);
  return (
    <>
      {hasScore(workout.routine) && <Amounts result={result} />}
      {ranksFirst && ranking}
      <Totals result={result} best={best} />
      <Amendments result={result} />
      {workout.note !== undefined && (
        <Card title={t('correction.note')}>
          <Text tone="ink-soft" testID="summary-note">
            {workout.note}
          </Text>
        </Card>
      )}
      {!ranksFirst && ranking}
      {frozeTemplate && (
        <Note icon="lock" look="accent" testID="summary-locked">
          {t('summary.locked')}
        </Note>
      )}
      {result.splits.length > 0 && <StepFigures result={result} best={best} standing={standing} />}
      <HeartPanel result={result} />
      <TemplateTrend result={result} history={digests} />
      <Actions result={result} />
    </>
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>) {
  const { t } = useWords();
  const { workoutId, isFresh = false } = route.params;
  const result = useResult(route.params);

  function trash() {
    navigation.goBack();
    moveToTrash(workoutId);
  }

  const action = (
    <>
      {!isFresh && result?.personId === undefined && (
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
        {result ? (
          <Report result={result} />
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
