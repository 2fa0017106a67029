import fc from 'fast-check';
import { parse } from 'valibot';
import { workoutSchema } from '../formats/schemas';
import { planOf } from '../plan/plan';
import { confirmWorkout, logOf, revertWorkout } from '../record/revision';
import { digestOf } from '../results/digest';
import { doubtsOf } from '../results/doubts';
import { rankingOf } from '../results/ranking';
import { resultOf, resultsInClass } from '../results/result';
import { expectSoundTimes } from '../testing/arbitraries';
import { bestLike, historyOf, onDay, two } from '../testing/days';
import { classOfRaces, hasRecordings, recordedRaces } from '../testing/recordings';
import {
  corrected,
  people,
  play,
  raceOf,
  routineOf,
  splitsScript,
  START_MS,
  workoutOf,
} from '../testing/workouts';
import { cueDue } from './cues';
import { progressOf } from './progress';
import { lastTapperOf, recoverSession, reopenSession } from './session';

const NAMES = ['Ann', 'Ben', 'Cleo'];
const classOf = (gapSec = 0, more = {}) => ({
  participants: people(...NAMES),
  ownPace: { gapSec, ...more },
});
const [ann, ben, cleo] = NAMES.map(mark => ({ mark }));
const splitsOf = workout =>
  resultsInClass(workout).map(own =>
    own.splits.map(({ status, seconds }) => (status === 'done' ? seconds : status)),
  );
const table = (workout, history = [workout]) =>
  rankingOf(workout, historyOf(history)).map(({ place, person, result: { ms }, change }) => [
    place,
    person.name,
    ms && ms / 1000,
    change?.by,
  ]);

(hasRecordings ? test : test.skip)(
  'ten real races, run as one class 30 s apart, give every split and total',
  () => {
    const { names, script, splits } = classOfRaces(30);
    const workout = workoutOf(raceOf(), script, {
      participants: people(...names),
      ownPace: { gapSec: 30 },
    });
    expect(splitsOf(workout)).toEqual(splits);
    expect(resultsInClass(workout).map(own => own.breakdown.seconds.total)).toEqual(
      recordedRaces().map(({ total }) => total),
    );
  },
);

describe('whatever is tapped', () => {
  const routine = routineOf('station', ['A', 'B'], { rounds: 2 });
  const entries = fc.tuple(
    fc.nat(20_000).map(ms => ms / 1000),
    fc.constantFrom(
      ann,
      ann,
      ben,
      ben,
      cleo,
      { unmark: 'Ann' },
      'pause',
      'resume',
      'resume',
      'next',
    ),
  );
  const scripts = fc.array(entries, { maxLength: 40, size: 'max' });
  const classes = fc
    .tuple(fc.constantFrom(0, 7, 30), fc.constantFrom({}, { isFinishOnly: true }))
    .map(args => classOf(...args));
  const completed = (script, options) =>
    workoutOf(routine, [...script.flat(), 'resume', 1, 'finish'], options);

  test('one person’s taps never change another’s times', () => {
    fc.assert(
      fc.property(scripts, classes, fc.nat(2), (script, options, place) => {
        // Nobody goes back once the last has finished.
        fc.pre(NAMES[place] !== 'Ann' || !!play(routine, script.flat(), options).open);
        const alone = script.map(([wait, tap]) =>
          (tap.mark ?? tap.unmark ?? NAMES[place]) !== NAMES[place] ? [wait] : [wait, tap],
        );
        const [withOthers, without] = [script, alone].map(
          taps => completed(taps, options).recorded.lanes[place],
        );
        expect(withOthers).toEqual(without);
      }),
    );
  });

  test('the rules of time hold for each person, and the class lasts until its last tap', () => {
    fc.assert(
      fc.property(scripts, classes, (script, options) => {
        const workout = parse(workoutSchema, completed(script, options));
        NAMES.forEach(name => expectSoundTimes(workout, name));
        expect(resultOf(workout).breakdown.ms.total).toBe(
          play(routine, [...script.flat(), 'resume', 1, 'finish'], options).last.end.at,
        );
      }),
    );
  });

  test('a tap that is undone leaves no trace, and a kill restores every person', () => {
    fc.assert(
      fc.property(scripts, classes, fc.constantFrom(ann, ben, cleo), (script, options, tap) => {
        const before = play(routine, [...script.flat(), 1], options);
        const tapped = play(routine, [...script.flat(), 1, tap], options);
        fc.pre(
          tapped.open !== undefined && tapped.session.events.length > before.session.events.length,
        );
        expect(lastTapperOf(tapped.session, tapped.progress).name).toBe(tap.mark);
        expect(play(routine, [...script.flat(), 1, tap, 'undo'], options).progress).toEqual({
          ...before.progress,
          redo: expect.anything(),
        });
        const spansOf = ({ lanes }) => lanes;
        expect(spansOf(progressOf(recoverSession(tapped.session), tapped.at + 60_000))).toEqual(
          spansOf(tapped.progress),
        );
      }),
    );
  });
});

