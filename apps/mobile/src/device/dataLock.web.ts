import type * as phone from './dataLock';

const NAME = 'workout-data';
/** Held as a sign to other tabs, since full storage could not carry one. */
const UNSAVED = 'workout-data-unsaved';

let isHeld = false;
let listener: phone.LockListener | undefined;
let releaseUnsaved: (() => void) | undefined;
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
  async takeOver() {
    if ((await navigator.locks.query()).held?.some(({ name }) => name === UNSAVED)) return false;
    waiting.abort();
    ask({ steal: true });
    return true;
  },
  noteUnsaved(hasUnsaved) {
    releaseUnsaved?.();
    if (!hasUnsaved) return;
    const saved = new Promise<void>(resolve => (releaseUnsaved = resolve));
    void navigator.locks.request(UNSAVED, () => saved);
  },
  isHeld: () => isHeld,
};
