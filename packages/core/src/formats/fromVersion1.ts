// These describe stored data as it was, so they use none of today's types or functions.

type Range = { startMs: number; endMs: number };
type Exercise = { id: string; workSec?: number; restSec?: number };

type Plan = {
  routine: { name: string; exercises: Exercise[] };
  participants: { id: string; name: string }[];
  startedAt: string;
};

type Phase = Range & {
  kind: string;
  exerciseId: string;
  round: number;
  scaledTarget?: number;
  participantEnds?: Record<string, number>;
  cut?: true;
};

type Workout = Plan & {
  endedAt: string;
  phases: Phase[];
  pauses: (Range & { type: string })[];
  roundValues: { round: number; participantId: string; exerciseId: string; value: number }[];
};

type Session = Plan & {
  events: { type: string }[];
  typed: Record<string, string>;
  checkpoint: object;
};

/** The owner went by the default name of one of two languages. */
const withOwner = (participants: Plan['participants']) =>
  participants.map(person => ({
    ...person,
    ...(/^(me|ich)$/i.test(person.name) && { isOwner: true }),
  }));

/** The place was not stored; where the device is now is the best guess. */
const offsetAt = (instant: string) => 0 - new Date(instant).getTimezoneOffset();

/** From cells keyed `round/participant/exercise` to rows keyed `round/participant`. */
function rowsOf<Cell>(cells: [key: string, cell: Cell][], { routine }: Plan, blank: Cell) {
  const byKey = new Map(cells);
  const rowKeys = new Set(cells.map(([key]) => key.slice(0, key.lastIndexOf('/'))));
  return Object.fromEntries(
    [...rowKeys].map(row => [
      row,
      routine.exercises.map(({ id }) => byKey.get(`${row}/${id}`) ?? blank),
    ]),
  );
}

function stretchOf({ startMs, endMs }: Range, { pauses: allPauses }: Workout) {
  let pausedMs = 0;
  const pauses = allPauses
    .filter(pause => pause.type === 'manual' && pause.startMs >= startMs && pause.endMs <= endMs)
    .map(pause => {
      const afterMs = pause.startMs - startMs - pausedMs;
      pausedMs += pause.endMs - pause.startMs;
      return { afterMs, ms: pause.endMs - pause.startMs };
    });
  return { ms: endMs - startMs - pausedMs, ...(pauses.length > 0 && { pauses }) };
}

/** Finish in the last work phase went unmarked; the rest that should follow gives it away. */
function isCut(phase: Phase, workout: Workout): boolean {
  if (phase.kind === 'rest') return false;
  const exercise = workout.routine.exercises.find(({ id }) => id === phase.exerciseId);
  return phase.cut ?? (phase === workout.phases.at(-1) && Boolean(exercise?.restSec));
}

function phasesOf(workout: Workout) {
  const timed = workout.phases.filter(({ scaledTarget }) => scaledTarget !== 0);
  return timed.flatMap((phase, index) => {
    const { kind, round, exerciseId, startMs, participantEnds = {} } = phase;
    if (kind === 'transition') return [];
    const next = timed[index + 1];
    const marks = Object.entries(participantEnds).map(
      ([id, endMs]) => [id, stretchOf({ startMs, endMs }, workout).ms] as const,
    );
    return {
      stepId: `${round}/${exerciseId}${kind === 'rest' ? '/rest' : ''}`,
      ...stretchOf(phase, workout),
      ...(marks.length > 0 && { marks: Object.fromEntries(marks) }),
      ...(isCut(phase, workout) && { cut: true }),
      ...(next?.kind === 'transition' &&
        next.endMs > next.startMs && { transition: stretchOf(next, workout) }),
    };
  });
}

export function workoutFrom1(workout: Workout) {
  const { routine, participants, startedAt, endedAt, roundValues } = workout;
  const cells = roundValues.map(({ round, participantId, exerciseId, value }): [string, number] => [
    `${round}/${participantId}/${exerciseId}`,
    value,
  ]);
  return {
    ...workout,
    participants: withOwner(participants),
    recorded: {
      name: routine.name,
      startedAt,
      utcOffsetMin: offsetAt(startedAt),
      timelines: [{ participantIds: participants.map(({ id }) => id), phases: phasesOf(workout) }],
      values: rowsOf<number | null>(cells, workout, null),
    },
    revisedAt: endedAt,
  };
}

export function sessionFrom1(session: Session) {
  return {
    ...session,
    participants: withOwner(session.participants),
    utcOffsetMin: offsetAt(session.startedAt),
    typed: rowsOf(Object.entries(session.typed), session, ''),
    checkpoint: { ...session.checkpoint, driftMs: 0 },
  };
}

export function deletionFrom1(deletedAt: string) {
  return { deletedAt };
}
