import { stepsOf } from '../plan/steps';
import { FIELDS } from '../record/correctionDraft';
import { entryField, readEntry } from '../record/entry';
import { resultOf } from '../results/result';
import { options } from '../testing/arbitraries';
import { two } from '../testing/days';
import { corrected, people, raceOf, workoutOf } from '../testing/workouts';
import { mergeWorkout } from './mergeWorkouts';

const timeOf = (workout, index) =>
  FIELDS.time({ step: stepsOf(workout.routine)[index], of: 'phase' });

test('two corrected splits of an official result both stay, under its finish time', () => {
  const routine = raceOf();
  const typed = Object.fromEntries(stepsOf(routine).map(step => [entryField(step), '5:00']));
  const now = { startedAt: '2027-03-01T08:00:00.000Z', utcOffsetMin: 60 };
  const race = readEntry({
    id: 'e',
    routine,
    people: people('Me'),
    typed: { ...typed, finish: '1:25:00' },
    now,
  }).value;
  const { workout, hasConflict } = mergeWorkout(
    corrected(race, { [timeOf(race, 0)]: '5:30', note: 'Hot' }),
    corrected(race, { [timeOf(race, 8)]: '5:10', name: 'Berlin' }),
  );
  const { name, ms, splits, breakdown } = resultOf(workout);
  expect([hasConflict, name, workout.note, ms]).toEqual([false, 'Berlin', 'Hot', 5_100_000]);
  expect([splits[0].seconds, splits[8].seconds, breakdown.seconds.transition]).toEqual([
    330, 310, 260,
  ]);
});

test.each([
  [false, 35],
  [true, 60],
])(
  'times that do not fit together cost neither side its name or note (the file’s: %s)',
  (prefersCopy, seconds) => {
    const shared = workoutOf(two, [30, { mark: 'Ann' }, 30, 'next', 60, 'next'], options);
    const split = FIELDS.split(stepsOf(two)[0], 'Ann');
    const { workout, hasConflict } = mergeWorkout(
      corrected(shared, { [timeOf(shared, 0)]: '0:35', note: 'Hot' }),
      corrected(shared, { [split]: '0:50', name: 'Berlin' }),
      prefersCopy,
    );
    const { name, splits } = resultOf(workout);
    expect([hasConflict, name, workout.note, splits[0].seconds]).toEqual([
      true,
      'Berlin',
      'Hot',
      seconds,
    ]);
  },
);
