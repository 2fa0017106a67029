import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { bestEffort } from './bestEffort';

const FEEDBACK = {
  advance: () => impactAsync(ImpactFeedbackStyle.Heavy),
  toggle: () => impactAsync(ImpactFeedbackStyle.Light),
  complete: () => notificationAsync(NotificationFeedbackType.Success),
};

export function buzz(kind: keyof typeof FEEDBACK) {
  void bestEffort(FEEDBACK[kind]);
}
