import type { Area, KeyValue } from './keyValue';

const RETRY_MS = 2000;

type Write = { area: Area; key: string; value: string | undefined };

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/**
 * Storage that never throws on a write. What fails waits in memory, where reads
 * see it, and is retried. Writes land strictly in order, so a failure leaves
 * nothing on disk that a kill could not.
 */
export function createWriteQueue(disk: KeyValue, onBlockedChange: (isBlocked: boolean) => void) {
  let waiting: Write[] = [];
  let retry: ReturnType<typeof setTimeout> | undefined;

  function land({ area, key, value }: Write): boolean {
    try {
      if (value === undefined) disk.remove(area, key);
      else disk.set(area, key, value);
      return true;
    } catch {
      return false;
    }
  }

  function flush() {
    const wasBlocked = retry !== undefined;
    clearTimeout(retry);
    while (waiting[0] && land(waiting[0])) waiting.shift();
    const isBlocked = waiting.length > 0;
    retry = isBlocked ? setTimeout(flush, RETRY_MS) : undefined;
    if (isBlocked !== wasBlocked) onBlockedChange(isBlocked);
  }

  const isFor = (area: Area, key: string) => (write: Write | undefined) =>
    write?.area === area && write.key === key;

  function enqueue(area: Area, key: string, value?: string) {
    if (isFor(area, key)(waiting.at(-1))) waiting.pop();
    waiting.push({ area, key, value });
    flush();
  }

  return {
    get(area: Area, key: string): string | undefined {
      const write = waiting.findLast(isFor(area, key));
      return write ? write.value : disk.get(area, key);
    },
    keys(area: Area): string[] {
      const keys = new Set(disk.keys(area));
      for (const write of waiting.filter(other => other.area === area)) {
        if (write.value === undefined) keys.delete(write.key);
        else keys.add(write.key);
      }
      return [...keys];
    },
    set: (area: Area, key: string, value: string) => enqueue(area, key, value),
    remove: (area: Area, key: string) => enqueue(area, key),
    /** Removes out of turn, since the space that it frees may be what the queue waits for. */
    erase(area: Area, key: string) {
      waiting = waiting.filter(write => !isFor(area, key)(write));
      if (land({ area, key, value: undefined })) flush();
      else enqueue(area, key);
    },
  };
}
