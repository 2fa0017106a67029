import fc from 'fast-check';
import { parse } from 'valibot';
import { savedSessionSchema } from '../formats/schemas';
import { breakdownOf } from '../record/breakdown';
import { completeSession } from '../record/complete';
import {
  commands,
  expectSoundTimes,
  options,
  played,
  routines,
  scripts,
} from '../testing/arbitraries';
import { two } from '../testing/days';
import { commandOf, play, routineOf } from '../testing/workouts';
import { progressOf } from './progress';
import { applyCommand } from './session';
import { clockAt } from './spans';

test('the total is the time from Start to the end, with every pause in it', () => {
  fc.assert(
    fc.property(routines, scripts, (routine, script) => {
      const { session, progress, last, origin } = played(routine, script);
      const workout = completeSession(session, progress);
      const { at, clock } = last.end;
      expect(breakdownOf(workout).ms).toMatchObject({
        total: at - origin.at,
        net: clock - origin.clock,
      });
      expectSoundTimes(workout);
    }),
  );
});

test('saving and restoring at every event changes nothing', () => {
  fc.assert(
    fc.property(routines, scripts, (routine, script) => {
      let { session, at } = play(routine, [], options);
      for (const [wait, command] of script) {
        at += Math.round(wait * 1000);
        session = applyCommand(session, commandOf(command), at);
        session = parse(savedSessionSchema, JSON.parse(JSON.stringify(session)));
      }
      expect(progressOf(session, at)).toEqual(play(routine, script.flat(), options).progress);
    }),
  );
});

test('no command makes the workout clock jump, and it stands still in a pause', () => {
  fc.assert(
    fc.property(routines, scripts, commands, (routine, script, command) => {
      const before = play(routine, script.flat(), options);
      const after = play(routine, [...script.flat(), command], options);
      fc.pre(after.open !== undefined);
      expect(clockAt(after.progress, after.at)).toBe(clockAt(before.progress, before.at));
      expect(clockAt(after.progress, after.at + 777) - clockAt(after.progress, after.at)).toBe(
        after.progress.pause ? 0 : 777,
      );
    }),
  );
});

test('an Undo that is taken back has changed no time', () => {
  const paces = fc.constantFrom(undefined, { gapSec: 7 });
  fc.assert(
    fc.property(routines, scripts, paces, fc.nat(99), (routine, script, ownPace, seconds) => {
      const after = (...ending) =>
        play(routine, [...script.slice(0, 12).flat(), ...ending], { ...options, ownPace });
      fc.pre(!!after().open && !!after().progress.undo && !!after('undo', seconds).progress.redo);
      expect(after('undo', seconds, 'pause', 'redo').progress.lanes).toEqual(
        after(seconds, 'pause').progress.lanes,
      );
    }),
  );
});

test('an Undo can be taken back only until the next tap or switch', () => {
  const tabata = routineOf('interval', [{ name: 'A', workSec: 20, restSec: 10 }], { rounds: 8 });
  expect(
    [10, 30].map(seconds => !!play(tabata, [7, 'next', 1, 'undo', seconds]).progress.redo),
  ).toEqual([true, false]);
  const canRedo = script =>
    play(two, [5, 'next', 5, 'undo', ...script], options).progress.redo !== undefined;
  expect([['pause', 'resume'], [{ mark: 'Ann' }]].map(canRedo)).toEqual([true, false]);
});

test('a tap leaves the other lanes, and all that is closed, as the very same objects', () => {
  const routine = routineOf('station', ['A', 'B', 'C']);
  const { session, progress } = play(routine, [5, { mark: 'Ann' }, { mark: 'Ben' }], {
    ...options,
    ownPace: { gapSec: 0 },
  });
  const { lanes } = progressOf(
    applyCommand(session, { type: 'mark', participantId: 'Ann' }, 9000),
    9000,
  );
  expect(lanes[0].last.previous).toBe(progress.lanes[0].last);
  expect(lanes[1]).toBe(progress.lanes[1]);
});
