import { derivedFrom, groupBy, sum } from '../collections';
import type { Phase, Stretch, TimedLane } from '../formats/schemas';
import type { Form } from '../input/form';
import { isBlank } from '../input/text';
import { readTime, readTimeOrZero } from '../input/time';
import { stepAfter, stepsOf, type Place, type Step } from '../plan/steps';
import { wholeSeconds } from '../seconds';
import { breakDown, breakdownOf } from './breakdown';
import {
  FIELDS,
  pairsOf,
  peopleToCorrect,
  type CorrectionDraft,
  type Pair,
} from './correctionDraft';
import { logOf } from './revision';
import { pausedMsOf, withBoundaryAt, withLength, withPausedMs } from './stretches';

/** Phases by step id. */
type Phases = Map<string, Phase>;

const phasesIn = (lane: TimedLane | undefined): Phases =>
  new Map(lane?.phases.map(phase => [phase.stepId, phase]));

const pairedFields = derivedFrom(
  (draft: CorrectionDraft) => new Set(pairsOf(draft).flat().map(FIELDS.time)),
);

/** If Finish stopped a phase whose end was missed, it was really the next one that it stopped. */
function handOver({ cut }: Phase, step: Step, next: Phase | undefined): [Phase['cut'], Phase] {
  if (next) return [cut, next];
  if (step.fillsTime) return [cut, { stepId: step.id, ms: 0 }];
  return [undefined, { stepId: step.id, ms: 0, cut: step.isFinal ? undefined : cut }];
}

function moveBoundary(form: Form, draft: CorrectionDraft, phases: Phases, [from, to]: Pair) {
  const phase = phases.get(from.step.id);
  const edited = [from, to].find(place => FIELDS.time(place) in draft.typed);
  if (!phase || !edited) return;
  const field = FIELDS.time(edited);
  const seconds = form.take(field, readTime(draft.typed[field] ?? ''));
  if (seconds === undefined) return;

  const first: Stretch = from.of === 'phase' ? phase : (phase.transition ?? { ms: 0 });
  const [cut, second] = handOver(phase, to.step, phases.get(to.step.id));
  const bothMs = first.ms + second.ms;
  if (seconds * 1000 > bothMs)
    return form.refuse(field, { code: 'overBoth', seconds: wholeSeconds(bothMs) });
  const firstMs = edited === from ? seconds * 1000 : bothMs - seconds * 1000;
  const [moved, next] = withBoundaryAt(first, second, firstMs);
  phases.set(from.step.id, {
    ...phase,
    ...(from.of === 'phase' ? moved : { transition: moved }),
    cut,
  });
  phases.set(to.step.id, next);
}

function readStretch<Kind extends Stretch>(
  form: Form,
  draft: CorrectionDraft,
  place: Place,
  stretch: Kind,
): Kind {
  const take = (field: string, read: typeof readTime) => {
    const text = draft.typed[field];
    return text === undefined ? undefined : form.take(field, read(text));
  };
  const field = FIELDS.time(place);
  const isLinked = pairedFields(draft).has(field);
  const seconds = isLinked
    ? undefined
    : take(field, place.of === 'phase' ? readTime : readTimeOrZero);
  const paused = take(FIELDS.pause(place), readTimeOrZero);
  const timed = seconds === undefined ? stretch : withLength(stretch, seconds * 1000);
  return paused === undefined ? timed : withPausedMs(timed, paused * 1000);
}

