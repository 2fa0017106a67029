import { sum } from '@tracker/core/collections';
import { formatSeconds } from '@tracker/core/seconds';
import { palette, Text, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { dotted } from '@/i18n/planWords';
import { DASH } from '@/i18n/words';
import { AXIS_PROPS, NO_LABEL, TIME_AXIS_WIDTH, timeAxis, useChartWidth } from './layout';
import { Swatch } from './Swatch';

/** Without `seconds` the bar is a gap, and `figure` stands for its time. `stacked` sits on top of it. */
export type TimeBar = {
  label: string;
  seconds: number | undefined;
  stacked?: number;
  figure?: string;
};

/** The chart reaches into its card's padding, so that five totals fit on a small phone. */
const OVERHANG = 10;
const BAR_HEIGHT = 96;
const WIDEST_BAR = 44;
const FIGURE_WIDTH = { digit: 7.1, colon: 3.2 };
const RADIUS = 6;
/** Without a list that stays the same, the chart renders twice. */
const NO_BAR = [-1];

const STACK_COLOURS = { lower: palette.charcoal, upper: palette.stone };
type StackLabels = Record<keyof typeof STACK_COLOURS, string>;

const widthOf = (figure: string) =>
  sum([...figure].map(character => FIGURE_WIDTH[character === ':' ? 'colon' : 'digit']));

/** An empty first bar stands in for `initialSpacing`, which the library applies twice in a browser. */
function seriesOf(bars: readonly TimeBar[], leadWidth: number) {
  const lead = { ...NO_LABEL, barWidth: leadWidth, spacing: 0 };
  if (bars.every(bar => bar.stacked === undefined)) {
    const colourOf = (index: number) => (index === bars.length - 1 ? palette.flame : palette.stone);
    return {
      data: [
        { ...lead, value: 0 },
        ...bars.map(({ seconds = 0 }, index) => ({
          ...NO_LABEL,
          value: seconds,
          frontColor: colourOf(index),
        })),
      ],
    };
  }
  const stacks = bars.map(({ seconds = 0, stacked = 0 }) => ({
    ...NO_LABEL,
    stacks: [
      { value: seconds, color: STACK_COLOURS.lower },
      { value: stacked, color: STACK_COLOURS.upper },
    ],
  }));
  return { stackData: [{ ...lead, stacks: [{ value: 0, barWidth: leadWidth }] }, ...stacks] };
}

function figuresOf({ seconds, stacked, figure = DASH }: Omit<TimeBar, 'label'>): string[] {
  if (seconds === undefined) return [figure];
  return (stacked ? [seconds, stacked] : [seconds]).map(formatSeconds);
}

type TimeBarsProps = {
  bars: readonly TimeBar[];
  legend?: StackLabels; /** Where it does not fill its card. */
  width?: number;
};

/** The figures stand under the bars as text, since the drawing says nothing to a screen reader. */
export function TimeBars({ bars, legend, width: outerWidth }: TimeBarsProps) {
  const fullWidth = useChartWidth();
  const width = (outerWidth ?? fullWidth) + 2 * OVERHANG - TIME_AXIS_WIDTH;
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
  const fitsUnderBars = bars.flatMap(figuresOf).every(text => widthOf(text) < slot);
  const { floor: _, ...axis } = timeAxis(
    0,
    Math.max(...bars.map(({ seconds = 0, stacked = 0 }) => seconds + stacked)),
  );
  return (
    <View>
      <View
        aria-hidden
        className="pointer-events-none overflow-hidden"
        style={{ marginHorizontal: -OVERHANG }}
      >
        <BarChart
          {...AXIS_PROPS}
          {...axis}
          height={BAR_HEIGHT}
          {...seriesOf(bars, (slot - barWidth) / 2)}
          width={width}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          barBorderTopLeftRadius={RADIUS}
          barBorderTopRightRadius={RADIUS}
          focusedBarIndex={NO_BAR}
          disablePress
        />
      </View>
      <View
        className="flex-row"
        style={{ paddingLeft: TIME_AXIS_WIDTH, marginHorizontal: -OVERHANG }}
      >
        {bars.map(({ label, ...figures }, column) => (
          <View key={column} accessible className="flex-1 items-center">
            <Text variant="small" tone="ink-soft" className="text-center">
              {label}
            </Text>
            {fitsUnderBars &&
              figuresOf(figures).map((text, line) => (
                <Text
                  key={line}
                  variant="small"
                  tone={line > 0 ? 'ink-faint' : 'ink'}
                  tabular
                  className="tracking-[-0.3px]"
                  testID="bar-time"
                >
                  {text}
                </Text>
              ))}
          </View>
        ))}
      </View>
      {!fitsUnderBars &&
        bars.map((bar, column) => (
          <ValueRow
            key={column}
            label={bar.label.replace('\n', ' ')}
            value={dotted(...figuresOf(bar))}
          />
        ))}
      {legend && <Legend {...legend} />}
    </View>
  );
}

function Legend(labels: StackLabels) {
  return (
    <View className="flex-row justify-center gap-3 pt-1">
      {(['lower', 'upper'] as const).map(part => (
        <View key={part} className="flex-row items-center gap-1.5">
          <Swatch colour={STACK_COLOURS[part]} />
          <Text variant="caption" tone="ink-soft">
            {labels[part]}
          </Text>
        </View>
      ))}
    </View>
  );
}
