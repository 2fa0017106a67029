import {
  applyCommand,
  completeSession,
  correctWorkout,
  progressOf,
  raceExercises,
  readCorrection,
  resultOf,
  startCorrection,
  startSession,
} from '..';

export const START_MS = Date.parse('2027-03-01T09:00:00Z');

export function idSource(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

export const people = (...names) =>
  names.map(name => ({ id: name, name, ...(name === 'Me' && { isOwner: true }) }));

/** An exercise is a name, or an object with what should differ from a plain station. */
export function routineOf(mode, exercises, changes = {}) {
  return {
    name: 'Test',
    mode,
    rounds: 1,
    stationPct: 100,
    runPct: 100,
    exercises: exercises.map((exercise, index) => ({
      id: `e${index}`,
      kind: 'station',
      ...(typeof exercise === 'string' ? { name: exercise } : exercise),
    })),
    ...changes,
  };
}

export const raceOf = (stationPct = 100, runPct = 100) =>
  routineOf('race', raceExercises(idSource('e')), { stationPct, runPct });

function commandOf(entry) {
  if (typeof entry === 'string') return { type: entry };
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
  } = {},
) {
  let session = {
    ...startSession(
      {
        routine,
        participants,
        ...(templateId && { templateId }),
        ...(ownPace && { ownPace }),
        ...(splitPlan && { splitPlan }),
        ...(hasLongPreStart && { hasLongPreStart }),
      },
      id,
      new Date(wallMs),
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
  return { session, at, progress: progressOf(session, at) };
}

export function workoutOf(routine, script, options) {
  const { session, progress } = play(routine, script, options);
  if (progress.open) throw new Error('The script does not complete the workout');
  return completeSession(session, progress);
}

/** The workout after typing these fields on the correction screen and saving. */
export function corrected(workout, typed, changes = {}) {
  const { value, problems } = readCorrection({
    ...startCorrection(workout, Infinity),
    typed,
    ...changes,
  });
  if (problems) throw new Error(JSON.stringify(problems));
  return correctWorkout(workout, resultOf(value), START_MS);
}

/** A script that spends these seconds on each phase. */
export const splitsScript = seconds => seconds.flatMap(time => [time, 'next']);
