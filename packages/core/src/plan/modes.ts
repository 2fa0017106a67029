import type { Mode, Routine } from '../formats/schemas';
import { LIMITS } from '../limits';

type ModeRules = {
  /** Work and rest end by themselves, after a pre-start. The plan sets the length, so there is no best. */
  isCountdown: boolean;
  /** The exercises are the race's, scaled by two percentages. */
  isCourse: boolean;
  /** End phase opens a transition. */
  hasTransitions: boolean;
  /** A sheet takes values after each round. */
  hasSheets: boolean;
  /** People may move through it each at their own pace. */
  hasOwnPace: boolean;
  mostRounds: number;
  usualRounds: number;
};

const PLAIN: ModeRules = {
  isCountdown: false,
  isCourse: false,
  hasTransitions: false,
  hasSheets: false,
  hasOwnPace: false,
  mostRounds: 1,
  usualRounds: 1,
};

const RULES: Record<Mode, ModeRules> = {
  station: { ...PLAIN, hasTransitions: true, hasOwnPace: true, mostRounds: LIMITS.rounds.station },
  circuit: { ...PLAIN, hasSheets: true, mostRounds: LIMITS.rounds.circuit, usualRounds: 3 },
  race: { ...PLAIN, hasTransitions: true, hasOwnPace: true, isCourse: true },
  interval: { ...PLAIN, isCountdown: true, mostRounds: LIMITS.rounds.interval, usualRounds: 3 },
};

/** What a mode does. Nothing else decides by a mode's name. */
export const rulesOf = ({ mode }: Pick<Routine, 'mode'>): ModeRules => RULES[mode];
