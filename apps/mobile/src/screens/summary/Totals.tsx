import { plannedTotal } from '@tracker/core/plan/goal';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { isComplete, type Result } from '@tracker/core/results/result';
import { beats, changeOf, isGain } from '@tracker/core/results/score';
import { formatDifference, formatSeconds } from '@tracker/core/seconds';
import { Figure, HeroCard, Note, Text } from '@tracker/ui';
import { View } from 'react-native';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';

type Props = { result: Result };

function AgainstBest({ result, best }: Props & { best: Result }) {
  const words = useWords();
  const [isNewBest, change] = [beats(result, best), changeOf(result, best)];
  const winning = result.score ? 'newBestScore' : isGain(change) ? 'newBest' : 'narrowBest';
  const trailing = result.score
    ? 'againstBestScore'
    : isOwnerAlone(result.people)
      ? 'againstBest'
      : 'againstTheirBest';
  const text = words.t(`summary.${isNewBest ? winning : trailing}`, {
    difference: words.change(change),
    best: words.outcome(best),
  });
  return (
    <Note
      icon={isNewBest ? 'best' : 'interval'}
      look={isNewBest ? 'gain' : 'onDark'}
      testID="summary-best"
    >
      {text}
    </Note>
  );
}

function AgainstGoal({ result }: Props) {
  const words = useWords();
  if (!result.splitPlan) return null;
  const goal = plannedTotal(result.splitPlan);
  const difference = result.breakdown.seconds.counted - goal;
  const text = words.t('summary.againstGoal', {
    difference: formatDifference(difference),
    goal: formatSeconds(goal),
  });
  return (
    <Note icon="goal" look={difference <= 0 ? 'gain' : 'onDark'} testID="summary-goal">
      {text}
    </Note>
  );
}

function Headline({ result, reasons }: Props & { reasons: readonly string[] }) {
  const { t, outcome } = useWords();
  const figure = result.score ? 'score' : reasons.length > 0 ? 'result' : 'total';
  return (
    <View>
      <Text variant="overline" tone="chalk-soft">
        {dotted(
          t(`workout.${figure}`),
          result.workout.isEntered && t('workout.entered'),
          result.isCorrected && t('workout.corrected'),
        )}
      </Text>
      <Text variant="display" tone="chalk" testID={`summary-${figure}`}>
        {figure === 'total' ? formatSeconds(result.breakdown.seconds.total) : outcome(result)}
      </Text>
      {reasons.length > 0 && (
        <Text variant="caption" tone="chalk-soft" testID="summary-reason">
          {reasons.join('\n')}
        </Text>
      )}
    </View>
  );
}

type Kind = 'total' | 'active' | 'pause' | 'manual' | 'detected';

/** Without a pause, active time is the total once more and gets only a line. Of its kinds, only those that there were. */
function Pauses({ result, showsTotal }: Props & { showsTotal: boolean }) {
  const { t } = useWords();
  const { seconds: own } = result.breakdown;
  const seconds = { ...own, pause: own.manual + own.detected };
  const main: Kind[] = showsTotal ? ['total', 'active', 'pause'] : ['active', 'pause'];
  const small =
    seconds.pause > 0 ? (['manual', 'detected'] as const).filter(kind => seconds[kind] > 0) : main;
  return (
    <View className="gap-1">
      {seconds.pause > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {main.map(kind => (
            <Figure
              key={kind}
              isOnDark
              label={t(`workout.${kind}`)}
              value={formatSeconds(seconds[kind])}
              testID={`summary-${kind}`}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-4">
        {small.map(kind => (
          <Text key={kind} variant="caption" tone="chalk-soft">
            {t(`workout.${kind}`)}{' '}
            <Text variant="caption" tone="chalk" tabular testID={`summary-${kind}`}>
              {formatSeconds(seconds[kind])}
            </Text>
          </Text>
        ))}
      </View>
    </View>
  );
}

export function Totals({ result, best }: Props & { best: Result | undefined }) {
  const words = useWords();
  const { t, moment, scaling, people, earlyEnd } = words;
  const { workout } = result;
  const { routine } = workout;
  const early = earlyEnd(result) ?? (result.ms === undefined ? t('summary.noFinish') : undefined);
  const reasons = words.reasons(result);
  const toBeat = isComplete(result) ? best : undefined;

  return (
    <HeroCard>
      <View className="gap-0.5">
        <Text variant="heading" tone="chalk" role="heading">
          {result.name}
        </Text>
        <Text variant="caption" tone="chalk-soft">
          {dotted(
            t(`workout.${routine.mode}`),
            result.lane === undefined && t('people.ownPace'),
            moment(result, workout),
          )}
        </Text>
        {result.kind !== 'class' && !isOwnerAlone(result.people) && (
          <Text variant="caption" tone="chalk" numberOfLines={2}>
            {people(result.people)}
          </Text>
        )}
        {isRace(routine) && (
          <Text variant="label" tone="flame-bright">
            {scaling(routine)}
          </Text>
        )}
      </View>
      <Headline result={result} reasons={reasons} />
      <Pauses result={result} showsTotal={reasons.length > 0 || result.score !== undefined} />
      {early !== undefined ? (
        <Note icon="race" look="onDark">
          {early}
        </Note>
      ) : (
        (result.splitPlan ?? toBeat) && (
          <View className="gap-1.5">
            <AgainstGoal result={result} />
            {toBeat && <AgainstBest result={result} best={toBeat} />}
          </View>
        )
      )}
    </HeroCard>
  );
}
