import { breakdownOf } from '../record/breakdown';
import { completeSession } from '../record/complete';
import {
  eachResultOf,
  people,
  play,
  routineOf,
  splitsScript,
  workoutOf,
} from '../testing/workouts';
import { openSpanOf, progressOf } from './progress';
import { firstRefusedCell, percentOfTarget, withTyped } from './roundValues';
import { allows, applyCommand, recoverSession, reopenSession, showsSheet } from './session';

const three = routineOf('station', ['A', 'B', 'C']);
const times = workout => breakdownOf(workout).splits.map(({ ms }) => ms / 1000);
const totals = workout => breakdownOf(workout).ms;

describe('stations', () => {
  test.each([
    [[10], 0, 0],
    [[10.001], 0, 10_001],
    [[15], 0, 15_000],
    [[6, 'pause', 30, 'resume', 3], 30_000, 0],
    [[8, 'pause', 30, 'resume', 7], 30_000, 15_000],
  ])('a transition of %j has %i ms manual and %i ms detected', (transition, manual, detected) => {
    const workout = workoutOf(three, [
      20,
      'endPhase',
      ...transition,
      'next',
      20,
      'next',
      20,
      'next',
    ]);
    expect(totals(workout)).toMatchObject({ manual, detected });
    expect(times(workout)).toEqual([20, 20, 20]);
  });

  test('an advance within 500 ms of Start or of the last one is ignored', () => {
    expect(
      times(
        workoutOf(three, [0.499, 'next', 0.001, 'next', 0.2, 'endPhase', 0.3, 'next', 1, 'next']),
      ),
    ).toEqual([0.5, 0.5, 1]);
  });

  test('End phase on the last phase completes the workout', () => {
    expect(totals(workoutOf(three, [1, 'next', 1, 'next', 1, 'endPhase'])).total).toBe(3000);
  });

  test('Undo gives the time since to the reopened phase and keeps manual pauses', () => {
    const workout = workoutOf(three, [
      10,
      'next',
      5,
      'pause',
      30,
      'resume',
      'endPhase',
      5,
      'undo',
      'undo',
      ...splitsScript([2, 3, 4]),
    ]);
    expect(times(workout)).toEqual([22, 3, 4]);
    expect(totals(workout).manual).toBe(30_000);
  });

  test.each(['next', 'endPhase', 'finish'])('a completing %s can be taken back', tap => {
    const { session, at } = play(three, [...splitsScript([10, 10]), 10, tap]);
    const done = applyCommand(reopenSession(session, at), { type: 'next' }, 95_000);
    expect(times(completeSession(done, progressOf(done, 95_000)))).toEqual([10, 10, 75]);
  });

  test('Finish while paused ends where the pause began, and the rest is not reached', () => {
    const workout = workoutOf(three, [10, 'next', 5, 'pause', 60, 'finish']);
    const breakdown = breakdownOf(workout);
    expect(breakdown).toMatchObject({ reached: 2, planned: 3, ms: { total: 15_000, manual: 0 } });
    expect(breakdown.splits.map(({ status }) => status)).toEqual(['done', 'cut', 'notReached']);
  });
});

describe('after a kill', () => {
  function finishAfter(script, choice, secondsLater) {
    const stored = play(three, script).session;
    const [session, at] = [recoverSession(stored), stored.checkpoint.at + secondsLater * 1000];
    const done = applyCommand(
      applyCommand(session, { type: choice }, at),
      { type: 'finish' },
      at + 1000,
    );
    return totals(completeSession(done, progressOf(done, at + 1000)));
  }

  test('Resume books the gap as a manual pause', () => {
    expect(finishAfter([20], 'resume', 60)).toMatchObject({ total: 81_000, manual: 60_000 });
  });

  test('"I kept going" gives the gap to the open phase', () => {
    expect(finishAfter([20], 'keptGoing', 60)).toMatchObject({ total: 81_000, manual: 0 });
  });

  test('a workout that was already paused offers only Resume', () => {
    const [session, at] = [recoverSession(play(three, [20, 'pause']).session), 90_000];
    expect(allows(session, progressOf(session, at), 'keptGoing')).toBe(false);
    expect(allows(session, progressOf(session, at), 'resume')).toBe(true);
  });
});

