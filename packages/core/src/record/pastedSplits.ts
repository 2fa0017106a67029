import { memoised, minBy, sum } from '../collections';
import { RACE_STATIONS, type RaceStation, type Routine } from '../formats/schemas';
import { nameKey, type Problem, type Reading } from '../input/text';
import { LIMITS } from '../limits';
import { stepsOf, stepsToDo } from '../plan/steps';
import { formatSeconds } from '../seconds';
import { entryField } from './entry';
import { ROUNDING_SECONDS } from './officialTime';
import { timesIn, type PastedTime } from './pastedTimes';

/** In this order, since "Best run" is no run and "Transitions total" no finish time. */
const LABEL_KINDS = ['aside', 'transitions', 'total', ...RACE_STATIONS, 'run'] as const;

export type LabelKind = (typeof LABEL_KINDS)[number];

/** The parts of words, in any language, by which a label is known. */
export type LabelWords = (kind: LabelKind) => readonly string[];

/** `field` is what its label says that it is. */
type Found = PastedTime & { field?: string; isSkipped?: boolean };

type Seconds = Record<string, number>;

/** A shorter part must begin its word: Kowalski is no ski erg. */
const SHORTEST_INSIDE = 4;

function labelKindOf(label: string, wordsFor: LabelWords): LabelKind | undefined {
  const key = ` ${nameKey(label).replace(/\P{L}+/gu, ' ')}`;
  const kinds = LABEL_KINDS.filter(kind =>
    wordsFor(kind).some(word => key.includes(word.length < SHORTEST_INSIDE ? ` ${word}` : word)),
  );
  // "Run total" is neither.
  return kinds[0] === 'total' && kinds.length > 1 ? 'aside' : kinds[0];
}

