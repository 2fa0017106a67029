import Papa from 'papaparse';
import type { Mode, Person, Target, Unit } from '../formats/schemas';
import { kilogramsOf } from '../plan/amounts';
import { isRace } from '../plan/race';
import { rotated, type Step } from '../plan/steps';
import type { Split } from '../record/breakdown';
import { localMsOf } from '../record/revision';
import type { Result } from '../results/result';
import type { Score } from '../results/score';
import { csvRowsOf } from './csvRows';

const COLUMNS = [
  'date',
  'time',
  'workout',
  'mode',
  'stationPct',
  'runPct',
  'person',
  'round',
  'phase',
  'kind',
  'status',
  'target',
  'unit',
  'load',
  'seconds',
  'transition',
  'detected',
  'manual',
  'total',
  'value',
  'ownSeconds',
  'finishSeconds',
  'corrected',
  'note',
  'id',
  'result',
  'score',
  'block',
  'exerciseNote',
] as const;

export type CsvColumn = (typeof COLUMNS)[number];

/** A language's words, and how its spreadsheets write a list and a fraction. */
export type CsvLanguage = {
  separator: string;
  number(value: number): string;
  heading(column: CsvColumn): string;
  term(term: Mode | Unit | Exclude<Step['kind'], 'whole'> | Split['status'] | 'corrected'): string;
  person(person: Person): string;
  phase(step: Step): string;
  score(score: Score): string;
};

type Cells = Partial<Record<CsvColumn, string | number>>;

/** Excel reads a file without it in the system's old encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA = /^\s*[=+\-@＝＋－＠]/;
/** A spreadsheet would make a date of 21-15-9, and 7 of 007. */
const VALUE_LOOKALIKE = /^(?=.*\d)[\d\s.,:/()%$€£e+-]+$|^(true|false|wahr|falsch)$/i;

const asText = (name: string) =>
  VALUE_LOOKALIKE.test(name) && !FORMULA.test(name) ? `'${name}` : name;

function linesOf(rows: unknown[][], { separator }: CsvLanguage): string {
  const lines = Papa.unparse(rows, {
    delimiter: separator,
    escapeFormulae: FORMULA,
    // LibreOffice splits at all of these at once unless it is told otherwise.
    quotes: (cell: unknown) => typeof cell === 'string' && /[,;\t]/.test(cell),
  });
  return lines && `${lines}\r\n`;
}

function targetOf({ target, durationMs }: Step): Target | undefined {
  return target ?? (durationMs ? { value: durationMs / 1000, unit: 'seconds' } : undefined);
}

function resultCells(result: Result, language: CsvLanguage): Cells {
  const { id, routine, note, isEntered } = result.workout;
  const start = new Date(localMsOf(result)).toISOString();
  const isCourse = isRace(routine);
  return {
    date: start.slice(0, 10),
    time: isEntered ? undefined : start.slice(11, 16),
    workout: asText(result.name),
    mode: language.term(routine.mode),
    stationPct: isCourse ? routine.stationPct : undefined,
    runPct: isCourse ? routine.runPct : undefined,
    corrected: result.isCorrected ? language.term('corrected') : undefined,
    note: note && asText(note),
    id,
  };
}

function stepCells(step: Step, language: CsvLanguage): Cells {
  if (step.kind === 'whole') return { phase: language.phase(step) };
  const target = targetOf(step);
  const { load, note, maxUnit } = step.item;
  const unit = maxUnit ?? target?.unit;
  return {
    round: step.round,
    phase: asText(language.phase(step)),
    kind: language.term(step.kind),
    target: target && !maxUnit ? language.number(target.value) : undefined,
    unit: unit && language.term(unit),
    load: load && language.number(kilogramsOf(load)),
    exerciseNote: note && asText(note),
  };
}

export function csvHeading(language: CsvLanguage): string {
  return BYTE_ORDER_MARK + linesOf([COLUMNS.map(language.heading)], language);
}

/** A line for each person and phase. */
export function csvLines(result: Result, language: CsvLanguage): string {
  const common = resultCells(result, language);
  const rows = csvRowsOf(result).map(({ line, person, seat, value, score, ...own }) => {
    const step = stepCells(rotated(line.step, seat), language);
    const cells: Cells = {
      person: asText(language.person(person)),
      status: language.term(line.status),
      seconds: line.seconds,
      transition: line.transition,
      detected: line.detected,
      manual: line.manual,
      total: line.total,
      value: value === undefined ? undefined : language.number(value),
      score:
        score &&
        (score.rounds === undefined ? language.score(score) : asText(language.score(score))),
      block: result.workout.routine.blocks.indexOf(line.step.block) + 1 || undefined,
      ...own,
    };
    return COLUMNS.map(column => cells[column] ?? step[column] ?? common[column]);
  });
  return linesOf(rows, language);
}

/** Its first two lines have the same number of cells, and more than one. */
export function looksLikeCsv(text: string): boolean {
  const start = text.slice(0, 10_000);
  if (/^[{[<]|\0/.test(start)) return false;
  const [first = [], second = first] = Papa.parse<string[]>(start, { preview: 2 }).data;
  return first.length > 1 && second.length === first.length;
}
