import {
  plannedCount,
  RACE_STATIONS,
  rulesOf,
  upcomingStep,
  type Routine,
  type Span,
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

/** What the Live screen says about the open span. */
export function describeSpan(words: Words, routine: Routine, span: Span) {
  const { t, stepName, stepTarget, stepDemand, load } = words;
  const { step } = span;
  const upcoming = upcomingStep(routine, span);
  const nameOf = (other: Step) =>
    other.exercise.slot === 'run' ? t('live.runOf', raceCount(other)) : stepName(other);
  const next = upcoming && dotted(nameOf(upcoming), stepDemand(upcoming));

  if (span.kind !== 'phase') {
    return span.kind === 'preStart'
      ? { status: t('live.preStart'), name: t('live.getReady'), next }
      : { status: t('live.between'), name: words.between(routine, 'transition'), next };
  }
  const status = t(rulesOf(routine).isCountdown ? `workout.${step.kind}` : 'live.running');
  return {
    status,
    position: positionOf(words, routine, step),
    name: nameOf(step),
    target: stepTarget(step),
    load: load(step.exercise),
    next,
  };
}
