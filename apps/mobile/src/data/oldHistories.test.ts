// Sixty random histories as release 1.1.1 stored them, with the figures that it gave for them.
import { applyCommand, recoverSession } from '@tracker/core/live/session';
import { isRest, takesItsTime } from '@tracker/core/plan/routine';
import { followsTemplate } from '@tracker/core/plan/template';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { logOf } from '@tracker/core/record/revision';
import { bestFor } from '@tracker/core/results/bests';
import { resultOf } from '@tracker/core/results/result';
import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { restoreInto } from './testing/backups';
import { launchOn, memoryDisk, relaunch } from './testing/memoryDisk';

const histories = JSON.parse(
  brotliDecompressSync(readFileSync(`${__dirname}/testing/format-2-histories.json.br`)),
);

const asStored = value => JSON.parse(JSON.stringify(value));

function timesOf(workout) {
  const { name, startedAt, values } = logOf(workout);
  const people = resultOf(workout).people.map(({ id, name }) => {
    const { startedAt, lane, isConfirmed, splitPlan } = resultOf(workout, id);
    const { ms, splits } = breakdownOf(workout, lane);
    return [
      ...[name, startedAt, ms.total, ms.manual, ms.detected],
      splits
        .filter(({ step }) => !isRest(step))
        .map(split => [split.ms, split.part?.startMs, split.marks?.[id]]),
      [1, 2, 3].map(round => values[`${round}/${id}`]),
      isConfirmed,
      splitPlan?.goalSeconds,
    ];
  });
  return asStored({ name, startedAt, total: resultOf(workout).breakdown.ms.total, people });
}

function expectAsItWas(database, { figures, bests }) {
  const workouts = database.workouts.list().map(({ id }) => database.read(id));
  const everybody = workouts.flatMap(workout => resultOf(workout).people);
  expect(
    asStored({
      workouts: workouts.map(workout => [
        workout.id,
        workout.note,
        timesOf(workout),
        timesOf({ ...workout, correction: undefined }),
      ]),
      templates: figures.templates
        .map(([id]) => database.templates.read(id))
        .map(template => [
          template.id,
          template.frozen,
          workouts.filter(({ routine }) => followsTemplate(routine, template)).map(({ id }) => id),
        ]),
      samePeople: everybody.map(person => everybody.findIndex(({ id }) => id === person.id)),
    }),
  ).toEqual(figures);
  // Half have bests: those whose times no later rule of doubt, value sheets or stopping early touches.
  const bestsOf = workout =>
    resultOf(workout).people.map(
      person => bestFor(workout.routine, [person], database.listed())?.id,
    );
  // The shortest hold used to be a best.
  const forTime = all => all.filter((_, place) => !takesItsTime(workouts[place].routine));
  if (bests) expect(forTime(asStored(workouts.map(bestsOf)))).toEqual(forTime(bests));
  expect(database.heard.unreadable).toEqual([]);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-20T00:00:00Z') }));

test('every time, person, best, template match and lock is the same after the upgrade', () => {
  for (const history of histories) {
    const disk = memoryDisk(history.storage);
    expectAsItWas(launchOn(disk), history);
    expectAsItWas(relaunch(disk), history);
  }
});

test('and after restoring a backup of that release', () => {
  for (const history of histories.filter(({ backup }) => backup)) {
    const database = launchOn(memoryDisk());
    restoreInto(database, history.backup);
    expectAsItWas(database, history);
  }
});

test('a live workout goes on as it would have, with a kill after each tap', () => {
  for (const { storage, live, taps } of histories.filter(history => history.live)) {
    const disk = memoryDisk(storage);
    for (const type of taps) {
      const database = launchOn(disk);
      const saved = database.live();
      if (!saved) break;
      const at = saved.checkpoint.at + 11_000;
      const session = applyCommand(type === 'resume' ? recoverSession(saved) : saved, { type }, at);
      database.run({ ...session, checkpoint: { ...saved.checkpoint, at } });
    }
    expect(timesOf(launchOn(disk).read('w6'))).toEqual(live);
  }
});
