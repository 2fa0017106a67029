import type { Routine } from '@tracker/core/formats/schemas';
import { isRace } from '@tracker/core/plan/race';
import { exercisesOf, fixedLengthMs, restSecAfter, roundsOf } from '@tracker/core/plan/routine';
import { formatMs } from '@tracker/core/seconds';
import { dotted, type Words } from '@/i18n/words';

export function describeRoutine(
  { t, scaling, target, load, exerciseName }: Words,
  routine: Routine,
) {
  const [exercises, rounds, fullMs] = [
    exercisesOf(routine),
    roundsOf(routine),
    fixedLengthMs(routine),
  ];
  if (isRace(routine)) {
    const loads = exercises.flatMap(exercise =>
      exercise.loadKg ? `${exerciseName(exercise)} ${load(exercise)}` : [],
    );
    return { size: scaling(routine), content: loads.join(', ') || t('race.noLoads') };
  }
  const items = routine.blocks.flatMap(block => block.items);
  const lines = exercises.map(exercise => {
    const demand = dotted(
      exercise.target && target(exercise.target),
      load(exercise),
      exercise.durationSec !== undefined &&
        `${exercise.durationSec}/${restSecAfter(exercise, items)} s`,
    );
    return `${exerciseName(exercise)} ${demand}`.trim();
  });
  return {
    size: dotted(
      routine.blocks.some(block => block.isOnTheClock) && t('builder.emom'),
      t('workout.exercises', { count: exercises.length }),
      rounds > 1 && t('workout.rounds', { count: rounds }),
      fullMs !== undefined && formatMs(fullMs),
    ),
    content: lines.join(', '),
  };
}
