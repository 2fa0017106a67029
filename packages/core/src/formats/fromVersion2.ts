import { memoised } from '../collections';
import { hashOf } from '../hash';

// These describe stored data as it was, so they use none of today's types or rules.

type Exercise = { id: string; workSec?: number; restSec?: number; loadKg?: number };
type Routine = { name: string; mode: string; exercises: Exercise[]; rounds: number; isEmom?: true };
type Person = { name: string; isOwner?: true; key?: string };
type Participant = Person & { id: string };
type Plan = {
  routine: Routine;
  participants: Participant[];
  ownPace?: { gapSec: number; isFinishOnly?: true; splitPlans?: Record<string, object> };
};
type Stretch = { ms: number; pauses?: { afterMs: number; ms: number }[] };
type Phase = Stretch & {
  stepId: string;
  marks?: Record<string, number>;
  cut?: true;
  transition?: Stretch;
};
type Result = {
  name: string;
  note?: string;
  startedAt: string;
  utcOffsetMin: number;
  timelines: { wait?: Stretch; phases: Phase[] }[];
  values: Record<string, unknown>;
};
type Workout = Plan & {
  recorded: Result;
  correction?: Result;
  isConfirmed?: true;
  confirmedIds?: string[];
};
type Session = Plan & {
  hasLongPreStart?: true;
  events: { participantId?: string }[];
  typed: Record<string, unknown>;
};

/** The same in every record and on every phone, since each record is migrated by itself. */
const idOfKey = memoised((key: string) => (key === '' ? 'Me' : hashOf(key)));

function personOf({ name, isOwner, key }: Person) {
  const ownKey =
    key ?? name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
  return { id: idOfKey(isOwner ? '' : ownKey), name };
}

/** "Me" and "Ich" could both be in one workout. The second then becomes someone else. */
const peopleOf = ({ participants }: Plan) =>
  participants.map(personOf).map(({ id, name }, place, all) => ({
    id: all.findIndex(other => other.id === id) < place ? hashOf(id + name) : id,
    name,
  }));

/** A participant had an id in one workout only. Keys end in one, and one that is new already wins. */
function idsOf(plan: Plan) {
  const ids = new Map(peopleOf(plan).map(({ id }, place) => [plan.participants[place]?.id, id]));
  const idOf = (id: string) => ids.get(id) ?? id;
  function rekeyed<Value>(table: Record<string, Value>) {
    const entries = Object.entries(table).map(([old, value]) => {
      const key = old.replace(/[^/]*$/, idOf);
      return [key, table[key] ?? value] as const;
    });
    return Object.fromEntries(entries);
  }
  return { idOf, rekeyed };
}

const withLoad = <Old extends Exercise>(exercise: Old) => ({
  ...exercise,
  load: exercise.loadKg ? { value: exercise.loadKg, unit: 'kg' } : undefined,
});

function routineOf({ exercises, rounds, isEmom, ...routine }: Routine, ownPace?: Plan['ownPace']) {
  const items = exercises
    .map(withLoad)
    .flatMap(({ workSec = 0, restSec = 0, ...exercise }): object[] => {
      if (routine.mode !== 'interval') return [exercise];
      const rest = { id: `${exercise.id}/rest`, name: '', kind: 'rest', durationSec: restSec };
      return [{ ...exercise, durationSec: workSec }, ...(restSec > 0 ? [rest] : [])];
    });
  const asksForValues = routine.mode === 'circuit' || undefined;
  return {
    ...routine,
    blocks: [{ items, rounds, clocks: isEmom && 'exercise', asksForValues }],
    hasPreStart: routine.mode === 'interval' || undefined,
    isFinishOnly: ownPace?.isFinishOnly,
  };
}

export const withBlocks = (record: Pick<Plan, 'routine' | 'ownPace'>) => ({
  ...record,
  routine: routineOf(record.routine, record.ownPace),
});

function lanesOf(plan: Plan): object[] {
  const { participants, ownPace } = plan;
  if (!ownPace) return [{ people: peopleOf(plan) }];
  return peopleOf(plan).map((person, place) => ({
    people: [person],
    delayMs: place * ownPace.gapSec * 1000,
    splitPlan: ownPace.splitPlans?.[participants[place]?.id ?? ''],
  }));
}

