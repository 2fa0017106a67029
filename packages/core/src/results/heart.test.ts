import { hasRecordings, readRecording } from '../testing/recordings';
import {
  corrected,
  eachResultOf,
  people,
  routineOf,
  splitsScript,
  START_MS,
  workoutOf,
} from '../testing/workouts';
import { hasHeartRate, heartReport } from './heart';
import { resultOf } from './result';

const samples = rows => rows.map(([seconds, bpm]) => ({ timeMs: START_MS + seconds * 1000, bpm }));
const two = routineOf('station', ['A', 'B']);

test('a sample belongs to the one pause or phase that holds it, pauses first', () => {
  const workout = workoutOf(two, [5, 'pause', 5, 'resume', 5, 'next', 10, 'next']);
  const report = heartReport(
    resultOf(workout),
    samples([
      [-1, 200],
      [0, 100],
      [5, 190],
      [10, 110],
      [15, 140],
      [24.999, 150],
      [25, 201],
    ]),
  );
  expect(report.splits.map(row => row.figures)).toEqual([
    { avgBpm: 105, maxBpm: 110, sampleCount: 2 },
    { avgBpm: 145, maxBpm: 150, sampleCount: 2 },
  ]);
  expect(report.pauses).toEqual({ avgBpm: 190, maxBpm: 190, sampleCount: 1 });
  expect(report.hottest.split.step.item.name).toBe('B');
});

test('a tie for the hottest phase goes to the higher average, and rest is never hottest', () => {
  const routine = routineOf('interval', [{ name: 'A', workSec: 10, restSec: 10 }], { rounds: 2 });
  const report = heartReport(
    resultOf(workoutOf(routine, [99])),
    samples([
      [5, 100],
      [6, 170],
      [16, 199],
      [25, 160],
      [26, 170],
    ]),
  );
  expect(report.hottest.split.step).toMatchObject({ kind: 'work', round: 2 });
});

test('the curve has 200 steps and keeps a one-second peak', () => {
  const beats = Array.from({ length: 4000 }, (_, second) => [second, second === 1234 ? 191 : 120]);
  const { curve } = heartReport(
    resultOf(workoutOf(two, splitsScript([2000, 2000]))),
    samples(beats),
  );
  expect([curve.length, curve.indexOf(191)]).toEqual([200, 61]);
});

test('every sample is in a row, and a phase without any keeps its row', () => {
  const workout = workoutOf(two, [10, 'endPhase', 5, 'next', 10, 'next']);
  const report = heartReport(
    resultOf(workout),
    samples([
      [5, 120],
      [12, 150],
    ]),
  );
  expect(report.splits.map(row => row.figures?.maxBpm)).toEqual([120, undefined]);
  expect(report.transitions).toMatchObject({ maxBpm: 150, sampleCount: 1 });
});

test('the curve joins sparse samples but not the ends of a gap', () => {
  const beats = [
    [0, 100],
    [60, 160],
    [660, 160],
    [700, 120],
  ];
  const { curve } = heartReport(resultOf(workoutOf(two, splitsScript([500, 500]))), samples(beats));
  expect([curve[6], curve[13], curve[131], curve[136]]).toEqual([130, undefined, undefined, 140]);
});

test('the curve joins the samples of a watch that takes one every five minutes', () => {
  const beats = [
    [0, 100],
    [300, 160],
    [600, 140],
    [900, 150],
    [2700, 150],
  ];
  const { curve } = heartReport(
    resultOf(workoutOf(two, splitsScript([1500, 1500]))),
    samples(beats),
  );
  expect([curve[10], curve[30], curve[100], curve[180]]).toEqual([130, 150, undefined, 150]);
});

test('the figures follow corrected times, and stay with the beats when the date is corrected', () => {
  const workout = corrected(workoutOf(two, splitsScript([100, 10])), {
    '1/e0 phase': '50',
    '1/e1 phase': '40',
    date: '2027-02-01',
  });
  const report = heartReport(
    resultOf(workout),
    samples([
      [10, 120],
      [70, 180],
      [100, 199],
    ]),
  );
  expect(report.splits.map(row => row.figures.maxBpm)).toEqual([120, 180]);
});

test('no sample within the workout is no report', () => {
  expect(
    heartReport(resultOf(workoutOf(two, splitsScript([5, 5]))), samples([[11, 100]])),
  ).toBeUndefined();
});

(hasRecordings ? test : test.skip).each(['heart-1', 'heart-2'])(
  '%s matches the laps of its watch',
  name => {
    const recorded = samples(readRecording(name));
    const laps = readRecording(`${name}-laps`);
    expect(laps.length).toBeGreaterThan(7);
    for (const [start, end, average, maximum] of laps) {
      const lap = workoutOf(routineOf('station', ['Lap']), [end - start, 'next'], {
        wallMs: START_MS + start * 1000,
      });
      const { avgBpm, maxBpm } = heartReport(resultOf(lap), recorded).splits[0].figures;
      expect(maxBpm).toBe(maximum);
      expect(Math.abs(avgBpm - average)).toBeLessThanOrEqual(1);
    }
  },
);

test('the beats are the owner’s alone, and stay with them when the date of their class is corrected', () => {
  const [ann, me] = [{ mark: 'Ann' }, { mark: 'Me' }];
  const options = { participants: people('Ann', 'Me'), ownPace: { gapSec: 30 } };
  const workout = corrected(workoutOf(two, [60, ann, me, 60, ann, me], options), {
    date: '2027-02-01',
  });
  expect(eachResultOf(workout).map(hasHeartRate)).toEqual([false, true]);
  const { splits } = heartReport(
    resultOf(workout, 'Me'),
    samples([
      [29, 199],
      [30, 120],
      [60, 150],
    ]),
  );
  expect(splits.map(({ figures }) => figures.maxBpm)).toEqual([120, 150]);
});
