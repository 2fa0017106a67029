import { derivedFrom, sum } from '../collections';
import type { Goal, Person, Plan, RaceField, Routine, SplitPlan } from '../formats/schemas';
import { apportion } from '../seconds';
import { rulesOf } from './modes';
import { RUN_TARGET, standardOf } from './race';
import { typicalShares } from './raceField';
import { stepAfter, stepsOf, type Place } from './steps';

/** A phase or transition of a race. `scale` is its share of the standard distance; 0 where it falls away. */
export type Segment = Place & { id: string; scale: number };

/** The 16 phases and the 7 transitions, in order. A transition counts in full wherever it is taken. */
export const segmentsOf = derivedFrom((routine: Routine): Segment[] =>
  stepsOf(routine).flatMap((step, index, steps) => {
    const standard = standardOf(step.exercise)?.target ?? RUN_TARGET;
    const phase: Segment = {
      id: `${index}`,
      step,
      of: 'phase',
      scale: (step.target?.value ?? 0) / standard.value,
    };
    if (step.kind === 'run' || index === steps.length - 1) return phase;
    const isTaken = phase.scale > 0 && stepAfter(routine, step) !== undefined;
    return [phase, { id: `${index}t`, step, of: 'transition', scale: isTaken ? 1 : 0 }];
  }),
);

/** By segment, what this race takes someone who does the full one in `fullSeconds`. */
export function typicalSeconds(
  routine: Routine,
  field: RaceField | undefined,
  fullSeconds: number,
): number[] {
  const shares = typicalShares(field, fullSeconds);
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
  if (!goal?.seconds || !rulesOf(routine).isCourse) return undefined;
  const seconds = plannedSeconds(routine, { ...goal, seconds: goal.seconds });
  const secondsOf = (id: string) =>
    seconds[segmentsOf(routine).findIndex(segment => segment.id === id)] ?? 0;
  return {
    goalSeconds: goal.seconds,
    field: goal.field,
    splits: stepsOf(routine).map(({ index }) => [secondsOf(`${index}`), secondsOf(`${index}t`)]),
  };
}

/**
 * A plan as it starts: with the goals that its people have now, or its own if they never set one,
 * and at their own pace only if its mode allows.
 */
export function withGoals(
  { templateId, routine, participants, splitPlan, ownPace }: Plan,
  goalOf: (people: readonly Person[]) => Goal | undefined,
): Plan {
  const goal = goalOf(participants);
  const plan = {
    templateId,
    routine,
    participants,
    splitPlan: goal ? splitPlanOf(routine, goal) : splitPlan,
  };
  if (!ownPace || !rulesOf(routine).hasOwnPace) return plan;
  const own = participants.flatMap(person => {
    const personal = splitPlanOf(routine, goalOf([person]));
    return personal ? [[person.id, personal] as const] : [];
  });
  return { ...plan, ownPace: { ...ownPace, splitPlans: Object.fromEntries(own) } };
}

export const plannedTotal = ({ splits }: SplitPlan) => sum(splits.flat());
