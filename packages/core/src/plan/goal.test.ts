import fc from 'fast-check';
import { sum } from '../collections';
import { goalDraftFrom, readGoal, withOwnSplit } from '../draft/goalDraft';
import { RACE_FIELDS } from '../formats/schemas';
import { formatSeconds } from '../seconds';
import { hasRecordings, readRecording } from '../testing/recordings';
import { raceOf, routineOf } from '../testing/workouts';
import { plannedSeconds, plannedTotal, segmentsOf, splitPlanOf } from './goal';
import { exercisesOf } from './routine';

const goalOf = (seconds, field, ownSplits = {}) => ({ seconds, field, ownSplits });
const men = goalOf(5100, 'men');
const shown = (routine, goal, ...steps) =>
  steps.map(index => formatSeconds(splitPlanOf(routine, goal).splits[index][0]));
const PERCENTS = Array.from({ length: 41 }, (_, step) => step * 5);

test('men, 1:25:00', () => {
  expect(shown(raceOf(), men, 0, 1, 15)).toEqual(['4:28', '4:30', '6:22']);
  expect(shown(raceOf(100, 50), men, 0)).toEqual(['2:14']);
  expect(plannedTotal(splitPlanOf(raceOf(), men))).toBe(5100);
});

test('at all 41 × 41 scalings each split follows its target, and a transition its station', () => {
  const full = splitPlanOf(raceOf(), goalOf(4800, 'men')).splits;
  const standard = exercisesOf(raceOf()).map(({ target }) => target.value);
  for (const stationPct of PERCENTS)
    for (const runPct of PERCENTS) {
      const exact = full.flatMap(([phase, transition], index) => {
        const target = Math.round((standard[index] * (index % 2 ? stationPct : runPct)) / 100);
        return [(phase * target) / standard[index], target > 0 ? transition : 0];
      });
      const planned = splitPlanOf(raceOf(stationPct, runPct), goalOf(4800, 'men')).splits.flat();
      expect(
        planned.filter(
          (seconds, index) => !Number.isInteger(seconds) || Math.abs(seconds - exact[index]) >= 1,
        ),
      ).toEqual([]);
      expect(Math.abs(sum(planned) - sum(exact))).toBeLessThanOrEqual(0.5 + 1e-6);
    }
});

test('beyond the table the nearest row’s shares hold, and only a race has a plan', () => {
  expect(shown(raceOf(), goalOf(2 * 8400, 'women'), 0, 15)).toEqual(['13:40', '17:48']);
  expect(shown(raceOf(), goalOf(3000, 'men'), 1)).toEqual(['3:13']);
  expect(splitPlanOf(routineOf('station', ['Row']), men)).toBeUndefined();
  expect(splitPlanOf(raceOf(), goalOf(undefined, 'men'))).toBeUndefined();
});

(hasRecordings ? test : test.skip)(
  'a goal that is a row of the published table gives that row',
  () => {
    readRecording('race-field').forEach(([, minutes, , ...seconds], row) => {
      const { splits } = splitPlanOf(
        raceOf(),
        goalOf(minutes * 60, RACE_FIELDS[row < 8 ? 0 : row < 17 ? 1 : 2]),
      );
      expect([
        ...splits.map(([phase]) => phase),
        ...splits.map(([, transition]) => transition).filter(Boolean),
      ]).toEqual(seconds);
    });
  },
);

describe('a split set by hand', () => {
  const withSplit = (routine, index, time) =>
    withOwnSplit(goalDraftFrom(men), segmentsOf(routine)[index], time);

  test('stands, follows the sliders and is remembered', () => {
    const goal = readGoal(withSplit(raceOf(100, 50), 0, '200'), raceOf(100, 50)).value;
    expect([50, 100].flatMap(runPct => shown(raceOf(100, runPct), goal, 0))).toEqual([
      '2:00',
      '4:00',
    ]);
    expect(readGoal(goalDraftFrom(goal), raceOf()).value).toEqual(goal);
  });

  test('never changes the total, at any scaling', () => {
    const percent = fc.constantFrom(...PERCENTS);
    const own = fc.record({ seconds: fc.nat(4000), scale: fc.constantFrom(0.5, 1, 2) });
    const splits = fc.dictionary(fc.constantFrom(...segmentsOf(raceOf()).map(({ id }) => id)), own);
    fc.assert(
      fc.property(
        percent,
        percent,
        fc.integer({ min: 2700, max: 18_000 }),
        splits,
        (stationPct, runPct, seconds, ownSplits) => {
          const routine = raceOf(stationPct, runPct);
          const planned = plannedSeconds(routine, goalOf(seconds, 'women', ownSplits));
          expect(sum(planned)).toBe(sum(plannedSeconds(routine, goalOf(seconds, 'women'))));
          expect(Math.min(...planned)).toBeGreaterThanOrEqual(0);
        },
      ),
    );
  });

  test.each([
    ['55:00', 'noRoom'],
    ['0', 'zeroTime'],
    ['4.28', 'ambiguousTime'],
  ])('of %s is refused', (time, code) =>
    expect(readGoal(withSplit(raceOf(), 0, time), raceOf()).problems).toEqual({
      'goal.0': { code },
    }),
  );
});

test.each([
  ['1:25:00', 5100],
  [' 12500 ', 5100],
  ['85:00', 5100],
  ['', undefined],
  ['1:25', 'noRaceTime'],
  ['85', 'noRaceTime'],
  ['12:50:00', 'noRaceTime'],
  ['fast', 'notTime'],
])('a goal of %j', (time, expected) => {
  const { value, problems } = readGoal({ time, ownSplits: {} }, raceOf());
  expect(value ? value.seconds : problems.goal.code).toBe(expected);
});
