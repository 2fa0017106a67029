import type { Item, Load, Unit } from '../formats/schemas';
import { headingAt, type Settings } from './headings';
import { secondsOf, take } from './patterns';
import { has, is, isDistance, spell, type Token } from './tokens';
import { isKnownExercise } from './vocabulary';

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

export const AMOUNTS = 'count|time|amount|ladder|range';
export const STRUCTURE_WORDS = 'then|every|each|before|after|between|round|rounds|sets|repeat';
const ORDER_WORDS = `${STRUCTURE_WORDS}|order|amrap|emom|tabata|cap|inTurn|rest|score|part`;
const FIGURES = `${AMOUNTS}|load|detail|odd`;
const NOTE_WORDS = 'easy|effort|measure|scale|target';
const SMALL_WORDS = 'filler|for|in|with|at|and|comma|colon|slash|times';
const NAME_WORDS = 'word|jog|quoted|rest|work';
const MOST_NAME_WORDS = 6;
const LEAST_BARE_REST_SEC = 10;

const SCOPES: Partial<Record<Token['kind'], Spread['of']>> = {
  sets: 'sets',
  station: 'station',
  scale: 'station',
  part: 'block',
  amrap: 'block',
};

export const hasAmount = ({ amount, isMax, isRest }: Exercise) => !!(amount || isMax || isRest);

function trimmed(tokens: readonly Token[], kinds = SMALL_WORDS): Token[] {
  const isKept = (token: Token) => !is(token, kinds);
  return tokens.slice(Math.max(0, tokens.findIndex(isKept)), tokens.findLastIndex(isKept) + 1);
}

