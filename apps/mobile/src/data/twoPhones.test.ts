import { personNamed, renamed, withRemembered } from '@tracker/core/draft/roster';
import { mergePeople } from '@tracker/core/exchange/mergePeople';
import { LIMITS } from '@tracker/core/limits';
import { OWNER_ID, peopleKey } from '@tracker/core/plan/people';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { logOf } from '@tracker/core/record/revision';
import { historyOfPerson, peopleIn, resultsIn } from '@tracker/core/results/digest';
import { DAY_MS } from '@tracker/core/seconds';
import { two } from '@tracker/core/testing/days';
import { backupIn } from '@tracker/core/testing/exchange';
import { corrected, idSource, people, play, START_MS } from '@tracker/core/testing/workouts';
import fc from 'fast-check';
import { joinPeople, knownOwnerId } from './people';
import { backupOf, restoreInto } from './testing/backups';
import { launchOn, memoryDisk } from './testing/memoryDisk';

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

const newId = idSource('person');
const newPhone = () => launchOn(memoryDisk());
const rosterOn = phone => ({
  people: phone.preferences.read().people,
  pastPeople: () => peopleIn(phone.workouts.list()),
  ownerNames: ['Me'],
});
const named = (phone, name) => personNamed(name, rosterOn(phone), newId());
const prefer = (phone, changes) =>
  phone.preferences.write({ ...phone.preferences.read(), ...changes });
const namesOn = phone => rosterOn(phone).people.map(({ name }) => name);
const resultsOf = (phone, name) =>
  historyOfPerson(phone.listed(), named(phone, name).id)
    .map(({ id }) => id)
    .sort();

/** Each person's last split is their number in `seconds`. */
function train(
  phone,
  id,
  names,
  { seconds = names.map(() => 50), ownPace = names.length > 1 ? { gapSec: 0 } : undefined } = {},
) {
  const participants = names.map(name => named(phone, name));
  prefer(phone, { people: withRemembered(rosterOn(phone).people, participants) });
  const taps = participants.map(person => (names.length > 1 ? { mark: person.id } : 'next'));
  const last = taps.flatMap((tap, place) => [seconds[place] - (seconds[place - 1] ?? 0), tap]);
  return phone.run(
    play(two, [60, ...taps, ...(ownPace === null ? [1, 'next'] : []), ...last], {
      id,
      participants,
      ownPace,
    }).session,
  );
}

function rename(phone, from, to) {
  const roster = rosterOn(phone);
  prefer(phone, {
    people: roster.people.map(
      person => (person.name === from && renamed(person, to, roster, newId()).value) || person,
    ),
  });
}

const correct = (phone, id, typed, name = '') =>
  phone.workouts.save(corrected(phone.read(id), typed, { personId: named(phone, name).id }));

function sharingAClass(options) {
  const [here, there] = [newPhone(), newPhone()];
  train(here, 'class', ['Ann', 'Ben'], options);
  restoreInto(there, backupOf(here));
  return [here, there];
}

test('corrections of two people, a note and a new name all stay', () => {
  const [here, there] = sharingAClass();
  correct(here, 'class', { '1/e0 phase': '40', note: 'Hot' }, 'Ann');
  correct(there, 'class', { '1/e0 phase': '45', name: 'Monday' }, 'Ben');
  expect(restoreInto(here, backupOf(there)).conflicts).toEqual([]);
  expect(here.listed()).toMatchObject([
    { name: 'Monday', note: 'Hot', parts: [{ ms: 90_000 }, { ms: 95_000 }] },
  ]);
});

test('splits of a shared phase merge by person, and one that no longer fits its phase is asked about', () => {
  const [here, there] = sharingAClass({ ownPace: null });
  const split = name => `1/e1 split ${named(here, name).id}`;
  correct(here, 'class', { [split('Ann')]: '30' });
  correct(there, 'class', { [split('Ben')]: '35' });
  restoreInto(here, backupOf(there));
  expect(here.listed()[0].parts).toMatchObject([{ ms: 91_000 }, { ms: 96_000 }]);
  correct(here, 'class', { '1/e1 phase': '40' });
  correct(there, 'class', { [split('Ben')]: '45' });
  expect(restoreInto(here, backupOf(there))).toMatchObject({
    conflicts: ['Test'],
    workouts: { kept: 1 },
  });
});

