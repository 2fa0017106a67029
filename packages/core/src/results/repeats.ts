import { groupBy, sum } from '../collections';
import { demandKey } from '../plan/round';
import { hasRounds } from '../plan/routine';
import type { Step } from '../plan/steps';
import { isComparable } from '../record/breakdown';
import type { Result } from './result';

/** An exercise that was finished more than once. `fadeSeconds` is how much slower (+) the last was than the first. */
export type Repeat = {
  key: string;
  step: Step;
  count: number;
  averageSeconds: number;
  fadeSeconds: number;
};

/** With rounds, each row of the routine is followed by itself; without, equal rows are the repeats. */
export function repeatsOf(result: Result): Repeat[] {
  const done = result.splits.filter(isComparable);
  const groups = groupBy(
    done,
    ({ step }) => demandKey(step) + (hasRounds(step.block) ? (step.repeat ?? '') : ''),
  );
  return [...groups].flatMap(([key, splits]) => {
    const [first, last] = [splits[0], splits.at(-1)];
    if (!first || !last || first === last) return [];
    return {
      key,
      step: hasRounds(first.step.block) ? first.step : { ...first.step, repeat: undefined },
      count: splits.length,
      averageSeconds: Math.round(sum(splits.map(({ seconds }) => seconds)) / splits.length),
      fadeSeconds: last.seconds - first.seconds,
    };
  });
}

/** Without any fade, the averages are just the splits once more. */
export const hasFade = (repeats: readonly (Repeat | undefined)[]) =>
  repeats.some(repeat => repeat?.fadeSeconds);

/** Each repeated exercise across the workouts, with a gap where one did not repeat it. */
export function compareRepeats(results: readonly Result[]) {
  const columns = results.map(repeatsOf);
  const steps = new Map(columns.flat().map(({ key, step }) => [key, step]));
  return [...steps].map(([key, step]) => ({
    key,
    step,
    repeats: columns.map(repeats => repeats.find(repeat => repeat.key === key)),
  }));
}