function readMarks(form: Form, draft: CorrectionDraft, step: Step, before: Phase, phase: Phase) {
  const marks = { ...phase.marks };
  for (const { id } of peopleToCorrect(draft)) {
    const field = FIELDS.split(step, id);
    const text = draft.typed[field];
    const markMs = before.marks?.[id] ?? 0;
    // Only the mark that ended the phase moves with its end.
    if (text === undefined && markMs > phase.ms && markMs < before.ms)
      form.refuse(field, { code: 'splitCutOff', seconds: wholeSeconds(markMs) });
    if (text === undefined) continue;
    if (isBlank(text)) delete marks[id];
    const seconds = isBlank(text) ? undefined : form.take(field, readTime(text));
    if (seconds === undefined) continue;
    // The phase's own time may be shown rounded up.
    if (seconds > Math.ceil(phase.ms / 1000))
      form.refuse(field, { code: 'overPhase', seconds: wholeSeconds(phase.ms) });
    else marks[id] = Math.min(seconds * 1000, phase.ms);
  }
  return Object.keys(marks).length > 0 ? marks : undefined;
}

/** A finish time for someone whose chip was not tapped, or a first time for the next phase, says that this one was finished. */
function isTypedAsFinished(draft: CorrectionDraft, step: Step): boolean {
  const { workout, lane, typed } = draft;
  const isTyped = (field: string) => !isBlank(typed[field] ?? '');
  if (step.isFinal) {
    const splits = peopleToCorrect(draft).map(({ id }) => FIELDS.split(step, id));
    return (workout.recorded.lanes.length > 1 ? [FIELDS.time({ step, of: 'phase' })] : splits).some(
      isTyped,
    );
  }
  const next = stepAfter(workout.routine, step);
  if (!next || breakdownOf(workout, lane).splits[next.index]?.part) return false;
  return isTyped(FIELDS.time({ step: next, of: 'phase' }));
}

function readPhase(form: Form, draft: CorrectionDraft, step: Step, before: Phase): Phase {
  const phase = readStretch(form, draft, { step, of: 'phase' }, before);
  const transition = readStretch(
    form,
    draft,
    { step, of: 'transition' },
    phase.transition ?? { ms: 0 },
  );
  return {
    ...phase,
    isSkipped: phase.ms > 0 ? undefined : phase.isSkipped,
    marks: readMarks(form, draft, step, before, phase),
    cut: (draft.cuts[step.id] ?? (phase.cut && !isTypedAsFinished(draft, step))) || undefined,
    transition: transition.ms + pausedMsOf(transition) > 0 ? transition : undefined,
  };
}

/** A shown time may be rounded up, so each one that is typed may add a second. */
export function checkCaps(
  form: Form,
  { workout, typed }: CorrectionDraft,
  phases: readonly Phase[],
) {
  const { splits } = breakDown(workout.routine, phases);
  for (const [{ capMs = Infinity }, own] of groupBy(splits, ({ step }) => step.section)) {
    const fields = own
      .flatMap(({ step }) => [
        FIELDS.time({ step, of: 'phase' }),
        FIELDS.time({ step, of: 'transition' }),
      ])
      .filter(field => field in typed);
    if (
      sum(own.map(({ ms, transition }) => ms + (transition?.ms ?? 0))) >=
      capMs + fields.length * 1000
    )
      fields.forEach(field => form.refuse(field, { code: 'overCap', seconds: capMs / 1000 }));
  }
}

/** A phase that was never reached may be given a time, and lose it again. */
export function readPhases(form: Form, draft: CorrectionDraft): Phase[] {
  const { workout, lane = -1, typed } = draft;
  const recorded = phasesIn(workout.recorded.lanes[lane]);
  const phases = phasesIn(logOf(workout).lanes[lane]);
  pairsOf(draft).forEach(pair => moveBoundary(form, draft, phases, pair));
  return stepsOf(workout.routine).flatMap(step => {
    const text = typed[FIELDS.time({ step, of: 'phase' })];
    const isTimed =
      recorded.has(step.id) || (text === undefined ? phases.has(step.id) : !isBlank(text));
    if (step.skipped || !isTimed) return [];
    const phase = readPhase(form, draft, step, phases.get(step.id) ?? { stepId: step.id, ms: 0 });
    return step.durationMs === 0 && phase.ms + pausedMsOf(phase) === 0 && !recorded.has(step.id)
      ? []
      : [phase];
  });
}
