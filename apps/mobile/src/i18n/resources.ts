import { analysis } from './texts/analysis';
import { builder } from './texts/builder';
import { common } from './texts/common';
import { exercises } from './texts/exercises';
import { heart } from './texts/heart';
import { history } from './texts/history';
import { home } from './texts/home';
import { live } from './texts/live';
import { problems } from './texts/problems';
import { race } from './texts/race';
import { settings } from './texts/settings';
import { story } from './texts/story';
import { summary } from './texts/summary';
import { templates } from './texts/templates';
import { workout } from './texts/workout';
import type { Texts } from './texts/types';

const FEATURES = {
  analysis,
  builder,
  common,
  exercises,
  heart,
  history,
  home,
  live,
  problems,
  race,
  settings,
  story,
  summary,
  templates,
  workout,
};

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

type Translation = {
  [Feature in keyof typeof FEATURES]: Record<keyof (typeof FEATURES)[Feature], string>;
};

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function translationFor(column: 0 | 1) {
  const pick = (texts: Texts) =>
    Object.fromEntries(Object.entries(texts).map(([key, pair]) => [key, pair[column]]));
  return {
    translation: Object.fromEntries(
      Object.entries(FEATURES).map(([name, texts]) => [name, pick(texts)]),
    ),
  };
}

export const resources = { en: translationFor(0), de: translationFor(1) };
