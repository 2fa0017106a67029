import { FORMATS } from '@tracker/core/formats/records';
import type { Deletion } from '@tracker/core/formats/schemas';
import { deletionAsOf, deletionAt, isExpired } from '@tracker/core/record/trash';
import { DAY_MS } from '@tracker/core/seconds';
import { aboutWorkout, createTable, type Storage } from './table';

/** When each workout was deleted: beside its record, so that trashing and restoring are one small write. */
export function createTrash(storage: Storage) {
  const table = createTable(storage, 'app', 'trash', FORMATS.trash);
  const dates = createTable(storage, 'app', 'date', FORMATS.latestDate);
  let deletions = new Map<string, Deletion>();
  let latestMs = 0;

  function put(id: string, deletion: Deletion) {
    deletions.set(id, deletion);
    table.write(id, deletion);
  }

  return {
    /** `knownMs` is a date that the device has shown before. Gives the ids whose days are up. */
    load(wallMs: number, knownMs: number): string[] {
      const storedMs = dates.read('latest') ?? 0;
      latestMs = Math.max(storedMs, wallMs, knownMs);
      if (latestMs - storedMs > DAY_MS) dates.write('latest', latestMs, { isOptional: true });
      deletions = table.readAll();
      for (const [id, deletion] of deletions) {
        const current = deletionAsOf(deletion, wallMs);
        if (current !== deletion) put(id, current);
      }
      return [...deletions].filter(([, deletion]) => isExpired(deletion, wallMs)).map(([id]) => id);
    },
    deletionOf: (id: string) => deletions.get(id),
    add: (id: string, wallMs: number) => put(id, deletionAt(wallMs, latestMs)),
    restore(id: string) {
      if (deletions.delete(id)) table.remove(id);
    },
    /** Sets what a backup says of a workout that is about to arrive, or throws `StorageFull`. */
    adopt(id: string, deletion: Deletion | undefined) {
      if (deletion) {
        table.adopt(id, deletion);
        deletions.set(id, deletion);
      } else if (table.textOf(id) !== undefined) {
        // A kill has left it behind, and it would have the workout purged.
        table.remove(id, { cannotWait: true });
        deletions.delete(id);
      }
    },
    /** Only once the workout is gone, so that whatever a kill leaves is purged at a later launch. */
    forget(id: string) {
      deletions.delete(id);
      table.remove(id, { after: aboutWorkout(id).subject });
    },
  };
}
