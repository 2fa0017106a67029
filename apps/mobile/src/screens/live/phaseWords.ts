import {
  plannedCount,
  RACE_STATIONS,
  upcomingStep,
  type Routine,
  type Span,
  type Step,
} from '@tracker/core';
import { dotted, type Words } from '@/i18n/words';

const raceCount = ({ occurrence, index, kind }: Step) => ({
  position: kind === 'run' ? occurrence : (index + 1) / 2,
  count: RACE_STATIONS.length,
});

function positionOf({ t }: Words, routine: Routine, step: Step): string {
  const { rounds, exercises } = routine;
  if (routine.mode === 'race' && step.kind === 'station')
    return t('live.stationOf', raceCount(step));
  if (routine.mode === 'race') return '';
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
    const name = t(
      (
        {
          leadIn: 'live.getReady',
          transition: 'workout.transition',
          sheet: 'workout.valueEntry',
        } as const
      )[span.kind],
    );
    const status = span.kind === 'leadIn' ? t('live.preStart') : t('live.between');
    return { status, name, next };
  }
  const status = t(routine.mode === 'interval' ? `workout.${step.kind}` : 'live.running');
  return {
    status,
    position: positionOf(words, routine, step),
    name: nameOf(step),
    target: stepTarget(step),
    load: load(step.exercise),
    next,
  };
}
