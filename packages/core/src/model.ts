import * as z from 'zod/mini';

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

export const LIMITS = {
  routineName: 60,
  exerciseName: 40,
  participantName: 30,
  exercises: 100,
  participants: 12,
  amount: 100_000,
  rounds: { circuit: 20, interval: 99 },
  workSec: { min: 5, max: 600 },
  restSec: { min: 0, max: 600 },
  percent: { min: 0, max: 200, step: 5 },
} as const;

const count = z.int().check(z.gte(0));
const amount = z.number().check(z.gte(0));
export const instantSchema = z.iso.datetime();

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
});

export const templateSchema = z.object({
  id: z.string(),
  routine: routineSchema,
  frozen: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const participantSchema = z.object({ id: z.string(), name: z.string() });

const planShape = {
  id: z.string(),
  templateId: z.optional(z.string()),
  routine: routineSchema,
  participants: z.array(participantSchema).check(z.minLength(1)),
  startedAt: instantSchema,
};

const eventSchema = z.union([
  z.object({ type: z.enum(['next', 'endPhase', 'resume', 'finish']), at: count }),
  z.object({ type: z.literal('pause'), at: count, recovered: z.optional(z.literal(true)) }),
  z.object({ type: z.literal('mark'), at: count, participantId: z.string() }),
]);

/** A live workout. Every `at` is milliseconds since Start, pauses included. */
export const sessionSchema = z.object({
  ...planShape,
  events: z.array(eventSchema),
  /** Round values exactly as typed, so that a kill keeps half-typed text. */
  typed: z.record(z.string(), z.string()),
  checkpoint: z.object({ at: count, wallMs: z.number() }),
});

const rangeShape = { startMs: count, endMs: count };

const phaseSchema = z.object({
  ...rangeShape,
  kind: z.enum(['station', 'run', 'work', 'rest', 'transition']),
  exerciseId: z.string(),
  round: count,
  scaledTarget: z.optional(amount),
  participantEnds: z.optional(z.record(z.string(), count)),
  /** An early finish stopped this phase, so its time is no result. */
  cut: z.optional(z.literal(true)),
});

const pauseSchema = z.object({ ...rangeShape, type: z.enum(['manual', 'detected']) });

const roundValueSchema = z.object({
  participantId: z.string(),
  exerciseId: z.string(),
  round: count,
  value: amount,
});

/** A completed workout. It is written once and never changes. */
export const workoutSchema = z.object({
  ...planShape,
  endedAt: instantSchema,
  phases: z.array(phaseSchema).check(z.minLength(1)),
  pauses: z.array(pauseSchema),
  roundValues: z.array(roundValueSchema),
});

export type Mode = (typeof MODES)[number];
export type Unit = (typeof UNITS)[number];
export type RaceStation = (typeof RACE_STATIONS)[number];
export type Exercise = z.infer<typeof exerciseSchema>;
export type Target = NonNullable<Exercise['target']>;
export type Routine = z.infer<typeof routineSchema>;
export type Scaling = Pick<Routine, 'stationPct' | 'runPct'>;
export type Template = z.infer<typeof templateSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type SessionEvent = z.infer<typeof eventSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type Pause = z.infer<typeof pauseSchema>;
export type RoundValue = z.infer<typeof roundValueSchema>;
export type Workout = z.infer<typeof workoutSchema>;
export type TimeRange = { startMs: number; endMs: number };
export type NewId = () => string;
