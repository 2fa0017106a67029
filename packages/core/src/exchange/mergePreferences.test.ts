import { parse } from 'valibot';
import { FORMATS } from '../formats/records';
import { raceExercises } from '../plan/race';
import { exercisesOf } from '../plan/routine';
import { idSource, kg, routineOf } from '../testing/workouts';
import { portablePreferences, preferenceChanges } from './mergePreferences';

const preferences = choices => parse(FORMATS.preferences.schema, choices);
const changes = (own, copy) => preferenceChanges(preferences(own), preferences(copy));
const exercises = (...names) => exercisesOf(routineOf('station', names));

test('a choice is taken only where this phone is at the default', () => {
  expect(changes({ voiceOn: false, language: 'en' }, { soundOn: false, language: 'de' })).toEqual({
    soundOn: false,
  });
});

test('what is true of one phone is neither written nor taken', () => {
  const device = {
    heartRateEnabled: true,
    healthPermission: 'granted',
    lastBackupAt: '2027-01-01T00:00:00.000Z',
  };
  expect(changes({}, device)).toEqual({});
  expect(portablePreferences(preferences(device))).toEqual(portablePreferences(preferences({})));
  expect(portablePreferences(preferences({}))).not.toHaveProperty('healthPermission');
});

test('lists and tables gain what they lack and keep what they have', () => {
  const goal = seconds => ({ seconds, ownSplits: {} });
  const merged = changes(
    { usedExercises: exercises('Row'), raceGoals: { me: goal(1) } },
    { usedExercises: exercises('ROW', 'Ski'), raceGoals: { me: goal(2), ann: goal(3) } },
  );
  expect(merged.usedExercises.map(({ name }) => name)).toEqual(['Row', 'Ski']);
  expect(merged.raceGoals).toEqual({ me: goal(1), ann: goal(3) });
});

test('a goal gains a race day, and keeps its own', () => {
  const goals = (seconds, raceDay) => ({ raceGoals: { me: { seconds, raceDay, ownSplits: {} } } });
  expect(changes(goals(1), goals(2, '2027-04-17'))).toEqual(goals(1, '2027-04-17'));
  expect(changes(goals(1, '2027-05-01'), goals(2, '2027-04-17'))).toEqual({});
  expect(changes(goals(1, '2027-05-01'), goals(2))).toEqual({});
});

test('the last group and its pace come from one phone', () => {
  const copy = { lastGroup: ['ann', 'ben'], lastPace: { gapSec: 10 } };
  expect([changes({ lastGroup: ['Me', 'ann'] }, copy), changes({}, copy)]).toEqual([{}, copy]);
});

test('a list that is added later merges by name without a rule of its own', () => {
  const withGuests = guests => ({ ...preferences({}), guests });
  expect(preferenceChanges(withGuests(['Ann']), withGuests(['ann', 'Ben']))).toEqual({
    guests: ['Ann', 'Ben'],
  });
});

test('a race’s loads and their division come from one phone', () => {
  const raceStations = raceExercises(idSource()).filter(({ kind }) => kind === 'station');
  const copy = {
    raceStations: raceStations.map(station => ({ ...station, load: kg(9) })),
    raceDivision: 'proMen',
  };
  expect(changes({}, copy)).toEqual(copy);
  expect(changes({ raceStations }, copy)).toEqual({});
});