describe('intervals', () => {
  const interval = (workSec, restSec, rounds) =>
    routineOf('interval', [{ name: 'A', workSec, restSec }], { rounds });

  test('99 rounds of 5 s and 0 s end at exactly 495 s, however late anyone looks', () => {
    const workout = workoutOf(interval(5, 0, 99), [9999]);
    expect(totals(workout).total).toBe(495_000);
    expect(times(workout)).toHaveLength(99);
    expect(play(interval(5, 0, 99), [499.999]).open.step.round).toBe(99);
  });

  test('8 × 20 s and 10 s last 4:00, from after the pre-start, and rest is no pause', () => {
    const workout = workoutOf(interval(20, 10, 8), [245]);
    expect(totals(workout)).toMatchObject({ total: 240_000, active: 240_000 });
    expect(workout.recorded.startedAt).toBe('2027-03-01T09:00:05.000Z');
  });

  test('a pause shifts the boundaries; one in the pre-start is not part of the workout', () => {
    const workout = workoutOf(interval(10, 5, 1), [
      2,
      'pause',
      7,
      'resume',
      6,
      'pause',
      30,
      'resume',
      99,
    ]);
    expect(totals(workout)).toMatchObject({ total: 45_000, manual: 30_000 });
    expect(times(workout)).toEqual([10, 5]);
  });

  test('Next just after a switch is ignored', () => {
    const { open } = play(interval(20, 10, 3), [35.15, 'next']);
    expect(open.step).toMatchObject({ kind: 'work', round: 2 });
  });

  test('Undo takes back a skip, but not past a switch', () => {
    const stepAfter = seconds => play(interval(20, 10, 8), [10, 'next', seconds, 'undo']).open.step;
    expect(stepAfter(3)).toMatchObject({ kind: 'work', round: 1 });
    expect(stepAfter(200)).toMatchObject({ kind: 'work', round: 8 });
  });

  test('Finish 2 s into the last round ends it early; in the last rest it does not', () => {
    const tabata = interval(20, 10, 8);

    expect(breakdownOf(workoutOf(tabata, [217, 'finish']))).toMatchObject({
      reached: 7,
      planned: 8,
    });
    expect(breakdownOf(workoutOf(tabata, [237, 'finish']))).toMatchObject({
      reached: 8,
      planned: 8,
    });
  });

  test('one that is reopened goes on, or is paused where it was finished if it would have switched since', () => {
    const { session } = play(interval(20, 10, 8), [40, 'finish']);
    const [soon, late] = [50_000, 160_000].map(at => progressOf(reopenSession(session, at), at));
    expect([soon.pause, late.pause.at, openSpanOf(late).step.round]).toEqual([
      undefined,
      40_000,
      2,
    ]);
    expect(play(interval(20, 10, 8), [10, 'next', 999]).progress.undo).toBeUndefined();
  });

  test('Next skips ahead', () => {
    expect(times(workoutOf(interval(10, 5, 2), [1, 'next', 4, 'next', 99]))).toEqual([4, 5, 10, 5]);
  });
});

