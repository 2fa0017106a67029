import { sum } from '../collections';
import type { Division, RaceField, Workout } from '../formats/schemas';
import { segmentsOf, typicalSeconds } from '../plan/goal';
import { stepAfter } from '../plan/steps';
import { breakdownOf, endedEarly, type Split } from '../record/breakdown';
import { standingOf, bestsLike } from './bests';
import type { Digest } from './digest';

const MOST_LOSSES = 3;
/** The shares change so little with the finish time that this many refinements settle it. */
const REFINEMENTS = 4;

/** `seconds` more than is typical. */
export type Loss = { split: Split; seconds: number };

/** The full race's time at this pace. None for a full race, or where anything was left out. */
export function fullDistanceSeconds(workout: Workout): number | undefined {
  const breakdown = breakdownOf(workout);
  const phases = segmentsOf(workout.routine).filter(({ of }) => of === 'phase');
  if (endedEarly(breakdown) || breakdown.whole || phases.some(({ scale }) => scale === 0))
    return undefined;
  if (phases.every(({ scale }) => scale === 1)) return undefined;
  const fullMs = sum(
    phases.map(({ step, scale }) => (breakdown.splits[step.index]?.ms ?? 0) / scale),
  );
  return Math.round(fullMs / 1000) + breakdown.seconds.transition;
}

const DIVISION_FIELDS: Record<Division, RaceField> = {
  openWomen: 'women',
  proWomen: 'women',
  openMen: 'men',
  proMen: 'men',
};

/** Whom a race is set against: the field of its goal, else the one that its people chose, else what it shows itself. */
export function fieldOfRace(
  { splitPlan, participants, routine }: Workout,
  chosen: RaceField | undefined,
): RaceField | undefined {
  const own =
    participants.length === 2 ? 'doubles' : routine.division && DIVISION_FIELDS[routine.division];
  return splitPlan?.field ?? chosen ?? own;
}

/** By segment, what those take who would finish this very race in the same time. */
function peersOf(workout: Workout, field: RaceField | undefined): number[] {
  const netSeconds = breakdownOf(workout).seconds.net;
  let fullSeconds = netSeconds;
  for (let pass = 0; pass < REFINEMENTS; pass++)
    fullSeconds *= netSeconds / sum(typicalSeconds(workout.routine, field, fullSeconds));
  return typicalSeconds(workout.routine, field, fullSeconds);
}

/** The phases where most time went against finishers with the same overall time, worst first. */
export function largestLosses(workout: Workout, field: RaceField | undefined): Loss[] {
  const { routine } = workout;
  const breakdown = breakdownOf(workout);
  if (endedEarly(breakdown)) return [];
  const peers = peersOf(workout, field);
  const typical = new Map<number | undefined, number>();
  segmentsOf(routine).forEach(({ step, of }, index) => {
    if (of === 'transition' && breakdown.splits[step.index]?.transition) return;
    // A transition that was not timed by itself lies in the phase after it.
    const owner = (of === 'phase' ? step : stepAfter(routine, step))?.index;
    typical.set(owner, (typical.get(owner) ?? 0) + (peers[index] ?? 0));
  });
  return breakdown.splits
    .map(split => ({
      split,
      seconds: split.seconds - Math.round(typical.get(split.step.index) ?? 0),
    }))
    .filter(({ seconds }) => seconds > 0)
    .sort((a, b) => b.seconds - a.seconds)
    .slice(0, MOST_LOSSES);
}

/** Of races by the same people at one scaling, newest first: those with a result, and the bests like the latest. */
export function raceProgress(races: readonly Digest[], history: readonly Digest[]) {
  const finished = races.filter(
    race => !endedEarly(race) && !standingOf(race.id, history).isDoubtful,
  );
  const [latest] = finished;
  const bests = latest && bestsLike(latest, history);
  return {
    finished,
    best: bests?.best,
    bestSplitsMs: bests && sum(bests.bestSplitsMs),
    bestTransitionsMs: bests?.bestTransitionsMs,
  };
}
