import type { Area, KeyValue } from './keyValue';

const RETRY_MS = 2000;

export type WriteOrder = {
  /** Writes about one subject land in order. By default it is the key. */
  subject?: string;
  /** Another subject whose earlier writes must have landed. */
  after?: string;
  /** Nothing is lost without it, so it gets one try. */
  isOptional?: boolean;
  /** Its source can be read again, so instead of waiting it throws `StorageFull`. */
  cannotWait?: boolean;
};

export class StorageFull extends Error {}

type Write = WriteOrder & { area: Area; key: string; value: string | undefined; subject: string };

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/**
 * Storage in which a write that fails waits in memory, where reads see it, and
 * is retried. It holds up only later writes about the same subject, so a
 * failure leaves nothing of a subject on disk that a kill could not.
 */
export function createWriteQueue(disk: KeyValue, onBlockedChange: (isBlocked: boolean) => void) {
  let waiting: Write[] = [];
  let retry: ReturnType<typeof setTimeout> | undefined;

  function land({ area, key, value, isOptional = false }: Write): boolean {
    try {
      if (value === undefined) disk.remove(area, key);
      else disk.set(area, key, value);
      return true;
    } catch {
      return isOptional;
    }
  }

  function landOrWait(write: Write) {
    const isHeldUp = waiting.some(
      ({ subject }) => subject === write.subject || subject === write.after,
    );
    if (!isHeldUp && land(write)) return;
    if (write.cannotWait) throw new StorageFull();
    waiting.push(write);
  }

  function report() {
    const [wasBlocked, isBlocked] = [retry !== undefined, waiting.length > 0];
    if (isBlocked === wasBlocked) return;
    clearInterval(retry);
    retry = isBlocked ? setInterval(flush, RETRY_MS) : undefined;
    onBlockedChange(isBlocked);
  }

  function flush() {
    waiting.splice(0).forEach(landOrWait);
    report();
  }

  const isFor = (area: Area, key: string) => (write: Write) =>
    write.area === area && write.key === key;

  function enqueue(area: Area, key: string, value: string | undefined, order: WriteOrder = {}) {
    const write = { ...order, area, key, value, subject: order.subject ?? key };
    // A newer value takes the waiting one's turn, unless a removal stands between them.
    const latest = waiting.findLast(
      other => other.subject === write.subject && (other.value === undefined || other.key === key),
    );
    if (latest?.value !== undefined && value !== undefined && !order.cannotWait)
      latest.value = value;
    else landOrWait(write);
    report();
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
    /** An undefined value removes the key. */
    put: enqueue,
    /** Gives up what waits for a subject that is about to be removed. */
    drop(subject: string) {
      waiting = waiting.filter(write => write.subject !== subject);
    },
    flush,
  };
}
