import { palette, Text } from '@tracker/ui';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import {
  amountAxis,
  AXIS_PROPS,
  NO_LABEL,
  TIME_AXIS_WIDTH,
  timeAxis,
  useChartWidth,
} from './layout';
import { thinned, type TrendLine } from './trendLine';

type TrendChartProps = { line: TrendLine; from: string; to: string; goalSeconds?: number };

/** The library draws a view for every point. */
const MOST_POINTS = 60;
const EDGE = 8;

/** Says nothing to a screen reader: the figures must also stand as text. */
export function TrendChart({ line, from, to, goalSeconds }: TrendChartProps) {
  const width = useChartWidth() - TIME_AXIS_WIDTH;
  const shown = thinned(line, MOST_POINTS);
  if (shown.length < 2) return null;
  const values = [...shown.map(({ value }) => value), ...(goalSeconds ? [goalSeconds] : [])];
  const { floor, ...axis } = (line.isAmount ? amountAxis : timeAxis)(
    Math.max(0, Math.min(...values) - 1),
    Math.max(...values),
  );
  return (
    <View aria-hidden className="pointer-events-none overflow-hidden" testID="chart-trend">
      <LineChart
        {...AXIS_PROPS}
        {...axis}
        data={shown.map(({ value, isBest }) => ({
          ...NO_LABEL,
          value: value - floor,
          dataPointColor: isBest ? palette.gain : palette['ink-soft'],
          dataPointRadius: isBest ? 6 : 3,
        }))}
        width={width}
        spacing={(width - 2 * EDGE) / (shown.length - 1)}
        initialSpacing={EDGE}
        thickness={2}
        color={palette.stone}
        showReferenceLine1={goalSeconds !== undefined}
        referenceLine1Position={(goalSeconds ?? floor) - floor}
        referenceLine1Config={{ color: palette.flame, thickness: 2, width }}
      />
      <View className="flex-row justify-between" style={{ paddingLeft: TIME_AXIS_WIDTH }}>
        {[from, to].map((label, end) => (
          <Text key={end} variant="caption" tone="ink-faint">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
