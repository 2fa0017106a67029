import { groupBy, sum } from '../collections';
import type { Item } from '../formats/schemas';
import { exerciseKey } from '../input/text';
import type { Result } from './result';

export type Share = {
  of: Item | 'other' | 'rest' | 'transition' | 'sheet' | 'manual';
  seconds: number;
};

const MOST_EXERCISES = 9;

/** Where the total time went, largest exercise first. No share is zero. */
export function distributionOf({ splits, breakdown: { seconds } }: Result): Share[] {
  const exerciseSplits = splits.filter(split => split.step.kind !== 'rest');
  const exercises = [
    ...groupBy(exerciseSplits, split => exerciseKey(split.step.item.name)).values(),
  ]
    .flatMap(group =>
      group.slice(0, 1).map(({ step }) => ({
        of: step.item,
        seconds: sum(group.map(split => split.seconds)),
      })),
    )
    .sort((a, b) => b.seconds - a.seconds);
  const named: Share[] = exercises.slice(0, MOST_EXERCISES);
  const between = (['rest', 'transition', 'sheet', 'manual'] as const).map(of => ({
    of,
    seconds: seconds[of],
  }));
  const otherSeconds = seconds.total - sum([...named, ...between].map(share => share.seconds));
  const shares: Share[] = [...named, { of: 'other', seconds: otherSeconds }, ...between];
  return shares.filter(share => share.seconds > 0);
}
