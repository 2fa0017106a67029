import { FORMATS } from '@tracker/core/formats/records';
import type { Checkpoint, SavedSession, Session } from '@tracker/core/formats/schemas';
import { aboutWorkout, createTable, type Storage } from './table';

const EVENTS_PER_CHUNK = 16;

/**
 * A session is written whole once. After that a tap, a key or a checkpoint
 * writes one small piece beside it, however large the workout.
 */
export function createSessions(storage: Storage) {
  const wholes = createTable(storage, 'live', 'session', FORMATS.session);
  const chunks = createTable(storage, 'live', 'events', FORMATS.events);
  const rows = createTable(storage, 'live', 'typed', FORMATS.typed);
  const checkpoints = createTable(storage, 'live', 'checkpoint', FORMATS.checkpoint);

  /** Before any migration, since the pieces refer to the people of the whole. */
  function withPieces(whole: SavedSession): SavedSession {
    const { id } = whole;
    const events = [...whole.events];
    for (let index = Math.floor(events.length / EVENTS_PER_CHUNK); ; index++) {
      const chunk = chunks.read(`${id}/${index}`) ?? [];
      events.push(...chunk.slice(events.length - index * EVENTS_PER_CHUNK));
      if (chunk.length < EVENTS_PER_CHUNK) break;
    }
    const typed = [...rows.readAll(`${id}/`)].map(
      ([key, row]) => [key.slice(id.length + 1), row] as const,
    );
    // A kill can come between a tap and its checkpoint.
    const { at, wallMs, driftMs } = checkpoints.read(id) ?? whole.checkpoint;
    const lagMs = Math.max(0, (events.at(-1)?.at ?? 0) - at);
    return {
      ...whole,
      events,
      typed: { ...whole.typed, ...Object.fromEntries(typed) },
      checkpoint: { at: at + lagMs, wallMs: wallMs + lagMs, driftMs },
    };
  }

  function removeStrayPieces() {
    const ids = new Set(wholes.ids());
    for (const table of [chunks, rows, checkpoints]) {
      for (const key of table.ids()) {
        const [id = ''] = key.split('/');
        if (!ids.has(id)) table.remove(key, { ...aboutWorkout(id), isOptional: true });
      }
    }
  }

  return {
    /** Oldest first. */
    load(): SavedSession[] {
      removeStrayPieces();
      return wholes
        .ids()
        .flatMap(id => wholes.readAssembled(id, withPieces) ?? [])
        .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
    },
    begin: (session: SavedSession) => wholes.write(session.id, session, aboutWorkout(session.id)),
    /** Writes what `session` has that `before` lacks. */
    update(before: Session, { id, events, typed }: Session, checkpoint: Checkpoint) {
      const order = aboutWorkout(id);
      for (let count = before.events.length; count < events.length; count++) {
        const index = Math.floor(count / EVENTS_PER_CHUNK);
        chunks.write(`${id}/${index}`, events.slice(index * EVENTS_PER_CHUNK, count + 1), order);
      }
      for (const [key, row] of typed === before.typed ? [] : Object.entries(typed)) {
        if (row !== before.typed[key]) rows.write(`${id}/${key}`, row, order);
      }
      checkpoints.write(id, checkpoint, order);
    },
    remove(id: string) {
      const order = aboutWorkout(id);
      wholes.remove(id, order);
      for (const table of [chunks, rows])
        table.ids(`${id}/`).forEach(key => table.remove(key, order));
      checkpoints.remove(id, order);
    },
  };
}
