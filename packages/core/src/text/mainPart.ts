// What a clause says outside its brackets: a rest, or an amount and a name.
import { addNote, doubtIn, takeAmount, takeFlags, takeLoad, trimmed } from './details';
import { AMOUNTS, FIGURES, NAME_WORDS, NOTE_WORDS, SMALL_WORDS, type Exercise } from './exercise';
import { secondsOf, take } from './patterns';
import { has, is, isDistance, spell, type Token } from './tokens';
import { isKnownExercise } from './vocabulary';

const MOST_NAME_WORDS = 6;
const LEAST_BARE_REST_SEC = 10;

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

const asTime = (token: Token): Token =>
  isTimeAlone(token)
    ? { ...token, kind: 'time', unit: 'seconds', value: secondsOf(token), looseSec: undefined }
    : token;

function readWork(exercise: Exercise, tokens: Token[]) {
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

export function readMainPart(exercise: Exercise, tokens: Token[], isBetween: boolean) {
  takeFlags(exercise, tokens);
  if (isRest(tokens, isBetween || exercise.spread !== undefined)) readRest(exercise, tokens);
  else readWork(exercise, has(tokens, NAME_WORDS) ? tokens : tokens.map(asTime));
}