describe('circuits', () => {
  const circuit = routineOf('circuit', ['A', 'B'], { rounds: 2 });

  test('the sheet is a detected pause however short, and blank differs from 0', () => {
    const typed = { '1/Me': [' 65,5 ', ''], '2/Me': ['', '0'] };
    const workout = workoutOf(circuit, splitsScript([10, 10, 2, 10, 10, 3]), { typed });
    expect(totals(workout)).toMatchObject({ total: 45_000, detected: 5000 });
    expect(workout.recorded.values).toEqual({ '1/Me': [65.5, null], '2/Me': [null, 0] });
  });

  test.each([
    [
      'on the last exercise',
      [...splitsScript([5, 5, 5, 5]), 5],
      { total: 28_000, detected: 8000 },
      4,
    ],
    ['early', [5], { total: 8000, detected: 3000 }, 1],
    ['in a pause', [5, 'pause', 60], { total: 5000, detected: 0 }, 1],
    [
      'in a paused sheet',
      [5, 'next', 5, 'next', 2, 'pause', 60],
      { total: 12_000, detected: 2000 },
      2,
    ],
  ])('Finish %s asks for the values first', (_, script, ms, reached) => {
    expect(showsSheet(play(circuit, [...script, 'finish']).progress)).toBe(true);
    const workout = workoutOf(circuit, [...script, 'finish', 3, 'finish'], {
      typed: { '1/Me': ['7', ''] },
    });
    expect(breakdownOf(workout)).toMatchObject({ ms, reached });
    expect(workout.recorded.values).toEqual({ '1/Me': [7, null] });
  });

  test('a huge paste stays refused without being stored', () => {
    const cell = { round: 1, participantId: 'Me', column: 1 };
    const session = withTyped(play(circuit, []).session, cell, `1${' '.repeat(1e6)}1`);
    expect(JSON.stringify(session.typed).length).toBeLessThan(60);
    expect(firstRefusedCell(session, 2)).toEqual(cell);
  });

  test('only a value that reaches its target is 100 percent', () => {
    const percents = [996, 1000, 1004, 667].map(value =>
      percentOfTarget(value, { target: { value: 1000 } }),
    );
    expect(percents).toEqual([99, 100, 100, 67]);
  });
});

describe('groups', () => {
  const options = { participants: people('Ann', 'Ben') };
  const [ann, ben] = [{ mark: 'Ann' }, { mark: 'Ben' }];

  test('splits leave out manual pauses, the last mark opens a transition, and no mark is no time', () => {
    const script = [
      10,
      ann,
      'pause',
      30,
      'resume',
      5,
      ben,
      4,
      'next',
      7,
      ben,
      1,
      ben,
      1,
      'next',
      6,
      ann,
      1,
      'next',
    ];
    const results = eachResultOf(workoutOf(three, script, options));
    expect(results.map(({ splits }) => splits.map(({ ms, status }) => ms || status))).toEqual([
      [10_000, 'unmarked', 6000],
      [15_000, 'unmarked', 'unmarked'],
    ]);
    expect(results.map(({ ms }) => ms)).toEqual([34_000, undefined]);
  });

  test('Undo takes back the mark that closed the phase', () => {
    const { open } = play(three, [10, ann, 1, ben, 1, 'undo'], options);
    expect([open.kind, Object.keys(open.marks)]).toEqual(['phase', ['Ann']]);
  });

  test('Undo takes back an unmarking, and nothing else', () => {
    const script = [10, ann, 2, ben, 1, ben, 1, 'undo'];
    const { open } = play(three, script, { participants: people('Ann', 'Ben', 'Cleo') });
    expect(open.marks).toEqual({ Ann: 10_000, Ben: 12_000 });
  });

  test.each([
    ['Next', three, [20, 'next', 0.15, ann]],
    ['End phase', three, [20, 'endPhase', 0.15, ann]],
    [
      'a switch',
      routineOf('interval', [{ name: 'A', workSec: 20, restSec: 0 }], { rounds: 2 }),
      [25.15, ann],
    ],
  ])('a mark just after %s belongs to the phase that has ended', (_, routine, script) => {
    const { last, open } = play(routine, script, options);
    expect([last.marks, open.marks]).toEqual([{ Ann: 20_000 }, {}]);
  });

  test('nobody has a finish time without the last planned phase', () => {
    const results = eachResultOf(workoutOf(three, [5, 'next', 5, ann, 1, 'finish'], options));
    expect(results.map(({ ms }) => ms)).toEqual([undefined, undefined]);
  });

  test('an interval keeps to its clock when all are marked', () => {
    const routine = routineOf('interval', [{ name: 'A', workSec: 20, restSec: 0 }]);
    expect(times(workoutOf(routine, [8, ann, 1, ben, 60], options))).toEqual([20]);
  });
});
