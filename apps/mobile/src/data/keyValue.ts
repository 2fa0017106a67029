/** Separate files, so that a checkpoint never pays for the size of the history. */
export type Area = 'live' | 'app' | 'index' | 'workouts';

/** `set` and `remove` throw when storage is full. */
export type KeyValue = {
  get(area: Area, key: string): string | undefined;
  set(area: Area, key: string, value: string): void;
  remove(area: Area, key: string): void;
  keys(area: Area): string[];
};
