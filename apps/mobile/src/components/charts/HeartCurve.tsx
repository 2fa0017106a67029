import type { Breakdown } from '@tracker/core/record/breakdown';
import type { HeartReport } from '@tracker/core/results/heart';
import { formatMs } from '@tracker/core/seconds';
import { palette, Text } from '@tracker/ui';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useWords } from '@/i18n/words';
import { AXIS_PROPS, CHART_HEIGHT, NO_LABEL, useChartWidth } from './layout';

const AXIS_WIDTH = 32;
const BPM_STEP = 20;
const DOT = 3;
/** The chart leaves this much above its top rule. */
const TOP_MARGIN = CHART_HEIGHT / 20;

export function HeartCurve({ breakdown, report }: { breakdown: Breakdown; report: HeartReport }) {
  const { t } = useWords();
  const width = useChartWidth() - AXIS_WIDTH;
  const { splits, ms } = breakdown;
  const { curve } = report;
  const floor =
    Math.floor((Math.min(...curve.flatMap(bpm => bpm ?? [])) - 1) / BPM_STEP) * BPM_STEP;
  const sections = Math.ceil((report.overall.maxBpm - floor) / BPM_STEP);
  const x = (atMs: number) => (atMs / ms.total) * width;
  // A line needs two points.
  const loneSamples = curve.flatMap((bpm, point) =>
    bpm !== undefined && (curve[point - 1] ?? curve[point + 1]) === undefined ? { bpm, point } : [],
  );
  const bands = splits.flatMap(split =>
    split.part && split.step.kind !== 'rest' ? [{ split, ...split.part }] : [],
  );

  return (
    <View accessible role="img" aria-label={t('heart.curve')}>
      <View className="absolute" style={{ left: AXIS_WIDTH, top: TOP_MARGIN }}>
        <Svg width={width} height={CHART_HEIGHT}>
          {bands.map(({ split, startMs, endMs }, index) => (
            <Rect
              key={split.step.index}
              x={x(startMs)}
              width={x(endMs - startMs)}
              height={CHART_HEIGHT}
              fill={split === report.hottest?.split ? palette.flame : palette.stone}
              opacity={index % 2 === 0 ? 0.3 : 0.18}
            />
          ))}
          {loneSamples.map(({ bpm, point }) => (
            <Circle
              key={point}
              cx={Math.max(DOT, (point / curve.length) * width)}
              cy={CHART_HEIGHT * (1 - (bpm - floor) / (sections * BPM_STEP))}
              r={DOT}
              fill={palette['flame-fill']}
              testID="heart-sample"
            />
          ))}
        </Svg>
      </View>
      <LineChart
        {...AXIS_PROPS}
        data={curve.map(bpm => ({
          ...NO_LABEL,
          value: bpm === undefined ? undefined : bpm - floor,
        }))}
        width={width}
        spacing={width / curve.length}
        initialSpacing={0}
        yAxisLabelWidth={AXIS_WIDTH}
        noOfSections={sections}
        maxValue={sections * BPM_STEP}
        formatYLabel={label => String(Number(label) + floor)}
        interpolateMissingValues={false}
        hideDataPoints
        thickness={2}
        color={palette['flame-fill']}
      />
      <View className="flex-row justify-between" style={{ paddingLeft: AXIS_WIDTH }}>
        {[0, ms.total / 2, ms.total].map(atMs => (
          <Text key={atMs} variant="caption" tone="ink-faint" tabular>
            {formatMs(atMs)}
          </Text>
        ))}
      </View>
    </View>
  );
}
