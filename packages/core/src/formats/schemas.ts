import * as v from 'valibot';
import { LIMITS } from '../limits';

export const MODES = ['station', 'circuit', 'race', 'interval'] as const;
export const UNITS = ['reps', 'meters', 'kg', 'seconds'] as const;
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
export const DIVISIONS = ['openWomen', 'openMen', 'proWomen', 'proMen'] as const;
export const RACE_FIELDS = ['women', 'men', 'doubles'] as const;

const finite = v.pipe(v.number(), v.finite());
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const amount = v.pipe(finite, v.minValue(0));
const flag = v.optional(v.literal(true));
/** In UTC and as `toISOString` writes it, so that instants sort as text. */
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => text[10] === 'T' && text.endsWith('Z')),
);

export const exerciseSchema = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(['station', 'run']),
  target: v.optional(v.object({ value: amount, unit: v.picklist(UNITS) })),
  workSec: v.optional(count),
  restSec: v.optional(count),
  loadKg: v.optional(amount),
  /** Names a race exercise in any language. */
  slot: v.optional(v.picklist(['run', ...RACE_STATIONS])),
});

/** What to do, without who does it or when. */
export const routineSchema = v.object({
  name: v.string(),
  mode: v.picklist(MODES),
  exercises: v.pipe(v.array(exerciseSchema), v.minLength(1), v.maxLength(LIMITS.exercises)),
  rounds: v.pipe(count, v.minValue(1), v.maxValue(LIMITS.rounds.interval)),
  stationPct: count,
  runPct: count,
  /** Whose loads a race was given; two divisions share theirs. */
  division: v.optional(v.picklist(DIVISIONS)),
  /** An interval whose work starts by the clock, however early the last was done. */
  isEmom: flag,
});

/** A time for the full race, as the user has set it. */
export const goalSchema = v.object({
  /** Without it, only the field was chosen. */
  seconds: v.optional(count),
  field: v.optional(v.picklist(RACE_FIELDS)),
  /** By segment, the splits set by hand, and the share of the standard distance that they were set for. */
  ownSplits: v.record(
    v.string(),
    v.object({ seconds: count, scale: v.pipe(finite, v.gtValue(0)) }),
  ),
});

/** A goal as it stood at Start. */
const splitPlanSchema = v.object({
  goalSeconds: count,
  field: goalSchema.entries.field,
  /** Seconds for each step, and for the transition after it. */
  splits: v.array(v.tuple([count, count])),
});

