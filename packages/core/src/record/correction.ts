import { derivedFrom } from '../collections';
import type { Phase, Result, Stretch, Workout } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import { isBlank, readName } from '../input/text';
import { readDate, readTime, readTimeOfDay, readTimeOrZero } from '../input/time';
import { LIMITS } from '../limits';
import { readRoundValue, rowKey } from '../live/roundValues';
import { isFinalStep, stepAfter, stepsOf, stepsToDo, type Place, type Step } from '../plan/steps';
import { DAY_MS, MINUTE_MS, wholeSeconds } from '../seconds';
import { LONGEST_ACTIVE_TRANSITION_MS, splitAt } from './breakdown';
import { readTransitions } from './entry';
import { localMsOf, resultOf } from './revision';
import { pausedMsOf, withBoundaryAt, withLength, withPausedMs } from './stretches';

/** The correction screen's content. A field that was not typed in keeps its milliseconds. */
export type CorrectionDraft = {
  workout: Workout;
  /** By field: `name`, `note`, `date`, `timeOfDay`, an entered result's `transitions`, or one of `FIELDS`. */
  typed: Readonly<Record<string, string>>;
  /** By step id, whether the phase was left unfinished. */
  cuts: Readonly<Record<string, boolean>>;
  /** A missed tap: this place and the next phase keep their time together, whichever is typed. */
  missedTap?: Place;
  /** No start may be moved past this. */
  wallMs: number;
};

export const FIELDS = {
  time: ({ step, of }: Place) => `${step.id} ${of}`,
  pause: ({ step, of }: Place) => `${step.id} ${of} pause`,
  split: (step: Step, participantId: string) => `${step.id} split ${participantId}`,
  value: (step: Step, participantId: string) => `${step.id} value ${participantId}`,
};

export const isFieldOf = (step: Step, field: string) => field.startsWith(`${step.id} `);

/** Phases by step id. */
type Phases = Map<string, Phase>;

const phasesIn = ({ timelines }: Result): Phases =>
  new Map(timelines[0].phases.map(phase => [phase.stepId, phase]));

export function startCorrection(workout: Workout, wallMs: number): CorrectionDraft {
  return { workout, typed: {}, cuts: {}, wallMs };
}

/** A class at their own pace has its times corrected person by person. */
export function stepsToCorrect({ routine, recorded, ownPace }: Workout): Step[] {
  return ownPace
    ? []
    : stepsToDo(routine).slice(0, recorded.timelines[0].isUnsplit ? 1 : undefined);
}

function partAt(workout: Workout, { step, of }: Place) {
  return splitAt(workout, step)?.[of === 'phase' ? 'part' : 'transition'];
}

export const shownSeconds = (workout: Workout, place: Place) => partAt(workout, place)?.seconds;

export function pausedMsIn(workout: Workout, place: Place): number {
  const part = partAt(workout, place);
  return part ? part.endMs - part.startMs - part.ms : 0;
}

/** Where the time of a missed tap lies: after a real transition, End phase was on time and Next was not. */
export function placeOfMissedTap(workout: Workout, step: Step): Place {
  const transitionMs = splitAt(workout, step)?.transition?.ms ?? 0;
  return { step, of: transitionMs > LONGEST_ACTIVE_TRANSITION_MS ? 'transition' : 'phase' };
}

/** The two places whose boundary a missed tap moves. */
function linkedPlaces({ workout, missedTap }: CorrectionDraft): [Place, Place] | [] {
  const next = missedTap && stepAfter(workout.routine, missedTap.step);
  return next ? [missedTap, { step: next, of: 'phase' }] : [];
}

/** If Finish stopped a phase whose end was missed, it was really the next one that it stopped. */
function handOver(
  { routine }: Workout,
  { cut }: Phase,
  step: Step,
  next: Phase | undefined,
): [Phase['cut'], Phase] {
  if (next) return [cut, next];
  return [undefined, { stepId: step.id, ms: 0, cut: isFinalStep(routine, step) ? undefined : cut }];
}

function moveBoundary(form: Form, draft: CorrectionDraft, phases: Phases) {
  const [from, to] = linkedPlaces(draft);
  const phase = from && phases.get(from.step.id);
  const edited = [from, to].find(place => place && FIELDS.time(place) in draft.typed);
  if (!from || !to || !phase || !edited) return;
  const field = FIELDS.time(edited);
  const seconds = form.take(field, readTime(draft.typed[field] ?? ''));
  if (seconds === undefined) return;

  const first: Stretch = from.of === 'phase' ? phase : (phase.transition ?? { ms: 0 });
  const [cut, second] = handOver(draft.workout, phase, to.step, phases.get(to.step.id));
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
  const isLinked = linkedPlaces(draft).map(FIELDS.time).includes(field);
  const seconds = isLinked
    ? undefined
    : take(field, place.of === 'phase' ? readTime : readTimeOrZero);
  const paused = take(FIELDS.pause(place), readTimeOrZero);
  const timed = seconds === undefined ? stretch : withLength(stretch, seconds * 1000);
  return paused === undefined ? timed : withPausedMs(timed, paused * 1000);
}

