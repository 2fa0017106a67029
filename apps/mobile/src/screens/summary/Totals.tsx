import { plannedTotal } from '@tracker/core/plan/goal';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import type { Result } from '@tracker/core/results/result';
import { formatDifference, formatSeconds } from '@tracker/core/seconds';
import { Figure, HeroCard, Note, Text } from '@tracker/ui';
import { View } from 'react-native';
import { dotted, useWords } from '@/i18n/words';

type Props = { result: Result };

function AgainstBest({ result, best }: Props & { best: Result }) {
  const { t } = useWords();
  const [own, other] = [result.breakdown, best.breakdown];
  const isNewBest = own.ms.counted < other.ms.counted;
  const difference = own.seconds.counted - other.seconds.counted;
  const winning = difference < 0 ? 'newBest' : 'narrowBest';
  const trailing = isOwnerAlone(result.people) ? 'againstBest' : 'againstTheirBest';
  const text = t(`summary.${isNewBest ? winning : trailing}`, {
    difference: formatDifference(difference),
    best: formatSeconds(other.seconds.counted),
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
  const { t } = useWords();
  const { total, counted } = result.breakdown.seconds;
  const figure = reasons.length > 0 ? 'result' : 'total';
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
        {formatSeconds(figure === 'total' ? total : counted)}
      </Text>
      {reasons.length > 0 && (
        <Text variant="caption" tone="chalk-soft" testID="summary-reason">
          {reasons.join('\n')}
        </Text>
      )}
    </View>
  );
}

export function Totals({ result, best }: Props & { best: Result | undefined }) {
  const words = useWords();
  const { t, moment, scaling, people, earlyEnd } = words;
  const {
    workout,
    breakdown: { seconds },
  } = result;
  const { routine } = workout;
  const early = earlyEnd(result) ?? (result.ms === undefined ? t('summary.noFinish') : undefined);
  const reasons = words.reasons(result);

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
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-3">
          {reasons.length > 0 && (
            <Figure
              isOnDark
              label={t('workout.total')}
              value={formatSeconds(seconds.total)}
              testID="summary-total"
            />
          )}
          <Figure
            isOnDark
            label={t('workout.active')}
            value={formatSeconds(seconds.active)}
            testID="summary-active"
          />
          <Figure
            isOnDark
            label={t('workout.pause')}
            value={formatSeconds(seconds.manual + seconds.detected)}
            testID="summary-pause"
          />
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          {(['manual', 'detected'] as const).map(type => (
            <Text key={type} variant="caption" tone="chalk-soft">
              {t(`workout.${type}`)}{' '}
              <Text variant="caption" tone="chalk" tabular testID={`summary-${type}`}>
                {formatSeconds(seconds[type])}
              </Text>
            </Text>
          ))}
        </View>
      </View>
      {early !== undefined ? (
        <Note icon="race" look="onDark">
          {early}
        </Note>
      ) : (
        <>
          <AgainstGoal result={result} />
          {best && <AgainstBest result={result} best={best} />}
        </>
      )}
    </HeroCard>
  );
}