test('each is signalled off in turn; a pause stops everybody, also those who wait', () => {
  const { session } = play(two, [10, 'pause', 100, 'resume'], classOf(30));
  const starts = [];
  for (let [at, doneAt] = [110_000, 110_000]; at < 200_000; at += 250) {
    const due = cueDue(session, doneAt, at);
    doneAt = due.doneAt;
    if (due.cue?.kind === 'work') starts.push([due.cue.at / 1000, due.cue.lane]);
  }
  expect(starts).toEqual([
    [130, 1],
    [160, 2],
  ]);
});

test('Finish gives no time to those under way, even in their last phase, or still waiting', () => {
  const workout = workoutOf(two, [20, ann, ben, 20, ann, 5, ben, 10, 'finish'], classOf(30));
  expect(splitsOf(workout)).toEqual([
    [20, 20],
    [15, 'cut'],
    ['notReached', 'notReached'],
  ]);
  expect(table(workout)).toEqual([
    [1, 'Ann', 40, undefined],
    [undefined, 'Ben', undefined, undefined],
    [undefined, 'Cleo', undefined, undefined],
  ]);
});

describe('a result at one’s own pace', () => {
  const script = [50, ben, 10, ann, cleo, 40, ben, 20, ann, cleo];
  const workout = onDay(2, two, script, classOf());
  const solo = onDay(1, two, splitsScript([70, 60]), { participants: people('Ann') });

  test('is that person’s, like a solo one', () => {
    expect(table(workout, [solo, workout])).toEqual([
      [1, 'Ben', 100, undefined],
      [2, 'Ann', 120, -10],
      [2, 'Cleo', 120, undefined],
    ]);
    expect(bestLike(solo, historyOf([solo, workout])).ms).toBe(120_000);
  });

  test('is corrected and confirmed without touching the others', () => {
    const slipped = onDay(2, two, [1, ann, 30, ben, 59, ann, ben, cleo, 60, cleo], classOf(30));
    const doubtful = record => digestOf(record).parts.map(({ isImplausible }) => isImplausible);
    const confirmed = confirmWorkout(slipped, [0]);
    expect([slipped, confirmed].map(doubtful)).toEqual([
      [true, true, false],
      [false, true, false],
    ]);

    const mended = corrected(confirmed, { '1/e0 phase': '45' }, { personId: 'Ben' });
    expect(splitsOf(mended)).toEqual([
      [1, 89],
      [45, 59],
      [30, 60],
    ]);
    expect(doubtful(mended)).toEqual([false, false, false]);
    expect(logOf(mended).startedAt).toBe(slipped.recorded.startedAt);
    expect(revertWorkout(mended, 1, START_MS).correction).toBeUndefined();
  });

  test('has its own goal, and no correction of it touches the class’s name, note or date', () => {
    const goalOf = ([first, second]) =>
      first.name === 'Ben' && !second ? { seconds: 5100, ownSplits: {} } : undefined;

    const race = workoutOf(raceOf(), [300, ben, 5, 'finish'], { ...classOf(), goalOf });
    const named = corrected(race, { name: 'Monday', note: 'Hot', date: '2027-02-22' });
    const parts = resultsInClass(named);
    expect(
      parts.map(({ splitPlan, isCorrected }) => [splitPlan?.goalSeconds, isCorrected]),
    ).toEqual([
      [undefined, false],
      [5100, false],
      [undefined, false],
    ]);
    expect(revertWorkout(named, 1, START_MS)).toMatchObject({
      correction: { name: 'Monday' },
      note: 'Hot',
    });
  });

  test('keeps its goal when it is done again by fewer, unless they have cleared theirs', () => {
    const start = (plan, goal) => planOf(plan, () => goal);
    const all = start(
      { routine: raceOf(), people: people(...NAMES), pace: { gapSec: 0 } },
      { seconds: 5100, ownSplits: {} },
    );
    const fewer = { ...all, people: people('Ann', 'Ben') };
    expect(start(fewer, undefined).splitPlan.goalSeconds).toBe(5100);
    expect(start(fewer, { ownSplits: {} }).splitPlan).toBeUndefined();
  });

  test('goes on running after Back to workout, though somebody was due to start', () => {
    const { session } = play(two, [50, 'finish'], classOf(30));
    const { pause, lanes } = progressOf(reopenSession(session, 70_000), 70_000);
    expect([pause, ...lanes.map(({ origin }) => origin.at)]).toEqual([
      undefined,
      0,
      30_000,
      60_000,
    ]);
  });

  test('with finish times only has a total, no splits, and is doubted against the best', () => {
    const finishes = onDay(
      3,
      two,
      [30, ann, 90, ben, 10, cleo],
      classOf(0, { isFinishOnly: true }),
    );
    expect(table(finishes, [solo, workout, finishes])).toEqual([
      [1, 'Ann', 30, undefined],
      [2, 'Ben', 120, 20],
      [3, 'Cleo', 130, 10],
    ]);
    expect(splitsOf(finishes)[0]).toEqual([]);
    const history = historyOf([solo, finishes]);
    expect(bestLike(solo, history).ms).toBe(130_000);
    expect(doubtsOf(resultOf(finishes, 'Ann'), digestOf(solo))).toMatchObject([
      { bestMs: 130_000 },
    ]);
  });
});

