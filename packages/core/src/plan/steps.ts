import { derivedFrom } from '../collections';
import { exerciseKey } from '../input/text';
import type { Exercise, Phase, Routine, Target } from '../model';
import { scaleTarget } from './race';

/** One planned phase. */
export type Step = {
  index: number;
  kind: Exclude<Phase['kind'], 'transition'>;
  exercise: Exercise;
  round: number;
  /** 1 the first time that an exercise of this name comes up, 2 the second time. */
  occurrence: number;
  /** How many exercise phases there are to do up to and including this one. */
  position: number;
  target?: Target;
  /** Only interval steps end by themselves. */
  durationMs?: number;
  skipped: boolean;
};

type StepShape = Pick<Step, 'kind' | 'target' | 'durationMs'>;

function shapesOf(exercise: Exercise, routine: Routine): StepShape[] {
  const { kind, target, workSec = 0, restSec = 0 } = exercise;
  if (routine.mode === 'interval') {
    const work: StepShape = { kind: 'work', durationMs: workSec * 1000 };
    return restSec > 0 ? [work, { kind: 'rest', durationMs: restSec * 1000 }] : [work];
  }
  if (routine.mode === 'race' && target) {
    return [{ kind, target: { ...target, value: scaleTarget(target.value, kind, routine) } }];
  }
  return [{ kind, target }];
}

export const stepsOf = derivedFrom((routine: Routine): readonly Step[] => {
  const round = routine.exercises.map(exercise => ({
    exercise,
    key: exerciseKey(exercise.name),
    shapes: shapesOf(exercise, routine),
  }));
  const steps: Step[] = [];
  const occurrences = new Map<string, number>();
  let position = 0;
  for (let number = 1; number <= routine.rounds; number++) {
    for (const { exercise, key, shapes } of round) {
      const occurrence = (occurrences.get(key) ?? 0) + 1;
      occurrences.set(key, occurrence);
      for (const { kind, target, durationMs } of shapes) {
        const skipped = target?.value === 0;
        if (!skipped && kind !== 'rest') position++;
        steps.push({
          index: steps.length,
          kind,
          exercise,
          round: number,
          occurrence,
          position,
          target,
          durationMs,
          skipped,
        });
      }
    }
  }
  return steps;
});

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

export function hasTransitions({ mode }: Routine): boolean {
  return mode === 'station' || mode === 'race';
}
