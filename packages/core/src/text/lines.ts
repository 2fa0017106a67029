import { plainForm } from '../input/text';
import { clauseAt, isRunTogether, markerAt, SEPARATORS, titleLength, type Marker } from './clauses';
import { hasAmount, type Doubt, type Exercise } from './exercise';
import type { Side } from './figures';
import { headingAt, type Settings } from './headings';
import { is, spell, tokensOf, type Token } from './tokens';

/** `at` is where it starts in its line's text. */
export type Statement = { at: number } & (
  | { type: 'heading'; settings: Settings }
  | { type: 'exercise'; exercise: Exercise; role?: Settings['role']; follows?: Token['kind'] }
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

const BULLET =
  /^[\s\p{So}\p{Sk}\p{Cf}\ufe0f*_#>]*(?:([-–—•·‣◦+=~]+>?)|(\(?\d{1,2}(?:[.:](?!\d)|\)|\ufe0f?\u20e3)(?! ?min\b))|(\(?[a-h](?:[.):]|$)))?[\s*_]*/iu;
const LINE_BREAK = /\r\n|[\n-\r\x85\u2028\u2029]/;
const FOOTNOTE = /^\s*\*+[^\s*][^*]*$/;
const FOOTNOTE_MARK = /^[^*]+\*+\s*(?:\(|$)/;

function readHeading({ statements }: Line, settings: Settings, at: number, isJoined: boolean) {
  const last = statements.at(-1);
  // "2 km cool-down" is that run's alone.
  if (settings.role && isJoined && last?.type === 'exercise')
    return void (last.role = settings.role);
  // "3 rounds in 20 minutes" is a cap, whereas a line of its own gives each round that time.
  const isCap = settings.windowSec && statements.some(({ type }) => type === 'heading');
  statements.push({
    type: 'heading',
    at,
    settings: isCap ? { capSec: settings.windowSec } : settings,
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
    return own.type === 'exercise' ? { ...own, role: roleAt(index - 1) } : own;
  });
}

function readStatements(line: Line, tokens: readonly Token[], start: number) {
  const { statements } = line;
  const isRun = isRunTogether(tokens);
  let isList = false;
  for (let index = start; index < tokens.length;) {
    const [token, before] = [tokens[index] as Token, tokens[index - 1]];
    const [marker, heading] = [markerAt(tokens, index), headingAt(tokens, index)];
    const at = start === 0 && statements.length === 0 ? 0 : token.from;
    const isLink = is(token, 'with|for|in') && (index > 0 || headingAt(tokens, 1));
    if (heading) {
      readHeading(line, heading.settings, at, !is(before, SEPARATORS));
      [index, isList] = [heading.end, true];
    } else if (marker) {
      statements.push({ type: marker.type, at });
      index = marker.end;
    } else if (isLink || is(token, `${SEPARATORS}|filler|open|close`)) index++;
    else {
      const { exercise, end } = clauseAt(tokens, index, isList, isRun);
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
  return { ...line, statements: withOwnRoles(line.statements) };
}

const onlyExercise = ({ statements: [first, second], doubt }: Line) =>
  first?.type === 'exercise' && !second && !doubt ? first.exercise : undefined;

/** "Back squat", and under it "3 x 5". */
function isAmountOf(above: Line, below: Line): boolean {
  const [named, first] = [onlyExercise(above), below.statements[0]];
  if (!named?.name || hasAmount(named) || above.title || first?.type !== 'exercise') return false;
  return !first.exercise.name && !!first.exercise.amount;
}

/** The first line may be a title, but not in a list of bare names. */
function titleIndex(all: readonly string[]): number {
  const first = all.findIndex(written => /[\p{L}\d"]/u.test(written));
  const [line = '', next = ''] = all.slice(first);
  const isApart = line.includes(':') || /^\s*(?:[-*•]|$)/.test(next);
  return isApart || all.some(written => /\d/.test(written)) ? first : -1;
}

const isAsideLabel = ({ opens, closes }: Line) => opens === 'aside' && closes === 'colon';

/** One blank line stands for several. A footnote, or "Scaling:", is an aside to the end of its paragraph. */
export function linesOf(text: string, side: Side): Line[] {
  const all = text.split(LINE_BREAK);
  const lines: Line[] = [];
  const titleAt = titleIndex(all);
  let [hasMark, isAside] = [false, false];
  all.forEach((written, index) => {
    const line = readLine(written, index, side, index === titleAt);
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
  return lines.at(-1)?.text === '' ? lines.slice(0, -1) : lines;
}
