import { palette } from '@tracker/ui';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { thinned, type TrendLine } from './trendLine';

const SIZE = { width: 64, height: 32 };
const DOT = 3.5;
const MOST_POINTS = 12;

/** The shape of a trend, the same way up as its chart. Its last point is green if that is the best. */
export function Sparkline({ line }: { line: TrendLine }) {
  const points = thinned(line, MOST_POINTS);
  const last = points.at(-1);
  if (!last || points.length < 2) return null;
  const values = points.map(({ value }) => value);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const x = (index: number) => DOT + (index / (points.length - 1)) * (SIZE.width - 2 * DOT);
  const y = (value: number) =>
    DOT + (most > least ? (most - value) / (most - least) : 0.5) * (SIZE.height - 2 * DOT);
  return (
    <Svg aria-hidden {...SIZE} testID="sparkline">
      <Polyline
        points={values.map((value, index) => `${x(index)},${y(value)}`).join(' ')}
        fill="none"
        stroke={palette['ink-faint']}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={x(points.length - 1)}
        cy={y(last.value)}
        r={DOT}
        fill={last.isBest ? palette.gain : palette.ink}
      />
    </Svg>
  );
}
