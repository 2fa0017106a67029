import { sum } from '../collections';
import { readDraft } from '../draft/draft';
import { draftFrom } from '../draft/fromRoutine';
import type { Draft } from '../formats/draftSchemas';
import type { Mode } from '../formats/schemas';
import type { Reading } from '../input/text';
import { hasAtMost, LIMITS } from '../limits';
import { blocksOf } from './blocks';
import type { Maker } from './clockBlocks';
import type { Exercise } from './exercise';
import type { Side } from './figures';
import { itemOf } from './items';
import { layOut } from './layout';
import { linesOf, type Line } from './lines';
import type { Entry } from './outline';
import { answerTo, questionAt, type Answers, type Question, type Spot } from './questions';
import { readExercise } from './readExercise';
import { sectionsOf } from './sections';
import { isDistance, tokensOf } from './tokens';
import { machineIn, namesRun, TEXT_LANGUAGES, type TextLanguage } from './vocabulary';

export type TextOptions = {
  /** For the names that the text leaves out. */
  language: TextLanguage;
  defaultName: (mode: Mode) => string;
  side?: Side;
  answers?: Answers;
};

export type Understood = {
  draft: Draft;
  /** In the order of the text, those that are answered too. */
  questions: Question[];
  /** The first pair, such as `95/65 lb`, of which a side was taken. */
  pair?: string;
};

type Doubted = Spot & Pick<Question, 'reason'>;

/** Setting a line aside can leave others without their heading, but not for long. */
const MOST_PASSES = 4;
/** The largest workout has fewer, with a heading for each exercise. */
const MOST_STATEMENTS = 7 * LIMITS.exercises;
const MACHINE_EMOJI = /🚣|🚴|🚲|⛷|🎿|🏊/u;

/** With as much as can be read of it. The words that its name has no room for start its note. */
function asExercise(text: string, side: Side): Exercise {
  const read = readExercise(tokensOf(text, side));
  const isWhole = (read.name || isDistance(read.amount)) && !read.isRest && !read.spread;
  const { name, notes, ...exercise } = isWhole ? read : { name: text, notes: [] };
  const cut = name.length > LIMITS.exerciseName ? name.lastIndexOf(' ', LIMITS.exerciseName) : -1;
  return cut > 0
    ? {
        ...exercise,
        isSure: true,
        name: name.slice(0, cut),
        notes: [name.slice(cut + 1), ...notes],
      }
    : { ...exercise, isSure: true, name, notes };
}

/** The line up to the question, and then what the answer makes of the rest. What ends in a colon still ends a block. */
function settled({ line, at }: Spot, question: Question, side: Side): Line {
  const statements = line.statements.filter(statement => statement.at < at);
  if (answerTo(question) === 'exercise')
    statements.push({ type: 'exercise', at, exercise: asExercise(question.text, side) });
  else if (line.closes === 'colon' && at === 0) statements.push({ type: 'then', at });
  return { ...line, statements, opens: undefined, doubt: undefined };
}

/** A bare distance is a run, or is done on the machine in the title. Undefined where it could be either. */
function withMachine({ exercise, line }: Entry, title: string): Exercise | undefined {
  if (exercise.name || exercise.isSure || !isDistance(exercise.amount)) return exercise;
  const machine = machineIn(title);
  const isUnsure = machine
    ? namesRun(title)
    : (machineIn(line.text) ?? MACHINE_EMOJI.test(line.prefix + line.text));
  return isUnsure ? undefined : { ...exercise, name: machine ?? '' };
}

function attempt(lines: readonly Line[], { language, defaultName, answers = {} }: TextOptions) {
  const title = lines.find(line => line.title)?.title;

  const doubts: Doubted[] = [];
  const asked = new Map<string, Question>();
  const spots: Spot[] = [];
  let pair: string | undefined;
  const maker: Maker = {
    doubt: ({ line, at }, reason) => void doubts.push({ line, at, reason }),
    ask(spot, kind) {
      const question = questionAt(spot, kind, answers);
      asked.set(question.key, question);
      return answerTo(question);
    },
    itemFrom(entry, settings) {
      const { exercise } = entry;
      const named = withMachine(entry, title ?? '');
      const { doubt, ...item } = itemOf(
        `t${spots.push(entry) - 1}`,
        named ?? exercise,
        settings,
        TEXT_LANGUAGES[language].written,
      );
      if (doubt ?? !named) maker.doubt(entry, doubt ?? 'unclear');
      pair ??= exercise.pair ?? (item.target && exercise.amount?.pair?.text);
      return item;
    },
  };
  const { mode, blocks } = blocksOf(layOut(sectionsOf(lines, maker), maker), maker);
  const [first = { items: [], rounds: 1 }, ...others] = blocks
    .slice(0, 2 * LIMITS.exercises)
    .map(({ spot: _, ...block }) => block);
  const draft = draftFrom({
    name: title ?? defaultName(mode),
    mode,
    blocks: [first, ...others],
    stationPct: 100,
    runPct: 100,
  });
  // The form's rules hold for a text too.
  for (const [field, problem] of Object.entries(readDraft(draft).problems ?? {})) {
    const [isOwn, item, block = 0] = /^t(\d+)|^block (\d+)|^rounds|^set/.exec(field) ?? [];
    const spot = isOwn && (item ? spots[Number(item)] : blocks[Number(block)]?.spot);
    if (spot) maker.doubt(spot, problem);
  }
  return { draft, doubts, asked: [...asked.values()], pair };
}

/** A rest has no note of its own, so what is said of one goes into the workout's. */
function notesIn({ text, note, statements }: Line, question: Question | undefined): string[] {
  const ofRests = statements.flatMap((own, index) =>
    own.type === 'exercise' && own.exercise.isRest && own.exercise.notes.length > 0
      ? text.slice(own.at, statements[index + 1]?.at).replace(/[\s,;+]+$/, '')
      : [],
  );
  return [
    note ?? [],
    ofRests,
    question && answerTo(question) === 'note' ? question.text : [],
  ].flat();
}

/** Whatever is not understood becomes a question, and until it is answered a line of the note. */
export function readText(text: string, options: TextOptions): Reading<Understood> {
  if (!hasAtMost(text, LIMITS.pastedCharacters))
    return { problem: { code: 'tooLong', max: LIMITS.pastedCharacters } };
  const { side = 'first', answers = {} } = options;
  const lines = new Map(linesOf(text, side).map(line => [line.index, line]));
  if (sum([...lines.values()].map(({ statements }) => statements.length)) > MOST_STATEMENTS)
    return { problem: { code: 'tooMany', max: LIMITS.exercises } };
  const setAside = new Map<number, Question & { at: number }>();

  function settle({ reason, ...spot }: Doubted): boolean {
    const {
      line: { index },
      at,
    } = spot;
    if ((setAside.get(index)?.at ?? Infinity) <= at) return false;
    const question = { ...questionAt(spot, 'line', answers), reason, at };
    setAside.set(index, question);
    lines.set(index, settled(spot, question, side));
    return true;
  }

  for (const line of lines.values()) if (line.doubt) settle({ line, ...line.doubt });
  let result = attempt([...lines.values()], options);
  for (let pass = 0; pass < MOST_PASSES && result.doubts.filter(settle).length > 0; pass++)
    result = attempt([...lines.values()], options);

  const notes = [...lines.values()].flatMap(line => notesIn(line, setAside.get(line.index)));
  return {
    value: {
      draft: { ...result.draft, note: notes.join('\n') || undefined },
      questions: [...setAside.values(), ...result.asked].sort((a, b) => a.line - b.line),
      pair: result.pair,
    },
  };
}
