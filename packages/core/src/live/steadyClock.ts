type Sources = { monotonicMs: () => number; wallMs: () => number };

/**
 * Whole milliseconds that never run backwards. The monotonic source ignores a
 * changed date but stands still while a phone sleeps, so between `leave` and
 * `return` the wall clock makes up what it missed.
 */
export function createSteadyClock({ monotonicMs, wallMs }: Sources) {
  let sleptMs = 0;
  let left: { steadyMs: number; wallMs: number } | undefined;

  function now(): number {
    const monotonic = Math.round(monotonicMs());
    if (left) sleptMs = Math.max(sleptMs, left.steadyMs + (wallMs() - left.wallMs) - monotonic);
    return monotonic + sleptMs;
  }

  return {
    now,
    leave() {
      left ??= { steadyMs: now(), wallMs: wallMs() };
    },
    return() {
      now();
      left = undefined;
    },
  };
}
