import { addExercise, addRest, addSpread } from './entries';
import { hasStructure, opensBlock, type Settings } from './headings';
import type { Line, Statement } from './lines';
import {
  addSettings,
  begin,
  filledLast,
  isFilled,
  isHeading,
  isWork,
  newSection,
  says,
  type Outline,
  type Section,
} from './outline';
import type { Asker, Spot } from './questions';

/** What the whole text says: its first line that says anything, and its last heading with rounds or a clock. */
type Text = Outline & { first?: Line; lastStructured: number };

/** "400 m run, 20 squats, 4 rounds" has its heading last. */
function inReadingOrder({ statements, closes }: Line): Statement[] {
  const [first, end] = [statements.findIndex(isWork), statements.findLastIndex(isWork) + 1];
  const [list, tail] = [statements.slice(first, end), statements.slice(end)];
  const isLast =
    first >= 0 &&
    closes !== 'colon' &&
    list.every(({ type }) => type === 'exercise') &&
    tail.every(({ type }) => type !== 'then');
  return isLast
    ? [
        ...statements.slice(0, first),
        ...tail.filter(isHeading),
        ...list,
        ...tail.filter(own => !isHeading(own)),
      ]
    : statements;
}

/** A blank line ends a block, unless its heading opened the whole workout. */
function endParagraph(text: Text) {
  const { heading, label, entries, settings, isOwn, end } = text.open;
  const isWhole =
    hasStructure(settings) &&
    [label, settings.role, isOwn, end].every(own => !own) &&
    heading?.line === text.first &&
    text.lastStructured <= (entries[0]?.line.index ?? 0);
  text.open.endsParagraph = entries.length > 0;
  if (!isWhole) begin(text);
}

/** "3 rounds", and under it first a buy-in. Under a clock, that could be inside it or before it. */
function holdHeading(text: Text, spot: Spot, settings: Settings) {
  const { rounds, ladder } = text.open.settings;
  if (settings.isOnce && !rounds && !ladder) return text.doubt(spot, 'order');
  text.held = text.sections.pop();
  text.sections.push((text.open = newSection()));
  addSettings(text, text.open, spot, settings);
}

/** Rounds that follow rounds or a warm-up without a break may lie inside them. */
function roleUnder(text: Text, spot: Spot, settings: Settings): Settings['role'] {
  const { settings: outer, end, endsParagraph, isOwn, entries, heading } = text.open;
  if (
    [end, endsParagraph, isOwn, settings.role].some(Boolean) ||
    !heading ||
    !hasStructure(settings)
  )
    return undefined;
  const isIndented = spot.line.prefix.length > heading.line.prefix.length;
  if (hasStructure(outer) && (isIndented || entries.length === 1)) text.doubt(spot, 'order');
  const mayBeInside = outer.role && spot.line.index < text.lastStructured;
  return mayBeInside && text.ask(spot, 'after') === 'inside' ? outer.role : undefined;
}

function addHeading(text: Text, spot: Spot, settings: Settings) {
  const { open } = text;
  const isApart = settings.isOnce ?? (settings.role && open.heading?.line !== spot.line);
  if (!isFilled(open) && isApart && hasStructure(open.settings))
    return holdHeading(text, spot, settings);
  if (isFilled(open) && (opensBlock(settings) || open.endsParagraph))
    begin(text, roleUnder(text, spot, settings));
  addSettings(text, text.open, spot, settings);
}

/** Inside a line, or before a max exercise, "then" may stay within the round. */
function addThen(text: Text, spot: Spot, next: Statement | undefined) {
  const { open } = text;
  const exercise =
    isWork(next) && isFilled(open) && hasStructure(open.settings) && !open.isOwn
      ? next.exercise
      : undefined;
  if (exercise?.isMax) return;
  if (!exercise || spot.at === 0 || text.ask(spot, 'after') === 'after') begin(text);
}

function addLabel(text: Text, label: Section['label']) {
  begin(text);
  const { open } = text;
  if (open.heading && hasStructure(open.settings)) text.doubt(open.heading, 'order');
  open.label = label;
}

