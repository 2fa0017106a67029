import type * as phone from './dataLock';

const NAME = 'workout-data';

let isHeld = false;
let listener: phone.LockListener | undefined;
const waiting = new AbortController();

/** The lock lasts until this tab closes, or another takes it over. */
function hold(): Promise<never> {
  isHeld = true;
  listener?.onHeld();
  return new Promise(() => {});
}

function ask(options: LockOptions, onRefused?: () => void) {
  navigator.locks
    .request(NAME, options, lock => (lock ? hold() : onRefused?.()))
    .catch((error: unknown) => {
      if (!(error instanceof DOMException)) throw error;
      if (options.signal?.aborted) return;
      // What this tab has in memory is out of date from now on.
      isHeld = false;
      location.reload();
    });
}

/** Tabs share their storage, and each would write over the other's changes. */
export const dataLock: typeof phone.dataLock = {
  request(heard) {
    listener = heard;
    ask({ ifAvailable: true }, () => {
      heard.onHeldElsewhere();
      ask({ signal: waiting.signal });
    });
  },
  takeOver() {
    waiting.abort();
    ask({ steal: true });
  },
  isHeld: () => isHeld,
};
