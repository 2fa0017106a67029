import { derivedFrom } from '../collections';
import type { Log, Phase, Workout } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import { isBlank, readName } from '../input/text';
import { readDate, readTimeOfDay } from '../input/time';
import { LIMITS } from '../limits';
import { readRoundValue, withValue } from '../live/roundValues';
import { peopleOf } from '../plan/people';
import { reportsOf, type Report } from '../plan/reports';
import { exercisesOf } from '../plan/routine';
import { stepsOf, stepWithId, type Place } from '../plan/steps';
import { DAY_MS, formatSeconds, MINUTE_MS } from '../seconds';
import { breakdownOf } from './breakdown';
import { checkCaps, readPhases } from './correctedPhases';
import { FIELDS, pairFrom, pairsOf, type CorrectionDraft } from './correctionDraft';
import { readOfficialTime } from './officialTime';
import { withLane } from './people';
import { localMsOf, logOf } from './revision';
import { hasOfficialTimes, isSimpleEntry, readSimpleRoutine } from './simpleEntry';

/** A circuit's, of the rounds that were begun, and the amounts of a score. */
function readValues(
  form: Form,
  { workout, typed }: CorrectionDraft,
  phases: readonly Phase[],
): Log['values'] {
  const { routine } = workout;
  const { lanes, values: before } = logOf(workout);
  let values = before;
  const rounds = stepWithId(routine, phases.at(-1)?.stepId)?.round ?? 0;
  const cells = stepsOf(routine).flatMap<Omit<Report, 'kind'> & { kind?: string }>(step =>
    step.followUp === 'sheet' && step.round <= rounds
      ? { step, round: step.round, column: exercisesOf(routine).indexOf(step.item) }
      : reportsOf(routine, step),
  );
  for (const { kind, step, round, column } of cells) {
    for (const { id: participantId } of peopleOf(lanes)) {
      const field = FIELDS.value(step, participantId, kind);
      if (!(field in typed)) continue;
      const value = form.take(field, readRoundValue(typed[field], routine, column));
      values = withValue(values, routine, { round, participantId, column }, value);
    }
  }
  return values;
}

/** The date and time are those on the spot, so the offset from UTC stays. */
function readStart(form: Form, { workout, typed, wallMs }: CorrectionDraft): string {
  const result = logOf(workout);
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

/** An official finish time stands until it is cleared. Without one, the transitions do. */
function officialTexts({ workout, typed }: CorrectionDraft) {
  const { officialSeconds } = logOf(workout);
  const finish = typed.finish ?? (officialSeconds ? formatSeconds(officialSeconds) : '');
  const before = isBlank(finish) ? formatSeconds(breakdownOf(workout).seconds.transition) : '';
  return { finish, transitions: typed.transitions ?? before };
}

/** The workout as it would be after the correction. Problems are keyed by field. */
export const readCorrection = derivedFrom((draft: CorrectionDraft): FormReading<Workout> => {
  const { workout, typed } = draft;
  const before = logOf(workout);

  const form = createForm();
  const name = form.take('name', readName(typed.name ?? before.name, LIMITS.routineName));
  const startedAt = readStart(form, draft);
  const noteText = typed.note ?? workout.note ?? '';
  const note = isBlank(noteText) ? undefined : form.take('note', readName(noteText, LIMITS.note));
  const timed = readPhases(form, draft);
  if (workout.routine.blocks.some(({ capSec }) => capSec)) checkCaps(form, draft, timed);
  const { phases, officialSeconds } = hasOfficialTimes(workout)
    ? readOfficialTime(form, workout.routine, timed, officialTexts(draft))
    : { phases: timed, officialSeconds: undefined };
  const correction: Log = {
    ...withLane(before, draft.lane, lane => ({ ...lane, phases })),
    officialSeconds,
    name: name ?? before.name,
    startedAt,

    values: readValues(form, draft, phases),
  };
  const routine = isSimpleEntry(workout)
    ? readSimpleRoutine(form, correction.name, typed, exercisesOf(workout.routine)[0])
    : workout.routine;
  return form.close({ ...workout, routine, correction, note });
});

export function withTypedField(
  draft: CorrectionDraft,
  field: string,
  text: string,
): CorrectionDraft {
  const pairs = pairsOf(draft);
  // A moving boundary takes pauses along, so it is settled before one of theirs is changed.
  const current = pairs.flat().map(FIELDS.pause).includes(field)
    ? withMissedTap(draft, undefined)
    : draft;
  const typed = { ...current.typed };
  for (const times of pairs.map(pair => pair.map(FIELDS.time)))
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
  const givenUp = pairFrom(draft.workout.routine, draft.missedTap).flat().map(FIELDS.time);
  const refused = Object.entries(draft.typed).filter(
    ([field]) => field in problems && !givenUp.includes(field),
  );
  return { ...draft, workout: preview, typed: Object.fromEntries(refused), missedTap };
}
