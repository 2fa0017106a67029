import { backupRecord, backupText } from '@tracker/core/exchange/backupFile';
import { DAY_MS } from '@tracker/core/seconds';
import { resultOfWork } from '@tracker/core/testing/exchange';
import { corrected, play, START_MS } from '@tracker/core/testing/workouts';
import { exportBackup } from './exports';
import { backupOf, contentOf, restoreInto } from './testing/backups';
import { diskWith, finished, ids, routine } from './testing/histories';
import { launchOn, memoryDisk, relaunch } from './testing/memoryDisk';

beforeEach(() => jest.useFakeTimers({ now: START_MS + DAY_MS }));

const phoneWith = count => launchOn(diskWith(count));
const rename = (database, id, name) =>
  database.workouts.save(corrected(database.read(id), { name }));
const names = database => database.listed().map(({ name }) => name);

test('it adds what is missing and deletes nothing; a trial counts the same and writes nothing', () => {
  const disk = diskWith(1);
  const here = launchOn(disk);
  here.run(finished('own'));
  const [file, before] = [backupOf(phoneWith(3)), disk.content()];
  const trial = restoreInto(here, file, { isTrial: true });
  expect(disk.content()).toEqual(before);
  expect(trial.workouts).toMatchObject({ new: 2, kept: 1 });
  expect(restoreInto(here, file)).toEqual(trial);
  expect(ids(here)).toEqual(['w2', 'w1', 'w0', 'own']);
});

test('someone renamed on the old phone and typed in on the new one is one person', () => {
  const [here, there] = [
    { id: 'anna', name: 'Anna' },
    { id: 'ana', name: 'anna' },
  ].map((person, index) => {
    const database = phoneWith(0);
    database.preferences.write({ ...database.preferences.read(), people: [person] });
    database.run(finished(`w${index}`, { participants: [person] }));
    return database;
  });
  restoreInto(here, backupOf(there));
  expect(here.listed().map(({ peopleKey }) => peopleKey)).toEqual(['["anna"]', '["anna"]']);
  expect(restoreInto(here, backupOf(there)).workouts).toMatchObject({ new: 0, newer: 0, kept: 1 });
});

test('where both changed the same thing, this phone’s stays unless the file’s is chosen', () => {
  const [here, there] = [phoneWith(2), phoneWith(2)];
  rename(there, 'w1', 'Only there');
  rename(there, 'w0', 'There');
  rename(here, 'w0', 'Here');
  expect(restoreInto(here, backupOf(there))).toMatchObject({
    workouts: { newer: 1, kept: 1 },
    conflicts: ['Here'],
  });
  expect(names(here)).toEqual(['Only there', 'Here']);
  restoreInto(here, backupOf(there), { prefersCopy: true });
  expect(names(here)).toEqual(['Only there', 'There']);
});

test.each([0, 1, 2, 3])('a kill after %i writes leaves no old name in the lists', writes => {
  const disk = diskWith(1);
  const [here, there] = [launchOn(disk), phoneWith(1)];
  // Of one length, which is all that launch compares.
  rename(here, 'w0', 'Old');
  restoreInto(there, backupOf(here));
  rename(there, 'w0', 'New');
  disk.writesLeft = writes;
  restoreInto(here, backupOf(there));
  const next = relaunch(disk);
  expect(names(next)).toEqual([next.read('w0').correction.name]);
});

test('a workout that is here stays on its side of the trash', () => {
  const [here, there] = [phoneWith(2), phoneWith(2)];
  rename(there, 'w0', 'Newer');
  there.trash.add('w0', Date.now());
  here.trash.add('w1', Date.now());
  expect(restoreInto(here, backupOf(there))).toMatchObject({ intoTrash: 0, leftInTrash: 1 });
  expect(ids(here)).toEqual(['w0']);
});

test('trash arrives with its days, and what has run out of them is left out and counted', () => {
  const there = phoneWith(3);
  there.trash.add('w0', Date.now());
  there.trash.add('w1', Date.now() + 10 * DAY_MS);
  const file = backupOf(there);
  jest.advanceTimersByTime(31 * DAY_MS);
  const disk = memoryDisk();
  expect(restoreInto(launchOn(disk), file)).toMatchObject({
    workouts: { new: 2, expired: 1 },
    intoTrash: 1,
  });
  expect(contentOf(relaunch(disk))).toMatchObject({
    digests: [{ id: 'w2' }, { id: 'w1' }],
    deletions: [undefined, there.trash.deletionOf('w1')],
  });
});

test('a trash date that a kill left behind does not take the restored workout with it', () => {
  const disk = memoryDisk();
  launchOn(disk).trash.add('w0', Date.now());
  restoreInto(launchOn(disk), backupOf(phoneWith(1)));
  expect(ids(relaunch(disk))).toEqual(['w0']);
});

test('a live workout is in no backup, and goes on although the file has it completed', () => {
  const disk = diskWith(1);
  const here = launchOn(disk);
  const file = backupOf(here);
  const { session } = play(routine, [10, 'next', 5], { id: 'w0' });
  here.reopen(session);
  const live = () => session;
  expect(backupOf(here)).not.toContain('w0');
  const before = disk.content();
  expect(restoreInto(here, file, { live }).workouts).toMatchObject({ new: 0, kept: 1 });
  expect(disk.content()).toEqual(before);
});

test('a damaged workout is repaired and kept aside; one in a newer format is left alone', () => {
  const disk = diskWith(2);
  const file = backupOf(launchOn(disk));
  const newer = '{"version":99,"data":{}}';
  disk.set('workouts', 'workout/w0', '{"version":2,"da');
  disk.set('workouts', 'workout/w1', newer);
  const here = launchOn(disk);
  expect(resultOfWork(exportBackup(here, 0))).toMatchObject({ leftOut: 2 });
  expect(restoreInto(here, file).workouts).toMatchObject({ repaired: 1, kept: 1 });
  expect(ids(relaunch(disk))).toEqual(['w0']);
  expect(Object.values(disk.content().workouts)).toEqual(
    expect.arrayContaining(['{"version":2,"da', newer]),
  );
});

test('on full storage a backup holds what still waits to be saved', () => {
  const disk = diskWith(1);
  const here = launchOn(disk);
  disk.writesLeft = 0;
  here.run(finished('waiting'));
  const other = launchOn(memoryDisk());
  restoreInto(other, backupOf(here));
  expect(ids(other).sort()).toEqual(['w0', 'waiting']);
});

test('settings can be left as they are', () => {
  const file = backupText([backupRecord('preferences', 'all', { soundOn: false })], 0);
  const here = launchOn(memoryDisk());
  restoreInto(here, file, { keepsPreferences: true });
  expect(here.preferences.read().soundOn).toBe(true);
  expect(restoreInto(here, file).preferences).toEqual(['soundOn']);
  expect(here.preferences.read().soundOn).toBe(false);
});

test('a restore makes one write for the people, two a workout, and never lists the storage', () => {
  const disk = memoryDisk();
  const here = launchOn(disk);
  const [set, keys] = [jest.spyOn(disk, 'set'), jest.spyOn(disk, 'keys')];
  restoreInto(here, backupOf(phoneWith(50)));
  expect([set.mock.calls.length, keys.mock.calls.length]).toEqual([101, 0]);
});
