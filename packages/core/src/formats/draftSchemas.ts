import * as z from 'zod/mini';
import { exerciseSchema, goalSchema, participantSchema, routineSchema, UNITS } from './schemas';

const draftRowSchema = z.extend(
  z.pick(exerciseSchema, { id: true, name: true, kind: true, slot: true }),
  {
    unit: z.enum(UNITS),
    /** The unit was chosen, rather than following the kind. */
    hasOwnUnit: z.boolean(),
    target: z.string(),
    load: z.string(),
    work: z.string(),
    rest: z.string(),
  },
);

const goalDraftSchema = z.object({
  time: z.string(),
  field: goalSchema.shape.field,
  ownSplits: z.record(z.string(), z.object({ time: z.string(), scale: z.number() })),
});

/** A builder's content, with every field as typed. */
const draftSchema = z.extend(z.omit(routineSchema, { exercises: true, rounds: true }), {
  rounds: z.string(),
  rows: z.array(draftRowSchema),
});

/** Who is training, and how, as typed. */
const lineUpSchema = z.object({
  /** A row that was picked from the remembered people has no field. */
  rows: z.array(z.extend(participantSchema, { isPicked: z.optional(z.boolean()) })),
  isOwnPace: z.boolean(),
  gap: z.string(),
  isFinishOnly: z.boolean(),
});

/** All that the builder needs to go on after a kill. What was never touched is absent. */
export const savedBuilderSchema = z.object({
  templateId: z.optional(z.string()),
  draft: draftSchema,
  /** A race and an exercise list share no rows, so one waits here while the other is shown. */
  setAside: z.optional(draftSchema),
  people: z.optional(lineUpSchema),
  goal: z.optional(goalDraftSchema),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftRow = z.infer<typeof draftRowSchema>;
export type LineUp = z.infer<typeof lineUpSchema>;
export type GoalDraft = z.infer<typeof goalDraftSchema>;
export type SavedBuilder = z.infer<typeof savedBuilderSchema>;
