import * as v from 'valibot';
import { exerciseSchema, goalSchema, participantSchema, routineSchema, UNITS } from './schemas';

const draftRowSchema = v.object({
  ...v.pick(exerciseSchema, ['id', 'name', 'kind', 'slot']).entries,
  unit: v.picklist(UNITS),
  /** The unit was chosen, rather than following the kind. */
  hasOwnUnit: v.boolean(),
  target: v.string(),
  load: v.string(),
  work: v.string(),
  rest: v.string(),
});

const goalDraftSchema = v.object({
  time: v.string(),
  field: goalSchema.entries.field,
  ownSplits: v.record(v.string(), v.object({ time: v.string(), scale: v.number() })),
});

/** A builder's content, with every field as typed. */
const draftSchema = v.object({
  ...v.omit(routineSchema, ['exercises', 'rounds']).entries,
  rounds: v.string(),
  rows: v.array(draftRowSchema),
});

/** Who is training, and how, as typed. */
const lineUpSchema = v.object({
  /** A row that was picked from the remembered people has no field. */
  rows: v.array(v.object({ ...participantSchema.entries, isPicked: v.optional(v.boolean()) })),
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
});

/** The same for the form of a past race. */
export const savedEntrySchema = v.object({
  id: v.string(),
  routine: routineSchema,
  typed: v.record(v.string(), v.string()),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftRow = v.InferOutput<typeof draftRowSchema>;
export type LineUp = v.InferOutput<typeof lineUpSchema>;
export type GoalDraft = v.InferOutput<typeof goalDraftSchema>;
export type SavedBuilder = v.InferOutput<typeof savedBuilderSchema>;
export type SavedEntry = v.InferOutput<typeof savedEntrySchema>;
