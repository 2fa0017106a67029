import { play, routineOf, splitsScript, START_MS } from '@tracker/core/testing/workouts';
import { launchOn, memoryDisk } from './memoryDisk';

export const routine = routineOf('station', ['A', 'B']);
export const finished = (id, options) =>
  play(routine, splitsScript([10, 20]), { id, ...options }).session;
export const ids = database => database.listed().map(({ id }) => id);

/** Workouts w0, w1 and so on, a minute apart. */
export function diskWith(count) {
  const disk = memoryDisk();
  const database = launchOn(disk);
  for (let index = 0; index < count; index++)
    database.run(finished(`w${index}`, { wallMs: START_MS + index * 60_000 }));
  return disk;
}
