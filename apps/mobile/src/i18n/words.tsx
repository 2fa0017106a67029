import { memoised } from '@tracker/core/collections';
import type {
  Item,
  LocalStart,
  Person,
  Scaling,
  Target,
  Workout,
} from '@tracker/core/formats/schemas';
import type { Problem } from '@tracker/core/input/text';
import { isOwner } from '@tracker/core/plan/people';
import { isLoadPerHand } from '@tracker/core/plan/race';
import type { Step } from '@tracker/core/plan/steps';
import { endedEarly, type Extent } from '@tracker/core/record/breakdown';
import { localMsOf } from '@tracker/core/record/revision';
import { reasonsOf, type Result } from '@tracker/core/results/result';
import { formatMs, formatSeconds } from '@tracker/core/seconds';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from './languages';

export const DASH = '–';

export const timeOrDash = (ms: number | undefined) => (ms === undefined ? DASH : formatMs(ms));

/** Joins the parts that are present. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** As a clock showed it where the workout was done, wherever the phone is now. */
const localText = (start: LocalStart) => new Date(localMsOf(start)).toISOString();

const timeOfDay = (start: LocalStart) => localText(start).slice(11, 16);

export function createWords(t: TFunction, language: Language) {
  const number = (value: number) => String(value).replace('.', t('language.decimal'));
  const target = ({ value, unit }: Target) => `${number(value)} ${t(`workout.${unit}`)}`;
  const exerciseName = ({ name, slot }: Pick<Item, 'name' | 'slot'>) =>
    slot ? t(`exercises.${slot}`) : name || t('workout.work');
  const person = (someone: Person) => (isOwner(someone) ? t('common.me') : someone.name);

  /** At noon, which no change to summer time skips. */
  function localDate(pattern: 'day' | 'shortDay' | 'weekday' | 'month' | 'typedDate') {
    const written = memoised((day: string) =>
      format(new Date(`${day}T12:00:00`), t(`language.${pattern}`), {
        locale: LANGUAGES[language].dates,
      }),
    );
    return (start: LocalStart) => written(localText(start).slice(0, 10));
  }
  const weekday = localDate('weekday');

  function load(exercise: Pick<Item, 'slot' | 'loadKg'>): string | undefined {
    if (!exercise.loadKg) return undefined;
    return (isLoadPerHand(exercise) ? '2 × ' : '') + target({ value: exercise.loadKg, unit: 'kg' });
  }

  const stepName = ({ kind, item }: Step) =>
    kind === 'rest' || kind === 'whole' ? t(`workout.${kind}`) : exerciseName(item);

  const stepTarget = ({ target: amount, durationMs }: Step) =>
    dotted(
      amount && target(amount),
      !!durationMs && target({ value: durationMs / 1000, unit: 'seconds' }),
    ) || undefined;

  /** Tells the namesakes in a round apart. */
  const numberedName = (step: Step) =>
    step.repeat ? `${stepName(step)} ${step.repeat}` : stepName(step);

  return {
    t,
    language,
    number,
    target,
    load,
    exerciseName,
    stepName,
    numberedName,
    stepTarget,
    /** Target and load. */
    stepDemand: (step: Step) => dotted(stepTarget(step), load(step.item)),
    /** Tells the rounds and repeats of an exercise apart. */
    stepLabel: (step: Step, rounds = step.rounds) =>
      dotted(rounds > 1 && t('workout.roundShort', { round: step.round }), numberedName(step)),
    /** Why a result is not the total. */
    reasons: (result: Result) =>
      reasonsOf(result).map(({ reason, seconds }) =>
        t(`summary.${reason}`, { time: formatSeconds(seconds) }),
      ),
    kilometres: (meters: number) => `${number(Math.round(meters / 10) / 100)} km`,
    scaling: ({ stationPct, runPct }: Scaling) => t('workout.scaling', { stationPct, runPct }),
    /** Nothing for a workout that was done in full. */
    earlyEnd: ({ reached, planned }: Extent) =>
      endedEarly({ reached, planned }) ? t('workout.endedEarly', { reached, planned }) : undefined,
    person,
    people: (people: readonly Person[]) => people.map(person).join(', '),
    problem: (problem: Problem | undefined) =>
      problem &&
      t(`problems.${problem.code}`, {
        ...problem,
        min: 'min' in problem ? number(problem.min) : undefined,
        time: 'seconds' in problem ? formatSeconds(problem.seconds) : undefined,
      }),
    day: localDate('day'),
    weekday,
    year: (start: LocalStart) => localText(start).slice(0, 4),
    shortDay: localDate('shortDay'),
    /** Of a result that was entered, only the day is known. */
    moment: (start: LocalStart, { isEntered }: Pick<Workout, 'isEntered'>) =>
      weekday(start) + (isEntered ? '' : `, ${timeOfDay(start)}`),
    month: localDate('month'),
    typedDate: localDate('typedDate'),
    timeOfDay,
  };
}

export type Words = ReturnType<typeof createWords>;

/** i18next takes longer over a text than React over the component that shows it. */
function remembering(t: TFunction): TFunction {
  const translate = t as (key: string, values?: object) => string;
  const plain = memoised(translate);
  return ((key: string, values?: object) =>
    values ? translate(key, values) : plain(key)) as TFunction;
}

const WordsContext = createContext<Words | undefined>(undefined);

/** One set for the whole app, since long tables would otherwise build one for each row. */
export function WordsProvider({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  return (
    <WordsContext value={createWords(remembering(t), i18n.language as Language)}>
      {children}
    </WordsContext>
  );
}

/** Translation, and the app's ways of writing numbers, dates and steps. */
export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('No WordsProvider is above');
  return words;
}
