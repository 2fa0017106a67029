import { memoised } from '../collections';
import { figureAt, matchFrom, storedUnitOf, type Figure, type Side } from './figures';
import { keyOf, MEANINGS, UNITS_BY_WORD, type Meaning } from './vocabulary';

type Mark = 'comma' | 'slash' | 'colon' | 'open' | 'close' | 'sign';

export type Token = Omit<Figure, 'kind'> & {
  /** `unit` and `minute` stand without a number. Nothing is read into what is `quoted`. */
  kind: Figure['kind'] | Meaning | Mark | 'unit' | 'minute' | 'quoted';
  /** Where it starts in its line. */
  from: number;
  isSpaced: boolean;
};

const MARKS: [string, Token['kind']][] = [
  [',;|·•→>.!-–—', 'comma'],
  ['/', 'slash'],
  [':=', 'colon'],
  ['([', 'open'],
  [')]', 'close'],
  ['+&', 'and'],
  ['@', 'at'],
  ['×*', 'times'],
];

/** Spaces, emoji, and stars that multiply nothing. */
const IGNORED = /(?:[\s\p{So}\p{Sk}\p{Cf}\ufe0f_]|\*(?! ?\d)|(?<!\d ?)\*)*/uy;
const QUOTED = /(?<![\p{L}\d])(?:"((?:[^"]|"")*)"|[“„]([^“”„]*)[”“])/uy;
const LETTERS = /\p{L}[\p{L}\p{M}]*|\d+(?=-\p{L})/uy;
const WORD = /[\p{L}\d][\p{L}\p{M}\d]*(?:[-'’]\p{L}[\p{L}\p{M}\d]*)*/uy;
const NEXT_WORD = /\.|\/\p{L}?|[ -]?(?:&|\p{L}+(?:['’]\p{L}+)?)/uy;
const GOES_ON = /\p{L}|[-'’]\p{L}/uy;
const SIGN = /[-–—>]+|./suy;
const MOST_WORDS = 7;

type Found = Partial<Token> & { kind: Token['kind']; end: number };

/** The longest run of words that has a meaning. */
function phraseAt(line: string, at: number): Found | undefined {
  let found: Found | undefined;
  for (let end = at, count = 0; count < MOST_WORDS; count++) {
    const [word] = matchFrom(NEXT_WORD, line, end);
    if (!word) break;
    end += word.length;
    const kind = MEANINGS.get(keyOf(line.slice(at, end)));
    if (kind && !matchFrom(GOES_ON, line, end)[0]) found = { kind, end };
  }
  // The E of "E2MOM" is a word, but not that of "2 km E".
  return found?.end === at + 1 && found.kind !== 'filler' && !/[\d:]/.test(line.charAt(at + 1))
    ? undefined
    : found;
}

function wordAt(line: string, at: number): Found | undefined {
  const [letters] = matchFrom(LETTERS, line, at);
  const phrase = letters ? phraseAt(line, at) : undefined;
  if (!letters || phrase) return phrase;
  const [key, end] = [keyOf(letters), at + letters.length];
  const [whole = letters] = matchFrom(WORD, line, at);
  if (matchFrom(GOES_ON, line, end)[0]) return { kind: 'word', end: at + whole.length };
  if (key === 'x') return { kind: 'times', end };
  const written = UNITS_BY_WORD.get(key);
  const unit = storedUnitOf(written);
  const dot = Number(key.length === 3 && line[end] === '.');
  if (unit) return { kind: written === 'minutes' ? 'minute' : 'unit', unit, end: end + dot };
  // "Run400m" is a word and a figure, "T2B" one word.
  return { kind: 'word', end: key.length > 2 ? end : at + whole.length };
}

function markAt(line: string, at: number): Found {
  const [sign = ''] = matchFrom(SIGN, line, at);
  const [, kind = 'sign'] = MARKS.find(([signs]) => signs.includes(sign.charAt(0))) ?? [];
  return { kind, end: at + sign.length };
}

function quoteAt(line: string, at: number): Found | undefined {
  const [whole, straight, curly = ''] = matchFrom(QUOTED, line, at);
  return whole
    ? { kind: 'quoted', text: straight?.replace(/""/g, '"') ?? curly, end: at + whole.length }
    : undefined;
}

export function tokensOf(line: string, side: Side): Token[] {
  const tokens: Token[] = [];
  for (let last = 0; ;) {
    const from = last + (matchFrom(IGNORED, line, last)[0] ?? '').length;
    if (from >= line.length) return tokens;
    const { end, ...found } =
      figureAt(line, from, side) ?? quoteAt(line, from) ?? wordAt(line, from) ?? markAt(line, from);
    tokens.push({ text: line.slice(from, end), value: 0, from, isSpaced: from > last, ...found });
    last = end;
  }
}

export const spell = (tokens: readonly Token[]) =>
  tokens.map(({ text, isSpaced }, index) => (index > 0 && isSpaced ? ` ${text}` : text)).join('');

const kindsIn = memoised((list: string) => new Set(list.split('|')));

/** `kinds` is a list such as `count|time`. */
export const is = (token: Token | undefined, kinds: string) =>
  token !== undefined && kindsIn(kinds).has(token.kind);

export const has = (tokens: readonly Token[], kinds: string) =>
  tokens.some(token => is(token, kinds));

export const isDistance = (token: Token | undefined) =>
  is(token, 'amount|ladder|range') && ['meters', 'km', 'miles'].includes(token?.unit ?? '');
