import { Pressable, View } from 'react-native';
import { PRESS_CLASS } from './Button';
import { Text } from './Text';

type Option<Value> = { value: Value; label: string; testID?: string };

type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** A track fills one line; pills wrap. */
  layout?: 'track' | 'pills';
};

/** One of a few. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  layout = 'pills',
}: ChoiceProps<Value>) {
  const isTrack = layout === 'track';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap ${isTrack ? 'rounded-card bg-recessed' : 'gap-2'}`}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-full ${PRESS_CLASS} ${isTrack ? 'grow px-1' : 'px-3.5'} ${isChosen ? 'bg-charcoal' : 'bg-recessed'}`}
          >
            <Text variant="label" tone={isChosen ? 'chalk' : 'ink-soft'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
