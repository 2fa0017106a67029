import { derivedFrom, groupBy, memoised } from '../collections';
import type { Routine } from '../formats/schemas';
import { bareSpelling } from '../input/spelling';
import { amountsOf } from './amounts';
import { loadOf } from './race';
import { spelledOut } from './round';
import { isForTime, stepsOf, type Step } from './steps';

/** An exercise with one amount and load, and the columns in which a routine asks for that. */
type Demand = { name: string; amount: string; columns: number[] };

/** Whether it gives a time or an amount that can get better. */
export const hasTrend = (step: Step) =>
  isForTime(step) || (step.item.maxUnit !== undefined && !step.block.role);

/** Equal for equal amounts and loads. The time allowed matters only to a max exercise. */
export const amountKeyOf = (step: Step) =>
  spelledOut([step])
    .flatMap(({ item, target, durationMs }) => [
      ...amountsOf({ target, load: loadOf(item), maxUnit: item.maxUnit }),
      item.maxUnit && durationMs,
    ])
    .join('/');

/** A line for each demand. As one text, since launch parses every digest and only trends read this. */
export const demandTextOf = derivedFrom((routine: Routine): string => {
  const steps = stepsOf(routine).filter(
    step => hasTrend(step) && !step.skipped && step.kind !== 'whole',
  );
  const nameOf = memoised(bareSpelling);
  return [...groupBy(steps, step => `${nameOf(step.item.name)} ${amountKeyOf(step)}`)]
    .map(([exercise, alike]) => [exercise, ...alike.map(({ column }) => column)].join(' '))
    .join('\n');
});

export const demandsIn = (text: string) =>
  text.split('\n').map((line): Demand => {
    const [name = '', amount = '', ...columns] = line.split(' ');
    return { name, amount, columns: columns.map(Number) };
  });

export const stepInColumn = (routine: Routine, column: number) =>
  stepsOf(routine).find(step => step.column === column);
