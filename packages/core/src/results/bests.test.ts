import { spansBackFrom } from '../live/spans';
import { OWNER_ID } from '../plan/people';
import { exercisesOf } from '../plan/routine';
import { confirmWorkout } from '../record/revision';
import { bestLike, compared, historyOf, onDay, raceOn, two } from '../testing/days';
import { corrected, kg, people, play, raceOf, routineOf, splitsScript } from '../testing/workouts';
import { bestFor, newBestSplits, standingAt } from './bests';
import { stationsUnlike } from './compare';
import { doubtsOf } from './doubts';
import { differencesOf, gapAtSplit, referenceOf } from './reference';
import { resultOf } from './result';

describe('bests', () => {
  test('count transitions but not manual pauses, and only the same work done earlier in full', () => {
    const history = [
      onDay(1, two, [50, 'endPhase', 40, 'next', 50, 'next']),
      onDay(2, routineOf('station', ['row', 'wallballs'], { name: 'Other' }), [
        60,
        'pause',
        500,
        'resume',
        'next',
        60,
        'next',
      ]),
      onDay(3, two, [5, 'finish']),
      onDay(
        4,
        routineOf('station', ['Row', { name: 'Wall balls', target: { value: 5, unit: 'reps' } }]),
        splitsScript([1, 1]),
      ),
      onDay(5, two, splitsScript([70, 70])),
      onDay(9, two, splitsScript([50, 50])),
    ];
    expect(standingAt({ workoutId: 'day-5' }, historyOf(history)).best.id).toBe('day-2');
    expect(bestLike(history[0], historyOf(history)).id).toBe('day-9');
  });

  test('belong to one person by whatever name, or to one team', () => {
    const by = (day, seconds, participants) =>
      onDay(day, two, splitsScript([seconds, seconds]), { participants });
    const history = historyOf([
      by(1, 60, people('Me')),
      by(2, 40, people('Ann', 'Ben')),
      by(3, 50, people('Ann')),
    ]);
    const bestOf = participants => bestFor(two, participants, history)?.id;
    expect(
      [
        [{ id: OWNER_ID, name: 'Ich' }],
        [{ id: 'Ann', name: 'Anna' }],
        people('Ben', 'Ann'),
        people('Ben'),
      ].map(bestOf),
    ).toEqual(['day-1', 'day-3', 'day-2', undefined]);
  });

  test('take no notice of the loads of skipped stations', () => {
    const loaded = raceOf(0, 25);
    exercisesOf(loaded)[3].load = kg(152);
    const [plain, other] = [raceOn(1, 0, 25), onDay(2, loaded, splitsScript(Array(8).fill(60)))];
    expect(bestLike(other, historyOf([plain])).id).toBe('day-1');
    expect(compared([plain, other]).comparison.differs).toEqual([false, false]);
    expect(stationsUnlike(loaded, plain.routine)).toEqual([]);
  });

  test('have differences that add up, transitions included', () => {
    const best = onDay(1, two, [60, 'endPhase', 5, 'next', 60, 'next']);
    const result = resultOf(onDay(2, two, [61, 'endPhase', 2, 'next', 61, 'next']));
    const rows = result.splits.map(split =>
      differencesOf(split, result, referenceOf(undefined, resultOf(best))),
    );
    expect(rows).toEqual([{ phase: 1, transition: -3 }, { phase: 1 }]);
  });

  test('the live gap is on the total clock at each split', () => {
    const best = onDay(1, two, [10, 'pause', 99, 'resume', 50, 'endPhase', 20, 'next', 60, 'next']);
    expect(
      spansBackFrom(play(two, splitsScript([65, 70])).last)
        .reverse()
        .map(span => gapAtSplit(span, referenceOf(undefined, resultOf(best)))),
    ).toEqual([5, -5]);
  });

  test('a best split beats every earlier race, and is never a skipped phase', () => {
    const race = (day, first, second) =>
      onDay(day, raceOf(0, 25), splitsScript([first, second, ...Array(6).fill(60)]));
    const bestSplits = (...races) =>
      newBestSplits(
        resultOf(races.at(-1)),
        standingAt(resultOf(races.at(-1)), historyOf(races)),
      ).map(({ step }) => step.index);
    expect(bestSplits(race(1, 60, 50), race(2, 55, 70), race(3, 54, 51))).toEqual([0]);
    expect(bestSplits(race(3, 54, 51))).toEqual([]);
    expect(bestSplits(race(1, 60.4, 60.6), race(2, 60.5, 60.7))).toEqual([]);
    expect(bestSplits(race(1, 60.4, 60), race(2, 60.3, 60))).toEqual([0]);
  });
});

describe('a doubtful result', () => {
  const runAndRow = routineOf('station', [{ name: 'Run', kind: 'run' }, 'Row']);

  test.each([
    [[1.999, 2], ['Run']],
    [[10_800, 3600], []],
    [
      [10_800.001, 3600.001],
      ['Run', 'Row'],
    ],
  ])('of %j s names %j', (seconds, names) => {
    const doubts = doubtsOf(resultOf(onDay(1, runAndRow, splitsScript(seconds))));
    expect(doubts.map(({ split }) => split.step.item.name)).toEqual(names);
  });

  test.each([
    [19.999, true],
    [20, false],
    [180, false],
    [180.001, true],
  ])('of %d s after a best of 60 s: %s', (seconds, isDoubtful) => {
    const [best, next] = [
      onDay(1, two, splitsScript([60, 60])),
      onDay(2, two, splitsScript([seconds, 60])),
    ];
    const standing = standingAt({ workoutId: 'day-2' }, historyOf([best, next]));
    expect([standing.isDoubtful, doubtsOf(resultOf(next), standing.best).length > 0]).toEqual([
      isDoubtful,
      isDoubtful,
    ]);
  });

  test('can be a transition that was left open', () => {
    const workout = onDay(1, two, [30, 'endPhase', 3601, 'next', 30, 'next']);
    expect(doubtsOf(resultOf(workout))).toMatchObject([{ isTransition: true }]);
  });

  test('is not a countdown, nor a phase that Finish cut short', () => {
    const interval = routineOf('interval', [{ name: 'A', workSec: 20, restSec: 0 }]);
    expect([
      doubtsOf(resultOf(onDay(1, interval, [6, 'next']))),
      doubtsOf(resultOf(onDay(1, two, [1, 'finish']))),
    ]).toEqual([[], []]);
  });

  test('is no best and no reference until it is corrected or confirmed', () => {
    const [first, slip] = [
      onDay(1, two, splitsScript([60, 60])),
      onDay(2, two, splitsScript([60, 1])),
    ];
    const bestWith = workout => bestLike(first, historyOf([first, workout])).id;
    const confirmed = confirmWorkout(slip, [0]);
    expect(
      [
        slip,
        corrected(slip, { note: 'Windy' }),
        corrected(slip, { '1/e1 phase': '55' }),
        confirmed,
        corrected(confirmed, { note: 'Windy' }),
        corrected(confirmed, { '1/e0 phase': '1' }),
      ].map(bestWith),
    ).toEqual(['day-1', 'day-1', 'day-2', 'day-2', 'day-2', 'day-1']);
  });
});
