import { readName, readNumber, VALUE_RULE } from '../input/text';
import { isOwner } from '../plan/people';
import { exercisesOf } from '../plan/routine';
import { copyRoutine } from '../plan/template';
import { idSource, people, routineOf } from '../testing/workouts';
import { readDraft } from './draft';
import { blankRow, newDraft, withKind, withName, withUnit } from './edits';
import { draftFrom } from './fromRoutine';
import { readLineUp } from './lineUp';
import { loadsNameOf, withDivisionChosen } from './presets';

test.each([
  ['65,5', 65.5],
  [' 65.5 ', 65.5],
  ['1000', 1000],
  ['1 000', 1000],
  ['1\u00a0000,5', 1000.5],
  [',5', 0.5],
  ['12.', 12],
  ['１２', 12],
  ['0', 0],
  ['100000', 100_000],
])('%j reads as %d', (typed, value) => expect(readNumber(typed, VALUE_RULE)).toEqual({ value }));

test.each([
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['1.000,5', 'ambiguous'],
  ['-3', 'negative'],
  ['−3', 'negative'],
  ['ten', 'notNumber'],
  ['1e3', 'notNumber'],
  ['0x10', 'notNumber'],
  ['1 2', 'notNumber'],
  ['10²', 'notNumber'],
  ['100001', 'outOfRange'],
  ['0,125', 'tooPrecise'],
  [' ', 'required'],
])('%j is refused as %s', (typed, code) =>
  expect(readNumber(typed, VALUE_RULE).problem.code).toBe(code),
);

test('a name is counted in characters and kept as typed', () => {
  expect(readName(` ${'🏋'.repeat(30)} `, 30)).toEqual({ value: '🏋'.repeat(30) });
  expect(readName('<b>"Row"</b>', 30)).toEqual({ value: '<b>"Row"</b>' });
  expect(readName('x'.repeat(31), 30)).toEqual({ problem: { code: 'tooLong', max: 30 } });
});

function read(rows) {
  const { value, problems } = readLineUp(
    { rows: rows.map(row => ({ ...row, rowId: row.id })) },
    { people: [], pastPeople: () => [], ownerNames: ['Me', 'Ich'] },
  );
  return { value: value?.people, problems };
}

test('the owner is one person in every language', () => {
  expect(read(people(' ICH ', 'Ann')).value.map(isOwner)).toEqual([true, false]);
  expect(read(people('Me', 'ich')).problems).toEqual({ ich: { code: 'duplicateName' } });
});

test('participants are one to twelve, with names that differ in more than case or spaces', () => {
  expect(read(people('Ann', ' aNN ')).problems).toEqual({
    ' aNN ': { code: 'duplicateName' },
  });
  expect(read(people(' ')).problems).toEqual({ ' ': { code: 'required' } });
  expect(read(people(...'ABCDEFGHIJKLM')).problems).toEqual({
    M: { code: 'tooMany', max: 12 },
  });
  expect(read(people('Ann', '')).value).toEqual(people('Ann'));
});

describe('a draft', () => {
  test('reads back as the routine that it came from', () => {
    const routine = routineOf(
      'circuit',
      ['A', { name: 'B', kind: 'run', target: { value: 1000.25, unit: 'meters' } }],
      { rounds: 20 },
    );
    expect(readDraft(draftFrom(routine)).value).toEqual(routine);
  });

  test('names every field that is wrong', () => {
    const routine = routineOf('interval', [{ name: 'A', workSec: 4, restSec: 601 }], {
      name: '',
      rounds: 100,
    });
    expect(readDraft(draftFrom(routine)).problems).toEqual({
      name: { code: 'required' },
      rounds: { code: 'outOfRange', min: 1, max: 99 },
      'e0.work': { code: 'outOfRange', min: 5, max: 600 },
      'e0.rest': { code: 'outOfRange', min: 0, max: 600 },
    });
  });

  test('passes over a blank row, but not one with a target', () => {
    const problemsOf = exercises => readDraft(draftFrom(routineOf('station', exercises))).problems;
    expect(problemsOf(['A', ''])).toBeUndefined();
    expect(problemsOf([''])).toEqual({ 'e0.name': { code: 'noExercise' } });
    expect(problemsOf(['A', { name: '', target: { value: 5, unit: 'reps' } }])).toEqual({
      'e1.name': { code: 'required' },
    });
    expect(problemsOf(Array(101).fill('A'))).toEqual({ rows: { code: 'tooMany', max: 100 } });
  });
});

describe('the unit of a row', () => {
  const named = name => row => withName(row, name, ['run']);
  const unit = value => row => withUnit(row, value);
  const kind = value => row => withKind(row, value);
  test.each([
    ['the name Run', [named('Run')], 'meters'],
    ['renaming a run', [named('Run'), named('Hill sprint')], 'meters'],
    ['a switch to Run', [kind('run')], 'meters'],
    ['a name that only began with Run', [named('Run'), named('Runner lunges')], 'reps'],
    ['choosing kg and switching twice', [unit('kg'), kind('run'), kind('station')], 'kg'],
    ['choosing reps and switching to Run', [unit('reps'), kind('run')], 'meters'],
  ])('after typing 400 and %s', (_, edits, unit) => {
    const typed = { ...blankRow('row'), target: '400' };
    expect(edits.reduce((row, edit) => ({ ...row, ...edit(row) }), typed).unit).toBe(unit);
  });
});

describe('a division', () => {
  const fresh = newDraft('race', 'Race', { exercises: [] }, idSource());
  const chosen = (draft, division) => ({ ...draft, ...withDivisionChosen(draft, division) });
  const nextAfter = routine =>
    newDraft('race', '', { ...routine, exercises: exercisesOf(routine) }, idSource());

  test('of doubles leaves the loads as they are', () => {
    const men = chosen(fresh, 'openMen');
    expect(chosen(men, 'doubles').rows).toEqual(men.rows);
  });

  test('that shares its loads with another comes back as itself', () => {
    const routine = readDraft(chosen(fresh, 'proWomen')).value;
    expect([fresh, draftFrom(routine), nextAfter(routine)].map(loadsNameOf)).toEqual([
      'noLoads',
      'proWomen',
      'proWomen',
    ]);
  });

  test('changes no loads of one’s own, and gives none to someone who has raced without', () => {
    const own = { ...fresh, rows: fresh.rows.with(3, { ...fresh.rows[3], load: '80' }) };
    const drafts = [chosen(fresh, 'openWomen'), own, nextAfter(readDraft(fresh).value)];
    expect(drafts.map(draft => loadsNameOf(chosen(draft, 'openMen')))).toEqual([
      'openMen',
      'ownLoads',
      'noLoads',
    ]);
  });
});

test('a copy has a distinct name within 60 characters', () => {
  const copy = (name, taken) => copyRoutine(routineOf('station', ['A'], { name }), taken);
  expect(copy('Legs', ['legs (2)']).name).toBe('Legs (3)');
  expect(copy('Legs (2)', []).name).toBe('Legs (3)');
  expect(copy('🏋'.repeat(60), []).name).toBe(`${'🏋'.repeat(56)} (2)`);
});
