import type { Load, Unit } from '../formats/schemas';
import { readNumber, VALUE_RULE } from '../input/text';
import { readTime } from '../input/time';
import { isTime } from '../input/units';
import { LIMITS } from '../limits';
import { toHundredths } from '../plan/amounts';
import { keyOf, MEANINGS, NUMBER_WORDS, UNITS_BY_WORD, type WrittenUnit } from './vocabulary';

/** Which figure of a pair such as `95/65 lb` is meant. */
export type Side = 'first' | 'second';

export type Figure = {
  /** A `detail`, such as a height or a pace, and a `range` or laps are only notes. `odd` could mean several things. */
  kind: 'count' | 'time' | 'amount' | 'load' | 'ladder' | 'range' | 'detail' | 'odd';
  /** With the chosen side of a pair that has a unit. */
  text: string;
  value: number;
  rungs?: number[];
  unit?: Unit | Load['unit'];
  /** Of a pair: as it was written, and both its values. */
  pair?: { text: string; values: number[] };
  isConverted?: boolean;
  /** What `12'`, `30"` or `2m` is where only a time makes sense. */
  looseSec?: number;
};

/** Kettlebells are sold at 16 kg to the pood. */
const CONVERSIONS: Partial<Record<WrittenUnit, [Unit, number]>> = {
  minutes: ['seconds', 60],
  hours: ['seconds', 3600],
  yards: ['meters', 0.9144],
  feet: ['meters', 0.3048],
  poods: ['kg', 16],
};
const KINDS: Record<string, Figure['kind']> = { seconds: 'time', kg: 'load', lb: 'load' };
const LOOSE_SECONDS: Record<string, number> = { "'": 60, m: 60, '"': 1, "''": 1 };
const SPELLED = new Map([...NUMBER_WORDS, ['½', 0.5], ['¼', 0.25], ['¾', 0.75]]);

function wordsFor<Value extends string>(table: Map<string, Value>, values?: Value[]) {
  const words = [...table].filter(([, value]) => values?.includes(value) ?? true);
  return words
    .map(([word]) => word)
    .sort((a, b) => b.length - a.length)
    .join('|');
}

const UNIT = `${wordsFor(UNITS_BY_WORD)}|[’′”″]`;
const COUNTED = wordsFor(MEANINGS, ['round', 'rounds', 'sets', 'tabata', 'times']);
const NUMBER = [
  String.raw`(?:\d{1,3}(?::\d\d)?|(?<![\p{L}\d])):\d\d(?!\d)`,
  String.raw`(?:\d+|(?<![^\s/(])\.\d+)(?:[.,]\d+|['’]\d{3}| 000)*|[½¼¾]`,
  String.raw`(?:${[...NUMBER_WORDS.keys()].join('|')})(?=[ -](?:${UNIT}|${COUNTED})(?!\p{L}))`,
].join('|');
const WORD_END = String.raw`(?:(?=x ?\d)|(?![\p{L}\d]))(?:(?<=\p{L}{3})\.(?= ?["\p{L}]|[,)]|$))?`;
const PACE = String.raw`(?: ?(?:/|per |pro ) ?(?:km|k|mi|mile)|/500(?: ?m)?)(?![\p{L}\d])`;
const PART = new RegExp(`(${NUMBER})(?:(?! ["'])[ -]?(${UNIT})${WORD_END})?(${PACE})?`, 'iuy');
const MINUTES_AND_SECONDS = new RegExp(
  String.raw`([1-5]|\d\d?(?=\D+\d\d\D{0,9}$)) ?(?:${wordsFor(UNITS_BY_WORD, ['minutes'])}) ?([0-5]\d) ?(?:${wordsFor(UNITS_BY_WORD, ['seconds'])})${WORD_END}`,
  'iuy',
);
const HYPHENATED = /-\p{L}/uy;
const JOINT = /(?: ?[-–—→] ?| ?\/ ?(?:[12] ?[x×] ?)?)(?=[\d:]|\.\d)/y;

/** One number of a pair or a ladder, and what joins it to the one before. */
type Part = { number: string; word: string; unit?: WrittenUnit; joint: string; end: number };

export function matchFrom(pattern: RegExp, text: string, at: number): (string | undefined)[] {
  pattern.lastIndex = at;
  return pattern.exec(text) ?? [];
}

function partAt(line: string, at: number, joint: string): Part | undefined {
  const [both, minutes, seconds] = matchFrom(MINUTES_AND_SECONDS, line, at);
  if (both)
    return {
      number: `${minutes}:${seconds}`,
      word: '',
      unit: 'minutes',
      joint,
      end: at + both.length,
    };
  const [whole, number = '', word = '', pace] = matchFrom(PART, line, at);
  if (!whole) return undefined;
  const unit = UNITS_BY_WORD.get(keyOf(word)) ?? (number.includes(':') ? 'minutes' : undefined);
  return {
    number: String(SPELLED.get(keyOf(number)) ?? number),
    word,
    unit: pace ? 'detail' : unit,
    joint,
    end: at + whole.length,
  };
}

