import type { Beep } from './beeper';

let play: ((beep: Beep) => void) | undefined;
let loading: Promise<unknown> | undefined;

/** Loads the sounds ahead of the first beep, and off the launch path. Without them the workout runs silently. */
export function prepareBeeps() {
  loading ??= import('./beeper')
    .then(async ({ createBeeper }) => (play = await createBeeper()))
    .catch(() => (loading = undefined));
  return loading;
}

/** At once if the sounds are loaded, so that the beep does not wait for the screen to redraw. */
export function playBeep(beep: Beep) {
  if (play) play(beep);
  else void prepareBeeps().then(() => play?.(beep));
}
