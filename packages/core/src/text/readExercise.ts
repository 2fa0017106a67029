import { addNote, doubtIn, takeAmount, takeFlags, takeLoad, trimmed } from './details';
import { AMOUNTS, FIGURES, NOTE_WORDS, type Exercise } from './exercise';
import { headingAt } from './headings';
import { readMainPart } from './mainPart';
import { take } from './patterns';
import { has, is, isDistance, type Token } from './tokens';
import { isKnownExercise } from './vocabulary';

/** A second amount with words of its own is more than a remark. */
function isMoreWork(tokens: readonly Token[], { amount }: Exercise): boolean {
  const hasOwnWords = (token: Token, index: number) =>
    is(token, 'count|time|amount') &&
    !token.pair &&
    !token.isConverted &&
    is(tokens[index + 1], 'word|jog');
  const isPace = has(tokens, 'at|target|measure') || (has(tokens, 'in') && isDistance(amount));
  const isTimeOf = has(tokens, 'time') && has(tokens, 'word|jog|in') && !isPace;
  return isTimeOf || tokens.some(hasOwnWords);
}

/** An aside that is wholly a timing, a weight to be moved or a recovery. */
function wholeAside(tokens: Token[]): Partial<Exercise> | undefined {
  const heading = headingAt(tokens, 0);
  const timing = heading?.end === tokens.length && tokens.length > 1 && heading.settings.timing;
  if (timing) return { timing };
  const [, amount] = take(tokens, 'target load $');
  if (amount) return { amount };
  const own = trimmed(tokens);
  const recovery =
    has(own, 'rest|jog') && partsOf(own).length === 1 ? readExercise(own, true) : undefined;
  return recovery && !recovery.doubt && (recovery.restSec ?? recovery.amount)
    ? { recovery }
    : undefined;
}

/** What stands in brackets, after a comma or after `@`. */
function readAside(exercise: Exercise, tokens: Token[]) {
  const whole = wholeAside(tokens);
  if (whole) {
    if (Object.keys(whole).some(key => exercise[key as keyof Exercise]) || exercise.isRest)
      exercise.doubt ??= 'order';
    return void Object.assign(exercise, whole);
  }
  takeFlags(exercise, tokens);
  takeLoad(exercise, tokens, 9);
  if (!exercise.amount && tokens.every(token => is(token, `${AMOUNTS}|easy|effort|filler|times`)))
    takeAmount(exercise, tokens, AMOUNTS);
  const remark = tokens.filter(token => !is(token, 'odd|prose|aside|note|title|each'));
  exercise.doubt ??= isMoreWork(tokens, exercise) ? 'order' : doubtIn(remark);
  addNote(exercise, tokens);
}

/** The clause without its brackets and its `@ …`, and then those. */
function partsOf(tokens: readonly Token[]): Token[][] {
  const parts: Token[][] = [[]];
  let [depth, isTail] = [0, false];
  tokens.forEach((token, index) => {
    depth += Number(is(token, 'open')) - Number(is(token, 'close'));
    const next = tokens[index + (is(tokens[index + 1], 'filler') ? 2 : 1)];
    const opensTail =
      index > 0 &&
      (is(token, 'at') || (is(token, 'with|in') && is(next, `${FIGURES}|${NOTE_WORDS}`)));
    const isBreak = is(token, 'open|close|comma');
    if (depth <= 0 && (opensTail || is(token, 'comma'))) isTail = true;
    if (isBreak || opensTail) parts.push([]);
    if (!isBreak) parts.at(depth > 0 || isTail ? -1 : 0)?.push(token);
  });
  return parts;
}

/** "Time: 4 minutes" and "Week 1" look like exercises, unless those are told by their names. */
export function isLookalike(
  { name, amount, isSure, isMax }: Exercise,
  tokens: readonly Token[],
): boolean {
  const isAfterName =
    amount &&
    is(tokens[0], 'word|title|heading') &&
    !(is(amount, 'count|range') && has(tokens, 'times'));
  return !!isAfterName && !isSure && !isMax && !isKnownExercise(name);
}

/** Of "24 kg for men, 16 kg for women" neither is the load, and both are the note. */
function withoutRivalLoads(tokens: readonly Token[]): readonly Token[] {
  const [first, second] = tokens.filter(
    (token, index) => is(token, 'load') && !token.isConverted && !is(tokens[index - 1], 'target'),
  );
  return second && first?.unit === second.unit
    ? tokens.map(token => (is(token, 'load') ? { ...token, kind: 'detail' } : token))
    : tokens;
}

export function readExercise(tokens: readonly Token[], isBetween = false): Exercise {
  const exercise: Exercise = { name: '', notes: [] };
  const [main = [], ...asides] = partsOf(withoutRivalLoads(tokens));
  readMainPart(exercise, main, isBetween);
  for (const aside of asides) if (aside.length > 0) readAside(exercise, aside);
  if (isLookalike(exercise, tokens)) exercise.doubt ??= 'unclear';
  return exercise;
}
