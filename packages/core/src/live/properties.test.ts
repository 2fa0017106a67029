import fc from 'fast-check';
import { parse } from 'valibot';
import {
  applyCommand,
  breakdownOf,
  clockAt,
  completeSession,
  progressOf,
  savedSessionSchema,
} from '..';
import { play } from '../testing';
import {
  commands,
  expectSoundTimes,
  options,
  played,
  routines,
  scripts,
} from '../testing/arbitraries';

test('the total is the time from Start to the end, with every pause in it', () => {
  fc.assert(
    fc.property(routines, scripts, (routine, script) => {
      const { session, progress } = played(routine, script);
      const workout = completeSession(session, progress);
      const { at, clock } = progress.closed.at(-1).end;
      expect(breakdownOf(workout).ms).toMatchObject({
        total: at - progress.origin.at,
        net: clock - progress.origin.clock,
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
        session = applyCommand(
          session,
          command.mark ? { type: 'mark', participantId: command.mark } : { type: command },
          at,
        );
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
      fc.pre(after.progress.open !== undefined);
      expect(clockAt(after.progress, after.at)).toBe(clockAt(before.progress, before.at));
      expect(clockAt(after.progress, after.at + 777) - clockAt(after.progress, after.at)).toBe(
        after.progress.pause ? 0 : 777,
      );
    }),
  );
});
