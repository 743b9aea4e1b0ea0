import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` on mount and on each change. VoiceOver and TalkBack do not announce an `alert` role. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
