import {
  copyRoutine,
  createTemplate,
  editRefusal,
  templateSchema,
  type EditRefusal,
  type NewId,
  type Routine,
  type Session,
  type Template,
} from '@tracker/core';
import { createTable, type Storage } from './table';

type Surroundings = { newId: NewId; liveSession: () => Session | undefined };

/** The only writer of templates: nothing here changes a frozen one. */
export function createTemplates(storage: Storage, { newId, liveSession }: Surroundings) {
  const table = createTable(storage, 'app', 'template', templateSchema);
  const now = () => new Date().toISOString();
  const list = () =>
    [...table.readAll().values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

  function create(routine: Routine): Template {
    const template = createTemplate(routine, newId(), now());
    table.write(template.id, template);
    return template;
  }

  function createCopy(routine: Routine): Template {
    return create(
      copyRoutine(
        routine,
        list().map(template => template.routine.name),
        newId,
      ),
    );
  }

  return {
    read: table.read,
    list,
    create,
    createCopy,
    update(id: string, routine: Routine): EditRefusal | undefined {
      const template = table.read(id);
      const refusal = editRefusal(template, liveSession());
      if (template && !refusal) table.write(id, { ...template, routine, updatedAt: now() });
      return refusal;
    },
    /** True if the template was editable until now. */
    freeze(id: string): boolean {
      const template = table.read(id);
      if (!template || template.frozen) return false;
      table.write(id, { ...template, frozen: true });
      return true;
    },
    remove: table.remove,
  };
}
