import { memoised } from '../collections';
import { is, type Token } from './tokens';

export type Found = (Token | undefined)[];

const isSingle = (token: Token) => token.kind === 'count' && !token.pair;

/** The places of a pattern that are more than a kind of token. */
const TESTS: Record<string, (token: Token, next: Token | undefined) => boolean> = {
  time: token => token.kind === 'time' || token.looseSec !== undefined,
  count: isSingle,
  /** A number that belongs to no exercise after it. */
  number: (token, next) => isSingle(token) && !is(next, 'word|quoted'),
  pair: token => is(token, 'count|time') && !!token.pair,
  timePair: token => token.kind === 'time' && !!token.pair,
  letter: token => is(token, 'word|filler') && /^\p{L}$|^i+$/iu.test(token.text),
};

const SKIPPED = 'filler|for|in|colon';
const ENDS = `${SKIPPED}|comma|open|close|then|forTime|with|times|amrap|emom`;
const MOST_SKIPPED = 3;

const placesOf = memoised((pattern: string) =>
  pattern.split(' ').map(place => ({
    kinds: place.replace('?', '').split('|'),
    isOptional: place.endsWith('?'),
  })),
);

/** The index of the token that fits, past at most `skips` small words. */
function fitFrom(
  tokens: readonly Token[],
  at: number,
  kinds: string[],
  skips: number,
): number | undefined {
  const token = tokens[at];
  if (!token) return undefined;
  if (kinds.some(kind => TESTS[kind]?.(token, tokens[at + 1]) ?? token.kind === kind)) return at;
  return skips > 0 && is(token, SKIPPED) ? fitFrom(tokens, at + 1, kinds, skips - 1) : undefined;
}

/**
 * A pattern lists kinds of tokens, such as `amrap times? time|number`, and small words may stand
 * between them. `$` asks for the end of a clause. `found` has a token for each place.
 */
export function matchAt(tokens: readonly Token[], start: number, pattern: string) {
  const found: Found = [];
  let end = start;
  for (const { kinds, isOptional } of placesOf(pattern)) {
    if (kinds[0] === '$') return !tokens[end] || is(tokens[end], ENDS) ? { end, found } : undefined;
    const at = fitFrom(tokens, end, kinds, end > start ? MOST_SKIPPED : 0);
    if (at === undefined && !isOptional) return undefined;
    found.push(at === undefined ? undefined : tokens[at]);
    end = at === undefined ? end : at + 1;
  }
  return { end, found };
}

/** Takes the first match out of `tokens`. Empty without one. */
export function take(tokens: Token[], pattern: string, accepts?: (first: Token) => boolean): Found {
  for (const [start, token] of tokens.entries()) {
    const match = matchAt(tokens, start, pattern);
    if (!match || accepts?.(token) === false) continue;
    tokens.splice(start, match.end - start);
    return match.found;
  }
  return [];
}

/** `bareSec` is what a number without a unit counts in. */
export const secondsOf = (token: Token | undefined, bareSec = 1) =>
  token ? Math.round(token.looseSec ?? token.value * (token.kind === 'time' ? 1 : bareSec)) : 0;
