import type { Beep, createBeeper } from './beeper';

export type { Beep };

let beeper: ReturnType<typeof createBeeper> | undefined;

/** Loads the sounds ahead of the first beep, and off the launch path. */
export function prepareBeeps() {
  beeper ??= import('./beeper').then(module => module.createBeeper());
  beeper.catch(() => (beeper = undefined));
  return beeper;
}

export function playBeep(beep: Beep) {
  prepareBeeps().then(
    play => play(beep),
    () => {},
  );
}
