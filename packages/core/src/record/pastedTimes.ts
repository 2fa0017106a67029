import { plainForm } from '../input/text';
import { readTime } from '../input/time';
import { LIMITS } from '../limits';

/** A time in pasted text. `isInRow` where only other times stand beside it, as in a row of a race's replay. */
export type PastedTime = {
  line: number;
  label: string;
  seconds: number | undefined;
  isInRow: boolean;
};

/** Also what only looks like one, such as 4.28, so that it is refused and not taken for a label. */
const TIME = /(?<!\d)\d+(?::\d+)+(?:[.,]\d+)?|(?<![\d.,])\d\d?[.,]\d\d(?![\d.,])/g;
const DIGITS_ALONE = /^\d+$/g;
const DIGITS_AT_END = /(?<=\s)\d{3,6}$/g;
/** `Run 1:4:28` is no hour. */
const ODD_HOURS = /:\d:/;
const UNIT = /^\s*(min|h)\b/i;
const LETTER = /\p{L}/u;

/** A field of one line turns the line breaks of a paste into spaces. */
export function looksLikeSplits(typed: string): boolean {
  return (
    typed.trim().includes('\n') ||
    (typed.slice(0, LIMITS.pastedCharacters).match(TIME)?.length ?? 0) > 1
  );
}

function timesInLine(content: string, pattern: RegExp, line: number, above: string): PastedTime[] {
  const times = content.match(pattern) ?? [];
  const between = content
    .split(pattern)
    .map((text, index) => (index > 0 ? text.replace(UNIT, '') : text));
  const isBare = (index: number) =>
    index > 0 && index < times.length && !LETTER.test(between[index] ?? '');
  return times.map((time, index) => ({
    line,
    label:
      [between[index] ?? '', ...(times.length === 1 ? [between[1] ?? '', above] : [])].find(text =>
        LETTER.test(text),
      ) ?? '',
    seconds: ODD_HOURS.test(time) ? undefined : readTime(time).value,
    isInRow: isBare(index) || isBare(index + 1),
  }));
}

/** A label stands before its time, after it, or alone on the line above. It takes time in proportion to the text. */
export function timesIn(text: string): PastedTime[] {
  const hasTimes = text.includes(':') || text.match(TIME) !== null;
  let above = '';
  return text.split(/\r\n?|\n/).flatMap((raw, index) => {
    const content = plainForm(raw).trim();
    const digits = LETTER.test(content) ? DIGITS_AT_END : DIGITS_ALONE;
    const times = timesInLine(content, hasTimes ? TIME : digits, index + 1, above);
    if (content !== '') above = times.length > 0 ? '' : content;
    return times;
  });
}
