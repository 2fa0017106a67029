import { openSpanOf, progressOf } from '@tracker/core/live/progress';
import { withTargetsFilledIn, withTyped } from '@tracker/core/live/roundValues';
import { applyCommand, reopenSession } from '@tracker/core/live/session';
import { DAY_MS } from '@tracker/core/seconds';
import { corrected, play, routineOf, splitsScript, START_MS } from '@tracker/core/testing/workouts';
import { diskWith, finished, ids, routine } from './testing/histories';
import { launchOn, memoryDisk, relaunch } from './testing/memoryDisk';

/** What `change` leaves when the disk stops after 0, 1, 2 and so on of its writes, up to all. */
function stoppedAtEachWrite(prepare, change) {
  function attempt(writesLeft) {
    const disk = diskWith(2);
    const database = launchOn(disk);
    const prepared = prepare(database);
    disk.writesLeft = writesLeft;
    change(database, prepared);
    return { disk, database, prepared };
  }
  return Array.from({ length: 100 - attempt(99).disk.writesLeft }, (_, count) => attempt(count));
}

/** Refuses the writes whose key matches. */
function withoutRoomFor(disk, pattern) {
  const { set } = disk;
  disk.set = (area, key, value) => (pattern.test(key) ? JSON.parse('full') : set(area, key, value));
  return disk;
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

describe('a completion', () => {
  const attempts = () =>
    stoppedAtEachWrite(
      database => {
        const options = {
          templateId: database.templates.create(routine).id,
          wallMs: START_MS + DAY_MS,
        };
        database.run(play(routine, [10, 'next'], { id: 'new', ...options }).session);
        return options;
      },
      (database, options) => database.run(finished('new', options)),
    );

  test('killed at any write leaves exactly one copy, and never an editable template', () => {
    const outcomes = attempts().map(({ disk, prepared }) => {
      const next = relaunch(disk);
      return [
        ids(next),
        next.live()?.id,
        next.templates.update(prepared.templateId, routine, next.live()),
      ];
    });
    expect(outcomes).toEqual([
      [['w1', 'w0'], 'new', 'live'],
      ...Array(8).fill([['new', 'w1', 'w0'], undefined, 'frozen']),
    ]);
  });

  test('failing at any write stays in memory and is retried until it is saved', () => {
    for (const { disk, database } of attempts().slice(0, -1)) {
      jest.advanceTimersByTime(10_000);
      expect([database.listed()[0].ms, database.heard.blocked]).toEqual([30_000, [true]]);
      disk.writesLeft = Infinity;
      jest.advanceTimersByTime(2000);
      expect([database.heard.blocked, disk.keys('live')]).toEqual([[true, false], []]);
      expect(ids(relaunch(disk))).toEqual(['new', 'w1', 'w0']);
    }
  });
});

test('a correction killed at any write leaves the old or the new workout, listed as it is', () => {
  // The new record is as long as the old one, so only the order of the writes can tell them apart.
  const outcomes = stoppedAtEachWrite(
    ({ workouts, read }) => workouts.save(corrected(read('w0'), { '1/e1 phase': '30' })),
    ({ workouts, read }) => workouts.save(corrected(read('w0'), { '1/e1 phase': '40' })),
  ).map(({ disk }) => {
    const next = relaunch(disk);
    return [ids(next), next.listed()[1].ms, next.read('w0').correction.lanes[0].phases[1].ms];
  });
  const [before, after] = [
    [['w1', 'w0'], 40_000, 30_000],
    [['w1', 'w0'], 50_000, 40_000],
  ];
  expect(outcomes).toEqual([before, before, after, after]);
});

test('a reopening killed at any write leaves the workout completed or live, with its template frozen', () => {
  const outcomes = stoppedAtEachWrite(
    database => {
      const session = finished('new', {
        templateId: database.templates.create(routine).id,
        wallMs: START_MS + DAY_MS,
      });
      database.run(session);
      return session;
    },
    (database, session) => database.reopen(reopenSession(session, 30_000)),
  ).map(({ disk }) => {
    const next = relaunch(disk);
    const step = next.live() && openSpanOf(progressOf(next.live(), 30_000)).step.index;
    return [ids(next), step, next.templates.list()[0].frozen];
  });
  expect(outcomes).toEqual([
    [['new', 'w1', 'w0'], undefined, true],
    ...Array(3).fill([['w1', 'w0'], 1, true]),
  ]);
});

describe('a live workout', () => {
  test('comes back as it was after each of many taps and keys', () => {
    const disk = memoryDisk();
    const database = launchOn(disk);
    let { session } = play(routineOf('circuit', ['A', 'B'], { rounds: 20 }), []);
    database.run(session);
    for (let tap = 1; tap < 60; tap++) {
      const at = tap * 1000;
      session = applyCommand(session, { type: tap % 5 ? 'next' : 'undo' }, at);
      session = withTyped(
        session,
        { round: 1 + (tap % 3), participantId: 'Me', column: tap % 2 },
        String(tap),
      );
      session = { ...session, checkpoint: { at, wallMs: START_MS + at, driftMs: 0 } };
      database.run(session);
      expect(relaunch(disk).live()).toEqual(session);
    }
  });

  test('of the largest size takes small writes, and fits a browser when it is complete', () => {
    const exercises = Array.from({ length: 100 }, (_, index) => ({
      id: crypto.randomUUID(),
      name: `Exercise ${index}`,
      target: { value: 99_999.99, unit: 'reps' },
    }));
    const participants = [...'ABCDEFGHIJKL'].map(name => ({ id: crypto.randomUUID(), name }));
    const largest = routineOf('circuit', exercises, { rounds: 20 });
    let { session } = play(largest, splitsScript(Array(2019).fill(30)), { participants });
    for (let round = 1; round <= 20; round++) session = withTargetsFilledIn(session, round);
    const disk = memoryDisk();
    const database = launchOn(disk);
    database.run(session);
    const set = jest.spyOn(disk, 'set');
    const sizes = () => set.mock.calls.map(([, , text]) => text.length);

    session = withTyped(session, { round: 20, participantId: participants[0].id, column: 0 }, '7');
    database.run(session);
    expect(Math.max(...sizes())).toBeLessThan(1500);
    database.run(applyCommand(session, { type: 'finish' }, session.checkpoint.at));
    expect(Math.max(...sizes())).toBeLessThan(500_000);
    expect(
      relaunch(disk).read('w').recorded.values[`20/${participants[0].id}`].slice(0, 2),
    ).toEqual([7, 99_999.99]);
  });

  test('that cannot be saved and is aborted leaves nothing waiting', () => {
    const disk = withoutRoomFor(memoryDisk(), /^session/);
    const database = launchOn(disk);
    database.run(play(routine, [10, 'next']).session);
    database.abort();
    expect([database.heard.blocked, disk.keys('live')]).toEqual([[true, false], []]);
  });
});

test('a write that cannot fit holds up no other, also after a relaunch', () => {
  const first = withoutRoomFor(diskWith(2), /^workout\/big/);
  const before = launchOn(first);
  before.trash.add('w0', START_MS);
  before.run(finished('big'));
  const second = withoutRoomFor(memoryDisk(first.content()), /^workout\/big/);
  const database = launchOn(second);
  database.trash.restore('w0');
  database.run(finished('small', { wallMs: START_MS + DAY_MS }));
  jest.setSystemTime(START_MS + 40 * DAY_MS);
  expect(database.heard.blocked).toEqual([true]);
  expect(ids(relaunch(second)).sort()).toEqual(['big', 'small', 'w0', 'w1']);
});

describe('the index', () => {
  test('lets launch decode no workout, and a save write the same whatever the history', () => {
    const touched = count => {
      const disk = diskWith(count);
      const [parse, set] = [jest.spyOn(JSON, 'parse'), jest.spyOn(disk, 'set')];
      launchOn(disk).run(finished('new'));
      const decoded = parse.mock.calls.filter(([text]) => text.includes('"recorded"'));
      parse.mockRestore();
      return [decoded.length, set.mock.calls.length];
    };
    expect([touched(3), touched(200)]).toEqual([
      [0, 3],
      [0, 3],
    ]);
  });

  test.each([
    ['lost', () => ({})],
    ['damaged', index => ({ ...index, 'digest/w2': '{"ver', 'digest/w1': 'null' })],
    [
      'mixed up',
      index => ({ ...index, 'digest/w0': index['digest/w1'], 'digest/gone': index['digest/w0'] }),
    ],
    [
      'of another version',
      index => ({ ...index, 'digest/w0': '{"version":1,"digest":{"id":"w0"}}' }),
    ],
  ])('is rebuilt from the records when it is %s', (_, damage) => {
    const content = diskWith(3).content();
    const disk = memoryDisk({ ...content, index: damage(content.index) });
    expect(ids(launchOn(disk))).toEqual(['w2', 'w1', 'w0']);
    expect(disk.content().index).toEqual(content.index);
  });

  test('puts a back-dated workout in its place, at once and after a restart', () => {
    const disk = diskWith(40);
    const database = launchOn(disk);
    database.workouts.save(corrected(database.read('w39'), { date: '2026-01-01', name: 'Old' }));
    for (const listed of [database.listed(), relaunch(disk).listed()])
      expect([listed.length, listed[0].id, listed.at(-1).name]).toEqual([40, 'w38', 'Old']);
  });

  test('drops and reports a damaged record: at launch, or when it is opened if its length is unchanged', () => {
    const content = diskWith(3).content();
    content.workouts['workout/w0'] = content.workouts['workout/w0'].slice(0, 99);
    content.workouts['workout/w1'] = content.workouts['workout/w1'].replace('phases', 'phasex');
    const database = launchOn(memoryDisk(content));
    expect([ids(database), database.heard.unreadable]).toEqual([['w2', 'w1'], ['workout/w0']]);
    expect([database.read('w1'), ids(database), database.heard.unreadable[1]]).toEqual([
      undefined,
      ['w2'],
      'workout/w1',
    ]);
  });
});

test.each(['{"version":1,"da', '{"version":1,"data":7}', '{"version":99,"data":{}}', 'null'])(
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
    database.run(finished('new', { wallMs: START_MS + DAY_MS }));

    expect([ids(database), database.templates.list(), database.preferences.read().soundOn]).toEqual(
      [['new', 'w1', 'w0'], [], true],
    );
    expect(new Set(database.heard.unreadable)).toEqual(new Set(Object.values(strange).flat()));
    Object.entries(strange).forEach(([area, keys]) =>
      keys.forEach(key => expect(disk.get(area, key)).toBe(text)),
    );
    database.preferences.write(database.preferences.read());
    expect(disk.get('app', `kept/preferences/all/${START_MS}`)).toBe(text);
  },
);

test('preferences that lack a choice, or hold a damaged one, keep the others', () => {
  const stored = '{"version":1,"data":{"soundOn":false,"language":"de","usedExercises":7}}';
  expect(
    launchOn(memoryDisk({ app: { 'preferences/all': stored } })).preferences.read(),
  ).toMatchObject({
    soundOn: false,
    voiceOn: true,
    longPreStart: false,
    language: 'de',
    heartRateEnabled: false,
    healthPermission: 'notAsked',
    usedExercises: [],
    raceStations: [],
  });
});
