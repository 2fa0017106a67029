import { parse } from 'valibot';
import { MODES, routineSchema } from '../formats/schemas';
import { fixedLengthMs } from '../plan/length';
import { exercisesOf } from '../plan/routine';
import { signatureOf } from '../plan/signature';
import { stepsOf } from '../plan/steps';
import { idSource, kg, routineOf } from '../testing/workouts';
import { asLastGiven, rememberExercises } from './catalogue';
import { readDraft } from './draft';
import { blankRow, newDraft, takeSuggestion, withMode } from './edits';
import { draftFrom } from './fromRoutine';
import { timingPresetOf, withTimingPreset } from './presets';
import { starterRoutines } from './starters';

const fresh = mode => newDraft(mode, 'Test', { exercises: [] }, idSource());
const row = (id, changes) => ({ ...blankRow(id), ...changes });
const reps = value => ({ value, unit: 'reps' });

test('a station workout takes rounds and loads, and a load makes it another workout', () => {
  const read = load =>
    readDraft({
      ...fresh('station'),
      rounds: '4',
      rows: [row('a', { name: 'Run' }), row('b', { name: 'Wall balls', target: '25', load })],
    });
  const routine = read(' 6,5 ').value;
  expect(stepsOf(routine)).toHaveLength(8);
  expect(exercisesOf(routine)[1]).toMatchObject({ target: reps(25), load: kg(6.5) });
  expect(signatureOf(read('9').value)).not.toBe(signatureOf(routine));
  expect(read('heavy').problems).toEqual({ 'b.load': { code: 'notNumber' } });
});

test('rounds follow the mode until they are typed', () => {
  const station = fresh('station');
  expect([station, withMode(station, 'circuit')].map(({ rounds }) => rounds)).toEqual(['1', '3']);
  expect(withMode(withMode(station, 'circuit'), 'station').rounds).toBe('1');
  expect(withMode({ ...station, rounds: '5' }, 'circuit').rounds).toBe('5');
});

describe('a suggestion', () => {
  const itemsOf = list => exercisesOf(routineOf('station', list));

  test('has the target and load last given, which a use without any does not erase', () => {
    const first = itemsOf([
      { name: 'Wall balls', target: reps(50) },
      { name: 'wallballs', target: reps(25), loadKg: 6 },
    ]);
    const used = rememberExercises(itemsOf(['Wall Balls', '']), rememberExercises(first, []));
    expect(used).toMatchObject([{ target: reps(25), load: kg(6) }]);
    const inDraft = itemsOf([{ name: 'Wall balls', target: reps(10) }, 'Wall balls']);
    expect(asLastGiven(used[0], inDraft).target).toEqual(reps(10));
  });

  test('keeps a load that is typed', () => {
    const [suggestion] = itemsOf([{ name: 'Sled', target: reps(5), loadKg: 100 }]);
    expect(
      takeSuggestion([row('a', { name: 'Sl', load: '80' })], suggestion, 'a', 'b'),
    ).toMatchObject([{ name: 'Sled', target: '5', load: '80' }]);
  });
});

describe('an interval', () => {
  const withPreset = (draft, preset) => ({ ...draft, ...withTimingPreset(draft, preset) });
  const lengthOf = draft => fixedLengthMs(readDraft(draft).value) / 1000;

  test('needs no name, and a preset sets its length', () => {
    const tabata = withPreset(fresh('interval'), 'tabata');
    const emom = withPreset(tabata, 'emom');
    expect([tabata, emom].map(lengthOf)).toEqual([240, 600]);
    expect([fresh('interval'), tabata, emom].map(timingPresetOf)).toEqual([
      'ownTiming',
      'tabata',
      'emom',
    ]);
    expect(draftFrom(readDraft(emom).value).isEmom).toBe(true);
    expect(readDraft(withPreset(emom, 'tabata')).value.blocks[0].clocks).toBeUndefined();
    const circuit = withMode({ ...emom, rows: [row('a', { name: 'Row' })] }, 'circuit');
    expect(readDraft(circuit).value.blocks[0].clocks).toBeUndefined();
  });

  test('a row that does not count takes none of a preset’s rounds', () => {
    const draft = { ...fresh('interval'), rows: [row('a', { name: 'Row' }), row('b')] };
    expect(lengthOf(withPreset(draft, 'tabata'))).toBe(240);
  });

  test.each([
    ['two nameless rows', [{}, {}], 120],
    ['a blank row that Enter added', [{ name: 'Row' }, {}], 60],
    ['a nameless row with its own timing', [{ name: 'Row' }, { work: '10' }], 90],
    ['a nameless row with a target', [{ name: 'Row' }, { target: '10' }], 120],
  ])('with %s', (_, rows, seconds) => {
    const draft = {
      ...fresh('interval'),
      rounds: '1',
      rows: rows.map((own, id) => row(`${id}`, own)),
    };
    expect(lengthOf(draft)).toBe(seconds);
  });
});

test('there are starters of every mode, and each passes the builder unchanged', () => {
  const routines = starterRoutines({ workout: String, exercise: String }, idSource());
  expect([...new Set(routines.map(({ mode }) => mode))]).toEqual(MODES);
  for (const routine of routines)
    expect(readDraft(draftFrom(parse(routineSchema, routine))).value).toEqual(routine);
});