test('a partner’s results and goal stay theirs, and they are asked about unless this phone is empty or made the file', () => {
  const [here, there] = [newPhone(), newPhone()];
  train(there, 'theirs', ['Me']);
  prefer(there, { raceGoals: { '["Me"]': { seconds: 5100, ownSplits: {} } } });
  const asks = phone => !knownOwnerId(here, backupIn(backupOf(phone)));
  expect(asks(there)).toBe(false);
  train(here, 'mine', ['Me']);
  expect([there, here].map(asks)).toEqual([true, false]);
  restoreInto(here, backupOf(there), { owner: named(here, 'Alex') });
  restoreInto(there, backupOf(here), { owner: named(there, 'Sam') });
  expect([
    resultsOf(here, 'Me'),
    resultsOf(here, 'Alex'),
    resultsOf(there, 'Me'),
    namesOn(there),
  ]).toEqual([['mine'], ['theirs'], ['theirs'], ['Sam']]);
  expect(Object.keys(here.preferences.read().raceGoals)).toEqual([
    peopleKey([named(here, 'Alex')]),
  ]);
});

test('a rename travels with its results and goal, and the old name is someone else’s', () => {
  const [here, there] = sharingAClass();
  const older = backupOf(there);
  rename(there, 'Ann', 'Beth');
  train(there, 'beth', ['Beth']);
  train(there, 'newcomer', ['Ann']);
  prefer(there, {
    raceGoals: { [peopleKey([named(there, 'Beth')])]: { seconds: 5100, ownSplits: {} } },
  });
  for (const file of [backupOf(there), older]) restoreInto(here, file);
  expect([namesOn(here), resultsOf(here, 'Beth'), resultsOf(here, 'Ann')]).toEqual([
    ['Beth', 'Ben', 'Ann'],
    ['beth', 'class'],
    ['newcomer'],
  ]);
  expect(here.preferences.read().raceGoals[peopleKey([named(here, 'Beth')])].seconds).toBe(5100);
});

test('two people can be joined unless they trained together, and an older backup does not part them', () => {
  const [here] = sharingAClass();
  train(here, 'solo', ['Anna']);
  const older = backupOf(here);
  const join = (...names) => joinPeople(here, ...names.map(name => named(here, name).id));
  expect([join('Ben', 'Ann'), join('Anna', 'Ann')]).toEqual([false, true]);
  here.workouts.remove('solo');
  restoreInto(here, older);
  expect([namesOn(here), resultsOf(here, 'Ann')]).toEqual([
    ['Ann', 'Ben'],
    ['class', 'solo'],
  ]);
});

test('the name of someone who was joined does not come back with a backup', () => {
  const here = newPhone();
  train(here, 'first', ['Ann']);
  train(here, 'second', ['Anna']);
  rename(here, 'Ann', 'Annie');
  const older = backupOf(here);
  joinPeople(here, named(here, 'Annie').id, named(here, 'Anna').id);
  restoreInto(here, older);
  expect(namesOn(here)).toEqual(['Anna']);
});

test('nobody here makes way for the file’s people', () => {
  const full = people(
    ...Array.from({ length: LIMITS.rememberedPeople }, (_, place) => `P${place}`),
  );
  expect(mergePeople(full, people('Ann')).people).toEqual(full);
});

