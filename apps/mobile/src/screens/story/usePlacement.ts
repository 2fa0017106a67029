import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

/** Offsets from the centre as shares of the picture's width, so that every size of it agrees. */
export type Placement = { x: number; y: number; scale: number };

const CENTRED: Placement = { x: 0, y: 0, scale: 1 };

/** Keeps the overlay's centre on the picture. */
function moved({ x, y, scale }: Placement, change: Partial<Placement>): Placement {
  'worklet';
  const within = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));
  return {
    x: within(x + (change.x ?? 0), -0.5, 0.5),
    y: within(y + (change.y ?? 0), -0.85, 0.85),
    scale: within(scale * (change.scale ?? 1), 0.3, 1.3),
  };
}

export function usePlacement(previewWidth: number, isEnabled: boolean) {
  const placement = useSharedValue(CENTRED);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .enabled(isEnabled)
      .minDistance(0)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        placement.set(
          moved(placement.get(), { x: changeX / previewWidth, y: changeY / previewWidth }),
        );
      }),
    Gesture.Pinch()
      .enabled(isEnabled)
      .onChange(({ scaleChange }) => {
        placement.set(moved(placement.get(), { scale: scaleChange }));
      }),
  );
  return {
    placement,
    gesture,
    nudge: (change: Partial<Placement>) => placement.set(moved(placement.get(), change)),
    reset: () => placement.set(CENTRED),
  };
}
