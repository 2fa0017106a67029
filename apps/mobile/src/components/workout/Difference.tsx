import { isGain, type Change } from '@tracker/core/results/score';
import { Text, type TextProps } from '@tracker/ui';
import { useWords } from '@/i18n/words';

/** Against another result. A gain has a colour of its own. */
export function ChangeText({ change, ...props }: TextProps & { change: Change | undefined }) {
  const words = useWords();
  return (
    change && (
      <Text variant="label" tone={isGain(change) ? 'gain' : 'ink-faint'} tabular {...props}>
        {words.change(change)}
      </Text>
    )
  );
}

export function Difference({ seconds, ...props }: TextProps & { seconds: number | undefined }) {
  return (
    seconds !== undefined && <ChangeText change={{ by: seconds, unit: 'seconds' }} {...props} />
  );
}
