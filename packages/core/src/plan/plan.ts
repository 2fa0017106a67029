import type { Goal, Lane, Pace, Person, Plan, Routine } from '../formats/schemas';
import { splitPlanOf } from './goal';
import { peopleOf } from './people';
import { asksForValues, hasScore, isCountdown, mostOpenRounds, withOpenRounds } from './routine';
import type { Step } from './steps';

/** Without a pace they share one lane. */
export type Who = { people: Person[]; pace?: Pace };

export type Wanted = Omit<Plan, 'lanes' | 'name'> & Who & { name?: string };

/** A sheet, like a clock that ends the steps, is one for everybody. */
export const allowsOwnPace = (routine: Routine) => !asksForValues(routine) && !isCountdown(routine);

/** One tap can stand for it only where nothing but the time counts, and all of that. */
const allowsFinishOnly = (routine: Routine) =>
  !hasScore(routine) &&
  !routine.blocks.some(({ role, capSec, clocks }) => role ?? capSec ?? clocks);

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
  const isFinishOnly = allowsFinishOnly(routine) ? pace?.isFinishOnly : undefined;
  const timed = isFinishOnly === routine.isFinishOnly ? routine : { ...routine, isFinishOnly };
  return {
    templateId,
    name,
    routine: withOpenRounds(timed, () => mostOpenRounds(routine)),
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

export const isRotating = ({ lanes }: Plan, { block }: Step) =>
  block.rotates === true && peopleOf(lanes).length > 1;
