import { FORMATS, type Preferences } from '@tracker/core';
import { createTable, type Storage } from './table';

export function createPreferences(storage: Storage) {
  const table = createTable(storage, 'app', 'preferences', FORMATS.preferences);
  return {
    read: () => table.read('all') ?? FORMATS.preferences.schema.parse({}),
    write(preferences: Preferences) {
      table.keepIfUnreadable('all');
      table.write('all', preferences);
    },
    adopt: (preferences: Preferences) => table.adopt('all', preferences),
  };
}
