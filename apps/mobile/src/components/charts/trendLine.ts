import { inPages, minBy } from '@tracker/core/collections';
import { sizesOf, type Series } from '@tracker/core/results/series';
import { isAmount, type Trend } from '@tracker/core/results/trend';

export type TrendLine = {
  /** Oldest first. Seconds, unless they are amounts, of which more is better. */
  points: readonly { value: number; isBest: boolean }[];
  isAmount: boolean;
};

/** Where the plan fixes the time, there is nothing to draw. */
export function lineOfSeries({ sound, best }: Series): TrendLine {
  const drawn = sound.filter(({ score, hasFixedLength }) => score ?? !hasFixedLength);
  return {
    points: sizesOf(drawn).map((value, index) => ({ value, isBest: drawn[index] === best })),
    isAmount: drawn[0]?.score !== undefined,
  };
}

export function lineOfTrend({ sound, best }: Trend): TrendLine {
  const isCounted = best !== undefined && isAmount(best);
  return {
    points: sound.map(effort => ({
      value: isCounted ? effort.value : effort.value / 1000,
      isBest: effort === best,
    })),
    isAmount: isCounted,
  };
}

/** Of a long line: its ends, and the best of each stretch between them. */
export function thinned({ points, isAmount: isMoreBetter }: TrendLine, most: number) {
  if (points.length <= most) return points;
  const between = inPages(points.slice(1, -1), Math.ceil(points.length / (most - 2))).flatMap(
    stretch =>
      minBy(stretch, ({ value, isBest }) => (isBest ? -Infinity : isMoreBetter ? -value : value)) ??
      [],
  );
  return [...points.slice(0, 1), ...between, ...points.slice(-1)];
}
