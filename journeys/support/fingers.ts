// Several fingers, after JSTouchDispatcher.kt and the responder plugin: the view under the first
// becomes the responder, and any finger that lifts releases it.
import { app } from './app';

const SIDE = 100;

const boxAt = left => () => ({ left, right: left + SIDE, top: 0, bottom: SIDE });

/** Lays these controls of Live out side by side, and gives a finger for each. */
export function placeInRow(...testIds) {
  const children = testIds.map((testId, place) =>
    Object.assign(app.one(testId).parent.instance, { getBoundingClientRect: boxAt(place * SIDE) }),
  );
  const surface = { children, getBoundingClientRect: boxAt(0) };
  let down = [];
  let responder;

  function touchesFor(changedId) {
    const touchOn = testId => {
      const identifier = testIds.indexOf(testId);
      const pageX = (identifier + 0.5) * SIDE;
      return { identifier, pageX, pageY: SIDE / 2, timestamp: performance.now() };
    };
    const changed = touchOn(changedId);
    return { ...changed, changedTouches: [changed], touches: down.map(touchOn) };
  }

  return {
    async land(testId) {
      down.push(testId);
      if (!responder) await app.send((responder = down[0]), 'onResponderGrant', touchesFor(testId));
      await app.send('live-surface', 'onTouchStart', touchesFor(testId), surface);
    },
    async lift(testId) {
      down = down.filter(other => other !== testId);
      if (responder) await app.send(responder, 'onResponderRelease', touchesFor(testId));
      responder = undefined;
      await app.send('live-surface', 'onTouchEnd', touchesFor(testId), surface);
    },
  };
}
