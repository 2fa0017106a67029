import { RACE_STATIONS, type Routine } from '@tracker/core/formats/schemas';
import { upcomingStep } from '@tracker/core/live/spans';
import { isRace } from '@tracker/core/plan/race';
import { isRest } from '@tracker/core/plan/routine';
import type { Step } from '@tracker/core/plan/steps';
import { dotted, type Words } from '@/i18n/words';

type Stage = Parameters<typeof upcomingStep>[1];

const raceCount = ({ index }: Step) => ({
  position: Math.floor(index / 2) + 1,
  count: RACE_STATIONS.length,
});

function positionOf({ t }: Words, routine: Routine, step: Step): string {
  const { rounds, inRound } = step;
  if (isRace(routine)) return step.kind === 'station' ? t('live.stationOf', raceCount(step)) : '';

  return dotted(
    rounds > 1 && t('live.roundOf', { round: step.round, count: rounds }),
    inRound.count > 1 && t('live.position', inRound),
  );
}

const nameOf = ({ t, stepName }: Words, step: Step) =>
  step.item.slot === 'run' ? t('live.runOf', raceCount(step)) : stepName(step);

/** What the Live screen says about the open span. */
export function describeSpan(words: Words, routine: Routine, { kind, step }: Stage) {
  const { t } = words;
  if (kind === 'preStart') return { status: t('live.preStart'), name: t('live.getReady') };
  if (kind !== 'phase')
    return {
      status: t('live.between'),
      name: t(`workout.${kind}`),
    };
  return {
    status: t(step.durationMs !== undefined ? `workout.${step.kind}` : 'live.running'),
    position: positionOf(words, routine, step),
    name: nameOf(words, step),
    // On the clock, a rest is as long as what is left.
    target: step.isOnTheClock && isRest(step) ? undefined : words.stepTarget(step),
    load: words.load(step.item),
  };
}

export function describeUpcoming(words: Words, routine: Routine, stage: Stage): string | undefined {
  const step = upcomingStep(routine, stage);
  // No line breaks between a number and its unit.
  return step && dotted(nameOf(words, step), words.stepDemand(step).replace(/(\d) /g, '$1\u00a0'));
}
