import { metersOf } from '../plan/amounts';
import type { Split } from '../record/breakdown';

/** Seconds per kilometre, for a finished run with a distance. */
export function paceOf({
  step,
  status,
  ms,
  seconds,
}: Pick<Split, 'step' | 'status' | 'ms' | 'seconds'>): number | undefined {
  const { kind, target } = step;
  const meters = metersOf(target);
  if (status !== 'done' || kind !== 'run' || meters === 0) return undefined;
  // From a kilometre up the shown time is exact enough, and a 4:19 kilometre must not read 4:20 /km.
  return Math.round((meters >= 1000 ? seconds * 1000 : ms) / meters);
}

/** The same, unless the time says it already: that of one kilometre. */
export const tellingPaceOf = (split: Parameters<typeof paceOf>[0]) =>
  metersOf(split.step.target) === 1000 ? undefined : paceOf(split);

/** How much slower (+) the last run was than the first, in seconds per kilometre and in percent. */
export function slowdownOf(
  splits: readonly Split[],
): { seconds: number; percent: number } | undefined {
  const [first, ...later] = splits.flatMap(split => paceOf(split) ?? []);
  const last = later.at(-1);
  if (!first || last === undefined) return undefined;
  return { seconds: last - first, percent: Math.round(((last - first) / first) * 100) };
}
