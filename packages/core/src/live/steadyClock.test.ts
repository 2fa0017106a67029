import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../seconds';
import { createSteadyClock } from './steadyClock';

const YEAR_MS = 365 * DAY_MS;

function phone(wall = 1e12) {
  let monotonic = 0;
  const clock = createSteadyClock({ monotonicMs: () => monotonic, wallMs: () => wall });
  return {
    clock,
    wall: () => wall,
    pass: ms => ([monotonic, wall] = [monotonic + ms, wall + ms]),
    /** Sleep and a change of the date look the same. */
    shift: ms => (wall += ms),
    away(...shifts) {
      clock.leave();
      for (const ms of shifts) {
        wall += ms;
        // A timer may fire in the background.
        clock.stamp();
        clock.now();
      }
      clock.return();
    },
  };
}

test('it measures true time through sleep and changes of the date in the foreground', () => {
  const spell = fc.record({
    awake: fc.nat(1e5),
    days: fc.integer({ min: -999, max: 999 }),
    behind: fc.nat(1e4),
    asleep: fc.nat(1e7),
    isReadAway: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(spell), spells => {
      const { clock, pass, shift } = phone();
      let elapsed = 0;
      for (const { awake, days, behind, asleep, isReadAway } of spells) {
        pass(awake);
        shift(days * DAY_MS);
        clock.leave();
        pass(behind);
        shift(asleep);
        elapsed += awake + behind + asleep;
        if (isReadAway) expect(clock.now()).toBe(elapsed);
        clock.return();
        expect(clock.now()).toBe(elapsed);
      }
    }),
  );
});

test('sleep counts before the return, and jitter between the sources does not add up', () => {
  const { clock, pass, shift } = phone();
  clock.leave();
  pass(5000);
  shift(60_000);
  expect(clock.now()).toBe(65_000);
  for (let reading = 0; reading < 1000; reading++) {
    shift(reading % 2 ? 1 : -1);
    clock.now();
  }
  clock.return();
  expect(clock.now()).toBe(65_000);
});

test('a date set back takes nothing from before the last thing that was timed', () => {
  const { clock, shift } = phone();
  clock.leave();
  shift(60_000);
  const tappedAt = clock.now();
  clock.keep();
  shift(-HOUR_MS);
  expect([tappedAt, clock.now()]).toEqual([60_000, 60_000]);
});

test.each([
  ['set back', [[-HOUR_MS]], 0],
  ['set ahead and back again', [[HOUR_MS, -HOUR_MS]], 0],
  ['set back after a sleep in an earlier spell', [[7000], [-HOUR_MS]], 7000],
  ['set back before a sleep', [[-HOUR_MS, 7000]], 7000],
  ['a year back, and put right in a later spell', [[-YEAR_MS], [YEAR_MS + 7000]], 7000],
  ['a year back, with sleep before it is put right', [[-YEAR_MS], [HOUR_MS], [YEAR_MS]], HOUR_MS],
  ['an hour back, and put right to the minute', [[-HOUR_MS], [HOUR_MS - 40_000]], 0],
  ['tuned by two seconds before a sleep of two', [[-2000], [2000]], 2000],
])('a date %s in the background', (_, spells, addedMs) => {
  const { clock, pass, away } = phone();
  pass(74_000);
  spells.forEach(shifts => away(...shifts));
  expect(clock.now()).toBe(74_000 + addedMs);
});

test('a date set back and put right across launches adds only the time between them', () => {
  const first = phone();
  const second = phone(first.wall() - YEAR_MS);
  expect(second.clock.since(first.clock.stamp())).toBe(0);
  const third = phone(first.wall() + 9000);
  expect(third.clock.since(second.clock.stamp())).toBe(9000);
});

test('a stamp taken in the background loses no sleep to a kill', () => {
  const { clock, shift, wall } = phone();
  clock.leave();
  shift(60_000);
  expect(clock.now() + phone(wall()).clock.since(clock.stamp())).toBe(60_000);
});
