import {
  breakdownOf,
  formatMs,
  personResults,
  resultOf,
  rulesOf,
  type PersonResult,
  type Workout,
} from '@tracker/core';
import { Disclosure, Text, ValueRow } from '@tracker/ui';
import { RoundValues } from '@/components/workout/RoundValues';
import { useGrowingList } from '@/hooks/useGrowingList';
import { DASH, useWords } from '@/i18n/words';

/** Past this the cards start folded, so that a long class stays quick to open and to scroll. */
const MOST_UNFOLDED_FIGURES = 240;

const timeOrDash = (ms: number | undefined) => (ms === undefined ? DASH : formatMs(ms));

function PersonSplits({ workout, splits }: { workout: Workout; splits: PersonResult['splits'] }) {
  const { t, stepLabel } = useWords();
  const { shown, more } = useGrowingList(splits);
  return (
    <>
      <Text variant="overline" tone="ink-faint">
        {t('live.splits')}
      </Text>
      {shown.map(({ split: { step }, ms }) => (
        <ValueRow
          key={step.index}
          label={stepLabel(step, workout.routine)}
          value={timeOrDash(ms)}
          testID="person-split"
        />
      ))}
      {more}
    </>
  );
}

export function PeopleResults({ workout }: { workout: Workout }) {
  const { t, person } = useWords();
  const { routine, participants } = workout;
  const isGroup = participants.length > 1;
  const { hasSheets } = rulesOf(routine);
  const results = isGroup || hasSheets ? personResults(workout) : [];
  return results.map(({ participant, splits, finishMs }) => (
    <Disclosure
      key={participant.id}
      title={person(participant)}
      caption={isGroup ? `${t('summary.finishTime')} ${timeOrDash(finishMs)}` : undefined}
      startsOpen={participants.length * splits.length <= MOST_UNFOLDED_FIGURES}
      testID="person-result"
    >
      {hasSheets && (
        <RoundValues
          routine={routine}
          participantId={participant.id}
          values={resultOf(workout).values}
          lastRound={breakdownOf(workout).rounds}
        />
      )}
      {isGroup && <PersonSplits workout={workout} splits={splits} />}
    </Disclosure>
  ));
}
