import Svg, { Path } from 'react-native-svg';
import icons from './theme/icons.json';
import { palette, type Colour } from './theme/palette';

/** `scripts/make-icons.mjs` takes them from Lucide. */
export type IconName = keyof typeof icons;

const KEEPS_SIZE = { flexShrink: 0 };

type IconProps = { name: IconName; colour?: Colour; size?: number };

export function Icon({ name, colour = 'ink', size = 20 }: IconProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={KEEPS_SIZE}>
      <Path
        d={icons[name]}
        fill="none"
        stroke={palette[colour]}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
