import fc from 'fast-check';
import { breakdownOf } from '../record/breakdown';
import { completeSession } from '../record/complete';
import { heartReport } from '../results/heart';
import { repeatsOf } from '../results/repeats';
import { resultOf } from '../results/result';
import { expectSoundTimes, options, scripts } from '../testing/arbitraries';
import { corrected, play, routineOf, START_MS, workoutOf } from '../testing/workouts';
import { cuesAhead } from './cues';
import { horizonOf, isExercise, spansBackFrom } from './spans';

const emomOf = (rounds, restSec = 0) =>
  routineOf('interval', [{ name: 'Swings', workSec: 60, restSec }], { rounds, isEmom: true });

test('being done early rests until the minute is over, and another tap changes nothing', () => {
  const routine = emomOf(3);
  const { session, open, at } = play(routine, [5, 35, 'next', 5, 'next']);
  expect(open).toMatchObject({ step: { kind: 'rest' }, lengthMs: 25_000 });
  expect(horizonOf(routine, open).ms).toBe(145_000);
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
  expect(repeatsOf(resultOf(workout))).toMatchObject([{ averageSeconds: 47, fadeSeconds: 10 }]);
  const beat = (seconds, bpm) => ({ timeMs: START_MS + (5 + seconds) * 1000, bpm });
  expect(heartReport(resultOf(workout), [beat(34, 170), beat(35, 140)])).toMatchObject({
    splits: [{ figures: { maxBpm: 170 } }, { figures: { maxBpm: 140 } }, {}, {}],
  });
});

test('whatever is tapped, every round starts on the clock', () => {
  fc.assert(
    fc.property(scripts, fc.constantFrom(0, 15), (script, restSec) => {
      const { session, progress, last, origin } = play(
        emomOf(6, restSec),
        [...script.flat(), 'resume', 500],
        options,
      );
      const starts = spansBackFrom(last, isExercise)
        .reverse()
        .map(span => span.start.clock - origin.clock);
      expect(starts).toEqual([0, 1, 2, 3, 4, 5].map(round => round * (60 + restSec) * 1000));
      expectSoundTimes(completeSession(session, progress));
    }),
  );
});

test('what is left of the work and the planned rest are one rest, with one count', () => {
  const { session, open, at } = play(emomOf(2, 15), [5, 20, 'next']);
  expect(open).toMatchObject({ step: { kind: 'rest' }, lengthMs: 55_000 });
  expect(cuesAhead(session, at).map(cue => `${cue.at / 1000} ${cue.kind}`)).toEqual([
    '77 count',
    '78 count',
    '79 count',
    '80 work',
  ]);
});

describe.each([0, 15])('with %i s of rest, a corrected minute keeps its length', restSec => {
  const workout = workoutOf(emomOf(3, restSec), [5, 60 + restSec, 30, 'next', 999]);
  const timesAfter = typed =>
    breakdownOf(corrected(workout, typed))
      .splits.slice(0, 4)
      .map(({ seconds }) => seconds);

  test('where Done was forgotten, came late, or the rest is typed', () => {
    expect(timesAfter({ '1/e0 phase': '22' })).toEqual([22, 38 + restSec, 30, 30 + restSec]);
    expect(timesAfter({ '2/e0 phase': '50' })).toEqual([60, restSec, 50, 10 + restSec]);
    expect(timesAfter({ '1/e0/rest phase': '38' })).toEqual([22 + restSec, 38, 30, 30 + restSec]);
  });

  test('and more than that is refused', () => {
    expect(() => timesAfter({ '1/e0 phase': '1:38' })).toThrow('overBoth');
  });
});
