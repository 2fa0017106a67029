import type { Block, Unit } from '../formats/schemas';
import { matchAt, secondsOf, type Found } from './patterns';
import { is, type Token } from './tokens';

/** What headings say of the exercises under them. */
export type Settings = Pick<Block, 'role' | 'rotates'> & {
  rounds?: number;
  sets?: number;
  /** Written as "x 4" or "repeat", which also follows what it counts. */
  isRepeat?: true;
  amrapSec?: number;
  /** "In 5 minutes": one round, with a cap. */
  windowSec?: number;
  capSec?: number;
  everySec?: number;
  isEmom?: true;
  isInTurn?: true;
  /** How long something that goes by the clock lasts. */
  totalSec?: number;
  ladder?: number[];
  /** What a ladder counts, or what is scored. */
  unit?: Unit;
  isScored?: true;
  /** Seconds on and off. */
  timing?: number[];
  isTabata?: true;
  /** How many exercises it announces. */
  stations?: number;
  isOnce?: true;
  isForTime?: true;
  isCircuit?: true;
  isOneTap?: boolean;
};

type Phrase = [pattern: string, read: (...found: Found) => Settings];

const minutes = (token: Token | undefined) => secondsOf(token, 60);
const timing = (on?: Token, off?: Token) => ({ timing: [secondsOf(on), secondsOf(off)] });
const unitOf = (token: Token | undefined) => (token?.unit === 'lb' ? 'kg' : token?.unit);
const roundsOrSets = (count?: Token, word?: Token) =>
  word?.kind === 'sets' ? { sets: count?.value } : { rounds: count?.value };
const EMOM = { isEmom: true, everySec: 60 } as const;

/** These also end an exercise's name: "100 burpees for time". The first that fits counts. */
const ANYWHERE: Phrase[] = [
  ['forTime', () => ({ isForTime: true })],

  ['once', () => ({ isOnce: true })],
  [
    'times? count times? rounds',
    (times, count) => ({ rounds: count?.value, isRepeat: times && true }),
  ],
  ['amrap open? times? time|number', (_, __, ___, time) => ({ amrapSec: minutes(time) })],
  [
    'emom times? count rounds|sets',
    (_, __, count, word) => ({ ...EMOM, ...roundsOrSets(count, word) }),
  ],
  ['emom open? times? time|number', (_, __, ___, time) => ({ ...EMOM, totalSec: minutes(time) })],
  [
    'every time emom? time|number $',
    (_, every, __, time) => ({ everySec: secondsOf(every), totalSec: minutes(time) }),
  ],
  ['cap time|number', (_, time) => ({ capSec: minutes(time) })],
];

