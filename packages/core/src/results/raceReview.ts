import { groupBy, minBy, sum } from '../collections';
import type { RaceField } from '../formats/schemas';
import { segmentsOf, typicalSeconds } from '../plan/goal';
import { fieldOfDivision } from '../plan/race';
import { isComparable, type Split } from '../record/breakdown';
import { wholeSeconds } from '../seconds';
import type { Timed } from './bests';

import { isComplete, type Result } from './result';

const MOST_LOSSES = 3;
/** The shares change so little with the finish time that this many refinements settle it. */
const REFINEMENTS = 4;

/** `seconds` more than is typical. */
export type Loss = { split: Split; seconds: number };

/** A weak spot is slower than is typical by more than both of these. */
const LEAST_LOSS = { seconds: 10, share: 0.05 };

/** Whom a race is set against. It is the result's own, so no later choice changes it. */
export function fieldOfRace({ splitPlan, people, workout }: Result): RaceField | undefined {
  return (
    splitPlan?.field ??
    (people.length === 2 ? 'doubles' : fieldOfDivision(workout.routine.division))
  );
}

/** The full race's time: as it was run, or else at this pace. None where anything was left out. */
export function fullDistanceOf(
  result: Result,
): { seconds: number; isEstimate: boolean } | undefined {
  const phases = segmentsOf(result.workout.routine).filter(({ of }) => of === 'phase');
  if (!isComplete(result) || phases.some(({ scale }) => scale === 0)) return undefined;
  if (phases.every(({ scale }) => scale === 1))
    return { seconds: wholeSeconds(result.ms), isEstimate: false };
  if (result.splits.length === 0) return undefined;
  const fullMs = sum(phases.map(({ step, scale }) => (result.splits[step.index]?.ms ?? 0) / scale));
  return {
    seconds: Math.round(fullMs / 1000) + result.breakdown.seconds.transition,
    isEstimate: true,
  };
}

/** Against finishers whose total over these same phases is the same. */
function lossesAmong(splits: readonly Split[], result: Result): Loss[] {
  const { routine } = result.workout;
  const places = splits.map(split =>
    segmentsOf(routine).findIndex(({ step }) => step === split.step),
  );
  function typicalFor(fullSeconds: number): number[] {
    const all = typicalSeconds(routine, fieldOfRace(result), fullSeconds);
    return places.map(place => all[place] ?? 0);
  }
  const ownSeconds = sum(splits.map(({ seconds }) => seconds));
  let fullSeconds = ownSeconds;
  for (let pass = 0; pass < REFINEMENTS; pass++)
    fullSeconds *= ownSeconds / sum(typicalFor(fullSeconds));
  const typical = typicalFor(fullSeconds);
  return splits
    .map((split, index) => ({ split, seconds: split.seconds - Math.round(typical[index] ?? 0) }))
    .filter(
      ({ split, seconds }) =>
        seconds > Math.max(LEAST_LOSS.seconds, (split.seconds - seconds) * LEAST_LOSS.share),
    );
}

/** Worst first. The first run is left out, since its length differs from course to course. */
export function weakSpotsOf(result: Result): Loss[] {
  const done = isComplete(result) ? result.splits.slice(1).filter(isComparable) : [];
  return [...groupBy(done, ({ step }) => step.kind).values()]
    .flatMap(splits => lossesAmong(splits, result))
    .sort((a, b) => b.seconds - a.seconds)
    .slice(0, MOST_LOSSES);
}

const fastest = (times: readonly number[]) =>
  minBy(
    times.filter(ms => ms > 0),
    ms => ms,
  ) ?? 0;

/** The best in races of the same work. 0 stands for none. */
export function bestOfRaces(finished: readonly Timed[]) {
  const split = finished.filter(({ splitsMs }) => splitsMs.length > 0);
  const bestSplits = (split[0]?.splitsMs ?? []).map((_, step) =>
    fastest(split.map(({ splitsMs }) => splitsMs[step] ?? 0)),
  );
  return {
    bestSplitsMs: sum(bestSplits),
    bestTransitionsMs: fastest(split.map(({ transitionsMs = 0 }) => transitionsMs)),
  };
}
