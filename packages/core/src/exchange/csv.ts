import Papa from 'papaparse';
import type { Mode, Person, Target, Unit, Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import type { Step } from '../plan/steps';
import type { Split } from '../record/breakdown';
import { recordIdOf } from '../record/personal';
import { localMsOf, resultOf } from '../record/revision';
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
] as const;

export type CsvColumn = (typeof COLUMNS)[number];

/** A language's words, and how its spreadsheets write a list and a fraction. */
export type CsvLanguage = {
  separator: string;
  number(value: number): string;
  heading(column: CsvColumn): string;
  term(term: Mode | Unit | Step['kind'] | Split['status'] | 'corrected'): string;
  person(person: Person): string;
  phase(step: Step): string;
  /** In place of a phase, where only the finish was timed. */
  whole: string;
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

function workoutCells(workout: Workout, language: CsvLanguage) {
  const { id, routine, correction, isEntered } = workout;
  const result = resultOf(workout);
  const start = new Date(localMsOf(result)).toISOString();
  const { isCourse } = rulesOf(routine);
  return {
    date: start.slice(0, 10),
    time: isEntered ? undefined : start.slice(11, 16),
    workout: asText(result.name),
    mode: language.term(routine.mode),
    stationPct: isCourse ? routine.stationPct : undefined,
    runPct: isCourse ? routine.runPct : undefined,
    corrected: correction && language.term('corrected'),
    note: result.note && asText(result.note),
    id: recordIdOf(id),
  };
}

function stepCells(step: Step, language: CsvLanguage): Cells {
  const target = targetOf(step);
  const { loadKg } = step.exercise;
  return {
    round: step.round,
    phase: asText(language.phase(step)),
    kind: language.term(step.kind),
    target: target && language.number(target.value),
    unit: target && language.term(target.unit),
    load: loadKg === undefined || step.kind === 'rest' ? undefined : language.number(loadKg),
  };
}

export function csvHeading(language: CsvLanguage): string {
  return BYTE_ORDER_MARK + linesOf([COLUMNS.map(language.heading)], language);
}

/** A line for each person and phase. */
export function csvLines(workout: Workout, language: CsvLanguage): string {
  const common: Cells = workoutCells(workout, language);
  const rows = csvRowsOf(workout).map(({ line, person, value, ownSeconds, finishSeconds }) => {
    const step: Cells = line.step ? stepCells(line.step, language) : { phase: language.whole };
    const cells: Cells = {
      person: asText(language.person(person)),
      status: language.term(line.status),
      seconds: line.seconds,
      transition: line.transition,
      detected: line.detected,
      manual: line.manual,
      total: line.total,
      value: value === undefined ? undefined : language.number(value),
      ownSeconds,
      finishSeconds,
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
