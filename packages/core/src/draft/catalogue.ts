import { groupBy } from '../collections';
import { RACE_STATIONS, type Exercise, type Target } from '../formats/schemas';
import { exerciseKey } from '../input/text';
import { RACE_STANDARD } from '../plan/race';

const MOST_REMEMBERED = 40;

const reps = (value: number): Target => ({ value, unit: 'reps' });

const COMMON = [
  ['run', { value: 1000, unit: 'meters' }],
  ...RACE_STATIONS.map(slot => [slot, RACE_STANDARD[slot].target] as const),
  ['squats', reps(20)],
  ['pushUps', reps(15)],
  ['pullUps', reps(10)],
  ['swings', reps(20)],
  ['boxJumps', reps(15)],
  ['sitUps', reps(20)],
  ['plank', { value: 60, unit: 'seconds' }],
] as const;

function firstOfEachName(exercises: readonly Exercise[]): Exercise[] {
  return [...groupBy(exercises, ({ name }) => exerciseKey(name)).values()].flatMap(group =>
    group.slice(0, 1),
  );
}

/** Latest first. */
export function rememberExercises(latest: readonly Exercise[], used: readonly Exercise[]) {
  return firstOfEachName([...latest, ...used]).slice(0, MOST_REMEMBERED);
}

/** The user's earlier exercises, then common ones. */
export function catalogueOf(
  used: readonly Exercise[],
  nameOf: (id: (typeof COMMON)[number][0]) => string,
): Exercise[] {
  const common = COMMON.map(([id, target]): Exercise => ({
    id,
    name: nameOf(id),
    kind: id === 'run' ? 'run' : 'station',
    target,
  }));
  return firstOfEachName([...used, ...common]);
}

export function completionsOf(typed: string, catalogue: readonly Exercise[]): Exercise[] {
  const typedKey = exerciseKey(typed);
  return typedKey === ''
    ? []
    : catalogue.filter(({ name }) => exerciseKey(name).includes(typedKey));
}
