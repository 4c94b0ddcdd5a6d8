import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` after the current speech. `aria-live` cannot, as iOS has no live regions. */
export const announceMessage = (message: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

/** Announces `message` on mount and whenever it changes. */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
};
