import {
  isLoadPerHand,
  type Exercise,
  type Problem,
  type Routine,
  type Step,
  type Target,
} from '@tracker/core';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import type { Language } from './resources';
import { resolveLanguage, translatorFor } from './translator';

export const DASH = '–';

const STYLES = {
  en: { locale: enUS, decimal: '.', day: 'd MMM yyyy', moment: 'EEE d MMM yyyy, HH:mm' },
  de: { locale: de, decimal: ',', day: 'd. MMM yyyy', moment: 'EEE d. MMM yyyy, HH:mm' },
};

/** Joins the parts that are present. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function createWords(language: Language) {
  const t = translatorFor(language);
  const { locale, decimal, ...patterns } = STYLES[language];
  const number = (value: number) => String(value).replace('.', decimal);
  const target = ({ value, unit }: Target) => `${number(value)} ${t(`workout.${unit}`)}`;
  const exerciseName = ({ name, slot }: Pick<Exercise, 'name' | 'slot'>) =>
    slot ? t(`exercises.${slot}`) : name;

  function load(exercise: Pick<Exercise, 'slot' | 'loadKg'>): string | undefined {
    if (!exercise.loadKg) return undefined;
    return (isLoadPerHand(exercise) ? '2 × ' : '') + target({ value: exercise.loadKg, unit: 'kg' });
  }

  function stepName({ kind, exercise, occurrence }: Step): string {
    if (kind === 'rest') return t('workout.rest');
    return exercise.slot === 'run'
      ? `${exerciseName(exercise)} ${occurrence}`
      : exerciseName(exercise);
  }

  function stepTarget(step: Step): string | undefined {
    if (step.durationMs !== undefined)
      return target({ value: step.durationMs / 1000, unit: 'seconds' });
    return step.target && target(step.target);
  }

  return {
    language,
    t,
    number,
    target,
    load,
    exerciseName,
    stepName,
    stepTarget,
    /** Target and load. */
    stepDemand: (step: Step) => dotted(stepTarget(step), load(step.exercise)),
    /** Tells the rounds of an exercise apart. */
    stepLabel: (step: Step, { rounds }: Pick<Routine, 'rounds'>) =>
      dotted(rounds > 1 && t('workout.roundShort', { round: step.round }), stepName(step)),
    scaling: ({ stationPct, runPct }: Pick<Routine, 'stationPct' | 'runPct'>) =>
      t('workout.scaling', { stationPct, runPct }),
    problem: (problem: Problem | undefined) =>
      problem &&
      t(`problems.${problem.code}`, {
        ...problem,
        min: 'min' in problem ? number(problem.min) : undefined,
      }),
    day: (instant: string | number) => format(instant, patterns.day, { locale }),
    moment: (instant: string) => format(instant, patterns.moment, { locale }),
    month: (instant: string) => format(instant, 'LLLL yyyy', { locale }),
  };
}

export type Words = ReturnType<typeof createWords>;

// Launch fills this before anything renders.
const currentWords = createStore(() => ({}) as Words);

export function applyLanguage(choice: Language | 'system') {
  const language = resolveLanguage(choice);
  if (language === currentWords.getState().language) return;
  currentWords.setState(createWords(language), true);
  if (typeof document !== 'undefined') document.documentElement.lang = language;
}

/** Translation and the app's formats. The same object for as long as the language stays. */
export function useWords(): Words {
  return useSyncExternalStore(currentWords.subscribe, currentWords.getState);
}
