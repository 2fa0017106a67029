import { FORMS } from '../draft/forms';
import { leadOf, progressOf } from '../live/progress';
import { applyCommand, startSession } from '../live/session';
import { planOf } from '../plan/plan';
import { raceExercises } from '../plan/race';
import { restAfter } from '../plan/routine';
import { completeSession } from '../record/complete';
import { readCorrection } from '../record/correction';
import { startCorrection } from '../record/correctionDraft';
import { correctWorkout } from '../record/revision';
import { resultOf } from '../results/result';

export const START_MS = Date.parse('2027-03-01T09:00:00Z');

export function idSource(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

export const people = (...names) => names.map(name => ({ id: name, name }));

export const kg = value => ({ value, unit: 'kg' });

/** An exercise is a name, or an object with what should differ from a plain station. */
export function routineOf(mode, exercises, { rounds = 1, isEmom, ...changes } = {}) {
  const items = exercises.flatMap((exercise, index) => {
    const { workSec, restSec, loadKg, ...own } =
      typeof exercise === 'string' ? { name: exercise } : exercise;
    const item = {
      id: `e${index}`,
      kind: 'station',
      durationSec: workSec,
      load: loadKg && kg(loadKg),
      ...own,
    };
    return restSec ? [item, restAfter(item, restSec)] : [item];
  });
  const block = {
    items,
    rounds,
    clocks: isEmom && 'exercise',
    asksForValues: FORMS[mode].asksForValues,
  };
  return {
    name: 'Test',
    mode,
    stationPct: 100,
    runPct: 100,
    blocks: [block],
    hasPreStart: FORMS[mode].isTimed,
    ...changes,
  };
}

export const raceOf = (stationPct = 100, runPct = 100) =>
  routineOf('race', raceExercises(idSource('e')), { stationPct, runPct });

export function commandOf(entry) {
  if (typeof entry === 'string') return { type: entry };
  if (entry.type) return entry;
  const [[type, participantId]] = Object.entries(entry);
  return { type, participantId };
}

/** A script is seconds to wait and commands to send: `[20, 'next', 5, { mark: 'Ann' }]`. */
export function play(
  routine,
  script,
  {
    id = 'w',
    wallMs = START_MS,
    participants = people('Me'),
    templateId,
    typed = {},
    utcOffsetMin = 60,
    hasLongPreStart,
    splitPlan,
    ownPace,
    goalOf = () => undefined,
  } = {},
) {
  let session = {
    ...startSession(
      planOf({ routine, templateId, splitPlan, people: participants, pace: ownPace }, goalOf),
      id,
      new Date(wallMs),
      hasLongPreStart,
    ),
    utcOffsetMin,
    typed,
  };
  let at = 0;
  for (const entry of script) {
    if (typeof entry === 'number') at += Math.round(entry * 1000);
    else session = applyCommand(session, commandOf(entry), at);
  }
  session = { ...session, checkpoint: { at, wallMs: wallMs + at, driftMs: 0 } };
  const progress = progressOf(session, at);
  return { session, at, progress, ...leadOf(progress) };
}

export function workoutOf(routine, script, options) {
  const { session, progress, open } = play(routine, script, options);
  if (open) throw new Error('The script does not complete the workout');
  return completeSession(session, progress);
}

const newEditId = idSource('edit');

/** The workout after typing these fields on the correction screen and saving. */
export function corrected(workout, typed, { personId, ...changes } = {}) {
  const { value, problems } = readCorrection({
    ...startCorrection(resultOf(workout, personId), Infinity),
    typed,
    ...changes,
  });
  if (problems) throw new Error(JSON.stringify(problems));
  return correctWorkout(workout, value, newEditId());
}

/** A script that spends these seconds on each phase. */
export const splitsScript = seconds => seconds.flatMap(time => [time, 'next']);

export const eachResultOf = workout =>
  resultOf(workout).people.map(({ id }) => resultOf(workout, id));
