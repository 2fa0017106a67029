import { play, routineOf, splitsScript, START_MS } from '@tracker/core/src/testing';
import { launchOn, memoryDisk, relaunch } from './testing/memoryDisk';

const DAY_MS = 86_400_000;
const routine = routineOf('station', ['A', 'B']);
const finished = (id, options) => play(routine, splitsScript([10, 20]), { id, ...options }).session;
const ids = digests => digests.map(({ id }) => id);

function diskWith(count) {
  const disk = memoryDisk();
  const database = launchOn(disk);
  for (let index = 0; index < count; index++)
    database.saveSession(finished(`w${index}`, { wallMs: START_MS + index * 60_000 }));
  return disk;
}
const newestFirst = count => Array.from({ length: count }, (_, index) => `w${count - 1 - index}`);

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

// 25 stored workouts make the completion open a new page of the index.
describe.each([0, 25])('a completion after %i workouts', stored => {
  function completeWith(writesLeft) {
    const disk = diskWith(stored);
    const database = launchOn(disk);
    const options = {
      templateId: database.templates.create(routine).id,
      wallMs: START_MS + DAY_MS,
    };
    database.saveSession(play(routine, [10, 'next'], { id: 'new', ...options }).session);
    disk.writesLeft = writesLeft;
    database.saveSession(finished('new', options));
    return { disk, database, templateId: options.templateId };
  }
  const writes = 99 - completeWith(99).disk.writesLeft;
  const failures = Array.from({ length: writes }, (_, count) => count);

  test.each(failures)(
    'killed after %i writes leaves exactly one copy, and never an editable template',
    count => {
      const { disk, templateId } = completeWith(count);
      const next = relaunch(disk);
      const isCompleted = count > 0;
      expect(ids(next.listAll())).toEqual([
        ...(isCompleted ? ['new'] : []),
        ...newestFirst(stored),
      ]);
      expect(next.liveSession()?.id).toBe(isCompleted ? undefined : 'new');
      expect(next.templates.update(templateId, routine)).toBe(isCompleted ? 'frozen' : 'live');
    },
  );

  test.each(failures)(
    'failing after %i writes stays in memory and is retried until it is saved',
    count => {
      const { disk, database } = completeWith(count);
      jest.advanceTimersByTime(10_000);
      expect(database.workouts.read('new').endedAt).toBe('2027-03-02T09:00:30.000Z');
      expect(database.heard.blocked).toEqual([true]);
      disk.writesLeft = Infinity;
      jest.advanceTimersByTime(2000);
      expect(database.heard.blocked).toEqual([true, false]);
      expect(disk.keys('live')).toEqual([]);
      expect(ids(relaunch(disk).listAll())).toEqual(['new', ...newestFirst(stored)]);
    },
  );
});

describe('the index', () => {
  test('lets launch and save touch the same few records whatever the history', () => {
    const touched = count => {
      const disk = diskWith(count);
      const spies = [jest.spyOn(disk, 'get'), jest.spyOn(disk, 'set'), jest.spyOn(disk, 'keys')];
      const database = launchOn(disk);
      database.workouts.list();
      database.saveSession(finished('new'));
      return spies.map(spy => spy.mock.calls.length);
    };
    expect(touched(510)).toEqual(touched(10));
  });

  test.each([
    ['lost', () => ({})],
    ['damaged in its last page', index => ({ ...index, 'page/2': '{"ver' })],
    ['damaged in an old page', index => ({ ...index, 'page/0': '' })],
    ['doubled', index => ({ ...index, 'page/0': index['page/1'] })],
    ['without its head', index => ({ ...index, 'head/pages': 'null' })],
  ])('is rebuilt from the records when it is %s', (_, damage) => {
    const content = diskWith(60).content();
    const disk = memoryDisk({ ...content, index: damage(content.index) });
    expect(ids(launchOn(disk).listAll())).toEqual(newestFirst(60));
    expect(disk.content()).toEqual(content);
  });

  test('shows the latest workouts at launch even when its last page is damaged', () => {
    const content = diskWith(60).content();
    const database = launchOn(
      memoryDisk({ ...content, index: { ...content.index, 'page/2': '' } }),
    );
    expect(ids(database.workouts.list()).slice(0, 3)).toEqual(['w59', 'w58', 'w57']);
  });
});

test.each(['{"version":1,"da', '{"version":1,"data":{"id":7}}', '{"version":2,"data":{}}', 'null'])(
  '%s is kept untouched and reported, and launch goes on',
  text => {
    const content = diskWith(2).content();
    const strange = {
      live: ['session/x'],
      workouts: ['workout/x'],
      app: ['template/x', 'trash/w0', 'preferences/all'],
    };
    Object.entries(strange).forEach(([area, keys]) =>
      keys.forEach(key => (content[area][key] = text)),
    );
    const disk = memoryDisk(content);
    const database = launchOn(disk);
    database.saveSession(finished('new', { wallMs: START_MS + DAY_MS }));

    expect([
      ids(database.listAll()),
      database.templates.list(),
      database.preferences.read().soundOn,
    ]).toEqual([['new', 'w1', 'w0'], [], true]);
    expect(new Set(database.heard.unreadable)).toEqual(new Set(Object.values(strange).flat()));
    Object.entries(strange).forEach(([area, keys]) =>
      keys.forEach(key => expect(disk.get(area, key)).toBe(text)),
    );
    database.preferences.write(database.preferences.read());
    expect(disk.get('app', `kept/preferences/all/${START_MS}`)).toBe(text);
  },
);

describe('the trash', () => {
  function trashed() {
    const disk = diskWith(30);
    launchOn(disk).workouts.moveToTrash('w1', new Date().toISOString());
    return disk;
  }

  test.each([29, -400])('keeps a workout %i days later, to be restored', days => {
    const disk = trashed();
    jest.setSystemTime(START_MS + days * DAY_MS);
    const database = launchOn(disk);
    expect(ids(database.listAll())).not.toContain('w1');
    database.workouts.restore('w1');
    expect(ids(relaunch(disk).listAll())).toEqual(newestFirst(30));
  });

  test.each([0, 1, 2, Infinity])(
    'purges everything of it after 31 days, also when killed after %d writes',
    writesLeft => {
      const killed = trashed();
      jest.setSystemTime(START_MS + 31 * DAY_MS);
      killed.writesLeft = writesLeft;
      expect(launchOn(killed).heard.erased).toEqual(['w1']);
      const disk = memoryDisk(killed.content());
      expect(launchOn(disk).listAll()).toHaveLength(29);
      expect(JSON.stringify(disk.content())).not.toMatch(/w1\b/);
    },
  );

  test('keeps a workout whose heart file cannot be removed, for a later launch', () => {
    const disk = trashed();
    jest.setSystemTime(START_MS + 31 * DAY_MS);
    launchOn(disk, { eraseAttachments: () => JSON.parse('busy') });
    expect(launchOn(disk).heard.erased).toEqual(['w1']);
  });

  test('can be emptied to make room for a save that is waiting', () => {
    const disk = trashed();
    const { set } = disk;
    disk.set = (...write) =>
      disk.get('workouts', 'workout/w1') ? JSON.parse('full') : set(...write);
    const database = launchOn(disk);
    database.saveSession(finished('new'));
    database.workouts.purge(['w1']);
    expect(database.heard.blocked).toEqual([true, false]);
    expect(ids(relaunch(disk).listAll())).toContain('new');
  });
});