function joined(first: Stretch, second: Stretch = { ms: 0 }): Stretch {
  const pauses = [
    ...(first.pauses ?? []),
    ...(second.pauses ?? []).map(({ afterMs, ms }) => ({ afterMs: first.ms + afterMs, ms })),
  ];
  return { ms: first.ms + second.ms, ...(pauses.length > 0 && { pauses }) };
}

/** The wait for an EMOM's clock was a transition before the rest. */
function withWaitsAsRests(phases: Phase[]): Phase[] {
  return phases.flatMap(({ transition, ...phase }, index) => {
    const [before, after] = [phases[index - 1], phases[index + 1]];
    if (before?.transition && phase.stepId === `${before.stepId}/rest`) return [];
    if (!transition) return [phase];
    const stepId = `${phase.stepId}/rest`;
    return [phase, { stepId, ...joined(transition, after?.stepId === stepId ? after : undefined) }];
  });
}

export function workoutInLanes(workout: Workout) {
  const { routine, participants, ownPace, isConfirmed, confirmedIds } = workout;
  const { rekeyed } = idsOf(workout);
  const lanes = lanesOf(workout);
  const phaseOf = ({ stepId, ms, pauses, marks, cut, transition }: Phase) => ({
    stepId: ownPace?.isFinishOnly ? 'whole' : stepId,
    ms,
    pauses,
    marks: marks && rekeyed(marks),
    cut,
    transition,
  });
  const logOf = ({ name, startedAt, utcOffsetMin, timelines, values }: Result) => ({
    name,
    startedAt,
    utcOffsetMin,
    lanes: timelines.map(({ wait, phases }, place) => ({
      ...lanes[place],
      wait,
      phases: (routine.mode === 'interval' ? withWaitsAsRests(phases) : phases).map(phaseOf),
    })),
    values: rekeyed(values),
  });
  const recorded = logOf(workout.recorded);
  const correction = workout.correction && logOf(workout.correction);
  const confirmed = confirmedIds?.map(id => participants.findIndex(person => person.id === id));
  return {
    ...withBlocks(workout),
    recorded,
    // A note alone was a correction too.
    correction:
      correction && JSON.stringify(correction) !== JSON.stringify(recorded)
        ? correction
        : undefined,
    note: (workout.correction ?? workout.recorded).note,
    confirmedLanes: ownPace ? confirmed : isConfirmed && [0],
  };
}

export function sessionInLanes(session: Session) {
  const { routine, hasLongPreStart, events, typed } = session;
  const { idOf, rekeyed } = idsOf(session);
  return {
    ...withBlocks(session),
    name: routine.name,
    lanes: lanesOf(session),
    preStartMs: routine.mode === 'interval' ? 5000 : hasLongPreStart ? 10_000 : 0,
    events: events.map(event => ({ ...event, participantId: idOf(event.participantId ?? '') })),
    typed: rekeyed(typed),
  };
}

/** A damaged choice is left as it is, for the schema to replace. */
const CHOICES: Record<string, (choice: never) => unknown> = {
  people: (people: Person[]) => people.map(personOf),
  lastGroup: (keys: string[]) => keys.map(idOfKey),
  usedExercises: (used: Exercise[]) =>
    used.map(exercise => ({ ...withLoad(exercise), durationSec: exercise.workSec })),
  raceStations: (stations: Exercise[]) => stations.map(withLoad),
  raceGoals: (goals: Record<string, unknown>) =>
    Object.fromEntries(
      Object.entries(goals).map(([keys, goal]) => [
        JSON.stringify((JSON.parse(keys) as string[]).map(idOfKey).sort()),
        goal,
      ]),
    ),
};

export function preferencesWithIds(preferences: Record<string, never>) {
  const choices = Object.entries(preferences).map(([name, choice]): [string, unknown] => {
    try {
      return [name, CHOICES[name]?.(choice) ?? choice];
    } catch {
      return [name, choice];
    }
  });
  return choices.length > 0 ? Object.fromEntries(choices) : preferences;
}

export function builderWithIds({ people, ...builder }: { people?: { rows: Participant[] } }) {
  const rows = people?.rows.map(row => ({ ...row, ...personOf(row), rowId: row.id }));
  return { ...builder, people: people && { ...people, rows } };
}
