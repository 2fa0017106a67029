import { hasAtMost, LIMITS } from '../limits';

export type Problem =
  | {
      code:
        | 'required'
        | 'notNumber'
        | 'negative'
        | 'ambiguous'
        | 'notWhole'
        | 'tooPrecise'
        | 'duplicateName'
        | 'noExercise'
        | 'nothingToDo'
        | 'notTime'
        | 'ambiguousTime'
        | 'notDate'
        | 'notDistance'
        | 'notTimeOfDay'
        | 'future'
        | 'nobody'
        | 'zeroTime'
        | 'noRaceTime'
        | 'noRoom'
        | 'notUnit'
        | 'emptyBlock'
        | 'nothingCounts'
        | 'noLadder';
    }
  | { code: 'tooLong' | 'tooMany' | 'tooManySteps'; max: number }
  | { code: 'pastedCount' | 'ladderLength'; found: number; wanted: number }
  | {
      code: 'pastedNoTime' | 'pastedTwoTimes' | 'pastedTwice' | 'pastedOrder' | 'pastedSkipped';
      line: number;
    }
  | { code: 'outOfRange'; min: number; max: number }
  | {
      code:
        | 'overLongest'
        | 'overPhase'
        | 'splitCutOff'
        | 'overBoth'
        | 'offFinish'
        | 'underSplits'
        | 'overClock'
        | 'overCap'
        | 'fewSeconds';
      seconds: number;
    };

export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

/** With `hasThousands`, the unit leaves no doubt that `1,000` and `1.000` are a thousand. */
export type NumberRule = { min: number; max: number; whole?: boolean; hasThousands?: boolean };

export const VALUE_RULE: NumberRule = { min: 0, max: LIMITS.amount };

export const LONGEST_NUMBER = 32;
const SPACED_THOUSANDS = /^\d{1,3}([ '’]\d{3})+([.,]\d*)?$/;
const PUNCTUATED_THOUSANDS = /^[1-9]\d{0,2}([.,]\d{3})+([.,]\d+)?$/;
const WHOLE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL = /^\+?(\d+[.,]?\d*|[.,]\d+)$/;

/** Only full-width forms and spaces: normalising everything would read 10² as 102. */
export function plainForm(typed: string): string {
  return typed.replace(/[\uff01-\uff5e\s]/g, character => character.normalize('NFKC'));
}

export const isNegative = (text: string) => /^[-−–]\s*[\d.,]/.test(text);

function parseDecimal(typed: string, hasThousands = false): Reading<number> {
  const text = plainForm(typed);
  if (isNegative(text)) return { problem: { code: 'negative' } };
  if (hasThousands && WHOLE_THOUSANDS.test(text))
    return { value: Number(text.replace(/[.,]/, '')) };
  if (PUNCTUATED_THOUSANDS.test(text)) return { problem: { code: 'ambiguous' } };
  const digits = SPACED_THOUSANDS.test(text) ? text.replace(/[ '’]/g, '') : text;
  if (!DECIMAL.test(digits)) return { problem: { code: 'notNumber' } };
  return { value: Number(digits.replace(',', '.')) };
}

export function readNumber(
  typed: string,
  { min, max, whole, hasThousands }: NumberRule,
): Reading<number> {
  const text = typed.trim();
  if (text === '') return { problem: { code: 'required' } };
  if (text.length > LONGEST_NUMBER) return { problem: { code: 'tooLong', max: LONGEST_NUMBER } };
  const { value, problem } = parseDecimal(text, hasThousands);
  if (problem) return { problem };
  if (whole && !Number.isInteger(value)) return { problem: { code: 'notWhole' } };
  if (value < min || value > max) return { problem: { code: 'outOfRange', min, max } };
  // Three decimals would read as thousands when the value is edited again.
  if (Number(value.toFixed(2)) !== value) return { problem: { code: 'tooPrecise' } };
  return { value };
}

export function readOptionalNumber(typed: string, rule: NumberRule): Reading<number | undefined> {
  return isBlank(typed) ? { value: undefined } : readNumber(typed, rule);
}

export function readName(typed: string, max: number): Reading<string> {
  const value = typed.trim();
  if (value === '') return { problem: { code: 'required' } };
  if (!hasAtMost(value, max)) return { problem: { code: 'tooLong', max } };
  return { value };
}

export function isBlank(typed: string): boolean {
  return typed.trim() === '';
}

/** Equal for names that differ only in case, spacing or Unicode form. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
}

/** "Wall balls" and "wallballs" are one exercise. */
export function exerciseKey(name: string): string {
  return nameKey(name).replace(/ /g, '');
}

/** `name (2)`, or the first such that is not taken, within `most` characters. */
export function distinctName(name: string, taken: readonly string[], most: number): string {
  const takenKeys = new Set([name, ...taken].map(nameKey));
  const stem = [...name.replace(/ \(\d+\)$/, '')];
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const candidate =
      stem
        .slice(0, most - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!takenKeys.has(nameKey(candidate))) return candidate;
  }
}
