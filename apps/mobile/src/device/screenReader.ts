import { AccessibilityInfo, Platform } from 'react-native';
import { bestEffort } from './bestEffort';

/** Has VoiceOver say what `aria-live` says on Android and in browsers: iOS has no live regions. */
export function announce(text: string) {
  if (Platform.OS !== 'ios') return;
  // Queued, so that it follows what VoiceOver says of the button just pressed.
  void bestEffort(() =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  );
}
