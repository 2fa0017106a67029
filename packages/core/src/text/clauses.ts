import { AMOUNTS, hasAmount, STRUCTURE_WORDS, type Exercise } from './exercise';
import { headingAt, trailingHeadingAt } from './headings';
import { matchAt } from './patterns';
import { isLookalike, readExercise } from './readExercise';
import { has, is, isDistance, spell, type Token } from './tokens';
import { isKnownExercise } from './vocabulary';

export const SEPARATORS = 'comma|and|slash|colon';
const MOST_PIECES = 8;

/** "Then", and a name such as "Part B", end a block. "Min 1:" and "Station 1:" number its exercises. */
const MARKERS = [
  ['then', 'then'],
  ['minute colon', 'minute'],
  ['minute count colon|comma|close?', 'minute'],
  ['count minute colon', 'minute'],
  ['turn comma|colon', 'minute'],
  ['station count colon|comma|close?', 'station'],
  ['scale count colon', 'station'],
  ['part|round|heading count|letter $', 'part'],
  ['part|heading $', 'part'],
] as const;

export type Marker = (typeof MARKERS)[number][1];

export function markerAt(tokens: readonly Token[], at: number) {
  for (const [pattern, type] of MARKERS) {
    const match = matchAt(tokens, at, pattern);
    if (match) return { type, end: match.end };
  }
  return is(tokens[at], 'heading') && headingAt(tokens, at + 1)
    ? { type: 'part' as const, end: at + 1 }
    : undefined;
}

const startsExercise = (tokens: readonly Token[], at: number) =>
  is(tokens[at], AMOUNTS) && is(tokens[at + 1], 'word|effort') && !is(tokens[at - 1], 'times');

/** A line that lost its breaks has several amounts in a row, each with its own words. */
export const isRunTogether = (tokens: readonly Token[]) =>
  !has(tokens, 'comma|and') && tokens.filter((_, at) => startsExercise(tokens, at)).length > 2;

function endsPiece(tokens: readonly Token[], at: number, isUnbroken: boolean): boolean {
  const inBracket = is(tokens[at], 'open') ? at + (is(tokens[at + 1], 'filler') ? 2 : 1) : at;
  return (
    is(tokens[at], `${SEPARATORS}|then`) ||
    (isUnbroken && startsExercise(tokens, at)) ||
    trailingHeadingAt(tokens, inBracket) !== undefined
  );
}

/** Up to the next separator or heading that is outside brackets. */
function pieceAt(tokens: readonly Token[], start: number, isUnbroken = false): Token[] {
  let [depth, end] = [0, start];
  for (; end < tokens.length; end++) {
    if (depth === 0 && end > start && endsPiece(tokens, end, isUnbroken)) break;
    depth += Number(is(tokens[end], 'open')) - Number(is(tokens[end], 'close'));
    if (depth < 0) break;
  }
  return tokens.slice(start, end);
}

/** Such as the `2 km` of `6x800m + 2 km`. */
const needsNoName = ({ amount, times }: Exercise, before: Exercise) =>
  !!before.amount &&
  !amount?.isConverted &&
  (!!times || isDistance(amount) || [amount, before.amount].every(own => is(own, 'time')));

/** Whether what follows a separator says more of the same exercise, rather than being the next. */
function goesOn(before: Exercise, separator: Token, after: Exercise, isList: boolean): boolean {
  if (before.isRest) return before.restSec === undefined && !after.name;
  if (after.isRest) return false;
  if (!after.name) return !needsNoName(after, before);
  if (!before.name && !hasAmount(after)) return true;
  if (hasAmount(after) || before.amount?.rungs) return false;
  const isNext = separator.kind === 'comma' || (isList && !hasAmount(before));
  return !isNext || (hasAmount(before) && !isKnownExercise(after.name));
}

/** ", 20 lb ball" and ", 10 ft target" say more of what went before. */
const describes = (piece: readonly Token[], { amount }: Exercise) =>
  is(piece[0], 'load|detail') || (!!amount && !!piece[0]?.isConverted && !has(piece, 'word'));

/** One exercise, with what is said of it after commas. */
export function clauseAt(
  tokens: readonly Token[],
  start: number,
  isList: boolean,
  isUnbroken: boolean,
) {
  const own = pieceAt(tokens, start, isUnbroken);
  let [exercise, end] = [readExercise(own), start + own.length];
  for (let pieces = 1; pieces < MOST_PIECES && is(tokens[end], SEPARATORS); pieces++) {
    const [separator, piece] = [tokens[end] as Token, pieceAt(tokens, end + 1, isUnbroken)];
    const isOther = headingAt(tokens, end + 1) ?? markerAt(tokens, end + 1) ?? piece.length === 0;
    if (
      isOther ||
      !(describes(piece, exercise) || goesOn(exercise, separator, readExercise(piece), isList))
    )
      break;
    const isOnePhrase =
      is(separator, 'colon') || exercise.isRest || (!exercise.name && !exercise.times);
    own.push(...(isOnePhrase ? [] : [separator]), ...piece);
    [exercise, end] = [readExercise(own), end + 1 + piece.length];
  }
  return { exercise, end };
}

function isTitlePiece(tokens: readonly Token[], at: number, piece: readonly Token[]): boolean {
  if (piece.length === 0 || headingAt(tokens, at) || markerAt(tokens, at)?.type === 'then')
    return false;
  if (has(piece, 'title|heading')) return !has(piece, 'amount|times') && !is(piece[0], 'count');
  const { exercise } = clauseAt(tokens, at, false, false);
  // "Open 24.1", and the year of a date.
  const isYear = at > 0 && /^20\d\d$/.test(spell(piece));
  if (isYear || (at === 0 && is(exercise.amount, 'count') && isLookalike(exercise, piece)))
    return true;
  const isExercise = hasAmount(exercise) && isKnownExercise(exercise.name);
  return (
    !isExercise &&
    !has(piece, `${AMOUNTS}|odd|max|load|unit|rest|part|warmUp|coolDown|${STRUCTURE_WORDS}`)
  );
}

/** How many tokens of a text's first line come before it says what to do. */
export function titleLength(tokens: readonly Token[]): number {
  let length = 0;
  for (let pieces = 0, at = 0; pieces < MOST_PIECES; pieces++, at = length + 1) {
    const piece = pieceAt(tokens, at);
    if (!isTitlePiece(tokens, at, piece)) break;
    length = at + piece.length;
    if (!is(tokens[length], SEPARATORS)) break;
  }
  return length;
}
