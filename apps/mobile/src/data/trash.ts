import { FORMATS } from '@tracker/core/formats/records';
import type { Deletion } from '@tracker/core/formats/schemas';
import { isExpired } from '@tracker/core/record/trash';
import { aboutWorkout, createTable, type Storage } from './table';

/** When each workout was deleted: beside its record, so that trashing and restoring are one small write. */
export function createTrash(storage: Storage) {
  const table = createTable(storage, 'app', 'trash', FORMATS.trash);

  let deletions = new Map<string, Deletion>();
  return {
    /** Gives the ids whose days are up. */
    load(wallMs: number, recordedAtOf: (id: string) => string | undefined): string[] {
      deletions = table.readAll();
      return [...deletions]
        .filter(([id, deletion]) =>
          isExpired(deletion, recordedAtOf(id) ?? deletion.deletedAt, wallMs),
        )
        .map(([id]) => id);
    },
    deletionOf: (id: string) => deletions.get(id),
    add(id: string, wallMs: number) {
      const deletion = { deletedAt: new Date(wallMs).toISOString() };
      deletions.set(id, deletion);
      table.write(id, deletion);
    },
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
