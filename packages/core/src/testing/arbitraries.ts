import fc from 'fast-check';
import { parse } from 'valibot';
import { sum } from '../collections';
import { workoutSchema } from '../formats/schemas';
import { distributionOf } from '../results/distribution';
import { resultOf } from '../results/result';
import { blockRoutines } from './blocks';
import { people, play, raceOf, routineOf } from './workouts';

const names = fc.array(fc.constantFrom('A', 'B', 'C'), { minLength: 1, maxLength: 6 });
const rounds = fc.integer({ min: 1, max: 4 });
const timed = fc.record({
  name: fc.constant('A'),
  workSec: fc.integer({ min: 5, max: 60 }),
  restSec: fc.constantFrom(0, 7, 30),
});

export const listRoutines = fc.oneof(
  fc
    .tuple(fc.constantFrom('station', 'circuit'), names, rounds)
    .map(([mode, list, count]) => routineOf(mode, list, { rounds: count })),
  fc
    .tuple(
      fc.array(timed, { minLength: 1, maxLength: 4 }),
      rounds,
      fc.constantFrom({}, { isEmom: true }),
    )
    .map(([list, count, timing]) => routineOf('interval', list, { rounds: count, ...timing })),
  fc.constantFrom([0, 50], [50, 0], [100, 100]).map(scaling => raceOf(...scaling)),
);

export const routines = fc.oneof(listRoutines, blockRoutines);

const waits = fc
  .oneof(fc.constantFrom(0, 499, 500, 10_000, 10_001), fc.nat(25_000))
  .map(ms => ms / 1000);

export const commands = fc.constantFrom(
  ...[
    'next',
    'next',
    'next',
    'endPhase',
    'endPhase',
    'undo',
    'undo',
    'redo',
    'skip',
    'pause',
    'resume',
    'resume',
  ],
  { mark: 'Ann' },
  { mark: 'Ben' },
  { skipFor: 'Ann' },
  { unmark: 'Ben' },
);

export const scripts = fc.array(fc.tuple(waits, commands), { maxLength: 50, size: 'max' });

export const options = { participants: people('Ann', 'Ben') };

/** The script, and then whatever it takes to complete the workout. */
export const played = (routine, script) =>
  play(routine, [...script.flat(), 'resume', 6, 'finish', 'finish'], options);

const lengthOf = ranges => sum(ranges.map(({ startMs, endMs }) => endMs - startMs));

/** The rules of time, which hold for every workout, corrected or not. */
export function expectSoundTimes(workout, personId) {
  parse(workoutSchema, workout);
  const result = resultOf(workout, personId);
  const { ms, seconds, splits } = result.breakdown;
  const parts = splits.flatMap(({ part, transition }) => [part ?? [], transition ?? []].flat());
  const manual = parts.flatMap(part => part.manualPauses);
  const unpausedMs = list => lengthOf(list) - lengthOf(list.flatMap(part => part.manualPauses));

  expect([0, ...parts.map(part => part.endMs)]).toEqual([
    ...parts.map(part => part.startMs),
    ms.total,
  ]);
  const edges = parts.flatMap(({ startMs, endMs, manualPauses }) => [
    startMs,
    ...manualPauses.flatMap(pause => [pause.startMs, pause.endMs]),
    endMs,
  ]);
  expect(edges).toEqual([...edges].sort((a, b) => a - b));
  expect(ms).toMatchObject({
    total: ms.active + ms.manual + ms.detected,
    manual: lengthOf(manual),
    detected: unpausedMs(parts.filter(part => part.isDetectedPause)),
    active: unpausedMs(parts.filter(part => !part.isDetectedPause)),
  });
  expect(Math.min(...Object.values(ms), ...Object.values(seconds))).toBeGreaterThanOrEqual(0);
  expect(
    splits.filter(split => Math.max(0, ...Object.values(split.marks ?? {})) > split.ms),
  ).toEqual([]);

  expect(sum(parts.map(part => part.seconds)) + seconds.manual).toBe(seconds.total);
  expect(
    sum(splits.map(split => (split.step.covers ? split.seconds : 0))) +
      seconds.sheet +
      seconds.run +
      seconds.station +
      seconds.work +
      seconds.rest +
      seconds.transition,
  ).toBe(seconds.net);
  expect(sum(distributionOf(result).map(share => share.seconds))).toBe(seconds.total);
  expect(parts.filter(part => Math.abs(part.seconds * 1000 - part.ms) >= 1000)).toEqual([]);
}
