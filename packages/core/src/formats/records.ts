import * as v from 'valibot';
import { LIMITS } from '../limits';
import { savedBuilderSchema, savedCorrectionSchema, savedEntrySchema } from './draftSchemas';
import type { Format, Migration } from './format';
import { deletionFrom1, sessionFrom1, workoutFrom1 } from './fromVersion1';
import {
  builderWithIds,
  preferencesWithIds,
  sessionInLanes,
  withBlocks,
  workoutInLanes,
} from './fromVersion2';
import {
  checkpointSchema,
  deletionSchema,
  DIVISIONS,
  eventSchema,
  goalSchema,
  instantSchema,
  itemSchema,
  paceSchema,
  personSchema,
  rememberedPersonSchema,
  savedSessionSchema,
  templateSchema,
  typedRowSchema,
  workoutSchema,
} from './schemas';

const listOf = <Schema extends v.GenericSchema>(schema: Schema, most: number) =>
  v.pipe(v.array(schema), v.maxLength(most));

/** Each choice falls back by itself, so that one that is missing or damaged costs no other. */
const preferencesSchema = v.object({
  soundOn: v.fallback(v.boolean(), true),
  voiceOn: v.fallback(v.boolean(), true),
  longPreStart: v.fallback(v.boolean(), false),
  /** A language's code, or `system`. */
  language: v.fallback(v.string(), 'system'),
  heartRateEnabled: v.fallback(v.boolean(), false),
  healthPermission: v.fallback(
    v.picklist(['notAsked', 'granted', 'denied', 'undisclosed']),
    'notAsked',
  ),
  hasAskedToNotify: v.fallback(v.optional(v.boolean()), undefined),
  /** For the builder's suggestions, latest first. */
  usedExercises: v.fallback(listOf(itemSchema, LIMITS.rememberedExercises), []),
  /** Which figure of a pair such as `95/65 lb` a pasted workout takes. */
  pairSide: v.fallback(v.optional(v.picklist(['first', 'second'])), undefined),
  /** The bases and loads of the latest race. */
  raceStations: v.fallback(listOf(itemSchema, LIMITS.rememberedExercises), []),
  raceDivision: v.fallback(v.optional(v.picklist(DIVISIONS)), undefined),
  /** By `peopleKey`. */
  raceGoals: v.fallback(v.record(v.string(), goalSchema), {}),
  /** Those who have been in a line-up, without the owner. */
  people: v.fallback(listOf(rememberedPersonSchema, LIMITS.rememberedPeople), []),
  /** What this phone's backups call its owner, once it has made one. */
  phoneId: v.fallback(v.optional(personSchema.entries.id), undefined),
  /** Who is meant here by an id from another phone, or by that of someone who was joined with another. */
  aliases: v.fallback(v.record(v.string(), personSchema.entries.id), {}),
  /** Ids, in their order. */
  lastGroup: v.fallback(listOf(v.string(), LIMITS.participants), []),
  /** How that group trained, unless its phases were shared. */
  lastPace: v.fallback(v.optional(paceSchema), undefined),
  lastBackupAt: v.fallback(v.optional(instantSchema), undefined),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const defaultPreferences = (): Preferences => v.parse(preferencesSchema, {});

function format<Row>(
  schema: v.GenericSchema<unknown, Row>,
  ...migrations: Migration[]
): Format<Row> {
  return { schema, migrations };
}

/** Every kind of stored record. To change one, add a migration at the end of its line. */
export const FORMATS = {
  workout: format(workoutSchema, workoutFrom1, workoutInLanes),
  session: format(savedSessionSchema, sessionFrom1, sessionInLanes),
  events: format(v.array(eventSchema)),
  typed: format(typedRowSchema),
  checkpoint: format(checkpointSchema),
  template: format(templateSchema, withBlocks),
  trash: format(deletionSchema, deletionFrom1),
  preferences: format(preferencesSchema, preferencesWithIds),
  builder: format(savedBuilderSchema, builderWithIds),
  entry: format(savedEntrySchema, withBlocks),
  correction: format(savedCorrectionSchema),
};
