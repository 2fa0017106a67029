import { derivedFrom, firstOfEach } from '../collections';
import { RACE_STATIONS, type Item, type Target } from '../formats/schemas';
import { exerciseKey, readName } from '../input/text';
import { LIMITS } from '../limits';
import { meters, RACE_STANDARD } from '../plan/race';

export const reps = (value: number): Target => ({ value, unit: 'reps' });

const COMMON = [
  ['run', meters(1000)],
  ...RACE_STATIONS.map(slot => [slot, RACE_STANDARD[slot].target] as const),
  ['squats', reps(20)],
  ['pushUps', reps(15)],
  ['pullUps', reps(10)],
  ['swings', reps(20)],
  ['boxJumps', reps(15)],
  ['sitUps', reps(20)],
  ['plank', { value: 60, unit: 'seconds' }],
] as const;

export type CommonExercise = (typeof COMMON)[number][0];

const keyOf = derivedFrom(({ name }: Item) => exerciseKey(name));

function firstOfEachName(exercises: readonly Item[]): Item[] {
  return firstOfEach(exercises, keyOf);
}

/** `exercise` with the target and load last given to it among `later`, if one was. */
export function asLastGiven(exercise: Item, later: readonly Item[]): Item {
  return later.findLast(other => other.target && keyOf(other) === keyOf(exercise)) ?? exercise;
}

/** Latest first. */
export function rememberExercises(latest: readonly Item[], used: readonly Item[]) {
  return firstOfEachName([...latest, ...used].filter(({ name }) => name !== ''))
    .slice(0, LIMITS.rememberedExercises)
    .map(exercise => asLastGiven(exercise, [...used, ...latest]));
}

/** The user's earlier exercises, then common ones. */
export function catalogueOf(used: readonly Item[], nameOf: (id: CommonExercise) => string): Item[] {
  const common = COMMON.map(([id, target]): Item => ({
    id,
    name: nameOf(id),
    kind: id === 'run' ? 'run' : 'station',
    target,
  }));
  return firstOfEachName([...used, ...common]);
}

/** The names of a draft go last, so that no suggestion moves while it is being built. */
export function withOwnNames(catalogue: readonly Item[], names: readonly string[]): Item[] {
  const own = names.flatMap((typed): Item | [] => {
    const name = readName(typed, LIMITS.exerciseName).value;
    return name === undefined ? [] : { id: name, name, kind: 'station' };
  });
  return firstOfEachName([...catalogue, ...own]);
}

export function completionsOf(typed: string, catalogue: readonly Item[]): Item[] {
  const typedKey = exerciseKey(typed);
  return typedKey === '' ? [] : catalogue.filter(exercise => keyOf(exercise).includes(typedKey));
}
