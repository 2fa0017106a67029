// Each of these takes what it understands out of a clause's tokens, and notes it on the exercise.
import type { Load } from '../formats/schemas';
import { ORDER_WORDS, SMALL_WORDS, type Doubt, type Exercise, type Spread } from './exercise';
import type { Settings } from './headings';
import { take } from './patterns';
import { has, is, spell, type Token } from './tokens';

const SCOPES: Partial<Record<Token['kind'], Spread['of']>> = {
  sets: 'sets',
  station: 'station',
  scale: 'station',
  part: 'block',
  amrap: 'block',
};

export function trimmed(tokens: readonly Token[], kinds = SMALL_WORDS): Token[] {
  const isKept = (token: Token) => !is(token, kinds);
  return tokens.slice(Math.max(0, tokens.findIndex(isKept)), tokens.findLastIndex(isKept) + 1);
}

export function addNote(exercise: Exercise, tokens: readonly Token[]) {
  if (trimmed(tokens).length > 0) exercise.notes.push(spell(trimmed(tokens, 'comma|colon|slash')));
  exercise.pair ??= tokens.find(({ pair, text }) => pair && pair.text !== text)?.pair?.text;
}

function takeSpread(tokens: Token[]): Spread | undefined {
  const [where = take(tokens, 'between')[0] ?? take(tokens, 'after each $')[0], , scope] = take(
    tokens,
    'before|after|between each|every? round|rounds|sets|station|scale|part|amrap|measure|heading',
  );
  // "1 min rest each round".
  if (!where && has(tokens, 'rest') && take(tokens, 'each|every round')[0])
    return { where: 'after', of: 'round' };
  return (
    where && { where: where.kind as Spread['where'], of: SCOPES[scope?.kind ?? 'round'] ?? 'round' }
  );
}

export function takeLoad(exercise: Exercise, tokens: Token[], mostCount: number) {
  if (exercise.load) return;
  const [count, , load = take(tokens, 'load')[0]] = take(
    tokens,
    'count times load',
    ({ value }) => value <= mostCount,
  );
  if (!load) return;
  const { value, unit, pair, isConverted, text } = load;
  exercise.load = {
    value,
    unit: unit as Load['unit'],
    count: count && count.value > 1 ? count.value : undefined,
  };
  exercise.pair ??= pair?.text;
  if (isConverted) exercise.notes.push(text);
}

/** What may be said anywhere in a clause. */
export function takeFlags(exercise: Exercise, tokens: Token[]) {
  exercise.spread ??= takeSpread(tokens);
  if (take(tokens, 'waits')[0]) exercise.waits = true;
  exercise.role ??= take(tokens, 'warmUp|coolDown')[0]?.kind as Settings['role'];
  if (take(tokens, 'in|for|with? fills')[1]) Object.assign(exercise, { isMax: true, fills: true });
  const [kind] = take(tokens, 'asRun|asStation');
  if (kind) exercise.isRun = kind.kind === 'asRun';
  takeMax(exercise, tokens);
}

function takeMax(exercise: Exercise, tokens: Token[]) {
  const [, , counted] = take(tokens, 'for|max max? unit|minute');
  if (counted ?? take(tokens, 'max')[0]) exercise.isMax = true;
  const isUnit = ({ text, unit }: Token) =>
    unit === 'calories' || (tokens.length === 1 && text.length > 1);
  const unit = (take(tokens, 'unit', isUnit)[0] ?? counted)?.unit;
  if (unit) exercise.unit = unit === 'lb' ? 'kg' : unit;
}

/** With `3 x` or `x 3`, which is the amount itself where there is no other. */
export function takeAmount(exercise: Exercise, tokens: Token[], kinds: string) {
  const [count = take(tokens, 'times count sets?')[1]] = take(tokens, 'count times|sets times?');
  const [amount] = take(tokens, kinds, token => token.kind !== 'detail');
  const isSets = amount ?? exercise.isMax;
  exercise.amount = isSets ? amount : count;
  if (isSets && count && count.value !== 1) exercise.times = count.value;
}

export function doubtIn(tokens: readonly Token[]): Doubt | undefined {
  if (has(tokens, ORDER_WORDS)) return 'order';
  return has(tokens, 'odd')
    ? 'amount'
    : has(tokens, 'prose|aside|note|title')
      ? 'unclear'
      : undefined;
}
