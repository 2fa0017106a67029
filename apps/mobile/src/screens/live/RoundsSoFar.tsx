import { roundsEntered, roundValuesOf, type Session } from '@tracker/core';
import { Disclosure } from '@tracker/ui';
import { RoundValues } from '@/components/workout/RoundValues';
import { useShown } from './useShown';

/** More start folded, so that closing the sheet stays quick. */
const MOST_UNFOLDED_PEOPLE = 4;

type PeopleProps = Pick<Session, 'routine' | 'participants' | 'typed'> & { rounds: number };

function People({ rounds, ...session }: PeopleProps) {
  const { routine, participants } = session;
  const values = roundValuesOf(session, rounds);
  return participants.map(participant => (
    <Disclosure
      key={participant.id}
      title={participant.name}
      startsOpen={participants.length <= MOST_UNFOLDED_PEOPLE}
    >
      <RoundValues routine={routine} participant={participant} values={values} rounds={rounds} />
    </Disclosure>
  ));
}

export function RoundsSoFar() {
  const { session, progress } = useShown(live => live);
  const rounds = roundsEntered(progress);
  return (
    rounds > 0 && (
      <People
        routine={session.routine}
        participants={session.participants}
        typed={session.typed}
        rounds={rounds}
      />
    )
  );
}
