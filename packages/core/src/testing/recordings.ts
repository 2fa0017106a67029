import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Real recordings are not part of the project; tests that need them are skipped without them.
const FOLDER = process.env.RECORDINGS_DIR ?? path.resolve('../shared/data');

export const hasRecordings = existsSync(path.join(FOLDER, 'race-splits.csv'));

/** Published workouts, as people wrote them. */
export const readWorkouts = name =>
  readFileSync(path.join(FOLDER, `${name}.txt`), 'utf8').split(/^---\n/m);

/** Rows of numbers, without the header. */
export function readRecording(name) {
  const [, ...lines] = readFileSync(path.join(FOLDER, `${name}.csv`), 'utf8')
    .trim()
    .split('\n');
  return lines.map(line => line.split(',').map(Number));
}

export function recordedRaces() {
  return readRecording('race-splits').map(row => {
    const legs = Array.from({ length: 8 }, (_, leg) => row.slice(leg * 3, leg * 3 + 3));
    const [runs, stations, transitions, total] = row.slice(24);
    const script = legs.flatMap(([run, station, transition]) => [
      run,
      'next',
      station,
      ...(transition ? ['endPhase', transition] : []),
      'next',
    ]);
    return {
      script,
      splits: legs.flatMap(leg => leg.slice(0, 2)),
      runs,
      stations,
      transitions,
      total,
    };
  });
}

/** The races as one class: each transition is added to the run after it, and the taps are in order of time. */
export function classOfRaces(gapSec) {
  const splits = readRecording('race-splits').map(row =>
    Array.from({ length: 8 }, (_, leg) => [
      row[leg * 3] + (row[leg * 3 - 1] ?? 0),
      row[leg * 3 + 1],
    ]).flat(),
  );
  const names = splits.map((_, place) => `P${place + 1}`);
  const taps = splits
    .flatMap((own, place) => {
      let at = place * gapSec;
      return own.map(seconds => ({ at: (at += seconds), mark: names[place] }));
    })
    .sort((a, b) => a.at - b.at);
  const script = taps.flatMap(({ at, mark }, index) => [at - (taps[index - 1]?.at ?? 0), { mark }]);
  return { names, script, splits };
}
