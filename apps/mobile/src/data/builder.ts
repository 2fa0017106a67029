import { FORMATS, type SavedBuilder } from '@tracker/core';
import { createTable, type Storage } from './table';

/** The half-built workout. It is a convenience, so on full storage it holds up nothing. */
export function createSavedBuilder(storage: Storage) {
  const table = createTable(storage, 'live', 'builder', FORMATS.builder);
  return {
    read: () => table.read('open'),
    write: (builder: SavedBuilder) => table.write('open', builder, { isOptional: true }),
    clear() {
      if (table.textOf('open') !== undefined) table.remove('open');
    },
  };
}
