import type { Format } from '@tracker/core';
import { createTable, type Storage } from './table';

/** A half-filled form. It is a convenience, so on full storage it holds up nothing. */
export function createKeptForm<Content>(storage: Storage, name: string, format: Format<Content>) {
  const table = createTable(storage, 'live', name, format);
  return {
    read: () => table.read('open'),
    write: (content: Content) => table.write('open', content, { isOptional: true }),
    clear() {
      if (table.textOf('open') !== undefined) table.remove('open');
    },
  };
}
