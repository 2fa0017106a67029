import type * as z from 'zod/mini';
import type { Area } from './keyValue';
import type { WriteQueue } from './writeQueue';

/** Raise this only together with a migration in `decode` and a new fixture. */
const FORMAT_VERSION = 1;

export type Storage = {
  queue: WriteQueue;
  /** Hears of each record that is damaged or from a newer version. */
  onUnreadable: (key: string) => void;
};

function decode<Row>(text: string, schema: z.ZodMiniType<Row>): Row | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
    return version === FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}

/** Versioned, validated records under the keys `<name>/<id>`. */
export function createTable<Row>(
  { queue, onUnreadable }: Storage,
  area: Area,
  name: string,
  schema: z.ZodMiniType<Row>,
) {
  const prefix = `${name}/`;

  function read(id: string): Row | undefined {
    const text = queue.get(area, prefix + id);
    if (text === undefined) return undefined;
    const row = decode(text, schema);
    if (row === undefined) onUnreadable(prefix + id);
    return row;
  }

  const ids = () =>
    queue
      .keys(area)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    read,
    ids,
    readAll: () =>
      new Map(
        ids().flatMap(id => {
          const row = read(id);
          return row === undefined ? [] : [[id, row] as const];
        }),
      ),
    write: (id: string, data: Row) =>
      queue.set(area, prefix + id, JSON.stringify({ version: FORMAT_VERSION, data })),
    remove: (id: string) => queue.remove(area, prefix + id),
    erase: (id: string) => queue.erase(area, prefix + id),
    /** For a record with a fixed id: copies it aside if it is unreadable, so that a write loses nothing. */
    keepIfUnreadable(id: string) {
      const text = queue.get(area, prefix + id);
      if (text !== undefined && decode(text, schema) === undefined)
        queue.set(area, `kept/${prefix}${id}/${Date.now()}`, text);
    },
  };
}
