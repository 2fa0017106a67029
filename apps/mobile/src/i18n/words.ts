import {
  isLoadPerHand,
  type Exercise,
  type Problem,
  type Routine,
  type Step,
  type Target,
} from '@tracker/core';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from './languages';

export const DASH = '–';

/** Joins the parts that are present. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function createWords(t: TFunction, language: Language) {
  const locale = LANGUAGES[language].dates;
  const number = (value: number) => String(value).replace('.', t('language.decimal'));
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
    day: (instant: string | number) => format(instant, t('language.day'), { locale }),
    moment: (instant: string) => format(instant, t('language.moment'), { locale }),
    month: (instant: string) => format(instant, t('language.month'), { locale }),
  };
}

export type Words = ReturnType<typeof createWords>;

/** Translation, and the app's ways of writing numbers, dates and steps. */
export function useWords(): Words {
  const { t, i18n } = useTranslation();
  return createWords(t, i18n.language as Language);
}
