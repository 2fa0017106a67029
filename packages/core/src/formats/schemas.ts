import * as v from 'valibot';
import { hasAtMost, LIMITS } from '../limits';

export const MODES = ['station', 'circuit', 'race', 'interval'] as const;
export const UNITS = ['reps', 'meters', 'km', 'miles', 'calories', 'kg', 'seconds'] as const;
export const LOAD_UNITS = ['kg', 'lb'] as const;
export const ROLES = ['warmUp', 'coolDown'] as const;
export const RACE_STATIONS = [
  'ski',
  'sledPush',
  'sledPull',
  'burpees',
  'row',
  'carry',
  'lunges',
  'wallBalls',
] as const;
export const DIVISIONS = ['openWomen', 'openMen', 'proWomen', 'proMen', 'doubles'] as const;
export const RACE_FIELDS = ['women', 'men', 'doubles'] as const;

const finite = v.pipe(v.number(), v.finite());
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const amount = v.pipe(finite, v.minValue(0), v.maxValue(LIMITS.amount));
const upTo = (most: number) => v.pipe(count, v.maxValue(most));
/** A wrong date can make a phase last years, but must leave it on the calendar. */
const milliseconds = upTo(LIMITS.storedMs);
const seconds = upTo(LIMITS.typedSeconds);
const id = v.pipe(v.string(), v.maxLength(LIMITS.idLength));
const text = (most: number) =>
  v.pipe(
    v.string(),
    v.check(value => hasAtMost(value, most)),
  );
/** The ids of the edits that led to a value, oldest first. */
const trail = v.array(id);
const flag = v.optional(v.literal(true));
/** In UTC and as `toISOString` writes it, so that instants sort as text. */
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => text[10] === 'T' && text.endsWith('Z') && !Number.isNaN(Date.parse(text))),
);

const plannedSeconds = v.optional(upTo(LIMITS.blockSeconds));

/** An exercise or a rest. */
export const itemSchema = v.object({
  id,
  name: text(LIMITS.exerciseName),
  kind: v.picklist(['station', 'run', 'rest']),
  target: v.optional(v.object({ value: amount, unit: v.picklist(UNITS) })),
  /** The target's value in each round. */
  ladder: v.optional(v.pipe(v.array(amount), v.maxLength(LIMITS.rounds.station))),
  /** Of a max exercise, which has an amount to be reported and no target. */
  maxUnit: v.optional(v.picklist(UNITS)),
  /** It ends by itself after this long; otherwise a tap ends it. */
  durationSec: plannedSeconds,
  /** It takes as long as it takes, as a yoga class does: less time is no better. */
  isNotForTime: flag,
  /** With `count`, that many of this weight. */
  load: v.optional(
    v.object({ value: amount, unit: v.picklist(LOAD_UNITS), count: v.optional(upTo(9)) }),
  ),
  note: v.optional(text(LIMITS.exerciseNote)),
  /** Names a race exercise in any language. */
  slot: v.optional(v.picklist(['run', ...RACE_STATIONS])),
});

const blockSchema = v.object({
  /** Each exercise may have a rest. */
  items: v.pipe(v.array(itemSchema), v.minLength(1), v.maxLength(2 * LIMITS.exercises)),
  /** Of an open block: the most that there can be, or in a workout those that were begun. */
  rounds: v.pipe(count, v.minValue(1), v.maxValue(LIMITS.steps)),
  /** An AMRAP: rounds go on until the cap. */
  isOpen: flag,
  capSec: plannedSeconds,
  /** Between rounds, and after the block. Each takes the place of a rest that ends the round. */
  restBetweenSec: plannedSeconds,
  restAfterSec: plannedSeconds,
  /** What starts by the clock. The time that it leaves is one rest. */
  clocks: v.optional(v.picklist(['exercise', 'round'])),
  /** From one such start to the next. Without it, that is the exercise's own duration. */
  everySec: plannedSeconds,
  isOneTap: flag,
  /** It is timed and kept, but no part of the result. */
  role: v.optional(v.picklist(ROLES)),
  /** In a group, each person starts on another exercise. */
  rotates: flag,
  /** A sheet takes values after each round. */
  asksForValues: flag,
});

