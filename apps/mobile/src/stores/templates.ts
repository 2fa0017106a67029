import type { Routine } from '@tracker/core/formats/schemas';
import { create } from 'zustand';
import { database } from './database';
import { useLive } from './live';

const { templates } = database;

// Templates are read when a screen asks for them, not at launch.
const useRevision = create(() => ({}));

export const refreshTemplates = () => useRevision.setState({}, true);

function refreshing<Args extends unknown[], Result>(action: (...args: Args) => Result) {
  return (...args: Args): Result => {
    const result = action(...args);
    refreshTemplates();
    return result;
  };
}

export const useTemplates = () => useRevision(templates.list);

export const listTemplates = templates.list;
export const readTemplate = templates.read;
export const addTemplate = refreshing(templates.create);
export const addTemplateCopy = refreshing(templates.createCopy);
export const updateTemplate = refreshing((id: string, routine: Routine) =>
  templates.update(id, routine, useLive.getState().live?.session),
);
export const deleteTemplate = refreshing(templates.remove);
