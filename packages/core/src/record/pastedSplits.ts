import { sum } from '../collections';
import { RACE_STATIONS, type RaceStation, type Routine } from '../formats/schemas';
import { nameKey, plainForm, type Reading } from '../input/text';
import { readTime } from '../input/time';
import { LIMITS } from '../limits';
import { stepsOf, stepsToDo } from '../plan/steps';
import { formatSeconds } from '../seconds';
import { entryField } from './entry';

/** In this order, since "Run total" is no run and "Transitions total" no total to pass over. */
const LABEL_KINDS = ['transitions', 'total', ...RACE_STATIONS, 'run'] as const;

export type LabelKind = (typeof LABEL_KINDS)[number];

/** The parts of words, in any language, by which a label is known. */
export type LabelWords = (kind: LabelKind) => readonly string[];

type Entry = { line: number; label: string; time: string };
type Split = { line: number; seconds: number; field?: string };

/** Also what only looks like one, such as 4.28, so that it is refused and not taken for a label. */
const TIME = /\d+(?::\d+)+(?:[.,]\d+)?|(?<![\d.,])\d\d?[.,]\d\d(?![\d.,])/g;
const DIGITS_AT_END = /^\s*\d+\s*$|(?<=\p{L}.*\s)\d{3,6}\s*$/gu;
/** `Run 1:4:28` is no hour. */
const ODD_HOURS = /:\d:/;
const FEWEST_FOR_TOTAL = 8;
/** Published splits are rounded one by one. */
const ROUNDING_SECONDS = 20;
const UNIT = /^\s*(min|h)\b/i;
const LETTER = /\p{L}/u;

/** A field of one line turns the line breaks of a paste into spaces. */
export function looksLikeSplits(typed: string): boolean {
  return typed.trim().includes('\n') || (typed.slice(0, 200).match(TIME)?.length ?? 0) > 1;
}

/** A label stands before its time, after it, or alone on the line above. */
function entriesIn(text: string): Entry[] {
  const pattern = text.includes(':') || text.match(TIME) ? TIME : DIGITS_AT_END;
  let above = '';
  return text.split(/\r\n?|\n/).flatMap((raw, index) => {
    const content = plainForm(raw);
    let from = 0;
    const entries = [...content.matchAll(pattern)].map(({ 0: time, index: at }): Entry => {
      const own = content.slice(from, at);
      from = at + time.length;
      const label =
        [own, content.slice(from).replace(UNIT, ''), above].find(text => LETTER.test(text)) ?? '';
      return { line: index + 1, label, time };
    });
    if (content.trim() !== '') above = entries.length > 0 ? '' : content;
    return entries;
  });
}

function kindOf(label: string, wordsFor: LabelWords): LabelKind | undefined {
  const key = nameKey(label);
  return LABEL_KINDS.find(kind => wordsFor(kind).some(word => key.includes(word)));
}

/** A run without a number is the one after the last. */
function indexOf(kind: RaceStation | 'run', label: string, lastRun: number): number {
  if (kind !== 'run') return RACE_STATIONS.indexOf(kind) * 2 + 1;
  const number = /\p{L}[\s.#]*([1-8])(?![\d.,]|\s*km)/iu.exec(label)?.[1];
  return number ? (Number(number) - 1) * 2 : lastRun + 2;
}

function splitsIn(
  entries: readonly Entry[],
  routine: Routine,
  wordsFor: LabelWords,
): Reading<Split[]> {
  const splits: Split[] = [];
  let lastRun = -2;
  for (const { line, label, time } of entries) {
    const kind = kindOf(label, wordsFor);
    const seconds = ODD_HOURS.test(time) ? undefined : readTime(time).value;
    if (seconds === undefined) {
      if (kind === 'total') continue;
      return { problem: { code: 'pastedNoTime', line } };
    }
    if (kind === undefined || kind === 'transitions' || kind === 'total') {
      splits.push({ line, seconds, field: kind });
      continue;
    }
    const step = stepsOf(routine)[indexOf(kind, label, lastRun)];
    if (!step) return { problem: { code: 'pastedTwice', line } };
    if (step.skipped) return { problem: { code: 'pastedSkipped', line } };
    if (kind === 'run') lastRun = step.index;
    splits.push({ line, seconds, field: entryField(step) });
  }
  return { value: splits };
}

/** Splits that all have labels may come in any order; otherwise their places count. */
function assign(splits: readonly Split[], routine: Routine): Reading<Record<string, string>> {
  const fields = stepsToDo(routine).map(entryField);
  const isLabelled = splits.every(({ field }) => field !== undefined);
  const found = splits.filter(({ field }) => field !== 'transitions').length;
  const hasBareTransitions = !isLabelled && found === splits.length && found === fields.length + 1;
  if (found !== fields.length && !hasBareTransitions)
    return { problem: { code: 'pastedCount', found, wanted: fields.length } };

  const typed: Record<string, string> = {};
  for (const { line, seconds, field: labelled } of splits) {
    const next = fields.find(field => !(field in typed)) ?? 'transitions';
    const field = labelled ?? next;
    if (field in typed) return { problem: { code: 'pastedTwice', line } };
    if (!isLabelled && field !== next && field !== 'transitions')
      return { problem: { code: 'pastedOrder', line } };
    typed[field] = formatSeconds(seconds);
  }
  return { value: typed };
}

/** Sets the totals aside. A time without a label that is as long as all the others together is one too. */
function withoutTotals(all: readonly Split[]): { splits: Split[]; totalSeconds: number } {
  const allSeconds = sum(all.map(({ field, seconds }) => (field === 'total' ? 0 : seconds)));
  const isTotal = ({ field, seconds }: Split) =>
    field === 'total' ||
    (field === undefined &&
      all.length > FEWEST_FOR_TOTAL &&
      seconds * 2 >= allSeconds - ROUNDING_SECONDS);
  return {
    splits: all.filter(split => !isTotal(split)),
    totalSeconds: Math.max(0, ...all.filter(isTotal).map(({ seconds }) => seconds)),
  };
}

/** The texts for the fields of a past race, from its splits as pasted. A finish time among them gives the transitions. */
export function readPastedSplits(
  text: string,
  routine: Routine,
  wordsFor: LabelWords,
): Reading<Record<string, string>> {
  if (text.length > LIMITS.pastedCharacters)
    return { problem: { code: 'tooLong', max: LIMITS.pastedCharacters } };
  const entries = entriesIn(text);
  const isOneLine = entries.every(({ line }) => line === entries[0]?.line);
  const crowded = entries.find(({ line }, index) => line === entries[index + 1]?.line);
  if (crowded && !isOneLine) return { problem: { code: 'pastedTwoTimes', line: crowded.line } };
  const { value, problem } = splitsIn(entries, routine, wordsFor);
  if (problem) return { problem };
  const { splits, totalSeconds } = withoutTotals(value);
  const assigned = assign(splits, routine);
  const restSeconds = totalSeconds - sum(splits.map(({ seconds }) => seconds));
  return assigned.value && restSeconds >= 0
    ? { value: { transitions: formatSeconds(restSeconds), ...assigned.value } }
    : assigned;
}
