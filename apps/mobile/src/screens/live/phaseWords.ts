import {
  plannedCount,
  RACE_STATIONS,
  rulesOf,
  upcomingStep,
  type Routine,
  type Stage,
  type Step,
} from '@tracker/core';
import { dotted, type Words } from '@/i18n/words';

const raceCount = ({ index }: Step) => ({
  position: Math.floor(index / 2) + 1,
  count: RACE_STATIONS.length,
});

function positionOf({ t }: Words, routine: Routine, step: Step): string {
  const { rounds, exercises } = routine;
  if (rulesOf(routine).isCourse)
    return step.kind === 'station' ? t('live.stationOf', raceCount(step)) : '';
  const inRound = t('live.position', {
    position: ((step.position - 1) % exercises.length) + 1,
    count: plannedCount(routine) / rounds,
  });
  return dotted(
    rounds > 1 && t('live.roundOf', { round: step.round, count: rounds }),
    exercises.length > 1 && inRound,
  );
}

const nameOf = ({ t, stepName }: Words, step: Step) =>
  step.exercise.slot === 'run' ? t('live.runOf', raceCount(step)) : stepName(step);

/** What the Live screen says about the open span. */
export function describeSpan(words: Words, routine: Routine, { kind, step }: Stage) {
  const { t } = words;
  if (kind === 'preStart') return { status: t('live.preStart'), name: t('live.getReady') };
  if (kind !== 'phase')
    return {
      status: t(routine.isEmom ? 'workout.rest' : 'live.between'),
      name: words.between(routine, 'transition'),
    };
  return {
    status: t(rulesOf(routine).isCountdown ? `workout.${step.kind}` : 'live.running'),
    position: positionOf(words, routine, step),
    name: nameOf(words, step),
    target: words.stepTarget(step),
    load: words.load(step.exercise),
  };
}

export function describeUpcoming(words: Words, routine: Routine, stage: Stage): string | undefined {
  const step = upcomingStep(routine, stage);
  // No line breaks between a number and its unit.
  return step && dotted(nameOf(words, step), words.stepDemand(step).replace(/(\d) /g, '$1\u00a0'));
}
