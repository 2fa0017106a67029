import { nameKey } from '../input/text';
import { UNIT_WORDS } from '../input/units';
import de from './languages/de.json';
import en from './languages/en.json';

export type Meaning = keyof typeof en.meanings;
export type WrittenUnit = keyof typeof UNIT_WORDS | keyof typeof en.units;
export type Written = typeof en.written;

type Language = Omit<typeof en, 'meanings' | 'units'> & {
  meanings: Partial<Record<Meaning, string>>;
  units: Partial<Record<WrittenUnit, string>>;
};

/** A text is read with the words of all of them at once. */
export const TEXT_LANGUAGES = { en, de } satisfies Record<string, Language>;

export type TextLanguage = keyof typeof TEXT_LANGUAGES;

const ALL: Language[] = Object.values(TEXT_LANGUAGES);

export const keyOf = (words: string) =>
  nameKey(words.replace(/-/g, ' ').replace(/[’′]/g, "'").replace(/[”″]/g, '"'));

const listed = (words: string) => words.split('|').map(keyOf);

function byWord<Key extends string>(tables: Partial<Record<Key, string>>[]) {
  const entries = tables.flatMap(table => Object.entries(table) as [Key, string][]);
  return new Map(entries.flatMap(([key, words]) => listed(words).map(word => [word, key])));
}

export const MEANINGS = byWord(ALL.map(({ meanings }) => meanings));

export const UNITS_BY_WORD = byWord<WrittenUnit>([
  ...Object.entries(UNIT_WORDS).map(([unit, words]) => ({
    [unit]: words.replace('x × ', '').replace(/ /g, '|'),
  })),
  ...ALL.map(({ units }) => units),
  { lb: '#', detail: `%|"|''|'` },
]);

export const NUMBER_WORDS = new Map(
  ALL.flatMap(({ numbers }) => listed(numbers).map((word, index) => [word, index + 1])),
);

const inAll = (list: 'runs' | 'machines' | 'exercises') =>
  ALL.flatMap(language => listed(language[list]));

/** Words that make an exercise a run. */
export const RUN_WORDS = inAll('runs');
const [MACHINES, STEMS] = [inAll('machines'), inAll('exercises')];

const wordsIn = (text: string) => text.match(/\p{L}+/gu) ?? [];

export const namesRun = (name: string) =>
  wordsIn(keyOf(name)).some(word => RUN_WORDS.includes(word));

export const machineIn = (text: string) =>
  wordsIn(text).find(word => MACHINES.includes(keyOf(word)));

/** "Row" is done for metres or calories, whereas "Ring row" is done for reps. */
export const isMachine = (name: string) => name !== '' && wordsIn(name).every(machineIn);

/** Any name will do after an amount. Elsewhere only a known one is told from a remark. */
export function isKnownExercise(name: string): boolean {
  const key = keyOf(name);
  return namesRun(name) || !!machineIn(name) || STEMS.some(stem => key.includes(stem));
}

/** What an interval without a name is written as. */
export const isWorkWord = (name: string) =>
  ALL.some(({ written }) => keyOf(written.work) === keyOf(name));
