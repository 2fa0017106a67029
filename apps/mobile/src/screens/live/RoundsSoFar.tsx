import { roundValuesOf } from '@tracker/core/live/roundValues';
import { showsSheet } from '@tracker/core/live/session';
import { exercisesOf } from '@tracker/core/plan/routine';
import { Button, Disclosure } from '@tracker/ui';
import { RoundValues } from '@/components/workout/RoundValues';
import { useWords } from '@/i18n/words';
import { usePeople, useShown } from './useShown';

/** The sheet and the Summary have the earlier ones. */
const LATEST_ROUNDS = 4;
/** With more in a round, people start folded. */
const MOST_UNFOLDED_VALUES = 24;

function People({ rounds }: { rounds: number }) {
  const { person } = useWords();
  const routine = useShown(({ session }) => session.routine);
  const participants = usePeople();
  const lanes = useShown(({ session }) => session.lanes);
  const typed = useShown(({ session }) => session.typed);
  const values = roundValuesOf({ routine, lanes, typed }, rounds);
  return participants.map(participant => (
    <Disclosure
      key={participant.id}
      title={person(participant)}
      startsOpen={participants.length * exercisesOf(routine).length <= MOST_UNFOLDED_VALUES}
    >
      <RoundValues
        routine={routine}
        participantId={participant.id}
        values={values}
        firstRound={Math.max(1, rounds - LATEST_ROUNDS + 1)}
        lastRound={rounds}
      />
    </Disclosure>
  ));
}

export function RoundsSoFar({ onChangeValues }: { onChangeValues: () => void }) {
  const { t } = useWords();
  // Beneath the sheet it would render for every key.
  const rounds = useShown(({ progress, open }) => (showsSheet(progress) ? 0 : open.step.round - 1));
  if (rounds === 0) return null;
  return (
    <>
      <People rounds={rounds} />
      <Button
        size="small"
        look="onDark"
        icon="edit"
        label={t('live.changeValues')}
        testID="live-values"
        onPress={onChangeValues}
      />
    </>
  );
}
