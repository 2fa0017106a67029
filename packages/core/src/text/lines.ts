import { plainForm } from '../input/text';
import { clauseAt, isRunTogether, markerAt, SEPARATORS, titleLength, type Marker } from './clauses';
import { hasAmount, type Doubt, type Exercise } from './exercise';
import type { Side } from './figures';
import { headingAt, isTimed, type Settings } from './headings';
import { is, isDistance, spell, tokensOf, type Token } from './tokens';
import { isKnownExercise } from './vocabulary';

/** `at` is where it starts in its line's text. */
export type Statement = { at: number } & (
  | { type: 'heading'; settings: Settings }
  | { type: 'exercise'; exercise: Exercise; follows?: Token['kind'] }
  | { type: Marker }
);

export type Line = {
  index: number;
  /** Without its bullet. Empty between paragraphs. */
  text: string;
  /** What stood before that. */
  prefix: string;
  bullet?: 'dash' | 'number' | 'letter';
  title?: string;
  note?: string;
  statements: Statement[];
  /** The kinds of its first and last tokens. */
  opens?: Token['kind'];
  closes?: Token['kind'];
  /** From there on, it is not understood. */
  doubt?: { at: number; reason: Doubt };
};

/** A chat's time stamp and sender, ornaments, and then a dash, a number or a letter. */
const BULLET =
  /^(?:\[[\d/.,: apm]{8,24}\] [^:]{1,30}: )?[\s\p{So}\p{Sk}\p{Cf}\ufe0f*_#>]*(?:([-–—•·‣◦+=~]+>?)|(\(?\d{1,2}(?:[.:](?!\d)|\)|\ufe0f?\u20e3)|\d [-–](?= \d+ ?\p{L}))|(\(?[a-h](?:[.):]|$)))?[\s*_]*/iu;
const LINE_BREAK = /\r\n|[\n-\r\x85\u2028\u2029]/;
const FOOTNOTE = /^\s*\*+[^\s*][^*]*$/;
const FOOTNOTE_MARK = /^[^*]+\*+\s*(?:\(|$)/;

function readHeading({ statements }: Line, settings: Settings, at: number) {
  const { windowSec } = settings;
  const earlier = statements.flatMap(own => (own.type === 'heading' ? own.settings : []));
  // After other words, "in 20 minutes" is all of it. On a line of its own it is each round's time.
  const ofAll = earlier.some(isTimed) ? { totalSec: windowSec } : { capSec: windowSec };
  statements.push({
    type: 'heading',
    at,
    settings: windowSec && earlier.length > 0 ? ofAll : settings,
  });
}

/** In "WU 2 km + 5x1 km + CD 2 km" each role is one exercise's. */
function withOwnRoles(statements: Statement[]): Statement[] {
  const roleAt = (index: number) => {
    const [own, next] = [statements[index], statements[index + 1]];
    return own?.type === 'heading' && next?.type === 'exercise' ? own.settings.role : undefined;
  };
  if (statements.filter((_, index) => roleAt(index)).length < 2) return statements;
  return statements.flatMap((own, index) => {
    if (roleAt(index)) return [];
    return own.type === 'exercise'
      ? { ...own, exercise: { ...own.exercise, role: roleAt(index - 1) ?? own.exercise.role } }
      : own;
  });
}

/** In "run 2 min, walk 1 min x 8" the count may be the walk's or the line's. */
function repeatsEither(statements: readonly Statement[], tokens: readonly Token[]): Line['doubt'] {
  const [before, last] = statements.slice(-2);
  if (before?.type !== 'exercise' || last?.type !== 'exercise' || !last.exercise.times)
    return undefined;
  const isPlain = !before.exercise.times && !before.exercise.role;
  return isPlain && is(tokens.at(-2), 'times') && last.exercise.amount !== tokens.at(-1)
    ? { at: statements[0]?.at ?? 0, reason: 'order' }
    : undefined;
}

function readStatements(line: Line, tokens: readonly Token[], start: number) {
  const { statements } = line;
  const isUnbroken = isRunTogether(tokens);
  let isList = false;
  for (let index = start; index < tokens.length;) {
    const [token, before] = [tokens[index] as Token, tokens[index - 1]];
    const [marker, heading] = [markerAt(tokens, index), headingAt(tokens, index)];
    const at = start === 0 && statements.length === 0 ? 0 : token.from;
    const isLink = is(token, 'with|for|in') && (index > 0 || headingAt(tokens, 1));
    if (heading) {
      readHeading(line, heading.settings, at);
      [index, isList] = [heading.end, true];
    } else if (marker) {
      statements.push({ type: marker.type, at });
      index = marker.end;
    } else if (isLink || is(token, `${SEPARATORS}|filler|open|close`)) index++;
    else {
      const { exercise, end } = clauseAt(tokens, index, isList, isUnbroken);
      if (exercise.doubt) return void (line.doubt = { at, reason: exercise.doubt });
      statements.push({ type: 'exercise', at, exercise, follows: before?.kind });
      index = end;
    }
  }
}

export function readLine(written: string, index: number, side: Side, mayBeTitle = false): Line {
  const whole = plainForm(written).normalize();
  const [prefix = '', ...marks] = BULLET.exec(whole) ?? [];
  const bullet = (['dash', 'number', 'letter'] as const).find((_, place) => marks[place]);
  const text = whole.slice(prefix.length).trim();
  const tokens = tokensOf(text, side);
  const [first, second, third] = tokens;
  const line: Line = {
    index,
    text: first ? text : '',
    prefix,
    bullet,
    statements: [],
    opens: first?.kind,
    closes: tokens.at(-1)?.kind,
  };
  if (is(first, 'note') && is(second, 'colon') && third)
    return { ...line, note: text.slice((second as Token).from + 1).trim() };
  const start = mayBeTitle && !bullet ? titleLength(tokens) : 0;
  if (start > 0) line.title = spell(tokens.slice(0, start));
  readStatements(line, tokens, start);
  const statements = withOwnRoles(line.statements);
  return { ...line, statements, doubt: repeatsEither(statements, tokens) ?? line.doubt };
}

const onlyExercise = ({ statements: [first, second], doubt }: Line) =>
  first?.type === 'exercise' && !second && !doubt ? first.exercise : undefined;

/** "Back squat", and under it "3 x 5". */
function isAmountOf(above: Line, below: Line): boolean {
  const [named, first] = [onlyExercise(above), below.statements[0]];
  const isName = named
    ? named.name && !hasAmount(named)
    : above.title === above.text && isKnownExercise(above.text);
  if (!isName || first?.type !== 'exercise') return false;
  // A distance may be a run of its own.
  return (
    !first.exercise.name &&
    !!first.exercise.amount &&
    (!!named || !isDistance(first.exercise.amount))
  );
}

/** The first line may be a title, but not in a list of bare names. */
function titleIndex(all: readonly string[]): number {
  const first = all.findIndex(written => /[\p{L}\d"]/u.test(written));
  const [line = '', next = ''] = all.slice(first);
  const isBareName = (written: string) =>
    /^\s*\p{L}[^\d:]*$/u.test(written) && isKnownExercise(written);
  return isBareName(line) && isBareName(next) ? -1 : first;
}

const isAsideLabel = ({ opens, closes }: Line) => opens === 'aside' && closes === 'colon';

/** The lines of the text before, since a key changes only one. */
let lastRead = new Map<string, Line>();

function readLines(all: readonly string[], side: Side): Line[] {
  const [known, titleAt] = [lastRead, titleIndex(all)];
  lastRead = new Map();
  return all.map((written, index) => {
    const key = [index, index === titleAt, side, written].join();
    const line = known.get(key) ?? readLine(written, index, side, index === titleAt);
    lastRead.set(key, line);
    return line;
  });
}

/** One blank line stands for several. A footnote, or "Scaling:", is an aside to the end of its paragraph. */
export function linesOf(text: string, side: Side): Line[] {
  const all = text.split(LINE_BREAK);
  const lines: Line[] = [];
  let [hasMark, isAside] = [false, false];
  readLines(all, side).forEach((line, index) => {
    const written = all[index] ?? '';
    const above = lines.at(-1);
    isAside =
      line.text !== '' && (isAside || isAsideLabel(line) || (hasMark && FOOTNOTE.test(written)));
    hasMark ||= FOOTNOTE_MARK.test(written);
    if (isAside) lines.push({ ...line, doubt: { at: 0, reason: 'unclear' } });
    else if (above && isAmountOf(above, line))
      lines.splice(
        -1,
        1,
        readLine(`${above.prefix}${above.text}: ${line.text}`, above.index, side),
      );
    else if (line.text || line.bullet === 'letter' || above?.text) lines.push(line);
  });
  // A page that has a blank line after every line means nothing by them.
  const isDoubleSpaced = lines.every((line, index) => !line.text || !lines[index + 1]?.text);
  return lines.filter(
    (line, index) => line.text || line.bullet || (!isDoubleSpaced && index < lines.length - 1),
  );
}
