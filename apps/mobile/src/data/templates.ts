import { FORMATS } from '@tracker/core/formats/records';
import type { Plan, Routine, Template } from '@tracker/core/formats/schemas';
import {
  copyRoutine,
  createTemplate,
  editRefusal,
  editsOf,
  type EditRefusal,
} from '@tracker/core/plan/template';
import { createTable, type Storage } from './table';

/** The only writer of templates: nothing here changes a frozen one. */
export function createTemplates(storage: Storage, newId: () => string) {
  const table = createTable(storage, 'app', 'template', FORMATS.template);
  const now = () => new Date().toISOString();
  let listed: Template[] | undefined;

  /** Newest first; the same list until one changes. */
  const list = () =>
    (listed ??= [...table.readAll().values()].sort(
      (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
    ));

  function write(template: Template): Template {
    listed = undefined;
    table.write(template.id, template);
    return template;
  }

  const create = (routine: Routine) => write(createTemplate(routine, newId(), now()));

  return {
    keyOf: table.keyOf,
    ids: table.ids,
    read: table.read,
    isFromNewerVersion: table.isFromNewerVersion,
    list,
    create,
    createCopy(routine: Routine): Template {
      const takenNames = list().map(template => template.routine.name);
      return create(copyRoutine(routine, takenNames));
    },
    update(id: string, routine: Routine, live: Plan | undefined): EditRefusal | undefined {
      const template = table.read(id);
      const refusal = editRefusal(template, live);
      if (template && !refusal)
        write({ ...template, routine, updatedAt: now(), edits: [...editsOf(template), newId()] });
      return refusal;
    },
    /** True if the template was editable until now. */
    freeze(id: string): boolean {
      const template = table.read(id);
      if (!template || template.frozen) return false;
      write({ ...template, frozen: true });
      return true;
    },
    /** Takes a template from a backup, or throws `StorageFull`. */
    adopt(template: Template) {
      if (table.read(template.id)?.frozen || table.isFromNewerVersion(template.id)) return;
      table.adopt(template.id, template);
      listed = undefined;
    },
    remove(id: string) {
      listed = undefined;
      storage.queue.drop(table.keyOf(id));
      table.remove(id);
    },
  };
}
