import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader speak `sentences` on mount and when they change. On a phone,
 * `role="alert"` alone is not spoken.
 */
export function useAnnouncement(sentences: (string | undefined)[]): void {
  const text = sentences.filter(Boolean).join('. ');
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
