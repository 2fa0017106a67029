import { View } from 'react-native';
import { Chip } from './Chip';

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
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          className={isTrack ? 'grow px-1' : undefined}
        />
      ))}
    </View>
  );
}
