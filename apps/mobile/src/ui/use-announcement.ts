import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver or TalkBack read `message` when it appears, and again for each new `messageId`.
 * Browsers use the element's role.
 */
export function useAnnouncement(message: string | undefined, messageId?: number): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, messageId]);
}
