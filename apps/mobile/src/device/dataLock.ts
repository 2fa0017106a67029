export type LockListener = { onHeld: () => void; onHeldElsewhere: () => void };

/** A phone runs one copy of the app, so the data is always its own. */
export const dataLock = {
  request: ({ onHeld }: LockListener) => onHeld(),
  takeOver() {},
  isHeld: (): boolean => true,
};