/** A run without a number is the one after the last. */
function indexOf(kind: RaceStation | 'run', label: string, lastRun: number): number {
  if (kind !== 'run') return RACE_STATIONS.indexOf(kind) * 2 + 1;
  const number = /\p{L}[\s.#]*([1-8])(?![\d.,]|\s*km)/iu.exec(label)?.[1];
  return number ? (Number(number) - 1) * 2 : lastRun + 2;
}

function withFields(times: readonly PastedTime[], routine: Routine, wordsFor: LabelWords): Found[] {
  const steps = stepsOf(routine);
  const kindOf = memoised((label: string) => labelKindOf(label, wordsFor) ?? 'unknown');
  let lastRun = -2;
  return times.flatMap((time): Found | [] => {
    const kind = kindOf(time.label);
    if (kind === 'aside' || (kind === 'total' && time.seconds === undefined)) return [];
    if (kind === 'unknown') return time;
    if (kind === 'transitions' || kind === 'total') return { ...time, field: kind };
    const step = steps[indexOf(kind, time.label, lastRun) % steps.length];
    if (kind === 'run' && step) lastRun = step.index;
    return { ...time, field: step && entryField(step), isSkipped: step?.skipped };
  });
}

/** Times without a label take the next free field, and then all must be in race order. */
function assign(times: readonly Found[], fields: readonly string[]): Reading<Seconds> {
  const isLabelled = times.every(({ field }) => field !== undefined);
  const assigned: Seconds = {};
  for (const { line, seconds = 0, field: labelled } of times) {
    const next = fields.find(field => !(field in assigned)) ?? 'transitions';
    const field = labelled ?? next;
    if ((assigned[field] ?? seconds) !== seconds) return { problem: { code: 'pastedTwice', line } };
    if (!isLabelled && field !== next && field !== 'transitions')
      return { problem: { code: 'pastedOrder', line } };
    assigned[field] = seconds;
  }
  return { value: assigned };
}

function problemIn(times: readonly Found[]): Problem | undefined {
  const refused = times.find(({ seconds, isSkipped }) => seconds === undefined || isSkipped);
  return (
    refused && { code: refused.isSkipped ? 'pastedSkipped' : 'pastedNoTime', line: refused.line }
  );
}

const isTotal = ({ field }: Found) => field === 'total';

/** The shortest stretch that has every split. */
function tableIn(times: readonly Found[], fields: readonly string[]): readonly Found[] {
  const places = new Map<string, number>();
  let table = { from: 0, until: times.length };
  for (const [index, { field = '' }] of times.entries()) {
    if (fields.includes(field)) places.set(field, index);
    const from = Math.min(...places.values());
    if (places.size === fields.length && index + 1 - from < table.until - table.from)
      table = { from, until: index + 1 };
  }
  return times.slice(table.from, table.until);
}

/** Every split has a label. Any label that their table lacks, such as "Slowest run", is passed over. */
function readPage(times: readonly Found[], fields: readonly string[]): Reading<Seconds> {
  const labelled = times.filter(time => time.field !== undefined && !isTotal(time));
  const labels = new Set(tableIn(labelled, fields).map(({ label }) => nameKey(label)));
  const splits = labelled.filter(
    ({ field, label, isSkipped }) =>
      field === 'transitions' || isSkipped === true || labels.has(nameKey(label)),
  );
  const problem = problemIn(splits);
  return problem ? { problem } : assign(splits, fields);
}

/** Every time counts. One without a label that is as long as all the others together is the finish. */
function readList(times: readonly Found[], fields: readonly string[]): Reading<Seconds> {
  const crowded = times.find(({ line }, index) => line === times[index + 1]?.line);
  if (crowded && times.some(({ line }) => line !== crowded.line))
    return { problem: { code: 'pastedTwoTimes', line: crowded.line } };
  const problem = problemIn(times);
  if (problem) return { problem };
  const others = times.filter(time => !isTotal(time));
  const half = (sum(others.map(({ seconds = 0 }) => seconds)) - ROUNDING_SECONDS) / 2;
  const splits = others.filter(
    ({ field, seconds = 0 }) =>
      field !== undefined || seconds < half || others.length <= fields.length,
  );
  const found = splits.filter(({ field }) => field !== 'transitions').length;
  const endsInTransitions =
    found === splits.length && found === fields.length + 1 && splits.at(-1)?.field === undefined;
  return found === fields.length || endsInTransitions
    ? assign(splits, fields)
    : { problem: { code: 'pastedCount', found, wanted: fields.length } };
}

/** The total that is nearest to the sum. Under a label that is not known, only one that matches it. */
function finishIn(times: readonly Found[], allSeconds: number): number | undefined {
  const offBy = ({ seconds = 0 }: Found) => Math.abs(seconds - allSeconds);
  const candidates = times.filter(
    time => offBy(time) <= (isTotal(time) || time.label === '' ? allSeconds / 3 : ROUNDING_SECONDS),
  );
  return minBy(candidates, offBy)?.seconds;
}

/** The texts for all the times of a past race, from a list of its splits or a whole results page. */
export function readPastedSplits(
  text: string,
  routine: Routine,
  wordsFor: LabelWords,
): Reading<Record<string, string>> {
  if (text.length > LIMITS.pastedCharacters)
    return { problem: { code: 'tooLong', max: LIMITS.pastedCharacters } };
  const [all, fields, words] = [
    timesIn(text),
    stepsToDo(routine).map(entryField),
    memoised(wordsFor),
  ];
  const single = withFields(
    all.filter(({ isInRow }) => !isInRow),
    routine,
    words,
  );
  const isPage = fields.every(field => single.some(time => time.field === field));
  const times = isPage ? single : withFields(all, routine, words);
  const { value, problem } = (isPage ? readPage : readList)(times, fields);
  if (problem) return { problem };
  const texts = Object.entries({
    transitions: undefined,
    ...value,
    finish: finishIn(times, sum(Object.values(value))),
  }).map(
    ([field, seconds]) => [field, seconds === undefined ? '' : formatSeconds(seconds)] as const,
  );
  return { value: Object.fromEntries(texts) };
}
