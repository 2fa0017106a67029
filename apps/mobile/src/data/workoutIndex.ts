import type { Workout } from '@tracker/core/formats/schemas';
import { DIGEST_VERSION, digestOf, newestFirst, type Digest } from '@tracker/core/results/digest';
import { aboutWorkout, type Storage, type Table } from './table';
import type { WriteOrder } from './writeQueue';

const encoder = new TextEncoder();

/** Four bytes at a time, since launch checks every digest. */
function checksumOf(text: string): number {
  const { buffer, byteOffset, length } = encoder.encode(`${text}   `);
  const words = new Int32Array(buffer, byteOffset, length >> 2);
  let checksum = 0;
  for (let index = 0; index < words.length; index++)
    checksum = (checksum * 31 + (words[index] ?? 0)) | 0;
  return checksum;
}

const keyOf = (id: string) => `digest/${id}`;

/** A digest of each workout. It is only a cache: whatever is missing or off is made anew from the record. */
export function createWorkoutIndex({ queue }: Storage, records: Table<Workout>) {
  let digests: readonly Digest[] = [];
  /** Sorted in together when the list is next asked for, so that a restore does not copy it for each. */
  const arrivals = new Map<string, Digest>();

  function list(): readonly Digest[] {
    if (arrivals.size === 0) return digests;
    const staying = digests.filter(({ id }) => !arrivals.has(id));
    digests = staying.concat([...arrivals.values()]).sort(newestFirst);
    arrivals.clear();
    return digests;
  }

  /** Before the record changes, so that no kill leaves an old digest beside a new record. */
  function forgetEntry(id: string, order?: WriteOrder) {
    if (queue.get('index', keyOf(id)) !== undefined)
      queue.put('index', keyOf(id), undefined, { ...order, ...aboutWorkout(id) });
  }

  /** Stands before a digest, and fits only that very digest and a record of that length. */
  const sealOf = (id: string, json: string) =>
    `${DIGEST_VERSION} ${records.textOf(id)?.length} ${checksumOf(id + json)} `;

  function readEntry(id: string): Digest | undefined {
    const text = queue.get('index', keyOf(id)) ?? '';
    const json = text.slice(text.indexOf('{'));
    return text.startsWith(sealOf(id, json)) ? (JSON.parse(json) as Digest) : undefined;
  }

  function writeEntry(workout: Workout): Digest {
    const { id } = workout;
    const digest = digestOf(workout);
    const json = JSON.stringify(digest);
    queue.put('index', keyOf(id), sealOf(id, json) + json, {
      ...aboutWorkout(id),
      isOptional: true,
    });
    return digest;
  }

  function rebuildEntry(id: string): Digest | undefined {
    const workout = records.read(id);
    return workout && writeEntry(workout);
  }

  return {
    load() {
      const ids = records.ids();
      const wanted = new Set(ids.map(keyOf));
      for (const key of queue.keys('index'))
        if (!wanted.has(key)) queue.put('index', key, undefined, { isOptional: true });
      digests = ids.flatMap(id => readEntry(id) ?? rebuildEntry(id) ?? []).sort(newestFirst);
    },
    /** Newest first; a new list after each change. */
    list,
    /** After the record is written. */
    add(workout: Workout): Digest {
      const digest = writeEntry(workout);
      const place = list().findIndex(other => newestFirst(digest, other) < 0);
      const newer = digests.slice(0, place < 0 ? digests.length : place);
      digests = newer.concat(digest, digests.slice(newer.length));
      return digest;
    },
    /** After the record is written. It takes the place of the digest with its id. */
    addOneOfMany(workout: Workout) {
      arrivals.set(workout.id, writeEntry(workout));
    },
    forgetEntry,
    remove(id: string) {
      forgetEntry(id);
      digests = list().filter(digest => digest.id !== id);
    },
  };
}
