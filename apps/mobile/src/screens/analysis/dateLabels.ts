import { groupBy, resultOf, type Workout } from '@tracker/core';
import type { Words } from '@/i18n/words';

/** A short name for each workout: its date, and below that as much as it takes to tell them apart. */
export function dateLabels(
  { day, shortDay, year, timeOfDay }: Words,
  workouts: readonly Workout[],
) {
  const starts = workouts.map(resultOf);
  const spansYears = groupBy(starts, year).size > 1;
  const sharesDay = groupBy(starts, day).size < starts.length;
  const labels = starts.map(start =>
    [shortDay(start), spansYears && year(start), sharesDay && timeOfDay(start)]
      .filter(Boolean)
      .join('\n'),
  );
  return labels.map((label, column) => {
    const earlier = labels.slice(0, column).filter(other => other === label).length;
    return earlier > 0 ? `${label}\n(${earlier + 1})` : label;
  });
}

export const inOneLine = (label = '') => label.replaceAll('\n', ' ');
