import { heartReport } from '..';
import { routineOf, splitsScript, START_MS, workoutOf } from '../testing';
import { hasRecordings, readRecording } from '../testing/recordings';

const samples = rows => rows.map(([seconds, bpm]) => ({ timeMs: START_MS + seconds * 1000, bpm }));
const two = routineOf('station', ['A', 'B']);

test('a sample belongs to the one pause or phase that holds it, pauses first', () => {
  const workout = workoutOf(two, [5, 'pause', 5, 'resume', 5, 'next', 10, 'next']);
  const report = heartReport(
    workout,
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
  expect(report.splits).toMatchObject([
    { avgBpm: 105, maxBpm: 110, sampleCount: 2 },
    { avgBpm: 145, maxBpm: 150, sampleCount: 2 },
  ]);
  expect(report.pauses).toEqual({ avgBpm: 190, maxBpm: 190, sampleCount: 1 });
  expect(report.hottest.split.step.exercise.name).toBe('B');
});

test('a tie for the hottest phase goes to the higher average, and rest is never hottest', () => {
  const routine = routineOf('interval', [{ name: 'A', workSec: 10, restSec: 10 }], { rounds: 2 });
  const report = heartReport(
    workoutOf(routine, [99]),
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
  const { curve } = heartReport(workoutOf(two, splitsScript([2000, 2000])), samples(beats));
  expect([curve.length, curve.indexOf(191)]).toEqual([200, 61]);
});

test('no sample within the workout is no report', () => {
  expect(heartReport(workoutOf(two, splitsScript([5, 5])), samples([[11, 100]]))).toBeUndefined();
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
      const [{ avgBpm, maxBpm }] = heartReport(lap, recorded).splits;
      expect(maxBpm).toBe(maximum);
      expect(Math.abs(avgBpm - average)).toBeLessThanOrEqual(1);
    }
  },
);
