import fc from 'fast-check';
import {
  applyCommand,
  breakdownOf,
  clockAt,
  completeSession,
  createSteadyClock,
  distributionOf,
  progressOf,
  sessionSchema,
  sum,
  workoutSchema,
} from '..';
import { people, play, raceOf, routineOf } from '../testing';

const names = fc.array(fc.constantFrom('A', 'B', 'C'), { minLength: 1, maxLength: 6 });
const rounds = fc.integer({ min: 1, max: 4 });
const timed = fc.record({
  name: fc.constant('A'),
  workSec: fc.integer({ min: 5, max: 60 }),
  restSec: fc.constantFrom(0, 7, 30),
});
const routines = fc.oneof(
  names.map(list => routineOf('station', list)),
  fc.tuple(names, rounds).map(([list, count]) => routineOf('circuit', list, { rounds: count })),
  fc
    .tuple(fc.array(timed, { minLength: 1, maxLength: 4 }), rounds)
    .map(([list, count]) => routineOf('interval', list, { rounds: count })),
  fc.constantFrom([0, 50], [50, 0], [100, 100]).map(scaling => raceOf(...scaling)),
);
const waits = fc
  .oneof(fc.constantFrom(0, 499, 500, 10_000, 10_001), fc.nat(25_000))
  .map(ms => ms / 1000);
const commands = fc.constantFrom(
  'next',
  'next',
  'next',
  'endPhase',
  'endPhase',
  'undo',
  'pause',
  'resume',
  'resume',
  { mark: 'Ann' },
  { mark: 'Ben' },
);
const scripts = fc.array(fc.tuple(waits, commands), { maxLength: 50, size: 'max' });
const options = { participants: people('Ann', 'Ben') };

const finished = (routine, script) => {
  const { session, progress } = play(
    routine,
    [...script.flat(), 'resume', 6, 'finish', 'finish'],
    options,
  );
  return completeSession(session, progress);
};
const lengthOf = ranges => sum(ranges.map(({ startMs, endMs }) => endMs - startMs));

test('total is active plus manual plus detected, and no instant is missing or counted twice', () => {
  fc.assert(
    fc.property(routines, scripts, (routine, script) => {
      const workout = finished(routine, script);
      const { phases, pauses } = workoutSchema.parse(workout);
      const { ms } = breakdownOf(workout);
      const paused = type => lengthOf(pauses.filter(pause => pause.type === type));
      expect([ms.manual, ms.detected]).toEqual([paused('manual'), paused('detected')]);
      expect(ms.active + paused('manual') + paused('detected')).toBe(
        Date.parse(workout.endedAt) - Date.parse(workout.startedAt),
      );
      expect(Math.min(...Object.values(ms))).toBeGreaterThanOrEqual(0);
      expect(phases.map(({ startMs }) => startMs)).toEqual([
        0,
        ...phases.slice(0, -1).map(({ endMs }) => endMs),
      ]);
      const edges = [0, ...pauses.flatMap(({ startMs, endMs }) => [startMs, endMs]), ms.total];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    }),
  );
});

test('the shown seconds add up, and each is within a second of its time', () => {
  fc.assert(
    fc.property(routines, scripts, (routine, script) => {
      const workout = finished(routine, script);
      const { seconds, splits } = breakdownOf(workout);
      const rows = splits.flatMap(split => [
        split,
        ...(split.transition ? [split.transition] : []),
      ]);
      expect(sum(rows.map(row => row.seconds)) + seconds.manual).toBe(seconds.total);
      expect(seconds.run + seconds.station + seconds.work + seconds.rest + seconds.transition).toBe(
        seconds.net,
      );
      expect(sum(distributionOf(workout).map(share => share.seconds))).toBe(seconds.total);
      expect(rows.filter(row => Math.abs(row.seconds * 1000 - row.ms) >= 1000)).toEqual([]);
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
        session = sessionSchema.parse(JSON.parse(JSON.stringify(session)));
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
      expect(clockAt(after.progress, after.at)).toBe(clockAt(before.progress, before.at));
      expect(clockAt(after.progress, after.at + 777) - clockAt(after.progress, after.at)).toBe(
        after.progress.pause ? 0 : 777,
      );
    }),
  );
});

test('the steady clock measures true time through sleep and changes of the date', () => {
  const spell = fc.record({
    awake: fc.nat(1e5),
    shift: fc.integer({ min: -1e9, max: 1e9 }),
    behind: fc.nat(1e4),
    asleep: fc.nat(1e7),
  });
  fc.assert(
    fc.property(fc.array(spell), spells => {
      let [monotonic, wall, elapsed] = [0, 1e12, 0];
      const clock = createSteadyClock({ monotonicMs: () => monotonic, wallMs: () => wall });
      for (const { awake, shift, behind, asleep } of spells) {
        [monotonic, wall, elapsed] = [monotonic + awake, wall + awake + shift, elapsed + awake];
        clock.leave();
        [monotonic, wall, elapsed] = [
          monotonic + behind,
          wall + behind + asleep,
          elapsed + behind + asleep,
        ];
        // A timer may fire before the app hears that it is back.
        expect(clock.now()).toBe(elapsed);
        clock.return();
      }
      expect(clock.now()).toBe(elapsed);
    }),
  );
});

test('a date set back in the background leaves the monotonic time', () => {
  let [monotonic, wall] = [0, 1e12];
  const clock = createSteadyClock({ monotonicMs: () => monotonic, wallMs: () => wall });
  clock.leave();
  [monotonic, wall] = [4000, wall - 3_600_000];
  clock.return();
  expect(clock.now()).toBe(4000);
});
