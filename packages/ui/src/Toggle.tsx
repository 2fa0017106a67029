import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToggleProps = {
  label: string;
  caption?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
};

/** The whole row is the control; the switch only shows its state. */
export function Toggle({ label, caption, isOn, isDisabled, onChange, testID }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      testID={testID}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" tone="ink-faint">
            {caption}
          </Text>
        )}
      </View>
      <View
        className={`h-7 w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-flame-fill' : 'items-start bg-ink-faint'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <View className="size-6 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