/** What to do, without who does it or when. */
export const routineSchema = v.object({
  name: text(LIMITS.routineName),
  /** A label, and the builder's choice of form. */
  mode: v.picklist(MODES),
  blocks: v.tupleWithRest([blockSchema], blockSchema),
  stationPct: upTo(LIMITS.percent.max),
  runPct: upTo(LIMITS.percent.max),
  /** What holds for all of it, such as "wear a vest". */
  note: v.optional(text(LIMITS.note)),
  /** Of a race: whom it is set against, and whose loads are standard. */
  division: v.optional(v.picklist(DIVISIONS)),
  /** It begins with a countdown. */
  hasPreStart: flag,
  /** All of it is one step. That is the same work, and no part of a template. */
  isFinishOnly: flag,
});

/** A time for the full race, as the user has set it. */
export const goalSchema = v.object({
  /** Without it, only the field was chosen. */
  seconds: v.optional(upTo(LIMITS.goalSeconds.max)),
  field: v.optional(v.picklist(RACE_FIELDS)),
  /** A day of the calendar, wherever the phone is. */
  raceDay: v.optional(v.pipe(v.string(), v.isoDate())),
  /** By segment, the splits set by hand, and the share of the standard distance that they were set for. */
  ownSplits: v.record(v.string(), v.object({ seconds, scale: v.pipe(finite, v.gtValue(0)) })),
});

/** A goal as it stood at Start. */
const splitPlanSchema = v.object({
  goalSeconds: seconds,
  field: goalSchema.entries.field,
  /** Seconds for each step, and for the transition after it. */
  splits: v.array(v.tuple([seconds, seconds])),
});

export const templateSchema = v.object({
  id,
  routine: routineSchema,
  frozen: v.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  edits: v.optional(trail),
});

/** A person is an id, and the name is its label. */
export const personSchema = v.object({ id, name: text(LIMITS.participantName) });

export const rememberedPersonSchema = v.object({
  ...personSchema.entries,
  renames: v.optional(trail),
});

/** How a group goes when everybody has a lane of their own. */
export const paceSchema = v.object({ gapSec: upTo(LIMITS.startGapSec), isFinishOnly: flag });

/** People who move on together. */
const laneSchema = v.object({
  people: v.pipe(v.array(personSchema), v.minLength(1), v.maxLength(LIMITS.participants)),
  /** How long after the first lane it starts. */
  delayMs: v.optional(upTo(LIMITS.participants * LIMITS.startGapSec * 1000)),
  /** Where its people have a goal of their own. */
  splitPlan: v.optional(splitPlanSchema),
});

const workoutShape = {
  id,
  templateId: v.optional(id),
  routine: routineSchema,
  splitPlan: v.optional(splitPlanSchema),
  note: v.optional(text(LIMITS.note)),
};

/** The offset keeps the date and time of day that it was where the workout was done. */
const startShape = {
  startedAt: instantSchema,
  utcOffsetMin: v.pipe(finite, v.minValue(-24 * 60), v.maxValue(24 * 60)),
};

/** `at` is milliseconds since Start, pauses included. */
export const eventSchema = v.variant('type', [
  v.object({
    type: v.picklist(['next', 'endPhase', 'skip', 'resume', 'undo', 'redo', 'keptGoing']),
    at: milliseconds,
  }),
  v.object({
    type: v.picklist(['finish', 'lastSheet']),
    at: milliseconds,
    /** The last exercise was under way, and was not finished. */
    cut: flag,
  }),
  v.object({ type: v.literal('pause'), at: milliseconds, recovered: flag }),
  v.object({
    type: v.picklist(['mark', 'unmark', 'skipFor']),
    at: milliseconds,
    participantId: v.string(),
    /** It belongs to the phase that had just ended. */
    late: flag,
  }),
]);

export const typedRowSchema = v.array(v.string());

/** How far a session had got, by the wall clock, and how far the date had been moved by then. */
export const checkpointSchema = v.object({ at: milliseconds, wallMs: finite, driftMs: finite });

export const savedSessionSchema = v.object({
  ...workoutShape,
  ...startShape,
  name: text(LIMITS.routineName),
  lanes: v.pipe(v.array(laneSchema), v.minLength(1)),
  /** From Start to the first phase. */
  preStartMs: milliseconds,
  /** Only ever added to. */
  events: v.array(eventSchema),
  /** Round values as typed, so that a kill keeps half-typed text. Keyed by `rowKey`. */
  typed: v.record(v.string(), typedRowSchema),
  checkpoint: checkpointSchema,
});

