import { exercisesOf } from '@tracker/core/plan/routine';
import { play, routineOf, splitsScript, START_MS } from '@tracker/core/testing/workouts';
import { backupOf, restoreInto } from './testing/backups';
import { launchOn, memoryDisk } from './testing/memoryDisk';

let here, there, id;

const version = name => routineOf('station', [name]);

function edit(phone, name) {
  jest.advanceTimersByTime(1000);
  expect(phone.templates.update(id, version(name))).toBeUndefined();
}

const start = (phone, workoutId, script) =>
  phone.run(
    play(phone.templates.read(id).routine, script, { id: workoutId, templateId: id }).session,
  );
const complete = (phone, workoutId) => start(phone, workoutId, splitsScript([10]));

const labelOf = ({ routine, frozen }) => exercisesOf(routine)[0].name + (frozen ? ' frozen' : '');
const templatesOn = phone => phone.templates.list().map(labelOf).sort();
const templateOf = (phone, workoutId) =>
  labelOf(phone.templates.read(phone.read(workoutId).templateId));

// Two phones with the same editable template.
beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  [here, there] = [launchOn(memoryDisk()), launchOn(memoryDisk())];
  id = there.templates.create(version('First')).id;
  restoreInto(here, backupOf(there));
});

test('a template that a restored workout used is frozen, even if the file lacks it', () => {
  complete(there, 'w');
  there.templates.remove(id);
  restoreInto(here, backupOf(there));
  expect(templateOf(here, 'w')).toBe('First frozen');
});

test('an older backup neither thaws nor changes a frozen template', () => {
  const file = backupOf(here);
  edit(here, 'Edited');
  complete(here, 'w');
  const before = here.templates.list();
  restoreInto(here, file);
  expect(here.templates.list()).toEqual(before);
});

test('an edit on one side counts, whatever the date said', () => {
  const older = backupOf(there);
  jest.setSystemTime(START_MS - 1e10);
  edit(there, 'Later');
  restoreInto(there, older);
  restoreInto(here, backupOf(there));
  expect([templatesOn(here), templatesOn(there)]).toEqual([['Later'], ['Later']]);
});

test('edits on both sides are both kept', () => {
  edit(here, 'Here');
  edit(there, 'There');
  restoreInto(there, backupOf(here));
  restoreInto(here, backupOf(there));
  expect([templatesOn(here), templatesOn(there)]).toEqual(Array(2).fill(['Here', 'There']));
});

test('an edit since the backup stays, and the workout gets its frozen template beside it', () => {
  complete(there, 'w');
  edit(here, 'Edited');
  expect(restoreInto(here, backupOf(there)).templates).toMatchObject({ beside: 1 });
  expect(labelOf(here.templates.read(id))).toBe('Edited');
  expect(templateOf(here, 'w')).toBe('First frozen');
});

test('templates that froze apart keep their own workouts, and going to and fro adds no more', () => {
  edit(here, 'Here');
  edit(there, 'There');
  complete(here, 'own');
  complete(there, 'other');
  for (let trip = 0; trip < 3; trip++) {
    restoreInto(here, backupOf(there));
    restoreInto(there, backupOf(here));
  }
  for (const phone of [here, there]) {
    expect(templatesOn(phone)).toEqual(['Here frozen', 'There frozen']);
    expect([templateOf(phone, 'own'), templateOf(phone, 'other')]).toEqual(templatesOn(phone));
  }
});

test('a deleted template comes back frozen if workouts here used it', () => {
  const file = backupOf(here);
  complete(here, 'w');
  here.templates.remove(id);
  restoreInto(here, file);
  expect(templateOf(here, 'w')).toBe('First frozen');
});

test('an early draft of a deleted template does not take over its workouts', () => {
  const file = backupOf(here);
  edit(here, 'Edited');
  complete(here, 'w');
  here.templates.remove(id);
  restoreInto(here, file);
  expect([templatesOn(here), here.templates.read(id)]).toEqual([['First'], undefined]);
});

test('a template is not edited under a live workout', () => {
  start(here, 'w', []);
  edit(there, 'Later');
  restoreInto(here, backupOf(there));
  complete(here, 'w');
  expect(templatesOn(here)).toEqual(['First frozen', 'Later']);
});
