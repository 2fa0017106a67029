import {
  breakdownOf,
  formatDifference,
  formatSeconds,
  isOwnerAlone,
  plannedTotal,
  resultOf,
  rulesOf,
  type Workout,
} from '@tracker/core';
import { Figure, HeroCard, Note, Text } from '@tracker/ui';
import { View } from 'react-native';
import { dotted, useWords, type Words } from '@/i18n/words';

/** The time that bests and goals go by, where it is not the total. */
function countedTime({ t }: Words, workout: Workout) {
  const { manual, net } = breakdownOf(workout).seconds;
  return manual > 0 && t('summary.counted', { time: formatSeconds(net) });
}

function AgainstBest({ workout, best }: { workout: Workout; best: Workout }) {
  const words = useWords();
  const { t } = words;
  const [own, other] = [breakdownOf(workout), breakdownOf(best)];
  const isNewBest = own.ms.net < other.ms.net;
  const difference = own.seconds.net - other.seconds.net;
  const winning = difference < 0 ? 'newBest' : 'narrowBest';
  const trailing = isOwnerAlone(workout.participants) ? 'againstBest' : 'againstTheirBest';
  const text = t(`summary.${isNewBest ? winning : trailing}`, {
    difference: formatDifference(difference),
    best: formatSeconds(other.seconds.net),
  });
  return (
    <Note
      icon={isNewBest ? 'best' : 'interval'}
      look={isNewBest ? 'gain' : 'onDark'}
      testID="summary-best"
    >
      {dotted(
        text,
        countedTime(words, workout) || (other.seconds.manual > 0 && t('summary.withoutManual')),
      )}
    </Note>
  );
}

function AgainstGoal({ workout }: { workout: Workout }) {
  const words = useWords();
  if (!workout.splitPlan || workout.ownPace) return null;
  const goal = plannedTotal(workout.splitPlan);
  const difference = breakdownOf(workout).seconds.net - goal;
  const text = words.t('summary.againstGoal', {
    difference: formatDifference(difference),
    goal: formatSeconds(goal),
  });
  return (
    <Note icon="goal" look={difference <= 0 ? 'gain' : 'onDark'} testID="summary-goal">
      {dotted(text, countedTime(words, workout))}
    </Note>
  );
}

export function Totals({ workout, best }: { workout: Workout; best: Workout | undefined }) {
  const { t, moment, scaling, people, earlyEnd } = useWords();
  const { routine, participants } = workout;
  const result = resultOf(workout);
  const breakdown = breakdownOf(workout);
  const { seconds } = breakdown;
  const early = earlyEnd(breakdown);
  return (
    <HeroCard>
      <View className="gap-0.5">
        <Text variant="heading" tone="chalk" role="heading">
          {result.name}
        </Text>
        <Text variant="caption" tone="chalk-soft">
          {dotted(
            t(`workout.${routine.mode}`),
            workout.ownPace && t('people.ownPace'),
            moment(result, workout),
          )}
        </Text>
        {participants.length === 1 && !isOwnerAlone(participants) && (
          <Text variant="caption" tone="chalk" numberOfLines={2}>
            {people(participants)}
          </Text>
        )}
        {rulesOf(routine).isCourse && (
          <Text variant="label" tone="flame-bright">
            {scaling(routine)}
          </Text>
        )}
      </View>
      <View>
        <Text variant="overline" tone="chalk-soft">
          {dotted(
            t('workout.total'),
            workout.isEntered && t('workout.entered'),
            workout.correction && t('workout.corrected'),
          )}
        </Text>
        <Text variant="display" tone="chalk" testID="summary-total">
          {formatSeconds(seconds.total)}
        </Text>
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-3">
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
          <AgainstGoal workout={workout} />
          {best && <AgainstBest workout={workout} best={best} />}
        </>
      )}
    </HeroCard>
  );
}