function readMarks(
  form: Form,
  { workout, typed }: CorrectionDraft,
  step: Step,
  before: Phase,
  phase: Phase,
) {
  const marks = { ...phase.marks };
  for (const { id } of workout.participants) {
    const field = FIELDS.split(step, id);
    const text = typed[field];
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

/** Whoever now gives the next phase its first time has got past this one. */
function isFollowed({ workout, typed }: CorrectionDraft, step: Step): boolean {
  const next = stepAfter(workout.routine, step);
  if (!next || splitAt(workout, next)?.part) return false;
  return !isBlank(typed[FIELDS.time({ step: next, of: 'phase' })] ?? '');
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
    marks: readMarks(form, draft, step, before, phase),
    cut: (draft.cuts[step.id] ?? (phase.cut && !isFollowed(draft, step))) || undefined,
    transition: transition.ms + pausedMsOf(transition) > 0 ? transition : undefined,
  };
}

/** A phase that was never reached may be given a time, and lose it again. */
function readPhases(form: Form, draft: CorrectionDraft): Phase[] {
  const { workout, typed } = draft;
  const [recorded, phases] = [phasesIn(workout.recorded), phasesIn(resultOf(workout))];
  moveBoundary(form, draft, phases);
  return stepsOf(workout.routine).flatMap(step => {
    const text = typed[FIELDS.time({ step, of: 'phase' })];
    const isTimed =
      recorded.has(step.id) || (text === undefined ? phases.has(step.id) : !isBlank(text));
    if (step.skipped || !isTimed) return [];
    return [readPhase(form, draft, step, phases.get(step.id) ?? { stepId: step.id, ms: 0 })];
  });
}

/** Only of the rounds that were begun. */
function readValues(
  form: Form,
  { workout, typed }: CorrectionDraft,
  phases: readonly Phase[],
): Result['values'] {
  const { routine, participants } = workout;
  const values = { ...resultOf(workout).values };
  const rounds = stepsOf(routine).find(({ id }) => id === phases.at(-1)?.stepId)?.round ?? 0;
  for (const step of stepsOf(routine).filter(({ round }) => round <= rounds)) {
    for (const { id: participantId } of participants) {
      const field = FIELDS.value(step, participantId);
      if (!(field in typed)) continue;
      const value = form.take(field, readRoundValue(typed[field])) ?? null;
      const key = rowKey({ round: step.round, participantId });
      const row = routine.exercises.map((exercise, column) =>
        exercise === step.exercise ? value : (values[key]?.[column] ?? null),
      );
      if (row.some(cell => cell !== null)) values[key] = row;
      else delete values[key];
    }
  }
  return values;
}

/** The date and time are those on the spot, so the offset from UTC stays. */
function readStart(form: Form, { workout, typed, wallMs }: CorrectionDraft): string {
  const result = resultOf(workout);
  const localMs = localMsOf(result);
  const [midnightMs, minutes] = [
    localMs - (localMs % DAY_MS),
    Math.floor((localMs % DAY_MS) / MINUTE_MS),
  ];
  const newMidnightMs =
    typed.date === undefined ? undefined : form.take('date', readDate(typed.date));
  const newMinutes =
    typed.timeOfDay === undefined
      ? undefined
      : form.take('timeOfDay', readTimeOfDay(typed.timeOfDay));
  const shiftMs =
    (newMidnightMs ?? midnightMs) - midnightMs + ((newMinutes ?? minutes) - minutes) * MINUTE_MS;
  const startedMs = Date.parse(result.startedAt) + shiftMs;
  const hasDayBegun = startedMs - (newMinutes ?? minutes) * MINUTE_MS <= wallMs;
  if (shiftMs > 0 && startedMs > wallMs)
    form.refuse(hasDayBegun ? 'timeOfDay' : 'date', { code: 'future' });
  return new Date(startedMs).toISOString();
}

/** The workout as it would be after the correction. Problems are keyed by field. */
export const readCorrection = derivedFrom((draft: CorrectionDraft): FormReading<Workout> => {
  const { workout, typed } = draft;
  const before = resultOf(workout);
  const [timeline, ...otherTimelines] = before.timelines;
  const form = createForm();
  const name = form.take('name', readName(typed.name ?? before.name, LIMITS.routineName));
  const startedAt = readStart(form, draft);
  const noteText = typed.note ?? before.note ?? '';
  const note = isBlank(noteText) ? undefined : form.take('note', readName(noteText, LIMITS.note));
  const timed = readPhases(form, draft);
  const phases =
    typed.transitions === undefined
      ? timed
      : readTransitions(form, workout.routine, timed, typed.transitions);
  const correction: Result = {
    ...before,
    name: name ?? before.name,
    startedAt,
    note,
    timelines: [{ ...timeline, phases }, ...otherTimelines],
    values: readValues(form, draft, phases),
  };
  return form.close({ ...workout, correction });
});

export function withTypedField(
  draft: CorrectionDraft,
  field: string,
  text: string,
): CorrectionDraft {
  const linked = linkedPlaces(draft);
  // A moving boundary takes pauses along, so it is settled before one of theirs is changed.
  const current = linked.map(FIELDS.pause).includes(field)
    ? withMissedTap(draft, undefined)
    : draft;
  const typed = { ...current.typed };
  const times = linked.map(FIELDS.time);
  if (times.includes(field)) times.forEach(other => delete typed[other]);
  return { ...current, typed: { ...typed, [field]: text } };
}

/**
 * Takes in what has been typed so far, since that is the time which the two places then share.
 * Refused text stays, unless it was meant for the boundary that is given up.
 */
export function withMissedTap(
  draft: CorrectionDraft,
  missedTap: Place | undefined,
): CorrectionDraft {
  const { preview, problems = {} } = readCorrection(draft);
  const givenUp = linkedPlaces(draft).map(FIELDS.time);
  const refused = Object.entries(draft.typed).filter(
    ([field]) => field in problems && !givenUp.includes(field),
  );
  return { ...draft, workout: preview, typed: Object.fromEntries(refused), missedTap };
}
