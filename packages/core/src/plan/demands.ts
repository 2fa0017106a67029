import { derivedFrom, groupBy } from '../collections';
import type { Routine } from '../formats/schemas';
import { amountsOf } from './amounts';
import { loadOf } from './race';
import { spelledOut } from './round';
import { isForTime, stepsOf, type Step } from './steps';

/** An exercise with one amount and load, and the columns in which a routine asks for that. */
export type Demand = [name: string, amount: string, ...columns: number[]];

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

export const demandsOf = derivedFrom((routine: Routine): Demand[] => {
  const steps = stepsOf(routine).filter(
    step => hasTrend(step) && !step.skipped && step.kind !== 'whole',
  );
  return [...groupBy(steps, step => `${step.item.name}\n${amountKeyOf(step)}`).values()].flatMap(
    alike =>
      alike
        .slice(0, 1)
        .map((step): Demand => [
          step.item.name,
          amountKeyOf(step),
          ...alike.map(({ column }) => column),
        ]),
  );
});

export const stepInColumn = (routine: Routine, column: number) =>
  stepsOf(routine).find(step => step.column === column);
