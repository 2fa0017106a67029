import { people, play, raceOf, routineOf, splitsScript } from '@tracker/core/testing/workouts';
import { DAY_MS, NOW_MS } from './app';

export const daysAgo = days => NOW_MS - days * DAY_MS;

let count = 0;

/** Stores a completed workout as the app would. */
export function record(database, routine, script, days, options = {}) {
  const { session } = play(routine, script, {
    id: `seeded-${++count}`,
    wallMs: daysAgo(days),
    ...options,
  });
  return database.run(session);
}

export const raceScript = (pace = 1) =>
  Array.from({ length: 8 }, (_, leg) => [
    Math.round((290 + leg * 6) * pace),
    'next',
    130 + ((leg * 67 + Math.round(pace * 400)) % 190),
    ...(leg < 7 ? ['endPhase', 35 + leg * 4] : []),
    'next',
  ]).flat();

const meters = value => ({ value, unit: 'meters' });
const reps = value => ({ value, unit: 'reps' });

/** A few weeks of every mode. `name` may lengthen each name to its limit. */
export function seasonOf(name = text => text) {
  const exercises = [
    { name: name('Run', 40), kind: 'run', target: meters(800) },
    { name: name('Sled push', 40), target: meters(50) },
    { name: name('Wall balls', 40), target: reps(60) },
    { name: name('Row', 40), target: meters(500) },
  ];
  return database => {
    const stations = routineOf('station', exercises, { name: name('Tuesday engine', 60) });
    const templateId = database.templates.create(stations).id;
    const timed = exercises.map(({ name }) => ({ name, workSec: 20, restSec: 10 }));
    const tabata = routineOf('interval', timed, { name: name('Tabata', 60), rounds: 2 });
    database.templates.create(tabata);
    const race = { ...raceOf(), name: name('Race simulation', 60) };
    [1.1, 1.06, 1.02, 1.04, 0.97].forEach((pace, index) =>
      record(database, race, raceScript(pace), 50 - index * 8),
    );
    record(
      database,
      { ...raceOf(100, 50), name: race.name },
      [150, 'next', 260, 'next', 40, 'finish'],
      15,
    );
    database.trash.add(record(database, tabata, [245], 14).id, daysAgo(4));
    const circuit = routineOf('circuit', exercises.slice(2), {
      name: name('Lunch class', 60),
      rounds: 2,
    });
    const participants = people(name('Ann', 30), name('Ben', 30));
    const typed = {
      [`1/${participants[0].id}`]: ['55'],
      [`2/${participants[0].id}`]: ['62'],
      [`1/${participants[1].id}`]: ['', '450'],
    };
    record(database, circuit, splitsScript([90, 110, 20, 95, 115, 15]), 9, { participants, typed });
    record(
      database,
      stations,
      [231, 'endPhase', 14, 'next', 98, 'next', 171, 'next', 122, 'next'],
      8,
      { templateId },
    );
    record(
      database,
      stations,
      [224, 'endPhase', 8, 'next', 101, 'pause', 30, 'resume', 'next', 160, 'next', 119, 'next'],
      1,
      { templateId },
    );
  };
}
