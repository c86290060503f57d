import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Goes with a live region, which iOS does not have: there, VoiceOver is told each new text. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
