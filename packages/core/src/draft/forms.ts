import type { Mode } from '../formats/schemas';
import { LIMITS } from '../limits';

type BuilderForm = {
  /** It takes rests, block headers, ladders and max exercises. */
  hasBlocks?: true;
  /** Its rows take work and rest times. */
  isTimed?: true;
  asksForValues?: true;
  offersOwnPace?: true;
  mostRounds: number;
  usualRounds: number;
};

/** What the builder asks for in each mode. Everything after it reads the blocks. */
export const FORMS: Record<Mode, BuilderForm> = {
  station: {
    hasBlocks: true,
    offersOwnPace: true,
    mostRounds: LIMITS.rounds.station,
    usualRounds: 1,
  },
  circuit: { asksForValues: true, mostRounds: LIMITS.rounds.circuit, usualRounds: 3 },
  race: { offersOwnPace: true, mostRounds: 1, usualRounds: 1 },
  interval: { isTimed: true, mostRounds: LIMITS.rounds.interval, usualRounds: 3 },
};
