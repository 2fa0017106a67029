import { isOutOfSight, onForegroundChange } from '@/device/clock';

type Clock = { elapsedMs: () => number; repaint: () => void };

const clocks = new Set<Clock>();
let timer: ReturnType<typeof setTimeout> | undefined;
let stopListening: (() => void) | undefined;

function tick() {
  clearTimeout(timer);
  if (isOutOfSight()) return;
  const waitsMs = [...clocks].map(({ elapsedMs }) => 1000 - (elapsedMs() % 1000));
  if (waitsMs.length > 0) timer = setTimeout(tick, Math.min(...waitsMs));

  clocks.forEach(({ repaint }) => repaint());
}

/** Calls back whenever a second of `elapsedMs` is full. One timer serves all, so that a class's clocks turn in one render. */
export function everySecond(elapsedMs: () => number, repaint: () => void): () => void {
  const clock = { elapsedMs, repaint };
  clocks.add(clock);
  stopListening ??= onForegroundChange(tick);
  // Another clock's second may have been due just now.
  tick();
  return () => {
    clocks.delete(clock);
    if (clocks.size > 0) return;
    clearTimeout(timer);
    stopListening?.();
    stopListening = undefined;
  };
}
