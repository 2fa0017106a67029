import { useState } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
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

const THUMB = 44;
const SLOP = 6;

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
  const [width, setWidth] = useState(0);

  function moveTo({ x }: { x: number }) {
    const share = Math.min(1, Math.max(0, (x - THUMB / 2) / (width - THUMB)));
    if (width > THUMB) onChange(() => min + Math.round((share * (max - min)) / step) * step);
  }

  // Sideways only, so that a scroll which starts on the slider changes nothing.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onStart(moveTo)
      .onUpdate(moveTo),
    Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(moveTo),
  );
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
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            className="h-11 flex-1 px-5.5"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <View className="flex-1 flex-row items-center">
              <View className="absolute inset-x-0 h-2 rounded-full bg-recessed" />
              <View
                className="h-2 rounded-full bg-flame"
                style={{ width: `${((value - min) / (max - min)) * 100}%` }}
              />
              <View
                role="slider"
                aria-label={name}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                aria-valuetext={labels.value}
                className="-ml-5.5 size-11 shrink-0 rounded-full p-1.5"
                {...assistiveProps}
              >
                <View className="flex-1 rounded-full border-4 border-flame bg-card" />
              </View>
            </View>
          </View>
        </GestureDetector>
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
