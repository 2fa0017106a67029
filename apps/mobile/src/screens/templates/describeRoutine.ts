import { formatMs, plannedMs, rulesOf, type Routine } from '@tracker/core';
import { dotted, type Words } from '@/i18n/words';

export function describeRoutine(
  { t, scaling, target, load, exerciseName }: Words,
  routine: Routine,
) {
  const { rounds, exercises, isEmom } = routine;
  const { isCourse, isCountdown } = rulesOf(routine);
  if (isCourse) {
    const loads = exercises.flatMap(exercise =>
      exercise.loadKg ? `${exerciseName(exercise)} ${load(exercise)}` : [],
    );
    return { size: scaling(routine), content: loads.join(', ') || t('race.noLoads') };
  }
  const lines = exercises.map(exercise => {
    const demand = dotted(
      exercise.target && target(exercise.target),
      load(exercise),
      isCountdown && `${exercise.workSec}/${exercise.restSec} s`,
    );
    return `${exerciseName(exercise)} ${demand}`.trim();
  });
  return {
    size: dotted(
      isEmom && t('builder.emom'),
      t('workout.exercises', { count: exercises.length }),
      rounds > 1 && t('workout.rounds', { count: rounds }),
      isCountdown && formatMs(plannedMs(routine)),
    ),
    content: lines.join(', '),
  };
}
