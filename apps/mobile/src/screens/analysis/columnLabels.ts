import { groupBy } from '@tracker/core/collections';
import { shortNames } from '@tracker/core/plan/shortNames';
import type { Result } from '@tracker/core/results/result';
import type { Words } from '@/i18n/words';

const NAME_LETTERS = 7;

/** A short name for each workout: its date, and below that as much as it takes to tell them apart. */
export function columnLabels(
  { day, shortDay, year, timeOfDay, people }: Words,
  results: readonly Result[],
) {
  const spansYears = groupBy(results, year).size > 1;
  const names = results.map(result => people(result.people));
  const distinctNames = [...new Set(names)];
  const short = shortNames(distinctNames, NAME_LETTERS);
  const sharesDay =
    new Set(results.map((start, column) => day(start) + names[column])).size < results.length;
  const labels = results.map((start, column) =>
    [
      shortDay(start),
      spansYears && year(start),
      sharesDay && timeOfDay(start),
      short.length > 1 && short[distinctNames.indexOf(names[column] ?? '')],
    ]
      .filter(Boolean)
      .join('\n'),
  );
  return labels.map((label, column) => {
    const earlier = labels.slice(0, column).filter(other => other === label).length;
    return earlier > 0 ? `${label}\n(${earlier + 1})` : label;
  });
}

export const inOneLine = (label = '') => label.replaceAll('\n', ' ');
