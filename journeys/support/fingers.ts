// Several fingers, after JSTouchDispatcher.kt and the responder plugin: the view under the first
// becomes the responder, and any finger that lifts releases it.
import { app } from './app';

const SIDE = 100;

const boxAt = left => () => ({ left, right: left + SIDE, top: 0, bottom: SIDE });

/**
 * Lays controls of Live out side by side, with a finger for each. Gives a player of scripts, in
 * which a finger's number puts it down or lifts it, and `'3 s'` lets time pass.
 */
export function fingersOn(...targets) {
  const views = targets.map(app.one);
  const leftOf = view => views.indexOf(view) * SIDE;
  const children = views.map(view =>
    Object.assign(view.parent.instance, { getBoundingClientRect: boxAt(leftOf(view)) }),
  );
  const surface = { children, getBoundingClientRect: boxAt(0) };
  const down = new Set();
  let responder;

  const touchOf = identifier => ({
    identifier,
    pageX: leftOf(views[identifier]) + SIDE / 2,
    pageY: SIDE / 2,
    timestamp: performance.now(),
  });

  async function landOrLift(finger) {
    const lifts = down.delete(finger);
    if (!lifts) down.add(finger);
    const event = {
      ...touchOf(finger),
      changedTouches: [touchOf(finger)],
      touches: [...down].map(touchOf),
    };
    if (lifts && responder) await app.send(responder, 'onResponderRelease', event);
    if (lifts) responder = undefined;
    else if (!responder)
      await app.send((responder = views[[...down][0]]), 'onResponderGrant', event);
    await app.send('live-surface', lifts ? 'onTouchEnd' : 'onTouchStart', event, surface);
  }

  return async (...script) => {
    for (const entry of script)
      await (typeof entry === 'number' ? landOrLift(entry) : app.wait(parseFloat(entry)));
  };
}
