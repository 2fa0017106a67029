import type { Goal, Lane, Pace, Person, Plan, Routine } from '../formats/schemas';
import { splitPlanOf } from './goal';
import { peopleOf } from './people';
import { asksForValues, fixedLengthMs } from './routine';

/** Without a pace they share one lane. */
export type Who = { people: Person[]; pace?: Pace };

export type Wanted = Omit<Plan, 'lanes' | 'name'> & Who & { name?: string };

/** A sheet, like a clock that ends the steps, is one for everybody. */
export const allowsOwnPace = (routine: Routine) =>
  !asksForValues(routine) && fixedLengthMs(routine) === undefined;

/** Who did a workout, and how. */
export function whoOf({ isFinishOnly }: Routine, lanes: readonly Lane[]): Who {
  const [, second] = lanes;
  return {
    people: peopleOf(lanes),
    pace: second && { gapSec: (second.delayMs ?? 0) / 1000, isFinishOnly },
  };
}

/** A plan as it starts: with the goals that its people have now, or its own if they never set one. */
export function planOf(
  { templateId, routine, name = routine.name, splitPlan, people, ...wanted }: Wanted,
  goalOf: (people: readonly Person[]) => Goal | undefined,
): Plan {
  const goal = goalOf(people);
  const pace = allowsOwnPace(routine) ? wanted.pace : undefined;
  return {
    templateId,
    name,
    routine:
      pace?.isFinishOnly === routine.isFinishOnly
        ? routine
        : { ...routine, isFinishOnly: pace?.isFinishOnly },
    splitPlan: goal ? splitPlanOf(routine, goal) : splitPlan,
    lanes: pace
      ? people.map((person, place) => ({
          people: [person],
          delayMs: place * pace.gapSec * 1000,
          splitPlan: splitPlanOf(routine, goalOf([person])),
        }))
      : [{ people }],
  };
}
