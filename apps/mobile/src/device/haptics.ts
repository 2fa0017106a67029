import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { bestEffort } from './bestEffort';

const HAPTICS = {
  advance: () => impactAsync(ImpactFeedbackStyle.Heavy),
  toggle: () => impactAsync(ImpactFeedbackStyle.Light),
  complete: () => notificationAsync(NotificationFeedbackType.Success),
};

/** Android's strongest haptic is 60 ms at a quarter of full strength, which nobody feels in a pocket. */
const VIBRATIONS = {
  ...HAPTICS,
  advance: () => Vibration.vibrate(400),
  complete: () => Vibration.vibrate([0, 400, 150, 400, 150, 400]),
};

export function buzz(kind: keyof typeof HAPTICS) {
  void bestEffort<void>((Platform.OS === 'android' ? VIBRATIONS : HAPTICS)[kind]);
}
