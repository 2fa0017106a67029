import { formatDifference } from '@tracker/core/seconds';
import { Text, type TextProps } from '@tracker/ui';

/** Seconds against another time. A gain has a colour of its own. */
export function Difference({ seconds, ...props }: TextProps & { seconds: number | undefined }) {
  if (seconds === undefined) return null;
  return (
    <Text variant="label" tone={seconds < 0 ? 'gain' : 'ink-faint'} tabular {...props}>
      {formatDifference(seconds)}
    </Text>
  );
}
