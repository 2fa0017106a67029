import fc from 'fast-check';
import { nameKey } from '../input/text';
import { shortNames } from '../plan/shortNames';
import { people } from '../testing/workouts';
import { asOfNow, inChipOrder, lineUpOf, readLineUp, typedRow, withPersonToggled } from './lineUp';
import { personNamed, renamed, withRemembered } from './roster';

const rosterOf = (list, past = []) => ({
  people: list,
  pastPeople: () => past,
  ownerNames: ['Me', 'Ich'],
});
const roster = rosterOf(withRemembered([], people('Me', 'Ana', 'Ben')));
const [ana, ben] = roster.people;
const chosenIn = (lineUp, known = roster) =>
  readLineUp(asOfNow(lineUp, known), known).preview.people;
const namesOf = list => list.map(({ name }) => name);
const namesIn = (...args) => namesOf(chosenIn(...args));
const typed = (...names) => ({
  rows: names.map(name => typedRow(name, name, roster, `new ${name}`)),
});
const chipsFor = lineUp => inChipOrder([...people('Me'), ...roster.people], chosenIn(lineUp));
const toggled = (lineUp, person) =>
  withPersonToggled(lineUp, { ...person, rowId: 'row' }, chipsFor(lineUp), roster);

test('people are remembered once each, without the owner, and keep their places', () => {
  expect(namesOf(withRemembered(roster.people, chosenIn(typed('Cleo', 'BEN', 'Me'))))).toEqual([
    'Ana',
    'Ben',
    'Cleo',
  ]);
});

test('a typed row follows the rename of its own person, remembered by then or not', () => {
  const lineUp = typed('Me', 'ana ', 'Dev', 'Alex');
  const after = rosterOf([
    renamed(ana, 'Alexandra', roster, 'edit').value,
    renamed(chosenIn(lineUp)[2], 'Devi', roster, 'edit').value,
  ]);
  expect(asOfNow(lineUp, roster)).toEqual(lineUp);
  expect(namesIn(lineUp, after)).toEqual(['Me', 'Alexandra', 'Devi', 'Alex']);
});

test('someone who was renamed and then forgotten is known by their latest name', () => {
  const anna = renamed(ana, 'Anna', roster, 'edit').value;
  const isAna = (name, known) => personNamed(name, known, 'new').id === ana.id;
  expect(['anna', 'Ana'].map(name => isAna(name, rosterOf([], [anna])))).toEqual([true, false]);
  expect(isAna('Ana', rosterOf([anna], [ana]))).toBe(false);
});

test('a renamed person stays the same person, and their old name is free for another', () => {
  const after = rosterOf([renamed(ana, ' Anna ', roster, 'edit').value, ben]);
  expect(['ANNA', 'Ana'].map(name => personNamed(name, after, 'new').id)).toEqual([ana.id, 'new']);
  expect(['ben', 'ich', ' '].map(name => renamed(ana, name, roster, 'edit').problem.code)).toEqual([
    'duplicateName',
    'duplicateName',
    'required',
  ]);
  expect(namesIn(lineUpOf({ people: people('Ana', 'Ben', 'Dev') }, after), after)).toEqual([
    'Anna',
    'Ben',
    'Dev',
  ]);
});

test('a chip switches a person on or off, also one who was typed; one who is forgotten frees their place', () => {
  const changed = [ana, ben].reduce(toggled, typed('Me', 'ana'));
  expect([namesIn(changed), namesOf(asOfNow(changed, rosterOf([ana])).rows)]).toEqual([
    ['Me', 'Ben'],
    ['Me'],
  ]);
});

test('the chips stand in the order of the start, and whoever is switched on starts at their chip’s place', () => {
  const lineUp = typed('Ben', 'Ana');
  const withMe = toggled(lineUp, people('Me')[0]);
  expect([namesOf(chipsFor(lineUp)), namesOf(chipsFor(withMe)), namesIn(withMe)]).toEqual(
    Array(3).fill(['Me', 'Ben', 'Ana']),
  );
});

test('own pace needs two people and a gap that can be read', () => {
  const read = (names, gap) => readLineUp({ ...typed(...names), isOwnPace: true, gap }, roster);
  expect(read(['Me'], 'x').value.pace).toBeUndefined();
  expect([' 30 ', ''].map(gap => read(['Me', 'Ana'], gap).value.pace)).toEqual([
    { gapSec: 30 },
    { gapSec: 0 },
  ]);
  expect(read(['Me', 'Ana'], '601').problems.gap.code).toBe('outOfRange');
});

describe('short names', () => {
  test.each([
    [
      ['Ann', 'Benjamin Franklin'],
      ['Ann', 'Benjamin'],
    ],
    [
      ['Alexandra Meier', 'Alexandra Müller', 'Alexander Meier'],
      ['Alexan. Me', 'Alexan. Mü', 'Alexander'],
    ],
    [
      ['Participant 1', 'Participant 2'],
      ['Partici. 1', 'Partici. 2'],
    ],
    [
      ['Maximiliane-Sophie', 'Maximiliane-Marie'],
      ['Maximi…So', 'Maximi…Ma'],
    ],
  ])('%j', (names, expected) => expect(shortNames(names, 10)).toEqual(expected));

  test('always fit and stay distinct', () => {
    const word = fc.constantFrom(
      'Alexandra',
      'Alexander',
      'Al',
      'Müller',
      'Müller-Lüdenscheidt',
      'Meier',
      '🏋🏋',
      '2',
    );
    const names = fc.uniqueArray(
      fc.array(word, { minLength: 1, maxLength: 3 }).map(words => words.join(' ')),
      { maxLength: 12 },
    );
    fc.assert(
      fc.property(names, fc.integer({ min: 7, max: 20 }), (list, most) => {
        const short = shortNames(list, most);
        expect(new Set(short.map(nameKey)).size).toBe(list.length);
        expect(short.filter(name => [...name].length > most)).toEqual([]);
      }),
    );
  });
});

test('a short name does not stop one letter before the end', () => {
  expect(shortNames(['Christina', 'Christiane'], 7)).toEqual(['Chr…na', 'Ch…ane']);
});