describe('two phones that edit, rename and exchange backups in any order, with wrong clocks', () => {
  // A last split tells who really did a result: the owners take 21 and 22 s, Ann 23, Ben 24 and Cleo 25.
  const FIELD_VALUES = {
    name: workout => logOf(workout).name,
    note: workout => workout.note,
    first: workout => String(breakdownOf(workout, 0).splits[0].seconds),
    last: workout => String(breakdownOf(workout, 1).splits[0].seconds),
  };
  const pick = (items, choice) => items[choice % items.length];
  const humansOn = phone =>
    resultsIn(phone.listed()).map(({ people: [{ id }], splitsMs }) => ({
      id,
      human: splitsMs[1] / 1000,
    }));

  function nameOfHuman({ phone }, human) {
    const id = humansOn(phone).find(result => result.human === human)?.id;
    return rosterOn(phone).people.find(person => person.id === id)?.name ?? 'Cleo';
  }

  /** `seen` has, by workout and field, the values that led to a side's own. */
  const ACTIONS = {
    train(side, choice, stamp) {
      const human = 23 + (choice % 3);
      train(side.phone, `w${stamp}`, ['Me', nameOfHuman(side, human)], {
        seconds: [side.human, human],
      });
    },
    edit({ phone, seen }, choice, stamp) {
      const [{ id }, field] = [
        pick(phone.listed(), choice >> 2),
        pick(Object.keys(FIELD_VALUES), choice),
      ];
      const lane = { first: 0, last: 1 }[field];
      phone.workouts.save(
        corrected(phone.read(id), { [lane === undefined ? field : '1/e0 phase']: stamp }, { lane }),
      );
      seen[`${id} ${field}`] = [...(seen[`${id} ${field}`] ?? []), stamp];
    },
    rename: (side, choice, stamp) =>
      rename(
        side.phone,
        nameOfHuman(side, 23 + (choice % 3)),
        choice % 3 < 2 ? pick(['Ann', 'Ben', stamp], choice >> 2) : stamp,
      ),
    save: (side, _, __, files) =>
      files.unshift({ text: backupOf(side.phone), human: side.human, seen: { ...side.seen } }),
    restore({ phone, human, seen }, choice, _, files) {
      const [file, prefersCopy] = [pick(files, choice >> 2), choice % 2 === 1];
      if (!file) return;
      const owner = named(phone, file.human === human ? 'Me' : 'Partner');
      const { conflicts } = restoreInto(phone, file.text, { owner, prefersCopy });
      for (const [cell, theirs] of Object.entries(file.seen)) {
        const own = seen[cell] ?? [];
        if (own.includes(theirs.at(-1))) continue;
        const isConflict = own.length > 0 && !theirs.includes(own.at(-1));
        if (isConflict) expect(conflicts).not.toEqual([]);
        if (!isConflict || prefersCopy) seen[cell] = theirs;
        outcomes[isConflict ? 'asked' : 'merged']++;
      }
    },
  };
  const outcomes = { asked: 0, merged: 0 };

  test('lose no change unasked, and give no result to another person', () => {
    const steps = fc.tuple(
      fc.nat(1),
      fc.constantFrom(...Object.keys(ACTIONS), 'edit', 'edit', 'restore'),
      fc.nat(11),
      fc.integer({ min: -900, max: 900 }),
    );
    fc.assert(
      fc.property(fc.array(steps, { maxLength: 40, size: 'max' }), sequence => {
        const sides = sharingAClass({ seconds: [23, 24] }).map((phone, place) => ({
          phone,
          human: 21 + place,
          seen: {},
        }));
        const files = [];
        sequence.forEach(([which, action, choice, daysOff], index) => {
          jest.setSystemTime(START_MS + daysOff * DAY_MS);
          const { phone, human, seen } = sides[which];
          ACTIONS[action](sides[which], choice, String(index + 10), files);
          for (const [cell, values] of Object.entries(seen)) {
            const [id, field] = cell.split(' ');
            expect(FIELD_VALUES[field](phone.read(id))).toBe(values.at(-1));
          }
          const results = [{ id: OWNER_ID, human }, ...humansOn(phone)];
          const isMixedUp = (a, b) =>
            a.id === b.id ? a.human !== b.human : a.human === b.human && a.human !== 25;
          // Cleo is typed in on each phone, and may be renamed before they have met.
          expect(results.filter(a => results.some(b => isMixedUp(a, b)))).toEqual([]);
        });
      }),
      { numRuns: 200 },
    );
    expect(Math.min(outcomes.asked, outcomes.merged)).toBeGreaterThan(20);
  });
});
