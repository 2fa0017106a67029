import type { Routine } from '../formats/schemas';
import { exercisesOf } from './routine';
import type { Step } from './steps';

/** An amount that a score needs: of a max exercise, or an open block's rounds and extra reps. */
export type Report = {
  kind: 'max' | 'rounds' | 'extra';
  step: Step;
  /** Where a person's values hold it. */
  round: number;
  column: number;
};

/** One for each exercise, and two for each open block. */
export const valueColumnCount = (routine: Routine) =>
  exercisesOf(routine).length + 2 * routine.blocks.filter(({ isOpen }) => isOpen).length;

/** What a step gives to report. An open block's are with its first. */
export function reportsOf(routine: Routine, step: Step): Report[] {
  const { block, item, round, index, section } = step;
  const exercises = exercisesOf(routine);
  const own: Report[] = item.maxUnit
    ? [{ kind: 'max', step, round, column: exercises.indexOf(item) }]
    : [];
  if (block.role) return [];
  if (!block.isOpen || !section.capMs || index !== section.from) return own;
  const column =
    exercises.length + 2 * routine.blocks.filter(({ isOpen }) => isOpen).indexOf(block);
  return [
    { kind: 'rounds', step, round, column },
    { kind: 'extra', step, round, column: column + 1 },
    ...own,
  ];
}
