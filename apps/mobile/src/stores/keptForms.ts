import type { FormContents } from '@/data/keptForms';
import { database } from './database';

const { read } = database.forms;

export const { write: keepForm, clear: forgetForm } = database.forms;

let areTaken = false;

/** The half-filled forms that a kill left. Only once, so that none can block the way back from a crash. */
export function takeKeptForms(): Partial<FormContents> {
  const forms = areTaken
    ? {}
    : { builder: read('builder'), entry: read('entry'), correction: read('correction') };
  areTaken = true;
  return forms;
}
