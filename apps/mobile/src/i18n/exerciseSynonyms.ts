import type { Synonyms } from '@tracker/core/results/trend';
import { RUN_WORDS } from '@tracker/core/text/vocabulary';
import { LANGUAGES } from './languages';

type Key = keyof typeof LANGUAGES.en.translation.exercises;

/** What each common exercise is called in every language, so that a race's and a typed one share a trend. */
export const EXERCISE_SYNONYMS: Synonyms = (
  Object.keys(LANGUAGES.en.translation.exercises) as Key[]
).map(key => [
  ...Object.values(LANGUAGES).map(({ translation }) => translation.exercises[key]),
  ...(key === 'run' ? RUN_WORDS : []),
]);
