import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader speak `message`. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, it competes with VoiceOver's reading of a screen that has just opened.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
