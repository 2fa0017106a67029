import type { TypedUnit } from '../formats/draftSchemas';
import type { Item, Load } from '../formats/schemas';
import { LIMITS } from '../limits';
import {
  isBlank,
  plainForm,
  readNumber,
  readOptionalNumber,
  VALUE_RULE,
  type Reading,
} from './text';
import { readTime } from './time';

/** As people write them, in English and German. */
export const UNIT_WORDS: Record<TypedUnit | 'lb', string> = {
  reps: 'x × rep reps wdh wiederholungen',
  meters: 'm meter meters metre metres',
  km: 'k km kilometer kilometers kilometre kilometres',
  miles: 'mi mile miles meile meilen',
  calories: 'cal cals kcal calories kal kalorien',
  kg: 'kg kgs kilo kilos',
  lb: 'lb lbs pound pounds',
  seconds: 's sec secs second seconds sek sekunde sekunden',
  minutes: 'min mins minute minutes minuten',
};

const UNIT_AT_END = /\s*([\p{L}×]+)\.?$/u;
const RUNGS = /(?<=\S)\s*[-–]\s*/;
const TIMES = /^([1-9])\s*[x×*]\s*(?=[\d.,])/i;
const LONGEST_LADDER = 600;

export const isCounted = (unit: TypedUnit | undefined) =>
  unit === 'meters' || unit === 'reps' || unit === 'calories';

export const isTime = (unit: string | undefined): unit is 'seconds' | 'minutes' =>
  unit === 'seconds' || unit === 'minutes';

/** The number, and the unit that stands after it or that its colon implies. */
export function splitUnit(typed: string): {
  text: string;
  unit?: keyof typeof UNIT_WORDS | 'unknown';
} {
  // What is too long for a ladder comes out as a number that is too long.
  const whole =
    typed.trim().length > LONGEST_LADDER ? '9'.repeat(LONGEST_LADDER) : plainForm(typed.trim());
  const match = UNIT_AT_END.exec(whole);
  const [word, index] = [match?.[1], match?.index];
  if (word === undefined || index === 0)
    return { text: whole, unit: whole.includes(':') ? 'minutes' : undefined };
  const units = Object.keys(UNIT_WORDS) as (keyof typeof UNIT_WORDS)[];
  return {
    text: whole.slice(0, index),
    unit: units.find(unit => UNIT_WORDS[unit].split(' ').includes(word.toLowerCase())) ?? 'unknown',
  };
}

/** Seconds, from `2:00`, `90 s` or `1,5 min`. A bare number is in `bareUnit`; without one its digits fill from the right, and 1 to 5 could be minutes. */
export function readDuration(typed: string, bareUnit?: 'seconds' | 'minutes'): Reading<number> {
  const { text, unit = bareUnit } = splitUnit(typed);
  if (unit && !isTime(unit)) return { problem: { code: 'notTime' } };
  const isNumber = unit && !text.includes(':');
  const { value, problem } = isNumber ? readNumber(text, VALUE_RULE) : readTime(text);
  if (problem) return { problem };
  const seconds = Math.round(isNumber && unit === 'minutes' ? value * 60 : value);
  if (!unit && /^\s*[1-5]\s*$/.test(text)) return { problem: { code: 'fewSeconds', seconds } };
  return seconds > LIMITS.blockSeconds
    ? { problem: { code: 'overLongest', seconds: LIMITS.blockSeconds } }
    : { value: seconds };
}

export function readPositiveDuration(...typed: Parameters<typeof readDuration>): Reading<number> {
  const reading = readDuration(...typed);
  return reading.value === 0 ? { problem: { code: 'zeroTime' } } : reading;
}

/** `400`, `400m`, `2:00` or a ladder such as `21-15-9`. A unit that is typed beats the one that is chosen. */
export function readTarget(
  typed: string,
  chosen: TypedUnit,
): Reading<Pick<Item, 'target' | 'ladder'>> {
  if (isBlank(typed)) return { value: {} };
  const { text, unit = chosen } = splitUnit(typed);
  const rungs = text.split(RUNGS).map(splitUnit);
  if (rungs.length > LIMITS.rounds.station)
    return { problem: { code: 'tooMany', max: LIMITS.rounds.station } };
  if (unit === 'unknown' || unit === 'lb' || rungs.some(rung => (rung.unit ?? unit) !== unit))
    return { problem: { code: 'notUnit' } };
  const readings = rungs.map(rung =>
    isTime(unit)
      ? readPositiveDuration(rung.text, unit)
      : readNumber(rung.text, { ...VALUE_RULE, min: 0.01, hasThousands: isCounted(unit) }),
  );
  const problem = readings.find(reading => reading.problem)?.problem;
  const values = readings.map(({ value = 0 }) => value);
  const target = { value: values[0] ?? 0, unit: isTime(unit) ? 'seconds' : unit } as const;
  return problem
    ? { problem }
    : { value: { target, ladder: values.length > 1 ? values : undefined } };
}

/** `24`, `53 lb` or `2x24kg`. Blank and 0 are none. */
export function readLoad(typed: string, chosen: Load['unit'] = 'kg'): Reading<Load | undefined> {
  const { text, unit = chosen } = splitUnit(typed);
  if (unit !== 'kg' && unit !== 'lb') return { problem: { code: 'notUnit' } };
  const count = Number(TIMES.exec(text)?.[1]);
  const { value, problem } = readOptionalNumber(text.replace(TIMES, ''), VALUE_RULE);
  return problem
    ? { problem }
    : { value: value ? { value, unit, count: count > 1 ? count : undefined } : undefined };
}
