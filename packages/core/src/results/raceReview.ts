import { groupBy, minBy, sum } from '../collections';
import type { Division, RaceField } from '../formats/schemas';
import { segmentsOf, typicalSeconds } from '../plan/goal';
import { stepAfter } from '../plan/steps';
import { endedEarly, type Split } from '../record/breakdown';
import { isSound } from './bests';
import type { Digest } from './digest';
import type { Result } from './result';

const MOST_LOSSES = 3;
/** The shares change so little with the finish time that this many refinements settle it. */
const REFINEMENTS = 4;

/** `seconds` more than is typical. */
export type Loss = { split: Split; seconds: number };

const DIVISION_FIELDS: Record<Division, RaceField> = {
  openWomen: 'women',
  proWomen: 'women',
  openMen: 'men',
  proMen: 'men',
};

/** Whom a race is set against: the field of its goal, else the one that its people chose, else what it shows itself. */
export function fieldOfRace(
  { splitPlan, people, workout: { routine } }: Result,
  chosen: RaceField | undefined,
): RaceField | undefined {
  const own =
    people.length === 2 ? 'doubles' : routine.division && DIVISION_FIELDS[routine.division];
  return splitPlan?.field ?? chosen ?? own;
}

/** By segment, what those take who would finish this very race in the same time. */
function peersOf(result: Result, field: RaceField | undefined): number[] {
  const { workout } = result;
  const { seconds } = result.breakdown;
  const segments = segmentsOf(workout.routine);
  // Splits that were entered without transitions do not hold them either.
  const isLeftOut = (index: number) =>
    workout.isEntered && seconds.transition === 0 && segments[index]?.of === 'transition';
  const typicalFor = (fullSeconds: number) =>
    typicalSeconds(workout.routine, field, fullSeconds).map((own, index) =>
      isLeftOut(index) ? 0 : own,
    );
  let fullSeconds = seconds.net;
  for (let pass = 0; pass < REFINEMENTS; pass++)
    fullSeconds *= seconds.net / sum(typicalFor(fullSeconds));
  return typicalFor(fullSeconds);
}

/** Each phase beside its peers' time. A transition that was not timed by itself lies in the phase after it. */
function phasesOf(result: Result, field: RaceField | undefined) {
  const { routine } = result.workout;
  const { splits } = result.breakdown;
  const peers = peersOf(result, field);
  const segments = segmentsOf(routine).map((segment, index) => ({
    ...segment,
    typical: peers[index] ?? 0,
  }));
  const untimed = segments.filter(
    ({ of, step }) => of === 'transition' && !splits[step.index]?.transition,
  );
  return segments.flatMap(({ step, of, scale, typical }) => {
    const split = splits[step.index];
    const within = untimed.filter(other => stepAfter(routine, other.step) === step);
    return of === 'phase' && split
      ? { split, scale, typical, transition: sum(within.map(other => other.typical)) }
      : [];
  });
}

/** The full race's time at this pace. None for a full race, or where anything was left out. */
export function fullDistanceSeconds(
  result: Result,
  field: RaceField | undefined,
): number | undefined {
  const breakdown = result.breakdown;
  const phases = phasesOf(result, field);
  if (endedEarly(breakdown) || phases.some(({ scale }) => scale === 0)) return undefined;
  if (phases.every(({ scale }) => scale === 1)) return undefined;
  const full = phases.map(
    ({ split, scale, transition }) =>
      Math.max(0, split.ms / 1000 - transition) / scale + transition,
  );
  return Math.round(sum(full)) + breakdown.seconds.transition;
}

/** The phases where most time went against finishers with the same overall time, worst first. */
export function largestLosses(result: Result, field: RaceField | undefined): Loss[] {
  if (endedEarly(result.breakdown)) return [];
  return phasesOf(result, field)
    .map(({ split, typical, transition }) => ({
      split,
      seconds: split.seconds - Math.round(typical + transition),
    }))
    .filter(({ seconds }) => seconds > 0)
    .sort((a, b) => b.seconds - a.seconds)
    .slice(0, MOST_LOSSES);
}

const fastest = (times: readonly number[]) =>
  minBy(
    times.filter(ms => ms > 0),
    ms => ms,
  ) ?? 0;

/** Of races by the same people at one scaling, newest first: those with a result, and the best in them. 0 stands for none. */
export function raceProgress(races: readonly Digest[], history: readonly Digest[]) {
  const finished = races.filter(race => isSound(race, history));
  const split = finished.filter(({ splitsMs }) => splitsMs.length > 0);
  const bestSplits = (split[0]?.splitsMs ?? []).map((_, step) =>
    fastest(split.map(({ splitsMs }) => splitsMs[step] ?? 0)),
  );
  return {
    finished,
    best: minBy(finished, ({ ms }) => ms),
    bestSplitsMs: sum(bestSplits),
    bestTransitionsMs: fastest(split.map(({ ms, splitsMs }) => ms - sum(splitsMs))),
    /** Their loads or base targets are not all the same. */
    isMixed: groupBy(finished, ({ signature }) => signature).size > 1,
  };
}
