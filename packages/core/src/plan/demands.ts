import { groupBy } from '../collections';
import type { Item, Routine } from '../formats/schemas';
import { amountsOf } from './amounts';
import { loadOf } from './race';
import { spelledOut } from './round';
import { isRest } from './routine';
import { isForTime, stepsOf, type Step } from './steps';

/** Several, for a round that takes one tap. `amount` is equal for equal amounts and loads. */
export type Demand = { exercises: string[]; amount: string };

/** Whether it gives a time or an amount that can get better. */
export const hasTrend = (step: Step) =>
  isForTime(step) || (step.item.maxUnit !== undefined && !step.block.role);

/** A race's exercise goes by its slot, since its name depends on the language. */
export const exerciseIdOf = ({ slot, name }: Item) => slot ?? name;

/** The time allowed matters only to a max exercise. */
export function demandOf(step: Step): Demand {
  const parts = spelledOut([step]).filter(part => !isRest(part));
  const amounts = parts.map(({ item, target, durationMs }) =>
    [
      ...amountsOf({ target, load: loadOf(item), maxUnit: item.maxUnit }),
      item.maxUnit && durationMs,
    ]
      .join()
      .replace(/,+$/, ''),
  );
  return { exercises: parts.map(({ item }) => exerciseIdOf(item)), amount: amounts.join('+') };
}

/**
 * What each column asks for, with exercises as their places in `known`. As one short text, since
 * launch reads every digest and only trends need this.
 */
export function demandTextOf(routine: Routine, known: readonly string[]): string {
  const steps = stepsOf(routine).filter(
    step => hasTrend(step) && !step.skipped && step.kind !== 'whole',
  );
  function keyOf(step: Step) {
    const { exercises, amount } = demandOf(step);
    return `${exercises.map(name => known.indexOf(name)).join()} ${amount}`;
  }
  return [...groupBy(steps, keyOf)]
    .map(([key, alike]) => `${key} ${alike.map(({ column }) => column).join()}`)
    .join(';');
}

export const demandsIn = (text: string, known: readonly string[]) =>
  text.split(';').flatMap((line): (Demand & { columns: number[] }) | [] => {
    const [places = '', amount = '', columns = ''] = line.split(' ');
    const exercises = places.split(',').map(place => known[Number(place)] ?? '');
    return line ? { exercises, amount, columns: columns.split(',').map(Number) } : [];
  });

export const stepInColumn = (routine: Routine, column: number) =>
  stepsOf(routine).find(step => step.column === column);
