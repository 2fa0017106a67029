// Each fixture is what a released version stored. It is never regenerated: later versions must open it.
import { hashOf } from '@tracker/core/hash';
import { leadOf, progressOf } from '@tracker/core/live/progress';
import { isOwnerAlone, OWNER_ID } from '@tracker/core/plan/people';
import { exercisesOf } from '@tracker/core/plan/routine';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { resultsInClass } from '@tracker/core/results/result';
import { bestLike } from '@tracker/core/testing/days';
import { eachResultOf } from '@tracker/core/testing/workouts';
import { loadSamples } from '@/device/heart/vault';
import { phone } from '@/device/testing/secureDevice';
import format1 from './testing/format-1.json';
import entryAndPace from './testing/format-2-entry-and-pace.json';
import goalsAndClasses from './testing/format-2-goals-and-classes.json';
import format2 from './testing/format-2.json';
import { launchOn, memoryDisk } from './testing/memoryDisk';

jest.mock('expo-crypto', () => jest.requireActual('@/device/testing/secureDevice').crypto);
jest.mock(
  'expo-secure-store',
  () => jest.requireActual('@/device/testing/secureDevice').secureStore,
);
jest.mock('expo-file-system', () => jest.requireActual('@/device/testing/secureDevice').fileSystem);

const NOW = Date.parse('2027-03-02T00:00:00Z');

const [ann, ben] = ['ann', 'ben'].map(hashOf);

function standingIn({ checkpoint, ...session }) {
  const progress = progressOf(session, checkpoint.at);
  return { ...progress, ...leadOf(progress) };
}

const launchWith = (storage, writesLeft) => {
  const disk = Object.assign(memoryDisk(storage), { writesLeft });
  return { disk, database: launchOn(disk) };
};

test('a kill or a full disk at any write of the upgrade from format 1 loses nothing', () => {
  jest.useFakeTimers({ now: NOW });
  const contentOf = ({ read, listed, live, trash, heard }) => [
    ['station', 'race', 'circuit', 'interval'].map(read),
    listed(),
    live(),
    trash.deletionOf('interval'),
    heard,
  ];
  const whole = launchWith(format1.storage, 99);
  const writes = 99 - whole.disk.writesLeft;
  expect(writes).toBeGreaterThan(10);
  for (let count = 0; count <= writes; count++) {
    const stopped = launchWith(format1.storage, count);
    const next = launchWith(stopped.disk.content(), Infinity);
    expect(contentOf(stopped.database)).toEqual(contentOf(whole.database));
    expect(contentOf(next.database)).toEqual(contentOf(whole.database));
    expect(next.disk.content()).toEqual(whole.disk.content());
  }
});

describe('format 1', () => {
  let database;
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    database = launchOn(memoryDisk(format1.storage));
  });
  afterEach(() => expect(database.heard.unreadable).toEqual([]));

  test('workouts of every mode open whole', () => {
    const [station, race, circuit, interval] = ['station', 'race', 'circuit', 'interval'].map(
      database.read,
    );
    expect(breakdownOf(station).seconds).toMatchObject({
      total: 185,
      active: 140,
      manual: 30,
      detected: 15,
    });
    expect(eachResultOf(station).map(({ splits }) => splits[0].ms)).toEqual([90_000, 100_000]);
    expect(
      breakdownOf(race)
        .splits.slice(0, 7)
        .map(({ status }) => status),
    ).toEqual(['done', 'skipped', 'done', 'skipped', 'cut', 'skipped', 'notReached']);
    expect(circuit.recorded.values).toEqual({ [`1/${ann}`]: [20], [`2/${ben}`]: [12.5] });
    expect(breakdownOf(interval).seconds).toMatchObject({ work: 40, rest: 20 });
  });

  test('the index, the trash and the bests hold', () => {
    expect(database.listed().map(({ id }) => id)).toEqual(['circuit', 'race', 'station']);
    expect(database.trash.deletionOf('interval')).toEqual({
      deletedAt: '2027-03-01T13:00:00.000Z',
    });
    expect(database.listed()).toMatchObject([
      { netMs: 75_000 },
      { reached: 3, planned: 8, people: [{ id: OWNER_ID }] },
      { netMs: 155_000, templateId: 'id-1' },
    ]);
    // It was a group's.
    expect(bestLike(database.read('station'), database.listed())).toBeUndefined();
  });

  test('templates, preferences and the live workout open whole', () => {
    const [race, frozen] = database.templates.list();
    expect([
      race.frozen,
      exercisesOf(race.routine)[3].load.value,
      frozen.frozen,
      exercisesOf(frozen.routine)[0].name,
    ]).toEqual([false, 152, true, 'Lauf 🏃']);
    expect(database.preferences.read()).toMatchObject({
      soundOn: false,
      language: 'de',
      healthPermission: 'granted',
    });
    const live = database.live();
    expect(standingIn(live)).toMatchObject({
      open: { kind: 'sheet' },
      pause: { at: 34_000 },
    });
    expect(live.typed).toEqual({ '1/Me': ['1'] });
  });

  test('a heart file opens with its key', async () => {
    phone.secrets = new Map(Object.entries(format1.secrets));
    phone.files = new Map(
      Object.entries(format1.files).map(([name, text]) => [name, Buffer.from(text, 'base64')]),
    );
    expect((await loadSamples('station')).map(({ bpm }) => bpm)).toEqual([120, 171]);
  });
});

