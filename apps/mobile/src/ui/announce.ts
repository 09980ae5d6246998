import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver speak `message`. iOS has no live regions, which do that on other platforms. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
