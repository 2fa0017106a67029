import { inPages, minBy } from '@tracker/core/collections';
import { palette, Text } from '@tracker/ui';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { AXIS_PROPS, NO_LABEL, TIME_AXIS_WIDTH, timeAxis, useChartWidth } from './layout';

export type TrendPoint = { seconds: number; isBest: boolean };

type TimeTrendProps = {
  /** Oldest first, at least two. */
  points: readonly TrendPoint[];
  from: string;
  to: string;
  goalSeconds?: number;
};

const MOST_POINTS = 60;
const EDGE = 8;

/** Of a long series, the fastest of each stretch, since the library draws a view for every point. */
function thinned(points: readonly TrendPoint[]): TrendPoint[] {
  return inPages(points, Math.ceil(points.length / MOST_POINTS)).flatMap(
    stretch => minBy(stretch, ({ seconds, isBest }) => (isBest ? 0 : seconds)) ?? [],
  );
}

/** Says nothing to a screen reader: the times must also stand as text. */
export function TimeTrend({ points, from, to, goalSeconds }: TimeTrendProps) {
  const width = useChartWidth() - TIME_AXIS_WIDTH;
  const shown = thinned(points);
  const times = [...shown.map(({ seconds }) => seconds), ...(goalSeconds ? [goalSeconds] : [])];
  const { floor, ...axis } = timeAxis(Math.max(0, Math.min(...times) - 1), Math.max(...times));
  return (
    <View aria-hidden className="pointer-events-none overflow-hidden" testID="chart-trend">
      <LineChart
        {...AXIS_PROPS}
        {...axis}
        data={shown.map(({ seconds, isBest }) => ({
          ...NO_LABEL,
          value: seconds - floor,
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
