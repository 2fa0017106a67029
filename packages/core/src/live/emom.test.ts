import fc from 'fast-check';
import {
  breakdownOf,
  completeSession,
  cuesAhead,
  heartReport,
  isExercise,
  plannedMsFrom,
  repeatsOf,
} from '..';
import { play, routineOf, START_MS, workoutOf } from '../testing';
import { expectSoundTimes, options, scripts } from '../testing/arbitraries';

const emomOf = (rounds, restSec = 0) =>
  routineOf('interval', [{ name: 'Swings', workSec: 60, restSec }], { rounds, isEmom: true });

test('being done early rests until the minute is over, and another tap changes nothing', () => {
  const routine = emomOf(3);
  const { session, progress, at } = play(routine, [5, 35, 'next', 5, 'next']);
  expect(progress.open).toMatchObject({ kind: 'transition', lengthMs: 25_000 });
  expect(plannedMsFrom(routine, progress.open)).toBe(145_000);
  expect(cuesAhead(session, at).at(-1)).toMatchObject({ at: 65_000, kind: 'work' });
});

test('the wait is rest, not a pause, and the times to be done are followed', () => {
  const workout = workoutOf(emomOf(3), [5, 35, 'next', 25, 60, 45, 'next']);
  expect(breakdownOf(workout).seconds).toMatchObject({
    total: 165,
    active: 165,
    work: 140,
    rest: 25,
  });
  expect(repeatsOf(workout)).toMatchObject([{ averageSeconds: 47, fadeSeconds: 10 }]);
  const beat = (seconds, bpm) => ({ timeMs: START_MS + (5 + seconds) * 1000, bpm });
  expect(heartReport(workout, [beat(34, 170), beat(35, 140)])).toMatchObject({
    splits: [{ figures: { maxBpm: 170 } }, {}, {}],
    transitions: { maxBpm: 140 },
  });
});

test('whatever is tapped, every round starts on the clock', () => {
  fc.assert(
    fc.property(scripts, fc.constantFrom(0, 15), (script, restSec) => {
      const { session, progress } = play(
        emomOf(6, restSec),
        [...script.flat(), 'resume', 500],
        options,
      );
      const starts = progress.closed
        .filter(isExercise)
        .map(span => span.start.clock - progress.origin.clock);
      expect(starts).toEqual([0, 1, 2, 3, 4, 5].map(round => round * (60 + restSec) * 1000));
      expectSoundTimes(completeSession(session, progress));
    }),
  );
});
