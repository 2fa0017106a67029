import { RACE_STATIONS, type Plan, type Routine } from '@tracker/core/formats/schemas';
import { isLastSpan, upcomingStep, type Span } from '@tracker/core/live/spans';
import { isRotating } from '@tracker/core/plan/plan';
import { isRace } from '@tracker/core/plan/race';
import { hasRounds, isRest } from '@tracker/core/plan/routine';
import type { Step } from '@tracker/core/plan/steps';
import { dotted } from '@/i18n/planWords';
import type { Words } from '@/i18n/words';

type Stage = Parameters<typeof upcomingStep>[1];

const raceCount = ({ index }: Step) => ({
  position: Math.floor(index / 2) + 1,
  count: RACE_STATIONS.length,
});

const roundOf = (t: Words['t'], { round, block }: Step) =>
  t(block.isOpen ? 'live.roundNumber' : 'live.roundOf', { round, count: block.rounds });

function positionOf({ t, blockPlace }: Words, routine: Routine, step: Step): string {
  const { block, inRound, kind } = step;
  if (isRace(routine)) return step.kind === 'station' ? t('live.stationOf', raceCount(step)) : '';

  const inBlock = dotted(
    kind !== 'round' && hasRounds(block) && roundOf(t, step),
    kind !== 'round' && inRound.count > 1 && t('live.position', inRound),
  );
  // Both do not fit on a phone's line, which would break inside a count.
  return [blockPlace(routine, block), inBlock].filter(Boolean).join('\n');
}

const nameOf = ({ t, stepName }: Words, step: Step) =>
  step.item.slot === 'run'
    ? t('live.runOf', raceCount(step))
    : step.kind === 'round'
      ? roundOf(t, step)
      : stepName(step);

type SpanWords = {
  status: string;
  name: string;
  position?: string;
  target?: string;
  load?: string;
  lines?: string[];
};

/** What the Live screen says about the open span. */
export function describeSpan(words: Words, plan: Plan, { kind, step }: Stage): SpanWords {
  const { t } = words;
  if (kind === 'preStart') return { status: t('live.preStart'), name: t('live.getReady') };
  if (kind !== 'phase')
    return {
      status: t('live.between'),
      name: t(`workout.${kind}`),
    };
  const place = {
    status: t(
      step.kind === 'work' || step.kind === 'rest' ? `workout.${step.kind}` : 'live.running',
    ),
    position: positionOf(words, plan.routine, step),
  };
  if (isRotating(plan, step) && !isRest(step)) return { ...place, name: t('live.rotate') };
  return {
    ...place,
    name: nameOf(words, step),
    target: words.stepTarget(step),
    load: dotted(words.load(step.item), step.item.note) || undefined,
    lines: step.kind === 'round' ? words.roundLines(step) : undefined,
  };
}

export function describeUpcoming(words: Words, plan: Plan, stage: Stage): string | undefined {
  const step = upcomingStep(plan.routine, stage);
  if (step?.kind === 'round') return nameOf(words, step);
  if (step && isRotating(plan, step) && !isRest(step)) return words.t('spoken.rotate');
  // No line breaks between a number and its unit.
  return step && dotted(nameOf(words, step), words.stepDemand(step).replace(/(\d) /g, '$1\u00a0'));
}

/** What Next is called. */
export function nextLabelOf(routine: Routine, open: Span) {
  if (open.kind === 'sheet')
    return upcomingStep(routine, open) ? 'live.nextRound' : 'live.complete';
  if (isLastSpan(routine, open)) return 'live.complete';
  return open.step.block.clocks ? 'common.done' : 'live.next';
}
