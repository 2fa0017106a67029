import { sum } from '@tracker/core/collections';
import { formatSeconds } from '@tracker/core/seconds';
import { palette, seriesColours, Text } from '@tracker/ui';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Swatch } from './Swatch';

const RADIUS = 48;

/** No share may be zero: the library would draw it as a sliver. The legend stands beside it where there is room. */
export function Pie({ shares }: { shares: readonly { label: string; seconds: number }[] }) {
  const slices = shares.map((share, index) => ({
    ...share,
    colour: seriesColours[index] ?? palette.stone,
  }));
  const total = sum(slices.map(slice => slice.seconds));
  return (
    <View
      className="flex-row flex-wrap items-center justify-center gap-3"
      testID="chart-distribution"
    >
      <View aria-hidden className="pointer-events-none">
        <PieChart
          data={slices.map(({ seconds, colour }) => ({ value: seconds, color: colour }))}
          radius={RADIUS}
          strokeWidth={slices.length > 1 ? 1 : 0}
          strokeColor={palette.card}
        />
      </View>
      <View className="shrink grow basis-48 gap-0.5">
        {slices.map(({ colour, label, seconds }) => (
          <View key={colour} className="flex-row items-center gap-1.5">
            <Swatch colour={colour} />
            <Text variant="caption" tone="ink-soft" className="flex-1">
              {label}
            </Text>
            <Text variant="small" tone="ink-faint" tabular>
              {`${Math.round((seconds / total) * 100)} %`}
            </Text>
            <Text variant="caption" tabular className="min-w-9 text-right">
              {formatSeconds(seconds)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
