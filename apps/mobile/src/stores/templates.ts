import type { Template } from '@tracker/core';
import { useMemo } from 'react';
import { create } from 'zustand';
import { database } from './database';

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

export function useTemplates(): Template[] {
  const revision = useRevision();
  return useMemo(() => revision && templates.list(), [revision]);
}

export const readTemplate = templates.read;
export const addTemplate = refreshing(templates.create);
export const addTemplateCopy = refreshing(templates.createCopy);
export const updateTemplate = refreshing(templates.update);
export const deleteTemplate = refreshing(templates.remove);
