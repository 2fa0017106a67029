import { Slider } from 'heroui-native/slider';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

type StepSliderProps = {
  labels: { name: string; value: string; less: string; more: string };
  range: { min: number; max: number; step: number };
  value: number;
  /** Gets the way from the current value to the next, so that the buttons need not render for each step. */
  onChange: (update: (value: number) => number) => void;
  /** The buttons get `-minus` and `-plus` added. */
  testID: string;
};

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -5,
  PageUp: 5,
  Home: -Infinity,
  End: Infinity,
};

const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider that also works by button, keyboard and screen reader. */
export function StepSlider({
  labels,
  range: { min, max, step },
  value,
  onChange,
  testID,
}: StepSliderProps) {
  const { name } = labels;
  const move = (steps: number) =>
    onChange(current => Math.min(max, Math.max(min, current + steps * step)));
  const assistiveProps =
    Platform.OS === 'web'
      ? {
          tabIndex: 0 as const,
          onKeyDown(event: { key: string; preventDefault: () => void }) {
            const steps = KEY_STEPS[event.key];
            if (steps === undefined) return;
            event.preventDefault();
            move(steps);
          },
        }
      : {
          accessible: true,
          // iOS turns only this role, and not role="slider", into an adjustable element.
          role: undefined,
          accessibilityRole: 'adjustable' as const,
          accessibilityActions: SCREEN_READER_ACTIONS,
          onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
            move(nativeEvent.actionName === 'increment' ? 1 : -1),
        };
  return (
    <View className="gap-1">
      <View className="flex-row items-baseline justify-between">
        <Text variant="heading">{labels.name}</Text>
        <Text variant="dialog" tabular testID={testID}>
          {labels.value}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Button
          repeats
          size="icon"
          look="soft"
          icon="subtract"
          label={labels.less}
          testID={`${testID}-minus`}
          onPress={() => move(-1)}
        />
        <View className="flex-1">
          <Slider
            value={value}
            minValue={min}
            maxValue={max}
            step={step}
            animation="disable-all"
            onChange={next => onChange(() => Number(next))}
          >
            <Slider.Track className="h-11 bg-transparent">
              <View className="h-2 rounded-full bg-recessed" />
              <Slider.Fill className="top-4.5 bottom-4.5 rounded-full bg-flame" />
              <Slider.Thumb
                aria-label={name}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                aria-valuetext={labels.value}
                classNames={{
                  thumbContainer: 'size-11 rounded-full bg-card p-1.5',
                  thumbKnob: 'rounded-full border-4 border-flame bg-card',
                }}
                {...assistiveProps}
              />
            </Slider.Track>
          </Slider>
        </View>
        <Button
          repeats
          size="icon"
          look="soft"
          icon="add"
          label={labels.more}
          testID={`${testID}-plus`}
          onPress={() => move(1)}
        />
      </View>
    </View>
  );
}
