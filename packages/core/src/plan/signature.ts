import { derivedFrom } from '../collections';
import type { Routine } from '../formats/schemas';
import { hashOf } from '../hash';
import { exerciseKey } from '../input/text';
import { scaledTarget } from './routine';
import { kindOf } from './steps';

/** Equal for routines that ask for the same work, whatever they are called and whatever they skip. */
export const signatureOf = derivedFrom((routine: Routine): string => {
  const work = routine.blocks.map(({ items, rounds, isOnTheClock }) => [
    rounds,
    isOnTheClock,
    items
      .filter(item => scaledTarget(item, routine)?.value !== 0)
      .map(item => [
        exerciseKey(item.name),
        kindOf(item),
        item.target?.value,
        item.target?.unit,
        item.loadKg,
        item.durationSec,
      ]),
  ]);
  return hashOf(JSON.stringify([routine.mode, routine.stationPct, routine.runPct, work]));
});
