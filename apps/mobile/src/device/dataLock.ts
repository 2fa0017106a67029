export type LockListener = { onHeld: () => void; onHeldElsewhere: () => void };

/** A phone runs one copy of the app, so the data is always its own. */
export const dataLock = {
  request: ({ onHeld }: LockListener) => onHeld(),
  /** False while the holder has something unsaved. */
  takeOver: () => Promise.resolve(true),
  noteUnsaved(_hasUnsaved: boolean) {},
  isHeld: (): boolean => true,
};
