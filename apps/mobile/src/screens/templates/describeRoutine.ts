import type { Block, Routine } from '@tracker/core/formats/schemas';
import { fixedLengthMs } from '@tracker/core/plan/length';
import { isRace } from '@tracker/core/plan/race';
import { exercisesOf } from '@tracker/core/plan/routine';
import { formatMs } from '@tracker/core/seconds';
import { dotted } from '@/i18n/planWords';
import type { Words } from '@/i18n/words';

export function describeRoutine(
  { t, scaling, load, exerciseName, itemDemand, blockLine }: Words,
  routine: Routine,
) {
  const { blocks } = routine;
  if (isRace(routine)) {
    const loads = exercisesOf(routine).flatMap(item =>
      item.load ? `${exerciseName(item)} ${load(item)}` : [],
    );
    return { size: scaling(routine), content: loads.join(', ') || t('race.noLoads') };
  }
  const fullMs = fixedLengthMs(routine);
  const itemsOf = ({ items }: Block) =>
    items.map(item => `${exerciseName(item)} ${itemDemand(item)}`.trim()).join(', ');
  return {
    size: dotted(
      t('workout.exercises', { count: exercisesOf(routine).length }),
      blocks.length === 1 && blockLine(blocks[0]),
      fullMs !== undefined && formatMs(fullMs),
    ),
    content: blocks
      .map(block => dotted(blocks.length > 1 && blockLine(block), itemsOf(block)))
      .join('\n'),
  };
}
