import { derivedFrom } from '../collections';
import type { Block, Routine, Scaling } from '../formats/schemas';
import { hashOf } from '../hash';
import { exerciseKey } from '../input/text';
import { amountsOf } from './amounts';
import { isRest, isToDo, kindOf, targetIn } from './routine';

const RULES = [
  'capSec',
  'restBetweenSec',
  'restAfterSec',
  'clocks',
  'everySec',
  'isOneTap',
  'role',
] as const;

function workIn(block: Block, scaling: Scaling) {
  const demands = block.items
    .filter(item => isRest(item) || isToDo(item, scaling))
    .map(item => [
      exerciseKey(item.name),
      kindOf(item),
      amountsOf(item),
      item.ladder?.map((_, index) => amountsOf({ target: targetIn(index + 1, item, scaling) })),
      item.durationSec,
    ]);
  return [block.isOpen ?? block.rounds, ...RULES.map(rule => block[rule]), demands];
}

/** Equal for routines that ask for the same work, whatever they are called and whatever they skip. */
export const signatureOf = derivedFrom((routine: Routine): string => {
  const work = routine.blocks.map(block => workIn(block, routine));
  return hashOf(JSON.stringify([routine.mode, routine.stationPct, routine.runPct, work]));
});
