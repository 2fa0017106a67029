import { DAY_MS } from '@tracker/core/seconds';
import { START_MS } from '@tracker/core/testing/workouts';
import { diskWith, finished, ids } from './testing/histories';
import { launchOn, memoryDisk, relaunch } from './testing/memoryDisk';

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

describe('the trash', () => {
  function trashed(daysOff = 0) {
    const disk = diskWith(3);
    jest.setSystemTime(START_MS + daysOff * DAY_MS);
    launchOn(disk).trash.add('w1', Date.now());
    return disk;
  }

  function launchOnDay(day, disk, options) {
    jest.setSystemTime(START_MS + day * DAY_MS);
    return launchOn(disk, options);
  }

  test.each([29, -400])('keeps a workout %i days later, to be restored', days => {
    const disk = trashed();
    const database = launchOnDay(days, disk);
    expect(ids(database)).toEqual(['w2', 'w0']);
    database.trash.restore('w1');
    expect(ids(relaunch(disk))).toEqual(['w2', 'w1', 'w0']);
  });

  test('gives a workout that was deleted while the date was a year behind 30 days from its start', () => {
    const disk = trashed(-365);
    expect([0, 29, 31].map(day => launchOnDay(day, disk).heard.erased)).toEqual([[], [], ['w1']]);
  });

  test('purges a workout each time that the date is set 31 days ahead', () => {
    const disk = diskWith(3);
    for (const id of ['w0', 'w1', 'w2']) {
      launchOnDay(0, disk).trash.add(id, Date.now());
      expect(launchOnDay(31, disk).heard.erased).toEqual([id]);
    }
  });

  test.each([0, 1, 2, 3, 4, 5, Infinity])(
    'purges everything of it after 31 days, also when killed after %d writes',
    writesLeft => {
      const killed = Object.assign(trashed(), { writesLeft });
      expect(launchOnDay(31, killed).heard.erased).toEqual(['w1']);
      const disk = memoryDisk(killed.content());
      expect(launchOn(disk).workouts.list()).toHaveLength(2);
      expect(JSON.stringify(disk.content())).not.toMatch(/w1\b/);
    },
  );

  test('keeps a workout whose heart file cannot be removed, for a later launch', () => {
    const disk = trashed();
    launchOnDay(31, disk, { eraseAttachments: () => JSON.parse('busy') });
    expect(launchOn(disk).heard.erased).toEqual(['w1']);
  });

  test('can be emptied to make room for a save that is waiting', () => {
    const disk = trashed();
    const { set } = disk;
    disk.set = (...write) =>
      disk.get('workouts', 'workout/w1') ? JSON.parse('full') : set(...write);
    const database = launchOn(disk);
    database.run(finished('new'));
    database.purge(['w1']);
    expect(database.heard.blocked).toEqual([true, false]);
    expect(ids(relaunch(disk))).toContain('new');
  });
});
