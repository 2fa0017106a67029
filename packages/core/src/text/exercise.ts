import type { Item, Unit } from '../formats/schemas';
import type { Settings } from './headings';
import type { Token } from './tokens';

/** Why a line is asked about: it is not understood, its amount is unclear, or blocks cannot say its order. */
export type Doubt = 'unclear' | 'amount' | 'order';

/** "Before each station", "between rounds". */
export type Spread = {
  where: 'before' | 'after' | 'between';
  of: 'round' | 'sets' | 'station' | 'block';
};

/** An exercise or a rest as its own words have it, before its block has a say. */
export type Exercise = Pick<Item, 'name' | 'load'> & {
  isRest?: boolean;
  restSec?: number;
  isRun?: boolean;
  /** "2 km cool-down" is that run's alone. */
  role?: Settings['role'];
  /** A rest, a jog or an easy minute, which may lie between repeats. */
  isRecovery?: boolean;
  /** Its name stood in quotes, or the user has said that it is an exercise. */
  isSure?: boolean;
  amount?: Token;
  /** Named without a number: "Row (calories)". */
  unit?: Unit;
  isMax?: boolean;
  /** "In the remaining time". */
  fills?: boolean;
  waits?: boolean;
  notes: string[];
  /** The 6 of `6x800m`. */
  times?: number;
  /** Those have become the rounds of its block. */
  isRepeated?: boolean;
  /** The `(2 min jog)` after it. */
  recovery?: Exercise;
  timing?: Settings['timing'];
  spread?: Spread;
  /** A pair that it took one side of. */
  pair?: string;
  doubt?: Doubt;
};

// Lists of kinds of tokens.
export const AMOUNTS = 'count|time|amount|ladder|range';
export const STRUCTURE_WORDS = 'then|every|each|before|after|between|round|rounds|sets|repeat';
export const ORDER_WORDS = `${STRUCTURE_WORDS}|order|amrap|emom|tabata|cap|inTurn|rest|score|part`;
export const FIGURES = `${AMOUNTS}|load|detail|odd`;
export const NOTE_WORDS = 'easy|effort|measure|scale|target';
export const SMALL_WORDS = 'filler|for|in|with|at|and|comma|colon|slash|times';
export const NAME_WORDS = 'word|jog|quoted|rest|work';

export const hasAmount = ({ amount, isMax, isRest }: Exercise) => !!(amount || isMax || isRest);
