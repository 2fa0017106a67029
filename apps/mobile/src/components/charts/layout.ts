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

/** An axis of round times that spans these seconds. Values are drawn less its `floor`. */
export function timeAxis(shortest: number, longest: number) {
  const range = longest - shortest;
  const step =
    ROUND_SECONDS.find(seconds => seconds * MOST_SECTIONS >= range) ??
    Math.ceil(range / MOST_SECTIONS / 3600) * 3600;
  const floor = Math.floor(shortest / step) * step;
  const noOfSections = Math.max(1, Math.ceil((longest - floor) / step));
  return {
    floor,
    noOfSections,
    maxValue: step * noOfSections,
    yAxisLabelWidth: TIME_AXIS_WIDTH,
    yAxisLabelTexts: Array.from({ length: noOfSections + 1 }, (_, section) =>
      formatSeconds(floor + section * step),
    ),
  };
}

/** Worked out rather than measured, so that a chart draws in its first frame. */
export function useChartWidth(): number {
  return Math.min(useWindowDimensions().width, PAGE_WIDTH) - MARGINS;
}
