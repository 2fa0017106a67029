import { openSpanOf, progressOf } from '@tracker/core/live/progress';
import { idSource } from '@tracker/core/testing/workouts';
import { createDatabase } from '../database';

/** Storage in memory. Once `writesLeft` runs out, every write throws, as on a full disk. */
export function memoryDisk(content = {}) {
  const areas = Object.fromEntries(
    ['live', 'app', 'index', 'workouts'].map(area => [
      area,
      new Map(Object.entries(content[area] ?? {})),
    ]),
  );
  const spend = () => {
    if (disk.writesLeft <= 0) throw new Error('Disk full');
    disk.writesLeft--;
  };
  const disk = {
    writesLeft: Infinity,
    get: (area, key) => areas[area].get(key),
    keys: area => [...areas[area].keys()],
    set(area, key, value) {
      spend();
      areas[area].set(key, value);
    },
    remove(area, key) {
      spend();
      areas[area].delete(key);
    },
    content: () =>
      Object.fromEntries(
        Object.entries(areas).map(([area, map]) => [area, Object.fromEntries(map)]),
      ),
  };
  return disk;
}

const newId = idSource();

/** A launch, with a note of all that it reports. */
export function launchOn(disk, options = {}) {
  const heard = { blocked: [], unreadable: [], erased: [] };
  const database = createDatabase({
    disk,
    newId,
    onBlockedChange: isBlocked => heard.blocked.push(isBlocked),
    onUnreadable: key => heard.unreadable.push(key),
    eraseAttachments: id => heard.erased.push(id),
    ...options,
  });
  let live = database.launch();
  const { sessions, workouts, trash } = database;

  function read(id) {
    const digest = workouts.list().find(other => other.id === id);
    return digest && workouts.open(digest);
  }

  return {
    ...database,
    heard,
    read,
    live: () => live,
    listed: () => workouts.list().filter(({ id }) => !trash.deletionOf(id)),
    /** Saves as the live runner does, and gives the workout if the session is over. */
    run(session) {
      if (live?.id === session.id) sessions.update(live, session, session.checkpoint);
      else sessions.begin(session);
      const progress = progressOf(session, session.checkpoint.at);
      live = openSpanOf(progress) && session;
      if (live) return undefined;
      database.complete(session, progress);
      return read(session.id);
    },
    abort() {
      if (live) database.abort(live.id);
      live = undefined;
    },
  };
}

/** A kill and a launch: only what reached the disk is left. */
export const relaunch = disk => launchOn(memoryDisk(disk.content()));
