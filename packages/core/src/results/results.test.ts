import { daysLeft, isExpired } from '../record/trash';
import { DAY_MS, formatDifference, formatSeconds } from '../seconds';
import { compared, onDay, raceOn, two } from '../testing/days';
import { routineOf, splitsScript, START_MS } from '../testing/workouts';
import { raceCombinations } from './compare';
import { digestOf } from './digest';
import { distributionOf } from './distribution';
import { resultOf } from './result';

test('times read m:ss, and h:mm:ss from one hour', () => {
  expect([0, 59, 600, 3599, 3600, 36_061].map(formatSeconds)).toEqual([
    '0:00',
    '0:59',
    '10:00',
    '59:59',
    '1:00:00',
    '10:01:01',
  ]);
  expect([-61, 0, 5].map(formatDifference)).toEqual(['−1:01', '±0:00', '+0:05']);
});

describe('a comparison', () => {
  test('refuses too few, too many, mixed modes and mixed percentages', () => {
    const race = raceOn(1, 100, 100);
    const sets = [
      [race],
      Array(6).fill(race),
      [race, onDay(2, two, splitsScript([1, 1]))],
      [race, raceOn(2, 100, 50)],
      [raceOn(1, 50, 100), raceOn(2, 100, 50)],
    ];
    expect(sets.map(set => compared(set).refusal)).toEqual([
      'count',
      'count',
      'modes',
      'scalings',
      'scalings',
    ]);
  });

  test('matches exercises by name and occurrence, with a gap where one is missing', () => {
    const older = onDay(
      1,
      routineOf('station', ['Run', 'Wall balls', 'Run']),
      splitsScript([60, 40, 70]),
    );
    const newer = onDay(
      2,
      routineOf('station', ['WALL  BALLS', 'run', 'Row']),
      splitsScript([45, 50, 30]),
    );
    const { exercises, won, lost, differs } = compared([newer, older]).comparison;
    expect(exercises.map(({ splits }) => splits.map(split => split?.seconds))).toEqual([
      [60, 50],
      [40, 45],
      [70, undefined],
      [undefined, 30],
    ]);
    expect([won.step.item.name, won.seconds, lost.step.item.name, lost.seconds]).toEqual([
      'Run',
      -10,
      'Wall balls',
      5,
    ]);
    expect(differs).toEqual([false, true]);
  });

  test('an early finish wins no time in what it left out', () => {
    const three = routineOf('station', ['A', 'B', 'C']);
    const full = onDay(1, three, [60, 'next', 60, 'endPhase', 30, 'next', 60, 'next']);
    const { won, changes, transitions } = compared([
      full,
      onDay(2, three, [60, 'next', 5, 'finish']),
    ]).comparison;
    expect([won, changes[1], transitions[1]]).toEqual([undefined, undefined, {}]);
  });

  test('transitions can be where most time was lost', () => {
    const { lost } = compared([
      onDay(1, two, [60, 'endPhase', 5, 'next', 60, 'next']),
      onDay(2, two, [61, 'endPhase', 35, 'next', 60, 'next']),
    ]).comparison;
    expect(lost).toEqual({ seconds: 30 });
  });

  test('a headline is a row of the table', () => {
    const { won, lost, transitions } = compared([
      onDay(1, routineOf('station', ['Run', 'Wall balls']), [
        240,
        'endPhase',
        30,
        'next',
        60,
        'next',
      ]),
      onDay(2, routineOf('station', ['Run', 'Ski', 'Wall balls']), [
        240,
        'endPhase',
        5,
        'next',
        60,
        'endPhase',
        60,
        'next',
        60,
        'next',
      ]),
    ]).comparison;
    expect([won, lost, transitions[1].difference]).toEqual([undefined, { seconds: 35 }, 35]);
  });

  test('claims no gain where the targets differ', () => {
    const run = value => routineOf('station', [{ name: 'Run', target: { value, unit: 'meters' } }]);
    const { won, exercises, changes, hasSwings } = compared([
      onDay(1, run(1000), [250, 'next']),
      onDay(2, run(400), [100, 'next']),
    ]).comparison;
    expect(hasSwings).toBe(false);
    expect([won, exercises[0].varies, exercises[0].differences[1], changes[1]]).toEqual([
      undefined,
      true,
      undefined,
      undefined,
    ]);
  });

  test('only combinations with a race are listed', () => {
    const history = [
      raceOn(1, 100, 100),
      raceOn(2, 100, 50),
      raceOn(3, 100, 100),
      onDay(4, two, splitsScript([1, 1])),
    ];
    expect(raceCombinations(history.map(digestOf))).toEqual([
      { stationPct: 100, runPct: 100, count: 2 },
      { stationPct: 100, runPct: 50, count: 1 },
    ]);
  });
});

test('100 phases make nine slices and the rest; no time makes none', () => {
  const hundred = routineOf(
    'station',
    Array.from({ length: 100 }, (_, index) => `E${index}`),
  );
  expect(
    distributionOf(resultOf(onDay(1, hundred, splitsScript(Array(100).fill(2))))).map(
      ({ seconds }) => seconds,
    ),
  ).toEqual([...Array(9).fill(2), 182]);
  expect(distributionOf(resultOf(onDay(1, two, ['finish'])))).toEqual([]);
});

test.each([
  [-400, 30, false],
  [0, 30, false],
  [0.5, 30, false],
  [29.5, 1, false],
  [30, 0, false],
  [30.001, 0, true],
])('%d days after deletion, %i days are left and expiry is %s', (days, left, expired) => {
  const deletedAt = new Date(START_MS).toISOString();
  const args = [{ deletedAt }, deletedAt, START_MS + days * DAY_MS];
  expect([daysLeft(...args), isExpired(...args)]).toEqual([left, expired]);
});
