import { lineUpOf } from '@tracker/core/draft/lineUp';
import { idsInKey, isOwnerAlone } from '@tracker/core/plan/people';
import { latestFullDistance, nextRaceDay } from '@tracker/core/results/raceDay';
import { formatSeconds } from '@tracker/core/seconds';
import { Figure, Icon, IconTile, PressableCard, Text } from '@tracker/ui';
import { View } from 'react-native';
import { Difference } from '@/components/workout/Difference';
import { useDigests } from '@/hooks/useDigests';
import { useEverybody, useRoster } from '@/hooks/useRoster';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { openResult } from '@/stores/history';
import { usePreferences } from '@/stores/preferences';

type Race = NonNullable<ReturnType<typeof nextRaceDay>>;

function Countdown({ whose, raceDay, daysLeft, goalSeconds }: Race) {
  const { t, calendarDay, people: namesOf } = useWords();
  const navigation = useAppNavigation();
  const people = useEverybody().filter(({ id }) => idsInKey(whose).includes(id));
  const latest = latestFullDistance(whose, useDigests(), openResult);
  const roster = useRoster();
  // Someone who was forgotten takes their countdown along.
  if (people.length === 0) return null;
  return (
    <PressableCard
      accessibilityHint={t('goal.change')}
      testID="race-day"
      onPress={() =>
        navigation.navigate('Builder', { mode: 'race', people: lineUpOf({ people }, roster) })
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile name="goal" />
        <View className="flex-1">
          <Text variant="heading" testID="days-left">
            {daysLeft === 0 ? t('goal.today') : t('goal.daysLeft', { count: daysLeft })}
          </Text>
          <Text variant="caption" tone="ink-faint" numberOfLines={2}>
            {dotted(calendarDay(raceDay), !isOwnerAlone(people) && namesOf(people))}
          </Text>
        </View>
        <Icon name="forward" colour="ink-faint" size={16} />
      </View>
      {(latest ?? goalSeconds) !== undefined && (
        <View className="flex-row flex-wrap items-end gap-x-3 gap-y-1">
          {goalSeconds !== undefined && (
            <Figure
              label={t('live.goalTotal')}
              value={formatSeconds(goalSeconds)}
              testID="race-day-goal"
            />
          )}
          {latest && (
            <Figure
              label={t(latest.isEstimate ? 'goal.estimated' : 'goal.latest')}
              value={formatSeconds(latest.seconds)}
              testID="race-day-latest"
            />
          )}
          <Difference
            variant="dialog"
            seconds={latest && goalSeconds && latest.seconds - goalSeconds}
            testID="race-day-gap"
          />
        </View>
      )}
      {!latest && (
        <Text variant="caption" tone="ink-faint">
          {t('goal.noRaceYet')}
        </Text>
      )}
    </PressableCard>
  );
}

/** Until the day of a goal's race: the days left, and where the latest race stands against the goal. */
export function RaceDay() {
  const goals = usePreferences(preferences => preferences.raceGoals);
  const race = nextRaceDay(goals, useToday());
  return race && <Countdown {...race} />;
}
