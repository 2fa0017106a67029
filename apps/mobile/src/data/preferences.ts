import { exerciseSchema } from '@tracker/core';
import * as z from 'zod/mini';
import { createTable, type Storage } from './table';

const preferencesSchema = z.object({
  soundOn: z.boolean(),
  language: z.string(),
  heartRateEnabled: z.boolean(),
  healthPermission: z.enum(['notAsked', 'granted', 'denied']),
  /** For the builder's suggestions, latest first. */
  usedExercises: z.array(exerciseSchema),
  /** The bases and loads of the latest race. */
  raceStations: z.array(exerciseSchema),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULTS: Preferences = {
  soundOn: true,
  language: 'system',
  heartRateEnabled: false,
  healthPermission: 'notAsked',
  usedExercises: [],
  raceStations: [],
};

export function createPreferences(storage: Storage) {
  const table = createTable(storage, 'app', 'preferences', preferencesSchema);
  return {
    read: () => table.read('all') ?? DEFAULTS,
    write(preferences: Preferences) {
      table.keepIfUnreadable('all');
      table.write('all', preferences);
    },
  };
}
