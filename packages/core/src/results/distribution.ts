import { groupBy, sum } from '../collections';
import { exerciseKey } from '../input/text';
import type { Exercise, Workout } from '../formats/schemas';
import { breakdownOf } from '../record/breakdown';

export type Share = { of: Exercise | 'other' | 'rest' | 'transition' | 'manual'; seconds: number };

const MOST_EXERCISES = 9;

/** Where the total time went, largest exercise first. No share is zero. */
export function distributionOf(workout: Workout): Share[] {
  const { splits, seconds } = breakdownOf(workout);
  const exerciseSplits = splits.filter(split => split.step.kind !== 'rest');
  const exercises = [
    ...groupBy(exerciseSplits, split => exerciseKey(split.step.exercise.name)).values(),
  ]
    .flatMap(group =>
      group.slice(0, 1).map(({ step }) => ({
        of: step.exercise,
        seconds: sum(group.map(split => split.seconds)),
      })),
    )
    .sort((a, b) => b.seconds - a.seconds);
  const shares: Share[] = [
    ...exercises.slice(0, MOST_EXERCISES),
    {
      of: 'other',
      seconds: seconds.unsplit + sum(exercises.slice(MOST_EXERCISES).map(share => share.seconds)),
    },
    { of: 'rest', seconds: seconds.rest },
    { of: 'transition', seconds: seconds.transition },
    { of: 'manual', seconds: seconds.manual },
  ];
  return shares.filter(share => share.seconds > 0);
}
