import { database } from './database';

export const { write: keepBuilder, clear: forgetBuilder } = database.builder;

let isTaken = false;

/** The half-built workout that a kill left. Only once, so that it cannot block the way back from a crash. */
export function takeKeptBuilder() {
  const builder = isTaken ? undefined : database.builder.read();
  isTaken = true;
  return builder;
}
