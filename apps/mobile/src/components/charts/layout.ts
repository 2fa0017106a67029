import { formatSeconds } from '@tracker/core/seconds';
import { FONT_FAMILY, palette } from '@tracker/ui';
import { useWindowDimensions } from 'react-native';

const PAGE_WIDTH = 680;
/** The page's gutters and a card's padding. */
const MARGINS = 72;

export const CHART_HEIGHT = 140;

const AXIS_TEXT = {
  fontFamily: FONT_FAMILY,
  fontWeight: '500',
  fontSize: 11,
  color: palette['ink-faint'],
} as const;

export const AXIS_PROPS = {
  height: CHART_HEIGHT,
  // Unasked and unseen, it would animate five lines for four seconds.
  animationDuration: 0,
  disableScroll: true,
  yAxisThickness: 0,
  xAxisColor: palette.line,
  rulesType: 'solid',
  rulesColor: palette.recessed,
  yAxisTextStyle: AXIS_TEXT,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
};

/** For each point or bar, which would otherwise get an empty text. */
export const NO_LABEL = { labelComponent: () => null };

export const TIME_AXIS_WIDTH = 46;
const MOST_SECTIONS = 4;
const ROUND_SECONDS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1200, 1800, 3600];

const ROUND_AMOUNTS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

/** An axis in round steps, or multiples of the largest, that spans these values. They are drawn less its `floor`. */
const axisIn =
  (steps: readonly number[], label: (value: number) => string) => (least: number, most: number) => {
    const [range, largest] = [most - least, Math.max(...steps)];
    const step =
      steps.find(size => size * MOST_SECTIONS >= range) ??
      Math.ceil(range / MOST_SECTIONS / largest) * largest;
    const floor = Math.floor(least / step) * step;
    const noOfSections = Math.max(1, Math.ceil((most - floor) / step));
    return {
      floor,
      noOfSections,
      maxValue: step * noOfSections,
      yAxisLabelWidth: TIME_AXIS_WIDTH,
      yAxisLabelTexts: Array.from({ length: noOfSections + 1 }, (_, section) =>
        label(floor + section * step),
      ),
    };
  };

export const timeAxis = axisIn(ROUND_SECONDS, formatSeconds);
export const amountAxis = axisIn(ROUND_AMOUNTS, String);

/** Worked out rather than measured, so that a chart draws in its first frame. */
export function useChartWidth(): number {
  return Math.min(useWindowDimensions().width, PAGE_WIDTH) - MARGINS;
}
