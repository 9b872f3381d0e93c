import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/**
 * Has a phone's screen reader speak `text` whenever it changes: iOS has no live regions. A browser
 * ignores this, and speaks from the `alert` or `status` role of the view that shows the text.
 */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
