import type { Participant, Workout } from '../model';
import { breakdownOf, netMsOf, type Split } from './breakdown';

/** A missing `ms` means that the person was not marked. */
export type PersonResult = {
  participant: Participant;
  splits: { split: Split; ms?: number }[];
  finishMs?: number;
};

export function personResults(workout: Workout): PersonResult[] {
  const timed = breakdownOf(workout).splits.filter(({ phase }) => phase && phase.kind !== 'rest');
  return workout.participants.map(participant => {
    const timeToMark = (split: Split | undefined, startMs: number) => {
      const endMs = split?.phase?.participantEnds?.[participant.id];
      return endMs === undefined ? undefined : netMsOf(workout, { startMs, endMs });
    };
    return {
      participant,
      splits: timed.map(split => ({ split, ms: timeToMark(split, split.phase?.startMs ?? 0) })),
      finishMs: timeToMark(timed.at(-1), 0),
    };
  });
}
