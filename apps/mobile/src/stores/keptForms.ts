import { database } from './database';

export const { write: keepBuilder, clear: forgetBuilder } = database.builder;
export const { write: keepEntry, clear: forgetEntry } = database.entry;

let areTaken = false;

/** The half-filled forms that a kill left. Only once, so that none can block the way back from a crash. */
export function takeKeptForms() {
  const forms = areTaken ? {} : { builder: database.builder.read(), entry: database.entry.read() };
  areTaken = true;
  return forms;
}
