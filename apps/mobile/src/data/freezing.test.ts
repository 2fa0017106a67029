import { isSame } from '@tracker/core/collections';
import { corrected, play, routineOf, splitsScript } from '@tracker/core/testing/workouts';
import fc from 'fast-check';
import { launchOn, memoryDisk, relaunch } from './testing/memoryDisk';

const pick = (items, choice) => items[choice % items.length];

/** The model: every template id ever seen, and the content of each that was frozen, in memory and on disk. */
function createWorld() {
  const disk = memoryDisk();
  return {
    disk,
    database: launchOn(disk),
    ids: [],
    frozen: new Map(),
    frozenOnDisk: new Map(),
    count: 0,
  };
}

const freshRoutine = world => routineOf('station', ['A', `B${++world.count}`]);

function finish(world, script) {
  const live = world.database.live();
  if (!live) return;
  world.database.run(
    play(live.routine, script, { id: live.id, templateId: live.templateId }).session,
  );
  // An edit that never reached the disk is lost in a kill, and its workout then is of no template.
  if (isSame(world.database.templates.read(live.templateId)?.routine, live.routine))
    world.frozen.set(live.templateId, live.routine);
}

// Ids of deleted templates stay in use, as they would in an editor left open.
const ACTIONS = {
  save: world => world.ids.push(world.database.templates.create(freshRoutine(world)).id),
  edit(world, id) {
    const { templates, live } = world.database;
    const isEditable =
      templates.read(id) !== undefined && !world.frozen.has(id) && live()?.templateId !== id;
    expect(templates.update(id, freshRoutine(world), live()) === undefined).toBe(isEditable);
  },
  start(world, id) {
    const { templates, live, run } = world.database;
    const template = templates.read(id);
    if (template && !live())
      run(play(template.routine, [], { id: `w${++world.count}`, templateId: id }).session);
  },
  abort: world => world.database.abort(),
  finish: world => finish(world, splitsScript([5, 5])),
  finishEarly: world => finish(world, [5, 'finish']),
  duplicate(world, id) {
    const template = world.database.templates.read(id);
    if (template) world.ids.push(world.database.templates.createCopy(template.routine).id);
  },
  delete: (world, id) => world.database.templates.remove(id),
  trash(world, _, choice) {
    const digest = pick(world.database.listed(), choice);
    if (digest) world.database.trash.add(digest.id, Date.now());
  },
  purge: ({ database }) => database.purge(database.workouts.list().map(({ id }) => id)),
  correct({ database }, _, choice) {
    const digest = pick(database.listed(), choice);
    if (digest)
      database.workouts.save(
        corrected(database.read(digest.id), { name: 'Other', '1/e0 phase': '9' }),
      );
  },
  failWrites: (world, _, choice) => (world.disk.writesLeft = choice),
  freeSpace(world) {
    world.disk.writesLeft = Infinity;
    jest.advanceTimersByTime(2000);
  },
  restart(world) {
    jest.clearAllTimers();
    world.disk = memoryDisk(world.disk.content());
    world.database = launchOn(world.disk);
    world.frozen = new Map(world.frozenOnDisk);
  },
};

function expectFrozen(database, frozen) {
  for (const { id, routine, frozen: isFrozen } of database.templates.list()) {
    expect({ isFrozen, routine }).toEqual({
      isFrozen: frozen.has(id),
      routine: frozen.get(id) ?? routine,
    });
  }
  for (const digest of database.listed()) {
    const { templateId, routine } = database.read(digest.id);
    const template = database.templates.read(templateId);
    if (template) expect(template).toMatchObject({ frozen: true, routine });
  }
}

test('frozen never returns to false and a frozen template never changes', () => {
  jest.useFakeTimers();
  const names = [...Object.keys(ACTIONS), 'start', 'start', 'edit', 'finish'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(5)), {
    maxLength: 50,
    size: 'max',
  });
  let frozenSeen = 0;
  fc.assert(
    fc.property(steps, sequence => {
      jest.clearAllTimers();
      const world = createWorld();
      for (const [name, choice] of [['save', 0], ...sequence]) {
        ACTIONS[name](world, pick(world.ids, choice), choice);
        expectFrozen(world.database, world.frozen);

        const afterKill = relaunch(world.disk);
        for (const { id, routine, frozen } of afterKill.templates.list()) {
          if (frozen && !world.frozenOnDisk.has(id)) world.frozenOnDisk.set(id, routine);
        }
        expectFrozen(afterKill, world.frozenOnDisk);
      }
      frozenSeen += world.frozenOnDisk.size;
    }),
    { numRuns: 200 },
  );
  expect(frozenSeen).toBeGreaterThan(50);
});