describe('format 2', () => {
  let database;
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    database = launchOn(memoryDisk(format2.storage));
  });
  afterEach(() => expect(database.heard.unreadable).toEqual([]));

  test('workouts open with their corrections, and as they were recorded', () => {
    const [station, race, circuit] = ['station', 'race', 'circuit'].map(database.read);
    expect(database.listed().map(({ name }) => name)).toEqual(['Circuit', 'Race', 'Renamed']);
    expect(station.note).toBe('Windy');
    expect(station.correction).toMatchObject({
      startedAt: '2027-02-21T05:00:00.000Z',
      utcOffsetMin: -480,
    });
    expect(breakdownOf(station).seconds).toMatchObject({ total: 215, manual: 30, detected: 15 });
    expect(breakdownOf({ ...station, correction: undefined }).seconds.total).toBe(126_165);
    expect(eachResultOf(station).map(({ splits }) => splits[0].ms)).toEqual([100_000, 90_000]);
    expect(race).toMatchObject({ confirmedLanes: [0], routine: { division: 'proWomen' } });
    expect(circuit.recorded.values).toEqual({ '1/Me': [20], '2/Me': [12.5] });
  });

  test('the trash, a template, preferences and the live workout open whole', () => {
    expect(database.trash.deletionOf('interval')).toEqual({
      deletedAt: '2026-01-25T09:00:00.000Z',
    });
    expect(database.templates.list()).toMatchObject([{ frozen: true }]);
    expect(database.preferences.read()).toMatchObject({
      voiceOn: false,
      longPreStart: true,
      raceDivision: 'proWomen',
    });
    const live = database.live();
    expect(standingIn(live)).toMatchObject({
      origin: { at: 10_000 },
      open: { step: { round: 9 }, marks: { [ann]: 10_000 } },
      pause: { at: 210_000 },
    });
    expect(live.typed).toEqual({ [`1/${ben}`]: ['18,'] });
  });
});

test('format 2 opens with its goals, EMOMs, entered results, classes and half-built workout', () => {
  jest.useFakeTimers({ now: NOW });
  const database = launchOn(memoryDisk(goalsAndClasses.storage));
  const [goal, emom, entered, group, finishes] = [
    'goal',
    'emom',
    'entered',
    'class',
    'finishes',
  ].map(database.read);
  expect(goal.splitPlan).toMatchObject({ goalSeconds: 5100, splits: { 0: [120, 0] } });
  expect(breakdownOf(emom).seconds).toMatchObject({ work: 75, rest: 25 });
  expect([entered.isEntered, breakdownOf(entered).seconds.total]).toEqual([true, 2470]);
  expect([group, finishes].map(workout => eachResultOf(workout).map(({ ms }) => ms))).toEqual([
    [50_000, 40_000, undefined],
    [960_000, 900_000],
  ]);
  expect(resultsInClass(group)[0]).toMatchObject({
    isConfirmed: true,
    people: [{ id: ann }],
  });
  expect(resultsInClass(finishes)[1].splitPlan.goalSeconds).toBe(5100);
  expect(database.preferences.read()).toMatchObject({
    raceGoals: { '["Me"]': { seconds: 5100, ownSplits: { 0: { seconds: 120, scale: 0.5 } } } },
    people: [
      { name: 'Anna', id: ann },
      { name: 'Ben', id: ben },
    ],
    lastGroup: [ann, OWNER_ID, ben],
  });
  expect(database.forms.read('builder')).toMatchObject({
    draft: { rounds: '4,' },
    people: { gap: '30' },
    goal: { time: '1:25:00' },
  });
  const live = database.live();
  expect(standingIn(live).lanes).toMatchObject([
    { open: { step: { round: 2 } } },
    { origin: { at: 30_000 } },
    { open: { kind: 'preStart' } },
  ]);
  expect(database.heard.unreadable).toEqual([]);
});

test('format 2 opens with its half-entered result and the last group’s pace', () => {
  const database = launchOn(memoryDisk(entryAndPace.storage));
  expect(database.forms.read('entry')).toMatchObject({
    routine: { runPct: 50 },
    typed: { 'split 1': '430' },
  });
  expect(database.preferences.read().lastPace).toEqual({ gapSec: 30, isFinishOnly: true });
});

test('two people of format 1 who both went by a name of the owner keep their own splits', () => {
  jest.useFakeTimers({ now: NOW });
  const text = format1.storage.workouts['workout/station']
    .replace('"name":"Ann"', '"name":"Me"')
    .replace('"name":"Ben"', '"name":"Ich"');
  const results = eachResultOf(
    launchOn(memoryDisk({ workouts: { 'workout/station': text } })).read('station'),
  );
  expect(results.map(({ people, splits }) => [isOwnerAlone(people), splits[0].ms])).toEqual([
    [true, 90_000],
    [false, 100_000],
  ]);
});
