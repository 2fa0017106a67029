import fc from 'fast-check';
import { breakdownOf } from '../record/breakdown';
import { completeSession } from '../record/complete';
import { play, routineOf } from '../testing/workouts';
import { cueDue, cuesAhead } from './cues';
import { openSpanOf, progressOf } from './progress';
import { applyCommand, recoverSession } from './session';
import { clockAt } from './spans';

const interval = (workSec, restSec, rounds) =>
  routineOf('interval', [{ name: 'A', workSec, restSec }], { rounds });
const plank = value => ({ name: 'Plank', target: { value, unit: 'seconds' } });

/** Plays the cues from `fromAt` to `untilAt` as the scheduler does, with each alarm `lagMs` late. */
function heardBetween(session, fromAt, untilAt, lagMs = 0) {
  const heard = [];
  let doneAt = fromAt;
  for (
    let [next] = cuesAhead(session, doneAt);
    next?.at <= untilAt;
    [next] = cuesAhead(session, doneAt)
  ) {
    const due = cueDue(session, doneAt, next.at + lagMs);
    doneAt = due.doneAt;
    if (due.cue) heard.push([due.cue.at, due.cue.kind]);
  }
  return heard;
}

test('an interval counts down to each switch, and marks the half of long work', () => {
  const heard = heardBetween(play(interval(30, 5, 1), []).session, 0, Infinity);
  expect(heard.map(([at, kind]) => `${at / 1000} ${kind}`).join()).toBe(
    '2 count,3 count,4 count,5 work,20 halfway,32 count,33 count,34 count,35 rest,37 count,38 count,39 count,40 end',
  );
});

test('a target in seconds signals at zero and ends nothing; reps have no cue', () => {
  const { session } = play(routineOf('circuit', [plank(10), 'Squats']), []);
  expect(heardBetween(session, 0, Infinity).at(-1)).toEqual([10_000, 'zero']);
  expect(openSpanOf(progressOf(session, 99_000)).step.index).toBe(0);
  expect(cuesAhead(applyCommand(session, { type: 'next' }, 4000), 4000)).toEqual([]);
});

test('the long pre-start is outside the total', () => {
  const { session, progress } = play(routineOf('station', ['A']), [70, 'next'], {
    hasLongPreStart: true,
  });
  expect(breakdownOf(completeSession(session, progress)).ms.total).toBe(60_000);
});

test('a cue that is half a second late is not played', () => {
  const { session } = play(interval(20, 10, 8), []);
  expect([499, 500].map(lagMs => heardBetween(session, 0, Infinity, lagMs).length)).toEqual([
    68, 0,
  ]);
});

test('each cue comes once, in order and on time, through pause, Undo, skip and recovery', () => {
  const routines = fc.oneof(
    fc
      .tuple(
        fc.integer({ min: 5, max: 40 }),
        fc.constantFrom(0, 2, 10),
        fc.integer({ min: 1, max: 5 }),
      )
      .map(args => interval(...args)),
    fc.constant(routineOf('station', [plank(31), 'Row', plank(4), plank(60)])),
  );
  // Taps fall on tenths and cues on halves of a second after them, so the oracle can look at every tenth.
  const steps = fc.array(
    fc.tuple(
      fc.nat(250),
      fc.constantFrom('next', 'undo', 'pause', 'resume', 'resume', 'kill', 'keptGoing'),
    ),
    { maxLength: 10, size: 'max' },
  );

  /** What is due at an instant, from the time left on the phase's clock alone. */
  function dueAt(session, at) {
    const progress = progressOf(session, at - 1);
    const [open, { pause }] = [openSpanOf(progress), progress];
    if (!open || pause) return undefined;
    const lengthMs = open.lengthMs ?? open.step.durationMs ?? open.step.target?.value * 1000;
    const leftMs = lengthMs - (clockAt(progress, at) - open.start.clock);
    const isWork = open.kind === 'phase' && open.step.kind !== 'rest';
    if (isWork && lengthMs >= 30_000 && leftMs * 2 === lengthMs) return 'halfway';
    return leftMs === 0 ? 'switch' : [1000, 2000, 3000].includes(leftMs) ? 'count' : undefined;
  }

  let count = 0;
  fc.assert(
    fc.property(routines, steps, fc.nat(499), (routine, script, lagMs) => {
      let [{ session }, at] = [play(routine, []), 0];
      for (const [tenths, type] of script) {
        const until = at + tenths * 100;
        const expected = Array.from({ length: tenths }, (_, tenth) => at + (tenth + 1) * 100)
          .map(instant => [instant, dueAt(session, instant)])
          .filter(([, kind]) => kind);
        const heard = heardBetween(session, at, until, lagMs);
        expect(
          heard.map(([instant, kind]) => [instant, /count|halfway/.test(kind) ? kind : 'switch']),
        ).toEqual(expected);
        count += heard.length;
        at = until;
        session =
          type === 'kill'
            ? recoverSession({ ...session, checkpoint: { at } })
            : applyCommand(session, { type }, at);
      }
    }),
    { numRuns: 150 },
  );
  expect(count).toBeGreaterThan(500);
});
