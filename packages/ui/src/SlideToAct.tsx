import { useState } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DISTANCE = 140;
const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

type SlideToActProps = { icon: IconName; label: string; testID: string; onAct: () => void };

/** For what no tap or hold must do. A key or a screen reader can do it too. */
export function SlideToAct({ icon, label, testID, onAct }: SlideToActProps) {
  const [slide, setSlide] = useState({ fromX: 0, distance: 0 });
  const distanceOf = ({ nativeEvent }: GestureResponderEvent) =>
    Math.min(DISTANCE, Math.max(0, nativeEvent.pageX - slide.fromX));
  const keyProps = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: { key: string }) => (key === 'Enter' || key === ' ') && onAct(),
  };

  function release(event: GestureResponderEvent) {
    if (distanceOf(event) === DISTANCE) onAct();
    setSlide({ fromX: 0, distance: 0 });
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      testID={testID}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={onAct}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => setSlide({ fromX: nativeEvent.pageX, distance: 0 })}
      onResponderMove={event => setSlide({ ...slide, distance: distanceOf(event) })}
      onResponderRelease={release}
      onResponderTerminate={() => setSlide({ fromX: 0, distance: 0 })}
      className="h-16 select-none flex-row items-center gap-2 rounded-full bg-charcoal-raised pl-1 pr-4"
      {...keyProps}
    >
      <View
        className={`z-10 size-14 items-center justify-center rounded-full ${slide.distance === DISTANCE ? 'bg-flame-bright' : 'bg-card'}`}
        style={{ transform: [{ translateX: slide.distance }] }}
      >
        <Icon name={icon} />
      </View>
      <Text variant="label" tone="chalk" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
        {label}
      </Text>
      <Icon name="right" colour="chalk-soft" />
    </View>
  );
}
