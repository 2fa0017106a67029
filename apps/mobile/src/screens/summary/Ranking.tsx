import type { Workout } from '@tracker/core/formats/schemas';
import { asksForValues, isCountdown, isRest } from '@tracker/core/plan/routine';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { logOf } from '@tracker/core/record/revision';
import { hasRanking, rankingOf, type Ranked } from '@tracker/core/results/ranking';

import { Card, Icon, Text, Touchable, ValueRow } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { ChangeText } from '@/components/workout/Difference';
import { RoundValues } from '@/components/workout/RoundValues';
import { Caveat } from '@/components/workout/RowParts';
import { useDigests } from '@/hooks/useDigests';
import { useGrowingList } from '@/hooks/useGrowingList';
import { dotted } from '@/i18n/planWords';
import { timeOrDash, useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';

/** Past these, rows start folded, so that the table can be taken in at a glance. */
const MOST_UNFOLDED = { people: 3, figures: 60 };

type Props = { workout: Workout };

export function PersonValues({ workout, participantId }: Props & { participantId: string }) {
  return (
    <RoundValues
      routine={workout.routine}
      participantId={participantId}
      values={logOf(workout).values}
      lastRound={breakdownOf(workout).rounds}
    />
  );
}

function PersonDetails({ workout, ranked: { person, result } }: Props & { ranked: Ranked }) {
  const { t, stepLabel } = useWords();
  const splits = result.splits.filter(({ step, part }) => part && !isRest(step));
  const { shown, more } = useGrowingList(
    splits.some(({ marks }) => marks?.[person.id] !== undefined) ? splits : [],
  );
  const hasSheets = asksForValues(workout.routine);
  return (
    <View className="gap-2 pb-3">
      {hasSheets && <PersonValues workout={workout} participantId={person.id} />}
      {shown.map(({ step, marks }) => (
        <ValueRow
          key={step.index}
          label={stepLabel(step)}
          value={timeOrDash(marks?.[person.id])}
          testID="person-split"
        />
      ))}
      {more}
      {shown.length === 0 && !hasSheets && !workout.isEntered && !isCountdown(workout.routine) && (
        <Text variant="caption" tone="ink-faint">
          {t(result.kind === 'own' ? 'people.together' : 'trend.noneHint')}
        </Text>
      )}
    </View>
  );
}

type RankRowProps = Props & { ranked: Ranked; startsOpen: boolean; showsOutcome: boolean };

/** At their own pace a person has a Summary of their own; with shared phases their splits unfold here. */
function RankRow({ workout, ranked, startsOpen, showsOutcome }: RankRowProps) {
  const { t, person, earlyEnd, outcome } = useWords();
  const navigation = useAppNavigation();
  const { result, place, change, isDoubtful } = ranked;
  const { workoutId, personId, kind } = result;
  const hasOwnLane = kind === 'own' && personId !== undefined;
  const [isOpen, setIsOpen] = useState(startsOpen && !hasOwnLane);
  const caveat = dotted(
    result.ms !== undefined && earlyEnd(result),
    isDoubtful && t('workout.doubtful'),
  );
  return (
    <View className="border-t border-line">
      <Touchable
        role="button"
        aria-expanded={hasOwnLane ? undefined : isOpen}
        testID="person-result"
        className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
        onPress={() =>
          hasOwnLane ? navigation.push('Summary', { workoutId, personId }) : setIsOpen(!isOpen)
        }
      >
        {showsOutcome && (
          <Text variant="label" tone="ink-faint" tabular className="min-w-5">
            {place}
          </Text>
        )}
        <View className="flex-1">
          <Text>{person(ranked.person)}</Text>
          <Caveat>{caveat}</Caveat>
        </View>
        {showsOutcome && (
          <View className="items-end">
            <Text variant="heading" tabular testID="person-finish">
              {outcome(result)}
            </Text>
            <ChangeText variant="caption" change={change} testID="person-change" />
          </View>
        )}
        <Icon
          name={hasOwnLane ? 'forward' : isOpen ? 'collapse' : 'expand'}
          colour="ink-faint"
          size={16}
        />
      </Touchable>
      {isOpen && <PersonDetails workout={workout} ranked={ranked} />}
    </View>
  );
}

export function Ranking({ workout }: Props) {
  const { t } = useWords();
  const ranking = rankingOf(workout, useDigests());
  const startsOpen =
    ranking.length <= MOST_UNFOLDED.people &&
    ranking.length * breakdownOf(workout).planned <= MOST_UNFOLDED.figures;
  const showsOutcome = hasRanking(workout);
  const { lanes } = logOf(workout);
  const hasDetails =
    asksForValues(workout.routine) ||
    lanes.length > 1 ||
    lanes.some(({ phases }) => phases.some(({ marks }) => marks));
  if (!showsOutcome && !hasDetails) return null;
  const hasChanges = showsOutcome && ranking.some(({ change }) => change !== undefined);
  return (
    <Card
      title={t(showsOutcome ? 'people.results' : 'people.title')}
      caption={hasChanges ? t('people.resultsHint') : undefined}
    >
      <View>
        {ranking.map(ranked => (
          <RankRow
            key={ranked.person.id}
            workout={workout}
            ranked={ranked}
            startsOpen={startsOpen}
            showsOutcome={showsOutcome}
          />
        ))}
      </View>
    </Card>
  );
}
