import * as z from 'zod/mini';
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

const count = z.int().check(z.gte(0));
const amount = z.number().check(z.gte(0));
const flag = z.optional(z.literal(true));
const instantSchema = z.iso.datetime();

export const exerciseSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['station', 'run']),
  target: z.optional(z.object({ value: amount, unit: z.enum(UNITS) })),
  workSec: z.optional(count),
  restSec: z.optional(count),
  loadKg: z.optional(amount),
  /** Names a race exercise in any language. */
  slot: z.optional(z.enum(['run', ...RACE_STATIONS])),
});

/** What to do, without who does it or when. */
export const routineSchema = z.object({
  name: z.string(),
  mode: z.enum(MODES),
  exercises: z.array(exerciseSchema).check(z.minLength(1), z.maxLength(LIMITS.exercises)),
  rounds: z.int().check(z.gte(1), z.lte(LIMITS.rounds.interval)),
  stationPct: count,
  runPct: count,
  /** Whose loads a race was given; two divisions share theirs. */
  division: z.optional(z.enum(DIVISIONS)),
  /** An interval whose work starts by the clock, however early the last was done. */
  isEmom: flag,
});

/** A time for the full race, as the user has set it. */
export const goalSchema = z.object({
  /** Without it, only the field was chosen. */
  seconds: z.optional(count),
  field: z.optional(z.enum(RACE_FIELDS)),
  /** By segment, the splits set by hand, and the share of the standard distance that they were set for. */
  ownSplits: z.record(z.string(), z.object({ seconds: count, scale: z.number().check(z.gt(0)) })),
});

/** A goal as it stood at Start. */
const splitPlanSchema = z.object({
  goalSeconds: count,
  field: goalSchema.shape.field,
  /** Seconds for each step, and for the transition after it. */
  splits: z.array(z.tuple([count, count])),
});

