import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const FEEDBACK = {
  advance: () => impactAsync(ImpactFeedbackStyle.Heavy),
  toggle: () => impactAsync(ImpactFeedbackStyle.Light),
  complete: () => notificationAsync(NotificationFeedbackType.Success),
};

export function buzz(kind: keyof typeof FEEDBACK) {
  // A phone without a motor must not turn a tap into an error.
  FEEDBACK[kind]().catch(() => {});
}
