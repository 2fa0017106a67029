import type { LabelWords } from '@tracker/core/record/pastedSplits';
import type { Locale } from 'date-fns';
import { de as deDates } from 'date-fns/locale/de';
import { enUS as enDates } from 'date-fns/locale/en-US';
import { de } from './locales/de';
import { en } from './locales/en';

/** A new language is a folder in `locales`, a line here, and a table in the core's `text/languages`. The type checker finds a missing text. */
export const LANGUAGES = {
  en: { translation: en, dates: enDates },
  de: { translation: de, dates: deDates },
} satisfies Record<string, { translation: typeof en; dates: Locale }>;

export type Language = keyof typeof LANGUAGES;

export const isLanguage = (code: string): code is Language => Object.hasOwn(LANGUAGES, code);

/** What the phone's owner is called, in every language. */
export const OWNER_NAMES = Object.values(LANGUAGES).map(({ translation }) => translation.common.me);

/** What marks the label of a pasted split, in every language. */
export const labelWords: LabelWords = kind =>
  Object.values(LANGUAGES).flatMap(({ translation }) => translation.pasteWords[kind].split(' '));

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
