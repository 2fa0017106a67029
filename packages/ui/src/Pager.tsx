import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

type PagerProps = {
  labels: { current: string; previous: string; next: string };
  /** From 0. */
  page: number;
  count: number;
  onChange: (page: number) => void;
  /** The buttons get `-previous` and `-next` added. */
  testID: string;
};

export function Pager({ labels, page, count, onChange, testID }: PagerProps) {
  const turn = (way: 'previous' | 'next', to: number) =>
    count > 1 && (
      <Button
        repeats
        size="icon"
        look="soft"
        icon={way === 'next' ? 'forward' : 'back'}
        label={labels[way]}
        testID={`${testID}-${way}`}
        disabled={to < 0 || to >= count}
        onPress={() => onChange(to)}
      />
    );
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {turn('previous', page - 1)}
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        testID={testID}
        className="flex-1 text-center"
      >
        {labels.current}
      </Text>
      {turn('next', page + 1)}
    </View>
  );
}
