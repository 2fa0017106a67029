import {
  breakdownOf,
  formatMs,
  rankingOf,
  resultOf,
  rulesOf,
  type Ranked,
  type Workout,
} from '@tracker/core';
import { Card, Icon, Text, Touchable, ValueRow } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { Difference } from '@/components/workout/Difference';
import { RoundValues } from '@/components/workout/RoundValues';
import { useDigests } from '@/hooks/useDigests';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';

/** Past these, rows start folded, so that the table can be taken in at a glance. */
const MOST_UNFOLDED = { people: 3, figures: 60 };

const timeOrDash = (ms: number | undefined) => (ms === undefined ? DASH : formatMs(ms));

type Props = { workout: Workout };

export function PersonValues({ workout, participantId }: Props & { participantId: string }) {
  return (
    <RoundValues
      routine={workout.routine}
      participantId={participantId}
      values={resultOf(workout).values}
      lastRound={breakdownOf(workout).rounds}
    />
  );
}

function PersonDetails({ workout, ranked: { participant, splits } }: Props & { ranked: Ranked }) {
  const { t, stepLabel } = useWords();
  const { shown, more } = useGrowingList(splits.some(({ ms }) => ms !== undefined) ? splits : []);
  const { hasSheets } = rulesOf(workout.routine);
  return (
    <View className="gap-2 pb-3">
      {hasSheets && <PersonValues workout={workout} participantId={participant.id} />}
      {shown.map(({ split: { step }, ms }) => (
        <ValueRow
          key={step.index}
          label={stepLabel(step, workout.routine)}
          value={timeOrDash(ms)}
          testID="person-split"
        />
      ))}
      {more}
      {shown.length === 0 && !hasSheets && (
        <Text variant="caption" tone="ink-faint">
          {t('trend.noneHint')}
        </Text>
      )}
    </View>
  );
}

/** At their own pace a person has a Summary of their own; with shared phases their splits unfold here. */
function RankRow({ workout, ranked, startsOpen }: Props & { ranked: Ranked; startsOpen: boolean }) {
  const { t, person } = useWords();
  const navigation = useAppNavigation();
  const { participant, place, finishMs, change, personalId, isDoubtful } = ranked;
  const [isOpen, setIsOpen] = useState(startsOpen && !personalId);
  return (
    <View className="border-t border-line">
      <Touchable
        role="button"
        aria-expanded={personalId ? undefined : isOpen}
        testID="person-result"
        className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
        onPress={() =>
          personalId ? navigation.push('Summary', { workoutId: personalId }) : setIsOpen(!isOpen)
        }
      >
        <Text variant="label" tone="ink-faint" tabular className="min-w-5">
          {place}
        </Text>
        <View className="flex-1">
          <Text>{person(participant)}</Text>
          {isDoubtful && (
            <Text variant="caption" tone="flame-text">
              {t('workout.doubtful')}
            </Text>
          )}
        </View>
        <View className="items-end">
          <Text variant="heading" tabular testID="person-finish">
            {timeOrDash(finishMs)}
          </Text>
          <Difference variant="caption" seconds={change} testID="person-change" />
        </View>
        <Icon
          name={personalId ? 'forward' : isOpen ? 'collapse' : 'expand'}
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
  const hasChanges = ranking.some(({ change }) => change !== undefined);
  return (
    <Card title={t('people.results')} caption={hasChanges ? t('people.resultsHint') : undefined}>
      <View>
        {ranking.map(ranked => (
          <RankRow
            key={ranked.participant.id}
            workout={workout}
            ranked={ranked}
            startsOpen={startsOpen}
          />
        ))}
      </View>
    </Card>
  );
}
