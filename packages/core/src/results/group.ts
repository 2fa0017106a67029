import type { Participant, Workout } from '../formats/schemas';
import { isFinalStep } from '../plan/steps';
import { breakDown, type Split } from '../record/breakdown';
import { resultOf } from '../record/revision';

/** A missing `ms` means that the person was not marked. */
export type PersonResult = {
  participant: Participant;
  splits: { split: Split; ms?: number }[];
  /** Only for someone who finished the last planned phase. */
  finishMs?: number;
};

export function personResults(workout: Workout): PersonResult[] {
  const { routine, participants } = workout;
  return resultOf(workout).timelines.flatMap(timeline => {
    const { splits, whole } = breakDown(routine, timeline);
    const timed = splits.filter(({ part }) => part && part.kind !== 'rest');
    const members = participants.filter(({ id }) => timeline.participantIds.includes(id));
    return members.map(participant => {
      // Someone who moves on alone needs no marks.
      const splitMs = ({ status, ms, marks }: Split) =>
        members.length === 1 && status === 'done' ? ms : marks?.[participant.id];
      const last = whole ?? timed.find(({ step }) => isFinalStep(routine, step));
      const lastMs = last?.status === 'done' ? splitMs(last) : undefined;
      return {
        participant,
        splits: timed.map(split => ({ split, ms: splitMs(split) })),
        finishMs: last?.part && lastMs !== undefined ? last.part.clockMs + lastMs : undefined,
      };
    });
  });
}
