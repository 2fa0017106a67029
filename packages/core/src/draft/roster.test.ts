import fc from 'fast-check';
import {
  lineUpOf,
  nameKey,
  personKey,
  personNamed,
  readLineUp,
  renamed,
  shortNames,
  typedRow,
  withPersonToggled,
  withRemembered,
  withRenames,
} from '..';
import { people } from '../testing';

const rosterOf = (list, past = []) => ({
  people: list,
  pastPeople: () => past,
  ownerNames: ['Me', 'Ich'],
});
const roster = rosterOf(withRemembered([], people('Me', 'Ana', 'Ben')));
const [ana, ben] = roster.people;
const namesIn = (lineUp, known = roster) =>
  readLineUp(lineUp, known).preview.participants.map(({ name }) => name);

test('people are remembered once each, without the owner, and keep their places', () => {
  expect(withRemembered(roster.people, people('Cleo', 'BEN'))).toEqual([
    { name: 'Ana' },
    { name: 'Ben' },
    { name: 'Cleo' },
  ]);
});

test('a typed row follows the rename of its own person, remembered by then or not', () => {
  const rows = ['Me', 'ana ', 'Dev', 'Alex'].map(name => typedRow(name, name, roster));
  const after = rosterOf([
    renamed(ana, 'Alexandra', roster).value,
    renamed({ name: 'Dev' }, 'Devi', roster).value,
  ]);
  expect(withRenames({ rows }, roster).rows).toEqual(rows);
  expect(namesIn(withRenames({ rows }, after), after)).toEqual(['Me', 'Alexandra', 'Devi', 'Alex']);
});

test('someone who was renamed and then forgotten is known by their latest name', () => {
  const anna = renamed(ana, 'Anna', roster).value;
  const isAna = (name, known) => personKey(personNamed(name, known)) === personKey(ana);
  expect(['anna', 'Ana'].map(name => isAna(name, rosterOf([], [anna])))).toEqual([true, false]);
  expect(isAna('Ana', rosterOf([anna], [ana]))).toBe(false);
});

test('a renamed person stays the same person, and their old name is free for another', () => {
  const anna = renamed(ana, ' Anna ', roster).value;
  const after = rosterOf([anna, ben]);
  expect([anna, personNamed('ANNA', after)].map(personKey)).toEqual([
    personKey(ana),
    personKey(ana),
  ]);
  expect(personKey(personNamed('Ana', after))).not.toBe(personKey(ana));
  expect(['ben', 'ich', ' '].map(name => renamed(ana, name, roster).problem.code)).toEqual([
    'duplicateName',
    'duplicateName',
    'required',
  ]);
  expect(namesIn(lineUpOf({ participants: people('Ana', 'Ben', 'Dev') }, after), after)).toEqual([
    'Anna',
    'Ben',
    'Dev',
  ]);
});

test('a chip switches a person on or off, also one who was typed; one who is forgotten drops out', () => {
  const typed = { rows: people('Me', 'ana') };
  const changed = [ana, ben].reduce(
    (lineUp, person) => withPersonToggled(lineUp, person, 'new', roster),
    typed,
  );
  expect([namesIn(changed), namesIn(changed, rosterOf([ana]))]).toEqual([['Me', 'Ben'], ['Me']]);
});

test('whoever is switched on takes their chip’s place', () => {
  expect(namesIn(withPersonToggled({ rows: people('Dev', 'Ben') }, ana, 'new', roster))).toEqual([
    'Ana',
    'Ben',
    'Dev',
  ]);
});

test('own pace needs two people and a gap that can be read', () => {
  const read = (names, gap) => readLineUp({ rows: people(...names), isOwnPace: true, gap }, roster);
  expect(read(['Me'], 'x').value.ownPace).toBeUndefined();
  expect([' 30 ', ''].map(gap => read(['Me', 'Ana'], gap).value.ownPace)).toEqual([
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
