import * as z from 'zod/mini';
import { savedBuilderSchema } from './draftSchemas';
import type { Format, Migration } from './format';
import { deletionFrom1, sessionFrom1, workoutFrom1 } from './fromVersion1';
import {
  checkpointSchema,
  deletionSchema,
  DIVISIONS,
  eventSchema,
  exerciseSchema,
  goalSchema,
  personSchema,
  savedSessionSchema,
  templateSchema,
  typedRowSchema,
  workoutSchema,
} from './schemas';

/** Each choice falls back by itself, so that one that is missing or damaged costs no other. */
const preferencesSchema = z.object({
  soundOn: z.catch(z.boolean(), true),
  voiceOn: z.catch(z.boolean(), true),
  longPreStart: z.catch(z.boolean(), false),
  /** A language's code, or `system`. */
  language: z.catch(z.string(), 'system'),
  heartRateEnabled: z.catch(z.boolean(), false),
  healthPermission: z.catch(z.enum(['notAsked', 'granted', 'denied']), 'notAsked'),
  /** For the builder's suggestions, latest first. */
  usedExercises: z.catch(z.array(exerciseSchema), []),
  /** The bases and loads of the latest race. */
  raceStations: z.catch(z.array(exerciseSchema), []),
  raceDivision: z.catch(z.optional(z.enum(DIVISIONS)), undefined),
  /** By `peopleKey`. */
  raceGoals: z.catch(z.record(z.string(), goalSchema), {}),
  /** Those who have trained in a group, without the owner. */
  people: z.catch(z.array(personSchema), []),
  /** By `personKey`, in their order. */
  lastGroup: z.catch(z.array(z.string()), []),
  lastBackupAt: z.catch(z.optional(z.iso.datetime()), undefined),
});

export type Preferences = z.infer<typeof preferencesSchema>;

function format<Row>(schema: z.ZodMiniType<Row>, ...migrations: Migration[]): Format<Row> {
  return { schema, migrations };
}

/** Every kind of stored record. To change one, add a migration at the end of its line. */
export const FORMATS = {
  workout: format(workoutSchema, workoutFrom1),
  session: format(savedSessionSchema, sessionFrom1),
  events: format(z.array(eventSchema)),
  typed: format(typedRowSchema),
  checkpoint: format(checkpointSchema),
  template: format(templateSchema),
  trash: format(deletionSchema, deletionFrom1),
  preferences: format(preferencesSchema),
  builder: format(savedBuilderSchema),
  latestDate: format(z.number()),
};