/** "B)" and "2." number blocks where they stand before a heading, and otherwise exercises. */
function isLabel(
  { bullet, text }: Line,
  first: Statement | undefined,
  { label, settings }: Section,
) {
  if (bullet !== 'letter' && bullet !== 'number') return false;
  const isBeforeHeading = first?.type === 'heading' || first?.type === 'part';
  return (
    !text || isBeforeHeading || bullet === label || (bullet === 'letter' && !hasStructure(settings))
  );
}

function addStatement(text: Text, line: Line, statements: readonly Statement[], index: number) {
  const statement = statements[index] as Statement;
  const [spot, before] = [{ line, at: statement.at }, statements[index - 1]?.type];
  if (statement.type === 'heading') addHeading(text, spot, statement.settings);
  if (statement.type === 'then') addThen(text, spot, statements[index + 1]);
  if (statement.type === 'part') addLabel(text, 'part');
  if (statement.type !== 'exercise') return;
  const { exercise, follows } = statement;
  const entry = {
    ...spot,
    exercise,
    follows,
    isAfterBlank: text.open.endsParagraph,
    marker: before === 'minute' || before === 'station' ? before : undefined,
  };
  if (exercise.spread) addSpread(text, entry);
  else if (exercise.isRest) addRest(text, entry, before === 'then');
  else addExercise(text, entry);
}

/** A heading with its exercises on its own line ends there. With just one, more may follow. */
function addLine(text: Text, line: Line) {
  const statements = inReadingOrder(line);
  if (isLabel(line, statements[0], text.open)) addLabel(text, line.bullet);
  statements.forEach((_, index) => addStatement(text, line, statements, index));
  const { open } = text;
  const [first, ...others] = open.entries.filter(({ exercise }) => !exercise.isRest);
  if (statements.some(isWork)) open.endsParagraph = false;
  if (
    first?.line !== line ||
    first.marker ||
    !says(line, opensBlock) ||
    line.closes === 'comma' ||
    line.closes === 'and'
  )
    return;
  open.end = others.length === 0 && hasStructure(open.settings) ? 'unsure' : 'over';
}

const couldClose = (own: Statement) =>
  isHeading(own)
    ? !(own.settings.role ?? own.settings.isOnce ?? own.settings.everySec)
    : own.type === 'exercise' && own.exercise.isRest;

const isOnlyHeading = ({ statements, closes, bullet }: Line) =>
  statements.some(isHeading) &&
  statements.every(couldClose) &&
  closes !== 'colon' &&
  bullet !== 'letter';

/** "x 4" or "Time cap 20" under what it is said of. */
function isClosing({ open, held }: Text, line: Line, [next, afterNext]: readonly Line[]): boolean {
  if (held || !isOnlyHeading(line)) return false;
  const isUnder = isFilled(open) && !open.endsParagraph;
  const isAlone = isFilled(open) || !open.heading;
  if (!next) return isAlone;
  if (!says(line, opensBlock)) return isUnder || (next.statements.length === 0 && isAlone);
  const [endsParagraph, isBeforeWork] = [
    !next.text,
    isWork((next.text ? next : afterNext)?.statements[0]),
  ];
  const signs = [endsParagraph, !isBeforeWork, says(line, own => own.isRepeat)];
  return isUnder && signs.filter(Boolean).length >= 2;
}

function close(text: Text, section: Section, line: Line) {
  for (const statement of line.statements) {
    const spot = { line, at: statement.at };
    if (isHeading(statement)) addSettings(text, section, spot, statement.settings);
    else if (statement.type === 'exercise')
      section.spreads.push({ ...spot, exercise: statement.exercise });
  }
  if (says(line, hasStructure)) section.end = 'over';
}

/** Gathers the lines under their headings. */
export function sectionsOf(lines: readonly Line[], asker: Asker): Section[] {
  const open = newSection();
  const text: Text = {
    ...asker,
    open,
    sections: [open],
    first: lines.find(({ statements }) => statements.length > 0),
    lastStructured: lines.findLast(line => says(line, hasStructure))?.index ?? -1,
  };
  lines.forEach((line, place) => {
    const above = filledLast(text);
    if (!line.text && !line.bullet) endParagraph(text);
    else if (above && isClosing(text, line, lines.slice(place + 1, place + 3)))
      close(text, above, line);
    else addLine(text, line);
  });
  return text.held ? [...text.sections, text.held] : text.sections;
}
