import { Switch } from 'heroui-native/switch';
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
      <View aria-hidden className="pointer-events-none">
        {/* The library's animated thumb does not move in a browser. */}
        <Switch
          role="none"
          aria-checked={undefined}
          tabIndex={-1}
          isSelected={isOn}
          isDisabled={isDisabled}
          isAnimatedStyleActive={false}
          className={isOn ? 'bg-flame-fill' : 'bg-stone'}
        >
          <Switch.Thumb
            isAnimatedStyleActive={false}
            className={`bg-card ${isOn ? 'right-0.5' : 'left-0.5'}`}
          />
        </Switch>
      </View>
    </Touchable>
  );
}
