import { derivedFrom, sum } from '../collections';
import type { Goal, RaceField, Routine, SplitPlan } from '../formats/schemas';
import { apportion } from '../seconds';
import { fieldOfDivision, isRace, RUN_TARGET, standardOf } from './race';
import { typicalShares } from './raceField';
import { stepsOf, withSplits, type Place } from './steps';

/** A phase or transition of a race. `scale` is its share of the standard distance; 0 where it falls away. */
export type Segment = Place & { id: string; scale: number };

/** The 16 phases and the 7 transitions, in order. A transition counts in full wherever it is taken. */
export const segmentsOf = derivedFrom((routine: Routine): Segment[] =>
  stepsOf(withSplits(routine)).flatMap((step, index, steps) => {
    const standard = standardOf(step.item)?.target ?? RUN_TARGET;
    const phase: Segment = {
      id: `${index}`,
      step,
      of: 'phase',
      scale: (step.target?.value ?? 0) / standard.value,
    };
    if (step.kind === 'run' || index === steps.length - 1) return phase;
    const isTaken = phase.scale > 0 && !step.isFinal;
    return [phase, { id: `${index}t`, step, of: 'transition', scale: isTaken ? 1 : 0 }];
  }),
);

/** By segment, what this race takes someone who does the full one in `fullSeconds`. */
export function typicalSeconds(
  routine: Routine,
  field: RaceField | undefined,
  fullSeconds: number,
): number[] {
  const shares = typicalShares(field ?? fieldOfDivision(routine.division), fullSeconds);
  return segmentsOf(routine).map(({ scale }, index) => (shares[index] ?? 0) * fullSeconds * scale);
}

type TimedGoal = Goal & { seconds: number };

/** By segment, the splits that were set by hand, at this race's scaling. */
export function ownSeconds(routine: Routine, { ownSplits }: Goal): (number | undefined)[] {
  return segmentsOf(routine).map(({ id, scale }) => {
    const own = ownSplits[id];
    return own && scale > 0 ? Math.round((own.seconds * scale) / own.scale) : undefined;
  });
}

/** Whole seconds for each segment. Splits set by hand stand, and the others keep the total. */
export function plannedSeconds(routine: Routine, goal: TimedGoal): number[] {
  const typical = typicalSeconds(routine, goal.field, goal.seconds);
  const total = Math.round(sum(typical));
  const own = ownSeconds(routine, goal);
  const left = total - sum(own.map(seconds => seconds ?? 0));
  const open = sum(typical.filter((_, index) => own[index] === undefined));
  // Splits set for another goal or scaling may leave no room for the others, and then all give way.
  const hasRoom = left > 0 && open > 0;
  const wanted = typical.map(
    (seconds, index) => own[index] ?? seconds * (hasRoom ? left / open : 1),
  );
  const fit = hasRoom ? 1 : total / (sum(wanted) || 1);
  return apportion(
    total,
    wanted.map(seconds => seconds * fit * 1000),
  );
}

export function splitPlanOf(routine: Routine, goal: Goal | undefined): SplitPlan | undefined {
  if (!goal?.seconds || !isRace(routine)) return undefined;
  const seconds = plannedSeconds(routine, { ...goal, seconds: goal.seconds });
  const secondsOf = (id: string) =>
    seconds[segmentsOf(routine).findIndex(segment => segment.id === id)] ?? 0;
  return {
    goalSeconds: goal.seconds,
    field: goal.field ?? fieldOfDivision(routine.division),
    splits: stepsOf(withSplits(routine)).map(({ index }) => [
      secondsOf(`${index}`),
      secondsOf(`${index}t`),
    ]),
  };
}

export const plannedTotal = ({ splits }: SplitPlan) => sum(splits.flat());
