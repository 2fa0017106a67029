import type { Synonyms } from '@tracker/core/results/trend';

import { LANGUAGES } from './languages';

type Key = keyof typeof LANGUAGES.en.translation.exercises;

/** What each common exercise is called in every language, so that a race's and a typed one share a trend. */
export const EXERCISE_SYNONYMS: Synonyms = (
  Object.keys(LANGUAGES.en.translation.exercises) as Key[]
).map(key =>
  Object.values(LANGUAGES).flatMap(({ translation: { exercises, trend } }) =>
    key === 'run' ? [exercises.run, trend.running] : exercises[key],
  ),
);