export const templateSchema = z.object({
  id: z.string(),
  routine: routineSchema,
  frozen: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const personSchema = z.object({
  name: z.string(),
  isOwner: flag,
  /** Who this is, where the name no longer says so: they were renamed. */
  key: z.optional(z.string()),
});

export const participantSchema = z.extend(personSchema, { id: z.string() });

/** Everybody moves through the steps by themselves. */
const ownPaceSchema = z.object({
  /** Between one person's start and the next one's. */
  gapSec: count,
  /** A person's one tap is their finish. */
  isFinishOnly: flag,
  /** By participant id, for those with a goal of their own. */
  splitPlans: z.optional(z.record(z.string(), splitPlanSchema)),
});

const planShape = {
  id: z.string(),
  templateId: z.optional(z.string()),
  routine: routineSchema,
  participants: z.array(participantSchema).check(z.minLength(1)),
  splitPlan: z.optional(splitPlanSchema),
  ownPace: z.optional(ownPaceSchema),
};

/** The offset keeps the date and time of day that it was where the workout was done. */
const startShape = { startedAt: instantSchema, utcOffsetMin: z.number() };

/** `at` is milliseconds since Start, pauses included. */
export const eventSchema = z.union([
  z.object({
    type: z.enum(['next', 'endPhase', 'resume', 'lastSheet', 'finish', 'undo', 'keptGoing']),
    at: count,
  }),
  z.object({ type: z.literal('pause'), at: count, recovered: flag }),
  z.object({
    type: z.enum(['mark', 'unmark']),
    at: count,
    participantId: z.string(),
    /** It belongs to the phase that had just ended. */
    late: flag,
  }),
]);

export const typedRowSchema = z.array(z.string());

/** How far a session had got, by the wall clock, and how far the date had been moved by then. */
export const checkpointSchema = z.object({ at: count, wallMs: z.number(), driftMs: z.number() });

export const savedSessionSchema = z.object({
  ...planShape,
  ...startShape,
  /** It begins with time to stow the phone. A countdown mode has its own pre-start instead. */
  hasLongPreStart: flag,
  /** Only ever added to. */
  events: z.array(eventSchema),
  /** Round values as typed, so that a kill keeps half-typed text. Keyed by `rowKey`. */
  typed: z.record(z.string(), typedRowSchema),
  checkpoint: checkpointSchema,
});

/** Lengths rather than instants, so that no correction can leave a gap or an overlap. */
const stretchShape = {
  /** Without manual pauses. */
  ms: count,
  pauses: z.optional(z.array(z.object({ afterMs: count, ms: count }))),
};

const stretchSchema = z.object(stretchShape);

const phaseSchema = z.object({
  stepId: z.string(),
  ...stretchShape,
  /** The split of each person who was marked. */
  marks: z.optional(z.record(z.string(), count)),
  /** It was not finished, so its time is no result. */
  cut: flag,
  /** The transition or value sheet that followed. */
  transition: z.optional(stretchSchema),
});

/** The phases of people who moved on together. */
const timelineSchema = z.object({
  participantIds: z.array(z.string()),
  /** From the first person's start to theirs, or to the end if they never started. */
  wait: z.optional(stretchSchema),
  /** None for someone who never started. */
  phases: z.array(phaseSchema),
  /** Its one phase stands for all the steps. */
  isUnsplit: flag,
});

/** All that a correction can change. */
export const resultSchema = z.object({
  name: z.string(),
  note: z.optional(z.string()),
  ...startShape,
  /** One for all, or at their own pace one for each person. */
  timelines: z.tuple([timelineSchema], timelineSchema),
  /** Keyed by `rowKey`, with a value or null for each exercise. */
  values: z.record(z.string(), z.array(z.nullable(amount))),
});

export const workoutSchema = z.object({
  ...planShape,
  /** Never changes. */
  recorded: resultSchema,
  correction: z.optional(resultSchema),
  /** The user has said that its doubtful times are right. */
  isConfirmed: flag,
  /** The same, for single participants of a class at their own pace. */
  confirmedIds: z.optional(z.array(z.string())),
  /** It was typed in rather than timed: its time of day and its single transitions are not known. */
  isEntered: flag,
  /** Grows with every change, so that of two copies the newer can be told. */
  revisedAt: instantSchema,
});

export const deletionSchema = z.object({
  deletedAt: instantSchema,
  /** A later date that the device had already shown, so `deletedAt` may be wrong. */
  dateSeen: z.optional(instantSchema),
});

export type Mode = (typeof MODES)[number];
export type Unit = (typeof UNITS)[number];
export type RaceStation = (typeof RACE_STATIONS)[number];
export type Division = (typeof DIVISIONS)[number];
export type RaceField = (typeof RACE_FIELDS)[number];
export type Goal = z.infer<typeof goalSchema>;
export type SplitPlan = z.infer<typeof splitPlanSchema>;
export type Exercise = z.infer<typeof exerciseSchema>;
export type Target = NonNullable<Exercise['target']>;
export type Routine = z.infer<typeof routineSchema>;
export type Scaling = Pick<Routine, 'stationPct' | 'runPct'>;
export type Template = z.infer<typeof templateSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type SessionEvent = z.infer<typeof eventSchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type SavedSession = z.infer<typeof savedSessionSchema>;
export type Session = Omit<SavedSession, 'checkpoint'>;
export type Plan = Pick<
  Session,
  'templateId' | 'routine' | 'participants' | 'splitPlan' | 'ownPace'
>;
export type OwnPace = z.infer<typeof ownPaceSchema>;
export type Person = z.infer<typeof personSchema>;
export type LocalStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;
export type Stretch = z.infer<typeof stretchSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type Timeline = z.infer<typeof timelineSchema>;
export type Result = z.infer<typeof resultSchema>;
export type Workout = z.infer<typeof workoutSchema>;
export type Deletion = z.infer<typeof deletionSchema>;
