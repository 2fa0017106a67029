import { bestEffort } from '../bestEffort';
import { createBeeper } from './beeper';
import type { Beep, Beeper } from './beeps';

/** A beep that has waited longer than this for the sounds to load would mislead. */
const LONGEST_WAIT_MS = 500;

let loading: Promise<Beeper | undefined> | undefined;

/** Loads the sounds ahead of the first beep. After a failure, the next beep tries again. */
export function prepareBeeps() {
  loading ??= bestEffort(() => createBeeper()).then(beeper => {
    if (!beeper) loading = undefined;
    return beeper;
  });
  return loading;
}

export function playBeep(beep: Beep) {
  const askedAt = performance.now();
  void bestEffort(async () => {
    const beeper = await prepareBeeps();
    if (performance.now() - askedAt <= LONGEST_WAIT_MS) await beeper?.[beep]();
  });
}