export const templateSchema = v.object({
  id: v.string(),
  routine: routineSchema,
  frozen: v.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const personSchema = v.object({
  name: v.string(),
  isOwner: flag,
  /** Who this is, where the name no longer says so: they were renamed. */
  key: v.optional(v.string()),
});

export const participantSchema = v.object({ ...personSchema.entries, id: v.string() });

/** Everybody moves through the steps by themselves. */
export const ownPaceSchema = v.object({
  /** Between one person's start and the next one's. */
  gapSec: count,
  /** A person's one tap is their finish. */
  isFinishOnly: flag,
  /** By participant id, for those with a goal of their own. */
  splitPlans: v.optional(v.record(v.string(), splitPlanSchema)),
});

const planShape = {
  id: v.string(),
  templateId: v.optional(v.string()),
  routine: routineSchema,
  participants: v.pipe(v.array(participantSchema), v.minLength(1)),
  splitPlan: v.optional(splitPlanSchema),
  ownPace: v.optional(ownPaceSchema),
};

/** The offset keeps the date and time of day that it was where the workout was done. */
const startShape = { startedAt: instantSchema, utcOffsetMin: finite };

/** `at` is milliseconds since Start, pauses included. */
export const eventSchema = v.variant('type', [
  v.object({
    type: v.picklist(['next', 'endPhase', 'resume', 'lastSheet', 'finish', 'undo', 'keptGoing']),
    at: count,
  }),
  v.object({ type: v.literal('pause'), at: count, recovered: flag }),
  v.object({
    type: v.picklist(['mark', 'unmark']),
    at: count,
    participantId: v.string(),
    /** It belongs to the phase that had just ended. */
    late: flag,
  }),
]);

export const typedRowSchema = v.array(v.string());

/** How far a session had got, by the wall clock, and how far the date had been moved by then. */
export const checkpointSchema = v.object({ at: count, wallMs: finite, driftMs: finite });

export const savedSessionSchema = v.object({
  ...planShape,
  ...startShape,
  /** It begins with time to stow the phone. A countdown mode has its own pre-start instead. */
  hasLongPreStart: flag,
  /** Only ever added to. */
  events: v.array(eventSchema),
  /** Round values as typed, so that a kill keeps half-typed text. Keyed by `rowKey`. */
  typed: v.record(v.string(), typedRowSchema),
  checkpoint: checkpointSchema,
});

/** Lengths rather than instants, so that no correction can leave a gap or an overlap. */
const stretchShape = {
  /** Without manual pauses. */
  ms: count,
  pauses: v.optional(v.array(v.object({ afterMs: count, ms: count }))),
};

const stretchSchema = v.object(stretchShape);

const phaseSchema = v.object({
  stepId: v.string(),
  ...stretchShape,
  /** The split of each person who was marked. */
  marks: v.optional(v.record(v.string(), count)),
  /** It was not finished, so its time is no result. */
  cut: flag,
  /** The transition or value sheet that followed. */
  transition: v.optional(stretchSchema),
});

/** The phases of people who moved on together. */
const timelineSchema = v.object({
  participantIds: v.array(v.string()),
  /** From the first person's start to theirs, or to the end if they never started. */
  wait: v.optional(stretchSchema),
  /** None for someone who never started. */
  phases: v.array(phaseSchema),
  /** Its one phase stands for all the steps. */
  isUnsplit: flag,
});

/** All that a correction can change. */
export const resultSchema = v.object({
  name: v.string(),
  note: v.optional(v.string()),
  ...startShape,
  /** One for all, or at their own pace one for each person. */
  timelines: v.tupleWithRest([timelineSchema], timelineSchema),
  /** Keyed by `rowKey`, with a value or null for each exercise. */
  values: v.record(v.string(), v.array(v.nullable(amount))),
});

export const workoutSchema = v.object({
  ...planShape,
  /** Never changes. */
  recorded: resultSchema,
  correction: v.optional(resultSchema),
  /** The user has said that its doubtful times are right. */
  isConfirmed: flag,
  /** The same, for single participants of a class at their own pace. */
  confirmedIds: v.optional(v.array(v.string())),
  /** It was typed in rather than timed: its time of day and its single transitions are not known. */
  isEntered: flag,
  /** Grows with every change, so that of two copies the newer can be told. */
  revisedAt: instantSchema,
});

export const deletionSchema = v.object({
  deletedAt: instantSchema,
  /** A later date that the device had already shown, so `deletedAt` may be wrong. */
  dateSeen: v.optional(instantSchema),
});

export type Mode = (typeof MODES)[number];
export type Unit = (typeof UNITS)[number];
export type RaceStation = (typeof RACE_STATIONS)[number];
export type Division = (typeof DIVISIONS)[number];
export type RaceField = (typeof RACE_FIELDS)[number];
export type Goal = v.InferOutput<typeof goalSchema>;
export type SplitPlan = v.InferOutput<typeof splitPlanSchema>;
export type Exercise = v.InferOutput<typeof exerciseSchema>;
export type Target = NonNullable<Exercise['target']>;
export type Routine = v.InferOutput<typeof routineSchema>;
export type Scaling = Pick<Routine, 'stationPct' | 'runPct'>;
export type Template = v.InferOutput<typeof templateSchema>;
export type Participant = v.InferOutput<typeof participantSchema>;
export type SessionEvent = v.InferOutput<typeof eventSchema>;
export type Checkpoint = v.InferOutput<typeof checkpointSchema>;
export type SavedSession = v.InferOutput<typeof savedSessionSchema>;
export type Session = Omit<SavedSession, 'checkpoint'>;
export type Plan = Pick<
  Session,
  'templateId' | 'routine' | 'participants' | 'splitPlan' | 'ownPace'
>;
export type Person = v.InferOutput<typeof personSchema>;
export type LocalStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;
export type Stretch = v.InferOutput<typeof stretchSchema>;
export type Phase = v.InferOutput<typeof phaseSchema>;
export type Timeline = v.InferOutput<typeof timelineSchema>;
export type Result = v.InferOutput<typeof resultSchema>;
export type Workout = v.InferOutput<typeof workoutSchema>;
export type Deletion = v.InferOutput<typeof deletionSchema>;
