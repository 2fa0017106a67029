import type { Checkpoint } from '../formats/schemas';
import { MINUTE_MS } from '../seconds';

type Sources = { monotonicMs: () => number; wallMs: () => number };

type Stamp = Omit<Checkpoint, 'at'>;

/** Less than this is the network's fine tuning, which nobody sets right again. */
const LEAST_SETBACK_MS = 5 * MINUTE_MS;

/** Whether a jump forward undoes a date that was set back. A date is set by hand to the minute. */
function undoesSetback(jumpMs: number, setbackMs: number): boolean {
  return (
    setbackMs >= LEAST_SETBACK_MS && jumpMs > setbackMs - MINUTE_MS && jumpMs < setbackMs * 1.25
  );
}

/**
 * Whole milliseconds. The monotonic source ignores a changed date but stands still while a phone
 * sleeps, so from `leave` to `return` the wall clock makes up what it missed. It runs backwards only
 * there, when a date that was taken for sleep is put right, and never past `keep`.
 */
export function createSteadyClock({ monotonicMs, wallMs }: Sources) {
  const monotonic = () => Math.round(monotonicMs());
  /** It changes only with sleep and with the date. */
  const wallOffset = () => wallMs() - monotonic();
  let settledOffset = wallOffset();
  let sleptMs = 0;
  /** The part of it that may yet turn out to be a date set ahead. */
  let unsureMs = 0;
  /** How far the date is known to have been moved. */
  let driftMs = 0;
  let isAway = false;

  /** How much of a jump of the wall clock, unseen by the app, was time passing. */
  function timePassedIn(jumpMs: number): number {
    const passedMs = Math.max(0, undoesSetback(jumpMs, -driftMs) ? jumpMs + driftMs : jumpMs);
    driftMs += jumpMs - passedMs;
    return passedMs;
  }

  function settle(jumpMs = wallOffset() - settledOffset) {
    settledOffset += jumpMs;
    if (!isAway) return void (driftMs += jumpMs);
    const undoneMs = jumpMs <= -LEAST_SETBACK_MS ? Math.min(unsureMs, -jumpMs) : 0;
    const addedMs = timePassedIn(jumpMs + undoneMs) - undoneMs;
    sleptMs += addedMs;
    unsureMs += addedMs;
  }

  /** A small step back is left to cancel out, or the two sources' jitter would add up with every reading. */
  function addSleep() {
    const jumpMs = wallOffset() - settledOffset;
    if (jumpMs > 0 || jumpMs <= -LEAST_SETBACK_MS) settle(jumpMs);
  }

  return {
    now() {
      if (isAway) addSleep();
      return monotonic() + sleptMs;
    },
    /** Something has been timed by the clock as it stands. */
    keep() {
      unsureMs = 0;
    },
    leave() {
      if (!isAway) settle();
      isAway = true;
    },
    return() {
      settle();
      isAway = false;
      unsureMs = 0;
    },
    /** The wall time of `now`, to be stored. */
    stamp(): Stamp {
      if (!isAway) settle();
      return { wallMs: monotonic() + settledOffset, driftMs };
    },
    /** The time since an earlier launch took this stamp. */
    since(stamp: Stamp): number {
      driftMs = stamp.driftMs;
      settledOffset = wallOffset();
      return timePassedIn(wallMs() - stamp.wallMs);
    },
  };
}