test('with shared phases, the change is against the same person’s last such finish', () => {
  const shared = (day, names, last) =>
    onDay(day, two, [60, 'next', last, ann, 5, 'next'], { participants: people(...names) });
  const workouts = [
    shared(1, ['Ben', 'Ann'], 50),
    onDay(2, two, splitsScript([30, 30]), { participants: people('Ann') }),
    shared(3, NAMES, 40),
  ];
  expect(table(workouts[2], workouts)[0]).toEqual([1, 'Ann', 100, -10]);
});

test('a wrong tap that is noticed late is taken back for that person alone', () => {
  const script = [10, ann, 5, ben, 5, cleo, 20, { unmark: 'Ann' }];
  const ending = [5, ann, 5, ben, 5, cleo, 5, ann];
  expect(splitsOf(workoutOf(two, [...script, ...ending], classOf()))).toEqual([
    [45, 15],
    [15, 35],
    [20, 35],
  ]);
  const undone = workoutOf(two, [...script, 'undo', ...ending], classOf());
  expect(splitsOf(undone)[0]).toEqual([10, 35]);
  const nothingLeft = play(two, [10, ann, 5, { unmark: 'Ann' }, 5, { unmark: 'Ann' }], classOf());
  expect(nothingLeft.session.events.map(({ type }) => type)).toEqual(['mark', 'unmark']);
  expect(nothingLeft.progress.undo).toBeDefined();
});
