import { LIMITS } from '../limits';
import { isBlank, isNegative, LONGEST_NUMBER, plainForm, type Reading } from './text';

const WITH_COLONS = /^(?:(\d+):(?=\d\d?:))?(\d*):(\d\d)$/;
const DIGITS_ALONE = /^(\d*?)(\d{0,2}?)(\d{1,2})$/;
const WITH_DECIMALS = /^\d*[.,]\d+$/;
const TIME_OF_DAY = /^(\d{1,2}?)(?:[:.,]?(\d\d))?$/;
const YEAR_FIRST = /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-./])(\d\d?)\2(\d{4}|\d\d)$/;

/** What is too long to be a time or a date comes out as something that is neither. */
const compact = (typed: string) =>
  plainForm(typed.trim().slice(0, LONGEST_NUMBER)).replace(/ *([-:./]) */g, '$1');

/** Seconds, from `4:28`, `0:04:28` or digits that fill from the right, as on a number pad: `428`. */
export function readTime(typed: string): Reading<number> {
  const text = compact(typed);
  if (text === '') return { problem: { code: 'required' } };
  if (isNegative(text)) return { problem: { code: 'negative' } };
  if (WITH_DECIMALS.test(text)) return { problem: { code: 'ambiguousTime' } };
  const match = WITH_COLONS.exec(text) ?? DIGITS_ALONE.exec(text);
  if (!match) return { problem: { code: 'notTime' } };
  const [hours = 0, minutes = 0, seconds = 0] = match.slice(1).map(part => Number(part ?? 0));
  // Only the leading part may pass 59: 90 is 1:30, but 190 could be 2:30 or 3:10.
  if ((hours > 0 && minutes > 59) || (hours + minutes > 0 && seconds > 59))
    return { problem: { code: 'notTime' } };
  const value = hours * 3600 + minutes * 60 + seconds;
  return value > LIMITS.typedSeconds
    ? { problem: { code: 'overLongest', seconds: LIMITS.typedSeconds } }
    : { value };
}

export function readPositiveTime(typed: string): Reading<number> {
  const reading = readTime(typed);
  return reading.value === 0 ? { problem: { code: 'zeroTime' } } : reading;
}

export const readTimeOrZero = (typed: string): Reading<number> =>
  isBlank(typed) ? { value: 0 } : readTime(typed);

/** Minutes since midnight, from `18:30`, `18.30`, `1830` or `18`. */
export function readTimeOfDay(typed: string): Reading<number> {
  const [, hours, minutes = 0] = TIME_OF_DAY.exec(compact(typed)) ?? [];
  return hours === undefined || Number(hours) > 23 || Number(minutes) > 59
    ? { problem: { code: 'notTimeOfDay' } }
    : { value: Number(hours) * 60 + Number(minutes) };
}

function midnightOf(year: number, month: number, day: number): Reading<number> {
  const date = new Date(Date.UTC(year, month - 1, day));
  return year >= 1970 && date.getUTCMonth() === month - 1
    ? { value: date.getTime() }
    : { problem: { code: 'notDate' } };
}

/** The day's midnight in UTC, from a picker's `2027-03-31`. A form that an earlier version kept holds it as it was typed. */
export function readDate(typed: string): Reading<number> {
  const text = compact(typed);
  const yearLast = YEAR_LAST.exec(text);
  if (!yearLast) {
    const [, year = 0, month = 0, day = 0] = YEAR_FIRST.exec(text)?.map(Number) ?? [];
    return midnightOf(year, month, day);
  }
  const [, first = 0, , second = 0, typedYear = 0] = yearLast.map(Number);
  const year = typedYear < 100 ? 2000 + typedYear : typedYear;
  if (yearLast[2] === '.' || first > 12 || first === second) return midnightOf(year, second, first);
  return second > 12 ? midnightOf(year, first, second) : { problem: { code: 'notDate' } };
}
