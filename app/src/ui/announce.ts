import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** VoiceOver has no live regions. In a browser this does nothing, and `role="alert"` or `"status"` speaks. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