const isSlash = (part: Part | undefined) => !!part?.joint.includes('/');

function partsAt(line: string, start: number): Part[] {
  const parts: Part[] = [];
  let part = partAt(line, start, '');
  while (
    part &&
    parts.length <= LIMITS.rounds.station &&
    isSlash(part) === isSlash(parts[1] ?? part)
  ) {
    parts.push(part);
    const [joint] = matchFrom(JOINT, line, part.end);
    part = joint ? partAt(line, part.end + joint.length, joint) : undefined;
  }
  return belongTogether(parts) ? parts : parts.slice(0, 1);
}

/** In `Min 1 - 15 cal` and `400m / 20 squats` the first number stands alone. */
function belongTogether(parts: readonly Part[]): boolean {
  const [first, second] = parts;
  const last = parts.at(-1)?.unit;
  const isDistance = first?.unit && kindOf(first.unit) === 'amount';
  if (
    parts.length === 2 &&
    second?.joint.startsWith(' ') &&
    (!isSlash(second) || !last || isDistance)
  )
    return false;
  return parts.every(
    ({ unit }) => !unit || storedUnitOf(unit) === storedUnitOf(last) || last === 'detail',
  );
}

/** In the unit that it is stored in. Not a number where it cannot be read. */
function valueOf({ number, unit: own }: Part, shared: WrittenUnit | undefined): number {
  const unit = own ?? shared ?? 'reps';
  if (number.includes(':')) return (isTime(unit) ? readTime(number).value : undefined) ?? NaN;
  const hasThousands = kindOf(unit) === 'amount' && unit !== 'km' && unit !== 'miles';
  const { value = NaN } = readNumber(number, { ...VALUE_RULE, hasThousands });
  const [, factor] = CONVERSIONS[unit] ?? [];
  return factor ? (value * factor < 100 ? toHundredths : Math.round)(value * factor) : value;
}

export const storedUnitOf = (unit: WrittenUnit | undefined) =>
  unit === 'detail' || unit === 'laps'
    ? undefined
    : ((unit && CONVERSIONS[unit]?.[0]) ?? (unit as Figure['unit']));

function kindOf(unit: WrittenUnit | undefined): Figure['kind'] {
  const stored = storedUnitOf(unit);
  if (unit === 'laps') return 'range';
  return stored ? (KINDS[stored] ?? 'amount') : unit ? 'detail' : 'count';
}

function asPair(
  figure: Figure,
  { number }: Part,
  word: string,
  values: number[],
  value: number,
): Figure {
  const [first = 0, second = 0] = values;
  if ((figure.unit === 'miles' || figure.unit === 'km') && first < second && second <= 4)
    return { ...figure, value: toHundredths(first / second) };
  return {
    ...figure,
    // `10/10 reps` is ten on each side.
    kind: first === second && figure.kind !== 'time' ? 'odd' : figure.kind,
    value,
    text: word ? `${number}${/\p{L}/u.test(word) ? ' ' : ''}${word}` : figure.text,
    pair: { text: figure.text, values },
  };
}

/** `8-10` is a range rather than a ladder of two, which takes an arrow. `11/01/2027` is a date. */
function asLadder(figure: Figure, rungs: number[]): Figure {
  const { kind, text } = figure;
  const [first = 0, second = 0] = rungs;
  if (kind === 'detail') return figure;
  if (text.includes('→')) return { ...figure, kind: 'ladder', rungs };
  if (kind === 'load' || /[-/](?:0\d|20[1-9]\d)\b/.test(text)) return { ...figure, kind: 'odd' };
  return rungs.length > 2
    ? { ...figure, kind: 'ladder', rungs }
    : { ...figure, kind: first < second ? 'range' : 'odd', value: second };
}

/** The number, pair or ladder that starts here, with its unit. */
export function figureAt(
  line: string,
  at: number,
  side: Side,
): (Figure & { end: number }) | undefined {
  const parts = partsAt(line, at);
  const last = parts.at(-1);
  // The 45 of "45-degree press" is part of a name.
  if (!last || (!last.unit && matchFrom(HYPHENATED, line, last.end)[0])) return undefined;
  const { unit, word, end } = last;
  const values = parts.map(part => valueOf(part, unit));
  const [value = NaN] = values;
  const figure: Figure = {
    kind: kindOf(unit),
    text: line.slice(at, end),
    value,
    unit: storedUnitOf(unit),
    isConverted: unit === 'yards' || unit === 'feet' || unit === 'poods',
  };
  if (unit !== 'detail' && values.some(Number.isNaN)) return { ...figure, kind: 'odd', end };
  const scale = value <= 90 ? LOOSE_SECONDS[keyOf(word)] : undefined;
  if (parts.length === 1) return { ...figure, looseSec: scale && value * scale, end };
  const chosen = Number(side === 'second');
  return parts.length === 2 && isSlash(last)
    ? { ...asPair(figure, parts[chosen] as Part, word, values, values[chosen] as number), end }
    : { ...asLadder(figure, values), end };
}