/** Lengths rather than instants, so that no correction can leave a gap or an overlap. */
const stretchShape = {
  /** Without manual pauses. */
  ms: milliseconds,
  pauses: v.optional(v.array(v.object({ afterMs: milliseconds, ms: milliseconds }))),
};

const stretchSchema = v.object(stretchShape);

const phaseSchema = v.object({
  stepId: v.string(),
  ...stretchShape,
  /** The split of each person who was marked. */
  marks: v.optional(v.record(v.string(), count)),
  /** Finish stopped it, or the user says that it was not finished. */
  cut: flag,
  /** It was passed over. The time until then is its transition. */
  isSkipped: flag,
  /** Its block's cap fell in it. */
  isCapped: flag,
  /** The transition or value sheet that followed. */
  transition: v.optional(stretchSchema),
});

const timedLaneSchema = v.object({
  ...laneSchema.entries,
  /** From the first lane's start to its own, or to the end if it never started. */
  wait: v.optional(stretchSchema),
  phases: v.array(phaseSchema),
});

/** What happened: all that a correction can change. */
const logSchema = v.object({
  name: text(LIMITS.routineName),
  ...startShape,
  lanes: v.pipe(v.array(timedLaneSchema), v.minLength(1)),
  /** Of an entered result: the official finish time, which its transitions are fitted to. */
  officialSeconds: v.optional(seconds),
  /** Keyed by `rowKey`, with a value or null for each exercise. */
  values: v.record(v.string(), v.array(v.nullable(amount))),
});

export const workoutSchema = v.object({
  ...workoutShape,
  /** Never changes. */
  recorded: logSchema,
  correction: v.optional(logSchema),
  /** The lanes whose doubtful times the user has said are right. */
  confirmedLanes: v.optional(v.array(count)),
  /** It was typed in rather than timed: its time of day and its single transitions are not known. */
  isEntered: flag,
  /** By cell, so that two copies can be merged without a clock. */
  edits: v.optional(v.record(v.string(), trail)),
});

export const deletionSchema = v.object({
  deletedAt: instantSchema,
});

export type Mode = (typeof MODES)[number];
export type Unit = (typeof UNITS)[number];
export type RaceStation = (typeof RACE_STATIONS)[number];
export type Division = (typeof DIVISIONS)[number];
export type RaceField = (typeof RACE_FIELDS)[number];
export type Goal = v.InferOutput<typeof goalSchema>;
export type SplitPlan = v.InferOutput<typeof splitPlanSchema>;
export type Item = v.InferOutput<typeof itemSchema>;
export type Block = v.InferOutput<typeof blockSchema>;
export type Target = NonNullable<Item['target']>;
export type Load = NonNullable<Item['load']>;
export type Routine = v.InferOutput<typeof routineSchema>;
export type Scaling = Pick<Routine, 'stationPct' | 'runPct'>;
export type Template = v.InferOutput<typeof templateSchema>;
export type Pace = v.InferOutput<typeof paceSchema>;
export type Lane = v.InferOutput<typeof laneSchema>;
export type SessionEvent = v.InferOutput<typeof eventSchema>;
export type Checkpoint = v.InferOutput<typeof checkpointSchema>;
export type SavedSession = v.InferOutput<typeof savedSessionSchema>;
export type Session = Omit<SavedSession, 'checkpoint'>;
export type Plan = Pick<Session, 'templateId' | 'routine' | 'name' | 'lanes' | 'splitPlan'>;
export type Person = v.InferOutput<typeof personSchema>;
export type RememberedPerson = v.InferOutput<typeof rememberedPersonSchema>;
export type LocalStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;
export type Stretch = v.InferOutput<typeof stretchSchema>;
export type Phase = v.InferOutput<typeof phaseSchema>;
export type TimedLane = v.InferOutput<typeof timedLaneSchema>;
export type Log = v.InferOutput<typeof logSchema>;
export type Workout = v.InferOutput<typeof workoutSchema>;
export type Deletion = v.InferOutput<typeof deletionSchema>;
