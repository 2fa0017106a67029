import * as v from 'valibot';
import {
  goalSchema,
  itemSchema,
  LOAD_UNITS,
  ROLES,
  routineSchema,
  UNITS,
  workoutSchema,
} from './schemas';

export const BLOCK_TYPES = ['rounds', 'amrap', 'emom', 'every'] as const;

/** Minutes are stored as seconds. */
export const TYPED_UNITS = [...UNITS, 'minutes'] as const;

const typed = v.optional(v.string());
const choice = v.optional(v.boolean());

/** An exercise, a rest, or the header of the block that the rows below it make. */
const draftRowSchema = v.object({
  ...v.pick(itemSchema, ['id', 'slot']).entries,
  name: v.string(),
  kind: v.picklist(['station', 'run', 'rest', 'block']),
  unit: v.picklist(TYPED_UNITS),
  /** The unit was chosen, rather than following the kind. */
  hasOwnUnit: v.boolean(),
  target: v.string(),
  load: v.string(),
  work: v.string(),
  rest: v.string(),
  note: typed,
  loadUnit: v.optional(v.picklist(LOAD_UNITS)),
  /** Its unit is then what is counted, and its target the time for that. */
  isMax: choice,
  waitsForNext: choice,
  type: v.optional(v.picklist(BLOCK_TYPES)),
  rounds: typed,
  between: typed,
  cap: typed,
  every: typed,
  after: typed,
  isOneTap: choice,
  role: v.optional(v.picklist(ROLES)),
});

const goalDraftSchema = v.object({
  time: v.string(),
  ...v.pick(goalSchema, ['field', 'raceDay']).entries,
  ownSplits: v.record(v.string(), v.object({ time: v.string(), scale: v.number() })),
});

/** A builder's content, with every field as typed. */
const draftSchema = v.object({
  ...v.omit(routineSchema, ['blocks', 'isFinishOnly', 'hasPreStart']).entries,
  name: v.string(),
  note: typed,
  isEmom: v.optional(v.literal(true)),
  /** Of a race: it has no loads yet, but takes those of the division that is chosen. */
  awaitsLoads: v.optional(v.boolean()),
  rounds: v.string(),
  sets: typed,
  setRest: typed,
  rotates: choice,
  rows: v.array(draftRowSchema),
});

/** Who is training, and how, as typed. */
const lineUpSchema = v.object({
  /** A row that was picked from the remembered people has no field. */
  rows: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      rowId: v.string(),
      isPicked: v.optional(v.boolean()),
    }),
  ),
  isOwnPace: v.boolean(),
  gap: v.string(),
  isFinishOnly: v.boolean(),
});

/** All that the builder needs to go on after a kill. What was never touched is absent. */
export const savedBuilderSchema = v.object({
  templateId: v.optional(v.string()),
  draft: draftSchema,
  /** A race and an exercise list share no rows, so one waits here while the other is shown. */
  setAside: v.optional(draftSchema),
  people: v.optional(lineUpSchema),
  goal: v.optional(goalDraftSchema),
  /** What stands in the Text view, while that is open. */
  text: typed,
});

/** The same for the form of a past result. */
export const savedEntrySchema = v.object({
  id: v.string(),
  routine: routineSchema,
  people: v.optional(lineUpSchema),
  typed: v.record(v.string(), v.string()),
});

/** The same for a correction. */
export const savedCorrectionSchema = v.object({
  workoutId: v.string(),
  personId: v.optional(v.string()),
  /** What a missed tap has taken in, or an entered result's new division. */
  settled: v.optional(v.pick(workoutSchema, ['correction', 'note', 'routine'])),
  typed: v.record(v.string(), v.string()),
  cuts: v.record(v.string(), v.boolean()),
  missedTap: v.optional(v.object({ stepId: v.string(), of: v.picklist(['phase', 'transition']) })),
  people: v.optional(lineUpSchema),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftRow = v.InferOutput<typeof draftRowSchema>;
export type TypedUnit = DraftRow['unit'];
export type BlockType = (typeof BLOCK_TYPES)[number];
export type LineUp = v.InferOutput<typeof lineUpSchema>;
export type GoalDraft = v.InferOutput<typeof goalDraftSchema>;
export type SavedBuilder = v.InferOutput<typeof savedBuilderSchema>;
export type SavedEntry = v.InferOutput<typeof savedEntrySchema>;

export type SavedCorrection = v.InferOutput<typeof savedCorrectionSchema>;
