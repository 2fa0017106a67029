import { resultOf } from '@tracker/core/results/result';
import { corrected, START_MS } from '@tracker/core/testing/workouts';
import { diskWith } from './testing/histories';
import { launchOn, relaunch } from './testing/memoryDisk';

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

test('a digest with any one letter changed is made anew', () => {
  const disk = diskWith(1);
  const [text, sound] = [disk.get('index', 'digest/w0'), launchOn(disk).listed()];
  for (let at = 0; at < text.length; at++) {
    disk.set(
      'index',
      'digest/w0',
      text.slice(0, at) + (text[at] === '7' ? '8' : '7') + text.slice(at + 1),
    );
    expect(launchOn(disk).listed()).toEqual(sound);
  }
});

test('a stored class that waits for 9e15 ms is set aside, and launch goes on', () => {
  const disk = diskWith(2);
  const text = disk
    .get('workouts', 'workout/w0')
    .replace('"phases"', '"wait":{"ms":9e15},"phases"');
  disk.set('workouts', 'workout/w0', text);
  const { listed, heard } = launchOn(disk);
  expect([listed().length, heard.unreadable, disk.get('workouts', 'workout/w0')]).toEqual([
    1,
    ['workout/w0'],
    text,
  ]);
});

test.each([0, 1, 2, 3, 4])(
  'on full storage, a kill after %i writes leaves no digest ahead of its record',
  writes => {
    const disk = diskWith(1);
    const database = launchOn(disk);
    // Of one length, which is all that launch compares.
    const save = time =>
      database.workouts.save({
        ...corrected(database.read('w0'), { '1/e0 phase': time }),
        edits: undefined,
      });
    save('11');
    disk.writesLeft = 0;
    save('22');
    disk.writesLeft = writes;
    jest.advanceTimersByTime(2000);
    const next = relaunch(disk);
    expect(next.listed()[0].ms).toBe(resultOf(next.read('w0')).ms);
  },
);
