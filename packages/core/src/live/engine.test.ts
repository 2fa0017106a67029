import {
  allows,
  breakdownOf,
  cellKey,
  endedEarly,
  finishLeavesOut,
  personResults,
  progressOf,
  recoverSession,
  applyCommand,
  completeSession,
} from '..';
import { people, play, routineOf, splitsScript, START_MS, workoutOf } from '../testing';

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

  test('a completed workout is not reopened', () => {
    expect(play(three, [...splitsScript([1, 1, 1]), 1, 'undo']).progress.open).toBeUndefined();
  });

  test('Finish while paused ends where the pause began, and the rest is not reached', () => {
    const workout = workoutOf(three, [10, 'next', 5, 'pause', 60, 'finish']);
    const breakdown = breakdownOf(workout);
    expect(breakdown).toMatchObject({ reached: 2, planned: 3, ms: { total: 15_000, manual: 0 } });
    expect(breakdown.splits.map(({ status }) => status)).toEqual(['done', 'cut', 'notReached']);
    expect(workout.endedAt).toBe('2027-03-01T09:00:15.000Z');
  });

  test('Finish in the last phase is a full workout', () => {
    const { session, progress } = play(three, [1, 'next', 1, 'next', 1]);
    expect(finishLeavesOut(session, progress)).toBeUndefined();
    expect(endedEarly(breakdownOf(workoutOf(three, [1, 'next', 1, 'next', 1, 'finish'])))).toBe(
      false,
    );
  });
});

describe('after a kill', () => {
  function finishAfter(script, choice, secondsLater) {
    const stored = play(three, script).session;
    const { session, at } = recoverSession(stored, stored.checkpoint.wallMs + secondsLater * 1000);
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

  test('a date set back leaves no gap', () => {
    expect(finishAfter([20], 'resume', -3600)).toMatchObject({ total: 21_000, manual: 0 });
  });

  test('a workout that was already paused offers only Resume', () => {
    const { session, at } = recoverSession(play(three, [20, 'pause']).session, START_MS + 90_000);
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
    expect(workout.phases).toHaveLength(99);
    expect(play(interval(5, 0, 99), [499.999]).progress.open.step.round).toBe(99);
  });

  test('8 × 20 s and 10 s last 4:00, from after the pre-start, and rest is no pause', () => {
    const workout = workoutOf(interval(20, 10, 8), [245]);
    expect(totals(workout)).toMatchObject({ total: 240_000, active: 240_000 });
    expect(workout.startedAt).toBe('2027-03-01T09:00:05.000Z');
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

  test('Next skips ahead', () => {
    expect(times(workoutOf(interval(10, 5, 2), [1, 'next', 4, 'next', 99]))).toEqual([4, 5, 10, 5]);
  });
});

describe('circuits', () => {
  const circuit = routineOf('circuit', ['A', 'B'], { rounds: 2 });
  const cell = (round, exerciseId) => cellKey({ round, participantId: 'Me', exerciseId });

  test('the sheet is a detected pause however short, and blank differs from 0', () => {
    const typed = { [cell(1, 'e0')]: ' 65,5 ', [cell(1, 'e1')]: '', [cell(2, 'e1')]: '0' };
    const workout = workoutOf(circuit, splitsScript([10, 10, 2, 10, 10, 3]), { typed });
    expect(totals(workout)).toMatchObject({ total: 45_000, detected: 5000 });
    expect(
      workout.roundValues.map(({ round, exerciseId, value }) => [round, exerciseId, value]),
    ).toEqual([
      [1, 'e0', 65.5],
      [2, 'e1', 0],
    ]);
  });

  test('Finish on the last exercise still opens the sheet', () => {
    expect(play(circuit, [...splitsScript([1, 1, 1, 1]), 1, 'finish']).progress.open.kind).toBe(
      'sheet',
    );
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
    const results = personResults(workoutOf(three, script, options));
    expect(results.map(({ splits }) => splits.map(({ ms }) => ms))).toEqual([
      [10_000, undefined, 6000],
      [15_000, undefined, undefined],
    ]);
    expect(results.map(({ finishMs }) => finishMs)).toEqual([34_000, undefined]);
  });

  test('Undo takes back the mark that closed the phase', () => {
    const { open } = play(three, [10, ann, 1, ben, 1, 'undo'], options).progress;
    expect([open.kind, Object.keys(open.marks)]).toEqual(['phase', ['Ann']]);
  });

  test('an interval keeps to its clock when all are marked', () => {
    const routine = routineOf('interval', [{ name: 'A', workSec: 20, restSec: 0 }]);
    expect(times(workoutOf(routine, [8, ann, 1, ben, 60], options))).toEqual([20]);
  });
});
