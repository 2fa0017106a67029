import { peopleKey } from '../plan/people';
import { historyOf, onDay } from '../testing/days';
import { people, raceOf, splitsScript } from '../testing/workouts';
import { latestFullDistance, nextRaceDay } from './raceDay';
import { resultOf } from './result';

const [me, ann, pair] = [['Me'], ['Ann'], ['Me', 'Ann']].map(names => peopleKey(people(...names)));
const on = raceDay => ({ seconds: 5100, raceDay, ownSplits: {} });

test.each([
  ['over a change to summer time', { [me]: on('2027-04-17') }, [me, 38]],
  ['on the day', { [me]: on('2027-03-10') }, [me, 0]],
  ['after the day', { [me]: on('2027-03-09') }, undefined],
  ['without a day', { [me]: on(undefined) }, undefined],
  [
    'of the owner’s nearest',
    { [me]: on('2027-05-01'), [pair]: on('2027-03-20'), [ann]: on('2027-03-11') },
    [pair, 10],
  ],
  [
    'of someone else, if the owner has none',
    { [me]: on('2027-01-01'), [ann]: on('2027-03-11') },
    [ann, 1],
  ],
])('the days left %s', (_, goals, expected) => {
  const race = nextRaceDay(goals, '2027-03-10');
  expect(race && [race.whose, race.daysLeft]).toEqual(expected);
});

test('the goal is set against the latest sound race that has runs and stations', () => {
  const race = (day, percents, seconds, options) =>
    onDay(day, raceOf(...percents), splitsScript(Array(16).fill(seconds)), options);
  const latest = workouts =>
    latestFullDistance(me, historyOf(workouts), ({ id, personId }) =>
      resultOf(
        workouts.find(workout => workout.id === id),
        personId,
      ),
    );
  const full = race(0, [100, 100], 300);
  const untelling = [
    race(2, [0, 100], 250),
    race(3, [100, 100], 250, { participants: people('Ann') }),
    race(4, [100, 100], 5),
    onDay(5, raceOf(), [300, 'finish']),
    onDay(6, raceOf(50, 50), [2000, { mark: 'Me' }, 5, { mark: 'Ann' }], {
      participants: people('Me', 'Ann'),
      ownPace: { gapSec: 0, isFinishOnly: true },
    }),
  ];
  expect(latest(untelling)).toBeUndefined();
  expect(latest([full, ...untelling])).toEqual({ seconds: 4800, isEstimate: false });
  expect(latest([full, race(1, [50, 50], 140), ...untelling])).toEqual({
    seconds: 4480,
    isEstimate: true,
  });
});
