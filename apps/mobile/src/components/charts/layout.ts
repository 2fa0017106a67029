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
  disableScroll: true,
  yAxisThickness: 0,
  xAxisColor: palette.line,
  rulesType: 'solid',
  rulesColor: palette.recessed,
  yAxisTextStyle: AXIS_TEXT,
  xAxisLabelTextStyle: AXIS_TEXT,
};

/** Worked out rather than measured, so that a chart draws in its first frame. */
export function useChartWidth(): number {
  return Math.min(useWindowDimensions().width, PAGE_WIDTH) - MARGINS;
}
