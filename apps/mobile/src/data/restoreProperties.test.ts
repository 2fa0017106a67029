import { isSame } from '@tracker/core/collections';
import { laterOf } from '@tracker/core/exchange/lineage';
import { editsOf, followsTemplate } from '@tracker/core/plan/template';
import { correctWorkout, logOf } from '@tracker/core/record/revision';
import { standingOf } from '@tracker/core/results/bests';
import { options, routines, scripts } from '@tracker/core/testing/arbitraries';
import { corrected, people, play, routineOf, START_MS } from '@tracker/core/testing/workouts';
import fc from 'fast-check';
import { backupOf, contentOf, restoreInto } from './testing/backups';
import { launchOn, memoryDisk, relaunch } from './testing/memoryDisk';

const ENDING = ['resume', 6, 'finish', 'finish'];
const pick = (items, choice) => items[choice % items.length];
const startClock = () => jest.useFakeTimers({ now: START_MS });

test('backup and restore into an empty app give the same screens’ figures', () => {
  const entries = fc.record({
    routine: routines,
    script: scripts,
    name: fc.string({ unit: 'binary', minLength: 1 }),
    group: fc.constantFrom({}, options, { ...options, ownPace: { gapSec: 5 } }),
    hasTemplate: fc.boolean(),
    fate: fc.constantFrom('kept', 'corrected', 'trashed', 'repeated'),
  });
  fc.assert(
    fc.property(fc.array(entries, { maxLength: 5 }), fc.boolean(), (history, soundOn) => {
      startClock();
      const [there, disk] = [launchOn(memoryDisk()), memoryDisk()];
      there.preferences.write({ ...there.preferences.read(), soundOn, people: people('Ann') });
      history.forEach(({ script, name, group, hasTemplate, fate, ...entry }, index) => {
        const routine = { ...entry.routine, name };
        const templateId = hasTemplate ? there.templates.create(routine).id : undefined;

        const plan = { ...group, templateId, typed: { '1/Me': ['12,5'] } };
        const run = (id, taps) =>
          there.run(play(routine, [...taps, ...ENDING], { ...plan, id }).session);
        const workout = run(`w${index}`, script.flat());
        if (fate === 'repeated') run(`again${index}`, [1, ...script.flat()]);
        if (fate === 'trashed') there.trash.add(workout.id, Date.now());
        if (fate === 'corrected')
          there.workouts.save(correctWorkout(workout, { note: 'Windy' }, 'edit'));
      });
      const figuresOn = phone => ({
        ...contentOf(phone),
        standings: phone.listed().map(digest => standingOf(digest, phone.listed())),
      });
      const here = launchOn(disk);
      restoreInto(here, backupOf(there));
      expect(figuresOn(here)).toEqual(figuresOn(there));
      expect(figuresOn(relaunch(disk))).toEqual(figuresOn(there));
    }),
    { numRuns: 80 },
  );
});

const version = choice => routineOf('station', [`Version ${choice % 3}`]);

/** What a user does on one of two phones. `files` are all backups made so far. */
const ACTIONS = {
  create: ({ templates }, choice) => templates.create(version(choice)),
  edit: ({ templates }, choice, { template }) =>
    template && templates.update(template.id, version(choice)),
  remove: ({ templates }, _, { template }) => template && templates.remove(template.id),
  complete: (phone, _, { template }) =>
    template &&
    phone.run(
      play(template.routine, [5, 'next'], { id: `w${Date.now()}`, templateId: template.id })
        .session,
    ),
  correct: (phone, _, { workout }) =>
    workout && phone.workouts.save(corrected(workout, { name: `At ${Date.now()}` })),
  trash: ({ trash }, _, { workout }) => workout && trash.add(workout.id, Date.now()),
  mute: ({ preferences }) => preferences.write({ ...preferences.read(), soundOn: false }),
  save: (phone, _, { files }) => files.unshift(backupOf(phone)),
  restore: (phone, choice, { files }) => restoreInto(phone, pick(files, choice)),
};

const steps = fc.array(
  fc.tuple(
    fc.nat(1),
    fc.constantFrom(...Object.keys(ACTIONS), 'edit', 'edit', 'complete', 'save'),
    fc.nat(5),
  ),
  { maxLength: 25, size: 'max' },
);

/** Two phones that began with one template and went their ways: the disk of one, and a backup of the other. */
function drift(sequence) {
  startClock();
  const disk = memoryDisk();
  const phones = [launchOn(disk), launchOn(memoryDisk())];
  phones[0].templates.create(version(0));
  const files = [backupOf(phones[0])];
  restoreInto(phones[1], files[0]);
  for (const [which, name, choice] of sequence) {
    jest.advanceTimersByTime(1000);
    const phone = phones[which];
    const template = pick(phone.templates.list(), choice);
    const workout = phone.read(pick(phone.listed(), choice)?.id);
    ACTIONS[name](phone, choice, { template, workout, files });
  }
  return { stored: disk.content(), file: backupOf(phones[1]) };
}

function expectNothingLost(before, phone) {
  for (const [index, workout] of before.workouts.entries()) {
    const now = phone.read(workout.id);
    if (isSame(now.edits, workout.edits)) expect(now).toEqual(workout);
    else expect(laterOf(workout.edits?.name, now.edits.name)).toBe('copy');
    expect(phone.trash.deletionOf(workout.id)).toEqual(before.deletions[index]);
  }
  for (const template of before.templates) {
    const now = phone.templates.read(template.id);
    if (template.frozen) expect(now).toEqual(template);
    else if (laterOf(editsOf(template), editsOf(now)) !== 'copy')
      expect(now.routine).toEqual(template.routine);
  }
  const { workouts, digests } = contentOf(phone);
  expect(digests.map(({ name }) => name)).toEqual(workouts.map(one => logOf(one).name));
  for (const { templateId, routine } of workouts) {
    const template = phone.templates.read(templateId);
    if (template)
      expect([template.frozen, followsTemplate(routine, template)]).toEqual([true, true]);
  }
}

test('a restore loses nothing, freezing holds, and a second one writes nothing', () => {
  let conflicts = 0;
  fc.assert(
    fc.property(steps, sequence => {
      const { stored, file } = drift(sequence);
      const disk = memoryDisk(stored);
      const phone = launchOn(disk);
      const before = contentOf(phone);
      conflicts += restoreInto(phone, file).templates.beside;
      expectNothingLost(before, phone);
      disk.writesLeft = 0;
      expect(restoreInto(phone, file).isIncomplete).toBe(false);
    }),
  );
  expect(conflicts).toBeGreaterThan(20);
});

test('a kill or full storage at any write loses nothing, and a second try completes it', () => {
  let stops = 0;
  fc.assert(
    fc.property(steps, sequence => {
      const { stored, file } = drift(sequence);
      const whole = launchOn(memoryDisk(stored));
      const before = contentOf(whole);
      restoreInto(whole, file);
      for (let writes = 0; ; writes++, stops++) {
        const disk = memoryDisk(stored);
        const full = launchOn(disk);
        disk.writesLeft = writes;
        if (!restoreInto(full, file).isIncomplete) break;
        const killed = relaunch(disk);
        // Nothing shows that is not on disk, and nothing waits.
        expect([contentOf(full), full.heard.blocked]).toEqual([contentOf(killed), []]);
        expectNothingLost(before, killed);
        disk.writesLeft = Infinity;
        for (const phone of [full, killed]) {
          restoreInto(phone, file);
          expect(contentOf(phone)).toEqual(contentOf(whole));
        }
      }
    }),
    { numRuns: 100 },
  );
  expect(stops).toBeGreaterThan(100);
});
