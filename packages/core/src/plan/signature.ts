import { derivedFrom } from '../collections';
import type { Block, Routine, Scaling } from '../formats/schemas';
import { hashOf } from '../hash';
import { exerciseKey } from '../input/text';
import { amountsOf } from './amounts';
import { isRest, isToDo, kindOf, targetIn } from './routine';

function workIn(block: Block, scaling: Scaling) {
  const {
    items,
    rounds,
    isOpen,
    capSec,
    restBetweenSec,
    restAfterSec,
    clocks,
    everySec,
    isOneTap,
    role,
  } = block;
  const demands = items
    .filter(item => isRest(item) || isToDo(item, scaling))
    .map(item => [
      exerciseKey(item.name),
      kindOf(item),
      amountsOf(item),
      item.ladder?.map((_, index) => amountsOf({ target: targetIn(index + 1, item, scaling) })),
      item.durationSec,
    ]);
  return [
    isOpen ?? rounds,
    capSec,
    restBetweenSec,
    restAfterSec,
    clocks,
    everySec,
    isOneTap,
    role,
    demands,
  ];
}

/** Equal for routines that ask for the same work, whatever they are called and whatever they skip. */
export const signatureOf = derivedFrom((routine: Routine): string => {
  const work = routine.blocks.map(block => workIn(block, routine));
  return hashOf(JSON.stringify([routine.mode, routine.stationPct, routine.runPct, work]));
});
