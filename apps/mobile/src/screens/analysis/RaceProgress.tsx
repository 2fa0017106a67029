import { plannedTotal, splitPlanOf } from '@tracker/core/plan/goal';
import { isOwnerAlone } from '@tracker/core/plan/people';
import type { Digest } from '@tracker/core/results/digest';
import { raceProgress } from '@tracker/core/results/raceReview';
import { formatDifference, formatMs, formatSeconds, wholeSeconds } from '@tracker/core/seconds';
import { Disclosure, Note, ValueRow } from '@tracker/ui';
import { TimeTrend } from '@/components/charts/TimeTrend';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import { openWorkout } from '@/stores/history';
import { goalIn, usePreferences } from '@/stores/preferences';

/** Of one person's races at one scaling, newest first. */
function Figures({ races }: { races: readonly Digest[] }) {
  const { t, day } = useWords();
  const { finished, best, bestSplitsMs, bestTransitionsMs, isMixed } = raceProgress(
    races,
    useDigests(),
  );
  const [latest, first] = [finished[0], finished.at(-1)];
  const goal = usePreferences(preferences => latest && goalIn(preferences, latest.people));
  const routine = goal && openWorkout(latest)?.routine;
  const plan = routine && splitPlanOf(routine, goal);
  const goalSeconds = plan && plannedTotal(plan);
  if (!latest || !first) return <ValueRow label={t('goal.noneFinished')} value="" />;
  return (
    <>
      {first !== latest && (
        <TimeTrend
          points={finished
            .map(race => ({ seconds: race.ms / 1000, isBest: race === best }))
            .reverse()}
          from={day(first)}
          to={day(latest)}
          goalSeconds={goalSeconds}
        />
      )}
      {goalSeconds !== undefined && (
        <>
          <ValueRow
            isAccent
            label={t('goal.atScaling')}
            value={formatSeconds(goalSeconds)}
            testID="progress-goal"
          />
          <ValueRow
            label={t('goal.latestAgainst')}
            value={formatDifference(wholeSeconds(latest.ms) - goalSeconds)}
            testID="progress-gap"
          />
        </>
      )}
      {best && (
        <ValueRow label={t('workout.best')} value={formatMs(best.ms)} testID="progress-best" />
      )}
      {bestSplitsMs > 0 && (
        <>
          <ValueRow
            label={t('goal.bestSplits')}
            value={formatMs(bestSplitsMs)}
            testID="progress-splits"
          />
          {bestTransitionsMs > 0 && (
            <ValueRow
              label={t('goal.bestTransitions')}
              value={formatMs(bestSplitsMs + bestTransitionsMs)}
              testID="progress-ideal"
            />
          )}
        </>
      )}
      {isMixed && <Note icon="station">{t('goal.mixed')}</Note>}
    </>
  );
}

/** `races` are those of one combination, newest first. It follows whoever did the latest. */
export function RaceProgress({
  races,
  startsOpen,
}: {
  races: readonly Digest[];
  startsOpen: boolean;
}) {
  const { t, people } = useWords();
  const [latest] = races;
  if (!latest) return null;
  return (
    <Disclosure
      icon="goal"
      title={t('goal.progress')}
      caption={isOwnerAlone(latest.people) ? undefined : people(latest.people)}
      startsOpen={startsOpen}
      testID="race-progress"
    >
      <Figures races={races.filter(({ peopleKey }) => peopleKey === latest.peopleKey)} />
    </Disclosure>
  );
}
