import { isRace } from '@tracker/core/plan/race';
import { asksForValues, hasScore, isCountdown } from '@tracker/core/plan/routine';
import { newBestSplits, standingAt, type Standing } from '@tracker/core/results/bests';
import { hasRanking } from '@tracker/core/results/ranking';
import { referenceOf } from '@tracker/core/results/reference';
import type { Result } from '@tracker/core/results/result';
import { Button, Card, EmptyBox, Note, Text } from '@tracker/ui';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { HeartPanel } from '@/components/workout/HeartPanel';
import { useDigests } from '@/hooks/useDigests';
import { useTrash } from '@/hooks/useTrash';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { openResult, useResult } from '@/stores/history';
import { useLive } from '@/stores/live';
import { Actions, Reuse } from './Actions';
import { Amounts } from './Amounts';
import { Doubts } from './Doubts';
import { IntervalFigures } from './IntervalFigures';
import { PhaseTable } from './PhaseTable';
import { ProgressLink } from './ProgressLink';
import { RaceFigures } from './RaceFigures';

import { PersonValues, Ranking } from './Ranking';
import { Repeats } from './Repeats';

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

  return (
    <>
      {hasRaceTotals && <RaceFigures result={result} isDoubtful={standing.isDoubtful} />}
      {!isRace(routine) && <Repeats result={result} />}
      {isCountdown(routine) && !hasScore(routine) && <IntervalFigures result={result} />}
      <PhaseTable
        result={result}
        reference={referenceOf(result.splitPlan, best)}
        bestSplits={newBestSplits(result, standing)}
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
  const note = [workout.routine.note, workout.note].filter(Boolean).join('\n');
  // Without a finish time it holds only details.
  const ranksFirst = ranking && hasRanking(workout);
  return (
    <>
      {hasScore(workout.routine) && <Amounts result={result} />}
      {ranksFirst && ranking}
      <Totals result={result} best={best} />
      <Doubts result={result} />
      <Actions result={result} />
      <ProgressLink result={result} />
      {note !== '' && (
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
      {result.splits.length > 0 && <StepFigures result={result} best={best} standing={standing} />}
      <HeartPanel result={result} />
      <Reuse result={result} />
    </>
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>) {
  const { t } = useWords();
  const { isFresh = false } = route.params;
  const trash = useTrash();
  const result = useResult(route.params);

  const action = (
    <>
      {!isFresh && (
        <Button
          size="icon"
          look="plain"
          icon="trash"
          label={t('history.moveToTrash')}
          testID="summary-trash"
          onPress={() => trash(route.params, () => navigation.goBack())}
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