function addNote(exercise: Exercise, tokens: readonly Token[]) {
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

function takeLoad(exercise: Exercise, tokens: Token[], mostCount: number) {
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
function takeFlags(exercise: Exercise, tokens: Token[]) {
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
  const [{ unit } = counted ?? { unit: undefined }] = take(
    tokens,
    'unit',
    word => (tokens.length === 1 && word.text.length > 1) || word.unit === 'calories',
  ) as Token[];
  if (unit) exercise.unit = unit === 'lb' ? 'kg' : unit;
}

/** With `3 x` or `x 3`, which is the amount itself where there is no other. */
function takeAmount(exercise: Exercise, tokens: Token[], kinds: string) {
  const [count = take(tokens, 'times count sets?')[1]] = take(tokens, 'count times|sets times?');
  const [amount] = take(tokens, kinds, token => token.kind !== 'detail');
  const isSets = amount ?? exercise.isMax;
  exercise.amount = isSets ? amount : count;
  if (isSets && count && count.value !== 1) exercise.times = count.value;
}

function doubtIn(tokens: readonly Token[]): Doubt | undefined {
  if (has(tokens, ORDER_WORDS)) return 'order';
  return has(tokens, 'odd')
    ? 'amount'
    : has(tokens, 'prose|aside|note|title')
      ? 'unclear'
      : undefined;
}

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

const isName = (tokens: readonly Token[]) =>
  tokens.length === 0 ||
  (has(tokens, NAME_WORDS) &&
    (has(tokens, 'quoted')
      ? tokens.length === 1
      : spell(tokens).split(' ').length <= MOST_NAME_WORDS));

/** The words on one side of the amount are its name, but for those such as "easy" around them. */
function readName(exercise: Exercise, words: Token[]) {
  const amountAt = exercise.amount?.from ?? -1;
  const core = (tokens: Token[]) => trimmed(tokens, `${SMALL_WORDS}|${NOTE_WORDS}`);
  const before = core(words.filter(({ from }) => from < amountAt));
  const after = core(words.filter(({ from }) => from > amountAt));
  const own =
    [before, after].find(side => isKnownExercise(spell(side))) ??
    (before.length > 0 ? before : after);
  // A letter alone is a pace: "2 km E".
  const name = spell(own).length === 1 && !has(own, 'quoted') ? [] : own;
  exercise.name = spell(name);
  exercise.isSure = name.length === 1 && has(name, 'quoted');
  const [first = Infinity, last = first] = [name[0], name.at(-1)].map(token => token?.from);
  addNote(
    exercise,
    words.filter(({ from }) => from < first),
  );
  addNote(
    exercise,
    words.filter(({ from }) => from > last),
  );
  if (has(words, 'sign') || !isName(name)) exercise.doubt ??= 'unclear';
}

/** Without a name, `3'` is no length. */
const isTimeAlone = ({ kind, looseSec }: Token) =>
  kind === 'time' || (kind === 'detail' && !!looseSec);

/** A time of jogging is a rest where it lies between other things. */
function isRest(tokens: readonly Token[], isBetween: boolean): boolean {
  const kinds = `rest|time|count|range|detail|odd|jog|${NOTE_WORDS}|${SMALL_WORDS}`;
  const isOnlyThat = tokens.every(token => is(token, kinds) || (token.looseSec ?? Infinity) <= 600);
  return isOnlyThat && (has(tokens, 'rest') || (isBetween && tokens.some(isTimeAlone)));
}

/** Of `2-3 min` it takes the longer time, which Next can end sooner. */
function readRest(exercise: Exercise, tokens: Token[]) {
  if (has(tokens, `range|jog|${NOTE_WORDS}`)) exercise.notes.push(spell(trimmed(tokens)));
  const isTime = ({ kind, unit, value }: Token) =>
    kind === 'count' ? value >= LEAST_BARE_REST_SEC : kind !== 'range' || unit === 'seconds';
  const [time] = take(tokens, 'time|count|range', isTime);
  Object.assign(exercise, { isRest: true, isRecovery: true, restSec: time && secondsOf(time) });
  if (has(tokens, `${FIGURES}|times`)) exercise.doubt = 'amount';
}

function readWork(exercise: Exercise, tokens: Token[]) {
  const prime = has(tokens, NAME_WORDS)
    ? -1
    : tokens.findIndex(token => token.looseSec && isTimeAlone(token));
  if (prime >= 0)
    tokens[prime] = {
      ...(tokens[prime] as Token),
      kind: 'time',
      unit: 'seconds',
      value: secondsOf(tokens[prime]),
      looseSec: undefined,
    };
  takeLoad(exercise, tokens, 2);
  addNote(exercise, take(tokens, 'scale count|odd') as Token[]);
  takeAmount(exercise, tokens, `${AMOUNTS}|pair`);
  const { amount } = exercise;
  // "200 m recovery" is run.
  const isEasyRun = isDistance(amount) && has(tokens, 'rest') && !has(tokens, 'word');
  if (isEasyRun) exercise.isRun = true;
  exercise.isRecovery =
    isEasyRun || has(tokens, 'jog') || (is(amount, 'time') && has(tokens, 'easy'));
  const figures = tokens.filter(token => is(token, FIGURES));
  // `50' lunge` and `30" plank` could have a length or a time.
  const isUnsure = figures.some(token =>
    amount ? is(token, AMOUNTS) && !(is(token, 'count') && token.pair) : token.looseSec,
  );
  exercise.doubt = isUnsure
    ? 'amount'
    : doubtIn(tokens.filter(token => !isEasyRun || token.kind !== 'rest'));
  readName(
    exercise,
    tokens.filter(token => !is(token, FIGURES)),
  );
  for (const figure of figures) addNote(exercise, [figure]);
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
  takeFlags(exercise, main);
  if (isRest(main, isBetween || exercise.spread !== undefined)) readRest(exercise, main);
  else readWork(exercise, main);
  for (const aside of asides) if (aside.length > 0) readAside(exercise, aside);
  if (isLookalike(exercise, tokens)) exercise.doubt ??= 'unclear';
  return exercise;
}