/** These count only where a clause starts. */
const LEADING: Phrase[] = [
  ['count time amrap', (count, time) => ({ sets: count?.value, amrapSec: secondsOf(time) })],
  ['time comma? amrap', time => ({ amrapSec: secondsOf(time) })],
  ['time comma? emom', time => ({ ...EMOM, totalSec: secondsOf(time) })],
  ['time cap', time => ({ capSec: secondsOf(time) })],
  ['warmUp|coolDown', role => ({ role: role?.kind as Block['role'] })],
  ...ANYWHERE,
  ['emom', () => EMOM],
  [
    'on time times count',
    (_, time, __, count) => ({ everySec: secondsOf(time), rounds: count?.value, isRepeat: true }),
  ],
  ['every time emom?', (_, time) => ({ everySec: secondsOf(time) })],
  ['times? count round|sets', (_, count, word) => roundsOrSets(count, word)],
  ['rounds|sets number', (word, count) => roundsOrSets(count, word)],
  [
    'repeat times? count times|rounds? repeat? $',
    (_, __, count) => ({ rounds: count?.value, isRepeat: true }),
  ],
  ['count times repeat', count => ({ rounds: count?.value, isRepeat: true })],
  ['times count $', (_, count) => ({ rounds: count?.value, isRepeat: true })],
  ['time|count on|work slash|comma|and? time|count rest', (on, _, __, off) => timing(on, off)],
  ['on|work time|count slash|comma|and? rest time|count', (_, on, __, ___, off) => timing(on, off)],
  ['pair on|work slash? rest', pair => ({ timing: pair?.pair?.values })],
  ['pair times count', (pair, _, count) => ({ timing: pair?.pair?.values, rounds: count?.value })],
  [
    'pair comma count rounds',
    (pair, _, count) => ({ timing: pair?.pair?.values, rounds: count?.value }),
  ],
  ['timePair $', pair => ({ timing: pair?.pair?.values })],
  [
    'count? tabata open? pair?',
    (count, _, __, pair) => ({
      isTabata: true,
      stations: count?.value,
      timing: pair?.pair?.values,
    }),
  ],
  [
    'ladder unit? rounds? $',
    (ladder, unit) => ({ ladder: ladder?.rungs, unit: unitOf(ladder) ?? unitOf(unit) }),
  ],
  [
    'for|score max? unit and|slash? unit? $',
    (_, __, unit, ___, other) => ({ isScored: true, unit: other ? undefined : unitOf(unit) }),
  ],
  ['for time $', (_, time) => ({ totalSec: secondsOf(time) })],
  ['in|on time $', (_, time) => ({ windowSec: secondsOf(time) })],
  ['count station $', count => ({ stations: count?.value })],
  ['inTurn $', () => ({ isInTurn: true })],
  ['circuit $', () => ({ isCircuit: true })],
  ['rotate $', () => ({ rotates: true })],
  ['oneTap', () => ({ isOneTap: true })],
  ['eachTap', () => ({ isOneTap: false })],
];

type Heading = { settings: Settings; end: number };

function firstOf(phrases: readonly Phrase[], tokens: readonly Token[], at: number) {
  if (is(tokens[at], 'word')) return undefined;
  for (const [pattern, read] of phrases) {
    const match = matchAt(tokens, at, pattern);
    if (match) return { settings: read(...match.found), end: match.end };
  }
  return undefined;
}

export const trailingHeadingAt = (tokens: readonly Token[], at: number): Heading | undefined =>
  firstOf(ANYWHERE, tokens, at);

/** `3 x` counts rounds before a bracket or another heading. `3 x 10` and `3 sets of 10` are an exercise's own. */
export function headingAt(tokens: readonly Token[], at: number): Heading | undefined {
  const { end = at, found: [count, word] = [] } = matchAt(tokens, at, 'count times|sets') ?? {};
  const next = count && firstOf(LEADING, tokens, end);
  const amountAt = end + Number(is(tokens[end], 'filler|times'));
  if (!next && is(word, 'sets') && is(tokens[amountAt], 'count|time|amount|range|odd|max'))
    return undefined;
  const isRepeat = is(word, 'times') && (next ?? matchAt(tokens, at, 'count times $'));
  return (
    firstOf(LEADING, tokens, at) ??
    (isRepeat ? { settings: { rounds: count?.value, isRepeat: true }, end } : undefined)
  );
}

const STRUCTURE = [
  'rounds',
  'sets',
  'amrapSec',
  'windowSec',
  'everySec',
  'totalSec',
  'ladder',
  'timing',
  'isTabata',
] as const;

/** It repeats its exercises, or sets a clock for them. */
export const hasStructure = (settings: Settings) =>
  STRUCTURE.some(key => settings[key] !== undefined);

export const isTimed = ({ timing, isTabata }: Settings) => !!(timing ?? isTabata);

export const opensBlock = (settings: Settings) =>
  hasStructure(settings) ||
  !!(settings.role ?? settings.isOnce ?? settings.isForTime ?? settings.isCircuit);

/** Undefined where they contradict each other. */
export function combined(own: Settings, added: Settings): Settings | undefined {
  const said = Object.entries(added).filter(([, value]) => value !== undefined);
  const agree = said.every(
    ([key, value]) => String(own[key as keyof Settings] ?? value) === String(value),
  );
  return agree ? { ...own, ...Object.fromEntries(said) } : undefined;
}
