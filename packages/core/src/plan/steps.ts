import { derivedFrom, groupBy, sum } from '../collections';
import type { Exercise, Routine, Target } from '../formats/schemas';
import { exerciseKey } from '../input/text';
import { rulesOf } from './modes';

/** One planned phase. */
export type Step = {
  /** Stored in phases, so it never changes for a routine. */
  id: string;
  index: number;
  kind: Exercise['kind'] | 'work' | 'rest';
  exercise: Exercise;
  round: number;
  /** Which one this is, where a round has several exercises of this name. */
  repeat?: number;
  /** How many exercise phases there are to do up to and including this one. */
  position: number;
  target?: Target;
  /** Only countdown steps end by themselves. */
  durationMs?: number;
  skipped: boolean;
};

/** A step's phase, or the transition after it. */
export type Place = { step: Step; of: 'phase' | 'transition' };

type StepShape = Pick<Step, 'kind' | 'target' | 'durationMs'>;

function shapesOf(
  { kind, target, workSec = 0, restSec = 0 }: Exercise,
  routine: Routine,
): StepShape[] {
  const { isCountdown, isCourse } = rulesOf(routine);
  if (isCountdown) {
    const work: StepShape = { kind: 'work', target, durationMs: workSec * 1000 };
    return restSec > 0 ? [work, { kind: 'rest', durationMs: restSec * 1000 }] : [work];
  }
  if (!isCourse || !target) return [{ kind, target }];
  const percent = kind === 'run' ? routine.runPct : routine.stationPct;
  return [{ kind, target: { ...target, value: Math.round((target.value * percent) / 100) } }];
}

export const stepsOf = derivedFrom((routine: Routine): readonly Step[] => {
  const repeats = new Map(
    [...groupBy(routine.exercises, ({ name }) => exerciseKey(name)).values()]
      .filter(namesakes => namesakes.length > 1)
      .flatMap(namesakes => namesakes.map((exercise, index) => [exercise, index + 1] as const)),
  );
  const shapes = routine.exercises.flatMap(exercise =>
    shapesOf(exercise, routine).map(shape => ({ ...shape, exercise })),
  );
  const steps: Step[] = [];
  let position = 0;
  for (let round = 1; round <= routine.rounds; round++) {
    for (const { exercise, kind, target, durationMs } of shapes) {
      const skipped = target?.value === 0;
      if (!skipped && kind !== 'rest') position++;
      steps.push({
        id: `${round}/${exercise.id}${kind === 'rest' ? '/rest' : ''}`,
        index: steps.length,
        kind,
        exercise,
        round,
        repeat: repeats.get(exercise),
        position,
        target,
        durationMs,
        skipped,
      });
    }
  }
  return steps;
});

export const stepsToDo = (routine: Routine) => stepsOf(routine).filter(step => !step.skipped);

/** The first step to do after `step`, or the first of all without one. */
export function stepAfter(routine: Routine, step?: Step): Step | undefined {
  const steps = stepsOf(routine);
  let index = (step?.index ?? -1) + 1;
  while (steps[index]?.skipped) index++;
  return steps[index];
}

/** How many exercise phases there are to do: rests and skipped phases do not count. */
export function plannedCount(routine: Routine): number {
  return stepsOf(routine).at(-1)?.position ?? 0;
}

/** The last exercise to do, or the rest after it. */
export function isFinalStep(routine: Routine, step: Step): boolean {
  return step.position === plannedCount(routine);
}

/** The length of a countdown workout from a step on. */
export function plannedMs(routine: Routine, fromIndex = 0): number {
  return sum(
    stepsOf(routine)
      .slice(fromIndex)
      .map(({ durationMs = 0 }) => durationMs),
  );
}

export function runMetersOf(steps: readonly Step[]): number {
  return sum(
    steps.map(({ kind, target }) =>
      kind === 'run' && target?.unit === 'meters' ? target.value : 0,
    ),
  );
}

/** Equal for steps that are the same exercise with the same target and load. */
export function demandKey({ exercise, target }: Step): string {
  return JSON.stringify([exerciseKey(exercise.name), target?.value, target?.unit, exercise.loadKg]);
}

/** Whether two steps ask for as much, so that their times can be set against each other. */
export function asksTheSame(a: Step, b: Step): boolean {
  return (
    a.target?.value === b.target?.value &&
    a.target?.unit === b.target?.unit &&
    a.durationMs === b.durationMs &&
    a.exercise.loadKg === b.exercise.loadKg
  );
}
