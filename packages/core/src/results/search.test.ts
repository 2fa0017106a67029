import { OWNER_ID } from '../plan/people';
import { historyOf, onDay, raceOn, two } from '../testing/days';
import { corrected, people, raceOf, routineOf, splitsScript } from '../testing/workouts';
import { searchHistory } from './search';

const names = {
  people: [
    { id: OWNER_ID, name: 'Ich' },
    { id: 'José', name: 'Jörg' },
  ],
  raceExercises: { sledPull: 'Schlitten ziehen', wallBalls: 'Wall Balls' },
};
const found = (workouts, typed) =>
  searchHistory(historyOf(workouts), typed, names).map(({ id }) => id);
const minutes = count => splitsScript(Array(count).fill(60));

test.each([
  ['', ['day-2', 'day-1', 'day-0']],
  [' WALLBALLS ', ['day-2', 'day-1', 'day-0']],
  ['jose', ['day-1']],
  ['joerg', ['day-1']],
  ['windy row', ['day-0']],
  ['schlitten', ['day-2']],
  ['ich', ['day-2', 'day-0']],
  ['.*', []],
])('searching for %j', (typed, ids) => {
  const workouts = [
    corrected(onDay(0, two, minutes(2)), { note: 'Very windy' }),
    onDay(1, two, minutes(2), { participants: people('José') }),
    raceOn(2, 100, 100),
  ];
  expect(found(workouts, typed)).toEqual(ids);
});

test.each([
  ['farmers', 'Farmer’s walk', true],
  ["farmer's", 'Farmers carry', true],
  ['koeln', 'Köln', true],
  ['koln', 'Köln', true],
  ['köln', 'Koeln', true],
  ['strasse', 'Straße', true],
  ['lodz', 'Łódź', true],
  ['pullups', 'Pull‑ups', true],
  ['toes', 'Toss', false],
])('%j in %j is %s', (typed, name, isFound) => {
  expect(found([onDay(0, routineOf('station', [name]), minutes(1))], typed).length > 0).toBe(
    isFound,
  );
});

test('an exercise finds only the workouts in which somebody began it', () => {
  const finishOnly = {
    participants: people('Ann', 'Ben'),
    ownPace: { gapSec: 0, isFinishOnly: true },
  };
  const marks = [60, { mark: 'Ann' }, 5, { mark: 'Ben' }];
  const races = [
    raceOn(0, 0, 100),
    onDay(1, raceOf(), [...minutes(5), 5, 'skip', ...minutes(10)]),
    onDay(2, raceOf(), [...minutes(2), 5, 'finish']),
    onDay(3, raceOf(0, 100), marks, finishOnly),
    onDay(4, raceOf(), marks, finishOnly),
    raceOn(5, 100, 100),
  ];
  expect(found(races, 'schlitten')).toEqual(['day-5', 'day-4']);
  expect(found([onDay(0, two, [60, 'next', 5, 'skip'])], 'wall')).toEqual([]);
});
