import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones' screen readers do not speak an alert that merely appears. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
