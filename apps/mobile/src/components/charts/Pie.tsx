import { sum } from '@tracker/core/collections';
import { formatSeconds } from '@tracker/core/seconds';
import { palette, seriesColours, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { dotted } from '@/i18n/planWords';
import { Swatch } from './Swatch';

const RADIUS = 84;

/** No share may be zero: the library would draw it as a sliver. */
export function Pie({ shares }: { shares: readonly { label: string; seconds: number }[] }) {
  const slices = shares.map((share, index) => ({
    ...share,
    colour: seriesColours[index] ?? palette.stone,
  }));
  const total = sum(slices.map(slice => slice.seconds));
  return (
    <View className="gap-2" testID="chart-distribution">
      <View aria-hidden className="pointer-events-none items-center">
        <PieChart
          data={slices.map(({ seconds, colour }) => ({ value: seconds, color: colour }))}
          radius={RADIUS}
          strokeWidth={slices.length > 1 ? 1 : 0}
          strokeColor={palette.card}
        />
      </View>
      {slices.map(({ colour, label, seconds }) => (
        <View key={colour} className="flex-row items-center gap-2">
          <Swatch colour={colour} />
          <View className="flex-1">
            <ValueRow
              label={label}
              value={dotted(`${Math.round((seconds / total) * 100)} %`, formatSeconds(seconds))}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
