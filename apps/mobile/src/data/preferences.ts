import { defaultPreferences, FORMATS, type Preferences } from '@tracker/core/formats/records';
import { createTable, type Storage } from './table';

export function createPreferences(storage: Storage, newId: () => string) {
  const table = createTable(storage, 'app', 'preferences', FORMATS.preferences);
  const read = () => table.read('all') ?? defaultPreferences();

  function write(preferences: Preferences) {
    table.keepIfUnreadable('all');
    table.write('all', preferences);
  }

  return {
    read,
    write,
    /** Before the first backup, so that this phone knows its own files. */
    identifyPhone() {
      const preferences = read();
      if (preferences.phoneId === undefined) write({ ...preferences, phoneId: newId() });
    },
    adopt: (preferences: Preferences) => table.adopt('all', preferences),
  };
}
