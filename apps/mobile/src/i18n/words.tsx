import { memoised } from '@tracker/core/collections';
import type { LocalStart, Person, Scaling, Workout } from '@tracker/core/formats/schemas';
import type { Problem } from '@tracker/core/input/text';
import { isOwner } from '@tracker/core/plan/people';
import type { Step } from '@tracker/core/plan/steps';
import { endedEarly, type Extent } from '@tracker/core/record/breakdown';
import { localDayOf, localMsOf } from '@tracker/core/record/revision';
import { reasonsOf, type Result } from '@tracker/core/results/result';
import type { Change, Outcome, Score } from '@tracker/core/results/score';
import { isAmount, type Effort } from '@tracker/core/results/trend';
import { formatDifference, formatMs, formatSeconds, signOf } from '@tracker/core/seconds';
import { format } from 'date-fns/format';
import i18next, { type TFunction } from 'i18next';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from './languages';
import { createPlanWords } from './planWords';

export const DASH = '–';

export const timeOrDash = (ms: number | undefined) => (ms === undefined ? DASH : formatMs(ms));

/** As a clock showed it where the workout was done, wherever the phone is now. */
const localText = (start: LocalStart) => new Date(localMsOf(start)).toISOString();

const timeOfDay = (start: LocalStart) => localText(start).slice(11, 16);

export function createWords(t: TFunction, language: Language) {
  const planWords = createPlanWords(t);
  const { number } = planWords;
  const person = (someone: Person) => (isOwner(someone) ? t('common.me') : someone.name);

  /** At noon, which no change to summer time skips. */
  const dayWriter = (pattern: 'day' | 'shortDay' | 'weekday' | 'month') =>
    memoised((day: string) =>
      format(new Date(`${day}T12:00:00`), t(`language.${pattern}`), {
        locale: LANGUAGES[language].dates,
      }),
    );
  function localDate(pattern: Parameters<typeof dayWriter>[0]) {
    const written = dayWriter(pattern);
    return (start: LocalStart) => written(localDayOf(start));
  }
  const weekday = localDate('weekday');

  function score({ rounds, amount, isMissing }: Score): string {
    const text = !isMissing ? number(amount) : amount > 0 ? `${number(amount)} + ?` : DASH;
    return rounds === undefined ? text : `${rounds} + ${text}`;
  }

  /** Nothing for a workout that was done in full. An AMRAP's score says how far it came. */
  function earlyEnd({ reached, planned, cause, score: own }: Extent & Outcome): string | undefined {
    if (!endedEarly({ reached, planned })) return undefined;
    const how = t(`workout.${cause === 'skipped' ? 'someSkipped' : (cause ?? 'endedEarly')}`);
    return own?.rounds === undefined
      ? `${how}, ${t('live.position', { position: reached, count: planned })}`
      : how;
  }

  function change({ by, unit }: Change): string {
    if (unit === 'seconds') return formatDifference(by);
    return (
      signOf(by) +
      (unit === 'rounds' ? t('workout.rounds', { count: Math.abs(by) }) : number(Math.abs(by)))
    );
  }

  return {
    ...planWords,
    t,
    language,
    score,
    change,
    /** The one figure of a result. */
    outcome: (own: Outcome) => (own.score ? score(own.score) : timeOrDash(own.ms)),
    /** The time of one exercise, or what was reported for it. */
    effort: ({ item: { maxUnit = 'reps' } }: Step, own: Effort) =>
      isAmount(own) ? planWords.target({ value: own.value, unit: maxUnit }) : formatMs(own.value),
    /** Why a result is not the total. */
    reasons: (result: Result) =>
      reasonsOf(result).map(({ reason, seconds }) =>
        t(`summary.${reason}`, { time: formatSeconds(seconds) }),
      ),
    kilometres: (meters: number) => `${number(Math.round(meters / 10) / 100)} km`,
    scaling: ({ stationPct, runPct }: Scaling) => t('workout.scaling', { stationPct, runPct }),
    earlyEnd,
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
    /** Of a day such as `2027-03-31`. */
    calendarDay: dayWriter('weekday'),
    timeOfDay,
  };
}

export type Words = ReturnType<typeof createWords>;

/** For code outside React. */
export const wordsNow = () => createWords(i18next.t, i18next.language as Language);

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
