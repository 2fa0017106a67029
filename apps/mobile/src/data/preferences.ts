import { defaultPreferences, FORMATS, type Preferences } from '@tracker/core/formats/records';
import { createTable, type Storage } from './table';

export function createPreferences(storage: Storage) {
  const table = createTable(storage, 'app', 'preferences', FORMATS.preferences);
  return {
    read: () => table.read('all') ?? defaultPreferences(),
    write(preferences: Preferences) {
      table.keepIfUnreadable('all');
      table.write('all', preferences);
    },
    adopt: (preferences: Preferences) => table.adopt('all', preferences),
  };
}
